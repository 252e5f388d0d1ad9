import type { Shelf } from './product.ts'
import {
  A4,
  A5,
  A6,
  design,
  mm,
  papers,
  rateCard,
  sides,
  sizes,
  tiers,
} from './standard-choices.ts'

const flyerTiers = tiers([500, 0.6], [1000, 0.4], [5000, 0.3])

export const flyers: Shelf = {
  category: {
    id: 'flyers',
    name: 'Flyers',
    icon: 'files',
    keywords: ['flier', 'pamphlet', 'leaflet', 'handbill', 'parcha', 'पर्चा', 'पैम्फलेट'],
  },
  making: { structure: 'flyer' },
  products: [
    {
      id: 'flyer',
      name: 'Flyer',
      blurb: 'Full colour on art paper, to hand out or post.',
      keywords: ['a5', 'handout'],
      piece: { size: A5, gsm: 130, sides: 1, sheets: 1 },
      starter: {
        basePrice: 350,
        minQty: 100,
        turnaroundDays: 2,
        optionGroups: [
          sizes(['A5', A5, 0], ['A6', A6, -120], ['A4', A4, 280]),
          papers([130, 0], [90, 0], [170, 60]),
          sides(120),
          design(40_000),
        ],
        qtyTiers: flyerTiers,
        rateCard: rateCard(
          [
            ['Size', 'Sides'],
            [100, 500, 1000, 5000],
          ],
          [
            ['A5', 'One side'],
            [350, 1050, 1400, 5200],
          ],
          [
            ['A5', 'Both sides'],
            [470, 1400, 1900, 7000],
          ],
          [
            ['A6', 'One side'],
            [230, 700, 900, 3400],
          ],
          [
            ['A6', 'Both sides'],
            [320, 950, 1250, 4600],
          ],
          [
            ['A4', 'One side'],
            [630, 1900, 2500, 9400],
          ],
          [
            ['A4', 'Both sides'],
            [850, 2500, 3300, 12000],
          ],
        ),
      },
    },
    {
      id: 'slim-flyer',
      name: 'Slim Flyer',
      blurb: 'A tall card for counters, racks and envelopes.',
      keywords: ['dl', 'rack card'],
      piece: { size: mm(99, 210), gsm: 170, sides: 1, sheets: 1 },
      starter: {
        basePrice: 320,
        minQty: 100,
        turnaroundDays: 2,
        optionGroups: [papers([170, 0], [300, 110]), sides(110), design(40_000)],
        qtyTiers: flyerTiers,
        rateCard: rateCard(
          [['Sides'], [100, 500, 1000, 5000]],
          [['One side'], [320, 950, 1300, 4800]],
          [['Both sides'], [430, 1300, 1700, 6400]],
        ),
      },
    },
    {
      id: 'newspaper-insert',
      name: 'Newspaper Insert',
      blurb: 'Light paper in large runs, to reach a whole neighbourhood.',
      keywords: ['akhbar', 'bulk'],
      piece: { size: A5, gsm: 70, sides: 1, sheets: 1 },
      starter: {
        basePrice: 90,
        minQty: 1000,
        turnaroundDays: 3,
        optionGroups: [
          sizes(['A5', A5, 0], ['A4', A4, 70]),
          papers([70, 0], [90, 15]),
          sides(35),
          design(40_000),
        ],
        qtyTiers: tiers([2000, 0.85], [5000, 0.7], [10_000, 0.6]),
        rateCard: rateCard(
          [
            ['Size', 'Sides'],
            [1000, 2000, 5000, 10000],
          ],
          [
            ['A5', 'One side'],
            [900, 1500, 3100, 5400],
          ],
          [
            ['A5', 'Both sides'],
            [1250, 2100, 4400, 7500],
          ],
          [
            ['A4', 'One side'],
            [1600, 2700, 5600, 9600],
          ],
          [
            ['A4', 'Both sides'],
            [2100, 3500, 7300, 12500],
          ],
        ),
      },
    },
  ],
}
