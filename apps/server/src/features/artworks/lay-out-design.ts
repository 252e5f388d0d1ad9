import { isDeepStrictEqual } from 'node:util'
import { invalidField } from '@printmarket/contract'
import type { PrintFormat } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { json } from '../../platform/database/index.ts'
import { type DesignRow, findDesign, redraw } from './concepts.ts'
import { updateArtwork } from './library.ts'

/** A design is never scaled to a piece: it is laid out afresh, once for each format. */
export async function layOutDesign(
  ctx: Context,
  caller: Caller,
  original: DesignRow,
  format: PrintFormat,
): Promise<DesignRow> {
  const { design } = original.recipe
  if (original.needsName) throw invalidField('artworkId', 'needs_name')
  if (design.format.categoryId !== format.categoryId)
    throw invalidField('artworkId', 'other_product')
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
