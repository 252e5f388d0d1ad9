// Draws the README's gallery: fourteen designs in fourteen art directions, as the engine gives them.
// Usage: node packages/print/scripts/gallery.ts
import { mkdir } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { standardProducts } from '@printmarket/domain'
import { layOut } from '../src/design/lay-out.ts'
import type { DirectionId } from '../src/directions/index.ts'
import { rasterise } from '../src/output/raster.ts'
import { formatOf, sampleDesign, sampleShops } from '../src/pictures/sample-shops.ts'
import { justifiedSheet } from './sheet.ts'

type Piece = [productId: string, shop: keyof typeof sampleShops, direction: DirectionId]

const rows: Piece[][] = [
  [
    ['flyer', 'sweets', 'rangoli'],
    ['poster', 'gym', 'bold-type'],
    ['poster', 'textiles', 'jaali-window'],
    ['standee', 'school', 'diagonal'],
    ['flyer', 'grocer', 'bazaar-signboard'],
    ['bill-book', 'hardware', 'split-panel'],
  ],
  [
    ['visiting-card', 'architect', 'swiss-grid'],
    ['visiting-card', 'jeweller', 'dark-foil'],
    ['sticker', 'bakery', 'sunburst-badge'],
    ['visiting-card', 'florist', 'editorial-serif'],
  ],
  [
    ['banner', 'festival', 'marigold-toran'],
    ['product-label', 'pickles', 'paisley-border'],
    ['diary', 'adviser', 'silk-lines'],
    ['folded-menu', 'cafe', 'pattern-field'],
  ],
]

function draw([productId, shop, direction]: Piece): Promise<Buffer> {
  const product = standardProducts.find(({ id }) => id === productId)
  const layout = product && layOut(sampleDesign(sampleShops[shop], direction, formatOf(product)))
  const scene =
    layout && 'scenes' in layout && layout.scenes.at(productId === 'folded-menu' ? -1 : 0)
  if (!scene) throw new Error(`${productId} could not be drawn`)
  return rasterise(scene, 1200).png().toBuffer()
}

const folder = fileURLToPath(new URL('../../../docs/images/', import.meta.url))
await mkdir(folder, { recursive: true })
const sheet = await justifiedSheet(
  await Promise.all(rows.map((row) => Promise.all(row.map(draw)))),
  1800,
)
await sheet.webp({ quality: 86, smartSubsample: true }).toFile(`${folder}gallery.webp`)
