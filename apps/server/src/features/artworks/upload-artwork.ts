import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { inTransaction } from '../../platform/database/index.ts'
import type { Upload } from '../../platform/http/endpoint.ts'
import { newId } from '../../platform/ids.ts'
import { orRefuseFile } from '../../platform/workers/upload-refusal.ts'
import { readInWorker, recordFiles, writeFile } from '../files/index.ts'
import { type Artwork, artworkColumns } from './library.ts'
import { titleFrom } from './title.ts'

const formats = {
  pdf: { mediaType: 'application/pdf', extension: 'pdf' },
  png: { mediaType: 'image/png', extension: 'png' },
  jpeg: { mediaType: 'image/jpeg', extension: 'jpg' },
}

export async function uploadArtwork(
  ctx: Context,
  caller: Caller,
  upload: Upload,
): Promise<Artwork> {
  const inspected = await readInWorker(ctx, caller.id, 'inspectUpload', [upload.bytes])
  const { thumbnail, preview, ...facts } = orRefuseFile(inspected)
  const { mediaType, extension } = formats[facts.format]
  const files = await Promise.all([
    writeFile(ctx, caller.id, mediaType, upload.bytes),
    writeFile(ctx, caller.id, 'image/webp', thumbnail),
    writeFile(ctx, caller.id, 'image/webp', preview),
  ])
  const [{ id: fileId, bytes }, { id: thumbnailId }, { id: previewId }] = files
  const title = titleFrom(upload.name.replace(/\.\w{2,4}$/, ''))
  return inTransaction(ctx.db, async (trx) => {
    await recordFiles(trx, files)
    return trx
      .insertInto('artworks')
      .values({
        id: newId(),
        userId: caller.id,
        title,
        fileName: `${title}.${extension}`,
        ...facts,
        bytes,
        fileId,
        thumbnailId,
        previewId,
        source: 'upload',
        inLibrary: true,
        createdAt: ctx.now(),
      })
      .returning(artworkColumns)
      .executeTakeFirstOrThrow()
  })
}
