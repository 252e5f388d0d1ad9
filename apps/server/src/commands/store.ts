import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { connectPostgres, type Database } from '../platform/database/index.ts'

export type StoreOptions = { data: string; databaseUrl?: string }

export async function openDatabase({ data, databaseUrl }: StoreOptions): Promise<Database> {
  if (!databaseUrl) {
    // Loaded only here, so that a server on PostgreSQL carries none of the embedded engine.
    const { openEmbedded } = await import('../platform/database/embedded.ts')
    return openEmbedded(data)
  }
  const database = connectPostgres(databaseUrl)
  await database.pool.query('select 1').catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Could not connect to PostgreSQL: ${cause.message || cause.code}`, { cause })
  })
  return database
}

/** For commands that only look after a store. Opening a mistyped folder would make an empty one there. */
export function openExistingDatabase(store: StoreOptions): Promise<Database> {
  if (!store.databaseUrl && !existsSync(join(store.data, 'database')))
    throw new Error(`There is no store in ${store.data}.`)
  return openDatabase(store)
}
