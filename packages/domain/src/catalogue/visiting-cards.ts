import type { Shelf } from './product.ts'
import {
  design,
  group,
  materials,
  mm,
  papers,
  rateCard,
  sides,
  sizes,
  tiers,
} from './standard-choices.ts'

const cardSizes = sizes(
  ['89 × 51 mm', mm(89, 51), 0],
  ['90 × 53 mm', mm(90, 53), 0],
  ['91 × 55 mm', mm(91, 55), 10],
)
const cardTiers = tiers([200, 0.75], [500, 0.55], [1000, 0.5], [2000, 0.45])

export const visitingCards: Shelf = {
  category: {
    id: 'visiting-cards',
    name: 'Visiting Cards',
    icon: 'id-card',
    keywords: ['business card', 'name card', 'vcard', 'विज़िटिंग कार्ड', 'विजिटिंग कार्ड'],
  },
  making: { structure: 'card' },
  products: [
    {
      id: 'visiting-card',
      name: 'Visiting Card',
      blurb: 'The everyday card, in full colour on art card.',
      keywords: ['standard', 'classic'],
      piece: { size: mm(89, 51), gsm: 300, sides: 1, sheets: 1 },
      starter: {
        basePrice: 180,
        minQty: 100,
        turnaroundDays: 2,
        optionGroups: [
          cardSizes,
          papers([300, 0], [250, 0], [350, 25]),
          sides(60),
          group('Finish', ['Gloss', 0], ['Matte', 20], ['Velvet', 90]),
          design(20_000),
        ],
        qtyTiers: cardTiers,
        rateCard: rateCard(
          [['Sides'], [100, 200, 500, 1000]],
          [['One side'], [180, 260, 500, 900]],
          [['Both sides'], [240, 380, 800, 1500]],
        ),
      },
    },
    {
      id: 'premium-visiting-card',
      name: 'Premium Visiting Card',
      blurb: 'Thick and soft to the touch, with spot gloss if you like.',
      keywords: ['luxury', 'velvet', 'spot uv', 'thick'],
      piece: { size: mm(89, 51), gsm: 400, sides: 2, sheets: 1 },
      starter: {
        basePrice: 450,
        minQty: 100,
        turnaroundDays: 4,
        optionGroups: [
          cardSizes,
          papers([400, 0], [450, 60]),
          group('Finish', ['Velvet', 0], ['Velvet with spot UV', 180]),
          group('Corners', ['Square', 0], ['Round', 30]),
          design(30_000),
        ],
        qtyTiers: cardTiers,
        rateCard: rateCard(
          [['Finish'], [100, 200, 500, 1000]],
          [['Velvet'], [450, 680, 1250, 2250]],
          [['Velvet with spot UV'], [650, 950, 1750, 3150]],
        ),
      },
    },
    {
      id: 'textured-visiting-card',
      name: 'Textured Visiting Card',
      blurb: 'Uncoated paper with a grain that takes a pen.',
      keywords: ['linen', 'kraft', 'ivory', 'eco', 'recycled'],
      piece: { size: mm(89, 51), gsm: 280, sides: 1, sheets: 1 },
      starter: {
        basePrice: 320,
        minQty: 100,
        turnaroundDays: 3,
        optionGroups: [
          cardSizes,
          materials(['Linen', 280, 0], ['Ivory', 300, 20], ['Kraft', 300, 20]),
          sides(90),
          design(20_000),
        ],
        qtyTiers: cardTiers,
        rateCard: rateCard(
          [['Sides'], [100, 200, 500, 1000]],
          [['One side'], [320, 480, 900, 1600]],
          [['Both sides'], [410, 620, 1150, 2050]],
        ),
      },
    },
  ],
}
