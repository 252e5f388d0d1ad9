import { refusal } from '@printmarket/contract'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { inTransaction } from '../../platform/database/index.ts'
import type { Upload } from '../../platform/http/endpoint.ts'
import { orRefuseFile } from '../../platform/workers/upload-refusal.ts'
import { readInWorker, recordFiles, writeFile } from '../files/index.ts'

/** Keeps only pictures made from the photo, so its location and other metadata are never stored. */
export async function uploadChatImage(
  ctx: Context,
  caller: Caller,
  upload: Upload,
): Promise<{ id: string }> {
  const inspected = await readInWorker(ctx, caller.id, 'inspectUpload', [upload.bytes])
  if (inspected === 'wrong_type' || inspected === 'locked') throw refusal('image_wrong_type')
  const photo = orRefuseFile(inspected)
  if (photo.format === 'pdf') throw refusal('image_wrong_type')

  const [full, thumbnail] = await Promise.all([
    writeFile(ctx, caller.id, 'image/webp', photo.preview),
    writeFile(ctx, caller.id, 'image/webp', photo.thumbnail),
  ])
  await inTransaction(ctx.db, async (trx) => {
    await recordFiles(trx, [full, thumbnail])
    await trx
      .insertInto('chatImages')
      .values({ id: full.id, thumbnailId: thumbnail.id, ownerId: caller.id, aspect: photo.aspect })
      .execute()
  })
  return { id: full.id }
}
