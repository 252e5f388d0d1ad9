import { expect, test } from 'vitest'
import { sayFinding } from './artworks.ts'

const shape = (facts: object) =>
  sayFinding({ code: 'wrong_shape', severity: 'warning', facts: { context: 'fit', ...facts } })

test('a card’s wrong shape is told in millimetres, and a banner’s in feet and inches', () => {
  expect(shape({ mm: 4, widthMm: 89, heightMm: 51 })).toMatch(/ 4 mm of white.* 89 × 51 mm\.$/)
  expect(shape({ mm: 457, widthMm: 2134, heightMm: 914 })).toMatch(/ 18 in of white.* 7 × 3 ft\.$/)
})
