import type { Context } from '../../context.ts'
import { inTransaction } from '../../platform/database/index.ts'
import { transfer } from '../ledger/index.ts'
import { completeCheckout, lockCheckout, markCheckoutUnpaid } from '../orders/index.ts'
import { recordOutcome } from '../payments/index.ts'
import { stillOpen } from './expire-checkouts.ts'

/** Acts on a payment's outcome, once, whoever reports it and however often. */
export function settlePayment(
  ctx: Context,
  paymentId: string,
  outcome: 'succeeded' | 'failed',
): Promise<void> {
  return inTransaction(ctx.db, async (trx) => {
    const checkout = await stillOpen(ctx, trx, await lockCheckout(trx, 'paymentId', paymentId))
    const payment = await recordOutcome(trx, paymentId, outcome)
    if (!payment) return

    if (outcome === 'failed') {
      if (checkout) await markCheckoutUnpaid(trx, checkout.id)
    } else if (checkout) {
      await completeCheckout(ctx, trx, checkout.id, paymentId)
    } else {
      // A top-up, or money for a checkout that has ended. That revives nothing, and loses nothing.
      await transfer(trx, {
        reference: `deposit:${paymentId}`,
        kind: payment.purpose === 'topup' ? 'topup' : 'refund',
        from: 'gateway',
        to: `wallet:${payment.userId}`,
        amount: payment.amount,
        paymentId,
        at: ctx.now(),
      })
    }
  })
}
