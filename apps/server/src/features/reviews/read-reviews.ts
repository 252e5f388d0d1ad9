import type { Page, PageQuery, routes } from '@printmarket/contract'
import type { Caller } from '../../platform/caller.ts'
import type { Db, Row } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { momentCursor, pastMoment, toPage } from '../../platform/paging.ts'
import { findOrder } from '../orders/index.ts'
import { findShopFront } from '../shops/index.ts'

export type Review = Output<typeof routes.reviewOrder>

/** A review can be public, so of its author it holds only the first word of their name. */
export function toReview({ id, rating, text, at }: Row<'reviews'>, authorName: string): Review {
  return {
    id,
    rating,
    text,
    at,
    firstName: /\p{L}[\p{L}\p{M}\p{Join_Control}'’-]*/u.exec(authorName)?.[0] ?? '',
  }
}

export async function findOrderReview(
  db: Db,
  caller: Caller,
  orderId: string,
): Promise<Review | null> {
  await findOrder(db, caller, orderId)
  const row = await db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'customerId')
    .selectAll('reviews')
    .select('name')
    .where('orderId', '=', orderId)
    .executeTakeFirst()
  return row ? toReview(row, row.name) : null
}

export async function listReviews(
  db: Db,
  shopId: string,
  { cursor, limit }: PageQuery,
): Promise<Output<typeof routes.listOwnShopReviews>> {
  const rows = await db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.customerId')
    .innerJoin('orders', 'orders.id', 'orderId')
    .selectAll('reviews')
    .select(['users.name', 'orders.number'])
    .where('reviews.shopId', '=', shopId)
    .where(pastMoment(['reviews.at', 'reviews.id'], '<', cursor))
    .orderBy('reviews.at', 'desc')
    .orderBy('reviews.id', 'desc')
    .limit(limit + 1)
    .execute()
  return toPage(
    rows,
    limit,
    (row) => momentCursor(row.at, row.id),
    (row) => ({ ...toReview(row, row.name), orderId: row.orderId, orderNumber: row.number }),
  )
}

/** For whoever may see the shop's page. A `viewer` of null is signed out. */
export async function listShownReviews(
  db: Db,
  viewer: Caller | null,
  shopId: string,
  query: PageQuery,
): Promise<Page<Review>> {
  await findShopFront(db, viewer, shopId)
  const { items, nextCursor } = await listReviews(db, shopId, query)
  return {
    items: items.map(({ orderId: _id, orderNumber: _number, ...review }) => review),
    nextCursor,
  }
}
