import type { FastifyInstance } from 'fastify'
import { sql } from 'kysely'
import type { Db } from '../database/index.ts'

export const HEALTH_PATH = '/health'

/** A process without its database is not ready. It is still alive, since restarting it would not help. */
export function serveHealth(app: FastifyInstance, db: Db): void {
  // Checks that overlap share one query, so that no number of them can crowd out real requests.
  let check: Promise<unknown> | undefined
  app.get(HEALTH_PATH, async () => {
    await (check ??= sql`select 1`.execute(db).finally(() => (check = undefined)))
    return { status: 'ready' }
  })
  app.get(`${HEALTH_PATH}/live`, () => ({ status: 'alive' }))
}
