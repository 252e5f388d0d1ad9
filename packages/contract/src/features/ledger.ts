import { z } from 'zod'
import { id, instant, paise } from '../fields.ts'
import { pageOf, pageQuery } from '../paging.ts'
import type { Route } from '../route.ts'

export const walletEntry = z.object({
  id,
  /** Negative where money left the wallet. */
  amount: paise,
  /**
   * With no order, a `payment` is for a design plan and a `refund` is money that came late, twice or in the wrong amount.
   * A `payout` went back to the card or bank that it came from.
   */
  kind: z.enum(['topup', 'payment', 'refund', 'credit', 'payout']),
  order: z.object({ id, number: z.string() }).nullable(),
  /** Why support gave a credit. */
  reason: z.string().nullable(),
  at: instant,
})
export type WalletEntry = z.input<typeof walletEntry>

export const ledgerRoutes = {
  getWallet: {
    method: 'GET',
    path: '/wallet',
    summary: 'Read the balance and its history, newest first',
    access: 'account',
    query: pageQuery,
    reply: pageOf(walletEntry).extend({ balance: paise }),
  },
} as const satisfies Record<string, Route>
