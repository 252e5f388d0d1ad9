import { expect, test } from '@jest/globals'
import { fitInside, suitsSize } from './shape'

const card = { widthMm: 89, heightMm: 51 }

test('a sheet keeps its shape inside a box', () => {
  expect(fitInside(2, { width: 100, height: 100 })).toEqual({ width: 100, height: 50 })
  expect(fitInside(0.5, { width: 300, height: 100 })).toEqual({ width: 50, height: 100 })
})

test('a card with bleed or on its side suits a card, and an A4 page does not', () => {
  expect(suitsSize(95 / 57, card)).toBe(true)
  expect(suitsSize(51 / 89, card)).toBe(true)
  expect(suitsSize(210 / 297, card)).toBe(false)
})
