import { refusal, type routes } from '@printmarket/contract'
import { type Paise, sum } from '@printmarket/domain'
import type { Report } from '../../adapters/payment-provider.ts'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { type Attempt, once } from '../../platform/idempotency.ts'
import { ordersOf } from '../orders/index.ts'
import { findPayment, openPayment, providerOf } from '../payments/index.ts'
import { settlePayment } from './settle-payment.ts'

type Payment = Output<typeof routes.getPayment>

export function topUpWallet(
  ctx: Context,
  caller: Caller,
  attempt: Attempt,
  amount: Paise,
): Promise<{ payment: { id: string } }> {
  if (!ctx.settings.topUps) throw refusal('top_up_off')
  return once(ctx, attempt, async (trx) => ({
    payment: await openPayment(ctx, trx, { userId: caller.id, purpose: 'topup', amount }),
  }))
}

export async function readPayment(ctx: Context, caller: Caller, id: string): Promise<Payment> {
  const { purpose, amount, status, expiresAt, pageUrl } = await findPayment(ctx.db, caller, id)
  const checkout = await ctx.db
    .selectFrom('checkouts')
    .selectAll()
    .where('paymentId', '=', id)
    .executeTakeFirst()
  const received = await ctx.db
    .selectFrom('ledgerTransfers')
    .innerJoin('ledgerEntries', 'transferId', 'id')
    .select(['kind', 'amount'])
    .where('paymentId', '=', id)
    .where('amount', '>', 0)
    .execute()
  const returned = received.filter(({ kind }) => kind === 'refund')
  const open =
    status !== 'succeeded' && ctx.now() < expiresAt && (!checkout || checkout.status === 'open')
  return {
    id,
    purpose,
    amount,
    status,
    open,
    expiresAt,
    simulated: ctx.paymentProvider?.kind === 'simulator',
    started: pageUrl !== null,
    late: status === 'succeeded' && returned.length === received.length,
    returned: sum(returned.map((entry) => entry.amount)),
    checkout: checkout
      ? {
          orderIds: (await ordersOf(ctx.db, checkout.id)).map((order) => order.id),
          open,
          expiresAt: checkout.expiresAt,
        }
      : null,
  }
}

export async function confirmPayment(
  ctx: Context,
  caller: Caller,
  id: string,
  claimed: Report['outcome'] | undefined,
): Promise<Payment> {
  const payment = await findPayment(ctx.db, caller, id)
  const provider = providerOf(ctx)
  // A gateway has nothing to add about a payment that is paid, or that nobody has set out to pay.
  if (provider.kind === 'simulator' || (payment.returnTo && payment.status !== 'succeeded'))
    await settlePayment(ctx, payment, await provider.confirm(payment, claimed))
  return readPayment(ctx, caller, id)
}
