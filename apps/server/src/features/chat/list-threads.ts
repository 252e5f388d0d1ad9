import type { Page, PageQuery } from '@printmarket/contract'
import { sql } from 'kysely'
import type { Caller } from '../../platform/caller.ts'
import type { Db } from '../../platform/database/index.ts'
import { momentCursor, pastMoment, toPage } from '../../platform/paging.ts'
import { describeThreads, type Thread } from './views.ts'

/** A person's support threads are in both of their lists. A thread with no message is in neither. */
export async function listThreads(
  db: Db,
  caller: Caller,
  { as, cursor, limit }: PageQuery & { as?: 'customer' | 'seller' },
): Promise<Page<Thread>> {
  const latest = db
    .selectFrom('threads')
    .selectAll()
    .where('lastSeq', '>', 0)
    .where(pastMoment(['lastMessageAt', 'id'], '<', cursor))
    .orderBy('lastMessageAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)

  // Two walks down two indexes stay short, however many threads a shop has.
  const opened = await latest
    .where('openerId', '=', caller.id)
    .$if(as === 'seller', (query) => query.where('type', '=', 'support'))
    .execute()
  const answered =
    as !== 'customer' && caller.shopId
      ? await latest.where('shopId', '=', caller.shopId).execute()
      : []
  const rows = [...opened, ...answered].sort(
    (a, b) => b.lastMessageAt.getTime() - a.lastMessageAt.getTime() || (a.id < b.id ? 1 : -1),
  )
  return toPage(
    rows,
    limit,
    (row) => momentCursor(row.lastMessageAt, row.id),
    await describeThreads(db, caller, rows.slice(0, limit)),
  )
}

export async function countUnread(
  db: Db,
  caller: Caller,
): Promise<{ customer: number; seller: number }> {
  const opened = await db
    .selectFrom('threads')
    .select('type')
    .where('openerId', '=', caller.id)
    .whereRef('openerReadSeq', '<', 'lastSeq')
    .execute()
  const { count } = await db
    .selectFrom('threads')
    .select(sql<number>`count(*)`.as('count'))
    .where('shopId', '=', caller.shopId)
    .whereRef('responderReadSeq', '<', 'lastSeq')
    .executeTakeFirstOrThrow()
  return {
    customer: opened.length,
    seller: count + opened.filter((thread) => thread.type === 'support').length,
  }
}
