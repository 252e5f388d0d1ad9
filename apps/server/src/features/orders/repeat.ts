import type { OrderItem, routes } from '@printmarket/contract'
import { hasGoneToPress } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Caller } from '../../platform/caller.ts'
import type { Db } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { notFound } from '../../platform/validation.ts'
import { findOrder } from './access.ts'

type Ordered = { orderId: string; itemId: string }

/** An item that the caller has ordered. Its proof is the shop's work, which an order that can be refunded has not bought. */
export async function findOrdered(
  db: Db,
  caller: Caller,
  { orderId, itemId }: Ordered,
): Promise<{ sellerId: string; item: OrderItem; seriesId: string }> {
  const order = await findOrder(db, caller, orderId)
  const item = order.items.find(({ id }) => id === itemId)
  if (!item || order.customerId !== caller.id) throw notFound()
  return {
    sellerId: order.shopId,
    item: hasGoneToPress(order.status) ? item : { ...item, proof: null },
    seriesId: item.repeatOf?.seriesId ?? item.id,
  }
}

/** Whichever order of a series is repeated, no number is printed twice. Orders that fell through used none. */
async function nextSerial(db: Db, caller: Caller, seriesId: string): Promise<number | null> {
  const { rows } = await sql<{ next: number | null }>`
    select max((item #>> '{serials,last}')::int8) + 1 as next
    from orders, jsonb_array_elements(items) as item
    where customer_id = ${caller.id} and status not in ('cancelled', 'rejected')
      and coalesce(item #>> '{repeatOf,seriesId}', item ->> 'id') = ${seriesId}
  `.execute(db)
  return rows[0]?.next ?? null
}

export async function readRepeat(
  db: Db,
  caller: Caller,
  ordered: Ordered,
): Promise<Output<typeof routes.getRepeat>> {
  const { sellerId, item, seriesId } = await findOrdered(db, caller, ordered)
  const firstSerial =
    item.serials && ((await nextSerial(db, caller, seriesId)) ?? item.serials.first)
  return { sellerId, item, firstSerial }
}
