import type { routes } from '@printmarket/contract'
import { isStillDue, type OrderStage, orderStages, sum } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { isUnfinished, ofShop, refundDueFromShop } from './access.ts'
import { summaryOf } from './views.ts'

const MOST_REFUNDS_SHOWN = 50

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
