import { availableParallelism } from 'node:os'
import { fileURLToPath } from 'node:url'
import { refusal } from '@printmarket/contract'
import workerpool from 'workerpool'
import type { Tasks } from './tasks.ts'

const MAX_WAITING = 64
/** 512 MB each for the JavaScript heap and for WebAssembly, which the heap's limit doesn't bound. */
const MEMORY_CAPS = ['--max-old-space-size=512', '--wasm-max-mem-pages=8192']

export type Workers = AsyncDisposable & {
  /** Rejects if the task throws, runs out of time or kills its process. Others are unharmed. */
  run<Name extends keyof Tasks>(
    name: Name,
    args: Parameters<Tasks[Name]>,
    timeoutMs: number,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>
}

/** A pool of child processes, each started when it is first needed. */
export function createWorkers(): Workers {
  const pool = workerpool.pool(fileURLToPath(new URL('worker.ts', import.meta.url)), {
    workerType: 'process',
    maxWorkers: Math.min(4, Math.max(2, availableParallelism() - 1)),
    forkOpts: { execArgv: MEMORY_CAPS, serialization: 'advanced' },
  })
  return {
    async run(name, args, timeoutMs) {
      if (pool.stats().pendingTasks >= MAX_WAITING) throw refusal('try_again')
      return await pool.exec(name, args).timeout(timeoutMs)
    },
    async [Symbol.asyncDispose]() {
      await pool.terminate(true)
    },
  }
}
