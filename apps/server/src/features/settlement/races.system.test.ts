import { setTimeout } from 'node:timers/promises'
import { routes } from '@printmarket/contract'
import { afterAll, expect, test } from 'vitest'
import { paymentGateway } from '../../adapters/gateways.ts'
import { startFakeRazorpay } from '../../testing/fake-razorpay.ts'
import { balanceOf, move, newCustomer, newSeller, placeOrder } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'
import { PAY_WITHIN_MS } from '../payments/index.ts'
import { checkPayments, expireCheckouts } from './index.ts'

const { origin, ctx, wait } = await startServer()
const razorpay = await startFakeRazorpay(ctx.now)
ctx.paymentProvider = paymentGateway.parse(razorpay.environment)
const seller = await newSeller(origin)
afterAll(() => razorpay[Symbol.asyncDispose]())

const kept = { status: 'placed', paymentStatus: 'paid', wallet: 0 }
const returned = { status: 'cancelled', wallet: 50_000 }

/** Pays at the last moment. Every webhook and two pollers then report it, while `rival` tries to end the order. */
async function race(delayMs, rival) {
  const customer = await newCustomer(origin)
  const order = await placeOrder(customer, seller, 'online')
  const { url } = await customer.call(routes.openPaymentPage, { id: order.paymentId, body: {} })
  wait(PAY_WITHIN_MS - 1)
  const [statuses] = await Promise.all([
    Promise.all(razorpay.pay(url).map((hook) => razorpay.deliver(origin, hook))),
    checkPayments(ctx),
    checkPayments(ctx),
    setTimeout(delayMs).then(() => rival(customer, order)),
  ])
  expect(new Set(statuses.flat())).toEqual(new Set([204]))
  const { status, paymentStatus } = await customer.call(routes.getOrder, order)
  const cart = await customer.call(routes.getCart)
  return { status, paymentStatus, wallet: await balanceOf(customer), inCart: cart.groups.length }
}

const delays = [0, 2, 4, 8, 12, 16, 24, 32, 64]

test('webhooks and polls racing the expiry leave a paid order or money in the wallet, never both', async () => {
  for (const delayMs of delays) {
    const ending = await race(delayMs, () => {
      wait(1)
      return Promise.all([expireCheckouts(ctx), expireCheckouts(ctx)])
    })
    expect(ending).toMatchObject(
      ending.status === 'placed' ? { ...kept, inCart: 0 } : { ...returned, inCart: 1 },
    )
  }
})

test('webhooks and polls racing a cancel return the money once', async () => {
  for (const delayMs of delays)
    expect(
      await race(delayMs, (customer, order) => move(customer, order, 'cancelled')),
    ).toMatchObject(returned)
})
