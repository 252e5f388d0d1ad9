import type { Context } from '../../context.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import type { Tasks } from '../../platform/workers/tasks.ts'

/** How long a worker may take over one document. The largest press file needs a fraction of it. */
const TIMEOUT_MS = 60_000

type PdfTask = 'imposePdf' | 'joinSides' | 'posterPdf' | 'receiptPdf' | 'ticketPdf'

/** Makes a document in a worker, within the share of the person who asked for it. */
export async function pdfReply<Name extends PdfTask>(
  ctx: Context,
  userId: string,
  task: Name,
  args: Parameters<Tasks[Name]>,
  downloadAs: string,
): Promise<FileReply> {
  const content: Uint8Array = await ctx.workers.run(task, args, TIMEOUT_MS, userId)
  return { mediaType: 'application/pdf', bytes: content.length, content, downloadAs }
}
