import { randomBytes } from 'node:crypto'
import type { Paise } from '@printmarket/domain'

export type LinkBody = {
  amount: Paise
  reference_id: string
  description?: string
  expire_by: number
  callback_url: string
  callback_method?: string
}

export type Attempt = {
  id: string
  amount: Paise
  status: 'failed' | 'authorized' | 'captured' | 'refunded'
}

/** What the fake Razorpay knows of one link. */
export type Link = LinkBody & {
  id: string
  short_url: string
  status: 'created' | 'partially_paid' | 'paid' | 'expired' | 'cancelled'
  orderId: string
  attempts: Attempt[]
  /** The attempts that were captured while the link was open. */
  paidBy: Attempt[]
}

export function razorpayId(prefix: string): string {
  return `${prefix}_${randomBytes(7).toString('hex')}`
}

/** The field for which Razorpay would refuse to make this link. */
export function wrongField(body: LinkBody, links: Link[], nowS: number): string | undefined {
  const wrong = {
    amount: !Number.isInteger(body.amount) || body.amount < 100,
    reference_id:
      body.reference_id.length > 40 ||
      links.some((link) => link.reference_id === body.reference_id),
    description: (body.description ?? '').length > 2048,
    expire_by: body.expire_by < nowS + 15 * 60,
    callback_method: body.callback_method !== 'get',
  }
  return Object.entries(wrong).find(([, isWrong]) => isWrong)?.[0]
}

/** With no payments, a link has null in one of Razorpay's samples and an empty list in another. */
export function linkEntity({ orderId, attempts, paidBy, ...link }: Link, none: [] | null): object {
  const payments = paidBy.map(({ id, ...paid }) => ({ payment_id: id, method: 'upi', ...paid }))
  return {
    ...link,
    amount_paid: paidBy.reduce((total, paid) => total + paid.amount, 0),
    payments: payments.length > 0 ? payments : none,
    notes: none,
    ...(attempts.length > 0 && { order_id: orderId }),
  }
}

/** `captured` is true even on a failure, as in one of Razorpay's samples. */
export function paymentEntity(link: Link, attempt: Attempt): object {
  const fixed = { entity: 'payment', currency: 'INR', method: 'upi', captured: true, notes: [] }
  return { ...attempt, ...fixed, order_id: link.orderId }
}

export function orderEntity({ orderId, amount, reference_id }: Link): object {
  return { id: orderId, entity: 'order', amount, receipt: reference_id, notes: [] }
}

/** The events that an attempt raises on reaching its present status, each with its entities. */
export function eventsOf(link: Link, attempt: Attempt): [string, Record<string, object>][] {
  const payment = paymentEntity(link, attempt)
  if (attempt.status === 'refunded') return [['refund.processed', { payment }]]
  if (!link.paidBy.includes(attempt)) return [[`payment.${attempt.status}`, { payment }]]
  const order = orderEntity(link)
  return [
    ['payment.authorized', { payment: { ...payment, status: 'authorized' } }],
    ['payment.captured', { payment }],
    ['order.paid', { payment, order }],
    [`payment_link.${link.status}`, { payment, order, payment_link: linkEntity(link, null) }],
  ]
}
