import { hash } from 'node:crypto'
import { refusal, type routes } from '@printmarket/contract'
import type { Paise } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { type Db, inTransaction } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { closeAccount, seizeAccount } from '../accounts/index.ts'
import { unpaidEarnings, walletBalance } from '../ledger/index.ts'
import { activeOrderNumbers, dueFromShops } from '../orders/index.ts'
import { awaitsMoney, closePaymentsOf } from '../payments/index.ts'
import { updateShop } from '../shops/index.ts'
import { stopRenewal } from '../subscriptions/index.ts'
import { ERASE_ACCOUNTS } from './erase-accounts.ts'

export async function previewDeletion(
  db: Db,
  caller: Caller,
): Promise<Output<typeof routes.previewDeletion>> {
  const earnings = caller.shopId ? await unpaidEarnings(db, caller.shopId) : 0
  return {
    activeOrders: await activeOrderNumbers(db, caller),
    dueFromShops: await dueFromShops(db, caller.id),
    owed: (await walletBalance(db, caller.id)) + earnings,
  }
}

/** Ends the account now, and leaves the erasing to a job. Its money stays in the ledger until it is repaid. */
export function deleteAccount(ctx: Context, caller: Caller): Promise<{ owed: Paise }> {
  return inTransaction(ctx.db, async (trx) => {
    // A checkout holds this account too, so none can slip an order in after the look below.
    const account = await seizeAccount(trx, caller.id)
    if (account.googleSub === null) throw refusal('signed_out')
    const { activeOrders, owed } = await previewDeletion(trx, caller)
    if (activeOrders.length > 0)
      throw refusal('active_orders', { orders: activeOrders, list: activeOrders.join(', ') })

    await closeAccount(trx, account)
    await stopRenewal(trx, caller.id)
    await closePaymentsOf(ctx, trx, caller.id)
    if (caller.shopId) await updateShop({ ...ctx, db: trx }, caller.shopId, { paused: true })
    await trx
      .insertInto('deletions')
      .values({
        userId: caller.id,
        requestedAt: ctx.now(),
        eraseAt: ctx.now(),
        googleSubHash: hash('sha256', account.googleSub),
        phone: owed > 0 || (await awaitsMoney(trx, caller.id)) ? account.phone : null,
      })
      .execute()
    await publish(trx, { kind: 'wake', job: ERASE_ACCOUNTS })
    return { owed }
  })
}
