import type { Paise } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Db } from '../../platform/database/index.ts'

export async function walletBalance(db: Db, userId: string): Promise<Paise> {
  return (
    (
      await db
        .selectFrom('wallets')
        .select('balance')
        .where('userId', '=', userId)
        .executeTakeFirst()
    )?.balance ?? 0
  )
}

/** All that the marketplace owes a shop, payable or not. */
export async function unpaidEarnings(db: Db, shopId: string): Promise<Paise> {
  const { unpaid } = await db
    .selectFrom('monthlyEarnings')
    .select(sql<Paise>`coalesce(sum(earned - paid), 0)::int8`.as('unpaid'))
    .where('shopId', '=', shopId)
    .executeTakeFirstOrThrow()
  return unpaid
}

export async function unpaidOnOrder(db: Db, orderId: string): Promise<Paise> {
  const earnings = await db
    .selectFrom('orderEarnings')
    .select('unpaid')
    .where('orderId', '=', orderId)
    .executeTakeFirst()
  return earnings?.unpaid ?? 0
}
