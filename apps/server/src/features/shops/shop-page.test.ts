import { routes } from '@printmarket/contract'
import type { OpeningHours } from '@printmarket/domain'
import { expect, test } from 'vitest'
import { clientOf, newCustomer, newSeller } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, ctx, runJobs } = await startServer()
const visitor = clientOf(origin)

const hours: OpeningHours = [{ days: ['mon'], opens: '09:30', closes: '20:00' }]
const details = {
  address: '12 Press Lane',
  hours,
  shopPhone: '080 2553 1234',
  upiId: ' Kaveri@OKbank ',
  gstin: '29aagcb7383j1z4',
}

test('a visitor sees a shop only while it is public, and never its UPI id or GSTIN', async () => {
  const seller = await newSeller(origin, { shop: details })
  const { id } = seller.shop
  for (const route of [routes.getPublicShop, routes.listPublicShopReviews])
    for (const asked of [id, 'no-such-shop'])
      expect((await visitor.send(route, { id: asked })).status).toBe(404)

  await seller.call(routes.updateShop, { body: { isPublic: true } })
  const page = await visitor.call(routes.getPublicShop, { id })
  expect(page).toMatchObject({
    address: '12 Press Lane',
    hours,
    shopPhone: '+918025531234',
    listings: [{ id: seller.listing.id }],
  })
  expect(JSON.stringify(page)).not.toMatch(/okbank|29AAG|98765/i)
  expect(await (await newCustomer(origin)).call(routes.getSeller, { id })).toEqual(page)
})

test('a shop’s ids are tidied, kept through other changes, refused when wrong and cleared by a blank', async () => {
  const seller = await newSeller(origin, { shop: details })
  const change = (body: object) => seller.call(routes.updateShop, { body })
  expect(await change({ radiusKm: 5 })).toMatchObject({
    hours,
    upiId: 'kaveri@okbank',
    gstin: '29AAGCB7383J1Z4',
    sheetSize: '12x18',
    isPublic: false,
  })
  for (const [field, wrong] of Object.entries({
    upiId: 'kaveri',
    gstin: '29AAGCB7383J1Z5',
    hours: [{ ...hours[0], closes: '25:00' }],
  }))
    await expect(change({ [field]: wrong })).rejects.toThrow(field)
  expect(await change({ upiId: ' ', gstin: null })).toMatchObject({ upiId: null, gstin: null })
})

test('deleting the owner’s account takes the page down and erases its details', async () => {
  const seller = await newSeller(origin, { shop: { ...details, isPublic: true } })
  await seller.call(routes.updateProfile, { body: { gstin: details.gstin } })
  await seller.call(routes.deleteAccount, { body: { confirmation: 'DELETE' } })
  expect((await visitor.send(routes.getPublicShop, { id: seller.shop.id })).status).toBe(404)

  await runJobs()
  const left = [
    await ctx.db.selectFrom('shops').selectAll().where('id', '=', seller.shop.id).execute(),
    await ctx.db.selectFrom('users').selectAll().where('id', '=', seller.user.id).execute(),
  ]
  expect(JSON.stringify(left)).not.toMatch(/okbank|29AAG|Press Lane|25531234|opens/)
})
