import { limits } from '@printmarket/domain'
import { z } from 'zod'
import { amountBetween, id, instant, nameText, paise } from '../fields.ts'
import type { Route } from '../route.ts'
import { because } from '../words/index.ts'
import { qty } from './catalogue.ts'

/** Days count from today in India, and run to the end of the last one. */
export const quoteFields = z.object({
  description: nameText(200),
  qty,
  total: amountBetween(1, limits.lineTotal),
  readyInDays: z.int().min(0).max(limits.turnaroundDays),
  validForDays: z.int().min(0).max(limits.quoteDays),
})

export const quoteInput = quoteFields.refine((quote) => quote.validForDays <= quote.readyInDays, {
  ...because('expires_after_ready'),
  path: ['validForDays'],
})
export type QuoteInput = z.output<typeof quoteInput>

const shopQuote = z.object({
  id,
  description: z.string(),
  qty,
  total: paise,
  readyBy: instant,
  expiresAt: instant,
  status: z.enum(['open', 'ordered', 'expired', 'withdrawn']),
  /** Once it is ordered. */
  orderId: id.nullable(),
})
export type ShopQuote = z.input<typeof shopQuote>

export const quoteRoutes = {
  getQuote: {
    method: 'GET',
    path: '/quotes/:id',
    summary: 'Read a quote that was sent in a chat',
    access: 'account',
    reply: shopQuote,
  },
  addQuoteToCart: {
    method: 'POST',
    path: '/quotes/:id/cart',
    summary: 'Customer: put a quote in the cart, unless it is there already',
    access: 'account',
    reply: z.object({ id, total: paise }),
  },
  withdrawQuote: {
    method: 'POST',
    path: '/quotes/:id/withdrawal',
    summary: 'Seller: take back a quote that has not been ordered',
    access: 'account',
  },
} as const satisfies Record<string, Route>
