import { mkdtempDisposableSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { expect, test, vi } from 'vitest'
import { connectPostgres } from '../../platform/database/index.ts'
import { localDisk } from '../../platform/disk.ts'
import { newPostgresUrl } from '../../testing/postgres.ts'
import { DUMP, ERASED, jsonEntryOf } from './archive.ts'
import { openSession } from './session.ts'
import { snapshotOf } from './snapshot.ts'

test('files that are written and erased at the worst moments leave the dump naming only files in the archive', async () => {
  using folder = mkdtempDisposableSync(join(tmpdir(), 'printmarket-'))
  await using database = connectPostgres(await newPostgresUrl())
  const [server, disk] = [database.pool, localDisk(folder.path)]
  await server.query('create table files (id text collate "C", owner_id text, bytes int)')
  async function write(id) {
    await disk.put(`asha/${id}`, id)
    await server.query(`insert into files values ($1, 'asha', 1)`, [id])
  }
  async function erase(id) {
    await server.query('delete from files where id = $1', [id])
    await disk.delete(`asha/${id}`)
  }

  await Promise.all([write('a'), write('b'), write('c')])
  const justBeforeReading = {
    // In the first round.
    c: () => [erase('c'), write('d')],
    // Under a snapshot that names d, and after b was copied.
    d: () => [erase('d'), erase('b'), write('e')],
    // Under the last snapshot, which names a and not f.
    e: () => [erase('a'), write('f')],
  }
  vi.spyOn(disk, 'getBytes').mockImplementation(async (key) => {
    await Promise.all(justBeforeReading[key.at(-1)]?.() ?? [])
    return localDisk(folder.path).getBytes(key)
  })

  using client = await openSession(database)
  const dump = async () =>
    jsonEntryOf(DUMP, (await client.query('select id from files order by id')).rows)
  const [onLost, entries] = [vi.fn(), {}]
  const { signal } = new AbortController()
  for await (const { name, content } of snapshotOf({ client, disk, dump, onLost, signal }))
    entries[name] = await text(content)

  expect(entries).toEqual({
    'files/asha/a': 'a',
    'files/asha/b': 'b',
    'files/asha/e': 'e',
    [ERASED]: '["asha/b"]',
    [DUMP]: '[{"id":"a"},{"id":"e"}]',
  })
  expect(onLost).not.toHaveBeenCalled()
})
