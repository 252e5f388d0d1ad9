import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import { DAY_MS, later } from '../../platform/time.ts'
import { deleteFiles } from '../files/index.ts'

const KEPT_MS = 30 * DAY_MS

/**
 * Removes the concepts, checks and uploads that after 30 days are in no library, cart, order or report.
 * An upload stays for as long as a check or a design is made from it.
 */
export async function forgetUnsavedConcepts(ctx: Context): Promise<void> {
  const gone = await ctx.db
    .deleteFrom('artworks')
    .where('createdAt', '<', later(ctx.now(), -KEPT_MS))
    .where(sql<boolean>`not in_library
      and not exists (select from cart_items where artwork_id = artworks.id)
      and not exists (select from cart_items where back_artwork_id = artworks.id)
      and not exists (select from order_artworks where artwork_id = artworks.id)
      and not exists (select from reports where target_id = artworks.id)
      and not exists (select from artworks made where made.parent_id = artworks.id and made.fitting is not null)
      and not exists (select from artworks made where made.recipe #>> '{picture,artworkId}' = artworks.id)`)
    .returning(['fileId', 'thumbnailId', 'previewId', 'backThumbnailId', 'backPreviewId'])
    .execute()
  await deleteFiles(ctx, gone.flatMap(Object.values).filter(Boolean))
}
