import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { routes } from '@printmarket/contract'
import { distanceM } from '@printmarket/domain'
import { afterAll, expect, test } from 'vitest'
import { openEmbedded } from '../platform/database/embedded.ts'
import { runCommand, startDemo } from '../testing/command.ts'
import {
  balanceOf,
  clientOf,
  creditsOf,
  newCustomer,
  newSeller,
  placeOrder,
  signIn,
  startGenerating,
  topUp,
} from '../testing/index.ts'

const data = mkdtempSync(join(tmpdir(), 'printmarket-'))
afterAll(() => rmSync(data, { recursive: true }))

async function query(statement: string) {
  await using database = await openEmbedded(data)
  return Object.values((await database.pool.query(statement)).rows[0] ?? {})[0]
}

test('a new demo has its samples, keeps a second process out, and loses nothing to kill -9', async () => {
  const first = await startDemo(['--data', data])
  const { items: accounts } = await clientOf(first.origin).call(routes.listDemoAccounts)
  expect(accounts.filter((account) => account.shop)).toHaveLength(30)
  const shop = await (await signIn(first.origin, 'demo-seller')).call(routes.getOwnShop)
  const { items: addresses } = await (
    await signIn(first.origin, 'demo-customer')
  ).call(routes.listAddresses)
  expect(addresses.map((address) => distanceM(address, shop))).toEqual([3000, 15_000])
  expect(
    (await (await signIn(first.origin, 'demo-support')).call(routes.getProfile)).roles,
  ).toEqual(['support'])

  expect(await runCommand(['demo', '--port', '0', '--data', data])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('in use by another process'),
  })

  const customer = await newCustomer(first.origin)
  await topUp(customer, 70_000)
  await first.stop('SIGKILL')
  const second = await startDemo(['--data', data])
  expect(await balanceOf(clientOf(second.origin, customer.token))).toBe(70_000)
  expect((await clientOf(second.origin).call(routes.listDemoAccounts)).items).toEqual(accounts)
  expect(await second.stop('SIGTERM')).toBe(0)
}, 180_000)

test('the demo applies a deadline that passed while it was stopped', async () => {
  const before = await startDemo(['--data', data])
  const customer = await newCustomer(before.origin)
  const order = await placeOrder(customer, await newSeller(before.origin), 'online')
  await before.stop('SIGINT')
  await query('update checkouts set expires_at = now()')
  const after = clientOf((await startDemo(['--data', data])).origin, customer.token)
  await expect
    .poll(() => after.call(routes.getOrder, order), { timeout: 45_000 })
    .toMatchObject({ status: 'cancelled' })
}, 180_000)

test('killing the server in the middle of a design job loses no credit', async () => {
  const before = await startDemo(['--data', data])
  const person = await newCustomer(before.origin)
  // The job is still waiting for the first worker to start.
  const job = await startGenerating(person, 'Card for Sharma Sweets')
  await before.stop('SIGKILL')
  await query(`update design_jobs set created_at = created_at - interval '90 seconds'`)
  const after = clientOf((await startDemo(['--data', data])).origin, person.token)
  await expect.poll(() => creditsOf(after), { timeout: 45_000 }).toBe(8)
  expect(await after.call(routes.getDesignJob, job)).toMatchObject({ status: 'failed' })
}, 180_000)

test('design writes four concepts and a refinement, and names what it cannot do', async () => {
  const out = join(data, 'designs')
  const design = (product, ...more) =>
    runCommand([
      'design',
      '--product',
      product,
      '--prompt',
      'Card for Sharma Sweets, 9876543210',
      '--out',
      out,
      ...more,
    ])
  expect(await design('mug')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('visiting-card'),
  })
  expect(await design('visiting-card', '--refine', 'hmm')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('did not understand'),
  })
  expect(await design('visiting-card', '--refine', 'another layout')).toMatchObject({ code: 0 })

  const names = ['concept-1', 'concept-2', 'concept-3', 'concept-4', 'refined']
  expect(readdirSync(out)).toEqual(
    names.flatMap((name) => [`${name}.json`, `${name}.pdf`, `${name}.png`]),
  )
  const [first, , , , refined] = names.map((name) =>
    JSON.parse(readFileSync(join(out, `${name}.json`), 'utf8')),
  )
  expect(first.texts).toContain('Sharma Sweets')
  expect(refined.template).not.toBe(first.template)
})

test('support grants and revokes the role, and names an id that it cannot find', async () => {
  const id = await query(`select id from users where google_sub = 'demo-customer'`)
  const roles = () => query(`select roles from users where id = '${String(id)}'`)
  expect(await runCommand(['support', 'grant', id, '--data', data])).toMatchObject({ code: 0 })
  expect(await roles()).toEqual(['customer', 'support'])
  await runCommand(['support', 'revoke', id, '--data', data])
  expect(await roles()).toEqual(['customer'])
  expect(await runCommand(['support', 'grant', 'nobody', '--data', data])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no account'),
  })
})

test('audit exits 0 on a sound store, and 1 on a damaged ledger or a folder with no store', async () => {
  expect(await runCommand(['audit', '--data', data])).toMatchObject({
    code: 0,
    stdout: expect.not.stringContaining('BROKEN'),
  })
  await query(`insert into ledger_entries values ('commission', 1, 5)`)
  expect(await runCommand(['audit', '--data', data])).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('BROKEN  The ledger sums to zero: off by 5'),
  })
  expect(await runCommand(['audit', '--data', join(data, 'typo')])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no store'),
  })
})

test('every wrong setting is named at once', async () => {
  const { code, stderr } = await runCommand(['demo', '--data', data], {
    COMMISSION_PERCENT: 'lots',
    COURIER_BASE_RUPEES: '-5',
  })
  expect([code, stderr]).toEqual([
    1,
    expect.stringMatching(/COURIER_BASE_RUPEES.*\n.*COMMISSION_PERCENT/),
  ])
})
