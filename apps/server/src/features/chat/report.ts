import type { reportInput } from '@printmarket/contract'
import type { z } from 'zod'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { inTransaction } from '../../platform/database/index.ts'
import { findArtwork } from '../artworks/index.ts'
import { findShop } from '../shops/index.ts'
import { openThread } from './open-thread.ts'
import { findMessage } from './read-messages.ts'
import { sendMessage } from './send-message.ts'

/** Posts the reason in the caller's support thread, and lets support see the thing that it is about. */
export function report(
  ctx: Context,
  caller: Caller,
  { clientId, kind, targetId, reason }: z.output<typeof reportInput>,
): Promise<{ threadId: string }> {
  return inTransaction(ctx.db, async (trx) => {
    if (kind === 'shop') await findShop(trx, targetId)
    if (kind === 'design') await findArtwork(trx, caller, targetId)
    const targetThreadId =
      kind === 'message' ? (await findMessage(trx, caller, targetId)).threadId : null

    const { id: threadId } = await openThread(ctx, trx, caller, { type: 'support' })
    await trx
      .insertInto('reports')
      .values({ threadId, kind, targetId, targetThreadId })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
    await sendMessage(ctx, trx, caller, threadId, { clientId, text: reason })
    return { threadId }
  })
}
