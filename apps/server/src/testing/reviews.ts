import { type OrderSummary, routes } from '@printmarket/contract'
import { moveThrough, placeOrder } from './ordering.ts'
import type { Customer, Seller } from './people.ts'

/** An order that its customer can review. */
export async function deliveredOrder(customer: Customer, seller: Seller): Promise<OrderSummary> {
  const order = await placeOrder(customer, seller, 'offline')
  await seller.call(routes.markOfflinePaid, { id: order.id })
  await moveThrough(seller, order, 'accepted', 'printing', 'ready', 'shipped', 'delivered')
  return order
}
