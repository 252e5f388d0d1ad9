import type { FileReply } from '../../platform/http/endpoint.ts'

/** How long a worker may take over one document. The largest press file needs a fraction of it. */
export const TIMEOUT_MS = 60_000

export function pdfReply(content: Uint8Array, downloadAs: string): FileReply {
  return { mediaType: 'application/pdf', bytes: content.length, content, downloadAs }
}
