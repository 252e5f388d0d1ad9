import { routes } from '@printmarket/contract'
import { afterAll, expect, test } from 'vitest'
import { jobsOf } from '../jobs.ts'
import { connectPostgres } from '../platform/database/index.ts'
import { publish } from '../platform/events.ts'
import { runCommand } from '../testing/command.ts'
import {
  balanceOf,
  cardPdf,
  connect,
  moveThrough,
  placeOrder,
  tell,
  upload,
} from '../testing/index.ts'
import { newPostgresUrl } from '../testing/postgres.ts'
import { startProduction } from '../testing/production.ts'
import { startSeaweed } from '../testing/seaweed.ts'

const held = new AsyncDisposableStack()
afterAll(() => held.disposeAsync())
const DATABASE_URL = await newPostgresUrl()
const production = held.use(
  await startProduction({
    DATABASE_URL,
    ...held.use(await startSeaweed()).environment,
    COMMISSION_PERCENT: '10',
    PAYABLE_AFTER_DAYS: '0',
    METRICS_PORT: '0',
    LOG_LEVEL: 'debug',
  }),
)
const { razorpay, expo } = production
// Together and on an empty database, so that they race to set it up.
const servers = await Promise.all([production.serve(), production.serve()])
const [one, two] = servers
const { db, pool } = held.use(connectPostgres(DATABASE_URL))
const operator = (...args: string[]) => runCommand(args, production.environment)
const metricsOf = async ({ metricsUrl }) => (await fetch(metricsUrl)).text()

