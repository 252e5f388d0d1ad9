import { type PayoutDetails, phrase } from '@printmarket/contract'
import type { Paise } from '@printmarket/domain'
import { logAction } from '../../platform/audit-log.ts'
import { type Db, inTransaction } from '../../platform/database/index.ts'
import { lockAccount } from '../accounts/index.ts'
import { balancesOf, shopBalances } from './balances.ts'
import { claimReference, drawOnEarnings, type Recorded, type Sent, tooMuch } from './payouts.ts'
import { tellShop } from './tell-shop.ts'

type Due = {
  shopId: string
  shopName: string
  phone: string
  suspended: boolean
  payable: Paise
  pending: Paise
  payoutDetails: PayoutDetails | null
  detailsChangedAt: Date | null
}

/** Largest first. A deleted shop's money is listed with the rest of what its owner is owed. */
export function listDue(db: Db, now: Date): Promise<Due[]> {
  return db
    .selectFrom(shopBalances(now))
    .innerJoin('shops', 'shops.id', 'balances.shopId')
    .innerJoin('users', 'users.id', 'shops.userId')
    .leftJoin('payoutDetails', 'payoutDetails.shopId', 'shops.id')
    .select(['balances.shopId', 'shopName', 'users.phone', 'shops.suspended', 'payable', 'pending'])
    .select(['details as payoutDetails', 'changedAt as detailsChangedAt'])
    .where('payable', '>', 0)
    .where('googleSub', 'is not', null)
    .orderBy('payable', 'desc')
    .orderBy('shops.id')
    .execute()
}

/** Records a payout once, and never for more than the shop is owed. */
export function recordPayout(db: Db, shopId: string, sent: Sent): Promise<Recorded> {
  return inTransaction(db, async (trx) => {
    const shop = await trx
      .selectFrom('shops')
      .select('userId')
      .where('id', '=', shopId)
      .executeTakeFirst()
    if (!shop) throw new Error(`There is no shop with the id ${shopId}. See "payouts due".`)
    const owner = await lockAccount(trx, shop.userId)
    const payoutId = await claimReference(trx, owner.id, sent)
    if (payoutId) {
      const taken = await drawOnEarnings(trx, shopId, payoutId, sent)
      if (taken < sent.amount) throw tooMuch(sent, taken)
      await tellShop(trx, shopId, phrase('pushes.payout', sent), sent.at)
      await logAction(trx, {
        actorId: null,
        action: 'record_payout',
        subjectId: shopId,
        at: sent.at,
      })
    }
    return { isRepeat: !payoutId, left: (await balancesOf(trx, shopId, sent.at)).payable }
  })
}
