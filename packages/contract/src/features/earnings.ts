import { z } from 'zod'
import { accountNumber, id, ifsc, instant, nameText, paise, upiId } from '../fields.ts'
import { pageOf, pageQuery } from '../paging.ts'
import type { Route } from '../route.ts'
import { because } from '../words/index.ts'

const holderName = nameText(100)

export const payoutDetails = z.discriminatedUnion(
  'method',
  [
    z.object({ method: z.literal('bank'), holderName, accountNumber, ifsc }),
    z.object({ method: z.literal('upi'), holderName, upiId }),
  ],
  because('one_of', { values: 'bank, upi' }),
)
export type PayoutDetails = z.output<typeof payoutDetails>

/** A month by India's clock, such as 2027-01. */
const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, because('month'))

const earnings = z.object({
  /** Earned, but too recent to pay, or held. */
  pending: paise,
  /** The part of `pending` that waits only for a support thread to close. */
  held: paise,
  payable: paise,
  paid: paise,
  payableAfterDays: z.int(),
  commissionBasisPoints: z.int(),
  /** The months in which money moved, newest first. */
  months: z.array(month),
  payoutDetails: payoutDetails.nullable(),
})
export type Earnings = z.input<typeof earnings>

const earningEntry = z.object({
  id,
  /** A `credit` is what support gave the order's customer at the shop's cost. */
  kind: z.enum(['earning', 'commission', 'credit', 'payout']),
  /** Negative for all but an `earning`. */
  amount: paise,
  order: z.object({ id, number: z.string() }).nullable(),
  /** The bank's name for a payout. */
  reference: z.string().nullable(),
  /** Why support gave a `credit`. */
  reason: z.string().nullable(),
  /** For an `earning`. It is `settled` once nothing of it is left to pay. */
  standing: z
    .object({
      status: z.enum(['pending', 'held', 'payable', 'settled']),
      payableAt: instant,
      unpaid: paise,
    })
    .nullable(),
  at: instant,
})
export type EarningEntry = z.input<typeof earningEntry>

export const earningRoutes = {
  getEarnings: {
    method: 'GET',
    path: '/earnings',
    summary: 'What the shop has pending, payable and paid, and where it is paid',
    access: 'account',
    reply: earnings,
  },
  listEarningEntries: {
    method: 'GET',
    path: '/earnings/entries',
    summary: 'The shop’s earnings, commission, charges and payouts, newest first',
    access: 'account',
    query: pageQuery,
    reply: pageOf(earningEntry),
  },
  getEarningStatement: {
    method: 'GET',
    path: '/earnings/statement',
    summary: 'Download a month’s statement as CSV, in rupees',
    access: 'account',
    query: z.object({ month }),
    reply: 'file',
  },
  setPayoutDetails: {
    method: 'POST',
    path: '/earnings/payout-details',
    summary: 'Say where the shop’s payouts go',
    access: 'account',
    body: payoutDetails,
    reply: payoutDetails,
  },
} as const satisfies Record<string, Route>