async function payAtGateway(customer, { paymentId: id }) {
  const { url } = await customer.call(routes.openPaymentPage, { id, body: {} })
  expect(razorpay.linkAt(url).callback_url).toMatch(/^https:\/\/print\.example\//)
  return razorpay.pay(url)
}

async function runsOf(job: string) {
  const pattern = new RegExp(`job_runs_total{name="${job}",outcome="succeeded"} (\\d+)`)
  const texts = await Promise.all(servers.map(metricsOf))
  return texts.reduce((runs, text) => runs + Number(pattern.exec(text)?.[1] ?? 0), 0)
}

/** Both processes hear each wake, and each of them queues the job and tries to take it. */
async function runEveryJobThrice() {
  for (let round = 0; round < 3; round++) {
    await Promise.all(
      jobsOf({}).map(async ({ name }) => {
        const before = await runsOf(name)
        await publish(db, { kind: 'wake', job: name })
        await expect.poll(() => runsOf(name)).toBeGreaterThan(before)
      }),
    )
  }
}

test('two processes, asked in turn, carry an order from sign-in to a recorded payout', async () => {
  expect([one.origin, two.origin]).toEqual([
    expect.stringMatching(/^https:/),
    expect.stringMatching(/^https:/),
  ])
  const customer = await production.newCustomer(one, two)
  const seller = await production.newSeller(two, one)
  using shopSocket = await connect(seller)
  const card = await cardPdf()
  const { id: artworkId } = await upload(customer, card)
  const order = await placeOrder(customer, seller, 'online', 500, { artworkId })

  const hooks = await payAtGateway(customer, order)
  const answers = await Promise.all(servers.map(({ origin }) => razorpay.deliver(origin, ...hooks)))
  expect(new Set(answers.flat())).toEqual(new Set([204]))
  await expect.poll(() => shopSocket.heard).toMatchObject([{ orderId: order.id, status: 'placed' }])
  for (const _ of servers) {
    const download = await seller.send(routes.getArtworkFile, { id: artworkId })
    expect(card.equals(await download.bytes())).toBe(true)
  }
  await moveThrough(seller, order, 'accepted', 'printing', 'ready', 'shipped', 'delivered')
  expect(await seller.call(routes.getEarnings)).toMatchObject({ payable: 45_000, paid: 0 })

  expect((await operator('payouts', 'due')).stdout).toContain(seller.shop.id)
  const payout = [
    'payouts',
    'record',
    seller.shop.id,
    '--amount',
    '450',
    '--reference',
    'UTR000000001',
  ]
  expect(await Promise.all([operator(...payout), operator(...payout)])).toMatchObject([
    { code: 0 },
    { code: 0 },
  ])
  expect(await seller.call(routes.getEarnings)).toMatchObject({ payable: 0, paid: 45_000 })
  expect(await balanceOf(customer)).toBe(0)
  expect(await operator('audit')).toMatchObject({ code: 0 })
})

test('however often the two run the jobs, a payment, a refund, an expiry and a push each happen once', async () => {
  const customer = await production.newCustomer(one, two)
  const seller = await production.newSeller(two, one)
  const token = 'ExpoPushToken[shop]'
  await seller.call(routes.registerPushToken, { body: { token } })
  const paid = await placeOrder(customer, seller, 'online', 500)
  const unpaid = await placeOrder(customer, seller, 'online', 300)

  // No webhook is sent, so only the job that asks the gateway can learn of this.
  await payAtGateway(customer, paid)
  await pool.query('update payments set check_at = now() where id = $1', [paid.paymentId])
  await runEveryJobThrice()
  expect(await seller.call(routes.getOrder, { id: paid.id })).toMatchObject({
    paymentStatus: 'paid',
  })
  expect(expo.taken).toMatchObject([{ to: token, data: { id: paid.id } }])

  await pool.query('update orders set expires_at = now() where id = $1', [paid.id])
  await pool.query('update checkouts set expires_at = now() where payment_id = $1', [
    unpaid.paymentId,
  ])
  await runEveryJobThrice()
  for (const { id } of [paid, unpaid]) {
    const { events } = await customer.call(routes.getOrder, { id })
    expect(events.map(({ status }) => status)).toEqual(['placed', 'cancelled'])
  }
  expect(await customer.call(routes.getWallet)).toMatchObject({ balance: 50_000, items: [{}] })
  expect((await customer.call(routes.getCart)).groups).toMatchObject([{ items: [{ qty: 300 }] }])
  expect(await operator('audit')).toMatchObject({ code: 0 })
  expect([...one.log, ...two.log].join()).not.toMatch(/"level":"(warn|error)"/)
})

test('metrics are on a port of their own, and name no record', async () => {
  const customer = await production.newCustomer(one)
  await customer.send(routes.getOrder, { id: 'some-order' })
  const metrics = await metricsOf(one)
  expect(metrics).toContain('_count{method="GET",route="/api/v1/orders/:id",status="404"} 1')
  expect(metrics).not.toContain('some-order')
  expect((await fetch(`${one.origin}/metrics`)).status).toBe(404)
})

test('the log is JSON with no token, coordinate or message, even when the database quotes one', async () => {
  const customer = await production.newCustomer(one)
  const thread = await customer.call(routes.openThread, { body: { type: 'support' } })
  await customer.call(routes.listSellers, { query: { lat: 21.14321, lng: 79.08765 } })
  for (const rule of [`text <> 'A secret'`, 'text::integer > 0']) {
    await pool.query(`alter table messages add constraint broken check (${rule}) not valid`)
    await expect(tell(customer, thread, 'A secret')).rejects.toMatchObject({ status: 500 })
    await pool.query('alter table messages drop constraint broken')
  }
  const failures = () =>
    one.log.map((line) => JSON.parse(line)).filter(({ level }) => level === 'error')
  await expect
    .poll(failures)
    .toMatchObject([
      { route: '/api/v1/threads/:id/messages', err: { code: '23514', constraint: 'broken' } },
      { err: { code: '22P02', stack: expect.stringContaining('send-message.ts') } },
    ])
  expect(one.log.join()).toContain('"route":"/api/v1/sellers"')
  expect(one.log.join()).not.toMatch(/secret|21\.14|79\.08|pm_|eyJ/)
})

test('a change to the catalogue reaches both processes, also if it came while they were not listening', async () => {
  const customer = await production.newCustomer(one, two)
  const names = () =>
    Promise.all(
      servers.map(async () => (await customer.call(routes.getProduct, { id: 'flyer' })).name),
    )
  await pool.query(`update products set name = 'Leaflet' where id = 'flyer'`)
  await publish(db, { kind: 'catalogue' })
  await expect.poll(names).toEqual(['Leaflet', 'Leaflet'])

  await pool.query(`update products set name = 'Handbill' where id = 'flyer'`)
  await pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen%'`,
  )
  await expect.poll(names).toEqual(['Handbill', 'Handbill'])
})
