import type { Paise } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Row, Trx } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'

/**
 * Money comes in from the `gateway`, and rests in a person's `wallet` or is held for an `order`
 * until it goes back or becomes a shop's `earnings` and the operator's `commission`.
 * The operator takes in what is paid for `plans`, and pays support's credits out of `goodwill`.
 */
type Account =
  | 'gateway'
  | 'commission'
  | 'plans'
  | 'goodwill'
  | `${'wallet' | 'order' | 'earnings'}:${string}`

export type Transfer = {
  /** Unique to the event that moves the money. A second transfer with it fails its transaction. */
  reference: string
  kind: Row<'ledgerTransfers'>['kind']
  from: Account
  to: Account
  amount: Paise
  orderId?: string
  paymentId?: string
  at: Date
}

function walletOwner(account: Account): string | undefined {
  return /^wallet:(.+)/.exec(account)?.[1]
}

/** The only way that money moves. The database refuses to take a wallet below zero. */
export async function transfer(
  trx: Trx,
  { from, to, amount, ...details }: Transfer,
): Promise<void> {
  if (amount === 0) return
  const payer = walletOwner(from)
  const payee = walletOwner(to)
  if (payer) {
    await trx
      .updateTable('wallets')
      .set({ balance: sql`balance - ${amount}` })
      .where('userId', '=', payer)
      .returning('balance')
      .executeTakeFirstOrThrow()
  }
  if (payee) {
    await trx
      .insertInto('wallets')
      .values({ userId: payee, balance: amount })
      .onConflict((conflict) =>
        conflict.column('userId').doUpdateSet({ balance: sql`wallets.balance + excluded.balance` }),
      )
      .execute()
  }
  const owner = payer ?? payee
  if (owner) await publish(trx, { kind: 'live', to: [owner], event: { type: 'wallet' } })
  const transferId = sql<number>`(select id from recorded)`
  await trx
    .with('recorded', (db) => db.insertInto('ledgerTransfers').values(details).returning('id'))
    .insertInto('ledgerEntries')
    .values([
      { transferId, account: from, amount: -amount },
      { transferId, account: to, amount },
    ])
    .execute()
}
