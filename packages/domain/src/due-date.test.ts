import { assert, date, integer, property } from 'fast-check'
import { expect, test } from 'vitest'
import { daysUntil, endOfDayAfter } from './due-date.ts'

test.each([
  ['2027-01-07T23:59:59+05:30', 0, '2027-01-07T23:59:59.999+05:30'],
  ['2027-01-08T00:00:00+05:30', 0, '2027-01-08T23:59:59.999+05:30'],
  ['2027-02-27T10:00:00+05:30', 2, '2027-03-01T23:59:59.999+05:30'],
])('from %s, %i days end at India’s midnight', (from, days, end) => {
  expect(endOfDayAfter(new Date(from), days)).toEqual(new Date(end))
})

test('a date that is due in so many days is so many days away, at any hour', async () => {
  const moment = date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  await assert(
    property(moment, integer({ min: -90, max: 90 }), (now, days) => {
      expect(daysUntil(endOfDayAfter(now, days), now)).toBe(days)
    }),
    { seed: 1 },
  )
})
