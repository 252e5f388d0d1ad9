import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { routes } from '@printmarket/contract'
import { afterAll, afterEach, expect, test, vi } from 'vitest'
import { paymentGateway } from '../../adapters/gateways.ts'
import { DAY_MS, MINUTE_MS } from '../../platform/time.ts'
import { signedHook, startFakeRazorpay } from '../../testing/fake-razorpay.ts'
import { balanceOf, move, newCustomer, newSeller, pay, placeOrder } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'
import { checkPayments } from './index.ts'

const { origin, ctx, wait, runJobs, brokenRules } = await startServer()
const razorpay = await startFakeRazorpay(ctx.now)
ctx.paymentProvider = paymentGateway.parse({
  ...razorpay.environment,
  RAZORPAY_OLD_WEBHOOK_SECRET: 'old_secret',
})
const seller = await newSeller(origin)
afterEach(async () => assert.deepEqual(await brokenRules(), []))
afterAll(() => razorpay[Symbol.asyncDispose]())

const TOTAL = 50_000
const unpaid = { status: 'placed', paymentStatus: 'pending', wallet: 0 }
const paid = { ...unpaid, paymentStatus: 'paid' }

const deliver = (hooks) => razorpay.deliver(origin, ...hooks)
const pageOf = async (customer, id, returnTo?) =>
  (await customer.call(routes.openPaymentPage, { id, body: { returnTo } })).url
const comeBack = async (address) =>
  (await fetch(address, { redirect: 'manual' })).headers.get('location')

async function newOrder() {
  const customer = await newCustomer(origin)
  const order = await placeOrder(customer, seller, 'online')
  const id = order.paymentId
  async function state() {
    const { status, paymentStatus } = await customer.call(routes.getOrder, order)
    return { status, paymentStatus, wallet: await balanceOf(customer) }
  }
  const payment = () => customer.call(routes.getPayment, { id })
  return { customer, order, id, state, payment, open: (to?) => pageOf(customer, id, to) }
}

test.each([
  ['in order', (hooks) => hooks],
  ['twice', (hooks) => [...hooks, ...hooks]],
  ['in reverse', (hooks) => hooks.toReversed()],
  ['as payment.captured alone', (hooks) => [hooks[1]]],
  ['as order.paid alone', (hooks) => [hooks[2]]],
  ['under the old secret', (hooks) => hooks.map(({ body }) => signedHook(body, 'old_secret'))],
])('webhooks that come %s pay the order once', async (_, arrange) => {
  const { open, state } = await newOrder()
  const statuses = await deliver(arrange(razorpay.pay(await open())))
  expect(new Set(statuses)).toEqual(new Set([204]))
  expect(await state()).toEqual(paid)
  expect(await open()).toBeNull()
})

test('webhooks, the return, the app and two pollers all at once pay the order once', async () => {
  const { customer, id, open, state } = await newOrder()
  const [url, again] = await Promise.all([open(), open()])
  expect(again).toBe(url)
  const hooks = razorpay.pay(url)
  wait(MINUTE_MS)
  await Promise.all([
    ...hooks.map((hook) => deliver([hook])),
    comeBack(razorpay.returnUrl(url)),
    pay(customer, id),
    checkPayments(ctx),
    checkPayments(ctx),
  ])
  expect(await state()).toEqual(paid)
})

test('nothing but the gateway’s word pays an order', async () => {
  const { customer, id, open, state } = await newOrder()
  const url = await open()
  expect(await pay(customer, id, 'succeeded')).toMatchObject({ status: 'pending', started: true })
  await deliver(razorpay.pay(url, { status: 'authorized' }))

  const { body, headers } = razorpay.pay(url).at(-1)
  const forged = [
    signedHook(body, 'guessed'),
    signedHook(body, razorpay.environment.RAZORPAY_KEY_SECRET),
    { body: `${body} `, headers },
    { body, headers: { ...headers, 'x-razorpay-signature': 'short' } },
    { body, headers: { 'content-type': 'application/json' } },
  ]
  expect(await deliver(forged)).toEqual([400, 400, 400, 400, 400])
  const unsigned = razorpay.returnUrl(url).replace(/signature=.{8}/, 'signature=00000000')
  expect(await comeBack(unsigned)).toBe(`/payments/${id}`)
  expect(await state()).toEqual(unpaid)
})

