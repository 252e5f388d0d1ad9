import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { HOUR_MS, MINUTE_MS } from '../../platform/time.ts'
import {
  balanceOf,
  move,
  moveThrough,
  newCustomer,
  newSeller,
  pay,
  placeOrder,
  topUp,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, ctx, wait, runJobs } = await startServer({ COMMISSION_PERCENT: '2.5' })

async function people() {
  return { seller: await newSeller(origin), customer: await newCustomer(origin) }
}

test('a shop takes a paid order to delivered one step at a time, and earns it less commission', async () => {
  const { seller, customer } = await people()
  const { id, paymentId } = await placeOrder(customer, seller, 'online')
  await pay(customer, paymentId)
  await expect(move(seller, { id }, 'printing')).rejects.toMatchObject({
    status: 409,
    code: 'stale_status',
    facts: { order: { id, status: 'placed' } },
  })
  await expect(move(customer, { id }, 'accepted')).rejects.toMatchObject({ status: 403 })
  await moveThrough(seller, { id }, 'accepted', 'printing', 'ready')
  await seller.call(routes.changeOrderStatus, {
    id,
    body: { status: 'shipped', trackingRef: 'DTDC 123' },
  })
  await move(seller, { id }, 'delivered')

  const order = await customer.call(routes.getOrder, { id })
  expect(order).toMatchObject({ trackingRef: 'DTDC 123', paymentStatus: 'paid' })
  expect(order.events.map((event) => event.status)).toEqual([
    'placed',
    'accepted',
    'printing',
    'ready',
    'shipped',
    'delivered',
  ])
  const earnings = await ctx.db
    .selectFrom('ledgerEntries')
    .select('amount')
    .where('account', '=', `earnings:${seller.shop.id}`)
    .orderBy('transferId')
    .execute()
  expect(earnings).toEqual([{ amount: 50_000 }, { amount: -1250 }])
})

test('a customer who cancels twice is refunded once, and cannot cancel once the press runs', async () => {
  const { seller, customer } = await people()
  await topUp(customer, 100_000)
  const [early, late] = [
    await placeOrder(customer, seller, 'wallet'),
    await placeOrder(customer, seller, 'wallet'),
  ]
  await move(seller, early, 'accepted')
  await moveThrough(seller, late, 'accepted', 'printing')
  expect(await move(customer, early, 'cancelled')).toMatchObject({
    status: 'cancelled',
    paymentStatus: 'refunded',
  })
  for (const order of [early, late])
    await expect(move(customer, order, 'cancelled')).rejects.toMatchObject({ status: 409 })
  expect(await balanceOf(customer)).toBe(50_000)
})

test('a rejection needs a reason, which the customer sees', async () => {
  const { seller, customer } = await people()
  const order = await placeOrder(customer, seller, 'offline')
  await expect(move(seller, order, 'rejected', '  ')).rejects.toMatchObject({
    status: 400,
    facts: { fields: { reason: 'Give a reason.' } },
  })
  await move(seller, order, 'rejected', 'The press is down')
  expect(await customer.call(routes.getOrder, order)).toMatchObject({
    status: 'rejected',
    rejectReason: 'The press is down',
  })
})

test('an offline order is delivered only once its shop has marked it paid', async () => {
  const { seller, customer } = await people()
  const order = await placeOrder(customer, seller, 'offline')
  await moveThrough(seller, order, 'accepted', 'printing', 'ready', 'shipped')
  await expect(move(seller, order, 'delivered')).rejects.toMatchObject({ code: 'payment_due' })
  await seller.call(routes.markOfflinePaid, order)
  await seller.call(routes.markOfflinePaid, order)
  expect(await move(seller, order, 'delivered')).toMatchObject({
    status: 'delivered',
    paymentStatus: 'paid',
  })
})

test('cash for a cancelled order is due from the shop, and never reaches the wallet', async () => {
  const { seller, customer } = await people()
  const order = await placeOrder(customer, seller, 'offline')
  await seller.call(routes.markOfflinePaid, order)
  await expect(seller.call(routes.markOfflineRefunded, order)).rejects.toMatchObject({
    status: 409,
  })
  await move(customer, order, 'cancelled')
  expect((await seller.call(routes.getDashboard)).refundsDue).toMatchObject([
    { id: order.id, paymentStatus: 'paid' },
  ])
  expect(await seller.call(routes.markOfflineRefunded, order)).toMatchObject({
    paymentStatus: 'refunded',
  })
  await expect(seller.call(routes.markOfflinePaid, order)).rejects.toMatchObject({ status: 409 })
  expect((await seller.call(routes.getDashboard)).refundsDue).toEqual([])
  expect(await balanceOf(customer)).toBe(0)
})

test('an order left unanswered for 72 hours is cancelled and refunded, even before the job has run', async () => {
  const { seller, customer } = await people()
  await topUp(customer, 150_000)
  const [answered, tooLate, forgotten] = [
    await placeOrder(customer, seller, 'wallet'),
    await placeOrder(customer, seller, 'wallet'),
    await placeOrder(customer, seller, 'wallet'),
  ]
  wait(72 * HOUR_MS - MINUTE_MS)
  await runJobs()
  await move(seller, answered, 'accepted')
  wait(MINUTE_MS)
  await expect(move(seller, tooLate, 'accepted')).rejects.toMatchObject({
    facts: { order: { status: 'cancelled' } },
  })
  expect(await balanceOf(customer)).toBe(50_000)
  await runJobs()
  await runJobs()
  expect((await customer.call(routes.getOrder, forgotten)).events.at(-1)).toMatchObject({
    status: 'cancelled',
    by: 'system',
    note: 'unanswered',
  })
  expect(await balanceOf(customer)).toBe(100_000)
})

test('a shop counts, filters, searches and pages its orders', async () => {
  const seller = await newSeller(origin)
  const [asha, ravi] = [
    await newCustomer(origin, { name: 'Asha Rao' }),
    await newCustomer(origin, { name: 'Ravi 100%' }),
  ]
  await ravi.call(routes.updateProfile, { body: { phone: '9123456780' } })
  const orders = [
    await placeOrder(asha, seller, 'offline'),
    await placeOrder(ravi, seller, 'offline'),
    await placeOrder(asha, seller, 'offline'),
  ]
  await move(seller, orders[0], 'accepted')
  await move(asha, orders[2], 'cancelled')
  const found = async (query: object) =>
    (await seller.call(routes.listOrders, { query: { as: 'seller', ...query } })).items.map(
      ({ id }) => orders.findIndex((order) => order.id === id),
    )

  expect(await seller.call(routes.getDashboard)).toMatchObject({ new: 1, inProgress: 1, ready: 0 })
  expect(await found({ stage: 'active' })).toEqual([1, 0])
  expect(await found({ stage: 'past' })).toEqual([2])
  expect(await found({ q: 'card asha' })).toEqual([2, 0])
  for (const q of ['%', '091234 56780', `#${orders[1].number.replace('PM-', 'pm')}`])
    expect(await found({ q })).toEqual([1])
  const { nextCursor } = await seller.call(routes.listOrders, { query: { as: 'seller', limit: 2 } })
  expect(await found({ cursor: nextCursor })).toEqual([0])
})
