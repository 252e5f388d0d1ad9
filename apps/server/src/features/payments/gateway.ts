import type { ReturnTo } from '@printmarket/contract'
import { sql } from 'kysely'
import type { Gateway } from '../../adapters/payment-provider.ts'
import type { Context } from '../../context.ts'
import { notFound } from '../../platform/validation.ts'
import type { PaymentRow } from './payments.ts'
import { nextCheck } from './watch.ts'

/** A server without a gateway has no pages and no webhook. */
export function gatewayOf({ paymentProvider }: Context): Gateway {
  if (paymentProvider?.kind !== 'gateway') throw notFound()
  return paymentProvider
}

/** The address of the gateway's page for a payment. Every attempt uses the one page, so it is paid once. */
export async function pageOf(
  ctx: Context,
  payment: PaymentRow,
  { returnTo, returnUrl }: { returnTo: ReturnTo; returnUrl: string },
): Promise<string> {
  const gateway = gatewayOf(ctx)
  const update = ctx.db.updateTable('payments').where('id', '=', payment.id)
  // The watch starts first, so that a page whose answer is lost is still found and closed.
  await update
    .set({ returnTo, checkAt: sql`coalesce(check_at, ${nextCheck(payment, ctx.now())})` })
    .where('status', '<>', 'succeeded')
    .execute()
  if (payment.pageUrl) return payment.pageUrl
  const page = await gateway.createPayment({ ...payment, now: ctx.now(), returnUrl })
  await update.set(page).execute()
  return page.pageUrl
}
