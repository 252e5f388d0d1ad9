import { expect, test } from '@jest/globals'
import { wordsAsTyped, wordsForm } from './words-form'

test('words come back from the form as they went in', () => {
  const words = { business: 'Asha Sweets', goods: ['Sofa ₹12,000', 'Bed'], phones: ['98765 43210'] }
  expect(wordsForm.parse(wordsAsTyped(words))).toEqual(words)
})

test('phone numbers may be parted by commas, and blank lines are dropped', () => {
  expect(wordsForm.parse({ goods: '\n', phones: '98765 43210, 91234 56789\n\n' })).toEqual({
    goods: [],
    phones: ['98765 43210', '91234 56789'],
  })
})

test('a line that is too long is reported on its field', () => {
  const { error } = wordsForm.safeParse({ goods: `Bed\n${'x'.repeat(301)}`, phones: '' })
  expect(error?.issues).toMatchObject([{ path: ['goods'], message: 'Use at most 300 characters.' }])
})
