import { pathOf, paymentScreenUrl, type ReturnTo, routes } from '@printmarket/contract'
import type { Webhook } from '../../adapters/payment-provider.ts'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { inTransaction } from '../../platform/database/index.ts'
import { notFound } from '../../platform/validation.ts'
import { lockCheckout } from '../orders/index.ts'
import {
  findPayment,
  gatewayOf,
  pageOf,
  paymentNamed,
  providerOf,
  recordReversal,
} from '../payments/index.ts'
import { stillOpen } from './expire-checkouts.ts'
import { readPayment } from './pay.ts'
import { settlePayment } from './settle-payment.ts'

/** Nobody is sent to pay for what they can no longer get. */
export async function openPage(
  ctx: Context,
  caller: Caller,
  id: string,
  { returnTo, origin }: { returnTo: ReturnTo; origin: string },
): Promise<{ url: string | null }> {
  const payment = await findPayment(ctx.db, caller, id)
  if (providerOf(ctx).kind === 'simulator') return { url: null }
  await inTransaction(ctx.db, async (trx) =>
    stillOpen(ctx, trx, await lockCheckout(trx, 'paymentId', id)),
  )
  if (!(await readPayment(ctx, caller, id)).open) return { url: null }
  const returnUrl = origin + pathOf(routes.returnFromPayment, { id })
  return { url: await pageOf(ctx, payment, { returnTo, returnUrl }) }
}

/**
 * Gives the screen to send a payer on to. A signed return names no amount, so it is only a reason to
 * ask the gateway. If that fails the payer still gets back, and a webhook or a check settles it.
 */
export async function returnPayer(
  ctx: Context,
  id: string,
  query: Record<string, unknown>,
): Promise<string> {
  const gateway = gatewayOf(ctx)
  const payment = await paymentNamed(ctx.db, id)
  if (!payment) throw notFound()
  if (payment.checkAt && gateway.signedReturn(id, query))
    await gateway
      .confirm(payment)
      .then((reports) => settlePayment(ctx, payment, reports))
      .catch(ctx.logFault)
  return paymentScreenUrl(id, payment.returnTo ?? 'web')
}

export async function receiveWebhook(ctx: Context, webhook: Webhook): Promise<void> {
  const news = await gatewayOf(ctx).readWebhook(webhook)
  if (news && 'captureRef' in news) return recordReversal(ctx, news)
  const payment = news && (await paymentNamed(ctx.db, news.paymentId))
  if (payment) await settlePayment(ctx, payment, [news.report])
}
