import type { Shelf } from './product.ts'
import { design, group, mm, papers, tiers } from './standard-choices.ts'

const brochureTiers = tiers([100, 0.8], [500, 0.45], [1000, 0.35])
const brochureChoices = [
  papers([170, 0], [130, 0], [250, 400]),
  group('Finish', ['Gloss', 0], ['Matte', 100]),
]

export const brochures: Shelf = {
  category: {
    id: 'brochures',
    name: 'Brochures',
    icon: 'book-open',
    keywords: ['catalogue', 'catalog', 'prospectus', 'broucher', 'ब्रोशर'],
  },
  making: { structure: 'brochure' },
  products: [
    {
      id: 'brochure',
      name: 'Tri-fold Brochure',
      blurb: 'An A4 sheet rolled into six slim panels.',
      keywords: ['trifold', 'roll fold', 'three fold'],
      piece: { size: mm(297, 210), gsm: 170, sides: 2, sheets: 1 },
      starter: {
        basePrice: 2000,
        minQty: 50,
        turnaroundDays: 3,
        optionGroups: [...brochureChoices, design(80_000)],
        qtyTiers: brochureTiers,
      },
    },
    {
      id: 'half-fold-brochure',
      name: 'Half-fold Brochure',
      blurb: 'An A4 sheet folded once into four A5 pages.',
      keywords: ['bifold', 'bi-fold', 'booklet'],
      piece: { size: mm(297, 210), gsm: 170, sides: 2, sheets: 1 },
      starter: {
        basePrice: 1900,
        minQty: 50,
        turnaroundDays: 3,
        optionGroups: [...brochureChoices, design(80_000)],
        qtyTiers: brochureTiers,
      },
    },
    {
      id: 'folded-menu',
      name: 'Folded Menu',
      blurb: 'A takeaway menu that fits in a parcel bag.',
      keywords: ['menu card', 'restaurant', 'hotel'],
      piece: { size: mm(297, 210), gsm: 170, sides: 2, sheets: 1 },
      starter: {
        basePrice: 1800,
        minQty: 50,
        turnaroundDays: 3,
        optionGroups: [...brochureChoices, design(80_000)],
        qtyTiers: brochureTiers,
      },
    },
  ],
}
