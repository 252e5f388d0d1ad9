import type { EventEmitter } from 'node:events'
import { statfsSync, writeSync } from 'node:fs'
import type { Pool } from 'pg'

/** Two segments of the engine's log. */
const LEAST_FREE_BYTES = 32 * 1024 * 1024
const CHECK_EVERY_MS = 1000

/**
 * PostgreSQL panics if it finds no room for its log or a checkpoint, and the embedded one cannot start
 * itself again. So on a disk that is nearly full it is made read-only, which requests report as an outage.
 */
export function guardSpace(pool: Pool, folder: string): Disposable & { hasRoom(): boolean } {
  function hasRoom(): boolean {
    const { bavail, bsize } = statfsSync(folder)
    return bavail * bsize >= LEAST_FREE_BYTES
  }

  let writable = true
  async function check(): Promise<void> {
    const room = hasRoom()
    if (room === writable) return
    await pool.query(`set default_transaction_read_only = ${!room}`)
    writable = room
    console.error(room ? 'The disk has room again.' : 'The disk is full. Nothing can be saved.')
  }
  // A check that fails is made again in a second.
  const timer = setInterval(() => void check().catch(() => {}), CHECK_EVERY_MS).unref()
  return { hasRoom, [Symbol.dispose]: () => clearInterval(timer) }
}

/** After a panic the engine's next statement never returns, and no signal handler would run again. */
export function exitOnPanic(pool: Pool, connection: EventEmitter): void {
  pool.on('connect', () =>
    connection.on('errorMessage', ({ severity, message }: Error & { severity?: string }) => {
      if (severity !== 'PANIC') return
      writeSync(2, `The database has stopped: ${message}. Mend that, and start again.\n`)
      process.exit(1)
    }),
  )
}
