import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  behind,
  parseSheetName,
  planPress,
  serialAt,
  sheetNames,
  sheetSizes,
} from './imposition.ts'

const seeded = { seed: 5, numRuns: 200 }
const card = { size: { widthMm: 89, heightMm: 51 }, bleedMm: 3, sides: 1, qty: 500 }
const side = fc.oneof(fc.integer({ min: 40, max: 200 }), fc.integer({ min: 200, max: 520 }))
const sheetName = fc.constantFrom(...sheetNames)
const jobs = fc.record({
  size: fc.record({ widthMm: side, heightMm: side }),
  bleedMm: fc.constantFrom(0, 2, 3),
  sides: fc.constantFrom(1, 2),
  qty: fc.integer({ min: 1, max: 100_000 }),
})
const upOnEachSheet = (job) => sheetNames.map((name) => planPress(job, name).slots.length)

/** The leaves as they lie once each part is cut, and its piles are stacked in the order of the slots. */
function stacked({ parts, slots }, copies) {
  return parts
    .flatMap((run) =>
      slots.flatMap((_, slot) =>
        Array.from({ length: run.sheets }, (_each, sheet) => serialAt(run, copies, sheet, slot)),
      ),
    )
    .filter((serial) => serial !== null)
}

test('cards come out 21, 24 and 21 to a sheet, and 24, 25 and 24 with 2 mm of bleed', () => {
  expect(upOnEachSheet(card)).toEqual([21, 24, 21])
  expect(upOnEachSheet({ ...card, bleedMm: 2 })).toEqual([24, 25, 24])
  expect(sheetNames.map((name) => planPress(card, name).sheets)).toEqual([24, 21, 24])
})

test('a piece that fits exactly is imposed, and one a hair larger comes at full size', () => {
  const plan = (widthMm) => planPress({ ...card, size: { widthMm, heightMm: 441.2 } }, '12x18')
  expect(plan(288.8)).toMatchObject({ sheet: '12x18', sheets: 500 })
  expect(plan(288.9)).toMatchObject({ sheet: null, sheets: 500, slots: [{ w: 288.9, degrees: 0 }] })
})

test('pieces and their bleeds keep off the margin and each other, and just enough sheets are run', async () => {
  await fc.assert(
    fc.property(jobs, sheetName, (job, name) => {
      const { paper, slots, sheets } = planPress(job, name)
      const [edge, apart] = [5 + job.bleedMm - 1e-6, 2 * job.bleedMm - 1e-6]
      for (const [index, { x, y, w, h }] of slots.entries()) {
        expect(Math.min(x, y, paper.widthMm - x - w, paper.heightMm - y - h)).toBeGreaterThan(edge)
        const touches = (other) =>
          Math.abs(other.x - x) - w < apart && Math.abs(other.y - y) - h < apart
        expect(slots.slice(0, index).some(touches)).toBe(false)
      }
      expect(sheets * slots.length).toBeGreaterThanOrEqual(job.qty)
      expect((sheets - 1) * slots.length).toBeLessThan(job.qty)
    }),
    seeded,
  )
})

test('the better rotation is chosen, and upright wins a tie', async () => {
  await fc.assert(
    fc.property(jobs, sheetName, (job, name) => {
      const fit = (paperMm, mm) => Math.floor((paperMm - 10) / (mm + 2 * job.bleedMm))
      const [{ widthMm, heightMm }, { size }] = [sheetSizes[name], job]
      const upright = fit(widthMm, size.widthMm) * fit(heightMm, size.heightMm)
      const turned = fit(widthMm, size.heightMm) * fit(heightMm, size.widthMm)
      const { sheet, slots } = planPress(job, name)
      expect(slots).toHaveLength(Math.max(upright, turned, 1))
      expect(slots[0].degrees).toBe(turned > upright ? 90 : 0)
      expect(sheet).toBe(upright + turned > 0 ? name : null)
    }),
    seeded,
  )
})

test('a pin through the top left corner of a front comes out at the top right corner of its back', async () => {
  const topLeft = ({ x, y, w, degrees }) => ({ 0: [x, y], 90: [x + w, y] })[degrees]
  const topRight = ({ x, y, w, degrees }) => ({ 0: [x + w, y], 270: [x, y] })[degrees]
  await fc.assert(
    fc.property(jobs, sheetName, (job, name) => {
      const { paper, slots } = planPress(job, name)
      for (const slot of slots) {
        const [x, y] = topLeft(slot)
        expect(topRight(behind(slot, paper))).toEqual([expect.closeTo(paper.widthMm - x), y])
      }
    }),
    seeded,
  )
})

test('ten duplicate books of 100 from 501 carry 501 to 1500, each number on two leaves', () => {
  const book = { sets: 100, copies: 2 }
  const size = { widthMm: 148, heightMm: 210 }
  const plan = planPress({ size, bleedMm: 0, sides: 1, qty: 10, book, firstNumber: 501 }, '12x18')
  expect(plan.parts).toEqual([{ sheets: 668, serials: { first: 501, last: 1500 } }])
  expect(stacked(plan, 2)).toEqual(Array.from({ length: 2000 }, (_, leaf) => 501 + (leaf >> 1)))
})

const books = (most) =>
  fc.record({
    qty: fc.integer({ min: 1, max: most }),
    book: fc.record({
      sets: fc.constantFrom(1, 25, 50, 100),
      copies: fc.integer({ min: 1, max: 4 }),
    }),
    firstNumber: fc.nat(99_999),
  })

test('cut and stacked, any books come out whole and in order', async () => {
  await fc.assert(
    fc.property(jobs, books(12), sheetName, (job, order, name) => {
      const { qty, book, firstNumber } = order
      const length = qty * book.sets * book.copies
      const wanted = Array.from(
        { length },
        (_, leaf) => firstNumber + Math.floor(leaf / book.copies),
      )
      expect(stacked(planPress({ ...job, ...order }, name), book.copies).join()).toBe(wanted.join())
    }),
    seeded,
  )
})

test('a very long run comes in parts of whole books, which follow on and waste no sheet', async () => {
  await fc.assert(
    fc.property(jobs, books(3000), sheetName, (job, order, name) => {
      const { sets, copies } = order.book
      const { parts, slots, sheets } = planPress({ ...job, ...order }, name)
      let next = order.firstNumber
      for (const part of parts) {
        expect(part.sheets * job.sides).toBeLessThanOrEqual(20_000)
        expect([part.serials.first, (part.serials.last + 1 - next) % sets]).toEqual([next, 0])
        next = part.serials.last + 1
      }
      expect(next).toBe(order.firstNumber + order.qty * sets)
      expect(sheets).toBe(Math.ceil((order.qty * sets) / slots.length) * copies)
    }),
    seeded,
  )
})

test('a sheet’s name is read as people type it', () => {
  const typed = ['12x18', '12 × 18 in', '19X13', '13"*19"', ' sra3 ', 'A3', '12x12', '']
  expect(typed.map(parseSheetName)).toEqual([
    '12x18',
    '12x18',
    '13x19',
    '13x19',
    'SRA3',
    null,
    null,
    null,
  ])
})
