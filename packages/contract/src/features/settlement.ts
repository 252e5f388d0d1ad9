import { limits } from '@printmarket/domain'
import { z } from 'zod'
import { amountBetween, id, instant, paise } from '../fields.ts'
import type { Route } from '../route.ts'

export const payment = z.object({
  id,
  purpose: z.enum(['order', 'topup', 'plan']),
  amount: paise,
  status: z.enum(['pending', 'succeeded', 'failed']),
  /** Whether it can still be paid. */
  open: z.boolean(),
  expiresAt: instant,
  /** It is paid on the demo's sheet, and not on a gateway's page. */
  simulated: z.boolean(),
  /** The payer has been sent to the gateway's page, so money may be on its way. */
  started: z.boolean(),
  /** The money came too late for what it was meant to buy, and went to the wallet. */
  late: z.boolean(),
  /** What went to the wallet because it came late, twice or in the wrong amount. */
  returned: paise,
  /** Null for a top-up or a plan. */
  checkout: z.object({ orderIds: z.array(id), open: z.boolean(), expiresAt: instant }).nullable(),
})
export type Payment = z.input<typeof payment>

const returnTo = z.enum(['web', 'app'])
export type ReturnTo = z.infer<typeof returnTo>

/** A payment's screen: on the server's own site, or in the phone app. */
export function paymentScreenUrl(paymentId: string, where: ReturnTo): string {
  return `${where === 'app' ? 'printmarket://' : '/'}payments/${paymentId}`
}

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
  openPaymentPage: {
    method: 'POST',
    path: '/payments/:id/page',
    summary: 'Get the address of the gateway’s page for a payment. It is the same every time.',
    access: 'account',
    body: z.object({ returnTo: returnTo.default('web') }),
    /** Null where there is no page to go to: the payment is simulated, paid or closed. */
    reply: z.object({ url: z.string().nullable() }),
  },
  returnFromPayment: {
    method: 'GET',
    path: '/payments/:id/return',
    summary: 'Where the gateway sends a payer, who is sent on to the app',
    access: 'public',
    query: z.looseObject({}),
    reply: 'redirect',
  },
  receivePaymentWebhook: {
    method: 'POST',
    path: '/payments/webhook',
    summary: 'Take a signed event from the gateway',
    access: 'public',
    raw: true,
  },
} as const satisfies Record<string, Route>
