import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { formatRupees, parseRupees } from './money.ts'
import { parsePhone } from './phone.ts'
import { parseCount } from './typed-text.ts'

test('rupees are shown with Indian grouping', () => {
  expect(
    [5, 99_900, 100_000, 10_000_000, 12_345_678_901, -8838].map((amount) => formatRupees(amount)),
  ).toEqual(['₹0.05', '₹999.00', '₹1,000.00', '₹1,00,000.00', '₹12,34,56,789.01', '-₹88.38'])
  expect([18_000, 18_050].map((amount) => formatRupees(amount, { short: true }))).toEqual([
    '₹180',
    '₹180.50',
  ])
})

test.each([
  ['1,200', 120_000],
  ['₹ 1200.50', 120_050],
  ['Rs. 2/-', 200],
  ['rs2', 200],
  ['Rs.50', 5000],
  ['₹ -50', -5000],
  ['१,२००', 120_000],
  ['௫௦', 5000],
  ['1,00,000', 10_000_000],
  ['100,000', 10_000_000],
  ['1 200', 120_000],
  ['.5', 50],
  ['2.', 200],
  ['500 rupees only', 50_000],
  ['INR\u00a0１２', 1200],
  ['−₹50', -5000],
  ['+ 20', 2000],
  ['-0', 0],
])('"%s" is %i paise', (typed, paise) => {
  expect(parseRupees(typed)).toBe(paise)
})

test.each([
  '',
  '₹',
  '12,50',
  '1.200',
  '1.234',
  '1.2.3',
  '1e3',
  '2k',
  '₹.50/-',
  'INR.50',
  '2rs50',
  '2/-50',
  'Rs-50',
  '-₹ -5',
  '10-20',
  '9'.repeat(20),
])('"%s" is not guessed at', (typed) => {
  expect(parseRupees(typed)).toBeNull()
})

test('any amount that is shown reads back as itself', async () => {
  await fc.assert(
    fc.property(
      fc.integer({ min: -1e14, max: 1e14 }),
      fc.boolean(),
      (amount, short) => parseRupees(formatRupees(amount, { short })) === amount,
    ),
    { seed: 1, numRuns: 1000 },
  )
})

test('a count is whole', () => {
  expect(['1,000', ' ५०० ', '500.00', '2.5', '1.000', '-1'].map(parseCount)).toEqual([
    1000,
    500,
    500,
    null,
    null,
    null,
  ])
})

test.each([
  '98765-43210',
  '(+91) 98765 43210',
  '0091 9876543210',
  '९८७६५ ४३२१०',
  '\u202a+91 98765\u201143210\u202c',
])('"%s" is one phone number', (typed) => {
  expect(parsePhone(typed)).toBe('+919876543210')
})

test.each(['12345', '98765 4321', '98765432101', '9876543210, 9123456780', 'call me'])(
  '"%s" is no phone number',
  (typed) => {
    expect(parsePhone(typed)).toBeNull()
  },
)
