import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { inTransaction, type Trx } from '../../platform/database/index.ts'
import { announce, lockThread, sideOf, type ThreadRow } from './access.ts'

/** A read mark only ever moves forward. An agent looking into a shop's chat leaves none. */
export function markRead(
  ctx: Context,
  caller: Caller,
  threadId: string,
  upToSeq: number,
): Promise<void> {
  return inTransaction(ctx.db, async (trx) => {
    const thread = await lockThread(trx, caller, threadId)
    const side = sideOf(caller, thread)
    const seq = Math.min(upToSeq, thread.lastSeq)
    if (!side || seq <= thread[`${side}ReadSeq`]) return
    await trx.updateTable('threads').set(`${side}ReadSeq`, seq).where('id', '=', threadId).execute()
    const { id: messageId } = await trx
      .selectFrom('messages')
      .select('id')
      .where('threadId', '=', threadId)
      .where('seq', '=', seq)
      .executeTakeFirstOrThrow()
    await announce(trx, thread, { type: 'read', threadId, messageId, seq, userId: caller.id })
  })
}

export async function markClosed(trx: Trx, thread: ThreadRow): Promise<void> {
  await trx.updateTable('threads').set({ status: 'closed' }).where('id', '=', thread.id).execute()
  await announce(trx, thread, { type: 'thread_closed', threadId: thread.id })
}
