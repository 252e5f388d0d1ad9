import type { PageQuery, routes, WalletEntry } from '@printmarket/contract'
import type { Paise } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Db, Trx } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { serialBefore, toPage } from '../../platform/paging.ts'
import type { PersonalData } from '../../platform/personal-data.ts'
import { walletBalance } from './balances.ts'
import { shownEntry } from './shown-entry.ts'

/** The balance, which nothing else can spend until the transaction ends. */
export async function lockWallet(trx: Trx, userId: string): Promise<Paise> {
  const wallet = await trx
    .selectFrom('wallets')
    .select('balance')
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirst()
  return wallet?.balance ?? 0
}

export async function readWallet(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Output<typeof routes.getWallet>> {
  const entries = await db
    .selectFrom('ledgerEntries as entry')
    .innerJoin('ledgerTransfers as transfer', 'transfer.id', 'entry.transferId')
    .leftJoin('orders', 'orders.id', 'transfer.orderId')
    .leftJoin('supportCredits as credit', (join) =>
      join.on('credit.id', '=', sql`substring(reference from '^credit:(.*)')`),
    )
    .select([
      'transfer.id',
      'entry.amount',
      'kind',
      'transfer.at',
      'orderId',
      'orders.number',
      'reason',
    ])
    .$narrowType<Pick<WalletEntry, 'kind'>>()
    .where('account', '=', `wallet:${userId}`)
    .where('transferId', '<', serialBefore(cursor))
    .orderBy('transferId', 'desc')
    .limit(limit + 1)
    .execute()

  const page = toPage(entries, limit, (entry) => entry.id, shownEntry)
  return { balance: await walletBalance(db, userId), ...page }
}

export const ledgerData: PersonalData = {
  export: async (db, { id }) => ({
    wallet: await db
      .selectFrom('ledgerEntries')
      .innerJoin('ledgerTransfers', 'id', 'transferId')
      .select(['kind', 'amount', 'orderId', 'at'])
      .where('account', '=', `wallet:${id}`)
      .orderBy('id')
      .execute(),
  }),
  // The ledger holds ids and amounts, and nothing to erase.
  erase: async () => {},
}
