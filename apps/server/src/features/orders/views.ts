import type { routes } from '@printmarket/contract'
import { awaitsOfflinePayment } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Caller } from '../../platform/caller.ts'
import type { Db } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { actorOf, type OrderRow } from './access.ts'

export type OrderSummary = Output<typeof routes.listOrders>['items'][number]
export type OrderDetail = Output<typeof routes.getOrder>

export const summaryColumns = [
  'id',
  'number',
  'shopId',
  'shopName',
  'customerName',
  'customerPhone',
  'status',
  'paymentMethod',
  'paymentStatus',
  'deliveryMethod',
  'outline',
  'subtotal',
  'deliveryFee',
  'total',
  'expiresAt',
  'dueAt',
  'proofWaitsOn',
  'createdAt',
] as const

export function summaryOf(order: Pick<OrderRow, (typeof summaryColumns)[number]>): OrderSummary {
  return {
    id: order.id,
    number: order.number,
    sellerId: order.shopId,
    shopName: order.shopName,
    customerName: order.customerName,
    customerPhone: order.customerPhone,
    status: order.status,
    paymentMethod: order.paymentMethod,
    paymentStatus: order.paymentStatus,
    deliveryMethod: order.deliveryMethod,
    items: order.outline,
    subtotal: order.subtotal,
    deliveryFee: order.deliveryFee,
    total: order.total,
    expiresAt: order.expiresAt,
    dueAt: order.dueAt,
    proofWaitsOn: order.proofWaitsOn,
    createdAt: order.createdAt,
  }
}

function paymentOf(db: Db, order: OrderRow): Promise<OrderDetail['payment']> {
  return db
    .selectFrom('checkouts')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .select((eb) => [
      'payments.id',
      eb
        .and({ 'checkouts.status': 'abandoned', 'payments.status': 'succeeded' })
        .$castTo<boolean>()
        .as('late'),
    ])
    .where('checkouts.id', '=', order.checkoutId)
    .executeTakeFirstOrThrow()
}

export function proofsOf(db: Db, orderId: string): Promise<OrderDetail['proofs']> {
  return db
    .selectFrom('proofs')
    .select([
      'id',
      'itemId',
      'version',
      'status',
      'file',
      'note',
      'changes',
      'sentAt',
      'answeredAt',
    ])
    .select(sql<number>`num_nonnulls(preview_id, back_preview_id)`.as('sides'))
    .where('orderId', '=', orderId)
    .orderBy('version')
    .orderBy('id')
    .execute()
}

export async function detailOf(db: Db, caller: Caller, order: OrderRow): Promise<OrderDetail> {
  const viewer = actorOf(caller, order)
  const events = await db
    .selectFrom('orderEvents')
    .select(['status', 'actor as by', 'note', 'at'])
    .where('orderId', '=', order.id)
    .orderBy('id')
    .execute()
  const { phone, upiId, ...place } = await db
    .selectFrom('shops')
    .innerJoin('users', 'users.id', 'userId')
    .select(sql<string>`coalesce(shop_phone, phone)`.as('phone'))
    .select(['upiId', 'address', 'locality', 'city', 'lat', 'lng', 'hours'])
    .where('shops.id', '=', order.shopId)
    .executeTakeFirstOrThrow()
  return {
    ...summaryOf(order),
    items: order.items,
    viewer,
    shopPhone: (order.shopSees && phone) || null,
    shopUpiId: (awaitsOfflinePayment(order) && upiId) || null,
    address: order.address,
    collectFrom: order.deliveryMethod === 'collect' ? place : null,
    trackingRef: order.trackingRef,
    rejectReason: events.find((event) => event.status === 'rejected')?.note ?? null,
    payment:
      viewer !== 'seller' && order.paymentMethod === 'online' ? await paymentOf(db, order) : null,
    events,
    proofs: await proofsOf(db, order.id),
  }
}
