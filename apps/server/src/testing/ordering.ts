import { randomUUID } from 'node:crypto'
import {
  type CartItemInput,
  type CheckoutInput,
  type Order,
  type OrderSummary,
  type Payment,
  type ReplyOf,
  routes,
} from '@printmarket/contract'
import { type OrderStatus, type Paise, type PaymentMethod, sum } from '@printmarket/domain'
import type { Client } from './client.ts'
import type { Customer, Seller } from './people.ts'

/** Adds the seller's listing with the first choice of each group. */
export function addToCart(
  customer: Client,
  { listing }: Seller,
  qty: number,
  more: Partial<CartItemInput> = {},
): Promise<{ id: string; total: Paise }> {
  const options = Object.fromEntries(
    listing.optionGroups.map(({ id, choices }) => [id, choices[0]?.id ?? '']),
  )
  return customer.call(routes.addCartItem, {
    body: { listingId: listing.id, options, qty, ...more },
  })
}

/** What the app would send to check out the whole cart by transport, which adds no fee. */
export async function checkoutOf(
  customer: Customer,
  paymentMethod: PaymentMethod,
): Promise<CheckoutInput> {
  const { groups } = await customer.call(routes.getCart)
  return {
    addressId: customer.address.id,
    paymentMethod,
    deliveries: groups.map(({ sellerId }) => ({ sellerId, method: 'transport' })),
    expectedTotal: sum(groups.map((group) => group.subtotal)),
  }
}

export function checkOut(
  customer: Client,
  body: CheckoutInput,
  idempotencyKey: string = randomUUID(),
): Promise<ReplyOf<typeof routes.placeOrders>> {
  return customer.call(routes.placeOrders, { body, idempotencyKey })
}

/** Places one order. An online one is left unpaid, and `paymentId` pays it. */
export async function placeOrder(
  customer: Customer,
  seller: Seller,
  paymentMethod: PaymentMethod,
  qty = 500,
  more: Partial<CartItemInput> = {},
): Promise<OrderSummary & { paymentId: string }> {
  await addToCart(customer, seller, qty, more)
  const {
    orders: [order],
    payment,
  } = await checkOut(customer, await checkoutOf(customer, paymentMethod))
  if (!order) throw new Error('The checkout made no order')
  return { ...order, paymentId: payment?.id ?? '' }
}

export function pay(
  customer: Client,
  id: string,
  outcome: 'succeeded' | 'failed' = 'succeeded',
): Promise<Payment> {
  return customer.call(routes.confirmPayment, { id, body: { outcome } })
}

export async function topUp(customer: Client, amount: Paise): Promise<Payment> {
  const { payment } = await customer.call(routes.topUpWallet, {
    body: { amount },
    idempotencyKey: randomUUID(),
  })
  return pay(customer, payment.id)
}

export async function balanceOf(customer: Client): Promise<Paise> {
  return (await customer.call(routes.getWallet)).balance
}

export function move(
  person: Client,
  { id }: { id: string },
  status: OrderStatus,
  reason?: string,
): Promise<Order> {
  return person.call(routes.changeOrderStatus, { id, body: { status, reason } })
}

export async function moveThrough(
  person: Client,
  order: { id: string },
  ...statuses: OrderStatus[]
): Promise<void> {
  for (const status of statuses) await move(person, order, status)
}
