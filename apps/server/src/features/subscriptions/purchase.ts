import { invalidField, type planPurchase, refusal, type routes } from '@printmarket/contract'
import { isLowerPlan, paidMonth, type Plan } from '@printmarket/domain'
import type { z } from 'zod'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { inTransaction, type Trx } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { type Attempt, once } from '../../platform/idempotency.ts'
import { newId } from '../../platform/ids.ts'
import { lockAccount } from '../accounts/index.ts'
import { lockWallet, transfer } from '../ledger/index.ts'
import { openPayment, type PaymentRow } from '../payments/index.ts'
import { lockSubscription, save, type SubscriptionView, viewOf } from './subscription.ts'

export function purchasePlan(
  ctx: Context,
  { id: userId }: Caller,
  attempt: Attempt,
  { plan, paymentMethod }: z.output<typeof planPurchase>,
): Promise<Output<typeof routes.purchasePlan>> {
  return once(ctx, attempt, async (trx) => {
    const current = await lockSubscription(ctx, trx, userId)
    if (current.status === 'active' && isLowerPlan(plan, current.plan)) {
      return {
        ...viewOf(ctx, await save(trx, userId, { ...current, nextPlan: plan })),
        payment: null,
      }
    }

    const amount = ctx.settings.planPrices[plan]
    if (paymentMethod === 'online') {
      const payment = await openPayment(ctx, trx, { userId, purpose: 'plan', amount })
      await trx
        .insertInto('planPurchases')
        .values({ paymentId: payment.id, plan, periodEnd: current.periodEnd })
        .execute()
      return { ...viewOf(ctx, current), payment }
    }

    const shortfall = amount - (await lockWallet(trx, userId))
    if (shortfall > 0) throw refusal('insufficient_balance', { shortfall })
    await transfer(trx, {
      reference: `plan:${newId()}`,
      kind: 'payment',
      from: `wallet:${userId}`,
      to: 'plans',
      amount,
      at: ctx.now(),
    })
    return { ...viewOf(ctx, await save(trx, userId, paidMonth(plan, ctx.now()))), payment: null }
  })
}

/** Starts the plan that a payment was for, unless its buyer has since got it, moved higher or left. Says whether it did. */
export async function startPaidPlan(
  ctx: Context,
  trx: Trx,
  { id: paymentId, userId, amount }: PaymentRow,
): Promise<boolean> {
  if ((await lockAccount(trx, userId)).googleSub === null) return false
  const { plan, periodEnd } = await trx
    .selectFrom('planPurchases')
    .selectAll()
    .where('paymentId', '=', paymentId)
    .executeTakeFirstOrThrow()
  const current = await lockSubscription(ctx, trx, userId)
  const boughtMeanwhile =
    current.plan === plan && current.periodEnd.getTime() !== periodEnd.getTime()
  if (current.status === 'active' && (boughtMeanwhile || isLowerPlan(plan, current.plan)))
    return false
  await transfer(trx, {
    reference: `plan:${paymentId}`,
    kind: 'payment',
    from: 'gateway',
    to: 'plans',
    amount,
    paymentId,
    at: ctx.now(),
  })
  await save(trx, userId, paidMonth(plan, ctx.now()))
  return true
}

export function managePlan(
  ctx: Context,
  caller: Caller,
  nextPlan: Plan,
): Promise<SubscriptionView> {
  return inTransaction(ctx.db, async (trx) => {
    const current = await lockSubscription(ctx, trx, caller.id)
    if (isLowerPlan(current.plan, nextPlan)) throw invalidField('nextPlan', 'higher_plan')
    await save(trx, caller.id, { ...current, nextPlan })
    // In grace the period is already over, so the choice takes effect now.
    return viewOf(ctx, await lockSubscription(ctx, trx, caller.id))
  })
}
