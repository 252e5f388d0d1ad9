import assert from 'node:assert/strict'
import { join } from 'node:path'
import { routes } from '@printmarket/contract'
import { cardPdf, clientOf, upload } from '../apps/server/src/testing/index.ts'
import { startPostgres } from '../scripts/system/postgres.ts'
import { until } from './persist.ts'
import { demoSite, productionSite } from './site.ts'
import { mountSmallDisk, type SmallDisk } from './small-disk.ts'
import type { Tally } from './tally.ts'
import { type Options, type Stage, trial } from './trial.ts'

const card = await cardPdf()

/** An upload is refused while there is no room, and comes back whole once there is. */
async function fillFiles({ network, chats, progress }: Stage, disk: SmallDisk): Promise<void> {
  const client = clientOf(network.origin, chats[0]?.customer.token)
  {
    await using _full = await disk.fill()
    await assert.rejects(upload(client, card), { code: 'try_again' })
    assert.deepEqual((await client.call(routes.listArtworks)).items, [])
    await progress(50)
  }
  const download = await client.send(routes.getArtworkFile, await upload(client, card))
  assert(card.equals(await download.bytes()))
}

/** Tables have room in their last pages, so it takes some writes before any is refused. */
async function fillDatabase(
  { tally }: Stage,
  disk: SmallDisk,
  refusals: number,
  meanwhile?: () => Promise<void>,
): Promise<void> {
  await using _full = await disk.fill()
  await meanwhile?.()
  const goal = tally.of('refusals with 503') + refusals
  await until('writes to be refused', () => tally.of('refusals with 503') >= goal)
}

export async function fullDiskOnPostgres({ seed, long }: Options): Promise<Tally> {
  using forFiles = mountSmallDisk()
  using forDatabase = mountSmallDisk()
  using postgres = await startPostgres({ keepIn: join(forDatabase.path, 'postgres'), settings: {} })
  await using site = await productionSite(postgres, forFiles.path)
  return await trial(site, seed, async (stage) => {
    await stage.progress(50)
    await fillFiles(stage, forFiles)
    await fillDatabase(stage, forDatabase, long ? 300 : 40)
    await stage.progress(100)
    // Opened first: a full disk can refuse a new connection.
    await using database = await site.open()
    // With no room for a checkpoint, which it takes every five minutes, PostgreSQL itself stops.
    await fillDatabase(stage, forDatabase, 40, () =>
      assert.rejects(database.pool.query('checkpoint')),
    )
    // As its service manager would. Our server is left alone.
    await postgres.restart('immediate')
    await stage.progress(100)
  })
}

export async function fullDiskEmbedded({ seed, long }: Options): Promise<Tally> {
  using disk = mountSmallDisk()
  await using site = await demoSite(disk.path)
  return await trial(site, seed, async (stage) => {
    await stage.progress(50)
    await fillDatabase(stage, disk, long ? 300 : 40)
    await stage.progress(100)
  })
}
