import type { Order, OrderSummary } from '@printmarket/contract'
import {
  type Actor,
  awaitsOfflinePayment,
  awaitsOnlinePayment,
  decideMove,
  isPrepaid,
  isRefundDueFromShop,
  type MovableOrder,
  movesFor,
  type OrderState,
  type OrderStatus,
  type Transition,
} from '@printmarket/domain'
import type { orders } from './words'

export type Viewer = Order['viewer']

export const ordersPaths = { customer: '/orders', seller: '/seller/orders' }
export type Side = keyof typeof ordersPaths

/** The option that picks a sentence's `_seller` form, where it has one. */
export function voiceFor(viewer: Viewer): { context: 'seller' | undefined } {
  return { context: viewer === 'seller' ? 'seller' : undefined }
}

/** The one thing that the shop does next: move the order on, or vouch for offline money. An open proof holds it. */
export function nextStepOf(order: MovableOrder): OrderStatus | 'received' | 'returned' | undefined {
  if (isRefundDueFromShop(order)) return 'returned'
  const move = movesFor('seller', order).find(({ money }) => money !== 'refund')
  const decision = move && decideMove(order, move)
  if (decision === 'payment_due') return 'received'
  return typeof decision === 'object' ? decision.to : undefined
}

/** An order that is collected has its own names for its last two steps. */
export function stepName<Status extends OrderStatus>(
  status: Status,
  { deliveryMethod }: Pick<MovableOrder, 'deliveryMethod'>,
): Status | 'readyToCollect' | 'collected' {
  if (deliveryMethod !== 'collect') return status
  if (status === 'ready') return 'readyToCollect'
  return status === 'delivered' ? 'collected' : status
}

/** The move by which this side backs out, while it still can. */
export function moveOut(actor: Actor, order: MovableOrder): Transition | undefined {
  return movesFor(actor, order).find((move) => move.money === 'refund')
}

/** Who has the money, which decides what backing out does with it. */
export function refundKind(order: OrderState): 'prepaid' | 'paidToShop' | 'nothingPaid' {
  if (isPrepaid(order)) return 'prepaid'
  return order.paymentStatus === 'paid' ? 'paidToShop' : 'nothingPaid'
}

export type PaymentState = Exclude<keyof typeof orders.bill.state, `${string}_seller`>

/** A summary has no `payment`, and so cannot tell of late money. */
export function paymentStateOf(order: OrderState & Partial<Pick<Order, 'payment'>>): PaymentState {
  if (order.payment?.late) return 'late'
  if (awaitsOnlinePayment(order)) return order.paymentStatus === 'failed' ? 'failed' : 'unpaid'
  if (awaitsOfflinePayment(order)) return 'due'
  if (isRefundDueFromShop(order)) return 'refundDue'
  if (order.paymentStatus === 'refunded')
    return order.paymentMethod === 'offline' ? 'returned' : 'refunded'
  return order.paymentStatus === 'paid' ? order.paymentMethod : 'notCharged'
}

/** Printing has not begun, and an item has neither a file nor a proof on its way. */
export function lacksArtwork({ status, items, proofWaitsOn }: OrderSummary): boolean {
  const isEarly = status === 'placed' || status === 'accepted'
  return isEarly && !proofWaitsOn && items.some((item) => !item.artwork && !item.proof)
}
