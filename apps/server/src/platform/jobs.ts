import type { Pool, QueryResult } from 'pg'
import { PgBoss } from 'pg-boss'
import type { Database } from './database/index.ts'
import type { Events } from './events.ts'

/** Repeated work. It finds what is due from the database, so it can run twice or late. */
export type Job = { name: string; cron: string; run: () => Promise<void> }

/** pg-boss shares our pool: beside it, on the embedded engine, it would run inside our transactions. */
async function executeSql(
  pool: Pool,
  text: string,
  values?: unknown[],
): Promise<{ rows: unknown[] }> {
  const client = await pool.connect()
  try {
    const results: QueryResult[] = [await client.query(text, values)].flat()
    client.release()
    return { rows: results.flatMap((result) => result.rows) }
  } catch (error) {
    // A connection that cannot even roll back is closed, so that no request is given it.
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    )
    throw error
  }
}

/** Processes that start together would race to create pg-boss's schema. */
async function inTurn(pool: Pool, start: () => Promise<unknown>): Promise<void> {
  const client = await pool.connect()
  try {
    await client.query(`select pg_advisory_lock(hashtext('start jobs'))`)
    await start()
  } finally {
    // Closing the connection frees its lock.
    client.release(true)
  }
}

/** Runs each job on its schedule and whenever it is woken, in one of the processes that share the database. */
export async function startJobs(
  { pool, engine }: Database,
  events: Events,
  jobs: Job[],
  onError: (error: unknown) => void,
): Promise<AsyncDisposable> {
  const boss = new PgBoss({
    backend: engine,
    db: { executeSql: (text, values) => executeSql(pool, text, values) },
  })
  boss.on('error', onError)
  await (engine === 'postgres' ? inTurn(pool, () => boss.start()) : boss.start())
  const wakers = new Map<string, () => Promise<void>>()
  events.on('notice', (notice) => {
    if (notice.kind === 'wake') void wakers.get(notice.job)?.()
  })
  for (const { name, cron, run } of jobs) {
    await boss.createQueue(name, { policy: 'short', retryLimit: 0, deleteAfterSeconds: 3600 })
    await boss.schedule(name, cron)
    const workerId = await boss.work(name, { pollingIntervalSeconds: 5 }, () =>
      run().catch(onError),
    )
    const wake = (): Promise<void> =>
      boss.send(name).then(() => boss.notifyWorker(workerId), onError)
    wakers.set(name, wake)
    // Deadlines may have passed while nothing was running.
    await wake()
  }
  return { [Symbol.asyncDispose]: () => boss.stop() }
}