test('signed events about other business on the same account are taken and ignored', async () => {
  const entity = { id: 'pay_x', amount: 100, currency: 'INR', status: 'captured' }
  const events = [
    { event: 'order.paid' },
    { payload: { payment: { entity: { ...entity, order_id: null } } } },
    { payload: { payment: { entity: { ...entity, order_id: 'order_x' } } } },
    { payload: { payment: { entity }, order: { entity: { receipt: 'Invoice 12/A' } } } },
  ]
  expect(await deliver(events.map((event) => signedHook(JSON.stringify(event))))).toEqual([
    204, 204, 204, 204,
  ])
})

test.each([
  ['web', '/payments/'],
  ['app', 'printmarket://payments/'],
])('the signed return settles, and sends the payer back to the %s', async (where, screen) => {
  const { id, open, state } = await newOrder()
  const url = await open(where)
  razorpay.pay(url)
  expect(await comeBack(razorpay.returnUrl(url))).toBe(screen + id)
  expect(await state()).toEqual(paid)
})

test('with no webhook and no return, the next check finds the money', async () => {
  const { open, state } = await newOrder()
  razorpay.pay(await open())
  wait(MINUTE_MS)
  await runJobs()
  expect(await state()).toEqual(paid)
})

test('a webhook that comes before the answer to the create pays the order', async () => {
  const { open, state } = await newOrder()
  razorpay.afterCreate = (url) => deliver(razorpay.pay(url))
  await open()
  expect(await state()).toEqual(paid)
})

test('a create that succeeds and drops the connection still gives its one link', async () => {
  const { open, state } = await newOrder()
  razorpay.afterCreate = async () => 'drop'
  await deliver(razorpay.pay(await open()))
  expect(await state()).toEqual(paid)
})

test('an attempt that fails and is then captured pays, and its failure cannot undo that', async () => {
  const { open, state } = await newOrder()
  const [url, id] = [await open(), 'pay_retried']
  const failure = razorpay.pay(url, { id, status: 'failed' })
  await deliver(failure)
  expect(await state()).toEqual({ ...unpaid, paymentStatus: 'failed' })
  expect(await open()).toBe(url)
  await deliver([...razorpay.pay(url, { id }), ...failure])
  expect(await state()).toEqual(paid)
})

test('a link first opened at minute 25 is accepted, and cancelled at minute 30', async () => {
  const { open, state } = await newOrder()
  wait(25 * MINUTE_MS)
  const url = await open()
  wait(5 * MINUTE_MS)
  await runJobs()
  expect(razorpay.linkAt(url).status).toBe('cancelled')
  expect(await state()).toMatchObject({ status: 'cancelled', wallet: 0 })
  expect(await open()).toBeNull()
})

test.each([
  ['captured', true, TOTAL],
  ['captured', false, TOTAL],
  ['refunded', true, 0],
])('an attempt %s three days late (webhook: %s) leaves %i', async (status, told, wallet) => {
  const { open, state } = await newOrder()
  const url = await open()
  wait(3 * DAY_MS)
  await runJobs()
  const hooks = razorpay.pay(url, { status })
  if (told) await deliver(hooks)
  wait(DAY_MS)
  await runJobs()
  expect(await state()).toMatchObject({ status: 'cancelled', wallet })
})

test.each([
  [false, 'cancelled', 0],
  [true, 'paid', TOTAL],
])(
  'a cancelled order’s link is closed (the payer is quicker: %s)',
  async (quicker, end, wallet) => {
    await runJobs()
    const { customer, order, open, state } = await newOrder()
    const url = await open()
    await move(customer, order, 'cancelled')
    if (quicker) razorpay.beforeCancel = () => razorpay.pay(url)
    await runJobs()
    expect(razorpay.linkAt(url).status).toBe(end)
    expect(await state()).toMatchObject({ status: 'cancelled', wallet })
  },
)

