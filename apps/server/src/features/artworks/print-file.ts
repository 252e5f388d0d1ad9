import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import { inTransaction, type Row } from '../../platform/database/index.ts'
import { withinUploadQuota } from '../../platform/upload-quota.ts'
import { notFound } from '../../platform/validation.ts'
import { orRefuseFile } from '../../platform/workers/upload-refusal.ts'
import { deleteFiles, readFile, readInWorker, recordFiles, writeFile } from '../files/index.ts'
import { commissionOf } from './concepts.ts'

async function makePdf(
  ctx: Context,
  { id, userId, parentId, recipe, fitting, createdAt }: Row<'artworks'>,
): Promise<Uint8Array> {
  if (recipe) {
    const commission = await commissionOf(ctx, { userId, picture: recipe.picture })
    return ctx.imageGenerator.print(recipe.design, createdAt, commission)
  }
  if (!fitting || !parentId)
    throw new Error(`Artwork ${id} has no file, and nothing to make one from.`)
  const original = await printBytesOf(ctx, parentId)
  return orRefuseFile(
    await readInWorker(ctx, userId, 'printFile', [original, fitting.target, fitting.adjustments]),
  )
}

/** An artwork's file. That of a design or a check is made on first use, and is the same file ever after. */
export async function printFileOf(ctx: Context, artwork: Row<'artworks'>): Promise<string> {
  const { id, userId, fileId } = artwork
  if (fileId) return fileId
  const pdf = await makePdf(ctx, artwork)
  const file = await withinUploadQuota(ctx, { userId, bytes: pdf.length }, () =>
    writeFile(ctx, userId, 'application/pdf', pdf),
  )
  const kept = await inTransaction(ctx.db, async (trx) => {
    await recordFiles(trx, [file])
    const made = {
      fileId: sql<string>`coalesce(file_id, ${file.id})`,
      bytes: sql<number>`coalesce(bytes, ${file.bytes})`,
    }
    return trx
      .updateTable('artworks')
      .set(made)
      .where('id', '=', id)
      .returning('fileId')
      .executeTakeFirstOrThrow()
  })
  if (kept.fileId !== file.id) await deleteFiles(ctx, [file.id])
  return kept.fileId ?? file.id
}

/** The same file's bytes, for an artwork that the caller has already been allowed to read. */
export async function printBytesOf(ctx: Context, id: string): Promise<Uint8Array> {
  const artwork = await ctx.db
    .selectFrom('artworks')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound)
  return readFile(ctx, { id: await printFileOf(ctx, artwork), ownerId: artwork.userId })
}
