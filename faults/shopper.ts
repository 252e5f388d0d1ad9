import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { isRefusal, type OrderSummary, routes } from '@printmarket/contract'
import {
  defaultPlanPrices,
  type OrderStatus,
  type Paise,
  paymentMethods,
} from '@printmarket/domain'
import {
  addToCart,
  checkOut,
  checkoutOf,
  type Client,
  type Customer,
  move,
  type Seller,
} from '../apps/server/src/testing/index.ts'
import type { Random } from '../bench/random.ts'
import type { Books } from './books.ts'
import type { Site } from './site.ts'

type Market = { site: Site; books: Books; seller: Seller; agent: Client }
type Standing = Pick<OrderSummary, 'status' | 'paymentStatus'>

export type Shopper = {
  buyPlan(): Promise<void>
  /** Does one thing with money, to its end. */
  act(): Promise<void>
  closeBooks(): void
}

/** A repeated move is refused with the order as it stands, which tells its sender the outcome. */
async function tryMove(person: Client, order: OrderSummary, to: OrderStatus): Promise<Standing> {
  try {
    return await move(person, order, to, 'Plans changed')
  } catch (error) {
    if (isRefusal(error, 'stale_status')) return error.facts.order as Standing
    throw error
  }
}

/** A customer who keeps their own account of every rupee. */
export function newShopper(
  { site, books, seller, agent }: Market,
  customer: Customer,
  random: Random,
): Shopper {
  const me = customer.user.id
  let balance = 0

  function enter(kind: string, amount: Paise, ...orderId: string[]): void {
    balance += amount
    books.note(`${kind}-entry`, `wallet:${me}`, amount, ...orderId)
  }

  async function pay(id: string, amount: Paise): Promise<void> {
    await site.pay(customer, id, random)
    books.note('payment', id, me, amount, 'succeeded')
    books.note('capture', id, amount)
  }

  async function topUp(amount: Paise): Promise<void> {
    const request = { body: { amount }, idempotencyKey: randomUUID() }
    await pay((await customer.call(routes.topUpWallet, request)).payment.id, amount)
    enter('topup', amount)
  }

  async function getCredit(): Promise<void> {
    const { id } = await customer.call(routes.openThread, { body: { type: 'support' } })
    const body = { amount: 1 + random.below(100), reason: 'Sorry for the wait' }
    await agent.call(routes.creditWallet, { id, body, idempotencyKey: randomUUID() })
    enter('credit', body.amount)
  }

  async function placeOrder(): Promise<OrderSummary> {
    const method = random.oneOf(paymentMethods)
    const line = await addToCart(customer, seller, 1 + random.below(500))
    for (;;) {
      const body = await checkoutOf(customer, method)
      assert(body.expectedTotal >= line.total, `Lost: cart line ${line.id}`)
      if (method === 'wallet' && balance < body.expectedTotal) await topUp(body.expectedTotal)
      // A line has no key, so one whose reply was lost may join the cart after it was read.
      const placed = await checkOut(customer, body).catch((error: unknown) => {
        if (!isRefusal(error, 'price_changed')) throw error
      })
      const order = placed?.orders[0]
      if (!order) continue
      assert.equal(order.total, body.expectedTotal)
      if (method === 'wallet') enter('payment', -order.total, order.id)
      if (!placed.payment) return order
      await pay(placed.payment.id, order.total)
      return { ...order, paymentStatus: 'paid' }
    }
  }

  async function order(): Promise<void> {
    const placed = await placeOrder()
    const cancel = (): Promise<Standing> => tryMove(customer, placed, 'cancelled')
    const reject = (): Promise<Standing> => tryMove(seller, placed, 'rejected')
    const accept = (): Promise<Standing> => tryMove(seller, placed, 'accepted')
    const moves = random.oneOf([[], [accept], [cancel], [reject], [cancel, reject]])
    const outcomes = await Promise.all(moves.map((make) => make()))
    const { status, paymentStatus } = outcomes[0] ?? placed
    assert(
      outcomes.every((outcome) => outcome.status === status && status !== 'placed'),
      `Order ${placed.id} was not moved, or was moved two ways`,
    )
    books.note('order', placed.id, me, placed.total, status, paymentStatus)
    if (moves.length > 0) books.note('move', placed.id, status)
    if (placed.paymentMethod !== 'offline' && ['cancelled', 'rejected'].includes(status))
      enter('refund', placed.total, placed.id)
  }

  return {
    async buyPlan() {
      await topUp(defaultPlanPrices.pro)
      const body = { plan: 'pro', paymentMethod: 'wallet' } as const
      await customer.call(routes.purchasePlan, { body, idempotencyKey: randomUUID() })
      enter('payment', -defaultPlanPrices.pro)
    },
    act: () => random.oneOf([order, order, order, getCredit, () => topUp(10_000)])(),
    closeBooks() {
      if (balance > 0) books.note('balance', me, balance)
    },
  }
}
