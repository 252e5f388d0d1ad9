import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import { DAY_MS, later } from '../../platform/time.ts'
import { deleteFiles } from '../files/index.ts'

const KEPT_MS = 30 * DAY_MS

/** Removes concepts that after 30 days are in no library, cart, order or report. */
export async function forgetUnsavedConcepts(ctx: Context): Promise<void> {
  const gone = await ctx.db
    .deleteFrom('artworks')
    .where('createdAt', '<', later(ctx.now(), -KEPT_MS))
    .where(sql<boolean>`source = 'ai' and not in_library
      and not exists (select from cart_items where artworks.id in (artwork_id, back_artwork_id))
      and not exists (select from order_artworks where artwork_id = artworks.id)
      and not exists (select from reports where target_id = artworks.id)`)
    .returning(['fileId', 'thumbnailId', 'previewId', 'backThumbnailId', 'backPreviewId'])
    .execute()
  await deleteFiles(ctx, gone.flatMap(Object.values).filter(Boolean))
}
