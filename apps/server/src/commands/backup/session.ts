import type { PoolClient } from 'pg'
import type { Database } from '../../platform/database/index.ts'
import { stopRequested } from '../stop-requested.ts'

/** One connection for a whole backup or restore, free of any time limit that the database sets for our role. */
export async function openSession({ pool }: Database): Promise<Disposable & PoolClient> {
  const client = await pool.connect()
  await client.query('set statement_timeout = 0; set idle_in_transaction_session_timeout = 0')
  return Object.assign(client, { [Symbol.dispose]: () => client.release(true) })
}

/** Turns Ctrl-C into a failure, so that the work is cleared away as after any other. */
export function stopSignal(): AbortSignal {
  const stop = new AbortController()
  void stopRequested().then(() => stop.abort(new Error('Stopped before the end.')))
  return stop.signal
}
