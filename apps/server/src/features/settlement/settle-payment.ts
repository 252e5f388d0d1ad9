import { say } from '@printmarket/contract'
import type { Context } from '../../context.ts'
import { inTransaction, type Trx } from '../../platform/database/index.ts'
import { holdAccounts, lockAccount } from '../accounts/index.ts'
import { transfer } from '../ledger/index.ts'
import { notify } from '../notifications/index.ts'
import { completeCheckout, lockCheckout, markCheckoutUnpaid } from '../orders/index.ts'
import { type PaymentRow, recordOutcome } from '../payments/index.ts'
import { startPaidPlan } from '../subscriptions/index.ts'
import { stillOpen } from './expire-checkouts.ts'

/** For a top-up, and for money that came too late for what it was to buy. That revives nothing, and loses nothing. */
async function deposit(
  ctx: Context,
  trx: Trx,
  { id, userId, purpose, amount }: PaymentRow,
): Promise<void> {
  const late = purpose !== 'topup'
  await transfer(trx, {
    reference: `deposit:${id}`,
    kind: late ? 'refund' : 'topup',
    from: 'gateway',
    to: `wallet:${userId}`,
    amount,
    paymentId: id,
    at: ctx.now(),
  })
  if (!late) return
  await notify(
    ctx,
    trx,
    { userId },
    {
      title: say('pushes.wallet'),
      body: say('pushes.late', { amount }),
      data: { screen: 'wallet', id, as: 'customer' },
    },
  )
}

async function shopsPaidBy(trx: Trx, paymentId: string): Promise<string[]> {
  const orders = await trx
    .selectFrom('orders')
    .innerJoin('checkouts', 'checkouts.id', 'checkoutId')
    .select('shopId')
    .where('paymentId', '=', paymentId)
    .execute()
  return orders.map((order) => order.shopId)
}

/** Acts on a payment's outcome, once, whoever reports it and however often. */
export function settlePayment(
  ctx: Context,
  payment: PaymentRow,
  outcome: 'succeeded' | 'failed',
): Promise<void> {
  return inTransaction(ctx.db, async (trx) => {
    if (payment.purpose === 'plan') await lockAccount(trx, payment.userId)
    else await holdAccounts(trx, payment.userId, await shopsPaidBy(trx, payment.id))
    const checkout = await stillOpen(ctx, trx, await lockCheckout(trx, 'paymentId', payment.id))
    if (!(await recordOutcome(trx, payment.id, outcome))) return

    if (outcome === 'failed') return checkout && markCheckoutUnpaid(trx, checkout.id)
    if (checkout) return completeCheckout(ctx, trx, checkout.id, payment.id)
    if (payment.purpose === 'plan' && (await startPaidPlan(ctx, trx, payment))) return
    await deposit(ctx, trx, payment)
  })
}
