import { Refusal, routes } from '@printmarket/contract'
import { isPrepaid, movesFor, paymentMethods, sum } from '@printmarket/domain'
import * as fc from 'fast-check'
import { sql } from 'kysely'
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
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, ctx, wait, runJobs, brokenRules } = await startServer({
  COMMISSION_PERCENT: '7.25',
})

const pick = fc.nat(20)
const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      do: fc.constant('order'),
      method: fc.constantFrom(...paymentMethods),
      quantities: fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1, maxLength: 2 }),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ do: fc.constant('topUp'), amount: fc.integer({ min: 1, max: 90_000 }) }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      do: fc.constant('pay'),
      pick,
      outcome: fc.constantFrom('succeeded', 'succeeded', 'failed'),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ do: fc.constant('advance'), pick, steps: fc.constantFrom(1, 2, 5) }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ do: fc.constantFrom('cancel', 'reject', 'takeCash'), pick }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      do: fc.constant('wait'),
      ms: fc.constantFrom(20 * MINUTE_MS, 31 * MINUTE_MS, 73 * HOUR_MS),
      jobs: fc.boolean(),
    }),
  },
)

async function newStory() {
  const customer = await newCustomer(origin)
  const sellers = [
    await newSeller(origin, { listing: { basePrice: 101 } }),
    await newSeller(origin),
  ]
  const payments: string[] = []
  /** What the gateway has taken from the customer, by payment: the one figure kept outside the server. */
  const taken = new Map<string, number>()
  const orders = async () =>
    (await customer.call(routes.listOrders, { query: { limit: 100 } })).items

  async function play(action) {
    if (action.do === 'order') {
      for (const [at, qty] of action.quantities.entries())
        await addToCart(customer, sellers[at], qty)
      const { payment } = await checkOut(customer, await checkoutOf(customer, action.method))
      if (payment) payments.unshift(payment.id)
    } else if (action.do === 'topUp') {
      payments.unshift(
        (
          await customer.call(routes.topUpWallet, {
            body: { amount: action.amount },
            idempotencyKey: `key${payments.length}`,
          })
        ).payment.id,
      )
    } else if (action.do === 'wait') {
      wait(action.ms)
      if (action.jobs) await runJobs()
    } else if (action.do === 'pay') {
      const { id, amount } = await pay(
        customer,
        payments[action.pick % Math.min(3, payments.length)] ?? 'none',
        action.outcome,
      )
      if (action.outcome === 'succeeded') taken.set(id, amount)
    } else {
      const all = await orders()
      let order = all[action.pick % all.length]
      if (!order) return
      const seller = sellers.find(({ shop }) => shop.id === order.sellerId)
      if (action.do === 'cancel') await move(customer, order, 'cancelled')
      if (action.do === 'reject') await move(seller, order, 'rejected', 'Busy')
      if (action.do === 'takeCash') await seller.call(routes.markOfflinePaid, order)
      for (let done = 0; done < (action.steps ?? 0); done++)
        order = await move(seller, order, movesFor('seller', order)[0]?.to ?? 'delivered')
    }
  }
  return { customer, taken, orders, play }
}

test('after each random order, payment, cancel and expiry, the money adds up', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 25 }), async (steps) => {
      const { customer, taken, orders, play } = await newStory()
      for (const action of steps) {
        await play(action).catch((error) => {
          if (!(error instanceof Refusal) || error.status >= 500) throw error
        })
        const { rows } = await sql`select
          (select coalesce(sum(amount), 0)::int8 from ledger_entries) as ledger_sum,
          (select count(*) from wallets where balance < 0) as negative_wallets,
          (select count(order_id) - count(distinct order_id) from ledger_transfers where kind = 'refund') as second_refunds
        `.execute(ctx.db)
        expect(rows).toEqual([{ ledgerSum: 0, negativeWallets: 0, secondRefunds: 0 }])
        const spent = sum((await orders()).filter(isPrepaid).map((order) => order.total))
        expect((await balanceOf(customer)) + spent).toBe(sum([...taken.values()]))
      }
      expect(await brokenRules()).toEqual([])
    }),
    { seed: 2027, numRuns: 16, endOnFailure: true },
  )

  // The seed must go on reaching every way that money moves, or the test proves less than it says.
  const { rows } = await sql<{ path: string }>`
    select distinct kind || ' ' || split_part(reference, ':', 1) as path from ledger_transfers
    union select distinct note from order_events where actor = 'system'`.execute(ctx.db)
  expect(rows.map((row) => row.path).sort()).toEqual([
    'commission commission',
    'earning release',
    'payment payment',
    'refund deposit',
    'refund release',
    'topup deposit',
    'unanswered',
    'unpaid',
  ])
}, 180_000)
