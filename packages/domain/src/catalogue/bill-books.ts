import type { Shelf } from './product.ts'
import { A4, A5, A6, design, group, rateCard, sizes, tiers } from './standard-choices.ts'

const bookTiers = tiers([10, 0.9], [20, 0.82], [50, 0.75])
const copyPaper = group('Paper', ['Plain, with carbon', 0], ['Carbonless', 4000])
const copies = group('Copies', ['Duplicate', 0], ['Triplicate', 3500])
const sets = group('Sets', ['50 sets', 0], ['100 sets', 7000])

export const billBooks: Shelf = {
  category: {
    id: 'bill-books',
    name: 'Bill Books',
    icon: 'receipt-indian-rupee',
    keywords: ['billbook', 'bill pad', 'बिल बुक'],
  },
  making: { structure: 'billBook', noBleed: true, bindingMm: 15 },
  products: [
    {
      id: 'bill-book',
      name: 'Bill Book',
      blurb: 'Numbered bills with your name on top and a copy to keep.',
      keywords: ['cash memo', 'estimate', 'parchi', 'kaccha bill'],
      piece: { size: A5, gsm: 60, sides: 1, sheets: 100, book: { sets: 50, copies: 2 } },
      starter: {
        basePrice: 11000,
        minQty: 5,
        turnaroundDays: 3,
        optionGroups: [
          sizes(['A5', A5, 0], ['A6', A6, -3000], ['A4', A4, 8000]),
          copies,
          sets,
          copyPaper,
          design(20_000),
        ],
        qtyTiers: bookTiers,
        rateCard: rateCard(
          [
            ['Size', 'Copies'],
            [5, 10, 20, 50],
          ],
          [
            ['A5', 'Duplicate'],
            [550, 1000, 1800, 4100],
          ],
          [
            ['A5', 'Triplicate'],
            [720, 1300, 2400, 5400],
          ],
          [
            ['A6', 'Duplicate'],
            [400, 720, 1300, 3000],
          ],
          [
            ['A6', 'Triplicate'],
            [520, 950, 1750, 4000],
          ],
          [
            ['A4', 'Duplicate'],
            [950, 1700, 3100, 7100],
          ],
          [
            ['A4', 'Triplicate'],
            [1250, 2250, 4100, 9400],
          ],
        ),
      },
    },
    {
      id: 'gst-invoice-book',
      name: 'GST Invoice Book',
      blurb: 'Full-page invoices with room for HSN codes and tax.',
      keywords: ['tax invoice', 'pakka bill', 'challan'],
      piece: { size: A4, gsm: 60, sides: 1, sheets: 100, book: { sets: 50, copies: 2 } },
      starter: {
        basePrice: 19000,
        minQty: 5,
        turnaroundDays: 4,
        optionGroups: [copies, sets, copyPaper, design(20_000)],
        qtyTiers: bookTiers,
        rateCard: rateCard(
          [['Copies'], [5, 10, 20, 50]],
          [['Duplicate'], [950, 1700, 3100, 7100]],
          [['Triplicate'], [1250, 2250, 4100, 9400]],
        ),
      },
    },
    {
      id: 'receipt-book',
      name: 'Receipt Book',
      blurb: 'Pocket-sized receipts for fees, rent and donations.',
      keywords: ['rasid', 'voucher', 'donation', 'रसीद'],
      piece: { size: A6, gsm: 60, sides: 1, sheets: 100, book: { sets: 50, copies: 2 } },
      starter: {
        basePrice: 8000,
        minQty: 5,
        turnaroundDays: 3,
        optionGroups: [
          sizes(['A6', A6, 0], ['A5', A5, 3000]),
          copies,
          sets,
          copyPaper,
          design(20_000),
        ],
        qtyTiers: bookTiers,
        rateCard: rateCard(
          [
            ['Size', 'Copies'],
            [5, 10, 20, 50],
          ],
          [
            ['A6', 'Duplicate'],
            [400, 720, 1300, 3000],
          ],
          [
            ['A6', 'Triplicate'],
            [520, 950, 1750, 4000],
          ],
          [
            ['A5', 'Duplicate'],
            [550, 1000, 1800, 4100],
          ],
          [
            ['A5', 'Triplicate'],
            [720, 1300, 2400, 5400],
          ],
        ),
      },
    },
  ],
}
