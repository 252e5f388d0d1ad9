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

/** What the marketplace owes a shop, in all or for one order. */
export async function unpaidEarnings(db: Db, shopId: string, orderId?: string): Promise<Paise> {
  let entries = db
    .selectFrom('ledgerEntries')
    .select(sql<Paise>`coalesce(sum(amount), 0)::int8`.as('owed'))
    .where('account', '=', `earnings:${shopId}`)
  if (orderId)
    entries = entries.where(
      'transferId',
      'in',
      db.selectFrom('ledgerTransfers').select('id').where('orderId', '=', orderId),
    )
  return (await entries.executeTakeFirstOrThrow()).owed
}
