import { randomUUID } from 'node:crypto'
import { type QuoteInput, routes } from '@printmarket/contract'
import type { Client } from './client.ts'
import type { Seller } from './people.ts'

export const weddingCards: QuoteInput = {
  description: 'Wedding cards, gold foil',
  qty: 300,
  total: 450_000,
  readyInDays: 5,
  validForDays: 2,
}

export async function sendQuote(
  seller: Seller,
  customer: Client,
  terms: Partial<QuoteInput> = {},
): Promise<{ id: string }> {
  const { id } = await customer.call(routes.openThread, {
    body: { type: 'seller', sellerId: seller.shop.id },
  })
  const { quoteId } = await seller.call(routes.sendMessage, {
    id,
    body: { clientId: randomUUID(), quote: { ...weddingCards, ...terms } },
  })
  return { id: quoteId ?? '' }
}
