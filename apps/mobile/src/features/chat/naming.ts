import { i18n, type Message, type Side, type Thread } from '@printmarket/contract'
import { formatDay, formatTime } from '@/ui/dates'

export function nameOf(thread: Thread, side: Side): string {
  if (side === 'opener') return thread.openerName || i18n.t('chat.formerCustomer')
  if (!thread.shop) return i18n.t('chat.support')
  return thread.shop.shopName || i18n.t('chat.formerShop')
}

/** Whoever is at the other end, or both ends for an agent who is only looking. */
export function titleOf(thread: Thread): string {
  const [customer, shop] = [nameOf(thread, 'opener'), nameOf(thread, 'responder')]
  if (!thread.side) return i18n.t('chat.between', { customer, shop })
  return thread.side === 'opener' ? shop : customer
}

export function gistOf({ text, imageUrl, quoteId }: Message): string {
  if (quoteId) return i18n.t('quotes.title')
  return text || i18n.t(imageUrl ? 'chat.messages.photo' : 'chat.messages.erased')
}

export function isSameDay(a: string | Date, b: string | Date): boolean {
  return new Date(a).toDateString() === new Date(b).toDateString()
}

export function dayOf(at: string): string {
  const day = new Date()
  if (isSameDay(at, day)) return i18n.t('chat.today')
  day.setDate(day.getDate() - 1)
  return isSameDay(at, day) ? i18n.t('chat.yesterday') : formatDay(at)
}

/** The time if it was today, and otherwise the day. */
export function whenOf(at: string): string {
  return isSameDay(at, new Date()) ? formatTime(at) : dayOf(at)
}
