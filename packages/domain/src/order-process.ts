export const orderSteps = [
  'placed',
  'accepted',
  'printing',
  'ready',
  'shipped',
  'delivered',
] as const
export const orderStatuses = [...orderSteps, 'rejected', 'cancelled'] as const
export type OrderStatus = (typeof orderStatuses)[number]

export const activeStatuses = ['placed', 'accepted', 'printing', 'ready', 'shipped'] as const

/** The groups by which orders are listed and counted. */
export const orderStages = {
  active: activeStatuses,
  past: ['delivered', 'rejected', 'cancelled'],
  new: ['placed'],
  inProgress: ['accepted', 'printing'],
  ready: ['ready'],
  shipped: ['shipped'],
} as const satisfies Record<string, readonly OrderStatus[]>
export type OrderStage = keyof typeof orderStages

export const paymentMethods = ['online', 'offline', 'wallet'] as const
export type PaymentMethod = (typeof paymentMethods)[number]

export const paymentStatuses = ['pending', 'paid', 'failed', 'refunded'] as const
export type PaymentStatus = (typeof paymentStatuses)[number]

/** `system` is a deadline passing. */
export const actors = ['customer', 'seller', 'support', 'system'] as const
export type Actor = (typeof actors)[number]

export type Transition = {
  by: Actor
  from: readonly OrderStatus[]
  to: OrderStatus
  needs?: 'reason' | 'payment'
  /** What becomes of money that the marketplace holds for the order. */
  money?: 'refund' | 'earn'
}

/** Nobody paid in time, or the shop never answered. */
export const lapse: Transition = {
  by: 'system',
  from: ['placed'],
  to: 'cancelled',
  money: 'refund',
}

/** Everything that can happen to an order. It drives the server and the app's buttons. */
export const transitions: readonly Transition[] = [
  // The shop takes the job forward, one step at a time, and earns once it has arrived.
  { by: 'seller', from: ['placed'], to: 'accepted' },
  { by: 'seller', from: ['accepted'], to: 'printing' },
  { by: 'seller', from: ['printing'], to: 'ready' },
  { by: 'seller', from: ['ready'], to: 'shipped' },
  { by: 'seller', from: ['shipped'], to: 'delivered', needs: 'payment', money: 'earn' },
  // Either side may back out until the press runs.
  { by: 'seller', from: ['placed', 'accepted'], to: 'rejected', needs: 'reason', money: 'refund' },
  { by: 'customer', from: ['placed', 'accepted'], to: 'cancelled', money: 'refund' },
  // Support may stop anything that has not been delivered.
  { by: 'support', from: activeStatuses, to: 'cancelled', needs: 'reason', money: 'refund' },
  lapse,
]

export type OrderState = {
  status: OrderStatus
  paymentMethod: PaymentMethod
  paymentStatus: PaymentStatus
}

export type MoveRefusal = 'not_your_move' | 'stale_status' | 'reason_required' | 'payment_due'

export function movesFor(actor: Actor, status: OrderStatus): Transition[] {
  return transitions.filter((move) => move.by === actor && move.from.includes(status))
}

/** The transition that takes an order to a status, or why this actor cannot. */
export function decideMove(
  order: OrderState,
  request: { by: Actor; to: OrderStatus; reason?: string | undefined },
): Transition | MoveRefusal {
  const move = transitions.find(({ by, to }) => by === request.by && to === request.to)
  if (!move) return 'not_your_move'
  if (!move.from.includes(order.status)) return 'stale_status'
  if (move.needs === 'reason' && !request.reason) return 'reason_required'
  if (move.needs === 'payment' && order.paymentStatus !== 'paid') return 'payment_due'
  return move
}

export function isActive(status: OrderStatus): boolean {
  return activeStatuses.some((active) => active === status)
}

/** Whether the marketplace, and not the shop, has the customer's money. */
export function isPrepaid(order: OrderState): boolean {
  return order.paymentMethod !== 'offline' && order.paymentStatus === 'paid'
}

export function awaitsOnlinePayment(order: OrderState): boolean {
  return order.paymentMethod === 'online' && order.status === 'placed' && !isPrepaid(order)
}

export function awaitsOfflinePayment(order: OrderState): boolean {
  return (
    order.paymentMethod === 'offline' && order.paymentStatus === 'pending' && isActive(order.status)
  )
}

/** The shop took payment itself for an order that then fell through. */
export function isRefundDueFromShop(order: OrderState): boolean {
  const fellThrough = order.status === 'cancelled' || order.status === 'rejected'
  return order.paymentMethod === 'offline' && order.paymentStatus === 'paid' && fellThrough
}
