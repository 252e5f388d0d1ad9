import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { cacheFolder } from '../folders.ts'

const SQLITE_BUSY = 5
const RETRY_MS = 250

/** Waits for this checkout's set-up lock. It is SQLite's, so even kill -9 releases it. */
async function lock(): Promise<Disposable> {
  const { DatabaseSync } = await import('node:sqlite')
  mkdirSync(cacheFolder, { recursive: true })
  const file = new DatabaseSync(join(cacheFolder, 'setup.lock'))
  for (let tries = 0; ; tries++) {
    try {
      file.exec('begin exclusive')
      return file
    } catch (error) {
      if (!(error instanceof Error && 'errcode' in error && error.errcode === SQLITE_BUSY))
        throw error
      if (tries === 0) console.error('Waiting for another command to finish setting up…')
      await sleep(RETRY_MS)
    }
  }
}

/** Does the work unless it is done, even when several commands want it at once. */
export async function ensure(isDone: () => boolean, work: () => Promise<void>): Promise<void> {
  if (isDone()) return
  using _ = await lock()
  if (!isDone()) await work()
}
