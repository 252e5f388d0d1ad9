import { randomUUID } from 'node:crypto'
import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { inTransaction } from '../../platform/database/index.ts'
import { DAY_MS } from '../../platform/time.ts'
import { balanceOf, newCustomer, pay, topUp } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'
import { spendCredits } from './index.ts'

const { origin, ctx, wait, runJobs } = await startServer()

const buy = (person, plan, paymentMethod = 'wallet', idempotencyKey = randomUUID()) =>
  person.call(routes.purchasePlan, { idempotencyKey, body: { plan, paymentMethod } })
const spend = (person, credits) =>
  inTransaction(ctx.db, (trx) => spendCredits(ctx, trx, person.user.id, credits))
const planOf = (person) => person.call(routes.getSubscription)

/** Moves to the end of the person's month, in two steps so that their session stays alive. */
async function endMonth(person) {
  wait(20 * DAY_MS)
  wait(Date.parse((await planOf(person)).periodEnd) - ctx.now().getTime())
  await runJobs()
  await runJobs()
}

async function subscriber(plan, balance) {
  const person = await newCustomer(origin)
  await topUp(person, balance)
  await buy(person, plan)
  return person
}

test('free credits reset each month, and neither roll over nor come back with a restore', async () => {
  const person = await newCustomer(origin)
  await spend(person, 5)
  await expect(spend(person, 4)).rejects.toMatchObject({ status: 402, facts: { creditsLeft: 3 } })
  expect(await person.call(routes.restorePlan)).toMatchObject({ plan: 'free', creditsLeft: 3 })
  await endMonth(person)
  expect(await planOf(person)).toMatchObject({ plan: 'free', creditsLeft: 8 })
})

test('a purchase is charged once, and an upgrade costs the full price for a full new month', async () => {
  const person = await newCustomer(origin)
  await expect(buy(person, 'basic')).rejects.toMatchObject({
    code: 'insufficient_balance',
    facts: { shortfall: 9900 },
  })
  await topUp(person, 40_000)
  expect(await buy(person, 'basic', 'wallet', 'key')).toEqual(
    await buy(person, 'basic', 'wallet', 'key'),
  )
  await spend(person, 10)
  expect(await buy(person, 'pro')).toMatchObject({ plan: 'pro', creditsLeft: 400 })
  expect(await balanceOf(person)).toBe(200)
})

test('a plan bought online starts when it is paid, unless its buyer has moved higher meanwhile', async () => {
  const person = await newCustomer(origin)
  const [basic, pro] = [await buy(person, 'basic', 'online'), await buy(person, 'pro', 'online')]
  expect(await planOf(person)).toMatchObject({ plan: 'free' })
  await pay(person, pro.payment.id)
  await spend(person, 1)
  await pay(person, pro.payment.id)
  expect(await pay(person, basic.payment.id)).toMatchObject({ late: true })
  expect([await planOf(person), await balanceOf(person)]).toMatchObject([
    { plan: 'pro', creditsLeft: 399 },
    9900,
  ])
})

test('two payments begun for one month buy it once, and the second goes to the wallet', async () => {
  const person = await newCustomer(origin)
  const purchases = [await buy(person, 'pro', 'online'), await buy(person, 'pro', 'online')]
  wait(1000)
  for (const { payment } of purchases) await pay(person, payment.id)
  expect([await planOf(person), await balanceOf(person)]).toMatchObject([{ plan: 'pro' }, 29_900])
})

test('renewal debits the wallet once; if it is short there are 3 days of grace, which grant nothing, and then the free plan', async () => {
  const person = await subscriber('basic', 19_800)
  await spend(person, 60)
  await endMonth(person)
  expect([await planOf(person), await balanceOf(person)]).toMatchObject([
    { status: 'active', creditsLeft: 100 },
    0,
  ])
  await spend(person, 60)
  await endMonth(person)
  expect(await planOf(person)).toMatchObject({ plan: 'basic', status: 'grace', creditsLeft: 40 })
  wait(3 * DAY_MS)
  await topUp(person, 9900)
  await runJobs()
  expect([await planOf(person), await balanceOf(person)]).toMatchObject([
    { plan: 'free', status: 'expired', creditsLeft: 8 },
    9900,
  ])
})

test('a top-up during grace renews the plan', async () => {
  const person = await subscriber('basic', 9900)
  await endMonth(person)
  await topUp(person, 10_000)
  await runJobs()
  expect([await balanceOf(person), await planOf(person)]).toMatchObject([
    100,
    { plan: 'basic', status: 'active' },
  ])
})

test('a downgrade and a cancel take effect at the period’s end, and managing never upgrades for free', async () => {
  const person = await subscriber('pro', 60_000)
  expect(await buy(person, 'basic')).toMatchObject({
    plan: 'pro',
    nextPlan: 'basic',
    creditsLeft: 400,
  })
  await endMonth(person)
  const manage = (nextPlan) => person.call(routes.managePlan, { body: { nextPlan } })
  await expect(manage('pro')).rejects.toMatchObject({ status: 400 })
  expect(await manage('free')).toMatchObject({ plan: 'basic', creditsLeft: 100 })
  await endMonth(person)
  expect([await planOf(person), await balanceOf(person)]).toMatchObject([
    { plan: 'free', status: 'active' },
    20_200,
  ])
})
