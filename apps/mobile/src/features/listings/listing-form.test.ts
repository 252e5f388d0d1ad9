import { expect, test } from '@jest/globals'
import { offeredQuantities, readPastedCard, standardProducts } from '@printmarket/domain'
import { factsAsTyped, factsForm } from './choice-facts'
import { listingForm } from './listing-form'
import { readPriceList } from './price-preview'
import { totalsAfterMoving, withPasted } from './rate-rows'
import { missingGroups, standardChoicesOf, starterListing } from './standard-choices'
import { listingAsTyped } from './typed-listing'

const [visitingCard] = standardProducts
const cards = {
  ...listingAsTyped(starterListing(visitingCard)),
  kind: 'piece',
  basePrice: '2',
  optionGroups: [
    {
      name: 'Finish',
      choices: [
        { label: 'Gloss', priceDelta: '' },
        { label: 'Matte', priceDelta: '0.50' },
      ],
    },
  ],
  qtyTiers: [{ qty: '500', multiplier: '0.8' }],
}

function problemsOf(typed: object) {
  const issues = listingForm.safeParse(typed).error?.issues ?? []
  return Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message]))
}

test.each(standardProducts)('the starter for $name comes through the form unchanged', (product) => {
  const listing = starterListing(product)
  const { rateCard, ...rest } = listingForm.parse(listingAsTyped(listing))
  expect({ ...rest, rateCard: new Set(rateCard) }).toEqual({
    ...listing,
    rateCard: new Set(listing.rateCard),
  })
})

test('a renamed and repriced choice keeps its id and its facts', () => {
  const choice = { id: 'c1', label: 'Thick', gsm: 350, priceDelta: '₹ 1/-' }
  const optionGroups = [{ id: 'g1', name: 'Card', choices: [choice] }]
  expect(listingForm.parse({ ...cards, optionGroups }).optionGroups).toEqual([
    { id: 'g1', name: 'Card', choices: [{ ...choice, priceDelta: 100 }] },
  ])
})

test('prices as people type them give the same listing as clean ones', () => {
  const typed = { ...cards, basePrice: 'Rs. 2/-', minQty: ' १०० ' }
  expect(listingForm.parse(typed)).toEqual(listingForm.parse(cards))
})

test('each problem is reported at its own field', () => {
  const qtyTiers = [{ qty: '', multiplier: '80%' }]
  expect(Object.keys(problemsOf({ ...cards, basePrice: '2,5', qtyTiers }))).toEqual([
    'basePrice',
    'qtyTiers.0.qty',
    'qtyTiers.0.multiplier',
  ])
  expect(problemsOf({ ...cards, qtyTiers: [...cards.qtyTiers, ...cards.qtyTiers] })).toEqual({
    'qtyTiers.1.qty': 'This is already in the list.',
  })
  expect(problemsOf({ ...cards, basePrice: '0' }).basePrice).toContain('at least 1 paisa')
})

test('the table prices the picked choices, and stays up while a tier is half typed', () => {
  const qtyTiers = [...cards.qtyTiers, { qty: '1000', multiplier: '' }]
  const list = readPriceList({ ...cards, qtyTiers })
  expect(offeredQuantities(list, visitingCard.piece, { options: { Finish: 'Matte' } })).toEqual([
    { qty: 100, total: 25_000 },
    { qty: 500, total: 100_000 },
  ])
  expect(readPriceList({ ...cards, basePrice: '' })).toBeNull()
})

test('what was removed can be added back, also to a renamed group', () => {
  const thick = { label: '350 gsm', gsm: 350, priceDelta: 25 }
  const paper = { name: 'Paper', choices: [{ label: '300 gsm', gsm: 300, priceDelta: 0 }, thick] }
  const sides = { name: 'Sides', choices: [{ label: 'One side', priceDelta: 0 }] }
  const renamed = { name: 'Card', choices: [{ label: '300 GSM', priceDelta: '0' }] }
  expect(standardChoicesOf([paper, sides], renamed)).toContain(thick)
  expect(missingGroups([paper, sides], [renamed])).toEqual([sides])
})

test('a size typed in feet is kept in millimetres, and half a size is refused', () => {
  const sized = (width, height) => ({ ...factsAsTyped({}), size: { width, height, unit: 'ft' } })
  expect(factsForm.parse(sized('12', '2.5'))).toEqual({
    size: { widthMm: 3657.6, heightMm: 762 },
  })
  expect(factsForm.safeParse(sized('12', '')).error?.issues).toMatchObject([
    { path: ['size', 'height'], message: 'Fill this in.' },
  ])
})

test('an option that joins the rate card starts at what it cost before', () => {
  const typed = listingAsTyped(starterListing(visitingCard))
  const finish = typed.optionGroups.find(({ name }) => name === 'Finish')
  const totals = totalsAfterMoving(typed, finish)
  finish.onCard = true
  expect(listingForm.parse({ ...typed, totals }).rateCard).toContainEqual({
    choices: { Sides: 'Both sides', Finish: 'Matte' },
    qty: 500,
    total: 90_000,
  })
})

test('a pasted card replaces the old one, and cannot be saved once a discount makes it free', () => {
  const typed = listingAsTyped(starterListing(visitingCard))
  const card = readPastedCard('Corners\t50\nRound\t120\nSquare\t100', [])
  const pasted = { ...typed, ...withPasted(typed.optionGroups, card) }
  expect(listingForm.parse(pasted).rateCard).toEqual([
    { choices: { Corners: 'Round' }, qty: 50, total: 12_000 },
    { choices: { Corners: 'Square' }, qty: 50, total: 10_000 },
  ])
  pasted.optionGroups[0].choices[0].priceDelta = '-2'
  expect(Object.keys(problemsOf(pasted))).toEqual([`totals.${Object.keys(pasted.totals)[1]}`])
})
