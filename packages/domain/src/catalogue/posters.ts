import type { Shelf } from './product.ts'
import { A1, A2, A3, A4, design, group, mm, papers, sizes, tiers } from './standard-choices.ts'

const posterTiers = tiers([25, 0.85], [100, 0.65], [500, 0.5])
const lamination = group('Lamination', ['None', 0], ['Gloss', 1000], ['Matte', 1200])

export const posters: Shelf = {
  category: {
    id: 'posters',
    name: 'Posters',
    icon: 'image',
    keywords: ['wall print', 'पोस्टर'],
  },
  making: { structure: 'poster' },
  products: [
    {
      id: 'poster',
      name: 'Poster',
      blurb: 'For walls, windows and notice boards.',
      keywords: ['notice', 'event', 'a3'],
      piece: { size: A3, gsm: 170, sides: 1, sheets: 1 },
      starter: {
        basePrice: 3000,
        minQty: 5,
        turnaroundDays: 1,
        optionGroups: [
          sizes(['A3', A3, 0], ['12 × 18 in', mm(304.8, 457.2), 300]),
          papers([170, 0], [130, 0], [300, 1200]),
          lamination,
          design(40_000),
        ],
        qtyTiers: posterTiers,
      },
    },
    {
      id: 'large-poster',
      name: 'Large Poster',
      blurb: 'Big enough to stop people at the door.',
      keywords: ['big', 'a2', 'a1'],
      piece: { size: A2, gsm: 170, sides: 1, sheets: 1 },
      starter: {
        basePrice: 16000,
        minQty: 1,
        turnaroundDays: 2,
        optionGroups: [
          sizes(['A2', A2, 0], ['A1', A1, 14_000]),
          papers([170, 0], [220, 4000]),
          design(40_000),
        ],
        qtyTiers: tiers([5, 0.9], [25, 0.75], [100, 0.6]),
      },
    },
    {
      id: 'counter-poster',
      name: 'Counter Poster',
      blurb: 'A stiff A4 sheet for offers, rates and timings.',
      keywords: ['rate list', 'sign', 'a4'],
      piece: { size: A4, gsm: 300, sides: 1, sheets: 1 },
      starter: {
        basePrice: 2500,
        minQty: 2,
        turnaroundDays: 1,
        optionGroups: [papers([300, 0], [350, 500]), lamination, design(20_000)],
        qtyTiers: posterTiers,
      },
    },
  ],
}
