import { expect, test } from 'vitest'
import { fontPairs } from './font-pairs.ts'
import { shapeLine } from './shape-line.ts'

const voice = fontPairs.geometric.text
const outlinesOf = (text, face = voice) =>
  shapeLine(text, face).glyphs.map(({ glyph }) => glyph.path)

test('a Devanagari conjunct is one glyph, even straight after Latin in a font that has both', () => {
  const { display } = fontPairs.geometric
  expect(outlinesOf('क्ष', display)).toHaveLength(1)
  expect(outlinesOf('A क्ष', display)).toEqual([
    ...outlinesOf('A', display),
    ...outlinesOf('क्ष', display),
  ])
})

test('a Tamil vowel sign is drawn before the consonant that it follows', () => {
  expect(outlinesOf('கெ')[1]).toBe(outlinesOf('க')[0])
})

test('Urdu runs from right to left, while a number in it does not', () => {
  expect(outlinesOf('دا 12 و')).toEqual(
    ['و', '1', '2', 'ا', 'د'].flatMap((letter) => outlinesOf(letter)),
  )
})

test('a phone number in Urdu keeps the order of its groups', () => {
  expect(outlinesOf('و 12 34')).toEqual(
    ['1', '2', '3', '4', 'و'].flatMap((letter) => outlinesOf(letter)),
  )
})

test.for(Object.entries(fontPairs))(
  'every voice of %s draws the rupee sign',
  ([, { display, text, strong }]) => {
    for (const each of [display, text, strong]) expect(outlinesOf('₹499', each)).toHaveLength(4)
  },
)
