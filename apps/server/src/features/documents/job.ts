import type { OrderItem } from '@printmarket/contract'
import { openProofOf } from '@printmarket/domain'
import type { Caller } from '../../platform/caller.ts'
import type { Db, Row } from '../../platform/database/index.ts'
import { notFound } from '../../platform/validation.ts'
import { actorOf, findOrder, type OrderRow } from '../orders/index.ts'

/** One item of an order, as its shop works on it. */
export type Job = { order: OrderRow; item: OrderItem; shop: Row<'shops'>; isProofOpen: boolean }

export function shopById(db: Db, id: string): Promise<Row<'shops'>> {
  return db.selectFrom('shops').selectAll().where('id', '=', id).executeTakeFirstOrThrow()
}

/** For the order's shop alone: a job's files may be the shop's own design, which the customer sees only watermarked. */
export async function findJob(
  db: Db,
  caller: Caller,
  orderId: string,
  itemId?: string,
): Promise<Job> {
  const order = await findOrder(db, caller, orderId)
  if (actorOf(caller, order) !== 'seller') throw notFound()
  const item = order.items.find(({ id }) => id === (itemId ?? id))
  if (!item) throw notFound()
  const proofs = await db
    .selectFrom('proofs')
    .select(['itemId', 'status'])
    .where('orderId', '=', order.id)
    .where('itemId', '=', item.id)
    .orderBy('version')
    .execute()
  const isProofOpen = openProofOf(proofs, item.id) !== undefined
  return { order, item, shop: await shopById(db, order.shopId), isProofOpen }
}
