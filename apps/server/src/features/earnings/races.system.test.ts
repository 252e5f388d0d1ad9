import { setTimeout } from 'node:timers/promises'
import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { chargeShop, complain, earn } from '../../testing/earning.ts'
import { balanceOf, newCustomer, newSeller } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'
import { recordPayout } from './index.ts'

const { origin, ctx, newAgent } = await startServer({ PAYABLE_AFTER_DAYS: '0' })

const payOut = (seller, amount, reference) =>
  recordPayout(ctx.db, seller.shop.id, { amount, reference, at: ctx.now() })
const refusalsOf = async (attempts) =>
  (await Promise.allSettled(attempts)).flatMap(({ reason }) => reason?.message ?? [])

test.each([
  ['one reference', () => 'SAME', 0, 20_000],
  ['references of their own', (_, at) => `UTR${at}`, 6, 40_000],
])('eight payouts at once with %s never overpay', async (_, referenceOf, refused, paid) => {
  const seller = await newSeller(origin)
  await earn(await newCustomer(origin), seller)
  const references = Array.from({ length: 8 }, referenceOf)
  expect(
    await refusalsOf(references.map((reference) => payOut(seller, 20_000, reference))),
  ).toEqual(Array.from({ length: refused }, () => expect.stringContaining('that is payable')))
  expect(await seller.call(routes.getEarnings)).toMatchObject({ paid, payable: 50_000 - paid })
})

test('a payout and a support charge never both get the same earnings', async () => {
  const agent = await newAgent()
  for (let delayMs = 0; delayMs < 30; delayMs += 2) {
    const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
    const thread = await complain(customer, await earn(customer, seller))
    await agent.call(routes.closeThread, thread)
    const refusals = await refusalsOf([
      chargeShop(agent, thread, 30_000),
      setTimeout(delayMs).then(() => payOut(seller, 30_000, `RACE${delayMs}`)),
    ])
    expect(refusals).toEqual([expect.stringContaining('₹200.00')])
    const { paid, payable } = await seller.call(routes.getEarnings)
    expect([paid + (await balanceOf(customer)), payable]).toEqual([30_000, 20_000])
  }
})
