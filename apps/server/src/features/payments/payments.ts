import { refusal } from '@printmarket/contract'
import type { PaymentProvider } from '../../adapters/payment-provider.ts'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { Db, Row, Trx } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'
import { later, MINUTE_MS } from '../../platform/time.ts'
import { notFound } from '../../platform/validation.ts'

export const PAY_WITHIN_MS = 30 * MINUTE_MS

export type PaymentRow = Row<'payments'>

export function providerOf(ctx: Context): PaymentProvider {
  if (!ctx.paymentProvider) throw refusal('online_payment_off')
  return ctx.paymentProvider
}

/** Records that money is expected. The provider hears of it later, outside this transaction. */
export async function openPayment(
  ctx: Context,
  trx: Trx,
  expected: Pick<PaymentRow, 'userId' | 'purpose' | 'amount'>,
): Promise<{ id: string }> {
  const { minimum } = providerOf(ctx)
  if (expected.amount < minimum) throw refusal('payment_too_small', { minimum })
  const [id, createdAt] = [newId(), ctx.now()]
  const expiresAt = later(createdAt, PAY_WITHIN_MS)
  await trx
    .insertInto('payments')
    .values({ id, ...expected, status: 'pending', createdAt, expiresAt })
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

/** For word from the gateway, which has no caller. The operator's account there may take other money too. */
export function paymentNamed(db: Db, id: string): Promise<PaymentRow | undefined> {
  return db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst()
}
