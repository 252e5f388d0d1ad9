import { awaitsOfflinePayment, isActive, isRefundDueFromShop } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { actorOf, type OrderRow } from './access.ts'
import { announceUpdate } from './announce.ts'
import { updateOrder } from './apply-move.ts'
import { changeOrder } from './change-order.ts'
import type { OrderDetail } from './views.ts'

type Fact = Partial<Pick<OrderRow, 'paymentStatus' | 'trackingRef'>>

/** Something that happened outside the app, which only the shop can vouch for. The status stays. */
function record(
  ctx: Context,
  caller: Caller,
  id: string,
  fact: Fact,
  isAllowed: (order: OrderRow) => boolean,
): Promise<OrderDetail> {
  return changeOrder(ctx, caller, id, async (trx, order) => {
    if (actorOf(caller, order) !== 'seller') return 'not_your_move'
    const alreadyRecorded =
      order.paymentMethod === 'offline' && order.paymentStatus === fact.paymentStatus
    if (!alreadyRecorded && !isAllowed(order)) return 'stale_status'
    await announceUpdate(trx, await updateOrder(trx, id, fact))
  })
}

export function markOfflinePaid(ctx: Context, caller: Caller, id: string): Promise<OrderDetail> {
  return record(ctx, caller, id, { paymentStatus: 'paid' }, awaitsOfflinePayment)
}

export function markOfflineRefunded(
  ctx: Context,
  caller: Caller,
  id: string,
): Promise<OrderDetail> {
  return record(ctx, caller, id, { paymentStatus: 'refunded' }, isRefundDueFromShop)
}

export function setTrackingRef(
  ctx: Context,
  caller: Caller,
  id: string,
  trackingRef: string,
): Promise<OrderDetail> {
  return record(ctx, caller, id, { trackingRef: trackingRef || null }, (order) =>
    isActive(order.status),
  )
}
