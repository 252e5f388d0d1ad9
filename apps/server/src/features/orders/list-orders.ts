import type { OrderQuery, Page } from '@printmarket/contract'
import { orderStages, parsePhone, plainDigits } from '@printmarket/domain'
import { type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely'
import type { Caller } from '../../platform/caller.ts'
import { anyOf, containing, type Db, type Tables } from '../../platform/database/index.ts'
import {
  momentCursor,
  readMoment,
  readSerial,
  serialBefore,
  toPage,
} from '../../platform/paging.ts'
import { productsCalled } from '../catalogue/index.ts'
import { isUnfinished, ofShop, type OrderRow } from './access.ts'
import { type OrderSummary, summaryColumns, summaryOf } from './views.ts'

type Orders = SelectQueryBuilder<Tables, 'orders', object>

/** A common word fills a page from this many orders. Only a rare one is looked up in the index. */
const READ_BEFORE_INDEX = 300

/** Every word must be somewhere in the order. A phone number is one word, however it is spaced. */
function matching(text: string): RawBuilder<SqlBool> {
  const patterns = (parsePhone(text) ?? plainDigits(text))
    .split(/[\s#]+/)
    .map((word) => containing(word.replace(/^pm-?(?=\d)/i, 'PM-')))
  const words = sql`order_words(number, customer_name, customer_phone, items)`
  // The index serves a plain `ilike`, and not `ilike all`.
  const asTyped = sql<SqlBool>`${words} ilike ${patterns[0]} and ${words} ilike ${patterns.at(-1)} and ${words} ilike all(${patterns})`
  const products = productsCalled(text).map((name) => sql`${words} ilike ${containing(name)}`)
  return products.length > 0 ? sql`(${sql.join([asTyped, ...products], sql` or `)})` : asTyped
}

/** Keeps the orders that the caller asked for, in their order, from the cursor on. */
function listed(from: Orders, caller: Caller, { as, stage, sort, cursor }: OrderQuery): Orders {
  let orders =
    as === 'seller' ? from.where(ofShop(caller.shopId)) : from.where('customerId', '=', caller.id)
  if (stage) orders = orders.where('status', '=', anyOf(orderStages[stage]))
  // Said twice, so that the planner sees that an index of unfinished orders will do.
  if (stage && stage !== 'past') orders = orders.where(isUnfinished)
  if (sort === 'newest')
    return orders.where('serial', '<', serialBefore(cursor)).orderBy('serial', 'desc')
  const after = readMoment(cursor)
  if (after)
    orders = orders.where(sql<SqlBool>`(due_at, serial) > (${after[0]}, ${readSerial(after[1])})`)
  return orders.where(isUnfinished).orderBy('dueAt').orderBy('serial')
}

export async function listOrders(
  db: Db,
  caller: Caller,
  query: OrderQuery,
): Promise<Page<OrderSummary>> {
  const { as, sort, q, limit } = query
  const all = db.selectFrom('orders')
  const among = (some: RawBuilder<OrderRow>): Orders => db.selectFrom(some.as('orders')) as Orders

  async function pageOf(from: Orders): Promise<Page<OrderSummary>> {
    const rows = await listed(from, caller, query)
      .select([...summaryColumns, 'serial'])
      .limit(sql.lit(limit + 1))
      .execute()
    return toPage(
      rows,
      limit,
      (row) => (sort === 'newest' ? row.serial : momentCursor(row.dueAt, String(row.serial))),
      summaryOf,
    )
  }

  if (!q) return pageOf(all)
  const first = listed(all, caller, query).selectAll().limit(sql.lit(READ_BEFORE_INDEX))
  const page = await pageOf(among(sql`${first}`).where(matching(q)))
  if (page.nextCursor) return page
  const party = as === 'seller' ? caller.shopId : caller.id
  return pageOf(
    among(sql`(
      select * from orders where array[shop_id::text, customer_id::text] @> array[${party}] and ${matching(q)}
      offset 0
    )`),
  )
}
