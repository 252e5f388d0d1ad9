import { randomUUID } from 'node:crypto'
import { routes } from '@printmarket/contract'
import { afterAll, beforeEach, expect, test, vi } from 'vitest'
import { paymentGateway } from '../../adapters/gateways.ts'
import { startFakeRazorpay } from '../../testing/fake-razorpay.ts'
import { balanceOf, move, newCustomer, newSeller, placeOrder } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'
import { refuseOtherKeys } from '../payments/index.ts'
import { listReversals, settleOwed, settleReversal } from './index.ts'

const { origin, ctx, brokenRules } = await startServer()
const razorpay = await startFakeRazorpay(ctx.now)
const gateway = paymentGateway.parse(razorpay.environment)
ctx.paymentProvider = gateway
const seller = await newSeller(origin)
const logged = vi.spyOn(ctx, 'logFault')
beforeEach(() => {
  logged.mockClear().mockReturnValue()
})
afterAll(() => razorpay[Symbol.asyncDispose]())

const TOTAL = 50_000
const UNSETTLED = ['Every refund and lost dispute at the gateway has been settled']
const settle = (id, from) => settleReversal(ctx.db, id, { from, at: ctx.now() })

async function paidOrder({ prefix = 'rfnd', told = true } = {}) {
  const customer = await newCustomer(origin)
  const order = await placeOrder(customer, seller, 'online')
  const { url } = await customer.call(routes.openPaymentPage, { id: order.paymentId, body: {} })
  const hooks = razorpay.pay(url)
  const tellPaid = () => razorpay.deliver(origin, ...hooks)
  if (told) await tellPaid()
  const id = `${prefix}_${randomUUID().slice(0, 8)}`
  const tell = (...statuses) =>
    razorpay.deliver(origin, ...statuses.map((status) => razorpay.reverse(url, { id, status })))
  const listed = async () => (await listReversals(ctx.db)).find(({ ref }) => ref === id)
  return { customer, order, url, id, tell, tellPaid, listed }
}

test('the first capture ties a database to the gateway’s test keys or its live ones', async () => {
  const live = paymentGateway.parse({ ...razorpay.environment, RAZORPAY_KEY_ID: 'rzp_live_1' })
  await refuseOtherKeys(ctx.db, live)
  await refuseOtherKeys(ctx.db, gateway)
  await paidOrder()
  await expect(refuseOtherKeys(ctx.db, live)).rejects.toThrow('holds test payments')
  await refuseOtherKeys(ctx.db, gateway)
})

test('a payment refunded both to the wallet and at the gateway fails the audit until it is settled', async () => {
  const { customer, order, id, tell, listed } = await paidOrder()
  await move(customer, order, 'cancelled')
  expect(await tell('processed', 'processed', 'pending')).toEqual([204, 204, 204])
  expect(logged).toHaveBeenCalledOnce()
  expect(await brokenRules()).toEqual(UNSETTLED)
  expect(await listed()).toMatchObject({
    status: 'taken',
    amount: TOTAL,
    wallet: TOTAL,
    orders: [{ number: order.number, status: 'cancelled' }],
  })

  const both = await Promise.allSettled([settle(id, 'wallet'), settle(id.toUpperCase(), 'wallet')])
  expect(both.flatMap((one) => one.value ?? [])).toEqual([{ byPayer: TOTAL, byOperator: 0 }])
  const { balance, items } = await customer.call(routes.getWallet)
  expect([balance, items[0]]).toMatchObject([0, { kind: 'payout', amount: -TOTAL }])
  expect([await listed(), await brokenRules()]).toEqual([undefined, []])
})

test('a dispute is listed while it is open, and once lost the operator bears what the wallet lacks', async () => {
  const { id, tell, listed } = await paidOrder({ prefix: 'disp' })
  await tell('open', 'under_review')
  expect([(await listed()).status, await brokenRules()]).toEqual(['open', []])
  await expect(settle(id, 'wallet')).rejects.toThrow('still open')
  await tell('lost', 'open', 'closed')
  expect(logged).toHaveBeenCalledTimes(2)
  expect(await settle(id, 'wallet')).toEqual({ byPayer: 0, byOperator: TOTAL })
})

test('the operator can bear a part refund and leave the wallet alone', async () => {
  const { customer, order, url, id } = await paidOrder()
  await move(customer, order, 'cancelled')
  await razorpay.deliver(origin, razorpay.reverse(url, { id, status: 'processed', amount: 100 }))
  expect(await settle(id, 'operator')).toEqual({ byPayer: 0, byOperator: 100 })
  expect(await balanceOf(customer)).toBe(TOTAL)
})

test.each([
  ['disp', ['open', 'won']],
  ['disp', ['won', 'open']],
  ['rfnd', ['processed', 'failed']],
  ['rfnd', ['failed', 'processed']],
])('a %s that goes %j leaves nothing to settle', async (prefix, statuses) => {
  const { id, tell } = await paidOrder({ prefix })
  await tell(...statuses)
  await expect(settle(id, 'wallet')).rejects.toThrow('Nothing unsettled')
})

test('a refund counts only once its capture is known, in whichever order they are told', async () => {
  const { id, tell, tellPaid, listed } = await paidOrder({ told: false })
  await tell('processed')
  expect([await listed(), await brokenRules(), logged.mock.calls]).toEqual([undefined, [], []])
  await tellPaid()
  expect(await brokenRules()).toEqual(UNSETTLED)
  await settle(id, 'operator')
})

test('a refund that repays a deleted account is settled by recording that', async () => {
  const { customer, order, id, tell, listed } = await paidOrder()
  await move(customer, order, 'cancelled')
  await customer.call(routes.deleteAccount, { body: { confirmation: 'DELETE' } })
  await tell('processed')
  const sent = { amount: TOTAL, reference: id.toUpperCase(), at: ctx.now() }
  await settleOwed(ctx.db, customer.user.id, sent)
  expect(await listed()).toBeUndefined()
})
