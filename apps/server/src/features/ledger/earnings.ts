import { INDIA_OFFSET_MS, type Paise } from '@printmarket/domain'
import { type Expression, sql, type SqlBool } from 'kysely'
import type { Row, Trx } from '../../platform/database/index.ts'
import { later } from '../../platform/time.ts'

/** A moment as India's clocks show it: 2027-01-31 23:59. */
export function indiaClock(at: Date): string {
  return later(at, INDIA_OFFSET_MS).toISOString().slice(0, 16).replace('T', ' ')
}

export function monthOf(at: Date): string {
  return indiaClock(at).slice(0, 7)
}

/** `amount` is negative where money left the shop's earnings. */
type Entry = Pick<Row<'ledgerTransfers'>, 'kind' | 'at'> & {
  transferId: number
  amount: Paise
  orderId?: string
  payableAt: Date
}

/** Keeps a shop's totals, by order and by month, in step with a new entry in its earnings. */
export async function updateEarnings(
  trx: Trx,
  shopId: string,
  { kind, at, transferId, amount, orderId, payableAt }: Entry,
): Promise<void> {
  if (orderId && kind === 'earning')
    await trx
      .insertInto('orderEarnings')
      .values({ orderId, shopId, unpaid: amount, payableAt })
      .execute()
  else if (orderId)
    await trx
      .updateTable('orderEarnings')
      .set({ unpaid: sql`unpaid + ${amount}` })
      .where('orderId', '=', orderId)
      .execute()

  await trx
    .insertInto('monthlyEarnings')
    .values({
      shopId,
      month: monthOf(at),
      ...(kind === 'payout' ? { earned: 0, paid: -amount } : { earned: amount, paid: 0 }),
      firstTransferId: transferId,
      lastTransferId: transferId,
    })
    .onConflict((conflict) =>
      conflict.columns(['shopId', 'month']).doUpdateSet({
        earned: sql`monthly_earnings.earned + excluded.earned`,
        paid: sql`monthly_earnings.paid + excluded.paid`,
        firstTransferId: sql`least(monthly_earnings.first_transfer_id, excluded.first_transfer_id)`,
        lastTransferId: sql`greatest(monthly_earnings.last_transfer_id, excluded.last_transfer_id)`,
      }),
    )
    .execute()
}

/** Spreads a payout over those of a shop's orders that are `payable`, oldest first. Gives how much of it they took. */
export async function markPaidOut(
  trx: Trx,
  shopId: string,
  amount: Paise,
  payable: Expression<SqlBool>,
): Promise<Paise> {
  const { rows } = await sql<{ taken: Paise }>`
    with shares as (
      select order_id, least(unpaid, ${amount} + unpaid - sum(unpaid) over (order by payable_at, order_id)) as share
      from order_earnings where shop_id = ${shopId} and unpaid > 0 and ${payable}
    ), marked as (
      update order_earnings set unpaid = unpaid - share from shares
      where order_earnings.order_id = shares.order_id and share > 0 returning share
    )
    select sum(share)::int8 as taken from marked`.execute(trx)
  return rows[0]?.taken ?? 0
}
