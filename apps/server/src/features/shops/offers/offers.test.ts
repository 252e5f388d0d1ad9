import { routes } from '@printmarket/contract'
import { distanceM, offsetPoint, type Point, shopReaches } from '@printmarket/domain'
import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { kmNorthOf, listingBody, newCustomer, newSeller } from '../../../testing/index.ts'
import { startServer } from '../../../testing/server.ts'
import { updateShop } from '../index.ts'

const { origin, ctx } = await startServer()
const customer = await newCustomer(origin)

let towns = 0
/** A place that no other test's shops reach. */
function newTown(): Point {
  return { lat: -40, lng: -170 + 15 * towns++ }
}

async function shopIdsAt(query: object) {
  const ids: string[] = []
  let cursor: string | undefined
  do {
    const page = await customer.call(routes.listSellers, { query: { ...query, cursor, limit: 2 } })
    ids.push(...page.items.map((shop) => shop.id))
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return ids
}

test('a shop is listed up to the last metre of its radius, whatever the filter', async () => {
  const town = newTown()
  const { shop, listing } = await newSeller(origin, { shop: town })
  const query = { ...kmNorthOf(town, 3), productId: 'visiting-card' }
  expect((await customer.call(routes.listSellers, { query })).items).toMatchObject([
    { id: shop.id, distanceM: 3000, listingId: listing.id, rating: null },
  ])
  expect(await shopIdsAt(kmNorthOf(town, 10.0004))).toEqual([shop.id])
  expect(await shopIdsAt(kmNorthOf(town, 10.0006))).toEqual([])
  expect(await shopIdsAt({ ...kmNorthOf(town, 15), withinKm: 50 })).toEqual([])
  expect(await shopIdsAt({ ...kmNorthOf(town, 6), withinKm: 5 })).toEqual([])
})

test('shops rank by distance, then rating, then id, and by rating alone with no location', async () => {
  const town = newTown()
  const ids: string[] = []
  for (const [km, rating] of [
    [2, 5],
    [1, null],
    [1, 3.5],
    [1, 4.5],
    [1, 4.5],
  ] as const) {
    const { shop } = await newSeller(origin, {
      shop: kmNorthOf(town, km),
      listing: { productId: 'diary' },
    })
    await updateShop(ctx, shop.id, { rating })
    ids.push(shop.id)
  }
  expect(await shopIdsAt({ ...town, categoryId: 'diaries' })).toEqual(
    [3, 4, 2, 1, 0].map((at) => ids[at]),
  )
  expect(await shopIdsAt({ productId: 'diary' })).toEqual([0, 3, 4, 2, 1].map((at) => ids[at]))
})

test('a category shows each product’s lowest price in reach and its nearest shop', async () => {
  const town = newTown()
  const near = await newSeller(origin, {
    shop: kmNorthOf(town, 1),
    listing: { basePrice: 300, minQty: 100 },
  })
  await newSeller(origin, { shop: kmNorthOf(town, 4), listing: { basePrice: 50, minQty: 200 } })
  await newSeller(origin, { shop: kmNorthOf(town, 11), listing: { basePrice: 1 } })
  const { items } = await customer.call(routes.listCategoryProducts, {
    id: 'visiting-cards',
    query: town,
  })
  expect(items).toMatchObject([
    {
      id: 'visiting-card',
      fromPrice: 10_000,
      fromQty: 200,
      nearest: { shopName: near.shop.shopName, distanceM: 1000 },
    },
    { fromPrice: null, nearest: null },
    { fromPrice: null, nearest: null },
  ])
})

test('what is on sale follows every change to a shop or a listing at once', async () => {
  const town = newTown()
  const seller = await newSeller(origin, { shop: town })
  const prices = async () =>
    (
      await customer.call(routes.listSellers, { query: { ...town, productId: 'visiting-card' } })
    ).items.map((shop) => shop.fromPrice)
  const dearer = await seller.call(routes.createListing, {
    body: listingBody.build({ basePrice: 900 }),
  })
  expect(await prices()).toEqual([100])
  await seller.call(routes.updateListing, { id: seller.listing.id, body: { active: false } })
  expect(await prices()).toEqual([900])
  await seller.call(routes.updateShop, { body: { paused: true } })
  expect(await prices()).toEqual([])
  await seller.call(routes.updateShop, { body: { paused: false } })
  expect(await prices()).toEqual([900])
  await seller.call(routes.deleteListing, { id: dearer.id })
  expect(await prices()).toEqual([])
  expect(await shopIdsAt(town)).toEqual([seller.shop.id])
})

test('the index agrees with the device’s geolib, page by page, across bands, the date line and a pole', async () => {
  const centres = [
    { lat: 20, lng: 79 },
    { lat: 5, lng: 179.95 },
    { lat: 88.5, lng: 10 },
  ]
  const metres = fc.oneof(
    fc.integer({ min: -4000, max: 4000 }),
    fc.integer({ min: -40_000, max: 40_000 }),
    fc.integer({ min: -450_000, max: 450_000 }),
  )
  const place = fc
    .tuple(fc.constantFrom(...centres), metres, metres)
    .map(([centre, north, east]) => offsetPoint(centre, north, east))
  const shops = []
  for (const [at, radiusKm] of await fc.sample(fc.tuple(place, fc.constantFrom(25, 50, 51, 500)), {
    seed: 1,
    numRuns: 40,
  })) {
    const price = 100 + ((shops.length * 7) % 40)
    const listing = { productId: 'poster', basePrice: price }
    const { shop } = await newSeller(origin, { shop: { ...at, radiusKm }, listing })
    shops.push({ ...shop, price })
  }
  await fc.assert(
    fc.asyncProperty(place, async (at) => {
      const listed = []
      for (let cursor; cursor !== null;) {
        const page = await customer.call(routes.listSellers, {
          query: { ...at, productId: 'poster', limit: 3, cursor },
        })
        listed.push(...page.items.map((shop) => [shop.id, shop.distanceM]))
        cursor = page.nextCursor
      }
      const reaching = shops
        .filter((shop) => shopReaches(shop, at))
        .sort((a, b) => distanceM(a, at) - distanceM(b, at))
      expect(listed).toEqual(reaching.map((shop) => [shop.id, distanceM(shop, at)]))

      const { items } = await customer.call(routes.listCategoryProducts, {
        id: 'posters',
        query: at,
      })
      const poster = items.find((product) => product.id === 'poster')
      expect(poster.nearest?.id).toBe(reaching[0]?.id)
      expect(poster.fromPrice ?? Infinity).toBe(Math.min(...reaching.map((shop) => shop.price)))
    }),
    { seed: 2, numRuns: 60 },
  )
})

test.each([
  ['business card', 'visiting-card'],
  ['Business Cards printing near me', 'visiting-card'],
  ['visting crad', 'visiting-card'],
  ['विजिटिंग कार्ड', 'visiting-card'],
  ['bill book', 'bill-book'],
  ['billbook', 'bill-book'],
  ['pamplet', 'flyer'],
  ['flex', 'banner'],
  ['baner', 'banner'],
  ['dairy', 'diary'],
  ['menu', 'folded-menu'],
  ['broucher', 'brochure'],
  ['गोल स्टिकर', 'sticker'],
  ['कपडे का बैनर', 'cloth-banner'],
  ['अख़बार', 'newspaper-insert'],
])('a search for "%s" finds %s first', async (q, productId) => {
  expect((await customer.call(routes.search, { query: { q } })).products[0]?.id).toBe(productId)
})

test('a search finds shops in reach through a typo, and takes wildcards as text', async () => {
  const town = newTown()
  const { shop } = await newSeller(origin, { shop: { ...town, shopName: 'Sri Ganesh Printers' } })
  await newSeller(origin, { shop: { ...newTown(), shopName: 'Ganesh Offset' } })
  const found = (q: string) => customer.call(routes.search, { query: { q, ...town } })
  expect((await found('ganash')).shops).toMatchObject([{ id: shop.id }])
  expect(await found('%')).toEqual({ products: [], shops: [] })
})

test('areas merge the ways that shops write a locality', async () => {
  const town = newTown()
  for (const locality of ['Sadar', 'sadar', 'Sadar'])
    await newSeller(origin, { shop: { ...town, locality, city: 'Nagpur' } })
  expect((await customer.call(routes.listAreas)).items).toEqual([
    { locality: 'Sadar', city: 'Nagpur', ...town, shopCount: 3 },
  ])
})
