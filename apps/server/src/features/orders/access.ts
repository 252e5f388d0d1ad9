import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely'
import { type Caller, isAgent } from '../../platform/caller.ts'
import type { Db, Row, Tables, Trx } from '../../platform/database/index.ts'
import { notFound } from '../../platform/validation.ts'

export type OrderRow = Row<'orders'>
export type CheckoutRow = Row<'checkouts'>
type Condition = (eb: ExpressionBuilder<Tables, 'orders'>) => Expression<SqlBool>

/** The orders that a shop knows of. Until it is paid, an online order is not one of them. */
export function ofShop(shopId: string | null): Condition {
  return (eb) => eb.and([eb('orders.shopId', '=', shopId ?? ''), eb.ref('orders.shopSees')])
}

/** The domain's `isActive`, spelled as the index of shops' queues has it. */
export const isUnfinished = sql<SqlBool>`status not in ('delivered', 'rejected', 'cancelled')`

/** The domain's `isRefundDueFromShop`, for a query. */
export const refundDueFromShop = sql<SqlBool>`(status in ('cancelled', 'rejected') and payment_method = 'offline' and payment_status = 'paid')`

/** Its customer and its shop see an order, and support does once a support thread links it. */
export function visibleTo(caller: Caller): Condition {
  return (eb) => {
    const linked = eb
      .selectFrom('threads')
      .select('threads.id')
      .whereRef('threads.orderId', '=', 'orders.id')
      .where('threads.type', '=', 'support')
    // An agent who is also the order's shop gets no look at it before it is paid.
    const asAgent = isAgent(caller)
      ? [eb.and([eb.exists(linked), eb('orders.shopId', '<>', caller.shopId ?? '')])]
      : []
    return eb.or([eb('orders.customerId', '=', caller.id), ofShop(caller.shopId)(eb), ...asAgent])
  }
}

/** To their own order or shop, an agent is a customer or a seller like any other. */
export function actorOf(caller: Caller, order: OrderRow): 'customer' | 'seller' | 'support' {
  if (order.customerId === caller.id) return 'customer'
  return order.shopId === caller.shopId ? 'seller' : 'support'
}

export function findOrder(db: Db, caller: Caller, id: string): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', id)
    .where(visibleTo(caller))
    .executeTakeFirstOrThrow(notFound)
}

/** A checkout's lock covers its orders too: nothing changes one without holding it. */
export function lockCheckout(
  trx: Trx,
  by: 'id' | 'paymentId',
  value: string,
): Promise<CheckoutRow | undefined> {
  return trx
    .selectFrom('checkouts')
    .selectAll()
    .where(by, '=', value)
    .forNoKeyUpdate()
    .executeTakeFirst()
}

export function ordersOf(db: Db, checkoutId: string): Promise<OrderRow[]> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('checkoutId', '=', checkoutId)
    .orderBy('serial')
    .execute()
}

/** An order as it stands once every change ahead of this one has finished. */
export async function lockOrder(
  trx: Trx,
  { id, checkoutId }: Pick<OrderRow, 'id' | 'checkoutId'>,
): Promise<OrderRow> {
  await lockCheckout(trx, 'id', checkoutId)
  return trx.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirstOrThrow()
}
