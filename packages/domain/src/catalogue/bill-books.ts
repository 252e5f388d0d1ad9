import type { Shelf } from './product.ts'
import { A4, A5, A6, group, sheets, sizes, tiers } from './standard-choices.ts'

const bookTiers = tiers([10, 0.9], [20, 0.82], [50, 0.75])
const copyPaper = group('Paper', ['Plain, with carbon', 0], ['Carbonless', 4000])
const copies = sheets(
  'Copies',
  ['50 sets, duplicate', 100, 0],
  ['50 sets, triplicate', 150, 3500],
  ['100 sets, duplicate', 200, 6000],
  ['100 sets, triplicate', 300, 11_000],
)

export const billBooks: Shelf = {
  category: {
    id: 'bill-books',
    name: 'Bill Books',
    icon: 'receipt-indian-rupee',
    keywords: ['billbook', 'bill pad', 'बिल बुक'],
  },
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
          copyPaper,
        ],
        qtyTiers: bookTiers,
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
        optionGroups: [copies, copyPaper],
        qtyTiers: bookTiers,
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
        optionGroups: [sizes(['A6', A6, 0], ['A5', A5, 3000]), copies, copyPaper],
        qtyTiers: bookTiers,
      },
    },
  ],
}
