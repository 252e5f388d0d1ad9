import { API_PREFIX, pathOf, type Route, routes } from '@printmarket/contract'
import { afterAll, expect, test } from 'vitest'
import { connectPostgres } from '../platform/database/index.ts'
import { startFakeGoogle } from '../testing/fake-google.ts'
import { signedHook } from '../testing/fake-razorpay.ts'
import { clientOf, connect, placeOrder } from '../testing/index.ts'
import { newPostgresUrl } from '../testing/postgres.ts'
import { startProduction } from '../testing/production.ts'
import { startServer } from '../testing/server.ts'
import { prepareStore } from './prepare-store.ts'

const DATABASE_URL = await newPostgresUrl()
const production = await startProduction({ DATABASE_URL, TOP_UPS: 'on' })
afterAll(() => production[Symbol.asyncDispose]())
const server = await production.serve()
const demo = await startServer()
const all = Object.values<Route>(routes)
const isDemos = ({ path }: Route) => path.startsWith('/demo/')

test('production serves the declared routes but the demo’s, and six of them without a token', async () => {
  const { paths } = await (await fetch(`${server.origin}/api/docs/json`)).json()
  expect(new Set(Object.keys(paths))).toEqual(
    new Set(
      all
        .filter((route) => !isDemos(route))
        .map(({ path }) => API_PREFIX + path.replace(':id', '{id}')),
    ),
  )
  const open = []
  for (const route of all) {
    const response = await fetch(server.origin + pathOf(route, { id: 'any' }), {
      method: route.method,
      redirect: 'manual',
    })
    await response.arrayBuffer()
    if (isDemos(route)) expect(response.status).toBe(404)
    else if (response.status !== 401) open.push(route.path)
  }
  expect(open.sort()).toEqual([
    '/config',
    '/payments/:id/return',
    '/payments/webhook',
    '/products/:id/picture',
    '/shops/:id',
    '/shops/:id/reviews',
  ])
})

test('only a token that Google signed signs anybody in', async () => {
  await using impostor = await startFakeGoogle()
  const { idToken } = await clientOf(demo.origin).call(routes.issueDemoIdToken, {
    body: { sub: 'demo-support' },
  })
  for (const token of [idToken, await impostor.idToken('someone'), 'pm_made-up']) {
    const client = clientOf(server.origin, token)
    await expect(client.call(routes.createSession)).rejects.toMatchObject({ code: 'signed_out' })
    expect((await connect(client)).answer).toMatchObject({ code: 'signed_out' })
  }
})

test('no route makes money or a plan on a customer’s word, and the gateway’s word does', async () => {
  const [customer, seller] = [
    await production.newCustomer(server),
    await production.newSeller(server),
  ]
  const claim = {
    outcome: 'succeeded',
    amount: 50_000,
    reason: 'Mine',
    plan: 'pro',
    nextPlan: 'pro',
    role: 'support',
  }
  const online = { body: { ...claim, paymentMethod: 'online' }, idempotencyKey: 'first' }
  const order = await placeOrder(customer, seller, 'online')
  const payments = [
    order.paymentId,
    (await customer.call(routes.topUpWallet, online)).payment.id,
    (await customer.call(routes.purchasePlan, online)).payment.id,
  ]
  const pages = await Promise.all(
    payments.map((id) => customer.call(routes.openPaymentPage, { id, body: {} })),
  )
  const thread = await customer.call(routes.openThread, { body: { type: 'support' } })

  for (const route of all.filter((each) => each.method !== 'GET' && each !== routes.endSession)) {
    for (const id of [...payments, order.id, thread.id]) {
      const request = { id, body: { ...claim, paymentMethod: 'wallet' }, idempotencyKey: id }
      for (const person of [customer, seller])
        await (await person.send(route, request)).arrayBuffer()
    }
  }
  for (const { url } of pages) {
    const { pathname, search } = new URL(production.razorpay.returnUrl(url))
    await fetch(server.origin + pathname + search.replace('created', 'paid'), {
      redirect: 'manual',
    })
    const failed = production.razorpay.pay(url, { status: 'failed' })
    const forged = failed.map(({ body }) =>
      signedHook(body.replaceAll('failed', 'captured'), 'a guess'),
    )
    expect(
      Math.min(...(await production.razorpay.deliver(server.origin, ...forged))),
    ).toBeGreaterThanOrEqual(400)
  }

  await using database = connectPostgres(DATABASE_URL)
  const holdings = async () => ({
    transfers: (await database.pool.query('select from ledger_transfers')).rowCount,
    plan: (await customer.call(routes.getSubscription)).plan,
    balance: (await customer.call(routes.getWallet)).balance,
    shopOrders: (await seller.call(routes.listOrders, { query: { as: 'seller' } })).items.length,
  })
  expect(await holdings()).toEqual({ transfers: 0, plan: 'free', balance: 0, shopOrders: 0 })
  await production.razorpay.deliver(
    server.origin,
    ...pages.flatMap(({ url }) => production.razorpay.pay(url)),
  )
  await expect.poll(holdings).toMatchObject({ plan: 'pro', balance: 50_000, shopOrders: 1 })
})

test('with no gateway nothing is paid online, and top-ups need a setting of their own', async () => {
  const unset = Object.fromEntries(
    Object.keys(production.razorpay.environment).map((name) => [name, '']),
  )
  const [plain, usual] = await Promise.all([
    production.serve(unset),
    production.serve({ TOP_UPS: '' }),
  ])
  const [customer, seller] = [
    await production.newCustomer(plain),
    await production.newSeller(plain),
  ]
  expect(await customer.call(routes.getConfig)).toMatchObject({
    mode: 'production',
    onlinePayments: false,
    topUps: false,
  })
  await expect(placeOrder(customer, seller, 'online')).rejects.toMatchObject({
    code: 'online_payment_off',
  })
  await expect(
    clientOf(usual.origin, customer.token).call(routes.topUpWallet, {
      body: { amount: 10_000 },
      idempotencyKey: 'key',
    }),
  ).rejects.toMatchObject({ code: 'top_up_off' })
})

test('production refuses a demo’s database, and the demo refuses production’s', async () => {
  const demoUrl = await newPostgresUrl()
  await using demos = connectPostgres(demoUrl)
  await prepareStore(demos.db, 'demo')
  await expect(production.serve({ DATABASE_URL: demoUrl })).rejects.toThrow(
    'This is a demo database, and cannot be opened in production mode.',
  )
  await using real = connectPostgres(DATABASE_URL)
  await expect(prepareStore(real.db, 'demo')).rejects.toThrow('This is a production database')
})

test('production loads nothing of the demo, the simulator, the embedded engine or the print tools', async () => {
  const hook = `import { registerHooks } from 'node:module'
    registerHooks({ load: (url, context, next) => (console.error(url), next(url, context)) })`
  const { log } = await production.serve({
    NODE_OPTIONS: `--import=data:text/javascript;base64,${btoa(hook)}`,
  })
  const loaded = log.map((url) => url.replace(/^.*?\/(?=apps\/|packages\/|node_modules\/)/, ''))
  expect(loaded).toContain('apps/server/src/app.ts')
  expect(
    loaded.filter((path) =>
      /^apps\/server.*(demo|simulated)|electric-sql|swagger|packages\/print|sharp|pdf-lib|pdfium|aws-sdk/.test(
        path,
      ),
    ),
  ).toEqual([
    // Only the command's name and options, for --help.
    'apps/server/src/commands/declare/demo.ts',
  ])
})
