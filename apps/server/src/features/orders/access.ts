import type { Expression, ExpressionBuilder, SqlBool } from 'kysely'
import type { Caller } from '../../platform/caller.ts'
import type { Db, Row, Tables, Trx } from '../../platform/database/index.ts'
import { notFound } from '../../platform/validation.ts'

export type OrderRow = Row<'orders'>
export type CheckoutRow = Row<'checkouts'>
type Condition = (eb: ExpressionBuilder<Tables, 'orders'>) => Expression<SqlBool>

/** The orders that a shop knows of. Until it is paid, an online order is not one of them. */
export function ofShop(shopId: string | null): Condition {
  return (eb) => eb.and([eb('orders.shopId', '=', shopId ?? ''), eb.ref('orders.shopSees')])
}

export function visibleTo(caller: Caller): Condition {
  return (eb) => eb.or([eb('orders.customerId', '=', caller.id), ofShop(caller.shopId)(eb)])
}

/** Nobody orders from their own shop, so the caller is never both. */
export function actorOf(caller: Caller, order: OrderRow): 'customer' | 'seller' {
  return order.customerId === caller.id ? 'customer' : 'seller'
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
