import type { Side } from '@printmarket/contract'
import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely'
import { type Caller, isAgent } from '../../platform/caller.ts'
import { anyOf, type Db, type Row, type Tables, type Trx } from '../../platform/database/index.ts'
import { type LiveNotice, publish } from '../../platform/events.ts'
import { notFound } from '../../platform/validation.ts'

export type ThreadRow = Row<'threads'>

/** Whom the thread in hand is about: both sides of its order, and whoever's shop or message it reports. */
const concerned = sql<string>`(
  select unnest(array[customer_id, user_id]) from orders join shops on shops.id = orders.shop_id where orders.id = threads.order_id
  union all
  select coalesce(user_id, sender_id, '') from reports
  left join shops on shops.id = target_id left join messages on messages.id = target_id
  where reports.thread_id = threads.id
)`

/**
 * An agent reads a support thread unless it is about them, and a shop's chat only if a support thread
 * links its order or reports it.
 */
export function readableBy(
  caller: Caller,
): (eb: ExpressionBuilder<Tables, 'threads'>) => Expression<SqlBool> {
  return (eb) => {
    const own = eb.or({ 'threads.openerId': caller.id, 'threads.shopId': caller.shopId ?? '' })
    if (!isAgent(caller)) return own
    const cases = eb
      .selectFrom('threads as linking')
      .select('linking.id')
      .where('linking.type', '=', 'support')
      .whereRef('linking.orderId', '=', 'threads.orderId')
    const reports = eb
      .selectFrom('reports')
      .select('reports.kind')
      .whereRef('reports.targetThreadId', '=', 'threads.id')
    const isCase = eb.and([
      eb('threads.type', '=', 'support'),
      eb(eb.val(caller.id), 'not in', concerned),
    ])
    const isEvidence = eb.and([
      eb('threads.type', '=', 'seller'),
      eb.or([eb.exists(cases), eb.exists(reports)]),
    ])
    return eb.or([own, isCase, isEvidence])
  }
}

/** For a caller who may read the thread. Null if that is all that they may do. */
export function sideOf(caller: Caller, thread: ThreadRow): Side | null {
  if (thread.openerId === caller.id) return 'opener'
  return thread.type === 'support' || thread.shopId === caller.shopId ? 'responder' : null
}

/** Tells the sockets of everybody who is in a thread. */
export async function announce(
  trx: Trx,
  { id, openerId, shopId }: ThreadRow,
  event: LiveNotice['event'],
): Promise<void> {
  if (shopId) return publish(trx, { kind: 'live', to: [openerId, `shop:${shopId}`], event })
  const { people } = await trx
    .selectFrom('threads')
    .select(sql<string[]>`array${concerned}::text[]`.as('people'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow()
  const conflicted = await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', anyOf(people))
    .where('id', '<>', openerId)
    .where(sql<SqlBool>`'support' = any(roles)`)
    .execute()
  await publish(trx, {
    kind: 'live',
    to: [openerId, 'support'],
    except: conflicted.map((agent) => agent.id),
    event,
  })
}

export function findThread(db: Db, caller: Caller, id: string): Promise<ThreadRow> {
  return db
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', id)
    .where(readableBy(caller))
    .executeTakeFirstOrThrow(notFound)
}

/** Messages are numbered, and read marks moved, under this lock. */
export function lockThread(trx: Trx, caller: Caller, id: string): Promise<ThreadRow> {
  return trx
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', id)
    .where(readableBy(caller))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound)
}
