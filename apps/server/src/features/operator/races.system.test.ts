import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import {
  addToCart,
  balanceOf,
  checkOut,
  checkoutOf,
  listingBody,
  newCustomer,
  newSeller,
  topUp,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'
import { setArchived, setShopSuspended } from './index.ts'

const { origin, ctx, runJobs } = await startServer()

test('listings added while their product is archived do not stay on sale', async () => {
  const sellers = await Promise.all(Array.from({ length: 8 }, () => newSeller(origin)))
  const body = listingBody.build({ productId: 'poster' })
  const statuses: number[] = []
  const listing = sellers.map(async (seller) => {
    for (let round = 0; round < 10; round++)
      statuses.push((await seller.send(routes.createListing, { body })).status)
  })
  await expect.poll(() => statuses.length, { interval: 1, timeout: 10_000 }).toBeGreaterThan(0)
  await Promise.all([setArchived(ctx.db, 'product', 'poster', true, ctx.now()), ...listing])

  expect(statuses.filter((status) => status >= 500)).toEqual([])
  const customer = await newCustomer(origin)
  expect(
    (await customer.call(routes.listSellers, { query: { categoryId: 'posters' } })).items,
  ).toEqual([])
})

test('whoever checks out while a shop is being suspended ends with all their money', async () => {
  const seller = await newSeller(origin)
  const carts = await Promise.all(
    Array.from({ length: 8 }, async () => {
      const customer = await newCustomer(origin)
      await topUp(customer, 50_000)
      await addToCart(customer, seller, 500)
      return { customer, body: await checkoutOf(customer, 'wallet') }
    }),
  )
  const checkouts = carts.map(({ customer, body }) => checkOut(customer, body))
  await Promise.any(checkouts)
  await setShopSuspended(ctx.db, seller.shop.id, true, ctx.now())
  await Promise.all([runJobs(), Promise.allSettled(checkouts)])
  for (const { customer } of carts) expect(await balanceOf(customer)).toBe(50_000)
})
