import type { Side } from '@printmarket/contract'
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely'
import { type Caller, isAgent } from '../../platform/caller.ts'
import type { Db, Row, Tables, Trx } from '../../platform/database/index.ts'
import type { Audience } from '../../platform/events.ts'
import { notFound } from '../../platform/validation.ts'

export type ThreadRow = Row<'threads'>

/** Support reads every support thread, and a shop's chat only if one of those links its order or reports it. */
function readableBy(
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
    return eb.or([own, eb('threads.type', '=', 'support'), eb.exists(cases), eb.exists(reports)])
  }
}

/** For a caller who may read the thread. Null if that is all that they may do. */
export function sideOf(caller: Caller, thread: ThreadRow): Side | null {
  if (thread.openerId === caller.id) return 'opener'
  return thread.type === 'support' || thread.shopId === caller.shopId ? 'responder' : null
}

export function audienceOf(thread: ThreadRow): Audience {
  return [thread.openerId, thread.shopId ? `shop:${thread.shopId}` : 'support']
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
