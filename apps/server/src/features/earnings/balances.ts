import type { Earnings } from '@printmarket/contract'
import { type AliasedRawBuilder, type RawBuilder, sql, type SqlBool } from 'kysely'
import type { Db } from '../../platform/database/index.ts'

type Balances = Pick<Earnings, 'pending' | 'held' | 'payable' | 'paid'>

/** A thread with no message is in nobody's inbox, so nobody would ever close it. */
export const isDisputed = sql<SqlBool>`order_earnings.order_id = any(array(
  select order_id from threads where type = 'support' and status = 'open' and last_seq > 0 and order_id is not null
))`

export function isPayable(now: Date): RawBuilder<SqlBool> {
  return sql`payable_at <= ${now} and not ${isDisputed}`
}

/**
 * A row for each shop that has earned anything. What is payable is found by taking what is pending
 * from the months' totals, so only recent and disputed orders are read. `offset 0` keeps the planner
 * from looking for the disputed ones among all of a shop's.
 */
export function shopBalances(
  now: Date,
): AliasedRawBuilder<Balances & { shopId: string }, 'balances'> {
  return sql<Balances & { shopId: string }>`(
    select shop_id, sum(pending)::int8 as pending, sum(held)::int8 as held,
      sum(unpaid - pending)::int8 as payable, sum(paid)::int8 as paid
    from (
      select shop_id, earned - paid, paid, 0::int8, 0::int8 from monthly_earnings
      union all
      select shop_id, 0, 0, unpaid, 0 from order_earnings where unpaid > 0 and payable_at > ${now}
      union all
      select shop_id, 0, 0, unpaid, unpaid from (select * from order_earnings where ${isDisputed} offset 0) as disputed
      where payable_at <= ${now}
    ) as parts (shop_id, unpaid, paid, pending, held)
    group by shop_id
  )`.as('balances')
}

export async function balancesOf(db: Db, shopId: string, now: Date): Promise<Balances> {
  const balances = await db
    .selectFrom(shopBalances(now))
    .select(['pending', 'held', 'payable', 'paid'])
    .where('shopId', '=', shopId)
    .executeTakeFirst()
  return balances ?? { pending: 0, held: 0, payable: 0, paid: 0 }
}
