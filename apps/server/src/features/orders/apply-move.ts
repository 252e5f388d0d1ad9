import { isPrepaid, type Transition } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import { logAction } from '../../platform/audit-log.ts'
import type { Trx } from '../../platform/database/index.ts'
import type { OrderRow } from './access.ts'
import { announceStatus } from './announce.ts'
import { payShop, refundCustomer } from './order-money.ts'
import { tellSupport } from './tell-support.ts'

export type MoveDetails = { byUserId: string | null; note: string; trackingRef?: string }

export function updateOrder(
  trx: Trx,
  id: string,
  change: Partial<
    Pick<
      OrderRow,
      'status' | 'paymentStatus' | 'shopSees' | 'expiresAt' | 'trackingRef' | 'proofWaitsOn'
    >
  >,
): Promise<OrderRow> {
  return trx
    .updateTable('orders')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()
}

/** Writes one transition of a locked order: its status, its event and its money, together. */
export async function applyMove(
  ctx: Context,
  trx: Trx,
  order: OrderRow,
  move: Transition,
  { byUserId, note, trackingRef }: MoveDetails,
): Promise<OrderRow> {
  const money = isPrepaid(order) ? move.money : undefined
  const moved = await updateOrder(trx, order.id, {
    status: move.to,
    paymentStatus: money === 'refund' ? 'refunded' : order.paymentStatus,
    expiresAt: null,
    proofWaitsOn: null,
    trackingRef,
  })
  await trx
    .insertInto('orderEvents')
    .values({ orderId: order.id, status: move.to, actor: move.by, byUserId, note, at: ctx.now() })
    .execute()
  if (money === 'refund') await refundCustomer(ctx, trx, order)
  if (money === 'earn') await payShop(ctx, trx, order)
  if (move.by === 'support')
    await logAction(trx, {
      actorId: byUserId,
      action: 'cancel_order',
      subjectId: order.id,
      at: ctx.now(),
    })
  await announceStatus(ctx, trx, moved, move.by)
  await tellSupport(trx, 'id', order.id)
  return moved
}
