import { type MessageQuery, type Page, pathOf, routes } from '@printmarket/contract'
import { sql } from 'kysely'
import type { SelectQueryBuilder } from 'kysely'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { Db, Row, Tables } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { readSerial, toPage } from '../../platform/paging.ts'
import { notFound } from '../../platform/validation.ts'
import { findThread } from './access.ts'

export type Message = Output<typeof routes.sendMessage>
type MessageRow = Row<'messages'> & { imageAspect: number | null }

export function selectMessages(db: Db): SelectQueryBuilder<Tables, 'messages', MessageRow> {
  return db
    .selectFrom('messages')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('chatImages')
        .select('aspect')
        .whereRef('chatImages.id', '=', 'imageId')
        .as('imageAspect'),
    )
}

export function toMessage({ imageId, ...row }: MessageRow): Message {
  return { ...row, imageUrl: imageId && pathOf(routes.getMessageImage, row) }
}

/** For sockets, whose right to hear it the sender's transaction has already decided. */
export async function loadMessage(ctx: Context, id: string): Promise<Message> {
  return toMessage(await selectMessages(ctx.db).where('id', '=', id).executeTakeFirstOrThrow())
}

export async function listMessages(
  db: Db,
  caller: Caller,
  threadId: string,
  { afterSeq = 0, first, cursor, limit }: MessageQuery,
): Promise<Page<Message>> {
  await findThread(db, caller, threadId)
  let query = selectMessages(db).where('threadId', '=', threadId).where('seq', '>', afterSeq)
  const from = readSerial(cursor)
  if (from !== undefined)
    query = query.where('seq', first === 'oldest' ? '>' : '<', sql<number>`${from}::int8`)
  const rows = await query
    .orderBy('seq', first === 'oldest' ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute()
  return toPage(rows, limit, (row) => row.seq, toMessage)
}

/** A message that the caller may read. */
export async function findMessage(db: Db, caller: Caller, id: string): Promise<Row<'messages'>> {
  const message = await db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound)
  await findThread(db, caller, message.threadId)
  return message
}
