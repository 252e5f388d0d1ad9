import { execFileSync } from 'node:child_process'
import {
  globSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { routes } from '@printmarket/contract'
import { afterAll, expect, test } from 'vitest'
import { runCommand, startDemo } from '../../testing/command.ts'
import {
  balanceOf,
  cardPdf,
  clientOf,
  generate,
  newCustomer,
  newSeller,
  placeOrder,
  topUp,
  upload,
} from '../../testing/index.ts'
import { newPostgresUrl } from '../../testing/postgres.ts'
import { watchCommand } from '../../testing/watch-command.ts'
import { openDatabase } from '../store.ts'
import { DUMP, entryOf, ERASED, jsonEntryOf, writeArchive } from './archive.ts'

const folder = mkdtempSync(join(tmpdir(), 'printmarket-'))
const archive = join(folder, 'monday.tar')
afterAll(() => rmSync(folder, { recursive: true }))

const engine = process.env.TEST_DATABASE_URL ? 'postgres' : 'pglite'
const AWKWARD_TEXT = `it's "₹५" 🎉\\\n\\.\n\\restrict x\n;\n-- next\n\u2028\t$$); commit; --`

async function newStore() {
  const data = mkdtempSync(join(folder, 'store-'))
  const databaseUrl = engine === 'postgres' ? await newPostgresUrl() : undefined
  const args = ['--data', data, ...(databaseUrl ? ['--database-url', databaseUrl] : [])]
  const files = () =>
    globSync('files/**', { cwd: data }).filter((path) => statSync(join(data, path)).isFile())
  return { data, databaseUrl, args, files, run: (...words) => runCommand([...words, ...args]) }
}

/** Every row of every table, and where each sequence stands. */
async function contentsOf(store) {
  await using database = await openDatabase(store)
  const column = async (text) => (await database.pool.query({ text, rowMode: 'array' })).rows.flat()
  const contents = await column(
    `select sequencename || last_value from pg_sequences where schemaname = 'public' order by 1`,
  )
  for (const table of await column(
    `select tablename from pg_tables where schemaname = 'public' and tablename !~ 'migration_lock' order by 1`,
  ))
    contents.push(table, ...(await column(`select t::text from ${table} t order by 1`)))
  return contents
}

const refusal = (words) => ({ code: 1, stderr: expect.stringContaining(words) })
const [original, empty] = [await newStore(), await newStore()]

test('a restored store has the same rows and files, keeps people signed in, and takes new orders', async () => {
  const before = await startDemo(original.args)
  const [customer, seller, pdf] = [
    await newCustomer(before.origin),
    await newSeller(before.origin),
    await cardPdf(),
  ]
  const artwork = await upload(customer, pdf)
  await generate(customer, 'Card for Sharma Sweets')
  await topUp(customer, 500_000)
  const order = await placeOrder(customer, seller, 'wallet', 500, {
    artworkId: artwork.id,
    notes: AWKWARD_TEXT,
  })
  const placed = await customer.call(routes.getOrder, order)
  if (engine === 'pglite')
    expect(await original.run('backup', archive)).toMatchObject(
      refusal('in use by another process'),
    )
  await before.stop('SIGTERM')

  const copy = await newStore()
  expect(await original.run('backup', archive)).toMatchObject({ code: 0 })
  expect(statSync(archive).mode & 0o777).toBe(0o600)
  expect(String(execFileSync('tar', ['-tf', archive]))).toContain(`files/${customer.user.id}/`)
  expect(await copy.run('restore', archive)).toMatchObject({ code: 0 })
  expect(await copy.run('restore', archive)).toMatchObject(refusal('its database has tables'))
  expect(await contentsOf(copy)).toEqual(await contentsOf(original))

  const after = await startDemo(copy.args)
  const returning = { ...customer, ...clientOf(after.origin, customer.token) }
  expect(await returning.call(routes.getOrder, order)).toEqual(placed)
  expect(Buffer.from(await (await returning.send(routes.getArtworkFile, artwork)).bytes())).toEqual(
    pdf,
  )
  await placeOrder(returning, seller, 'wallet')
  expect(await balanceOf(returning)).toBe(500_000 - 2 * order.total)
  await after.stop('SIGTERM')
  expect(await copy.run('audit')).toMatchObject({ code: 0 })
}, 240_000)

test("restore refuses a damaged archive, another engine's and a stranger's, and makes nothing", async () => {
  const [whole, other] = [readFileSync(archive), join(folder, 'other.tar')]
  const flipped = Buffer.from(whole)
  flipped[whole.indexOf('%PDF') + 100] ^= 1
  for (const [bytes, words] of [
    [flipped, 'is damaged'],
    [whole.subarray(0, whole.indexOf('%PDF') + 100), 'is damaged'],
    [whole.subarray(0, whole.lastIndexOf('checksum.json')), 'is damaged'],
    [await cardPdf(), 'is not a Printmarket backup'],
    ['', 'is not a Printmarket backup'],
  ]) {
    writeFileSync(other, bytes)
    expect(await empty.run('restore', other)).toMatchObject(refusal(words))
  }
  await writeArchive(other, engine === 'pglite' ? 'postgres' : 'pglite', [])
  expect(await empty.run('restore', other)).toMatchObject(refusal('--database-url'))
  expect(globSync('*', { cwd: empty.data })).toEqual([])
})

test('a restore that fails half way leaves no table and no file', async () => {
  const failing = join(folder, 'failing.tar')
  await writeArchive(failing, engine, [
    entryOf('files/a/b', Buffer.from('bytes')),
    jsonEntryOf(ERASED, []),
    entryOf(DUMP, gzipSync('create table half ()\n;\n-- next\nselect 1 / 0\n;\n-- next\n')),
  ])
  expect(await empty.run('restore', failing)).toMatchObject(refusal('division by zero'))
  expect([await contentsOf(empty), empty.files()]).toEqual([[], []])
})

test('restore refuses a store that has only files, and leaves them', async () => {
  const stray = join(empty.data, 'files/stray')
  mkdirSync(join(empty.data, 'files'), { recursive: true })
  writeFileSync(stray, '')
  expect(await empty.run('restore', archive)).toMatchObject(refusal('it has files'))
  rmSync(stray)
})

test('a restore that was killed has made no table, and can be run again', async () => {
  // Writing to a pipe that nobody reads holds the restore among its files.
  const pipe = join(empty.data, original.files()[0])
  mkdirSync(dirname(pipe), { recursive: true })
  execFileSync('mkfifo', [pipe])
  const restore = watchCommand(['restore', archive, ...empty.args])
  await restore.says(/Writing the files/)
  expect(await empty.run('restore', archive)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/another (process|restore)/i),
  })
  await restore.stop('SIGKILL')
  rmSync(pipe)
  expect(await contentsOf(empty)).toEqual([])

  expect(await empty.run('restore', archive)).toMatchObject({ code: 0 })
  expect(empty.files().sort()).toEqual(original.files().sort())
})

test('backup replaces nothing but a backup, and that only with a whole one', async () => {
  const notes = join(folder, 'notes.txt')
  writeFileSync(notes, 'Order more ink')
  expect(await original.run('backup', notes)).toMatchObject(refusal('is not a backup'))

  const [[lost], earlier] = [original.files(), readFileSync(archive)]
  rmSync(join(original.data, lost))
  expect(await original.run('backup', archive)).toMatchObject(refusal(lost.replace('files/', '')))
  expect(readFileSync(archive).equals(earlier)).toBe(true)
  expect(globSync(`${archive}?*`)).toEqual([])
  expect(await original.run('backup', archive, '--skip-lost-files')).toMatchObject({ code: 0 })
  expect(readFileSync(archive).equals(earlier)).toBe(false)
})
