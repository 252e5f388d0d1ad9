import { randomUUID } from 'node:crypto'
import { routes } from '@printmarket/contract'
import { scaleAmount, sum } from '@printmarket/domain'
import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { DAY_MS } from '../../platform/time.ts'
import { chargeShop, complain, earn } from '../../testing/earning.ts'
import { newCustomer, newSeller } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'
import { listDue, recordPayout } from './index.ts'

const { origin, ctx, wait, newAgent, brokenRules, runJobs, expo } = await startServer({
  COMMISSION_PERCENT: '10',
})

async function newShop() {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  return {
    seller,
    customer,
    agent: await newAgent(),
    balances: async () => {
      const { pending, held, payable, paid } = await seller.call(routes.getEarnings)
      return { pending, held, payable, paid }
    },
    payOut: (amount, reference = randomUUID(), early = false) =>
      recordPayout(ctx.db, seller.shop.id, { amount, reference, early, at: ctx.now() }),
    statement: async (month) => {
      const response = await seller.send(routes.getEarningStatement, { query: { month } })
      return (await response.text()).trimEnd().split('\r\n')
    },
  }
}

const none = { pending: 0, held: 0, payable: 0, paid: 0 }

test('an order’s total less commission is pending for 7 days, then payable, then paid', async () => {
  const { seller, customer, balances, payOut } = await newShop()
  const standing = async () => (await seller.call(routes.listEarningEntries)).items.at(-1).standing
  const due = async () =>
    (await listDue(ctx.db, ctx.now())).filter(({ shopId }) => shopId === seller.shop.id)
  expect(await balances()).toEqual(none)

  await earn(customer, seller)
  wait(7 * DAY_MS - 1)
  expect(await balances()).toEqual({ ...none, pending: 45_000 })
  expect([await standing(), await due()]).toMatchObject([{ status: 'pending' }, []])
  await expect(payOut(1)).rejects.toThrow('more than the ₹0.00 that is payable')

  wait(1)
  expect(await balances()).toEqual({ ...none, payable: 45_000 })
  expect([await standing(), await due()]).toMatchObject([
    { status: 'payable' },
    [{ payable: 45_000 }],
  ])
  await expect(payOut(45_001)).rejects.toThrow('more than the ₹450.00 that is payable')

  await payOut(45_000)
  expect(await balances()).toEqual({ ...none, paid: 45_000 })
  expect([await standing(), await due()]).toMatchObject([{ status: 'settled' }, []])
})

test('an open support thread holds its order’s earnings, and one with no message does not', async () => {
  const { seller, customer, agent, balances } = await newShop()
  const order = await earn(customer, seller)
  wait(7 * DAY_MS)
  await customer.call(routes.openThread, { body: { type: 'support', orderId: order.id } })
  expect(await balances()).toEqual({ ...none, payable: 45_000 })

  const thread = await complain(customer, order)
  await chargeShop(agent, thread, 5000)
  expect(await balances()).toEqual({ ...none, pending: 40_000, held: 40_000 })
  expect((await seller.call(routes.listEarningEntries)).items).toMatchObject([
    { kind: 'credit', amount: -5000, reason: 'Misprint', standing: null },
    { kind: 'commission', amount: -5000 },
    {
      kind: 'earning',
      amount: 50_000,
      order: { id: order.id },
      standing: { status: 'held', unpaid: 40_000 },
    },
  ])
  await agent.call(routes.closeThread, thread)
  expect(await balances()).toEqual({ ...none, payable: 40_000 })
})

test('a transfer that a complaint overtook is recorded as early, payable earnings first', async () => {
  const { seller, customer, balances, payOut } = await newShop()
  const disputed = await earn(customer, seller)
  await earn(customer, seller)
  wait(7 * DAY_MS)
  await complain(customer, disputed)
  await expect(payOut(60_000)).rejects.toThrow('--early')
  await expect(payOut(90_001, 'EARLY', true)).rejects.toThrow('₹900.00 that is payable or pending')
  await payOut(60_000, 'EARLY', true)
  expect(await balances()).toEqual({ payable: 0, pending: 30_000, held: 30_000, paid: 60_000 })
})

test('a shop is told of each charge and payout, once', async () => {
  const { seller, customer, agent, payOut } = await newShop()
  const order = await earn(customer, seller)
  await seller.call(routes.registerPushToken, { body: { token: 'ExpoPushToken[shop]' } })
  await chargeShop(agent, await complain(customer, order), 5000)
  await payOut(40_000, 'TOLD', true)
  await payOut(40_000, 'TOLD', true)
  await runJobs()
  expect(expo.taken.map(({ body }) => body)).toEqual([
    `Support has credited ₹50.00 to the customer of ${order.number}, out of your earnings.`,
    '₹400.00 has been sent to you. Its reference is TOLD.',
  ])
})

test('a reference records one payout, and one that was refused uses up none', async () => {
  const [shop, other] = [await newShop(), await newShop()]
  for (const { customer, seller } of [shop, other]) await earn(customer, seller)
  wait(7 * DAY_MS)
  await expect(shop.payOut(99_000, 'UTR1')).rejects.toThrow('Nothing was recorded')
  expect(await shop.payOut(10_000, 'UTR1')).toEqual({ isRepeat: false, left: 35_000 })
  expect(await shop.payOut(10_000, 'UTR1')).toEqual({ isRepeat: true, left: 35_000 })
  await expect(shop.payOut(20_000, 'UTR1')).rejects.toThrow('₹100.00 to the same payee')
  await expect(other.payOut(10_000, 'UTR1')).rejects.toThrow('₹100.00 to another payee')
})

