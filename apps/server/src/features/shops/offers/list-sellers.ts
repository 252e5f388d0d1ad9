import { id, type Near, type Page, type PageQuery, type ShopCard } from '@printmarket/contract'
import { sql, type SqlBool } from 'kysely'
import { z } from 'zod'
import { containing, type Db, inTransaction } from '../../../platform/database/index.ts'
import { readCursor, toPage } from '../../../platform/paging.ts'
import { shopColumns } from '../shop.ts'
import { offersNear, rankingFor } from './offers-near.ts'
import type { Scope } from './scope.ts'

const MOST_FOUND = 20
/** Lets one wrong letter through in a word of six. */
const LEAST_LIKENESS = '0.4'

const cardColumns = [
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
  let page = db
    .selectFrom(offersNear(scope, query).as('offer'))
    .selectAll()
    .orderBy(ranking)
    .limit(query.limit + 1)
  const after = readCursor(position, query.cursor)
  if (after)
    page = page.where(
      sql<SqlBool>`(${ranking}) > (${sql.join(query.lat === undefined ? after.slice(1) : after)})`,
    )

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

/** Shops in reach whose name or locality is like the text, the likest first. */
export function searchSellers(db: Db, text: string, near: Near): Promise<ShopCard[]> {
  const name = sql`(shop_name || ' ' || locality)`
  return inTransaction(db, async (trx) => {
    // The index serves only the operator `<%`, which takes its threshold from this setting.
    await sql`select set_config('pg_trgm.word_similarity_threshold', ${LEAST_LIKENESS}, true)`.execute(
      trx,
    )
    return trx
      .selectFrom(offersNear('all', near).as('offer'))
      .innerJoin('shops', 'shops.id', 'shopId')
      .select(cardColumns)
      .where(sql<SqlBool>`(${text} <% ${name} or ${name} ilike ${containing(text)})`)
      .orderBy(sql`word_similarity(${text}, ${name})`, 'desc')
      .orderBy(rankingFor(near))
      .limit(MOST_FOUND)
      .execute()
  })
}
