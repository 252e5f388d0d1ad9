import { refusal } from '@printmarket/contract'
import type { PaymentOutcome, PaymentProvider } from '../../adapters/payment-provider.ts'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { Db, Row, Trx } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'
import { notFound } from '../../platform/validation.ts'

export type PaymentRow = Row<'payments'>

function providerOf(ctx: Context): PaymentProvider {
  if (!ctx.paymentProvider) throw refusal('online_payment_off')
  return ctx.paymentProvider
}

/** Records that money is expected. The provider hears of it later, outside this transaction. */
export async function openPayment(
  ctx: Context,
  trx: Trx,
  expected: Pick<PaymentRow, 'userId' | 'purpose' | 'amount'>,
): Promise<{ id: string }> {
  providerOf(ctx)
  const id = newId()
  await trx
    .insertInto('payments')
    .values({ id, ...expected, status: 'pending', createdAt: ctx.now() })
    .execute()
  return { id }
}

export function findPayment(db: Db, caller: Caller, id: string): Promise<PaymentRow> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', caller.id)
    .executeTakeFirstOrThrow(notFound)
}

export async function askProvider(
  ctx: Context,
  payment: PaymentRow,
  claimed: PaymentOutcome | undefined,
): Promise<PaymentOutcome> {
  const provider = providerOf(ctx)
  const providerRef =
    payment.providerRef ??
    (await provider.createPayment(payment.amount, payment.purpose, payment.id))
  if (!payment.providerRef)
    await ctx.db.updateTable('payments').set({ providerRef }).where('id', '=', payment.id).execute()
  return provider.confirm(providerRef, claimed)
}

/** Says whether this is news. A failure can be followed by a success, never the reverse. */
export async function recordOutcome(
  trx: Trx,
  id: string,
  status: 'succeeded' | 'failed',
): Promise<boolean> {
  const changed = await trx
    .updateTable('payments')
    .set({ status })
    .where('id', '=', id)
    .where('status', 'not in', ['succeeded', status])
    .returning('id')
    .executeTakeFirst()
  return changed !== undefined
}
