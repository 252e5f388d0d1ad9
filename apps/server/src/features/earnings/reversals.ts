import type { Paise } from '@printmarket/domain'
import { sql } from 'kysely'
import { jsonArrayFrom } from 'kysely/helpers/postgres'
import { logAction } from '../../platform/audit-log.ts'
import { type Db, inTransaction, type Row } from '../../platform/database/index.ts'
import { lockAccount } from '../accounts/index.ts'
import { transfer } from '../ledger/index.ts'
import { claimReference, drawOnWallet } from './payouts.ts'

type Unsettled = Row<'reversals'> & {
  accountId: string
  phone: string
  wallet: Paise
  purpose: Row<'payments'>['purpose']
  orders: Pick<Row<'orders'>, 'number' | 'status'>[]
}

/** Who lost the money that a reversal took. */
export type Borne = { byPayer: Paise; byOperator: Paise }

/** Oldest first. A payout with a reversal's reference settles it, whichever command recorded that. */
export function listReversals(db: Db): Promise<Unsettled[]> {
  return db
    .selectFrom('reversals')
    .innerJoin('captures', 'captures.ref', 'captureRef')
    .innerJoin('payments', 'payments.id', 'captures.paymentId')
    .innerJoin('users', 'users.id', 'payments.userId')
    .leftJoin('wallets', 'wallets.userId', 'users.id')
    .selectAll('reversals')
    .select((eb) => [
      'users.id as accountId',
      'phone',
      sql<Paise>`coalesce(balance, 0)`.as('wallet'),
      'purpose',
      jsonArrayFrom(
        eb
          .selectFrom('orders')
          .innerJoin('checkouts', 'checkouts.id', 'checkoutId')
          .select(['number', 'orders.status'])
          .whereRef('checkouts.paymentId', '=', 'payments.id')
          .orderBy('serial'),
      ).as('orders'),
    ])
    .where('reversals.status', '<>', 'kept')
    .where(sql<boolean>`not exists (select from payouts where reference = upper(reversals.ref))`)
    .orderBy('reversals.at')
    .execute()
}

/** Enters a reversal in the ledger, once. The operator bears whatever the payer's wallet does not. */
export function settleReversal(
  db: Db,
  ref: string,
  { from, at }: { from: 'wallet' | 'operator'; at: Date },
): Promise<Borne> {
  return inTransaction(db, async (trx) => {
    const reference = ref.toUpperCase()
    const unknown = new Error(`Nothing unsettled has the id ${ref}. See "reversals list".`)
    const found = (await listReversals(trx)).find((one) => one.ref.toUpperCase() === reference)
    if (!found) throw unknown
    const { kind, status, accountId, amount } = found
    if (status === 'open')
      throw new Error(`The ${kind} ${ref} is still open at the gateway. Nothing was recorded.`)

    await lockAccount(trx, accountId)
    const sent = { amount, reference, at }
    const payoutId = await claimReference(trx, accountId, sent)
    if (!payoutId) throw unknown
    const byPayer = from === 'wallet' ? await drawOnWallet(trx, accountId, payoutId, sent) : 0
    const byOperator = amount - byPayer
    await transfer(trx, {
      reference: `loss:${payoutId}`,
      kind: 'payout',
      from: 'goodwill',
      to: 'bank',
      amount: byOperator,
      payoutId,
      at,
    })
    await logAction(trx, { actorId: null, action: 'settle_reversal', subjectId: accountId, at })
    return { byPayer, byOperator }
  })
}
