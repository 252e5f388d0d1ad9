import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { directionsLink } from './distance.ts'
import {
  dayRuns,
  formatTimeOfDay,
  type OpeningHours,
  openState,
  parseTimeOfDay,
  weekAtAGlance,
  weekdays,
} from './opening-hours.ts'
import { parsePastedLocation } from './pasted-location.ts'

const workdays = weekdays.filter((day) => day !== 'sun')
const withLunch: OpeningHours = [
  { days: workdays, opens: '16:00', closes: '21:00' },
  { days: workdays, opens: '09:30', closes: '13:00' },
]

/** The 4th is a Monday. */
const january = (dayAndTime: string) => new Date(`2027-01-${dayAndTime}:00+05:30`)

test.each([
  ['04T09:29', false, 'mon', '09:30', 0],
  ['04T09:30', true, 'mon', '13:00', 0],
  ['04T13:00', false, 'mon', '16:00', 0],
  ['04T21:00', false, 'tue', '09:30', 1],
  ['09T22:00', false, 'mon', '09:30', 2],
  // Still Sunday in Greenwich.
  ['11T01:00', false, 'mon', '09:30', 0],
])('at %s a shop that shuts for lunch is open: %s', (at, open, day, time, daysAhead) => {
  expect(openState(withLunch, january(at))).toEqual({ open, next: { day, time, daysAhead } })
})

test('a Sunday night shift runs into Monday', () => {
  expect(
    openState([{ days: ['sun'], opens: '20:00', closes: '02:00' }], january('04T01:00')),
  ).toEqual({
    open: true,
    next: { day: 'mon', time: '02:00', daysAhead: 0 },
  })
})

test('a shop that never closes has no next change, and one with no hours no state', () => {
  const always = [{ days: [...weekdays], opens: '00:00', closes: '00:00' }]
  expect(openState(always, january('06T12:00'))).toEqual({ open: true, next: null })
  expect(openState([], january('06T12:00'))).toBeNull()
})

const anyTime = fc
  .nat(24 * 60 - 1)
  .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16))

test('the state holds until the change that it names, and then turns', async () => {
  const shift = fc.record({
    days: fc.subarray([...weekdays], { minLength: 1 }),
    opens: anyTime,
    closes: anyTime,
  })
  await fc.assert(
    fc.property(
      fc.array(shift, { minLength: 1, maxLength: 3 }),
      fc.integer({ min: 10, max: 16 }),
      anyTime,
      (hours, date, time) => {
        const state = openState(hours, january(`${date}T${time}`))
        fc.pre(Boolean(state?.next))
        const change = january(`${date + (state?.next?.daysAhead ?? 0)}T${state?.next?.time}`)
        expect(openState(hours, new Date(change.getTime() - 1))?.open).toBe(state?.open)
        expect(openState(hours, change)?.open).toBe(!state?.open)
      },
    ),
    { seed: 1 },
  )
})

test('the week is summed up by days with the same times', () => {
  expect(weekAtAGlance(withLunch)).toEqual([
    {
      days: workdays,
      times: [
        { opens: '09:30', closes: '13:00' },
        { opens: '16:00', closes: '21:00' },
      ],
    },
    { days: ['sun'], times: [] },
  ])
  expect(dayRuns(['sun', 'mon', 'tue', 'wed', 'fri'])).toEqual([
    { first: 'mon', last: 'wed' },
    { first: 'fri', last: 'fri' },
    { first: 'sun', last: 'sun' },
  ])
})

test.each([
  ['9', 'opens', '09:00'],
  ['9', 'closes', '21:00'],
  ['4', 'opens', '16:00'],
  ['9.30 A.M.', 'opens', '09:30'],
  ['930', 'opens', '09:30'],
  ['१०:१५', 'opens', '10:15'],
  ['02:00', 'closes', '02:00'],
  ['20:00', 'closes', '20:00'],
  ['12', 'closes', '12:00'],
  ['12am', 'closes', '00:00'],
  ['24:00', 'closes', '00:00'],
  ['13 pm', 'closes', null],
  ['9:75', 'opens', null],
  ['morning', 'opens', null],
] as const)('"%s" as the time that a shop %s is %s', (text, edge, time) => {
  expect(parseTimeOfDay(text, edge)).toBe(time)
})

test('a time as it is shown reads back as itself', async () => {
  await fc.assert(
    fc.property(anyTime, fc.constantFrom('opens', 'closes'), (time, edge) => {
      expect(parseTimeOfDay(formatTimeOfDay(time), edge)).toBe(time)
    }),
    { seed: 1 },
  )
})

test('the directions link holds the place', () => {
  const point = { lat: 12.9352, lng: 77.6245 }
  expect(parsePastedLocation(directionsLink(point))).toEqual({ point })
})
