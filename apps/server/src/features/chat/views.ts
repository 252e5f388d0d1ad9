import type { routes } from '@printmarket/contract'
import { sql } from 'kysely'
import type { Caller } from '../../platform/caller.ts'
import { anyOf, type Db } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { sideOf, type ThreadRow } from './access.ts'
import { selectMessages, toMessage } from './read-messages.ts'

export type Thread = Output<typeof routes.getThread>

/** Adds to each thread its people, its order and its last message. Gives the function that shows one. */
export async function describeThreads(
  db: Db,
  caller: Caller,
  threads: ThreadRow[],
): Promise<(thread: ThreadRow) => Thread> {
  const ids = anyOf(threads.map((thread) => thread.id))
  const headings = await db
    .selectFrom('threads')
    .innerJoin('users', 'users.id', 'openerId')
    .leftJoin('shops', 'shops.id', 'threads.shopId')
    .select(['threads.id', 'name', 'shopName'])
    .where('threads.id', '=', ids)
    .execute()
  const orders = await db
    .selectFrom('orders')
    .select([
      'id',
      'number',
      'status',
      'paymentMethod',
      'paymentStatus',
      'deliveryMethod',
      'outline as items',
      'total',
    ])
    .where('id', '=', anyOf(threads.flatMap((thread) => thread.orderId ?? [])))
    .execute()
  const lastMessages = await selectMessages(db)
    .where(sql`(thread_id, seq)`, 'in', sql`(select id, last_seq from threads where id = ${ids})`)
    .execute()

  return (thread) => {
    const { id, type, status, shopId, lastSeq, openerReadSeq, responderReadSeq } = thread
    const side = sideOf(caller, thread)
    const [mine, theirs] =
      side === 'opener' ? [openerReadSeq, responderReadSeq] : [responderReadSeq, openerReadSeq]
    const heading = headings.find((row) => row.id === id)
    const last = lastMessages.find((message) => message.threadId === id)
    return {
      id,
      type,
      status,
      side,
      openerName: heading?.name ?? '',
      shop: shopId ? { id: shopId, shopName: heading?.shopName ?? '' } : null,
      order: orders.find((order) => order.id === thread.orderId) ?? null,
      lastMessage: last ? toMessage(last) : null,
      unread: side ? lastSeq - mine : 0,
      readByOtherSeq: theirs,
    }
  }
}

export async function describeThread(db: Db, caller: Caller, thread: ThreadRow): Promise<Thread> {
  return (await describeThreads(db, caller, [thread]))(thread)
}
