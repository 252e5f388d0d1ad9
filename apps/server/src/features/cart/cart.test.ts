import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import {
  addToCart,
  cardPdf,
  checkOut,
  checkoutOf,
  newCustomer,
  newSeller,
  upload,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin } = await startServer()
const matte = [{ name: 'Finish', choices: [{ label: 'Matte', priceDelta: 50 }] }]

test.each([
  [199, 0.85, 1000, 169_150],
  [180, 0.7, 1000, 126_000],
  [101, 0.35, 250, 8838],
])('%i × %f × %i comes to exactly %i', async (basePrice, multiplier, qty, total) => {
  const seller = await newSeller(origin, {
    listing: { basePrice, qtyTiers: [{ qty, multiplier }] },
  })
  expect(await addToCart(await newCustomer(origin), seller, qty)).toMatchObject({ total })
})

test('lines never merge, are priced live, and say when more would cost less', async () => {
  const seller = await newSeller(origin, {
    listing: { basePrice: 200, optionGroups: matte, qtyTiers: [{ qty: 500, multiplier: 0.8 }] },
  })
  const customer = await newCustomer(origin)
  await addToCart(customer, seller, 500, { notes: 'For Asha' })
  const { id } = await addToCart(customer, seller, 500, { notes: 'For Ravi' })
  await customer.call(routes.updateCartItem, { id, body: { qty: 450 } })
  expect((await customer.call(routes.getCart)).groups).toMatchObject([
    {
      subtotal: 212_500,
      items: [
        { total: 100_000, largerForLess: null, choices: [{ group: 'Finish', label: 'Matte' }] },
        {
          qty: 450,
          total: 112_500,
          notes: 'For Ravi',
          largerForLess: { qty: 500, total: 100_000 },
        },
      ],
    },
  ])
})

test('the courier’s fee follows the weight of the whole order, charged once', async () => {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  await addToCart(customer, seller, 500)
  await addToCart(customer, seller, 500)
  expect((await customer.call(routes.getCart)).groups).toMatchObject([
    {
      weightG: 1362,
      deliveries: [
        { method: 'courier', fee: 9000 },
        { method: 'transport', fee: 0 },
      ],
    },
  ])
})

test.each([
  [
    'listing is turned off',
    (id: string) => [routes.updateListing, { id, body: { active: false } }] as const,
  ],
  ['listing is deleted', (id: string) => [routes.deleteListing, { id }] as const],
  [
    'choice is gone',
    (id: string) => [routes.updateListing, { id, body: { optionGroups: [] } }] as const,
  ],
  [
    'minimum has risen',
    (id: string) => [routes.updateListing, { id, body: { minQty: 1000 } }] as const,
  ],
  [
    'listing is now another product',
    (id: string) => [routes.updateListing, { id, body: { productId: 'sticker' } }] as const,
  ],
  ['shop has paused', () => [routes.updateShop, { body: { paused: true } }] as const],
])('a line whose %s blocks checkout until it is removed', async (_, change) => {
  const [seller, other, customer] = [
    await newSeller(origin, { listing: { optionGroups: matte } }),
    await newSeller(origin),
    await newCustomer(origin),
  ]
  const { id } = await addToCart(customer, seller, 100)
  await addToCart(customer, other, 100)
  const [route, request] = change(seller.listing.id)
  await seller.send(route, request)

  expect((await customer.call(routes.getCart)).groups[0].items).toMatchObject([
    { available: false, total: 0, productName: 'Visiting Card' },
  ])
  await expect(checkOut(customer, await checkoutOf(customer, 'offline'))).rejects.toMatchObject({
    status: 409,
    code: 'unavailable',
  })
  await customer.call(routes.removeCartItem, { id })
  expect((await checkOut(customer, await checkoutOf(customer, 'offline'))).orders).toHaveLength(1)
})

test('a line that cannot be ordered is refused by its field, and never enters the cart', async () => {
  const seller = await newSeller(origin, {
    listing: { basePrice: 50_000, minQty: 100, optionGroups: matte },
  })
  const customer = await newCustomer(origin)
  const { id: backArtworkId } = await upload(customer, await cardPdf())
  for (const [field, change] of [
    ['qty', { qty: 0 }],
    ['qty', { qty: 99 }],
    ['qty', { qty: 100.5 }],
    ['qty', { qty: 100_000 }],
    ['qty', { qty: 100_001 }],
    ['notes', { notes: 'x'.repeat(501) }],
    ['options', { options: {} }],
    ['backArtworkId', { backArtworkId }],
  ] as const) {
    await expect(addToCart(customer, seller, 100, change)).rejects.toMatchObject({
      status: 400,
      facts: { fields: { [field]: expect.any(String) } },
    })
  }
  expect((await customer.call(routes.getCart)).groups).toEqual([])
})

test('nobody orders from their own shop, or with somebody else’s artwork', async () => {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  await expect(addToCart(seller, seller, 1)).rejects.toMatchObject({ code: 'own_shop' })
  const { id: artworkId } = await upload(seller, await cardPdf())
  await expect(addToCart(customer, seller, 1, { artworkId })).rejects.toMatchObject({ status: 404 })
})
