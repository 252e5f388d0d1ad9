import type { Shelf } from './product.ts'
import { A4, A5, A6, group, sheets, sizes, tiers } from './standard-choices.ts'

const diaryTiers = tiers([25, 0.9], [50, 0.82], [100, 0.75])

export const diaries: Shelf = {
  category: {
    id: 'diaries',
    name: 'Diaries',
    icon: 'notebook',
    keywords: ['dairy', 'journal', 'डायरी'],
  },
  making: { structure: 'diary', bindingMm: 12 },
  products: [
    {
      id: 'diary',
      name: 'Diary',
      blurb: 'A dated diary with your own cover, for the desk or as a gift.',
      keywords: ['new year', 'corporate gift', 'planner'],
      piece: { size: A5, gsm: 70, sides: 1, sheets: 200 },
      starter: {
        basePrice: 24000,
        minQty: 10,
        turnaroundDays: 6,
        optionGroups: [
          group('Binding', ['Hard bound', 0], ['Wire bound', 0]),
          group('Cover', ['Matte', 0], ['Gloss', 0], ['Velvet', 3000]),
        ],
        qtyTiers: diaryTiers,
      },
    },
    {
      id: 'pocket-diary',
      name: 'Pocket Diary',
      blurb: 'Small enough for a shirt pocket.',
      keywords: ['small', 'mini'],
      piece: { size: A6, gsm: 70, sides: 1, sheets: 100 },
      starter: {
        basePrice: 12000,
        minQty: 10,
        turnaroundDays: 5,
        optionGroups: [group('Cover', ['Matte', 0], ['Gloss', 0], ['Velvet', 1500])],
        qtyTiers: diaryTiers,
      },
    },
    {
      id: 'notebook',
      name: 'Notebook',
      blurb: 'Wire-bound pages under a printed cover.',
      keywords: ['notepad', 'spiral', 'copy', 'register'],
      piece: { size: A5, gsm: 70, sides: 1, sheets: 80 },
      starter: {
        basePrice: 13000,
        minQty: 10,
        turnaroundDays: 4,
        optionGroups: [
          sizes(['A5', A5, 0], ['A4', A4, 9000]),
          sheets('Pages', ['160 pages', 80, 0], ['240 pages', 120, 4000]),
          group('Ruling', ['Ruled', 0], ['Plain', 0]),
        ],
        qtyTiers: diaryTiers,
      },
    },
  ],
}
