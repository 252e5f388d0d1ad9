import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { listingBody, newCustomer, newPerson, newSeller, shopBody } from '../../../testing/index.ts'
import { startServer } from '../../../testing/server.ts'

const { origin } = await startServer()
const finish = (...choices: [string, number][]) => [
  { name: 'Finish', choices: choices.map(([label, priceDelta]) => ({ label, priceDelta })) },
]

test('a shop needs the seller role, and an account has one shop', async () => {
  const person = await newPerson(origin, 'customer')
  const open = () => person.call(routes.createShop, { body: shopBody.build() })
  await expect(open()).rejects.toMatchObject({ code: 'seller_role_required' })
  await person.call(routes.updateProfile, { body: { role: 'seller' } })
  const shop = await open()
  await expect(open()).rejects.toMatchObject({ code: 'shop_exists' })
  expect((await person.call(routes.getProfile)).shopId).toBe(shop.id)
})

test('every product’s starter listing can be posted as it is', async () => {
  const seller = await newSeller(origin)
  const { items } = await seller.call(routes.listProducts)
  expect(items).toHaveLength(24)
  for (const { id } of items) {
    const { starter } = await seller.call(routes.getProduct, { id })
    expect(
      await seller.call(routes.createListing, { body: { productId: id, ...starter } }),
    ).toMatchObject(starter)
  }
})

test('choices keep their ids through a new price or a new name, and a new choice gets its own', async () => {
  const seller = await newSeller(origin, {
    listing: { optionGroups: finish(['Gloss', 0], ['Matte', 50]) },
  })
  const {
    id,
    optionGroups: [group],
  } = seller.listing
  const [gloss, matte] = group.choices
  const choices = [
    { label: 'Matte', priceDelta: 70 },
    { label: 'Gloss', priceDelta: 5 },
    { ...gloss, label: 'Shiny' },
  ]
  const {
    optionGroups: [edited],
  } = await seller.call(routes.updateListing, {
    id,
    body: { optionGroups: [{ name: 'Finish', choices }] },
  })
  expect(edited).toMatchObject({ id: group.id, choices: [{ id: matte.id }, {}, { id: gloss.id }] })
  expect(new Set(edited.choices.map((choice) => choice.id)).size).toBe(3)
})

test.each([
  ['basePrice', { basePrice: 0 }],
  ['basePrice', { basePrice: 1.5 }],
  ['basePrice', { optionGroups: finish(['Gloss', 0], ['None', -100]) }],
  ['basePrice', { qtyTiers: [{ qty: 10, multiplier: 0.0099 }] }],
  ['qtyTiers.0.multiplier', { qtyTiers: [{ qty: 10, multiplier: 0 }] }],
  ['qtyTiers.0.multiplier', { qtyTiers: [{ qty: 10, multiplier: 10.5 }] }],
  ['qtyTiers.0.multiplier', { qtyTiers: [{ qty: 10, multiplier: 0.12345 }] }],
  [
    'qtyTiers.1.qty',
    {
      qtyTiers: [
        { qty: 10, multiplier: 0.9 },
        { qty: 10, multiplier: 0.8 },
      ],
    },
  ],
  ['optionGroups.0.choices', { optionGroups: finish() }],
  ['optionGroups.0.choices.1.label', { optionGroups: finish(['Matte', 0], ['matte', 5]) }],
  ['productId', { productId: 'mug' }],
])('a listing is refused for its %s, new or edited: %j', async (field, change) => {
  const seller = await newSeller(origin)
  const refused = { status: 400, facts: { fields: { [field]: expect.any(String) } } }
  await expect(
    seller.call(routes.createListing, { body: listingBody.build(change) }),
  ).rejects.toMatchObject(refused)
  await expect(
    seller.call(routes.updateListing, { id: seller.listing.id, body: change }),
  ).rejects.toMatchObject(refused)
  expect((await seller.call(routes.listOwnListings)).items).toEqual([seller.listing])
})

test('a listing that is turned off is its seller’s alone, and an edit leaves it off', async () => {
  const [seller, customer] = [
    await newSeller(origin, { listing: { minQty: 50 } }),
    await newCustomer(origin),
  ]
  const { id } = seller.listing
  await seller.call(routes.updateListing, { id, body: { active: false } })
  await seller.call(routes.updateListing, { id, body: { basePrice: 120 } })
  expect(await seller.call(routes.getListing, { id })).toMatchObject({
    active: false,
    basePrice: 120,
    minQty: 50,
  })
  await expect(customer.call(routes.getListing, { id })).rejects.toMatchObject({ status: 404 })
  expect((await customer.call(routes.getSeller, { id: seller.shop.id })).listings).toEqual([])
})
