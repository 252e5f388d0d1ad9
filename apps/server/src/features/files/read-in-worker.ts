import { Refusal } from '@printmarket/contract'
import type { Context } from '../../context.ts'
import type { Tasks } from '../../platform/workers/tasks.ts'

const TIMEOUT_MS = 20_000

/** Reads a person's file in a child process. A file that uses up that one's time or memory is too complex. */
export function readInWorker<Name extends 'inspectUpload' | 'checkFile' | 'printFile'>(
  ctx: Context,
  ownerId: string,
  name: Name,
  args: Parameters<Tasks[Name]>,
): Promise<Awaited<ReturnType<Tasks[Name]>> | 'too_complex'> {
  return ctx.workers.run(name, args, TIMEOUT_MS, ownerId).catch((error: unknown) => {
    if (error instanceof Refusal) throw error
    ctx.logFault(error)
    return 'too_complex'
  })
}
