import fs from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, test, vi } from 'vitest'
import { openEmbedded } from './embedded.ts'
import { stampMode } from './meta.ts'
import { migrate } from './migrate.ts'

const folder = fs.mkdtempSync(join(tmpdir(), 'printmarket-'))
afterAll(() => fs.rmSync(folder, { recursive: true }))

test('every commit reaches the disk', async () => {
  await using database = await openEmbedded(folder)
  await database.pool.query('create table notes (body text)')
  using sync = vi.spyOn(fs, 'fsyncSync')
  for (let commit = 0; commit < 10; commit++)
    await database.pool.query(`insert into notes values ('kept')`)
  expect(sync.mock.calls.length).toBeGreaterThanOrEqual(10)
})

test('upkeep reclaims the space of old row versions, and takes a checkpoint', async () => {
  await using database = await openEmbedded(folder)
  const one = async (query: string) => Object.values((await database.pool.query(query)).rows[0])[0]
  const state = async () => [
    await one(`select pg_relation_size('churn')`),
    await one('select checkpoint_lsn from pg_control_checkpoint()'),
  ]
  await database.pool.query(
    'create table churn as select generate_series(1, 20000); delete from churn',
  )
  const [bytes, checkpoint] = await state()
  for (const job of database.upkeep) await job.run()
  expect(bytes).toBeGreaterThan(0)
  expect(await state()).toEqual([0, expect.not.stringContaining(String(checkpoint))])
})

test('a database of one mode does not open in the other', async () => {
  await using database = await openEmbedded(folder)
  await migrate(database.db)
  await stampMode(database.db, 'production')
  await expect(stampMode(database.db, 'demo')).rejects.toThrow('This is a production database')
})

test('a folder from another version of PostgreSQL is refused', async () => {
  const old = join(folder, 'old')
  fs.mkdirSync(join(old, 'database'), { recursive: true })
  fs.writeFileSync(join(old, 'database', 'PG_VERSION'), '17\n')
  await expect(openEmbedded(old)).rejects.toThrow('written by PostgreSQL 17')
})
