import type { Paise } from '@printmarket/domain'
import { logAction } from '../../platform/audit-log.ts'
import { type Db, inTransaction, type Trx } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'
import { lockAccount, markAccountSuspended } from '../accounts/index.ts'
import { walletBalance } from '../ledger/index.ts'
import { markShopSuspended } from '../shops/index.ts'
import { stopRenewal } from '../subscriptions/index.ts'
import { CANCEL_SUSPENDED_ORDERS } from './cancel-suspended-orders.ts'

async function announce(
  trx: Trx,
  kind: 'shop' | 'account',
  subjectId: string,
  suspended: boolean,
  at: Date,
): Promise<void> {
  await logAction(trx, {
    actorId: null,
    action: `${suspended ? 'suspend' : 'reinstate'}_${kind}`,
    subjectId,
    at,
  })
  if (suspended) await publish(trx, { kind: 'wake', job: CANCEL_SUSPENDED_ORDERS })
}

/** Gives the shop's name. */
export function setShopSuspended(
  db: Db,
  id: string,
  suspended: boolean,
  at: Date,
): Promise<string> {
  return inTransaction(db, async (trx) => {
    const shop = await trx
      .selectFrom('shops')
      .select(['shopName', 'userId'])
      .where('id', '=', id)
      .executeTakeFirst()
    // A checkout holds the owner's account, so none slips an order in behind this.
    const owner = shop && (await lockAccount(trx, shop.userId))
    if (!shop || !owner?.googleSub)
      throw new Error(`There is no shop with the id ${id}. "shop find" gives a shop's id.`)
    if (owner.suspended && !suspended)
      throw new Error(`This shop's owner is suspended. Reinstate the account ${owner.id} first.`)
    await markShopSuspended(trx, id, suspended)
    await announce(trx, 'shop', id, suspended, at)
    return shop.shopName
  })
}

/** Suspending a person suspends their shop too. Reinstating them leaves the shop as it is. */
export function setAccountSuspended(
  db: Db,
  id: string,
  suspended: boolean,
  at: Date,
): Promise<{ name: string; shopId: string | null; wallet: Paise }> {
  return inTransaction(db, async (trx) => {
    const person = await markAccountSuspended(trx, id, suspended)
    if (!person)
      throw new Error(`There is no account with the id ${id}. "account find" gives a person's id.`)
    await announce(trx, 'account', id, suspended, at)
    if (suspended) {
      // Otherwise their wallet would go on paying for a plan that they cannot use.
      await stopRenewal(trx, id)
      if (person.shopId) await setShopSuspended(trx, person.shopId, true, at)
    }
    return { name: person.name, shopId: person.shopId, wallet: await walletBalance(trx, id) }
  })
}
