import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { defaultCourierRates, deliveryFee } from './delivery.ts'
import { chargesForEveryPiece, fromPrice, largerForLess, lineTotal } from './price.ts'

const seeded = { seed: 1, numRuns: 300 }
const quantity = fc.integer({ min: 1, max: 60 })
const priceList = fc.record({
  basePrice: fc.integer({ min: 0, max: 500 }),
  minQty: quantity,
  optionGroups: fc.array(
    fc.record({
      choices: fc.array(fc.record({ priceDelta: fc.integer({ min: -50, max: 200 }) }), {
        minLength: 1,
        maxLength: 3,
      }),
    }),
    { maxLength: 2 },
  ),
  qtyTiers: fc.uniqueArray(
    fc.record({
      qty: quantity,
      multiplier: fc.integer({ min: 1, max: 20_000 }).map((points) => points / 10_000),
    }),
    { selector: (tier) => tier.qty, maxLength: 4 },
  ),
})

/** Every combination at every quantity that can matter, the slow way. */
function everyQuote(list) {
  const combinations = list.optionGroups.reduce(
    (sofar, { choices }) => sofar.flatMap((some) => choices.map((choice) => [...some, choice])),
    [[]],
  )
  return combinations.flatMap((choices) =>
    Array.from({ length: 62 - list.minQty }, (_, step) => ({
      qty: list.minQty + step,
      total: lineTotal(list, choices, list.minQty + step),
    })),
  )
}

test('the quantity picks the largest tier at or below it, in whatever order tiers are listed', () => {
  const list = {
    basePrice: 200,
    qtyTiers: [
      { qty: 1000, multiplier: 0.5 },
      { qty: 500, multiplier: 0.8 },
    ],
  }
  expect([499, 500, 999, 1000].map((qty) => lineTotal(list, [{ priceDelta: 50 }], qty))).toEqual([
    124_750, 100_000, 199_800, 125_000,
  ])
})

test('a total is the exact product, rounded half up once', async () => {
  await fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e8 }),
      fc.integer({ min: 1, max: 100_000 }),
      fc.integer({ min: 1, max: 100_000 }),
      (basePrice, points, qty) => {
        const total = lineTotal(
          { basePrice, qtyTiers: [{ qty: 1, multiplier: points / 10_000 }] },
          [],
          qty,
        )
        const error = BigInt(total) * 10_000n - BigInt(basePrice) * BigInt(points) * BigInt(qty)
        return error > -5000n && error <= 5000n
      },
    ),
    seeded,
  )
})

test('on a list that may be saved, no piece is free and nothing costs less than the from-price', async () => {
  await fc.assert(
    fc.property(priceList.filter(chargesForEveryPiece), (list) => {
      const quotes = everyQuote(list)
      expect(quotes.every(({ qty, total }) => total >= qty)).toBe(true)
      expect(quotes).toContainEqual(fromPrice(list))
      expect(fromPrice(list).total).toBe(Math.min(...quotes.map((quote) => quote.total)))
    }),
    seeded,
  )
})

test('a larger quantity is suggested exactly when one costs less', async () => {
  await fc.assert(
    fc.property(
      priceList
        .map((list) => ({ ...list, minQty: 1, optionGroups: [] }))
        .filter(chargesForEveryPiece),
      quantity,
      (list, qty) => {
        const cheaper = everyQuote(list).filter(
          (quote) => quote.qty > qty && quote.total < lineTotal(list, [], qty),
        )
        expect(largerForLess(list, [], qty)?.total ?? Infinity).toBe(
          Math.min(...cheaper.map((quote) => quote.total)),
        )
      },
    ),
    seeded,
  )
})

test('a courier charges for each started kilogram, and at least one', () => {
  expect(
    [0, 1000, 1001].map((grams) => deliveryFee('courier', grams, defaultCourierRates)),
  ).toEqual([8500, 8500, 9000])
})
