import { type PageQuery, refusal, type routes } from '@printmarket/contract'
import { sql, type SqlBool } from 'kysely'
import type { Context } from '../../context.ts'
import { logAction } from '../../platform/audit-log.ts'
import type { Caller } from '../../platform/caller.ts'
import { type Db, inTransaction } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { momentCursor, pastMoment, toPage } from '../../platform/paging.ts'
import { notFound } from '../../platform/validation.ts'
import {
  describeThreads,
  findThread,
  lockThread,
  markClosed,
  readableBy,
  type ThreadRow,
} from '../chat/index.ts'
import { findOrder, type OrderRow } from '../orders/index.ts'

export type Case = { thread: ThreadRow; order: OrderRow | null }

/** A support thread that this agent may work on: never one about their own wallet, order or shop. */
export async function findCase(db: Db, agent: Caller, id: string): Promise<Case> {
  const thread = await findThread(db, agent, id)
  if (thread.type !== 'support') throw notFound()
  if (thread.openerId === agent.id) throw refusal('own_case')
  return { thread, order: thread.orderId ? await findOrder(db, agent, thread.orderId) : null }
}

export async function listInbox(
  db: Db,
  agent: Caller,
  { cursor, limit }: PageQuery,
): Promise<Output<typeof routes.listInbox>> {
  const rows = await db
    .selectFrom('threads')
    .selectAll()
    .where(sql<SqlBool>`type = 'support' and status = 'open' and last_seq > 0`)
    .where('openerId', '<>', agent.id)
    .where(readableBy(agent))
    .where(pastMoment(['openedAt', 'id'], '>', cursor))
    .orderBy('openedAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute()
  const describe = await describeThreads(db, agent, rows)
  return toPage(
    rows,
    limit,
    (row) => momentCursor(row.openedAt, row.id),
    (row) => ({ ...describe(row), openedAt: row.openedAt }),
  )
}

export function closeThread(ctx: Context, agent: Caller, id: string): Promise<void> {
  return inTransaction(ctx.db, async (trx) => {
    await findCase(trx, agent, id)
    const thread = await lockThread(trx, agent, id)
    if (thread.status === 'closed') return
    await markClosed(trx, thread)
    await logAction(trx, {
      actorId: agent.id,
      action: 'close_thread',
      subjectId: id,
      at: ctx.now(),
    })
  })
}
