import { plainDigits } from './typed-text.ts'

export const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const
export type Weekday = (typeof weekdays)[number]

/** `HH:MM` in India. */
type Times = { opens: string; closes: string }

/**
 * A shift that closes no later than it opens runs into the next day.
 * A shop that shuts for lunch has two shifts on the same days.
 */
export type Shift = Times & { days: Weekday[] }

/** Empty where the shop has not said. */
export type OpeningHours = Shift[]

/** `next` is when the shop next closes or opens, and null if it never closes. */
export type OpenState = {
  open: boolean
  next: { day: Weekday; time: string; daysAhead: number } | null
}

const DAY_MIN = 24 * 60
const WEEK_MIN = 7 * DAY_MIN
/** India keeps one offset all year, so weeks can be counted from any of its Monday midnights. */
const A_MONDAY_MS = Date.parse('2024-01-01T00:00:00+05:30')

function wrap(value: number, period: number): number {
  return ((value % period) + period) % period
}

function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3))
}

function timeOf(minutes: number): string {
  return [Math.floor(minutes / 60) % 24, minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':')
}

/** Whether a shop is open at an instant, and until when. Null if it has given no hours. */
export function openState(hours: OpeningHours, at: Date): OpenState | null {
  const spans = hours.flatMap(({ days, opens, closes }) =>
    days.map((day) => ({
      start: weekdays.indexOf(day) * DAY_MIN + minutesOf(opens),
      length: wrap(minutesOf(closes) - minutesOf(opens), DAY_MIN) || DAY_MIN,
    })),
  )
  if (spans.length === 0) return null
  const isOpenAt = (minute: number): boolean =>
    spans.some(({ start, length }) => wrap(minute - start, WEEK_MIN) < length)

  const now = wrap(Math.floor((at.getTime() - A_MONDAY_MS) / 60_000), WEEK_MIN)
  const open = isOpenAt(now)
  const changes = spans
    .flatMap(({ start, length }) => [start, start + length])
    .filter((edge) => isOpenAt(edge) !== open)
    .map((edge) => now + wrap(edge - now, WEEK_MIN))
  const change = Math.min(...changes)
  const dayNumber = Math.floor(change / DAY_MIN)
  const day = weekdays[dayNumber % 7]
  const daysAhead = dayNumber - Math.floor(now / DAY_MIN)
  return { open, next: day ? { day, time: timeOf(change), daysAhead } : null }
}

/** The whole week in a few lines: days with the same times share one, and so do the days that are closed. */
export function weekAtAGlance(hours: OpeningHours): { days: Weekday[]; times: Times[] }[] {
  const lines = new Map<string, { days: Weekday[]; times: Times[] }>()
  for (const day of weekdays) {
    const times = hours
      .filter(({ days }) => days.includes(day))
      .map(({ opens, closes }) => ({ opens, closes }))
      .sort((a, b) => minutesOf(a.opens) - minutesOf(b.opens))
    const key = JSON.stringify(times)
    lines.set(key, { days: [...(lines.get(key)?.days ?? []), day], times })
  }
  return [...lines.values()]
}

/** Days that follow one another, as the first and last of each run: Monday to Friday, and Sunday. */
export function dayRuns(days: Weekday[]): { first: Weekday; last: Weekday }[] {
  const runs: { first: Weekday; last: Weekday }[] = []
  for (const [at, day] of weekdays.entries()) {
    if (!days.includes(day)) continue
    const run = runs.at(-1)
    if (run && run.last === weekdays[at - 1]) run.last = day
    else runs.push({ first: day, last: day })
  }
  return runs
}

/** Without am or pm, "4 to 8" is an evening and "9 to 9" a whole day. */
const LAST_AFTERNOON_HOUR = { opens: 5, closes: 11 }

/** `HH:MM` from a time as people write it: 9:30 am, 9.30, 8pm or 20:00. Null if it is none. */
export function parseTimeOfDay(text: string, edge: 'opens' | 'closes'): string | null {
  const match = /^(\d{1,2})(?:[:.]?([0-5]\d))?(?:([ap])\.?(?:m\.?)?)?$/.exec(
    plainDigits(text).replace(/\s/g, '').toLowerCase(),
  )
  if (!match) return null
  const [, digits = '', minutes = '0', half] = match
  const hour = Number(digits)
  if (hour > (half ? 12 : 24)) return null
  const isAfternoon = half
    ? half === 'p'
    : !digits.startsWith('0') && hour <= LAST_AFTERNOON_HOUR[edge]
  return timeOf(((half ? hour % 12 : hour) + (isAfternoon ? 12 : 0)) * 60 + Number(minutes))
}

/** 9:30 am, or 8 pm. */
export function formatTimeOfDay(time: string): string {
  const hour = Number(time.slice(0, 2))
  const minutes = time.endsWith(':00') ? '' : time.slice(2)
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? 'am' : 'pm'}`
}
