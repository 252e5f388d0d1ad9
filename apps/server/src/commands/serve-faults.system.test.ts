import { closeCodes, routes } from '@printmarket/contract'
import { afterAll, expect, test } from 'vitest'
import { connectPostgres } from '../platform/database/index.ts'
import { runCommand } from '../testing/command.ts'
import {
  addToCart,
  cardPdf,
  checkOut,
  checkoutOf,
  clientOf,
  connect,
  upload,
} from '../testing/index.ts'
import { startLink } from '../testing/link.ts'
import { newPostgresUrl } from '../testing/postgres.ts'
import { startProduction } from '../testing/production.ts'
import { startSeaweed } from '../testing/seaweed.ts'

const held = new AsyncDisposableStack()
afterAll(() => held.disposeAsync())
const DATABASE_URL = await newPostgresUrl()
const s3 = held.use(await startSeaweed())
const production = held.use(
  await startProduction({ DATABASE_URL, ...s3.environment, RATE_LIMIT_PER_MINUTE: '100000' }),
)
const toDatabase = held.use(await startLink(DATABASE_URL))
const toS3 = held.use(await startLink(s3.environment.S3_ENDPOINT))
const server = await production.serve({
  DATABASE_URL: toDatabase.url,
  S3_ENDPOINT: toS3.url,
  STORE_TIMEOUT_SECONDS: '5',
})
const { pool } = held.use(connectPostgres(DATABASE_URL))
const seller = await production.newSeller(server)

const tryAgain = { code: 'try_again', status: 503 }
const patiently = { timeout: 60_000 }
const statusOf = async (path: string) => (await fetch(server.origin + path)).status

/** Until it is disposed of, whatever uses the table waits. */
async function lock(table: string) {
  const client = await pool.connect()
  await client.query(`begin; lock table ${table}`)
  return { [Symbol.dispose]: () => client.release(true) }
}

async function readyToOrder() {
  const customer = await production.newCustomer(server)
  await addToCart(customer, seller, 500)
  const body = await checkoutOf(customer, 'offline')
  return { customer, order: () => checkOut(customer, body, 'one key') }
}

/** Every connection in the pool has been tried, and is sound. */
async function recovered() {
  const statuses = await Promise.all(
    Array.from({ length: 30 }, async () => (await seller.send(routes.getWallet)).status),
  )
  expect(statuses).not.toContain(500)
  return statuses.every((status) => status === 200)
}

test.each(['down', 'silent'])(
  'with the database %s in the middle of a checkout, the customer tries again and has one order',
  async (state) => {
    const { customer, order } = await readyToOrder()
    let first
    {
      using _ = await lock('checkouts')
      first = order().catch((error) => error)
      const halfWay = `select from pg_stat_activity where datname = current_database() and wait_event = 'relation' and backend_xid is not null`
      await expect.poll(async () => (await pool.query(halfWay)).rowCount).toBe(1)
      toDatabase.set(state)
    }
    const during = await Promise.all([first, statusOf('/health'), statusOf('/health/live')])
    expect(during).toMatchObject([tryAgain, 503, 200])

    toDatabase.set('up')
    await expect.poll(recovered, patiently).toBe(true)
    expect((await customer.call(routes.listOrders)).items).toEqual([])
    await order()
    expect((await customer.call(routes.listOrders)).items).toHaveLength(1)
  },
)

test('sockets are closed while the database is down, and welcome again after', async () => {
  const listener = await connect(seller)
  toDatabase.set('down')
  expect(await listener.closed).toBe(closeCodes.reconnect)
  expect(await (await connect(seller)).closed).toBe(closeCodes.reconnect)
  toDatabase.set('up')
  await expect.poll(async () => (await connect(seller)).answer).toEqual({ type: 'ready' })
})

test('with the database’s disk full, a checkout is refused whole, and reading goes on', async () => {
  const { customer, order } = await readyToOrder()
  await pool.query(`
    create function no_space() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_space after insert on orders execute function no_space()`)
  await expect(order()).rejects.toMatchObject(tryAgain)
  expect((await customer.call(routes.getCart)).groups).toHaveLength(1)
  await pool.query('drop function no_space cascade')
  expect((await order()).orders).toHaveLength(1)
})

test.each(['down', 'silent'])(
  'with S3 %s, files ask for a retry and the rest goes on',
  async (state) => {
    const [customer, card] = [await production.newCustomer(server), await cardPdf()]
    const { id } = await upload(customer, card)
    toS3.set(state)
    const during = await Promise.allSettled([
      upload(customer, card),
      customer.call(routes.getArtworkFile, { id }),
    ])
    expect(during).toMatchObject([{ reason: tryAgain }, { reason: tryAgain }])
    expect((await customer.call(routes.listArtworks)).items).toMatchObject([{ id }])
    expect(await statusOf('/health')).toBe(200)
    toS3.set('up')
    const download = await customer.send(routes.getArtworkFile, await upload(customer, card))
    expect(card.equals(await download.bytes())).toBe(true)
  },
)

test('a design that cannot be stored costs no credits', async () => {
  const customer = await production.newCustomer(server)
  const before = await customer.call(routes.getSubscription)
  toS3.set('down')
  const body = { productId: 'visiting-card', prompt: 'Asha Sweets, 98765 43210' }
  const { id } = await customer.call(routes.generateDesigns, { body, idempotencyKey: 'key' })
  await expect
    .poll(() => customer.call(routes.getDesignJob, { id }), patiently)
    .toMatchObject({ status: 'failed' })
  toS3.set('up')
  expect(await customer.call(routes.getSubscription)).toEqual(before)
})

test('without Google’s keys, a sign-in asks for a retry and nobody is signed out', async () => {
  using toGoogle = await startLink(production.google.environment.GOOGLE_KEYS_URL)
  const { origin, stop } = await production.serve({ GOOGLE_KEYS_URL: toGoogle.url })
  const newcomer = clientOf(origin, await production.google.idToken('newcomer'))
  for (const state of ['silent', 'down']) {
    toGoogle.set(state)
    await expect(newcomer.call(routes.createSession)).rejects.toMatchObject(tryAgain)
    expect((await clientOf(origin, seller.token).send(routes.getWallet)).status).toBe(200)
  }
  toGoogle.set('up')
  expect(await newcomer.call(routes.createSession)).toMatchObject({ user: null })
  await stop('SIGTERM')
})

test('more requests than it can hold are refused at once, and those that it took are answered', async () => {
  const { origin, stop } = await production.serve({ STORE_TIMEOUT_SECONDS: '120' })
  const client = clientOf(origin, seller.token)
  const codes: string[] = []
  const requests = []
  {
    using _ = await lock('sessions')
    for (let count = 0; count < 1100; count++) {
      const code = client.call(routes.getProfile).then(
        () => 'ok',
        (error) => error.code,
      )
      requests.push(code.then((known) => codes.push(known)))
    }
    await expect.poll(() => codes, patiently).toEqual(Array(100).fill('try_again'))
  }
  await Promise.all(requests)
  expect(codes.slice(100)).toEqual(Array(1000).fill('ok'))
  await stop('SIGTERM')
})

test('after all that, no request has failed, and the books are sound', async () => {
  const messages = new Set(server.log.map((line) => JSON.parse(line).msg))
  expect(messages).toContain('outage')
  expect(messages).not.toContain('request failed')
  expect(await runCommand(['audit'], production.environment)).toMatchObject({ code: 0 })
  expect(await server.stop('SIGTERM')).toBe(0)
})