test('a month ends at India’s midnight, and the next opens at its closing balance', async () => {
  const year = ctx.now().getUTCFullYear() + 1
  wait(new Date(`${year}-01-31T23:59:59.999+05:30`) - ctx.now())
  const { seller, customer, payOut, statement } = await newShop()
  const first = await earn(customer, seller)
  wait(1)
  const second = await earn(customer, seller, 1)
  wait(7 * DAY_MS)
  await payOut(30_050, '=123456789012')

  const headings = 'Date (IST),Description,Order,Credit (INR),Debit (INR),Balance (INR)'
  expect(await statement(`${year}-01`)).toEqual([
    headings,
    ',Opening balance,,,,0.00',
    `${year}-01-31 23:59,Order delivered,${first.number},500.00,,500.00`,
    `${year}-01-31 23:59,Commission,${first.number},,50.00,450.00`,
    ',Closing balance,,,,450.00',
  ])
  expect(await statement(`${year}-02`)).toEqual([
    headings,
    ',Opening balance,,,,450.00',
    `${year}-02-01 00:00,Order delivered,${second.number},1.00,,451.00`,
    `${year}-02-01 00:00,Commission,${second.number},,0.10,450.90`,
    `${year}-02-08 00:00,Payout =123456789012,,,300.50,150.40`,
    ',Closing balance,,,,150.40',
  ])
  expect(await statement(`${year}-03`)).toEqual([
    headings,
    ',Opening balance,,,,150.40',
    ',Closing balance,,,,150.40',
  ])
  expect((await statement(`${year}-13`))[0]).toContain('Enter a month')
})

test('payout details are read as people type them, and each mistake is named', async () => {
  const seller = await newSeller(origin)
  const save = (body) => seller.call(routes.setPayoutDetails, { body })
  await save({ method: 'upi', holderName: 'Asha', upiId: 'Asha @OKSBI' })
  await save({
    method: 'bank',
    holderName: ' Asha  Rao',
    accountNumber: '0012 3456 789',
    ifsc: 'sbino001234',
  })
  await expect(
    save({ method: 'bank', holderName: '', accountNumber: '12', ifsc: 'SBI' }),
  ).rejects.toThrow(/holderName.*accountNumber.*ifsc/)
  await expect(save({ method: 'cheque' })).rejects.toThrow('method: Choose one of: bank, upi')
  expect((await seller.call(routes.getEarnings)).payoutDetails).toEqual({
    method: 'bank',
    holderName: 'Asha Rao',
    accountNumber: '00123456789',
    ifsc: 'SBIN0001234',
  })
})

const step = fc.record({
  act: fc.constantFrom('earn', 'earn', 'wait', 'wait', 'complain', 'close', 'charge', 'pay', 'pay'),
  size: fc.noBias(fc.integer({ min: 1, max: 300 })),
})

test('after each random delivery, complaint, charge and payout, the figures match a plain model', async () => {
  const outcomes = new Set()
  const went = async (act, attempt) => {
    const done = await attempt.then(
      () => true,
      () => false,
    )
    outcomes.add(`${act} ${done}`)
    return done
  }
  const story = async (steps) => {
    const { seller, customer, agent, balances, payOut, statement } = await newShop()
    const orders = []
    const isRipe = (order) => order.ripeAt <= ctx.now().getTime()
    const isPayable = (order) => isRipe(order) && !order.open
    const left = (which) => sum(orders.filter(which).map((order) => order.left))
    let paid = 0
    for (const { act, size } of steps) {
      const [order, amount] = [orders[size % orders.length], size * 53]
      if (act === 'earn') {
        const { id, total } = await earn(customer, seller, size)
        const ripeAt = ctx.now().getTime() + 7 * DAY_MS
        orders.push({ id, ripeAt, left: total - scaleAmount(total, 1000) })
      } else if (act === 'wait') {
        wait((size % 9) * DAY_MS)
        for (const person of [customer, agent]) await person.call(routes.getWallet)
      } else if (act === 'complain' && order) {
        Object.assign(order, { thread: await complain(customer, order), open: true })
      } else if (act === 'close' && order?.open) {
        await agent.call(routes.closeThread, order.thread)
        order.open = false
      } else if (act === 'charge' && order?.thread) {
        const fits = amount <= order.left
        expect(await went(act, chargeShop(agent, order.thread, amount))).toBe(fits)
        if (fits) order.left -= amount
      } else if (act === 'pay') {
        let rest = amount <= left(isPayable) ? amount : 0
        expect(await went(act, payOut(amount))).toBe(rest > 0)
        paid += rest
        for (const oldest of orders.filter(isPayable)) {
          const share = Math.min(rest, oldest.left)
          oldest.left -= share
          rest -= share
        }
      }
      expect(await balances()).toEqual({
        pending: left((one) => !isPayable(one)),
        held: left((one) => isRipe(one) && one.open),
        payable: left(isPayable),
        paid,
      })
    }

    let balance = 0
    for (const month of (await seller.call(routes.getEarnings)).months.toReversed())
      for (const line of (await statement(month)).slice(1)) {
        const [credit, debit, shown] = line
          .split(',')
          .slice(3)
          .map((cell) => Math.round(cell * 100))
        balance += credit - debit
        expect(shown).toBe(balance)
      }
    expect([balance, await brokenRules()]).toEqual([left(() => true), []])
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), story), {
    seed: 2027,
    numRuns: 5,
    endOnFailure: true,
  })
  expect(outcomes).toEqual(new Set(['charge false', 'charge true', 'pay false', 'pay true']))
}, 120_000)
