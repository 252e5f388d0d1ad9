import { globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { routes } from '@printmarket/contract'
import { sum } from '@printmarket/domain'
import { expect, test } from 'vitest'
import { keyOf } from '../../features/files/index.ts'
import { connectPostgres } from '../../platform/database/index.ts'
import { runCommand } from '../../testing/command.ts'
import { balanceOf, cardPdf, clientOf, placeOrder, upload } from '../../testing/index.ts'
import { newPostgresUrl } from '../../testing/postgres.ts'
import { startProduction } from '../../testing/production.ts'
import { startSeaweed } from '../../testing/seaweed.ts'

const TOP_UP = 1_000_000

const newProduction = async (settings = {}) =>
  startProduction({ DATABASE_URL: await newPostgresUrl(), ...settings })

test('a backup of a busy server on S3 restores, to S3 and from there to disk, with the same orders, balances and files', async () => {
  await using s3 = await startSeaweed()
  await using live = await newProduction({
    ...s3.environment,
    TOP_UPS: 'on',
    RATE_LIMIT_PER_MINUTE: '100000',
  })
  const server = await live.serve()
  const [customer, seller] = [await live.newCustomer(server), await live.newSeller(server)]
  const { payment } = await customer.call(routes.topUpWallet, {
    body: { amount: TOP_UP },
    idempotencyKey: crypto.randomUUID(),
  })
  live.razorpay.pay((await customer.call(routes.openPaymentPage, { ...payment, body: {} })).url)
  await customer.call(routes.confirmPayment, { ...payment, body: {} })
  const pdf = await cardPdf()

  const placed = []
  async function order() {
    const artwork = await upload(customer, pdf)
    placed.push({
      artwork,
      order: await placeOrder(customer, seller, 'wallet', 1, { artworkId: artwork.id }),
    })
  }
  async function comeAndGo() {
    const visitor = await live.newCustomer(server)
    await upload(visitor, pdf)
    await visitor.call(routes.deleteAccount, { body: { confirmation: 'DELETE' } })
  }
  const done = new AbortController()
  const load = [order, comeAndGo].map(async (work) => {
    while (!done.signal.aborted) await work()
  })
  await expect.poll(() => placed.length, { timeout: 60_000 }).toBeGreaterThan(5)
  const [archive, placedBefore] = [join(live.folder, 'busy.tar'), placed.length]
  const backup = await runCommand(['backup', archive], live.environment)
  done.abort()
  await Promise.all(load)
  expect(backup).toMatchObject({ code: 0 })
  expect(placed.length).toBeGreaterThan(placedBefore)
  expect(
    await runCommand(['restore', archive], {
      ...live.environment,
      DATABASE_URL: await newPostgresUrl(),
    }),
  ).toMatchObject({ code: 1, stderr: expect.stringContaining('it has files') })

  await using newS3 = await startSeaweed()
  const onS3 = { DATABASE_URL: await newPostgresUrl(), ...newS3.environment }
  await using onDisk = await newProduction()
  expect(await runCommand(['restore', archive], onS3)).toMatchObject({ code: 0 })
  expect(await runCommand(['backup', archive], onS3)).toMatchObject({ code: 0 })
  expect(await runCommand(['restore', archive], onDisk.environment)).toMatchObject({ code: 0 })
  expect(await runCommand(['audit'], onDisk.environment)).toMatchObject({ code: 0 })

  await using restored = connectPostgres(onDisk.environment.DATABASE_URL)
  const files = await restored.db.selectFrom('files').selectAll().execute()
  expect(globSync('*/*', { cwd: join(onDisk.folder, 'files') }).sort()).toEqual(
    files.map(keyOf).sort(),
  )
  const orders = await restored.db.selectFrom('orders').select('id').execute()
  expect(orders.length).toBeGreaterThanOrEqual(placedBefore)

  const kept = placed.slice(0, orders.length)
  const returning = clientOf((await onDisk.serve()).origin, customer.token)
  expect(await balanceOf(returning)).toBe(TOP_UP - sum(kept.map(({ order }) => order.total)))
  for (const { order, artwork } of kept) {
    expect(await returning.call(routes.getOrder, order)).toEqual(
      await customer.call(routes.getOrder, order),
    )
    expect(pdf.equals(await (await returning.send(routes.getArtworkFile, artwork)).bytes())).toBe(
      true,
    )
  }
}, 300_000)

test('pg_dump gets no password on its command line, and when it fails or is missing there is no archive', async () => {
  await using live = await newProduction()
  await (await live.serve()).stop('SIGTERM')
  const [tools, archive] = [join(live.folder, 'tools'), join(live.folder, 'none.tar')]
  const backup = () => runCommand(['backup', archive], { ...live.environment, PATH: tools })
  expect(await backup()).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('install postgresql-client'),
  })

  mkdirSync(tools)
  const script =
    '#!/bin/sh\necho "$@" > "$0.args"; echo "half a dump"; echo "disk on fire" >&2; exit 1'
  writeFileSync(join(tools, 'pg_dump'), script, { mode: 0o700 })
  expect(await backup()).toMatchObject({ code: 1, stderr: expect.stringContaining('disk on fire') })
  const args = readFileSync(join(tools, 'pg_dump.args'), 'utf8')
  expect(args).toContain('--snapshot')
  expect(args).not.toContain(new URL(live.environment.DATABASE_URL).password || 'postgres:')
  expect(globSync(`${archive}*`)).toEqual([])
})
