import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { newSeller } from '../../../testing/index.ts'
import { startServer } from '../../../testing/server.ts'

const { origin, ctx, runJobs } = await startServer()
const seller = await newSeller(origin)
const post = (body) => seller.call(routes.createListing, { body })
const patch = ({ id }, body) => seller.call(routes.updateListing, { id, body })
const refusedAt = (field) => ({ status: 400, facts: { fields: { [field]: expect.any(String) } } })

const rate = (label, qty, total, group = 'Sides') => ({ choices: { [group]: label }, qty, total })
const sides = { name: 'Sides', choices: ['One', 'Both'].map((label) => ({ label, priceDelta: 0 })) }
const offer = (priceDelta, perJob) => ({
  name: 'Offer',
  choices: [{ label: 'Yes', priceDelta, perJob }],
})
const cards = {
  productId: 'visiting-card',
  turnaroundDays: 2,
  optionGroups: [sides],
  qtyTiers: [],
  rateCard: [rate('One', 100, 18_000), rate('One', 500, 50_000), rate('Both', 500, 80_000)],
}
const ft = (width, height) => ({ width, height, unit: 'ft' })
const flex = {
  ...cards,
  productId: 'banner',
  pricedBy: 'sqft',
  basePrice: 1200,
  optionGroups: [],
  rateCard: [],
}

test.each([
  [cards, { fromPrice: 18_000, fromQty: 100, minQty: 100 }],
  [flex, { fromPrice: 21_600, fromQty: 1 }],
  [{ ...flex, minSize: ft(2, 3), maxSize: ft(30, 10), minCharge: 5000 }, { fromPrice: 7200 }],
])(
  'a listing has its from-price, and its reply can be posted or patched again: %#',
  async (body, expected) => {
    const listing = await post(body)
    expect(listing).toMatchObject({ ...body, ...expected })
    expect(await post(listing)).toMatchObject({ ...body, ...expected })
    expect(await patch(listing, listing)).toEqual(listing)
    expect(await patch(listing, { active: false })).toEqual({ ...listing, active: false })
  },
)

test.each([false, true])(
  'a rate card follows renamed and reordered choices (sent again: %s)',
  async (isSent) => {
    const listing = await post(cards)
    const [
      {
        id,
        choices: [one, both],
      },
    ] = listing.optionGroups
    const choices = [
      { ...both, label: 'Double' },
      { ...one, label: 'Single' },
    ]
    const { rateCard } = await patch(listing, {
      ...(isSent && listing),
      optionGroups: [{ id, name: 'print_sides', choices }],
    })
    expect(rateCard).toEqual([
      rate('Single', 100, 18_000, 'print_sides'),
      rate('Single', 500, 50_000, 'print_sides'),
      rate('Double', 500, 80_000, 'print_sides'),
    ])
  },
)

test('a removed choice takes its rates along, but the card never vanishes unasked', async () => {
  const listing = await post({ ...cards, basePrice: 1 })
  const only = (label) => ({
    optionGroups: [{ name: 'Sides', choices: [{ label, priceDelta: 0 }] }],
  })
  expect(await patch(listing, only('Both'))).toMatchObject({
    rateCard: [rate('Both', 500, 80_000)],
    fromPrice: 80_000,
  })
  await expect(patch(listing, only('Other'))).rejects.toMatchObject(refusedAt('optionGroups'))
  await expect(patch(listing, { optionGroups: [] })).rejects.toMatchObject(
    refusedAt('optionGroups'),
  )
  expect(await patch(listing, { rateCard: [], basePrice: 200 })).toMatchObject({
    fromPrice: 100_000,
  })
})

test.each([
  ['basePrice', { ...cards, rateCard: [] }],
  ['rateCard.0.total', { ...cards, rateCard: [rate('One', 100, 0)] }],
  ['rateCard.1.total', { ...cards, optionGroups: [sides, offer(-100, false)] }],
  ['rateCard.0.total', { ...cards, optionGroups: [sides, offer(-18_000, true)] }],
  ['rateCard.0.choices', { ...cards, rateCard: [rate('Three', 100, 500)] }],
  ['rateCard.0.choices', { ...cards, rateCard: [rate('One', 100, 500, 'toString')] }],
  [
    'rateCard.1.choices',
    { ...cards, rateCard: [rate('One', 100, 500), { choices: {}, qty: 5, total: 500 }] },
  ],
  [
    'rateCard.1.qty',
    { ...cards, rateCard: [rate('One', 100, 500), rate(' One ', 100, 600, 'Sides ')] },
  ],
  ['rateCard', { ...cards, pricedBy: 'sqft' }],
  ['basePrice', { ...flex, optionGroups: [offer(-1200, false)] }],
  ['basePrice', { ...flex, optionGroups: [offer(-7200, true)], minSize: ft(3, 2) }],
  ['basePrice', { ...flex, pricedBy: 'piece', optionGroups: [offer(-1200, true)] }],
  ['maxSize.width', { ...flex, minSize: ft(4, 4), maxSize: ft(3, 20) }],
  ['minSize.height', { ...flex, minSize: ft(4, 0) }],
])('a price list is refused for its %s: %#', async (field, body) => {
  await expect(post(body)).rejects.toMatchObject(refusedAt(field))
})

test('the words of a rate card are erased with its shop', async () => {
  const leaver = await newSeller(origin, { listing: cards })
  await leaver.call(routes.deleteAccount, { body: { confirmation: 'DELETE' } })
  await runJobs()
  const kept = ctx.db.selectFrom('listings').selectAll().where('shopId', '=', leaver.shop.id)
  expect(JSON.stringify(await kept.execute())).not.toContain('Both')
})
