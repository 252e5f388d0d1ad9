import type { Paise } from '@printmarket/domain'
import { sql } from 'kysely'
import { jsonArrayFrom } from 'kysely/helpers/postgres'
import { logAction } from '../../platform/audit-log.ts'
import { type Db, inTransaction, type Trx } from '../../platform/database/index.ts'
import { forgetKeptPhone, lockAccount } from '../accounts/index.ts'
import { walletBalance } from '../ledger/index.ts'
import { awaitsMoney } from '../payments/index.ts'
import { balancesOf, shopBalances } from './balances.ts'
import {
  claimReference,
  drawOnEarnings,
  drawOnWallet,
  type Recorded,
  type Sent,
  tooMuch,
} from './payouts.ts'

type Owed = {
  accountId: string
  deletedAt: Date
  phone: string | null
  wallet: Paise
  /** A deleted shop's earnings wait as any others do, since its customers can still complain. */
  payable: Paise
  pending: Paise
  /** What the person paid through the gateway, newest first. A refund there needs one of these. */
  captures: { ref: string; amount: Paise }[]
}

/** Read from the balances, so money that arrives after a deletion is listed as soon as it does. Oldest first. */
export function listOwed(db: Db, now: Date): Promise<Owed[]> {
  return db
    .selectFrom('deletions')
    .leftJoin('wallets', 'wallets.userId', 'deletions.userId')
    .leftJoin('shops', 'shops.userId', 'deletions.userId')
    .leftJoin(shopBalances(now), 'balances.shopId', 'shops.id')
    .select((eb) => [
      'deletions.userId as accountId',
      'requestedAt as deletedAt',
      'deletions.phone',
      sql<Paise>`coalesce(balance, 0)`.as('wallet'),
      sql<Paise>`coalesce(payable, 0)`.as('payable'),
      sql<Paise>`coalesce(pending, 0)`.as('pending'),
      jsonArrayFrom(
        eb
          .selectFrom('captures')
          .innerJoin('payments', 'payments.id', 'paymentId')
          .select(['ref', 'captures.amount'])
          .whereRef('payments.userId', '=', 'deletions.userId')
          .orderBy('at', 'desc'),
      ).as('captures'),
    ])
    .where((eb) => eb.or([eb('balance', '>', 0), eb('payable', '>', 0), eb('pending', '>', 0)]))
    .orderBy('requestedAt')
    .execute()
}

type Deleted = { userId: string; shopId: string | null }

/** Takes from the wallet first, and then from the shop's payable earnings. */
async function repay(
  trx: Trx,
  { userId, shopId }: Deleted,
  payoutId: string,
  sent: Sent,
): Promise<void> {
  const { amount, at } = sent
  const fromWallet = await drawOnWallet(trx, userId, payoutId, sent)
  const rest = { ...sent, amount: amount - fromWallet }
  const taken = fromWallet + (shopId ? await drawOnEarnings(trx, shopId, payoutId, rest) : 0)
  if (taken < amount) throw tooMuch(sent, taken)
  await logAction(trx, { actorId: null, action: 'settle_owed', subjectId: userId, at })
}

/** Records a repayment once, and never for more than is owed. With the last of it goes the phone number. */
export function settleOwed(db: Db, userId: string, sent: Sent): Promise<Recorded> {
  return inTransaction(db, async (trx) => {
    const deleted = await trx
      .selectFrom('deletions')
      .leftJoin('shops', 'shops.userId', 'deletions.userId')
      .select(['deletions.userId', 'shops.id as shopId'])
      .where('deletions.userId', '=', userId)
      .executeTakeFirst()
    if (!deleted) throw new Error(`No deleted account has the id ${userId}. See "owed list".`)
    await lockAccount(trx, userId)
    const payoutId = await claimReference(trx, userId, sent)
    if (payoutId) await repay(trx, deleted, payoutId, sent)

    const earnings = deleted.shopId ? await balancesOf(trx, deleted.shopId, sent.at) : undefined
    const left = (await walletBalance(trx, userId)) + (earnings?.payable ?? 0)
    if (left === 0 && !earnings?.pending && !(await awaitsMoney(trx, userId)))
      await forgetKeptPhone(trx, userId)
    return { isRepeat: !payoutId, left }
  })
}
