import type { Shelf } from './product.ts'
import { feet, group, materials, sizes, tiers } from './standard-choices.ts'

const bannerTiers = tiers([5, 0.92], [10, 0.85], [25, 0.78])
const edges = group('Edges', ['Plain', 0], ['Eyelets', 3000])

export const banners: Shelf = {
  category: {
    id: 'banners',
    name: 'Banners',
    icon: 'flag',
    keywords: ['flex', 'hoarding', 'बैनर', 'फ्लेक्स'],
  },
  products: [
    {
      id: 'banner',
      name: 'Flex Banner',
      blurb: 'Weatherproof, for shopfronts and functions.',
      keywords: ['outdoor', 'star flex', 'shop board'],
      piece: { size: feet(6, 3), gsm: 280, sides: 1, sheets: 1 },
      starter: {
        basePrice: 27000,
        minQty: 1,
        turnaroundDays: 1,
        optionGroups: [
          sizes(
            ['6 × 3 ft', feet(6, 3), 0],
            ['3 × 2 ft', feet(3, 2), -15_000],
            ['4 × 3 ft', feet(4, 3), -9000],
            ['8 × 4 ft', feet(8, 4), 21_000],
            ['10 × 4 ft', feet(10, 4), 33_000],
          ),
          materials(['Flex', 280, 0], ['Star flex', 340, 14_000]),
          edges,
        ],
        qtyTiers: bannerTiers,
      },
    },
    {
      id: 'cloth-banner',
      name: 'Cloth Banner',
      blurb: 'Folds into a bag and does not shine in photos.',
      keywords: ['fabric', 'kapda', 'backdrop'],
      piece: { size: feet(6, 3), gsm: 130, sides: 1, sheets: 1 },
      starter: {
        basePrice: 72000,
        minQty: 1,
        turnaroundDays: 3,
        optionGroups: [sizes(['6 × 3 ft', feet(6, 3), 0], ['8 × 4 ft', feet(8, 4), 56_000]), edges],
        qtyTiers: bannerTiers,
      },
    },
    {
      id: 'standee',
      name: 'Roll-up Standee',
      blurb: 'A tall banner with its own stand and bag.',
      keywords: ['standy', 'roll up', 'exhibition'],
      piece: { size: feet(3, 6), gsm: 1200, sides: 1, sheets: 1 },
      starter: {
        basePrice: 120000,
        minQty: 1,
        turnaroundDays: 2,
        optionGroups: [
          sizes(['3 × 6 ft', feet(3, 6), 0], ['2.5 × 6 ft', feet(2.5, 6), 0]),
          group('Stand', ['Regular', 0], ['Heavy', 45_000]),
        ],
        qtyTiers: bannerTiers,
      },
    },
  ],
}
