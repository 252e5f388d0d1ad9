import { lapse } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import { inTransaction, type Trx } from '../../platform/database/index.ts'
import { forEachDue } from '../../platform/sweep.ts'
import { returnToCart } from '../cart/index.ts'
import { abandonCheckout, type CheckoutRow, lockCheckout } from '../orders/index.ts'

/** An unpaid order does not exist for its shop, so it cannot have stopped the shop's owner from leaving. */
async function hasLostAShop(trx: Trx, { id }: CheckoutRow): Promise<boolean> {
  const gone = await trx
    .selectFrom('orders')
    .innerJoin('shops', 'shops.id', 'shopId')
    .innerJoin('deletions', 'deletions.userId', 'shops.userId')
    .select('shops.id')
    .where('checkoutId', '=', id)
    .executeTakeFirst()
  return gone !== undefined
}

/** Cancels a locked, open checkout, and puts its lines back in the cart. */
export async function endUnpaid(ctx: Context, trx: Trx, checkout: CheckoutRow): Promise<void> {
  const orders = await abandonCheckout(ctx, trx, checkout.id, lapse, {
    byUserId: null,
    note: 'unpaid',
  })
  await returnToCart(
    trx,
    checkout.customerId,
    orders.flatMap((order) => order.items),
  )
}

/** Gives a locked checkout if it can still be paid. If its time is up or a shop has left, ends it. */
export async function stillOpen(
  ctx: Context,
  trx: Trx,
  checkout: CheckoutRow | undefined,
): Promise<CheckoutRow | undefined> {
  if (checkout?.status !== 'open') return undefined
  if (ctx.now() < checkout.expiresAt && !(await hasLostAShop(trx, checkout))) return checkout
  await endUnpaid(ctx, trx, checkout)
  return undefined
}

export async function expireCheckouts(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('checkouts')
    .select('id')
    .where('status', '=', sql.lit('open'))
    .where('expiresAt', '<=', ctx.now())
    .execute()
  await forEachDue(due, ({ id }) =>
    inTransaction(ctx.db, async (trx) => stillOpen(ctx, trx, await lockCheckout(trx, 'id', id))),
  )
}
