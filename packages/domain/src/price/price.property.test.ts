import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  firstJob,
  freeRun,
  fromPrice,
  largerForLess,
  matchJob,
  nearestOffered,
  priceJob,
} from '../price.ts'

const check = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 200 })
const usual = { size: { widthMm: 1828.8, heightMm: 914.4 }, gsm: 280, sides: 1, sheets: 1 }
const MOST = 12
const quantity = fc.integer({ min: 1, max: MOST })
const ft = (width, height) => ({ width, height, unit: 'ft' })
const side = fc.integer({ min: 1, max: 60 }).map((quarters) => quarters / 4)
const size = fc.tuple(side, side).map((sides) => ft(...sides))

const combinations = (groups) =>
  groups.reduce(
    (sofar, { id, choices }) =>
      sofar.flatMap((some) => choices.map((one) => ({ ...some, [id]: one.id }))),
    [{}],
  )

const group = (name, labels) =>
  fc
    .array(fc.record({ priceDelta: fc.integer({ min: -60, max: 200 }), perJob: fc.boolean() }), {
      minLength: 1,
      maxLength: labels.length,
    })
    .map((choices) => ({
      id: name,
      name,
      choices: choices.map((one, at) => ({ ...one, id: labels[at], label: labels[at] })),
    }))

const byPiece = fc.record({
  basePrice: fc.integer({ min: 0, max: 500 }),
  minQty: quantity,
  optionGroups: fc.tuple(
    group('Paper', ['250 gsm', '300 gsm', 'Kraft 300 gsm']),
    group('Finish', ['Gloss', 'Matte']),
  ),
  qtyTiers: fc.uniqueArray(
    fc.record({
      qty: quantity,
      multiplier: fc.integer({ min: 1, max: 20_000 }).map((points) => points / 10_000),
    }),
    { selector: (tier) => tier.qty, maxLength: 3 },
  ),
})
const byArea = fc.tuple(byPiece, fc.constantFrom(0, 300, 3000)).map(([list, minCharge]) => ({
  ...list,
  pricedBy: 'sqft',
  minCharge,
  minSize: ft(1, 0.5),
  maxSize: ft(5, 10),
}))
const byCard = fc.tuple(byPiece, fc.nat(2)).chain(([list, carded]) => {
  const choices = fc.constantFrom(...combinations(list.optionGroups.slice(0, carded)))
  const rate = fc.record({ choices, qty: quantity, total: fc.integer({ min: 1, max: 5000 }) })
  return fc
    .uniqueArray(rate, { minLength: 1, selector: (one) => JSON.stringify([one.choices, one.qty]) })
    .map((rateCard) => ({ ...list, rateCard }))
})
const savedList = fc.oneof(byPiece, byArea, byCard).filter((list) => !freeRun(list))

/** Every combination at every quantity that can matter, the slow way. */
function everyJob(list, at = list.minSize) {
  return combinations(list.optionGroups).flatMap((options) =>
    Array.from({ length: MOST }, (_, step) => {
      const job = { options, qty: step + 1, size: list.pricedBy === 'sqft' ? at : null }
      return { job, ...priceJob(list, usual, job) }
    }),
  )
}
const offered = (list, at) => everyJob(list, at).filter((one) => !one.problem)
const wantedFrom = ({ job, chosen, piece }) => ({
  ...job,
  piece,
  choices: chosen.map((one) => ({ group: one.group.name, label: one.choice.label })),
})

test('a total is the exact product, rounded half up once, in pieces or in any unit of length', async () => {
  const thousandths = fc.integer({ min: 30_000, max: 60_000 })
  const footIn = { piece: null, ft: 1000n, in: 12_000n, mm: 304_800n }
  await check(
    fc.integer({ min: 1000, max: 20_000 }),
    fc.integer({ min: 1000, max: 10_000 }),
    quantity,
    fc.tuple(thousandths, thousandths, fc.constantFrom(...Object.keys(footIn))),
    (basePrice, points, qty, [width, height, unit]) => {
      const foot = footIn[unit]
      const qtyTiers = [{ qty: 1, multiplier: points / 10_000 }]
      const list = {
        pricedBy: foot ? 'sqft' : 'piece',
        basePrice,
        minQty: 1,
        optionGroups: [],
        qtyTiers,
      }
      const typed = foot && { width: width / 1000, height: height / 1000, unit }
      const { total } = priceJob(list, usual, { options: {}, qty, size: typed })
      const [area, whole] = foot ? [BigInt(width * height), foot * foot * 10_000n] : [1n, 10_000n]
      const error = BigInt(total) * whole - BigInt(basePrice * points * qty) * area
      return error > -whole / 2n && error <= whole / 2n
    },
  )
})

test('on a list that may be saved, no job is free and the from-price is the cheapest', async () => {
  await check(savedList, (list) => {
    const given = everyJob(list).filter(({ problem }) => problem?.name === 'size_costs_nothing')
    expect(given).toEqual([])
    const quotes = offered(list).map(({ job, total }) => ({ qty: job.qty, total }))
    expect(quotes).toContainEqual(fromPrice(list, usual))
    expect(fromPrice(list, usual).total).toBe(Math.min(...quotes.map(({ total }) => total)))
  })
})

test('a larger quantity is suggested exactly when one costs less', async () => {
  await check(savedList, fc.nat(), (list, pick) => {
    const jobs = offered(list)
    const { job, total } = jobs[pick % jobs.length]
    const cheaper = jobs.filter(
      (one) => one.job.options === job.options && one.job.qty > job.qty && one.total < total,
    )
    expect(largerForLess(list, usual, job)?.total ?? Infinity).toBe(
      Math.min(...cheaper.map((one) => one.total)),
    )
  })
})

test('a form opens on a job that can be ordered, and no tap leads away from one', async () => {
  await check(savedList, size, fc.nat(), (list, at, pick) => {
    expect(priceJob(list, usual, firstJob(list, usual)).total).toBeGreaterThan(0)
    const jobs = everyJob(list, at)
    const { job, problem } = jobs[pick % jobs.length]
    const nearest = nearestOffered(list, usual, job, 'Paper')
    expect(priceJob(list, usual, nearest).total).toBeGreaterThan(0)
    if (!problem) expect(nearest).toEqual(job)
  })
})

test('a job matches itself, and at another shop nothing differs exactly when that job is offered', async () => {
  await check(savedList, savedList, fc.nat(), (list, other, pick) => {
    const jobs = offered(list, ft(6, 3))
    const mine = jobs[pick % jobs.length]
    expect(matchJob(list, usual, wantedFrom(mine))).toEqual({ job: mine.job, differs: [] })

    const { job, differs } = matchJob(other, usual, wantedFrom(mine))
    expect(priceJob(other, usual, job).total).toBeGreaterThan(0)
    expect(differs.length === 0).toBe(!priceJob(other, usual, mine.job).problem)
  })
})
