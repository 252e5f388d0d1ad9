import { refusal } from '@printmarket/contract'
import type { Context } from '../../context.ts'
import type { Trx } from '../../platform/database/index.ts'
import { lockSubscription, save } from './subscription.ts'

/** Takes credits, and gives the end of the month that they came from. */
export async function spendCredits(
  ctx: Context,
  trx: Trx,
  userId: string,
  needed: number,
): Promise<Date> {
  const subscription = await lockSubscription(ctx, trx, userId)
  const { creditsLeft, periodEnd } = subscription
  if (creditsLeft < needed) throw refusal('insufficient_credits', { needed, creditsLeft })
  await save(trx, userId, { ...subscription, creditsLeft: creditsLeft - needed })
  return periodEnd
}

/** Gives credits back to the month that they came from. A new month is already full. */
export async function refundCredits(
  ctx: Context,
  trx: Trx,
  userId: string,
  credits: number,
  periodEnd: Date,
): Promise<void> {
  const subscription = await lockSubscription(ctx, trx, userId)
  if (subscription.periodEnd.getTime() !== periodEnd.getTime()) return
  await save(trx, userId, { ...subscription, creditsLeft: subscription.creditsLeft + credits })
}
