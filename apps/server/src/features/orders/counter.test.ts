import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { DAY_MS } from '../../platform/time.ts'
import {
  addToCart,
  checkOut,
  move,
  moveThrough,
  newCustomer,
  newPerson,
  newSeller,
  placeOrder,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, wait } = await startServer()

test('a collected order is free, needs no address, shows where to pay, and is never shipped', async () => {
  const seller = await newSeller(origin, {
    shop: { deliveryMethods: ['courier', 'collect'], address: '4 Main Road', upiId: 'press@upi' },
  })
  const customer = await newPerson(origin, 'customer')
  await addToCart(customer, seller, 100)
  const by = (method) =>
    checkOut(customer, {
      paymentMethod: 'offline',
      deliveries: [{ sellerId: seller.shop.id, method }],
      expectedTotal: 10_000,
    })
  await expect(by('courier')).rejects.toThrow(/addressId/)
  const {
    orders: [order],
  } = await by('collect')
  expect(await customer.call(routes.getOrder, order)).toMatchObject({
    deliveryFee: 0,
    address: null,
    collectFrom: { address: '4 Main Road' },
    shopUpiId: 'press@upi',
  })

  await moveThrough(seller, order, 'accepted', 'printing', 'ready')
  await expect(move(seller, order, 'shipped')).rejects.toMatchObject({ code: 'stale_status' })
  await expect(move(seller, order, 'delivered')).rejects.toMatchObject({ code: 'payment_due' })
  await seller.call(routes.markOfflinePaid, order)
  expect(await move(seller, order, 'delivered')).toMatchObject({
    status: 'delivered',
    shopUpiId: null,
  })
})

test('a shop’s queue runs by due date across pages, and counts what is overdue', async () => {
  const [customer, seller] = [await newCustomer(origin), await newSeller(origin)]
  const orders = []
  for (const turnaroundDays of [9, 1, 4, 1, 0, 0]) {
    await seller.call(routes.updateListing, { id: seller.listing.id, body: { turnaroundDays } })
    orders.push(await move(seller, await placeOrder(customer, seller, 'offline'), 'accepted'))
  }
  await moveThrough(seller, orders[4], 'printing', 'ready')
  await move(customer, orders[5], 'cancelled')
  wait(2 * DAY_MS)

  const query = { as: 'seller', sort: 'due', limit: 2 }
  const first = await seller.call(routes.listOrders, { query })
  const rest = await seller.call(routes.listOrders, {
    query: { ...query, limit: 9, cursor: first.nextCursor },
  })
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(
    [4, 1, 3, 2, 0].map((at) => orders[at].id),
  )
  expect((await seller.call(routes.getDashboard)).overdue).toBe(2)
})

test('bill books carry on from the last number of their series, at any shop', async () => {
  const customer = await newCustomer(origin)
  const books = {
    listing: {
      productId: 'bill-book',
      optionGroups: [
        { name: 'Copies', choices: [{ label: '100 sets, duplicate', priceDelta: 0 }] },
      ],
    },
  }
  const [seller, other] = [await newSeller(origin, books), await newSeller(origin, books)]
  const {
    id,
    items: [item],
  } = await placeOrder(customer, seller, 'offline', 10, { firstSerial: 501 })
  expect(item.serials).toEqual({ first: 501, last: 1500 })

  const next = async () =>
    (await customer.call(routes.getRepeat, { id, query: { itemId: item.id } })).firstSerial
  const again = await placeOrder(customer, other, 'offline', 5, {
    firstSerial: await next(),
    repeatOf: { orderId: id, itemId: item.id },
  })
  expect([again.items[0].serials, await next()]).toEqual([{ first: 1501, last: 2000 }, 2001])
  await move(customer, again, 'cancelled')
  expect(await next()).toBe(1501)
  expect(
    (await placeOrder(customer, seller, 'offline', 1, { firstSerial: null })).items[0].serials,
  ).toBeNull()
})

test('a customer is given the shop’s own number, and its owner’s only if it has none', async () => {
  const [customer, seller] = [await newCustomer(origin), await newSeller(origin)]
  const order = await placeOrder(customer, seller, 'offline')
  const numberGiven = async () => (await customer.call(routes.getOrder, order)).shopPhone
  expect(await numberGiven()).toBe(seller.user.phone)
  await seller.call(routes.updateShop, { body: { shopPhone: '080 2553 1234' } })
  expect(await numberGiven()).toBe('+918025531234')
})
