import type { OrderStatus } from './order-process.ts'

const DAY_MS = 86_400_000
/** India keeps one time all year. */
export const INDIA_OFFSET_MS = 19_800_000

/** The last moment, in India, of the day that comes this many days after another. */
export function endOfDayAfter(from: Date, days: number): Date {
  const day = Math.floor((from.getTime() + INDIA_OFFSET_MS) / DAY_MS)
  return new Date((day + days + 1) * DAY_MS - INDIA_OFFSET_MS - 1)
}

/** Whole days from today to a due date: 0 on the day itself, and negative after it. */
export function daysUntil(dueAt: Date, now: Date): number {
  return Math.round((endOfDayAfter(dueAt, 0).getTime() - endOfDayAfter(now, 0).getTime()) / DAY_MS)
}

/** A due date is the shop's promise to have the job ready, so it stops counting once the job is. */
export function isStillDue(status: OrderStatus): boolean {
  return status === 'placed' || status === 'accepted' || status === 'printing'
}
