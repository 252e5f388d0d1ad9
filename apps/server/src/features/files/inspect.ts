import { Refusal } from '@printmarket/contract'
import type { Inspected, UploadProblem } from '@printmarket/print'
import type { Context } from '../../context.ts'

const TIMEOUT_MS = 20_000

/** Opens an upload in a child process. A file that uses up that one's time or memory is too complex. */
export function inspect(ctx: Context, bytes: Uint8Array): Promise<Inspected | UploadProblem> {
  return ctx.workers.run('inspectUpload', [bytes], TIMEOUT_MS).catch((error: unknown) => {
    if (error instanceof Refusal) throw error
    ctx.logFault(error)
    return 'too_complex'
  })
}
