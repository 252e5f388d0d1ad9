import type { DeliveryMethod } from './delivery.ts'

const orderSteps = ['placed', 'accepted', 'printing', 'ready', 'shipped', 'delivered'] as const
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
  /** For orders that the customer collects, or for all the others. Without it, for every order. */
  only?: 'collected' | 'sent'
  needs?: 'reason' | 'payment' | 'no open proof'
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

/** The operator has suspended the customer or the shop. */
export const suspension: Transition = { ...lapse, from: activeStatuses }

const handOver = { needs: 'payment', money: 'earn' } as const

/** Everything that can happen to an order. It drives the server and the app's buttons. */
export const transitions: readonly Transition[] = [
  // The shop takes the job forward, one step at a time, and earns once it has arrived.
  { by: 'seller', from: ['placed'], to: 'accepted' },
  { by: 'seller', from: ['accepted'], to: 'printing', needs: 'no open proof' },
  { by: 'seller', from: ['printing'], to: 'ready' },
  { by: 'seller', from: ['ready'], to: 'shipped', only: 'sent' },
  { by: 'seller', from: ['shipped'], to: 'delivered', only: 'sent', ...handOver },
  { by: 'seller', from: ['ready'], to: 'delivered', only: 'collected', ...handOver },
  // Either side may back out until the press runs.
  { by: 'seller', from: ['placed', 'accepted'], to: 'rejected', needs: 'reason', money: 'refund' },
  { by: 'customer', from: ['placed', 'accepted'], to: 'cancelled', money: 'refund' },
  // Support may stop anything that has not been delivered.
  { by: 'support', from: activeStatuses, to: 'cancelled', needs: 'reason', money: 'refund' },
  lapse,
  suspension,
]

export type OrderState = {
  status: OrderStatus
  paymentMethod: PaymentMethod
  paymentStatus: PaymentStatus
}

/** All that decides where an order may go next. */
export type MovableOrder = OrderState & {
  deliveryMethod: DeliveryMethod
  /** Who must act on a proof before the order may be printed. */
  proofWaitsOn: 'customer' | 'seller' | null
}

export type MoveRefusal =
  | 'not_your_move'
  | 'stale_status'
  | 'reason_required'
  | 'payment_due'
  | 'proof_open'

function transitionsFor(method: DeliveryMethod): Transition[] {
  const way = method === 'collect' ? 'collected' : 'sent'
  return transitions.filter(({ only = way }) => only === way)
}

/** The statuses that an order goes through if nobody stops it. */
export function stepsFor(method: DeliveryMethod): OrderStatus[] {
  const forward = transitionsFor(method).filter((move) => move.money !== 'refund')
  return ['placed', ...forward.map((move) => move.to)]
}

export function movesFor(
  actor: Actor,
  order: Pick<MovableOrder, 'status' | 'deliveryMethod'>,
): Transition[] {
  return transitionsFor(order.deliveryMethod).filter(
    (move) => move.by === actor && move.from.includes(order.status),
  )
}

/** The transition that takes an order to a status, or why this actor cannot. */
export function decideMove(
  order: MovableOrder,
  request: { by: Actor; to: OrderStatus; reason?: string | undefined },
): Transition | MoveRefusal {
  if (!transitions.some(({ by, to }) => by === request.by && to === request.to))
    return 'not_your_move'
  const move = movesFor(request.by, order).find(({ to }) => to === request.to)
  if (!move) return 'stale_status'
  if (move.needs === 'reason' && !request.reason) return 'reason_required'
  if (move.needs === 'payment' && order.paymentStatus !== 'paid') return 'payment_due'
  if (move.needs === 'no open proof' && order.proofWaitsOn) return 'proof_open'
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

/** From here on neither side can back out, and no proof can change. */
export function hasGoneToPress(status: OrderStatus): boolean {
  return orderSteps.findIndex((step) => step === status) >= orderSteps.indexOf('printing')
}
