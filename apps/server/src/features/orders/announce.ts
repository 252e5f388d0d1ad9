import { type Phrase, phrase } from '@printmarket/contract'
import type { Actor } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Trx } from '../../platform/database/index.ts'
import { type Audience, publish } from '../../platform/events.ts'
import { notify } from '../notifications/index.ts'
import type { OrderRow } from './access.ts'
import { tellSupport } from './tell-support.ts'

function audienceOf(order: OrderRow): Audience {
  return order.shopSees ? [order.customerId, `shop:${order.shopId}`] : [order.customerId]
}

export function pushAbout(
  ctx: Context,
  trx: Trx,
  order: OrderRow,
  as: 'customer' | 'seller',
  body: Phrase,
): Promise<void> {
  const to = as === 'seller' ? { shopId: order.shopId } : { userId: order.customerId }
  return notify(ctx, trx, to, {
    title: phrase('pushes.order', order),
    body,
    data: { screen: 'order', id: order.id, as },
  })
}

/** Tells every device of both sides, and pushes to whichever side did not make the move. */
export async function announceStatus(
  ctx: Context,
  trx: Trx,
  order: OrderRow,
  by: Actor,
): Promise<void> {
  const { id: orderId, status, shopId: sellerId } = order
  await publish(trx, {
    kind: 'live',
    to: audienceOf(order),
    event: { type: 'order_status', orderId, status, sellerId },
  })
  const isHandedOver =
    order.deliveryMethod === 'collect' && (status === 'ready' || status === 'delivered')
  const news = phrase(`pushes.${isHandedOver ? 'collect' : 'status'}.${status}`, order)
  const refund = phrase('pushes.refund', { amount: order.total })
  if (by !== 'seller' && order.shopSees) await pushAbout(ctx, trx, order, 'seller', news)
  if (order.paymentStatus === 'refunded')
    await pushAbout(
      ctx,
      trx,
      order,
      'customer',
      (language) => `${news(language)} ${refund(language)}`,
    )
  else if (by !== 'customer') await pushAbout(ctx, trx, order, 'customer', news)
}

export async function announceUpdate(trx: Trx, order: OrderRow): Promise<void> {
  await tellSupport(trx, 'id', order.id)
  await publish(trx, {
    kind: 'live',
    to: audienceOf(order),
    event: { type: 'order_updated', orderId: order.id },
  })
}
