import { closeCodes, routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import {
  addToCart,
  balanceOf,
  type Client,
  clientOf,
  connect,
  move,
  moveThrough,
  NAGPUR,
  newCustomer,
  newSeller,
  pay,
  placeOrder,
  signIn,
  topUp,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'
import { readAuditLog, setAccountSuspended, setShopSuspended } from './index.ts'

const { origin, ctx, runJobs } = await startServer()
const { db, now } = ctx

const statusOf = async (person: Client, { id }: { id: string }) =>
  (await person.call(routes.getOrder, { id })).status

/** Two wallet orders of ₹500: one waiting for an answer, and one on the press. */
async function busyShop() {
  const [customer, seller] = [
    await newCustomer(origin),
    await newSeller(origin, { shop: { isPublic: true } }),
  ]
  await topUp(customer, 100_000)
  const [waiting, printing] = [
    await placeOrder(customer, seller, 'wallet'),
    await placeOrder(customer, seller, 'wallet'),
  ]
  await moveThrough(seller, printing, 'accepted', 'printing')
  return { customer, seller, waiting, printing }
}

test('a suspended shop is unlisted, takes no orders and cannot resume until it is reinstated', async () => {
  const { customer, seller } = await busyShop()
  const { id } = seller.shop
  const isListed = async () =>
    (await customer.call(routes.listSellers, { query: NAGPUR })).items.some(
      (shop) => shop.id === id,
    )
  const resume = () => seller.call(routes.updateShop, { body: { paused: false } })

  await setShopSuspended(db, id, true, now())
  expect(await isListed()).toBe(false)
  expect((await clientOf(origin).send(routes.getPublicShop, { id })).status).toBe(404)
  await expect(addToCart(customer, seller, 100)).rejects.toMatchObject({ code: 'unavailable' })
  await expect(resume()).rejects.toMatchObject({ code: 'shop_suspended' })

  await setShopSuspended(db, id, false, now())
  expect(await isListed()).toBe(false)
  await resume()
  expect(await isListed()).toBe(true)
  expect(await readAuditLog(db, { about: id, limit: 9 })).toMatchObject([
    { action: 'reinstate_shop' },
    { action: 'suspend_shop' },
  ])
})

test('its unstarted orders are refunded once, a late payment is kept, and it finishes what is on the press', async () => {
  const { customer, seller, waiting, printing } = await busyShop()
  const unpaid = await placeOrder(customer, seller, 'online', 200)
  await setShopSuspended(db, seller.shop.id, true, now())
  await runJobs()
  await runJobs()
  expect([await statusOf(customer, waiting), await statusOf(customer, unpaid)]).toEqual([
    'cancelled',
    'cancelled',
  ])
  await pay(customer, unpaid.paymentId)
  expect(await balanceOf(customer)).toBe(70_000)
  expect((await move(seller, printing, 'ready')).status).toBe('ready')
})

test('a suspended seller is signed out everywhere, and every open order of their shop is refunded', async () => {
  const { customer, seller } = await busyShop()
  using listener = await connect(seller)
  await setAccountSuspended(db, seller.user.id, true, now())
  expect(await listener.closed).toBe(closeCodes.signedOut)
  await expect(seller.call(routes.getProfile)).rejects.toMatchObject({ code: 'signed_out' })
  await expect(signIn(origin, seller.sub)).rejects.toMatchObject({ code: 'account_suspended' })
  await runJobs()
  expect(await balanceOf(customer)).toBe(100_000)

  await expect(setShopSuspended(db, seller.shop.id, false, now())).rejects.toThrow(
    'owner is suspended',
  )
  await setAccountSuspended(db, seller.user.id, false, now())
  const back = await signIn(origin, seller.sub)
  expect(await back.call(routes.getOwnShop)).toMatchObject({ suspended: true })
})

test('a suspended customer keeps their money, and the shop keeps the job that it has begun', async () => {
  const { customer, seller, waiting, printing } = await busyShop()
  await setAccountSuspended(db, customer.user.id, true, now())
  await runJobs()
  expect([await statusOf(seller, waiting), await statusOf(seller, printing)]).toEqual([
    'cancelled',
    'printing',
  ])
  await setAccountSuspended(db, customer.user.id, false, now())
  expect(await balanceOf(await signIn(origin, customer.sub))).toBe(50_000)
})
