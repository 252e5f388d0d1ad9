import { limits } from '@printmarket/domain'
import { z } from 'zod'
import { amountBetween, id, instant, paise } from '../fields.ts'
import type { Route } from '../route.ts'

export const payment = z.object({
  id,
  purpose: z.enum(['order', 'topup', 'plan']),
  amount: paise,
  status: z.enum(['pending', 'succeeded', 'failed']),
  /** The money came too late for what it was meant to buy, and went to the wallet. */
  late: z.boolean(),
  /** Null for a top-up or a plan. */
  checkout: z.object({ orderIds: z.array(id), open: z.boolean(), expiresAt: instant }).nullable(),
})
export type Payment = z.input<typeof payment>

export const topUpAmount = amountBetween(1, limits.topUp)

export const settlementRoutes = {
  topUpWallet: {
    method: 'POST',
    path: '/wallet/top-ups',
    summary: 'Start a payment into the wallet',
    access: 'account',
    idempotent: true,
    body: z.object({ amount: topUpAmount }),
    reply: z.object({ payment: z.object({ id }) }),
  },
  getPayment: {
    method: 'GET',
    path: '/payments/:id',
    summary: 'Read a payment',
    access: 'account',
    reply: payment,
  },
  confirmPayment: {
    method: 'POST',
    path: '/payments/:id/confirm',
    summary: 'Ask the provider how a payment went, and settle it',
    access: 'account',
    /** Only the simulator takes the client's word for the outcome. */
    body: z.object({ outcome: z.enum(['succeeded', 'failed']).optional() }),
    reply: payment,
  },
} as const satisfies Record<string, Route>
