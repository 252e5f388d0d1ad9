import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { formatRupees } from '../../money.ts'
import { readPastedCard } from './read-pasted-card.ts'

const listed = [
  { name: 'Size', labels: ['A5', 'A4'] },
  { name: 'Sides', labels: ['One side', 'Both sides'] },
  { name: 'Copies', labels: ['Duplicate', 'Triplicate'] },
  { name: 'Paper', labels: ['300 gsm', '350 gsm'] },
]

/** Each rate as a line of text, so that their order doesn't matter. */
function read(text) {
  const { rates, problem } = readPastedCard(text, listed)
  const line = ({ choices, qty, total }) =>
    [...Object.entries(choices).flat(), qty, total].join(' ')
  return problem ? [problem.name, problem.cell?.name] : rates.map(line).toSorted()
}

test.each([
  ['tabs', '\t100\t1000\nOne side\t180\t900\nBoth sides\t240\t1500'],
  [
    'tabs, with the empty corner trimmed away',
    '100\t1000\nOne side\t180\t900\nBoth sides\t240\t1500',
  ],
  [
    'CSV from Excel',
    '\ufeffSides,100,"1,000"\r\nOne side,180,900\r\nBoth sides,240, "₹1,500.00" \r\n',
  ],
  ['semicolons', 'Sides;100;1,000\nOne side;180;900\nBoth sides;240;1,500'],
  [
    'titles, blank rows and a footer',
    'Sri Ganesh Printers, Bengaluru\nRates\t2027\n\n\t\t100 pcs\t1k\n\n\t single side \tRs. 180/-\t९००\n\tDouble sided\t₹ 240\t1 500\nGST included',
  ],
  [
    'a heading over the quantities',
    'Sides\tQuantity\n\t100\t1000\nOne side\t180\t900\nBoth sides\t240\t1500',
  ],
  [
    'serial numbers and remarks',
    'S.No,Sides,100,1000,Remarks\n1,One side,180,900,Popular\n2,Both sides,240,1500,',
  ],
  [
    'quantities down',
    'Cards\nQty\tOne side\tBoth sides\n\t(₹)\t(₹)\n100\t180\t240\n1,000\t900\t1,500',
  ],
  ['quantities down, with no corner', ',One side,Both sides\n100,180,240\n1000,900,1500'],
  [
    'quantities down, with the corner trimmed away',
    'One side\tBoth sides\n100\t180\t240\n1000\t900\t1500',
  ],
  [
    'one price a line',
    'Sides,Qty,Price (₹)\nOne side,100,180\n,1000,900\nBoth sides,100,240\n,1000,1500',
  ],
  [
    'Excel’s accounting format, under a title of two lines',
    '"Visiting cards\nrates"\t\t\r\n\t100\t1000\t2000\r\nOne side\t ₹ 180.00 \t ₹ 900.00 \t ₹ -   \r\nBoth sides\t ₹ 240.00 \t ₹ 1,500.00 \t\r\n',
  ],
  [
    'a WhatsApp message',
    '[11/01, 10:15 am] Ramesh: *Card rates 2026-27*\n\n_One side_\n• 100 cards - ₹180\n• 1,000 cards – Rs. 900/-\n\n*Both sides:*\n100 = 240\n1000 pcs ₹1,500\nCall 98765-43210',
  ],
  ['a line for each choice', 'One side: 100 - 180, 1000 - 900\nBoth sides 100-240; 1k for 1,500'],
  [
    'a numbered list, among dates and opening hours',
    'From 1 Jan 2027\nPh 080-25531234\nOpen 10 - 8\nOne side\n1. 100 - 180\n2. 1000 - 900\nBoth sides\n1) 100 - 240\n2) 1000 - 1500\nDelivery in 2-3 days',
  ],
  ['a dash between totals', 'Sides 100 500 1000\nOne side 180 - 900\nBoth sides 240 - 1500'],
  [
    'spaces for tabs',
    'Our rates\nSides       100   1,000  2000\nOne side ₹ 180 ₹ 900 -\nBoth sides  240   1,500  -',
  ],
])('a card reads the same with %s', (_, text) => {
  expect(read(text)).toEqual([
    'Sides Both sides 100 24000',
    'Sides Both sides 1000 150000',
    'Sides One side 100 18000',
    'Sides One side 1000 90000',
  ])
})

test.each([
  'Size\tCopies\t5 books\t10 books\nA5\tDuplicate\t550\t1000\n\tTriplicate\t-\t1300\nA4\t1+1\t950',
  'A5 Duplicate 5 books - 550, 10 books - 1000\nA5 Triplicate\n10 - 1300\nA4 1+1 5 - 950',
  'Book,5,10\nA5 Duplicate,550,1000\nA5 / Triplicate,n/a,1300\nA4 duplicate,950,',
])('two options share the rows, and an empty cell is not offered: %j', (text) => {
  expect(read(text)).toEqual([
    'Size A4 Copies Duplicate 5 95000',
    'Size A5 Copies Duplicate 10 100000',
    'Size A5 Copies Duplicate 5 55000',
    'Size A5 Copies Triplicate 10 130000',
  ])
})

