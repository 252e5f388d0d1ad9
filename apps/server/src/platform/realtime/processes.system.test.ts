import { mkdtempDisposableSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { closeCodes, routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { runCommand, startDemo } from '../../testing/command.ts'
import { connect, newCustomer, newSeller, tell } from '../../testing/index.ts'
import { newPostgresUrl } from '../../testing/server.ts'
import { connectPostgres } from '../database/index.ts'

const patiently = { timeout: 20_000 }

test('a message sent through one process reaches a socket on another, also after the database drops them', async () => {
  using data = mkdtempDisposableSync(join(tmpdir(), 'printmarket-'))
  const url = await newPostgresUrl()
  const store = ['--data', data.path, '--database-url', url]
  const [one, two] = [await startDemo(store), await startDemo(store)]
  const [customer, seller] = [await newCustomer(one.origin), await newSeller(two.origin)]
  const thread = await customer.call(routes.openThread, {
    body: { type: 'seller', sellerId: seller.shop.id },
  })
  let listener = await connect(seller)
  await tell(customer, thread, 'Before')
  await expect.poll(() => listener.heard, patiently).toMatchObject([{ text: 'Before' }])

  await using admin = connectPostgres(url)
  await admin.pool.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  )
  expect(await listener.closed).toBe(closeCodes.reconnect)
  await expect
    .poll(async () => (listener = await connect(seller)).answer, patiently)
    .toEqual({ type: 'ready' })
  await tell(customer, thread, 'After')
  await expect.poll(() => listener.heard, patiently).toMatchObject([{ text: 'After', seq: 2 }])

  expect(await runCommand(['support', 'grant', seller.user.id, ...store])).toMatchObject({
    code: 0,
  })
  await tell(
    customer,
    await customer.call(routes.openThread, { body: { type: 'support' } }),
    'Help',
  )
  await expect.poll(() => listener.heard.at(-1), patiently).toMatchObject({ text: 'Help' })
  expect([await one.stop('SIGTERM'), await two.stop('SIGTERM')]).toEqual([0, 0])
}, 120_000)
