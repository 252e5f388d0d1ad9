import { randomUUID } from 'node:crypto'
import { type OrderSummary, routes } from '@printmarket/contract'
import type { Paise } from '@printmarket/domain'
import { tell } from './chat.ts'
import type { Client } from './client.ts'
import { moveThrough, pay, placeOrder } from './ordering.ts'
import type { Customer, Seller } from './people.ts'

/** An order that is paid on the simulator and delivered. */
export async function earn(
  customer: Customer,
  seller: Seller,
  qty?: number,
): Promise<OrderSummary> {
  const order = await placeOrder(customer, seller, 'online', qty)
  await pay(customer, order.paymentId)
  await moveThrough(seller, order, 'accepted', 'printing', 'ready', 'shipped', 'delivered')
  return order
}

/** Writes to support about an order, and gives the thread. */
export async function complain(person: Client, order: { id: string }): Promise<{ id: string }> {
  const { id } = await person.call(routes.openThread, {
    body: { type: 'support', orderId: order.id },
  })
  await tell(person, { id }, 'The colours are wrong')
  return { id }
}

export function chargeShop(agent: Client, { id }: { id: string }, amount: Paise): Promise<unknown> {
  return agent.call(routes.creditWallet, {
    id,
    body: { amount, reason: 'Misprint', chargeShop: true },
    idempotencyKey: randomUUID(),
  })
}
