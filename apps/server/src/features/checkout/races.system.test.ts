import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { HOUR_MS, MINUTE_MS } from '../../platform/time.ts'
import {
  addToCart,
  balanceOf,
  checkOut,
  checkoutOf,
  move,
  newCustomer,
  newSeller,
  pay,
  placeOrder,
  topUp,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

if (!process.env.TEST_DATABASE_URL)
  throw new Error('Races need PostgreSQL: run npm run test:system')
const { origin, wait, runJobs } = await startServer()

/** Runs the calls at once, and counts how each ended. */
async function race(calls: (() => Promise<unknown>)[]) {
  const endings = await Promise.all(
    calls.map((call) =>
      call().then(
        () => 'ok',
        (error) => error.code ?? String(error),
      ),
    ),
  )
  return Object.fromEntries(
    Map.groupBy(endings, (ending) => ending)
      .entries()
      .map(([ending, all]) => [ending, all.length]),
  )
}
const times = <T>(count: number, call: T) => Array.from({ length: count }, () => call)

test('20 simultaneous checkouts against a wallet that can afford one make exactly one order', async () => {
  const customer = await newCustomer(origin)
  await topUp(customer, 15_000)
  for (let shop = 0; shop < 20; shop++) await addToCart(customer, await newSeller(origin), 100)
  const all = await checkoutOf(customer, 'wallet')
  const checkouts = all.deliveries.map(
    (delivery) => () =>
      checkOut(customer, { ...all, deliveries: [delivery], expectedTotal: 10_000 }),
  )

  expect(await race(checkouts)).toEqual({ ok: 1, insufficient_balance: 19 })
  expect((await customer.call(routes.listOrders)).items).toHaveLength(1)
  expect((await customer.call(routes.getCart)).groups).toHaveLength(19)
  expect(await balanceOf(customer)).toBe(5000)
})

test('20 simultaneous checkouts of one offline cart under different keys make exactly one order', async () => {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  for (const qty of [100, 200, 300]) await addToCart(customer, seller, qty)
  const body = await checkoutOf(customer, 'offline')
  expect(await race(times(20, () => checkOut(customer, body)))).toEqual({ ok: 1, cart_changed: 19 })
  expect((await customer.call(routes.listOrders)).items).toMatchObject([{ total: 60_000 }])
})

test('20 simultaneous checkouts under one key all get the first result', async () => {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  await topUp(customer, 300_000)
  await addToCart(customer, seller, 1000)
  const body = await checkoutOf(customer, 'wallet')
  const replies = await Promise.all(times(20, body).map((same) => checkOut(customer, same, 'key')))
  expect(replies).toEqual(times(20, replies[0]))
  expect(await balanceOf(customer)).toBe(200_000)
})

test('a top-up confirmed 20 times at once is credited once', async () => {
  const customer = await newCustomer(origin)
  const { payment } = await customer.call(routes.topUpWallet, {
    body: { amount: 50_000 },
    idempotencyKey: 'key',
  })
  expect(await race(times(20, () => pay(customer, payment.id)))).toEqual({ ok: 20 })
  expect(await balanceOf(customer)).toBe(50_000)
})

test('when the customer cancels and the seller rejects at once, one wins and there is one refund', async () => {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  await topUp(customer, 50_000)
  for (let round = 0; round < 10; round++) {
    const order = await placeOrder(customer, seller, 'wallet')
    const calls = [
      () => move(customer, order, 'cancelled'),
      () => move(seller, order, 'rejected', 'Busy'),
    ]
    expect(await race([...calls, ...calls])).toEqual({ ok: 1, stale_status: 3 })
    expect(await balanceOf(customer)).toBe(50_000)
  }
})

test('a payment racing a cancel, the expiry job or the deadline for an answer ends in the wallet once', async () => {
  const seller = await newSeller(origin)
  for (let round = 0; round < 5; round++) {
    const customer = await newCustomer(origin)
    const cancelled = await placeOrder(customer, seller, 'online')
    expect(
      await race([
        () => pay(customer, cancelled.paymentId),
        () => move(customer, cancelled, 'cancelled'),
      ]),
    ).toEqual({ ok: 2 })

    const unanswered = await placeOrder(customer, seller, 'wallet')
    const expired = await placeOrder(customer, seller, 'online')
    wait(72 * HOUR_MS + MINUTE_MS)
    expect(
      await race([
        runJobs,
        () => pay(customer, expired.paymentId),
        runJobs,
        () => move(seller, unanswered, 'accepted'),
      ]),
    ).toEqual({ ok: 3, stale_status: 1 })
    expect(await balanceOf(customer)).toBe(100_000)
    expect((await customer.call(routes.getCart)).groups).toMatchObject([{ subtotal: 50_000 }])
  }
})

test('two sellers who buy from each other while editing their listings never deadlock', async () => {
  const sellers = [await newSeller(origin), await newSeller(origin)]
  const { address } = await newCustomer(origin)
  const calls = []
  for (const [buyer, shop] of [sellers, sellers.toReversed()]) {
    const customer = {
      ...buyer,
      address: await buyer.call(routes.createAddress, { body: address }),
    }
    calls.push(async () => {
      for (let round = 0; round < 10; round++) await placeOrder(customer, shop, 'offline')
    })
    calls.push(
      ...times(5, () =>
        buyer.call(routes.updateListing, { id: buyer.listing.id, body: { turnaroundDays: 3 } }),
      ),
    )
  }
  expect(await race(calls)).toEqual({ ok: 12 })
})
