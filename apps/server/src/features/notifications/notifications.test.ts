import { randomUUID } from 'node:crypto'
import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { MINUTE_MS } from '../../platform/time.ts'
import { move, newCustomer, newSeller, pay, placeOrder, tell } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, expo, wait, runJobs } = await startServer()

async function withPhone(person, language?) {
  const token = `ExponentPushToken[${randomUUID()}]`
  await person.call(routes.registerPushToken, { body: { token, language } })
  return {
    ...person,
    pushToken: token,
    pushes: () => expo.taken.filter((push) => push.to === token),
  }
}

async function chat() {
  const [seller, customer] = [
    await withPhone(await newSeller(origin)),
    await withPhone(await newCustomer(origin, { name: 'Asha' })),
  ]
  return {
    seller,
    customer,
    thread: await customer.call(routes.openThread, {
      body: { type: 'seller', sellerId: seller.shop.id },
    }),
  }
}

test('a new order, a status change, a message and a refund are each pushed once, to the other side', async () => {
  const { seller, customer, thread } = await chat()
  const order = await placeOrder(customer, seller, 'online')
  await runJobs()
  expect(seller.pushes()).toEqual([])
  await pay(customer, order.paymentId)
  await move(seller, order, 'accepted')
  await tell(customer, thread, 'Matte, please')
  await move(seller, order, 'rejected', 'No matte')
  await runJobs()
  await runJobs()

  expect(seller.pushes()).toMatchObject([
    {
      title: `Order ${order.number}`,
      body: 'New order from Asha for ₹500.00.',
      data: { screen: 'order', id: order.id, as: 'seller' },
    },
    {
      title: 'Asha',
      body: 'Matte, please',
      data: { screen: 'thread', id: thread.id, as: 'seller' },
    },
  ])
  expect(customer.pushes().map((push) => push.body)).toEqual([
    expect.stringContaining('accepted'),
    expect.stringContaining('₹500.00 has been refunded'),
  ])
})

test('each phone hears in its own language, and what a person typed stays as typed', async () => {
  const { seller, customer, thread } = await chat()
  const [hindiSeller, hindiCustomer] = [
    await withPhone(seller, 'hi'),
    await withPhone(customer, 'hi'),
  ]
  const order = await placeOrder(customer, seller, 'online')
  await pay(customer, order.paymentId)
  await tell(customer, thread, 'Matte, please')
  await runJobs()
  expect(seller.pushes()[0].body).toBe('New order from Asha for ₹500.00.')
  expect(hindiSeller.pushes()).toMatchObject([
    { title: `ऑर्डर ${order.number}`, body: 'Asha से ₹500.00 का नया ऑर्डर आया है।' },
    { title: 'Asha', body: 'Matte, please' },
  ])

  await customer.call(routes.registerPushToken, {
    body: { token: customer.pushToken, language: 'hi' },
  })
  await move(customer, order, 'cancelled')
  await runJobs()
  for (const phone of [customer, hindiCustomer])
    expect(phone.pushes().map((push) => push.body)).toEqual([
      'यह ऑर्डर कैंसल हो गया है। ₹500.00 आपके वॉलेट में रिफ़ंड हो गए हैं।',
    ])
})

test('pushes go 100 to a request, and are tried again later after an outage or a rate limit', async () => {
  const { seller, customer, thread } = await chat()
  for (let count = 0; count < 101; count++) await tell(customer, thread, `Message ${count}`)
  expo.outages.push(429)
  await expect(runJobs()).rejects.toThrow('429')
  expo.ticketErrors.set(seller.pushToken, 'MessageRateExceeded')
  wait(MINUTE_MS)
  await runJobs()
  expect(seller.pushes()).toHaveLength(100)
  wait(2 * MINUTE_MS)
  await runJobs()
  expect(new Set(seller.pushes().map((push) => push.body)).size).toBe(101)
})

test.each(['ticketErrors', 'receiptErrors'])(
  'a device reported gone in %s gets nothing more',
  async (where) => {
    const { seller, customer, thread } = await chat()
    expo[where].set(seller.pushToken, 'DeviceNotRegistered')
    await tell(customer, thread, 'First')
    await runJobs()
    wait(15 * MINUTE_MS)
    await runJobs()
    await tell(customer, thread, 'Second')
    await runJobs()
    expect(seller.pushes().map((push) => push.body)).not.toContain('Second')
  },
)

test('a phone hears nothing for a person who signed out, or whom somebody else has replaced on it', async () => {
  const { seller, customer, thread } = await chat()
  await tell(customer, thread, 'To the seller')
  await tell(seller, thread, 'To the customer')
  await seller.call(routes.endSession)
  await (
    await newCustomer(origin)
  ).call(routes.registerPushToken, { body: { token: customer.pushToken } })
  await runJobs()
  expect([seller.pushes(), customer.pushes()]).toEqual([[], []])
})
