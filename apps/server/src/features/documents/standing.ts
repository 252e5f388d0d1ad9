import {
  awaitsOfflinePayment,
  awaitsOnlinePayment,
  isRefundDueFromShop,
  type OrderState,
  type PaymentMethod,
} from '@printmarket/domain'

/** Where an order's money stands. `sums` name what has happened to its whole total, in order. */
type Standing = { stamp: string; detail: string; sums: string[] }

const paid: Record<PaymentMethod, string> = {
  online: 'Paid online.',
  wallet: 'Paid from the wallet.',
  offline: 'Paid to the shop, which has confirmed it.',
}

export function standingOf(order: OrderState): Standing {
  const { status, paymentMethod, paymentStatus } = order
  const ended = `${paid[paymentMethod]} The order was then ${status}`
  if (paymentStatus === 'refunded') {
    const how =
      paymentMethod === 'offline'
        ? 'the shop says that it has returned the money'
        : 'the money was refunded to the wallet'
    return { stamp: 'Refunded', detail: `${ended}, and ${how}.`, sums: ['Paid', 'Refunded'] }
  }
  if (isRefundDueFromShop(order))
    return {
      stamp: 'Refund due',
      detail: `${ended}, and the shop owes a refund.`,
      sums: ['Paid', 'Refund due'],
    }
  if (paymentStatus === 'paid')
    return { stamp: 'Paid', detail: paid[paymentMethod], sums: ['Paid'] }
  if (awaitsOfflinePayment(order))
    return {
      stamp: 'Unpaid',
      detail: 'To be paid to the shop, which has not confirmed a payment.',
      sums: ['Amount due'],
    }
  if (awaitsOnlinePayment(order))
    return {
      stamp: 'Unpaid',
      detail: 'The online payment has not been made.',
      sums: ['Amount due'],
    }
  return {
    stamp: 'Not charged',
    detail: `The order was ${status} before any payment for it, and nothing is due.`,
    sums: [],
  }
}