test('a card can bring choices and options of its own, or have none', () => {
  expect(readPastedCard('Size,Ink,5\nA6,Black,300\nA5,black,400', listed).groups).toEqual([
    { name: 'Size', labels: ['A6', 'A5'] },
    { name: 'Ink', labels: ['Black'] },
  ])
  expect(read('GSM,100\n300,180\n350,200')).toEqual([
    'Paper 300 gsm 100 18000',
    'Paper 350 gsm 100 20000',
  ])
  for (const text of [
    'Qty,Price\n100,180\n500,500',
    'Qty,100,500\nTotal,180,500',
    'Our cards\n100 - 180\n500 - 500',
  ])
    expect(read(text)).toEqual(['100 18000', '500 50000'])
  expect(read('Books,Price\n5,550\n10,1000')).toEqual(['10 100000', '5 55000'])
})

test.each([
  ['Title\n\n\t100\t200\nOne side\t180\t2,60', 'grid_total', 'C4'],
  ['\t100\t200\nOne side\t1.800\t2600', 'grid_total', 'B2'],
  ['\t100\t200\nOne side\t180\tcall us', 'grid_total', 'C2'],
  ['\t100\t200\nOne side\t0\t260', 'grid_free', 'B2'],
  ['\t100\t200\nOne side\t180\t-260', 'grid_free', 'C2'],
  ['Sides\t1OO\t200\t500\nOne side\t180\t260\t500', 'grid_quantity', 'B1'],
  ['Sides\t100-199\t200-499\nOne side\t180\t260', 'grid_quantity', 'B1'],
  ['Sides\t100\t\t500\nOne side\t180\t260\t500', 'grid_quantity', 'C1'],
  ['Qty\tOne side\tBoth sides\n1OO\t180\t240\n200\t260\t380', 'grid_quantity', 'A2'],
  ['Sides,500,1,000\nOne side,500,900', 'grid_split_number', 'C1'],
  ['Sides,200,500,1000\nBoth sides,800,1,500', 'grid_split_number', 'C2'],
  ['Sides,1000,2000\nBoth sides,1,500', 'grid_split_number', 'B2'],
  ['Qty,One side,Both sides\n500,500,800\n2000,1,700', 'grid_split_number', 'B3'],
  ['\t100\t200\n300\t180\t260\n350\t200\t300', 'grid_either_way', 'A1'],
  ['100\t180\n200\t260', 'grid_either_way', 'A1'],
  ['One side\t180\t260\nBoth sides\t240\t380', 'grid_no_quantities', 'A1'],
  ['\t100\nOne side\t180\nSingle side\t190', 'grid_repeated', 'B3'],
  ['Sides\t100\t200\n\t180\t260\nBoth sides\t240\t380', 'grid_label', 'A2'],
  ['Qty\tRate per piece\n100\t1.80', 'grid_per_piece', 'B1'],
  ['100 - 180\n200 - 2,60', 'grid_total', 'C2'],
  ['100 - 1.80 each\n200 - 1.30 each', 'grid_total', 'C1'],
  ['100 - 180\n200 - 260\n500 - ask us', 'grid_line', '3'],
  ['100 - 180\n200 - 260\nDesign ₹200 extra', 'grid_line', '3'],
  ['Sides 100 200 500\nOne side 180 260 500\nBoth sides 380 800', 'grid_uneven', '3'],
  ['100 pcs 180\n200 pcs 260\n500 - 500 800', 'grid_line', '3'],
  ['Matte - 180\nGloss - 260', 'grid_no_prices', undefined],
  ['Matte 100 - 180\nMatte 200 - 260\nMatte 500 - 9,00', 'grid_total', 'C3'],
  ['Ask at the counter', 'grid_no_prices', undefined],
])('%j is refused as %s at %s', (text, ...problem) => {
  expect(read(text)).toEqual(problem)
})

test('a whole workbook is refused as too large', () => {
  expect(read('One side\t180\n'.repeat(100_000))).toEqual(['grid_too_large', undefined])
})

test('any card reads the same however its amounts are written, and either way round', async () => {
  const writers = [
    (paise) => String(paise / 100),
    (paise) => formatRupees(paise),
    (paise) => ` Rs. ${(paise / 100).toLocaleString('en-US')} `,
  ]
  const row = fc.array(fc.integer({ min: 10_000, max: 1e9 }), { minLength: 3, maxLength: 3 })
  await fc.assert(
    fc.property(
      row,
      row,
      fc.constantFrom(...writers),
      fc.boolean(),
      fc.boolean(),
      (one, both, write, down, csv) => {
        const rows = [
          ['', 100, 200, 500],
          ['One side', ...one.map(write)],
          ['Both sides', ...both.map(write)],
        ]
        const table = down ? rows[0].map((_, at) => rows.map((cells) => cells[at])) : rows
        const lines = table.map((cells) => (csv ? `"${cells.join('","')}"` : cells.join('\t')))
        const { rates } = readPastedCard(['Our rates', '', ...lines].join('\n'), listed)
        const totalsOf = (label) =>
          rates.filter(({ choices }) => choices.Sides === label).map(({ total }) => total)
        expect([totalsOf('One side'), totalsOf('Both sides')]).toEqual([one, both])
      },
    ),
    { seed: 1, numRuns: 200 },
  )
})