test.each([TOTAL - 1, TOTAL + 1])('%i paise buy nothing, and go to the wallet', async (amount) => {
  const { customer, order, open, state, payment } = await newOrder()
  const url = await open()
  await deliver(razorpay.pay(url, { amount }))
  await comeBack(razorpay.returnUrl(url))
  await runJobs()
  expect(await state()).toMatchObject({ status: 'cancelled', wallet: amount })
  expect(await payment()).toMatchObject({ status: 'failed', open: false, returned: amount })
  expect((await customer.call(routes.getCart)).groups).toHaveLength(1)
  expect((await seller.send(routes.getOrder, order)).status).toBe(404)
})

test('a second capture for a paid order goes to the wallet', async () => {
  const { open, state, payment } = await newOrder()
  const url = await open()
  const hooks = [...razorpay.pay(url), ...razorpay.pay(url)]
  await deliver([...hooks, ...hooks])
  expect(await state()).toEqual({ ...paid, wallet: TOTAL })
  expect(await payment()).toMatchObject({ late: false, returned: TOTAL })
})

test('a top-up and a plan go through the gateway, and a plan paid twice starts once', async () => {
  const customer = await newCustomer(origin)
  const start = async (route, body) => {
    const { payment } = await customer.call(route, { body, idempotencyKey: randomUUID() })
    return pageOf(customer, payment.id)
  }
  await deliver(razorpay.pay(await start(routes.topUpWallet, { amount: 100 })))
  const url = await start(routes.purchasePlan, { plan: 'basic', paymentMethod: 'online' })
  await deliver([...razorpay.pay(url), ...razorpay.pay(url)])
  expect(await customer.call(routes.getSubscription)).toMatchObject({ plan: 'basic' })
  expect(await balanceOf(customer)).toBe(100 + 9900)
})

test('an amount under the gateway’s minimum is refused, and the cart is kept', async () => {
  const customer = await newCustomer(origin)
  const cheap = await newSeller(origin, { listing: { basePrice: 99 } })
  const tooSmall = { code: 'payment_too_small', facts: { minimum: 100 } }
  await expect(placeOrder(customer, cheap, 'online', 1)).rejects.toMatchObject(tooSmall)
  await expect(
    customer.call(routes.topUpWallet, { body: { amount: 99 }, idempotencyKey: 'key' }),
  ).rejects.toMatchObject(tooSmall)
  expect((await customer.call(routes.listOrders)).items).toEqual([])
  expect((await customer.call(routes.getCart)).groups).toHaveLength(1)
})

test('with the gateway down people are told to try again, and everything resumes unaided', async () => {
  using faults = vi.spyOn(ctx, 'logFault').mockReturnValue()
  const { customer, id, open, state } = await newOrder()
  razorpay.down = true
  await expect(open()).rejects.toMatchObject({ code: 'try_again', status: 503 })
  razorpay.down = false
  const url = await open()
  razorpay.pay(url)

  razorpay.down = true
  await expect(pay(customer, id)).rejects.toMatchObject({ code: 'try_again' })
  expect(await comeBack(razorpay.returnUrl(url))).toBe(`/payments/${id}`)
  expect(faults).toHaveBeenCalledOnce()
  wait(MINUTE_MS)
  await expect(checkPayments(ctx)).rejects.toThrow('could not be checked')
  expect(await state()).toEqual(unpaid)

  razorpay.down = false
  wait(MINUTE_MS)
  await runJobs()
  expect(await state()).toEqual(paid)
})

test('two pollers check an abandoned link 47 times between them, and then never again', async () => {
  const { id, open } = await newOrder()
  const link = razorpay.linkAt(await open())
  const next = ctx.db.selectFrom('payments').select('checkAt').where('id', '=', id)
  for (let due; (due = (await next.executeTakeFirst()).checkAt);) {
    wait(due - ctx.now())
    await Promise.all([checkPayments(ctx), checkPayments(ctx)])
  }
  expect(razorpay.calls.filter((call) => call.includes(link.id))).toHaveLength(47)
})
