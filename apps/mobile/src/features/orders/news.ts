import type { Order } from '@printmarket/contract'
import type { Tone } from '@/ui/tokens'
import { type PaymentState, paymentStateOf, stepName } from './standing'
import type { orders } from './words'

type Sentence = Exclude<keyof typeof orders.news, `${string}_seller`>

export type News = { tone: Tone; sentence: Sentence; reason?: string; link?: 'wallet' | 'cart' }

const ofMoney: Partial<Record<PaymentState, News>> = {
  unpaid: { tone: 'amber', sentence: 'unpaid' },
  failed: { tone: 'red', sentence: 'paymentFailed' },
  refunded: { tone: 'green', sentence: 'refunded', link: 'wallet' },
  late: { tone: 'cyan', sentence: 'late', link: 'wallet' },
  refundDue: { tone: 'amber', sentence: 'refundDue' },
  returned: { tone: 'green', sentence: 'returned' },
}

function ofEnding({ status, events }: Order): News | undefined {
  const { by, note } = events.at(-1) ?? {}
  if (status === 'rejected') return { tone: 'red', sentence: 'rejected', reason: note }
  if (status !== 'cancelled') return undefined
  if (by === 'customer') return { tone: 'neutral', sentence: 'cancelledByCustomer', reason: note }
  if (by === 'support') return { tone: 'neutral', sentence: 'cancelledBySupport', reason: note }
  if (note === 'suspended') return { tone: 'neutral', sentence: 'cancelledByOperator' }
  return note === 'unpaid'
    ? { tone: 'neutral', sentence: 'lapsedUnpaid', link: 'cart' }
    : { tone: 'neutral', sentence: 'lapsedUnanswered' }
}

/** What its status alone does not tell: why an order ended, where its money went, what it waits for. */
export function newsOf(order: Order): News[] {
  const news = [ofEnding(order), ofMoney[paymentStateOf(order)]].filter((one) => one !== undefined)
  if (stepName(order.status, order) === 'readyToCollect')
    return [{ tone: 'green', sentence: 'collect' }]
  return news.length === 0 && order.expiresAt ? [{ tone: 'neutral', sentence: 'waiting' }] : news
}
