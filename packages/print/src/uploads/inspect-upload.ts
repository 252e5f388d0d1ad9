import { fileTypeFromBuffer } from 'file-type'
import { openImage } from './open-image.ts'
import { openPdf } from './open-pdf.ts'
import { THUMBNAIL_PX, type UploadFormat, type UploadProblem } from './upload.ts'

/** Both pictures are upright WebP, with none of the original's metadata. */
export type Inspected = {
  format: UploadFormat
  pages: number
  aspect: number
  thumbnail: Uint8Array
  preview: Uint8Array
}

const formats: Record<string, UploadFormat> = { pdf: 'pdf', png: 'png', apng: 'png', jpg: 'jpeg' }

/** Opens a customer's file, going by its bytes alone, and pictures its first page. */
export async function inspectUpload(bytes: Uint8Array): Promise<Inspected | UploadProblem> {
  if (bytes.length === 0) return 'empty'
  const extension = (await fileTypeFromBuffer(bytes))?.ext ?? ''
  // Readers accept a PDF whose header comes anywhere in its first kilobyte, and some writers rely on that.
  const format =
    !extension && Buffer.from(bytes.subarray(0, 1024)).includes('%PDF-')
      ? 'pdf'
      : formats[extension]
  if (!format) return extension === 'heic' ? 'heic' : 'wrong_type'

  const opened = format === 'pdf' ? await openPdf(bytes) : await openImage(bytes)
  if (typeof opened === 'string') return opened
  const { pages, aspect, firstPage } = opened
  const [thumbnail, preview] = await Promise.all([
    firstPage
      .clone()
      .resize(THUMBNAIL_PX, THUMBNAIL_PX, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer(),
    firstPage.clone().webp({ quality: 85, effort: 1 }).toBuffer(),
  ])
  return { format, pages, aspect, thumbnail, preview }
}
