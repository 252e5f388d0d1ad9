import { createReadStream, createWriteStream, statSync } from 'node:fs'
import { mkdir, mkdtempDisposable, open, rename, stat } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { createGzip } from 'node:zlib'
import { openDisk, openExistingDatabase, type StoreOptions } from '../store.ts'
import { DUMP, readLabel, writeArchive } from './archive.ts'
import { dumpEmbedded } from './embedded-dump.ts'
import { dumpPostgres } from './postgres-dump.ts'
import { openSession, stopSignal } from './session.ts'
import { snapshotOf } from './snapshot.ts'
import type { Entry } from './tar.ts'

type Options = StoreOptions & { skipLostFiles?: true }

const LOST_FILES_NAMED = 20

/** An earlier backup may be replaced, and so may an empty file such as mktemp makes. */
async function checkReplaceable(file: string): Promise<void> {
  const existing = statSync(file, { throwIfNoEntry: false })
  if (!existing || (existing.isFile() && existing.size === 0)) return
  if (!existing.isFile() || !(await readLabel(file).catch(() => false)))
    throw new Error(`${file} exists and is not a backup. Choose another name.`)
}

/** A tar entry begins with its size, so the dump waits on disk until that is known. */
async function spool(dump: AsyncIterable<Uint8Array>, folder: string): Promise<Entry> {
  const path = join(folder, DUMP)
  await pipeline(dump, createGzip(), createWriteStream(path))
  return { name: DUMP, size: (await stat(path)).size, content: createReadStream(path) }
}

function reportLost(keys: string[], { skipLostFiles }: Options): void {
  const message = [
    `Files that the database names are missing or cut short (${keys.length} in all):`,
    ...keys.slice(0, LOST_FILES_NAMED).map((key) => `  ${key}`),
  ].join('\n')
  if (!skipLostFiles)
    throw new Error(
      `${message}\nCheck that --data and the S3 settings are the server's. If the files are gone for good, add --skip-lost-files.`,
    )
  console.error(message)
}

export async function backup(file: string, options: Options): Promise<void> {
  await checkReplaceable(file)
  await using database = await openExistingDatabase(options)
  using client = await openSession(database)
  const [disk, signal] = [await openDisk(options), stopSignal()]
  await mkdir(dirname(file), { recursive: true })
  await using drafts = await mkdtempDisposable(`${file}.unfinished-`)

  function dump(): Promise<Entry> {
    console.error('Dumping the database…')
    const { databaseUrl } = options
    return spool(
      databaseUrl ? dumpPostgres(databaseUrl, client, signal) : dumpEmbedded(client, signal),
      drafts.path,
    )
  }
  console.error('Copying the files…')
  const draft = join(drafts.path, 'archive')
  await writeArchive(
    draft,
    database.engine,
    snapshotOf({ client, disk, dump, onLost: (keys) => reportLost(keys, options), signal }),
  )

  await rename(draft, file)
  await using folder = await open(dirname(file))
  await folder.sync()
  console.log(`Wrote ${file} (${((await stat(file)).size / 1e6).toFixed(1)} MB).`)
}
