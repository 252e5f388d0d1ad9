import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { defaultPlanPrices as prices, freeMonth, paidMonth, paidPlans, rollOver } from './plans.ts'

const DAY_MS = 86_400_000

test('a free month that began on the 31st ends on a shorter month’s last day, and returns to the 31st', () => {
  const signedUpAt = new Date('2027-01-31T10:00Z')
  expect(
    ['2027-02-01', '2027-03-01'].map((now) =>
      freeMonth(signedUpAt, new Date(now)).periodEnd.toISOString().slice(0, 10),
    ),
  ).toEqual(['2027-02-28', '2027-03-31'])
})

test('however late a period’s end is noticed, at most one month is charged, and only for a month that lies ahead', async () => {
  await fc.assert(
    fc.property(
      fc.constantFrom(...paidPlans),
      fc.nat(400),
      fc.nat(100),
      fc.nat(60_000),
      (plan, startDay, daysLate, balance) => {
        const signedUpAt = new Date(Date.UTC(2027, 0, startDay))
        const ended = { ...paidMonth(plan, signedUpAt), creditsLeft: 1 }
        const now = new Date(ended.periodEnd.getTime() + daysLate * DAY_MS)
        const { next, charge } = rollOver(ended, { now, signedUpAt, balance, prices })
        expect(charge).toBe(balance >= prices[plan] ? prices[plan] : 0)
        expect(next.status === 'grace' ? next.creditsLeft === 1 : next.periodEnd > now).toBe(true)
        expect(next.plan).toBe(charge > 0 || daysLate < 3 ? plan : 'free')
      },
    ),
    { seed: 1, numRuns: 500 },
  )
})
