import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import { notFound } from '../../platform/validation.ts'
import { findMessage } from '../chat/index.ts'
import { openFile } from '../files/index.ts'

/** A message's picture is for whoever may read the message. */
export async function downloadChatImage(
  ctx: Context,
  caller: Caller,
  messageId: string,
  size: 'id' | 'thumbnailId',
): Promise<FileReply> {
  const { imageId } = await findMessage(ctx.db, caller, messageId)
  const image = await ctx.db
    .selectFrom('chatImages')
    .selectAll()
    .where('id', '=', imageId)
    .executeTakeFirstOrThrow(notFound)
  return openFile(ctx, image[size])
}
