import type { Context } from '../../context.ts'
import { anyOf, type Row, type Trx } from '../../platform/database/index.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import { newId } from '../../platform/ids.ts'

export type StoredFile = Row<'files'>

export function keyOf({ ownerId, id }: Pick<StoredFile, 'id' | 'ownerId'>): string {
  return `${ownerId}/${id}`
}

/** Bytes are safely on disk before any row names them, and never change afterwards. */
export async function writeFile(
  ctx: Context,
  ownerId: string,
  mediaType: string,
  content: Uint8Array,
): Promise<StoredFile> {
  const file = { id: newId(), ownerId, mediaType, bytes: content.length }
  await ctx.disk.put(keyOf(file), content, { flush: true })
  return file
}

export async function recordFiles(trx: Trx, files: StoredFile[]): Promise<void> {
  await trx.insertInto('files').values(files).execute()
}

/** For a file that the caller has already been allowed to read. */
export async function openFile(ctx: Context, id: string): Promise<FileReply> {
  const file = await ctx.db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow()
  return {
    mediaType: file.mediaType,
    bytes: file.bytes,
    content: await ctx.disk.getStream(keyOf(file)),
  }
}

export async function deleteFiles(ctx: Context, ids: string[]): Promise<void> {
  const files = await ctx.db
    .deleteFrom('files')
    .where('id', '=', anyOf(ids))
    .returningAll()
    .execute()
  await discardFiles(ctx, files)
}

/** For files that were written but that no row names. */
export async function discardFiles(ctx: Context, files: StoredFile[]): Promise<void> {
  for (const file of files) await ctx.disk.delete(keyOf(file))
}

export function readFile(
  ctx: Context,
  file: Pick<StoredFile, 'id' | 'ownerId'>,
): Promise<Uint8Array> {
  return ctx.disk.getBytes(keyOf(file))
}

/** For an owner whose records no longer name any file. It also takes files that no row ever named. */
export async function eraseFiles(ctx: Context, ownerId: string): Promise<void> {
  await ctx.db.deleteFrom('files').where('ownerId', '=', ownerId).execute()
  await ctx.disk.deleteAll(ownerId)
}
