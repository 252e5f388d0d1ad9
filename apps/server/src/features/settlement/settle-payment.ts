import { phrase } from '@printmarket/contract'
import type { Capture, Report } from '../../adapters/payment-provider.ts'
import type { Context } from '../../context.ts'
import { inTransaction, type Trx } from '../../platform/database/index.ts'
import { holdAccounts, lockAccount } from '../accounts/index.ts'
import { transfer } from '../ledger/index.ts'
import { notify } from '../notifications/index.ts'
import { completeCheckout, lockCheckout, markCheckoutUnpaid, tellSupport } from '../orders/index.ts'
import { closePayment, type PaymentRow, recordCapture, recordOutcome } from '../payments/index.ts'
import { startPaidPlan } from '../subscriptions/index.ts'
import { endUnpaid, stillOpen } from './expire-checkouts.ts'

/** For a top-up, and for money that cannot buy what it was sent for. That revives nothing, and loses nothing. */
async function deposit(
  ctx: Context,
  trx: Trx,
  { id, userId }: PaymentRow,
  { ref, amount }: Capture,
  why: 'topup' | 'late' | 'wrongAmount',
): Promise<void> {
  await transfer(trx, {
    reference: `deposit:${ref}`,
    kind: why === 'topup' ? 'topup' : 'refund',
    from: 'gateway',
    to: `wallet:${userId}`,
    amount,
    paymentId: id,
    at: ctx.now(),
  })
  if (why === 'topup') return
  await notify(
    ctx,
    trx,
    { userId },
    {
      title: phrase('pushes.wallet'),
      body: phrase(`pushes.${why}`, { amount }),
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

async function settle(ctx: Context, trx: Trx, payment: PaymentRow, report: Report): Promise<void> {
  const { id, userId, purpose } = payment
  if (purpose === 'plan') await lockAccount(trx, userId)
  else await holdAccounts(trx, userId, await shopsPaidBy(trx, id))
  const locked = await lockCheckout(trx, 'paymentId', id)
  if (locked) await tellSupport(trx, 'checkoutId', locked.id)
  const checkout = await stillOpen(ctx, trx, locked)

  if (report.outcome === 'failed') {
    if ((await recordOutcome(trx, id, report)) && checkout)
      await markCheckoutUnpaid(trx, checkout.id)
    return
  }
  if (!(await recordCapture(trx, id, report, ctx.now()))) return

  if (report.amount !== payment.amount) {
    // The page is spent, so the payer starts again rather than waits for a payment that cannot come.
    if (checkout) await endUnpaid(ctx, trx, checkout)
    await recordOutcome(trx, id, { outcome: 'failed' })
    await closePayment(ctx, trx, id)
    return deposit(ctx, trx, payment, report, 'wrongAmount')
  }

  const isFirst = await recordOutcome(trx, id, report)
  if (checkout) return completeCheckout(ctx, trx, checkout.id, id)
  if (purpose === 'plan' && isFirst && (await startPaidPlan(ctx, trx, payment))) return
  await deposit(ctx, trx, payment, report, purpose === 'topup' ? 'topup' : 'late')
}

/** Acts on each attempt at a payment, once, whoever reports it and however often. */
export async function settlePayment(
  ctx: Context,
  payment: PaymentRow,
  reports: Report[],
): Promise<void> {
  for (const report of reports)
    await inTransaction(ctx.db, (trx) => settle(ctx, trx, payment, report))
}
