import { limits } from '@printmarket/domain'
import { z } from 'zod'
import { amountBetween, id, instant, paise, requiredText } from '../fields.ts'
import { pageOf, pageQuery } from '../paging.ts'
import type { Route } from '../route.ts'
import { reportInput, thread } from './chat.ts'
import { walletEntry } from './ledger.ts'
import { order } from './orders.ts'

const supportCase = z.object({
  thread,
  opener: z.object({ id, name: z.string(), phone: z.string(), walletBalance: paise }),
  order: order.nullable(),
  /** With no order, the latest of the opener's wallet. It names orders, and opens none. */
  wallet: z.array(walletEntry),
  /** Every movement of money that the order or its payment caused, oldest first. */
  payments: z.array(
    z.object({
      kind: z.enum(['topup', 'payment', 'refund', 'credit', 'earning', 'commission']),
      amount: paise,
      providerRef: z.string().nullable(),
      /** It came late, twice or in the wrong amount, and so went to the wallet. */
      boughtNothing: z.boolean(),
      at: instant,
    }),
  ),
  /** The customer's chat with the shop about the order, which the agent may read. */
  shopThreadId: id.nullable(),
  /** `about` is the shop's name, the message's text or the design's title. */
  reports: z.array(
    reportInput
      .pick({ kind: true, targetId: true })
      .extend({ about: z.string(), threadId: id.nullable() }),
  ),
  credits: z.array(
    z.object({ amount: paise, reason: z.string(), chargedToShop: z.boolean(), at: instant }),
  ),
  /** The most that one credit can be, and how much of the order's earnings it can be charged to. */
  creditCap: paise,
  chargeableToShop: paise,
})
export type SupportCase = z.input<typeof supportCase>

export const creditInput = z.object({
  amount: amountBetween(1, limits.lineTotal),
  reason: requiredText(500),
  chargeShop: z.boolean().default(false),
})

export const supportRoutes = {
  listInbox: {
    method: 'GET',
    path: '/support/threads',
    summary: 'List open support threads, the longest open first',
    access: 'support',
    query: pageQuery,
    reply: pageOf(thread.extend({ openedAt: instant })),
  },
  getCase: {
    method: 'GET',
    path: '/support/threads/:id',
    summary: 'Read a support thread’s order, payments, reports and credits',
    access: 'support',
    reply: supportCase,
  },
  creditWallet: {
    method: 'POST',
    path: '/support/threads/:id/credits',
    summary: 'Credit the wallet of whoever opened the thread',
    access: 'support',
    idempotent: true,
    body: creditInput,
    reply: z.object({ id }),
  },
  closeThread: {
    method: 'POST',
    path: '/support/threads/:id/close',
    summary: 'Close a thread, until its next message',
    access: 'support',
  },
} as const satisfies Record<string, Route>
