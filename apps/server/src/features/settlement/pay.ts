import { refusal, type routes } from '@printmarket/contract'
import type { Paise } from '@printmarket/domain'
import type { PaymentOutcome } from '../../adapters/payment-provider.ts'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { type Attempt, once } from '../../platform/idempotency.ts'
import { ordersOf } from '../orders/index.ts'
import { askProvider, findPayment, openPayment } from '../payments/index.ts'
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
  const { purpose, amount, status } = await findPayment(ctx.db, caller, id)
  const checkout = await ctx.db
    .selectFrom('checkouts')
    .selectAll()
    .where('paymentId', '=', id)
    .executeTakeFirst()
  const refunded = await ctx.db
    .selectFrom('ledgerTransfers')
    .select('id')
    .where('paymentId', '=', id)
    .where('kind', '=', 'refund')
    .executeTakeFirst()
  const late = refunded !== undefined
  if (!checkout) return { id, purpose, amount, status, late, checkout: null }
  const { expiresAt } = checkout
  const orderIds = (await ordersOf(ctx.db, checkout.id)).map((order) => order.id)
  const open = checkout.status === 'open' && ctx.now() < expiresAt
  return { id, purpose, amount, status, late, checkout: { orderIds, open, expiresAt } }
}

export async function confirmPayment(
  ctx: Context,
  caller: Caller,
  id: string,
  claimed: PaymentOutcome | undefined,
): Promise<Payment> {
  const payment = await findPayment(ctx.db, caller, id)
  const outcome = await askProvider(ctx, payment, claimed)
  if (outcome !== 'pending') await settlePayment(ctx, payment, outcome)
  return readPayment(ctx, caller, id)
}
