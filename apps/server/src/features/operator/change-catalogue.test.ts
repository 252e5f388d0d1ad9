import { routes } from '@printmarket/contract'
import type { Product } from '@printmarket/domain'
import { expect, test } from 'vitest'
import {
  addToCart,
  generate,
  listingBody,
  NAGPUR,
  newCustomer,
  newSeller,
  placeOrder,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'
import { readCatalogue, stockCatalogue } from '../catalogue/index.ts'
import { addCategory, addProduct, setArchived } from './index.ts'

const { origin, ctx } = await startServer()
const { db, now } = ctx
const customer = await newCustomer(origin)

const idsOf = async (route: typeof routes.listProducts | typeof routes.listCategories) =>
  (await customer.call(route)).items.map(({ id }) => id)

const weddingCard: Product = {
  id: 'wedding-card',
  categoryId: 'invitations',
  name: 'Wedding Card',
  blurb: '',
  keywords: ['shaadi'],
  piece: { size: { widthMm: 127, heightMm: 178 }, gsm: 300, sides: 1, sheets: 1 },
  starter: { basePrice: 1200, minQty: 50, turnaroundDays: 4, optionGroups: [], qtyTiers: [] },
}

test('a running server offers a new product, with a picture and designs', async () => {
  await expect(addProduct(db, weddingCard, now())).rejects.toThrow('invitations is unknown')
  await addCategory(
    db,
    { id: 'invitations', name: 'Invitations', icon: 'printer', keywords: [] },
    now(),
  )
  await addProduct(db, weddingCard, now())
  await expect(addProduct(db, weddingCard, now())).rejects.toThrow('already')
  await expect.poll(() => idsOf(routes.listCategories)).toContain('invitations')

  await newSeller(origin, { listing: { productId: weddingCard.id } })
  const found = await customer.call(routes.search, { query: { q: 'shaadi', ...NAGPUR } })
  expect(found.products).toMatchObject([{ id: weddingCard.id, fromPrice: 100 }])
  const picture = await customer.send(routes.getProductPicture, { id: weddingCard.id })
  expect(picture.headers.get('content-type')).toBe('image/webp')
  expect((await generate(customer, 'Asha Sweets', weddingCard.id)).artworks).toHaveLength(4)
})

test('an archived product leaves the catalogue, offers and carts, and its orders stay', async () => {
  const seller = await newSeller(origin, { listing: { productId: 'flyer' } })
  const dearer = await seller.call(routes.createListing, {
    body: listingBody.build({ productId: 'slim-flyer', basePrice: 300 }),
  })
  const order = await placeOrder(customer, seller, 'offline')
  await addToCart(customer, seller, 100)
  const offered = async (query: object) =>
    (await customer.call(routes.listSellers, { query })).items
  const turnOn = () =>
    seller.call(routes.updateListing, { id: seller.listing.id, body: { active: true } })

  expect(await setArchived(db, 'product', 'flyer', true, now())).toBe(1)
  await expect.poll(() => idsOf(routes.listProducts)).not.toContain('flyer')
  expect(await offered({ productId: 'flyer' })).toEqual([])
  expect(await offered({ categoryId: 'flyers' })).toMatchObject([
    { listingId: dearer.id, fromPrice: 300 },
  ])
  expect((await customer.call(routes.getCart)).groups).toMatchObject([
    { items: [{ available: false }] },
  ])
  expect((await customer.call(routes.getOrder, { id: order.id })).items).toMatchObject([
    { productName: 'Flyer' },
  ])
  await expect(turnOn()).rejects.toMatchObject({ code: 'invalid_input' })

  await setArchived(db, 'product', 'flyer', false, now())
  await expect.poll(() => idsOf(routes.listProducts)).toContain('flyer')
  await turnOn()
  expect(await offered({ categoryId: 'flyers' })).toMatchObject([{ listingId: seller.listing.id }])
})

test('an archived category takes its products with it, and a restart does not bring them back', async () => {
  await setArchived(db, 'category', 'diaries', true, now())
  await expect(setArchived(db, 'product', 'diary', false, now())).rejects.toThrow('category')
  await stockCatalogue(db)
  const { categories, archived } = await readCatalogue(db)
  expect(categories.map(({ id }) => id)).not.toContain('diaries')
  expect([...archived.keys()]).toEqual(['diary', 'pocket-diary', 'notebook'])
})
