import { fileTypeFromBuffer } from 'file-type'
import { Unreadable, type Upload, type UploadProblem } from './upload.ts'

/** Each decoder is loaded when it is first needed, so that a command pays for only one. */
async function open(bytes: Uint8Array): Promise<Upload> {
  if (bytes.length === 0) throw new Unreadable('empty')
  const extension = (await fileTypeFromBuffer(bytes))?.ext
  if (extension === 'jpg' || extension === 'png' || extension === 'apng')
    return (await import('./open-image.ts')).openImage(bytes, extension === 'jpg' ? 'jpeg' : 'png')
  // Readers accept a PDF whose header comes anywhere in its first kilobyte, and some writers rely on that.
  if (extension ? extension === 'pdf' : Buffer.from(bytes.subarray(0, 1024)).includes('%PDF-'))
    return (await import('./open-pdf.ts')).openPdf(bytes)
  throw new Unreadable(extension === 'heic' ? 'heic' : 'wrong_type')
}

/** Opens a customer's file, going by its bytes alone, and gives what `read` makes of it or why it can't. */
export function readUpload<T extends object>(
  bytes: Uint8Array,
  read: (upload: Upload) => Promise<T>,
): Promise<T | UploadProblem> {
  return open(bytes)
    .then(read)
    .catch((error: unknown) => {
      if (error instanceof Unreadable) return error.problem
      throw error
    })
}
