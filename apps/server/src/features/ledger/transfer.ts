import type { Paise } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Row, Trx } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'
import { updateEarnings } from './earnings.ts'

/**
 * Money comes in from the `gateway`, and rests in a person's `wallet` or is held for an `order`
 * until it goes back or becomes a shop's `earnings` and the operator's `commission`.
 * The operator takes in what is paid for `plans`, and bears support's credits and other losses out of `goodwill`.
 * What the operator pays out, or the gateway takes back, leaves by the `bank`.
 */
type Account =
  | 'gateway'
  | 'bank'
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
  payoutId?: string
  /** For what an order earns: when its shop may be paid it, if not at once. */
  payableAt?: Date
  at: Date
}

function ownerOf(type: 'wallet' | 'earnings', account: Account): string | undefined {
  return account.startsWith(`${type}:`) ? account.slice(type.length + 1) : undefined
}

async function updateWallets(trx: Trx, { from, to, amount }: Transfer): Promise<void> {
  const payer = ownerOf('wallet', from)
  const payee = ownerOf('wallet', to)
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
}

/** The only way that money moves. The database refuses to take a wallet, or an order's earnings, below zero. */
export async function transfer(trx: Trx, move: Transfer): Promise<void> {
  const { from, to, amount, payableAt = move.at, ...details } = move
  if (amount === 0) return
  await updateWallets(trx, move)
  const recordedId = sql<number>`(select id from recorded)`
  const { transferId } = await trx
    .with('recorded', (db) => db.insertInto('ledgerTransfers').values(details).returning('id'))
    .insertInto('ledgerEntries')
    .values([
      { transferId: recordedId, account: from, amount: -amount },
      { transferId: recordedId, account: to, amount },
    ])
    .returning('transferId')
    .executeTakeFirstOrThrow()

  const [debited, credited] = [ownerOf('earnings', from), ownerOf('earnings', to)]
  const entry = { ...details, transferId, payableAt }
  if (debited) await updateEarnings(trx, debited, { ...entry, amount: -amount })
  if (credited) await updateEarnings(trx, credited, { ...entry, amount })
}
