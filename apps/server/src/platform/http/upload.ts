import { invalidField, refusal } from '@printmarket/contract'
import type { FastifyRequest } from 'fastify'
import type { Upload } from './endpoint.ts'

/** The phone app's fetch percent-encodes a file's name. A browser's does not, so "50% off" stays as it is. */
function decodedName(name: string): string {
  try {
    return decodeURIComponent(name)
  } catch {
    return name
  }
}

async function firstFile(request: FastifyRequest, maxBytes: number): Promise<Upload | null> {
  const part = request.isMultipart()
    ? await request.file({ limits: { fileSize: maxBytes } })
    : undefined
  if (part?.fieldname !== 'file') return null
  const bytes = await part.toBuffer()
  // `toBuffer` misses the cut when the limit falls in the form's last chunk.
  if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError()
  return { name: decodedName(part.filename), bytes }
}

/** The form's `file`. Whatever stops it being read, such as a form that breaks off, is the sender's. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  const upload = await firstFile(request, maxBytes).catch((error: Error) => {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? refusal('file_too_large', { limitMb: maxBytes / 1024 / 1024 })
      : refusal('bad_request', { detail: error.message })
  })
  if (!upload) throw invalidField('file', 'required')
  return upload
}
