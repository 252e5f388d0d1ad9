import { expect, test } from '@jest/globals'
import { standardProducts } from '@printmarket/domain'
import { factsForm } from './choice-facts'
import { listingAsTyped, listingForm } from './listing-form'
import { priceRows, readPriceList } from './price-preview'
import { missingGroups, standardChoicesOf } from './standard-choices'

const cards = {
  productId: 'visiting-card',
  active: true,
  basePrice: '2',
  minQty: '100',
  turnaroundDays: '2',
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
  const listing = { ...product.starter, productId: product.id, active: true }
  expect(listingForm.parse(listingAsTyped(listing))).toEqual(listing)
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
  expect(list && priceRows(list, { Finish: 'Matte' })).toEqual([
    { qty: 100, each: 250, total: 25_000 },
    { qty: 500, each: 200, total: 100_000 },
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
  const blank = { width: '', height: '', unit: 'foot', gsm: '', sheets: '' }
  expect(factsForm.parse({ ...blank, width: '12', height: '2.5' })).toEqual({
    size: { widthMm: 3657.6, heightMm: 762 },
  })
  expect(factsForm.safeParse({ ...blank, width: '12' }).error?.issues).toMatchObject([
    { path: ['height'], message: 'Fill this in.' },
  ])
})
