import { isDeepStrictEqual } from 'node:util'
import { invalidField } from '@printmarket/contract'
import type { Piece, Product } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { inTransaction, json, type Row } from '../../platform/database/index.ts'
import { notFound } from '../../platform/validation.ts'
import { deleteFiles, recordFiles, writeFile } from '../files/index.ts'
import { commissionOf, type DesignRow, findDesign, redraw } from './concepts.ts'
import { updateArtwork } from './library.ts'

/** An artwork's file to print. A design's is made on first use, and is the same file ever after. */
export async function printFileOf(
  ctx: Context,
  { id, userId, fileId, recipe, createdAt }: Row<'artworks'>,
): Promise<string> {
  if (fileId || !recipe) return fileId ?? ''
  const pdf = await ctx.imageGenerator.print(
    recipe.design,
    createdAt,
    await commissionOf(ctx, { userId, picture: recipe.picture }),
  )
  const file = await writeFile(ctx, userId, 'application/pdf', pdf)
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

async function laidOutFor(
  ctx: Context,
  caller: Caller,
  original: DesignRow,
  product: Product,
  { size, sides }: Pick<Piece, 'size' | 'sides'>,
): Promise<DesignRow> {
  const { design } = original.recipe
  const format = { categoryId: product.categoryId, productId: product.id, size, sides }
  if (isDeepStrictEqual({ ...design.format, sides: original.pages }, format)) return original
  const recipe = { ...original.recipe, design: { ...design, format } }
  const madeBefore = await ctx.db
    .selectFrom('artworks')
    .select('id')
    .where('parentId', '=', original.id)
    .where(sql`recipe - 'leftOut'`, '=', sql`${json(recipe)}::jsonb - 'leftOut'`)
    .executeTakeFirst()
  if (madeBefore) return findDesign(ctx.db, caller, madeBefore.id)
  const { id } = await redraw(ctx, original, recipe)
  await updateArtwork(ctx.db, caller, id, { title: original.title })
  return findDesign(ctx.db, caller, id)
}

/** The artwork to order for a piece: an upload as it is, or a design laid out for that piece with its PDF made. */
export async function artworkToOrder(
  ctx: Context,
  caller: Caller,
  id: string,
  product: Product,
  piece: Pick<Piece, 'size' | 'sides'>,
): Promise<string> {
  const { recipe, ...artwork } = await ctx.db
    .selectFrom('artworks')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', caller.id)
    .executeTakeFirstOrThrow(notFound)
  if (!recipe) return id
  if (artwork.needsName) throw invalidField('artworkId', 'needs_name')
  if (recipe.design.format.categoryId !== product.categoryId)
    throw invalidField('artworkId', 'other_product')
  const fitted = await laidOutFor(ctx, caller, { ...artwork, recipe }, product, piece)
  await printFileOf(ctx, fitted)
  return fitted.id
}
