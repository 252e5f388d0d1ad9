import type { TypedSize } from '../price.ts'
import type { Shelf } from './product.ts'
import { design, feet, group, materials, sizes, tiers } from './standard-choices.ts'

const bannerTiers = tiers([5, 0.92], [10, 0.85], [25, 0.78])
const edges = group('Edges', ['Plain', 0], ['Eyelets', 100])

const inFeet = (width: number, height: number): TypedSize => ({ width, height, unit: 'ft' })

/** The widest roll is 10 ft. */
const bySquareFoot = {
  pricedBy: 'sqft',
  minQty: 1,
  minSize: inFeet(2, 1),
  maxSize: inFeet(50, 10),
} as const

export const banners: Shelf = {
  category: {
    id: 'banners',
    name: 'Banners',
    icon: 'flag',
    keywords: ['flex', 'hoarding', 'बैनर', 'फ्लेक्स'],
  },
  making: {
    structure: 'banner',
    hemMm: 50,
    readFromAfar: true,
    usualSizes: [inFeet(6, 3), inFeet(3, 2), inFeet(4, 3), inFeet(8, 4), inFeet(10, 4)],
  },
  products: [
    {
      id: 'banner',
      name: 'Flex Banner',
      blurb: 'Weatherproof, for shopfronts and functions.',
      keywords: ['outdoor', 'star flex', 'shop board'],
      piece: { size: feet(6, 3), gsm: 280, sides: 1, sheets: 1 },
      starter: {
        ...bySquareFoot,
        basePrice: 1200,
        minCharge: 10_000,
        turnaroundDays: 1,
        optionGroups: [materials(['Flex', 280, 0], ['Star flex', 340, 800]), edges, design(30_000)],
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
        ...bySquareFoot,
        basePrice: 4000,
        minCharge: 30_000,
        turnaroundDays: 3,
        optionGroups: [edges, design(30_000)],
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
          design(40_000),
        ],
        qtyTiers: bannerTiers,
      },
    },
  ],
}
