import { id, type Near, type Page, type PageQuery, type ShopCard } from '@printmarket/contract'
import { sql, type SqlBool } from 'kysely'
import { z } from 'zod'
import type { Db } from '../../../platform/database/index.ts'
import { readCursor, toPage } from '../../../platform/paging.ts'
import { shopColumns } from '../shop.ts'
import { offersNear, rankingFor } from './offers-near.ts'
import type { Scope } from './scope.ts'

export const cardColumns = [
  ...shopColumns,
  'distanceM',
  'listingId',
  'fromPrice',
  'fromQty',
  'turnaroundDays',
] as const

const position = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.coerce.number<string>().pipe(z.int32()), z.coerce.number<string>(), id]))

export async function listSellers(
  db: Db,
  query: Near & PageQuery & { productId?: string; categoryId?: string },
): Promise<Page<ShopCard>> {
  const scope: Scope = query.productId
    ? `product:${query.productId}`
    : query.categoryId
      ? `category:${query.categoryId}`
      : 'all'
  const ranking = rankingFor(query)
  const after = readCursor(position, query.cursor)
  const page = offersNear(scope, query, {
    limit: query.limit + 1,
    ...(after && {
      fromM: after[0],
      where: sql<SqlBool>`(${ranking}) > (${sql.join(query.lat === undefined ? after.slice(1) : after)})`,
    }),
  })
  const rows = await db
    .selectFrom(page.as('offer'))
    .innerJoin('shops', 'shops.id', 'shopId')
    .select([...cardColumns, 'rank'])
    .orderBy(ranking)
    .execute()
  return toPage(
    rows,
    query.limit,
    (row) => `${row.distanceM ?? 0}_${row.rank}_${row.id}`,
    ({ rank: _rank, ...card }) => card,
  )
}
