import type { Shelf } from './product.ts'
import { design, materials, mm, sizes, tiers } from './standard-choices.ts'

const stickerTiers = tiers([250, 0.8], [500, 0.65], [1000, 0.5])
const stock = materials(['Paper', 180, 0], ['Vinyl', 240, 100], ['Clear', 220, 150])

export const stickers: Shelf = {
  category: {
    id: 'stickers',
    name: 'Stickers',
    icon: 'sticker',
    keywords: ['decal', 'स्टिकर', 'स्टीकर'],
  },
  making: { structure: 'sticker', round: ['sticker'] },
  products: [
    {
      id: 'sticker',
      name: 'Round Sticker',
      blurb: 'Seals for boxes, jars and bags.',
      keywords: ['circle', 'seal', 'logo'],
      piece: { size: mm(50, 50), gsm: 180, sides: 1, sheets: 1 },
      starter: {
        basePrice: 250,
        minQty: 100,
        turnaroundDays: 2,
        optionGroups: [
          sizes(
            ['50 mm round', mm(50, 50), 0],
            ['25 mm round', mm(25, 25), -120],
            ['38 mm round', mm(38, 38), -60],
            ['75 mm round', mm(75, 75), 200],
          ),
          stock,
          design(20_000),
        ],
        qtyTiers: stickerTiers,
      },
    },
    {
      id: 'product-label',
      name: 'Product Label',
      blurb: 'Rectangular labels for packets and bottles.',
      keywords: ['packaging', 'rectangle', 'bottle'],
      piece: { size: mm(75, 50), gsm: 180, sides: 1, sheets: 1 },
      starter: {
        basePrice: 320,
        minQty: 100,
        turnaroundDays: 2,
        optionGroups: [
          sizes(['75 × 50 mm', mm(75, 50), 0], ['100 × 75 mm', mm(100, 75), 240]),
          stock,
          design(30_000),
        ],
        qtyTiers: stickerTiers,
      },
    },
    {
      id: 'square-sticker',
      name: 'Square Sticker',
      blurb: 'For parcels, counters and payment codes.',
      keywords: ['qr', 'upi', 'parcel'],
      piece: { size: mm(75, 75), gsm: 180, sides: 1, sheets: 1 },
      starter: {
        basePrice: 400,
        minQty: 50,
        turnaroundDays: 2,
        optionGroups: [
          sizes(
            ['75 × 75 mm', mm(75, 75), 0],
            ['50 × 50 mm', mm(50, 50), -160],
            ['100 × 100 mm', mm(100, 100), 280],
          ),
          stock,
          design(20_000),
        ],
        qtyTiers: stickerTiers,
      },
    },
  ],
}
