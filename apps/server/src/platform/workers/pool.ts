import { availableParallelism } from 'node:os'
import { fileURLToPath } from 'node:url'
import { refusal } from '@printmarket/contract'
import workerpool, { type Pool } from 'workerpool'
import { MINUTE_MS } from '../time.ts'
import type { Tasks } from './tasks.ts'

const MAX_WAITING = 64
/** A worker holds more memory than the server itself, and starts again in about a second. */
const IDLE_MS = 10 * MINUTE_MS
/** 512 MB each for the JavaScript heap and for WebAssembly, which the heap's limit doesn't bound. */
const MEMORY_CAPS = ['--max-old-space-size=512', '--wasm-max-mem-pages=8192']
/** Left alone, glibc raises this threshold after each large picture, and then keeps what is freed. */
const RETURN_MEMORY = { MALLOC_MMAP_THRESHOLD_: String(2 ** 20) }

export type Workers = AsyncDisposable & {
  /**
   * Rejects if the task throws, runs out of time or kills its process. Others are unharmed.
   * The tasks of one `ownerId` never take every process, however slow that person's files are.
   */
  run<Name extends keyof Tasks>(
    name: Name,
    args: Parameters<Tasks[Name]>,
    timeoutMs: number,
    ownerId?: string,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>
}

/** Gives a function that waits until fewer than `most` of an owner's turns are undisposed. */
function turnsOf(most: number): (ownerId: string) => Promise<Disposable> {
  const owners = new Map<string, { turns: number; waiting: (() => void)[] }>()
  return async (ownerId) => {
    const owner = owners.get(ownerId) ?? { turns: 0, waiting: [] }
    if (owner.turns >= MAX_WAITING) throw refusal('try_again')
    owners.set(ownerId, owner)
    if (++owner.turns > most) await new Promise<void>((resolve) => owner.waiting.push(resolve))
    return {
      [Symbol.dispose]() {
        owner.waiting.shift()?.()
        if (--owner.turns === 0) owners.delete(ownerId)
      },
    }
  }
}

/** A pool of child processes, each started when it is first needed. All end once none has had work for `idleMs`. */
export function createWorkers(idleMs = IDLE_MS): Workers {
  const maxWorkers = Math.min(4, Math.max(2, availableParallelism() - 1))
  const takeTurn = turnsOf(maxWorkers - 1)
  const newPool = (): Pool =>
    workerpool.pool(fileURLToPath(new URL('worker.ts', import.meta.url)), {
      workerType: 'process',
      maxWorkers,
      forkOpts: {
        execArgv: [...MEMORY_CAPS, '--expose-gc'],
        env: { ...RETURN_MEMORY, ...process.env },
        serialization: 'advanced',
      },
    })
  let pool = newPool()
  let running = 0
  const idle = setTimeout(() => {
    if (running > 0) return
    pool.terminate().catch(() => {})
    pool = newPool()
  }, idleMs).unref()
  return {
    async run(name, args, timeoutMs, ownerId) {
      using _turn = ownerId ? await takeTurn(ownerId) : null
      if (pool.stats().pendingTasks >= MAX_WAITING) throw refusal('try_again')
      running++
      try {
        return await pool.exec(name, args).timeout(timeoutMs)
      } finally {
        running--
        idle.refresh()
      }
    },
    async [Symbol.asyncDispose]() {
      clearTimeout(idle)
      await pool.terminate(true)
    },
  }
}
