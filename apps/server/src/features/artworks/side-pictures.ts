import type { Attachment } from '@printmarket/contract'
import { sum } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import { withinUploadQuota } from '../../platform/upload-quota.ts'
import { readFile, type StoredFile, writeFile } from '../files/index.ts'

const TIMEOUT_MS = 10_000

type PictureColumns = {
  thumbnailId: string
  previewId: string
  backThumbnailId?: string
  backPreviewId?: string
}

type SidePictures = { files: StoredFile[]; columns: PictureColumns }

/** Writes, without recording, the pictures of a front and any back. */
export async function writeSidePictures(
  ctx: Context,
  ownerId: string,
  sides: { thumbnail: Uint8Array; preview: Uint8Array }[],
  askerId = ownerId,
): Promise<SidePictures> {
  const pictures = sides.flatMap(({ thumbnail, preview }) => [thumbnail, preview])
  const bytes = sum(pictures.map((picture) => picture.length))
  // One upload can be fitted in endless ways, so what is made from it counts as an upload does.
  const files = await withinUploadQuota(ctx, { userId: askerId, bytes }, () =>
    Promise.all(pictures.map((picture) => writeFile(ctx, ownerId, 'image/webp', picture))),
  )
  const [thumbnailId = '', previewId = '', backThumbnailId, backPreviewId] = files.map(
    (file) => file.id,
  )
  return { files, columns: { thumbnailId, previewId, backThumbnailId, backPreviewId } }
}

async function previewsOf(ctx: Context, { id, check }: Attachment): Promise<Uint8Array[]> {
  const { userId, previewId, backPreviewId } = await ctx.db
    .selectFrom('artworks')
    .select(['userId', 'previewId', 'backPreviewId'])
    .where('id', '=', check?.id ?? id)
    .executeTakeFirstOrThrow()
  const fileIds = [previewId, backPreviewId].filter((fileId) => fileId !== null)
  return Promise.all(fileIds.map((fileId) => readFile(ctx, { id: fileId, ownerId: userId })))
}

/** Writes, without recording, the pictures of each side as trimmed under a PROOF watermark. */
export async function watermarkedPictures(
  ctx: Context,
  attachment: Attachment,
  { senderId, ownerId }: { senderId: string; ownerId: string },
): Promise<SidePictures> {
  const { check } = attachment
  const shareOf = (side: 'widthMm' | 'heightMm'): number =>
    check ? check.previewBleedMm / (check.size[side] + 2 * check.previewBleedMm) : 0
  const bleed = { across: shareOf('widthMm'), down: shareOf('heightMm') }
  const previews = await previewsOf(ctx, attachment)
  const marked = await Promise.all(
    previews.map((preview) => ctx.workers.run('watermark', [preview, bleed], TIMEOUT_MS, senderId)),
  )
  return writeSidePictures(ctx, ownerId, marked, senderId)
}
