import { lapse } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import { inTransaction, type Trx } from '../../platform/database/index.ts'
import { forEachDue } from '../../platform/sweep.ts'
import { lockOrder, type OrderRow } from './access.ts'
import { applyMove } from './apply-move.ts'

/** Cancels and refunds a locked order if its shop has left it past the deadline. */
export async function lapseIfUnanswered(
  ctx: Context,
  trx: Trx,
  order: OrderRow,
): Promise<OrderRow> {
  const overdue = order.shopSees && order.expiresAt !== null && order.expiresAt <= ctx.now()
  return overdue ? applyMove(ctx, trx, order, lapse, { byUserId: null, note: 'unanswered' }) : order
}

export async function cancelUnansweredOrders(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('orders')
    .select(['id', 'checkoutId'])
    .where('expiresAt', '<=', ctx.now())
    .where('shopSees', '=', true)
    .execute()
  await forEachDue(due, (order) =>
    inTransaction(ctx.db, async (trx) => lapseIfUnanswered(ctx, trx, await lockOrder(trx, order))),
  )
}
