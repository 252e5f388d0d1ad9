import { i18n } from '@printmarket/contract'

/** Making a format is slow, so each is made once for a language. */
export function dateFormat(options: Intl.DateTimeFormatOptions): { format: (at: Date) => string } {
  const made: Record<string, Intl.DateTimeFormat> = {}
  return {
    format: (at) =>
      (made[i18n.language] ??= new Intl.DateTimeFormat(`${i18n.language}-IN`, options)).format(at),
  }
}

const dayFormat = dateFormat({ day: 'numeric', month: 'short', year: 'numeric' })
const dateOnlyFormat = dateFormat({ day: 'numeric', month: 'short' })
const timeFormat = dateFormat({ hour: 'numeric', minute: '2-digit' })
const dueFormat = dateFormat({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'Asia/Kolkata',
})

/** Sat, 9 Jan: a day that a shop has promised, which is India's wherever the device is. */
export function formatDue(at: string | Date): string {
  return dueFormat.format(new Date(at))
}

/** 6 Jan 2027 */
export function formatDay(at: string | Date): string {
  return dayFormat.format(new Date(at))
}

/** 3:05 pm */
export function formatTime(at: string | Date): string {
  return timeFormat.format(new Date(at))
}

/** 6 Jan, 3:05 pm. Only another year is named. */
export function formatMoment(at: string | Date): string {
  const isThisYear = new Date(at).getFullYear() === new Date().getFullYear()
  return `${(isThisYear ? dateOnlyFormat : dayFormat).format(new Date(at))}, ${formatTime(at)}`
}
