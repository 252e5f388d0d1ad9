import type { Shelf } from './product.ts'
import { A4, A5, A6, mm, papers, sides, sizes, tiers } from './standard-choices.ts'

const flyerTiers = tiers([500, 0.6], [1000, 0.4], [5000, 0.3])

export const flyers: Shelf = {
  category: {
    id: 'flyers',
    name: 'Flyers',
    icon: 'files',
    keywords: ['flier', 'pamphlet', 'leaflet', 'handbill', 'parcha', 'पर्चा', 'पैम्फलेट'],
  },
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
        ],
        qtyTiers: flyerTiers,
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
        optionGroups: [papers([170, 0], [300, 110]), sides(110)],
        qtyTiers: flyerTiers,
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
        optionGroups: [sizes(['A5', A5, 0], ['A4', A4, 70]), papers([70, 0], [90, 15]), sides(35)],
        qtyTiers: tiers([2000, 0.85], [5000, 0.7], [10_000, 0.6]),
      },
    },
  ],
}
