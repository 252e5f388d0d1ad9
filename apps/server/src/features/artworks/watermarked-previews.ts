import type { Attachment } from '@printmarket/contract'
import type { Context } from '../../context.ts'
import { readFile, type StoredFile, writeFile } from '../files/index.ts'

const TIMEOUT_MS = 10_000

/** Writes, without recording, a picture of each side as trimmed under a PROOF watermark. */
export async function watermarkedPreviews(
  ctx: Context,
  { id, check }: Attachment,
  ownerId: string,
): Promise<StoredFile[]> {
  const { userId, previewId, backPreviewId } = await ctx.db
    .selectFrom('artworks')
    .select(['userId', 'previewId', 'backPreviewId'])
    .where('id', '=', check?.id ?? id)
    .executeTakeFirstOrThrow()
  const shareOf = (side: 'widthMm' | 'heightMm'): number =>
    check ? check.previewBleedMm / (check.size[side] + 2 * check.previewBleedMm) : 0
  const bleed = { across: shareOf('widthMm'), down: shareOf('heightMm') }
  return Promise.all(
    (backPreviewId ? [previewId, backPreviewId] : [previewId]).map(async (fileId) => {
      const preview = await readFile(ctx, { id: fileId, ownerId: userId })
      const marked = await ctx.workers.run('watermark', [preview, bleed], TIMEOUT_MS)
      return writeFile(ctx, ownerId, 'image/webp', marked)
    }),
  )
}
