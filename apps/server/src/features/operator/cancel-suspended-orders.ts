import { activeStatuses } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import { inTransaction } from '../../platform/database/index.ts'
import { forEachDue } from '../../platform/sweep.ts'
import { cancelForOperator } from '../orders/index.ts'

export const CANCEL_SUSPENDED_ORDERS = 'cancel-suspended-orders'

const beforeThePress = ['placed', 'accepted'] as const

/**
 * Cancels and refunds what a suspension leaves behind. Work that has reached the press goes on,
 * unless the shop's owner can no longer sign in to finish it.
 */
export async function cancelSuspendedOrders(ctx: Context): Promise<void> {
  const orders = ctx.db.selectFrom('orders').select(['orders.id', 'checkoutId'])
  const ofSuspendedShops = orders
    .innerJoin('shops', 'shops.id', 'shopId')
    .where((eb) => eb.ref('shops.suspended'))

  const seenByShop = ofSuspendedShops
    .innerJoin('users as owner', 'owner.id', 'shops.userId')
    .where((eb) => eb.ref('shopSees'))
    .where('status', 'in', activeStatuses)
    .where((eb) => eb('status', 'in', beforeThePress).or(eb.ref('owner.suspended')))
  const unpaid = ofSuspendedShops.where('expiresAt', 'is not', null)
  const ofSuspendedCustomers = orders
    .innerJoin('users', 'users.id', 'customerId')
    .where((eb) => eb.ref('users.suspended'))
    .where('status', 'in', beforeThePress)

  const due = await seenByShop.union(unpaid).union(ofSuspendedCustomers).execute()
  await forEachDue(due, (order) =>
    inTransaction(ctx.db, (trx) => cancelForOperator(ctx, trx, order)),
  )
}
