import { actors, orderStatuses, paymentMethods, paymentStatuses } from '@printmarket/domain'
import { z } from 'zod'
import { freeText, id, instant, paise } from '../fields.ts'
import { pageOf, pageQuery } from '../paging.ts'
import type { Route } from '../route.ts'
import { address } from './accounts.ts'
import { type Attachment, pictured } from './artworks.ts'
import { line } from './cart.ts'
import { proof } from './proofs.ts'
import { deliveryMethod, ownShop } from './shops.ts'

const orderStatus = z.enum(orderStatuses)
export const paymentMethod = z.enum(paymentMethods)

export type OrderItem = z.infer<typeof line>

/** What goes to press: the approved proof, or else the customer's front and back. A sample never does. */
export function printFilesOf(item: OrderItem): Attachment[] {
  if (item.proof) return [item.proof.file]
  const sent = [item.artwork, item.backArtwork].filter((file) => file !== null)
  return item.artwork && !sent.some((file) => file.sample) ? sent : []
}

/** As much of an item as a list shows. */
const itemOutline = line.pick({ id: true, productId: true, productName: true, qty: true }).extend({
  artwork: pictured.nullable(),
  proof: z.object({ id, file: pictured }).nullable(),
})
export type ItemOutline = z.infer<typeof itemOutline>

export const orderSummary = z.object({
  id,
  number: z.string(),
  sellerId: id,
  shopName: z.string(),
  customerName: z.string(),
  customerPhone: z.string(),
  status: orderStatus,
  paymentMethod,
  paymentStatus: z.enum(paymentStatuses),
  deliveryMethod,
  items: z.array(itemOutline),
  subtotal: paise,
  deliveryFee: paise,
  total: paise,
  /** While the order is placed: when it lapses, for want of payment or of the shop's answer. */
  expiresAt: instant.nullable(),
  /** The end of the day by which the shop is to have it ready. */
  dueAt: instant,
  proofWaitsOn: z.enum(['customer', 'seller']).nullable(),
  createdAt: instant,
})
export type OrderSummary = z.input<typeof orderSummary>

const orderEvent = z.object({
  status: orderStatus,
  by: z.enum(actors),
  /** The reason given. Where `by` is `system`, it is `unpaid`, `unanswered` or `suspended`. */
  note: z.string(),
  at: instant,
})

export const placedOrder = orderSummary.extend({ items: z.array(line) })

export const order = placedOrder.extend({
  /** What the caller is to this order. */
  viewer: z.enum(['customer', 'seller', 'support']),
  /** The shop's number, once it has the order. */
  shopPhone: z.string().nullable(),
  /** Where to pay the shop, while an offline payment is due. */
  shopUpiId: z.string().nullable(),
  /** An order has the customer's address or, if it is collected, the shop's. */
  address: address
    .omit({ id: true })
    // Empty once its customer has been erased.
    .extend({ label: z.string(), line: z.string(), city: z.string() })
    .nullable(),
  collectFrom: ownShop
    .pick({ address: true, locality: true, city: true, lat: true, lng: true, hours: true })
    .nullable(),
  trackingRef: z.string().nullable(),
  rejectReason: z.string().nullable(),
  /** Not for the shop: the online payment of the order's checkout. `late` money went to the wallet. */
  payment: z.object({ id, late: z.boolean() }).nullable(),
  events: z.array(orderEvent),
  /** Each item's, oldest first. */
  proofs: z.array(proof),
})
export type Order = z.input<typeof order>

export const statusChange = z.object({
  status: orderStatus,
  reason: freeText(500).optional(),
  trackingRef: freeText(100).optional(),
})

const orderQuery = pageQuery.extend({
  as: z.enum(['customer', 'seller']).default('customer'),
  stage: z.enum(['active', 'past', 'new', 'inProgress', 'ready', 'shipped']).optional(),
  /** `due` is a shop's queue: its active orders, the soonest due first. */
  sort: z.enum(['newest', 'due']).default('newest'),
  /** Part of an order's number, or of its customer's name or phone, or of a product's name. */
  q: freeText(100).optional(),
})
export type OrderQuery = z.output<typeof orderQuery>

export const orderRoutes = {
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: 'List one’s orders, or one’s shop’s, newest first',
    access: 'account',
    query: orderQuery,
    reply: pageOf(orderSummary),
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'Read an order with its timeline',
    access: 'account',
    reply: order,
  },
  getRepeat: {
    method: 'GET',
    path: '/orders/:id/repeat',
    summary:
      'Customer: read an item to order again, with the number that its bill books carry on from',
    access: 'account',
    query: z.object({ itemId: id }),
    reply: z.object({ sellerId: id, item: line, firstSerial: z.int().nullable() }),
  },
  changeOrderStatus: {
    method: 'PATCH',
    path: '/orders/:id/status',
    summary: 'Accept, advance, reject or cancel an order',
    access: 'account',
    body: statusChange,
    reply: order,
  },
  setTrackingRef: {
    method: 'PATCH',
    path: '/orders/:id/tracking',
    summary: 'Seller: set or clear the tracking reference',
    access: 'account',
    body: statusChange.pick({ trackingRef: true }).required(),
    reply: order,
  },
  markOfflinePaid: {
    method: 'POST',
    path: '/orders/:id/offline-payment',
    summary: 'Seller: mark an offline payment received',
    access: 'account',
    reply: order,
  },
  markOfflineRefunded: {
    method: 'POST',
    path: '/orders/:id/offline-refund',
    summary: 'Seller: mark an offline payment returned',
    access: 'account',
    reply: order,
  },
  getDashboard: {
    method: 'GET',
    path: '/shop/dashboard',
    summary: 'Count the shop’s open orders, and those on which it owes a refund',
    access: 'account',
    reply: z.object({
      new: z.int(),
      inProgress: z.int(),
      ready: z.int(),
      shipped: z.int(),
      overdue: z.int(),
      refundsDue: z.array(orderSummary),
    }),
  },
} as const satisfies Record<string, Route>
