import type { OrderQuery, Page, routes } from '@printmarket/contract'
import {
  isStillDue,
  type OrderStage,
  orderStages,
  parsePhone,
  plainDigits,
  sum,
} from '@printmarket/domain'
import { type RawBuilder, sql, type SqlBool } from 'kysely'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { anyOf, containing, type Db } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import {
  momentCursor,
  readMoment,
  readSerial,
  serialBefore,
  toPage,
} from '../../platform/paging.ts'
import { isUnfinished, ofShop, refundDueFromShop } from './access.ts'
import { type OrderSummary, summaryOf } from './views.ts'

const MOST_REFUNDS_SHOWN = 50

/** Every word must be somewhere in the order. A phone number is one word, however it is spaced. */
function matching(text: string): RawBuilder<SqlBool> {
  const words = (parsePhone(text) ?? plainDigits(text))
    .split(/[\s#]+/)
    .map((word) => word.replace(/^pm-?(?=\d)/i, 'PM-'))
  const productNames = sql`jsonb_path_query_array(items, '$[*].productName')`
  return sql`concat_ws(' ', number, customer_name, customer_phone, ${productNames}) ilike all(${words.map(containing)})`
}

export async function listOrders(
  db: Db,
  caller: Caller,
  { as, stage, sort, q, cursor, limit }: OrderQuery,
): Promise<Page<OrderSummary>> {
  let query = db
    .selectFrom('orders')
    .selectAll()
    .limit(limit + 1)
  query =
    as === 'seller' ? query.where(ofShop(caller.shopId)) : query.where('customerId', '=', caller.id)
  if (stage) query = query.where('status', '=', anyOf(orderStages[stage]))
  if (q) query = query.where(matching(q))
  if (sort === 'newest') {
    const rows = await query
      .where('serial', '<', serialBefore(cursor))
      .orderBy('serial', 'desc')
      .execute()
    return toPage(rows, limit, (row) => row.serial, summaryOf)
  }
  const after = readMoment(cursor)
  if (after)
    query = query.where(sql<SqlBool>`(due_at, serial) > (${after[0]}, ${readSerial(after[1])})`)
  const rows = await query.where(isUnfinished).orderBy('dueAt').orderBy('serial').execute()
  return toPage(rows, limit, (row) => momentCursor(row.dueAt, String(row.serial)), summaryOf)
}

export async function readDashboard(
  { db, now }: Context,
  shopId: string,
): Promise<Output<typeof routes.getDashboard>> {
  const orders = db.selectFrom('orders').where(ofShop(shopId))
  const counts = await orders
    .select([
      'status',
      sql<number>`count(*)`.as('count'),
      sql<number>`count(*) filter (where due_at < ${now()})`.as('late'),
    ])
    .where(isUnfinished)
    .groupBy('status')
    .execute()
  const refundsDue = await orders
    .selectAll()
    .where(refundDueFromShop)
    .orderBy('serial')
    .limit(MOST_REFUNDS_SHOWN)
    .execute()
  const inStage = (stage: OrderStage): number =>
    sum(orderStages[stage].map((status) => counts.find((row) => row.status === status)?.count ?? 0))
  return {
    new: inStage('new'),
    inProgress: inStage('inProgress'),
    ready: inStage('ready'),
    shipped: inStage('shipped'),
    overdue: sum(counts.filter((row) => isStillDue(row.status)).map((row) => row.late)),
    refundsDue: refundsDue.map(summaryOf),
  }
}
