import { Readable } from 'node:stream'
import type { Disk } from 'flydrive'
import type { PoolClient } from 'pg'
import { keyOf, type StoredFile } from '../../features/files/index.ts'
import { entryOf, ERASED, FILES, jsonEntryOf } from './archive.ts'
import type { Entry } from './tar.ts'

type FileRow = Pick<StoredFile, 'id' | 'ownerId' | 'bytes'>

export type Source = {
  client: PoolClient
  disk: Disk
  /** Dumps what the client's open transaction sees. */
  dump: () => Promise<Entry>
  /** Hears of files that the database names and the disk has lost. It may throw. */
  onLost: (keys: string[]) => void
  signal: AbortSignal
}

const PAGE = 1000
/** Hides S3's delay, and holds few files in memory. */
const READING = { concurrency: 4, highWaterMark: 0 }

async function* unseenFiles(client: PoolClient): AsyncGenerator<FileRow> {
  // With hold, the first and longest round keeps no transaction open, which would hold up vacuuming.
  await client.query(`declare unseen cursor with hold for
    select id, owner_id as "ownerId", bytes from files where not exists (select from seen where seen.id = files.id)`)
  for (;;) {
    const { rows } = await client.query<FileRow>(`fetch ${PAGE} from unseen`)
    if (rows.length === 0) break
    await client.query('insert into seen select * from unnest($1::text[], $2::text[])', [
      rows.map(({ id }) => id),
      rows.map(({ ownerId }) => ownerId),
    ])
    yield* rows
  }
  await client.query('close unseen')
}

async function readWhole(disk: Disk, file: FileRow): Promise<Uint8Array | undefined> {
  try {
    const bytes = await disk.getBytes(keyOf(file))
    return bytes.length === file.bytes ? bytes : undefined
  } catch (error) {
    if (await disk.exists(keyOf(file))) throw error
    return undefined
  }
}

/** Yields the files that no earlier round has seen, and returns those that it could not find. */
async function* copyUnseen({ client, disk, signal }: Source): AsyncGenerator<Entry, FileRow[]> {
  const read = async (file: FileRow) => ({ file, bytes: await readWhole(disk, file) })
  const files: AsyncIterable<Awaited<ReturnType<typeof read>>> = Readable.from(
    unseenFiles(client),
  ).map(read, READING)
  const missing: FileRow[] = []
  for await (const { file, bytes } of files) {
    signal.throwIfAborted()
    if (bytes) yield entryOf(FILES + keyOf(file), bytes)
    else missing.push(file)
  }
  await client.query('delete from seen where id = any($1)', [missing.map(({ id }) => id)])
  return missing
}

/**
 * A dump and every file that it names, while servers go on writing and erasing, and without making them wait.
 * Files never change, so they are copied first. A snapshot then needs only the few that have arrived since.
 */
export async function* snapshotOf(source: Source): AsyncGenerator<Entry> {
  const { client } = source
  await client.query('create temporary table seen (id text collate "C" primary key, owner_id text)')
  let missing = yield* copyUnseen(source)
  for (;;) {
    const missedBefore = new Set(missing.map(({ id }) => id))
    await client.query('analyze seen')
    await client.query('begin isolation level repeatable read')
    missing = yield* copyUnseen(source)
    // A row is deleted before its bytes. So a file erased under this snapshot is not in the next one, and
    // a file that is missed twice is lost.
    if (missing.every(({ id }) => missedBefore.has(id))) break
    await client.query('commit')
  }
  if (missing.length > 0) source.onLost(missing.map(keyOf))

  const erased = await client.query<FileRow>(
    'select id, owner_id as "ownerId" from seen where not exists (select from files where files.id = seen.id)',
  )
  yield jsonEntryOf(ERASED, erased.rows.map(keyOf))
  const dump = await source.dump()
  await client.query('drop table seen; commit')
  yield dump
}
