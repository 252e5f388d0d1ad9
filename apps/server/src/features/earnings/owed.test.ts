import { randomUUID } from 'node:crypto'
import { routes } from '@printmarket/contract'
import { expect, test, vi } from 'vitest'
import { paymentGateway } from '../../adapters/gateways.ts'
import { DAY_MS } from '../../platform/time.ts'
import { earn } from '../../testing/earning.ts'
import { startFakeRazorpay } from '../../testing/fake-razorpay.ts'
import { newCustomer, newSeller, topUp } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'
import { listDue, listOwed, settleOwed } from './index.ts'

const { origin, ctx, wait, runJobs } = await startServer()
const PHONE = '+919876543210'

const settle = ({ user }, amount, reference = randomUUID()) =>
  settleOwed(ctx.db, user.id, { amount, reference, at: ctx.now() })
const owedTo = async ({ user }) =>
  (await listOwed(ctx.db, ctx.now())).find(({ accountId }) => accountId === user.id)

async function leave(person) {
  await person.call(routes.deleteAccount, { body: { confirmation: 'DELETE' } })
  await runJobs()
}

test('a seller who leaves is repaid wallet and earnings, and then their phone is forgotten', async () => {
  const seller = await newSeller(origin)
  await earn(await newCustomer(origin), seller)
  const { id } = await topUp(seller, 20_000)
  const body = { method: 'upi', holderName: 'Asha Rao', upiId: 'asha@oksbi' }
  await seller.call(routes.setPayoutDetails, { body })
  expect(await (await seller.send(routes.exportData)).json()).toMatchObject({
    payoutDetails: body,
    earnings: [{ earned: 50_000 }],
  })
  await expect(settle(seller, 1)).rejects.toThrow('No deleted account')

  await leave(seller)
  expect(await ctx.db.selectFrom('payoutDetails').selectAll().execute()).toEqual([])
  expect(await owedTo(seller)).toMatchObject({
    phone: PHONE,
    wallet: 20_000,
    payable: 0,
    pending: 50_000,
    captures: [{ ref: `simulated_${id}`, amount: 20_000 }],
  })
  await expect(settle(seller, 20_001)).rejects.toThrow('more than the ₹200.00')
  expect(await settle(seller, 5000, 'UTR1')).toEqual({ isRepeat: false, left: 15_000 })
  expect(await settle(seller, 5000, 'UTR1')).toEqual({ isRepeat: true, left: 15_000 })

  wait(7 * DAY_MS)
  expect(await listDue(ctx.db, ctx.now())).toEqual([])
  expect(await owedTo(seller)).toMatchObject({ phone: PHONE, wallet: 15_000, payable: 50_000 })
  await settle(seller, 65_000)
  expect(await owedTo(seller)).toBeUndefined()
  expect(await ctx.db.selectFrom('deletions').select('phone').execute()).toEqual([{ phone: null }])
})

test('money that arrives after a deletion is listed, with the phone for 30 days', async () => {
  await using razorpay = await startFakeRazorpay(ctx.now)
  using _ = vi
    .spyOn(ctx, 'paymentProvider', 'get')
    .mockReturnValue(paymentGateway.parse(razorpay.environment))
  const customer = await newCustomer(origin)
  const { payment } = await customer.call(routes.topUpWallet, {
    body: { amount: 30_000 },
    idempotencyKey: 'key',
  })
  const { url } = await customer.call(routes.openPaymentPage, { ...payment, body: {} })
  await leave(customer)
  expect([razorpay.linkAt(url).status, await owedTo(customer)]).toEqual(['cancelled', undefined])

  await razorpay.deliver(origin, ...razorpay.pay(url, { id: 'pay_late' }))
  const owed = { wallet: 30_000, captures: [{ ref: 'pay_late' }] }
  expect(await owedTo(customer)).toMatchObject({ ...owed, phone: PHONE })
  wait(30 * DAY_MS)
  await runJobs()
  expect(await owedTo(customer)).toMatchObject({ ...owed, phone: null })
})
