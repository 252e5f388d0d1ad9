import { existsSync } from 'node:fs'
import { join } from 'node:path'
import type { Disk } from 'flydrive'
import { connectPostgres, type Database, readMode } from '../platform/database/index.ts'
import { localDisk } from '../platform/disk.ts'
import type { S3Settings } from '../platform/s3-disk.ts'
import { DEFAULT_DATA } from './declare/options.ts'
import { readEnvironment } from './environment.ts'
import { s3Environment } from './s3-settings.ts'

export type StoreOptions = { data: string; databaseUrl?: string }

const OLDEST_POSTGRES = 15

export async function openPostgres(url: string): Promise<Database> {
  await using held = new AsyncDisposableStack()
  const database = held.use(connectPostgres(url))
  const { rows } = await database.pool
    .query<{ server_version: string }>('show server_version')
    .catch((cause: NodeJS.ErrnoException) => {
      throw new Error(`Could not connect to PostgreSQL: ${cause.message || cause.code}`, { cause })
    })
  const version = Number.parseInt(rows[0]?.server_version ?? '')
  if (version < OLDEST_POSTGRES)
    throw new Error(`This is PostgreSQL ${version}. Use ${OLDEST_POSTGRES} or later.`)
  held.move()
  return database
}

export async function openDatabase({ data, databaseUrl }: StoreOptions): Promise<Database> {
  if (databaseUrl) return openPostgres(databaseUrl)
  // Loaded only here, so that a server on PostgreSQL carries none of the embedded engine.
  const { openEmbedded } = await import('../platform/database/embedded.ts')
  return openEmbedded(data)
}

/** For commands that only look after a store. Opening a mistyped folder would make an empty one there. */
export async function openExistingDatabase(store: StoreOptions): Promise<Database> {
  if (!store.databaseUrl && !existsSync(join(store.data, 'database')))
    throw new Error(`There is no store in ${store.data}. For PostgreSQL, set DATABASE_URL.`)
  const database = await openDatabase(store)
  if (await readMode(database.db)) return database
  await database[Symbol.asyncDispose]()
  throw new Error('There is no store in that database: no server has run on it yet.')
}

/** `place` is a data folder, or a bucket. */
export async function diskAt(place: string | S3Settings, timeoutMs?: number): Promise<Disk> {
  if (typeof place === 'string') return localDisk(join(place, 'files'))
  // Amazon's client is large, so it is loaded only where it is used.
  const { s3Disk } = await import('../platform/s3-disk.ts')
  return s3Disk(place, timeoutMs)
}

/** The files of a store: in the environment's bucket, unless a folder was named or the database is embedded. */
export function openDisk({ data, databaseUrl }: StoreOptions): Promise<Disk> {
  if (!databaseUrl || data !== DEFAULT_DATA) return diskAt(data)
  return diskAt(readEnvironment({ s3: s3Environment }, process.env).s3 ?? data)
}
