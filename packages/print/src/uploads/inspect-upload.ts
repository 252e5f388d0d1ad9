import { type Pictures, picturesOf } from './pictures.ts'
import { readUpload } from './read-upload.ts'
import { PREVIEW_PX, type UploadFormat, type UploadProblem } from './upload.ts'

export type Inspected = Pictures & { format: UploadFormat; pages: number; aspect: number }

/** Opens a customer's file, and pictures its first page. */
export function inspectUpload(bytes: Uint8Array): Promise<Inspected | UploadProblem> {
  return readUpload(bytes, async (upload) => {
    const first = upload.page(1)
    const pictures = await picturesOf(await first.draw(PREVIEW_PX))
    return {
      format: upload.format,
      pages: upload.pages,
      aspect: first.whole.w / first.whole.h,
      ...pictures,
    }
  })
}
