import type { Gateway } from '../../adapters/payment-provider.ts'
import type { Context } from '../../context.ts'
import { claimCheck, type PaymentRow, stopCheckingIfOver } from '../payments/index.ts'
import { settlePayment } from './settle-payment.ts'

const MOST_CHECKS_IN_A_RUN = 200
/** By then the gateway is down, and the rest can wait for the next run. */
const MOST_FAILURES_IN_A_RUN = 3

async function check(ctx: Context, gateway: Gateway, payment: PaymentRow): Promise<void> {
  const open = ctx.now() < payment.expiresAt
  const reports = await (open ? gateway.confirm(payment) : gateway.cancel(payment))
  await settlePayment(ctx, payment, reports)
  await stopCheckingIfOver(ctx, payment)
}

/** Finds the money that no webhook reported, and closes the pages of payments that have ended. */
export async function checkPayments(ctx: Context): Promise<void> {
  const gateway = ctx.paymentProvider
  if (gateway?.kind !== 'gateway') return
  const failures: unknown[] = []
  for (let done = 0; done < MOST_CHECKS_IN_A_RUN; done++) {
    const payment = await claimCheck(ctx)
    if (!payment) break
    await check(ctx, gateway, payment).catch((error: unknown) => failures.push(error))
    if (failures.length === MOST_FAILURES_IN_A_RUN) break
  }
  if (failures.length > 0) throw new AggregateError(failures, 'Some payments could not be checked')
}
