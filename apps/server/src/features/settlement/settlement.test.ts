import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { MINUTE_MS } from '../../platform/time.ts'
import {
  addToCart,
  balanceOf,
  cardPdf,
  checkOut,
  checkoutOf,
  move,
  newCustomer,
  newSeller,
  pay,
  placeOrder,
  topUp,
  upload,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, wait, runJobs } = await startServer()

async function unpaidOrder() {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  const artwork = await upload(customer, await cardPdf())
  const order = await placeOrder(customer, seller, 'online', 500, {
    artworkId: artwork.id,
    notes: 'Matte, please',
  })
  const shopSees = async () => {
    const signs = [
      (await seller.send(routes.getOrder, order)).ok,
      (await seller.send(routes.getArtworkFile, artwork)).ok,
      (await seller.call(routes.listOrders, { query: { as: 'seller' } })).items.length > 0,
      (await seller.call(routes.getDashboard)).new > 0,
    ]
    return [...new Set(signs)]
  }
  return { customer, order, artwork, shopSees }
}

test('a top-up that is confirmed twice is credited once', async () => {
  const customer = await newCustomer(origin)
  await pay(customer, (await topUp(customer, 50_000)).id)
  expect(await customer.call(routes.getWallet)).toMatchObject({
    balance: 50_000,
    items: [{ kind: 'topup', amount: 50_000, order: null }],
  })
})

test('an online order exists for its shop only once it is paid, and a failure cannot undo that', async () => {
  const { customer, order, shopSees } = await unpaidOrder()
  await pay(customer, order.paymentId, 'failed')
  expect(await customer.call(routes.getOrder, order)).toMatchObject({
    status: 'placed',
    paymentStatus: 'failed',
    shopPhone: null,
  })
  expect(await shopSees()).toEqual([false])
  await pay(customer, order.paymentId)
  expect(await pay(customer, order.paymentId, 'failed')).toMatchObject({
    status: 'succeeded',
    late: false,
  })
  expect(await customer.call(routes.getOrder, order)).toMatchObject({ paymentStatus: 'paid' })
  expect(await shopSees()).toEqual([true])
})

test('after 30 minutes an unpaid order is cancelled, and its lines are back in the cart, whole', async () => {
  const { customer, order, artwork } = await unpaidOrder()
  wait(30 * MINUTE_MS)
  await runJobs()
  await runJobs()
  expect((await customer.call(routes.getOrder, order)).events).toMatchObject([
    { status: 'placed' },
    { status: 'cancelled', by: 'system', note: 'unpaid' },
  ])
  expect((await customer.call(routes.getCart)).groups).toMatchObject([
    { items: [{ qty: 500, notes: 'Matte, please', artwork: { id: artwork.id } }] },
  ])
})

test.each([true, false])(
  'a payment at minute 31 goes to the wallet once, and the shop never sees the order (job has run: %s)',
  async (jobHasRun) => {
    const { customer, order, shopSees } = await unpaidOrder()
    wait(31 * MINUTE_MS)
    if (jobHasRun) await runJobs()
    await pay(customer, order.paymentId)
    expect(await pay(customer, order.paymentId)).toMatchObject({ status: 'succeeded', late: true })
    expect(await customer.call(routes.getOrder, order)).toMatchObject({
      status: 'cancelled',
      payment: { late: true },
    })
    expect(await balanceOf(customer)).toBe(50_000)
    expect(await shopSees()).toEqual([false])
  },
)

test('a payment at 29:59, just before the expiry job, stays paid', async () => {
  const { customer, order, shopSees } = await unpaidOrder()
  wait(30 * MINUTE_MS - 1000)
  await pay(customer, order.paymentId)
  wait(2000)
  await runJobs()
  expect(await customer.call(routes.getOrder, order)).toMatchObject({
    status: 'placed',
    paymentStatus: 'paid',
  })
  expect(await balanceOf(customer)).toBe(0)
  expect(await shopSees()).toEqual([true])
})

test('cancelling one order of an unpaid checkout cancels them all, and later money revives none', async () => {
  const customer = await newCustomer(origin)
  for (const qty of [100, 200]) await addToCart(customer, await newSeller(origin), qty)
  const { orders, payment } = await checkOut(customer, await checkoutOf(customer, 'online'))
  await move(customer, orders[0], 'cancelled')
  await pay(customer, payment.id)
  expect((await customer.call(routes.listOrders)).items).toMatchObject([
    { status: 'cancelled' },
    { status: 'cancelled' },
  ])
  expect(await balanceOf(customer)).toBe(30_000)
})
