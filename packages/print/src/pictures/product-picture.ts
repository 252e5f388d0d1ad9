import type { Product } from '@printmarket/domain'
import sharp from 'sharp'
import { layOut } from '../design/lay-out.ts'
import type { DirectionId } from '../directions/index.ts'
import { trimmedSvg } from '../output/raster.ts'
import { svgDocument } from '../output/svg.ts'
import * as table from './on-the-table.ts'
import * as wall from './on-the-wall.ts'
import { formatOf, sampleDesign, sampleShops } from './sample-shops.ts'
import { HEIGHT_PX, type Mockup, studio, WIDTH_PX } from './studio.ts'

type Shot = [mockup: Mockup, shop: keyof typeof sampleShops, direction: DirectionId, ground: string]

// The grounds are mid tints, which neither melt into a light page nor glare on a dark one.
const shots: Record<string, Shot> = {
  'visiting-card': [table.cardStacks, 'architect', 'swiss-grid', '#e6c3a5'],
  'premium-visiting-card': [table.giltCards, 'jeweller', 'dark-foil', '#c9cdb8'],
  'textured-visiting-card': [table.fannedCards, 'florist', 'editorial-serif', '#b9c7ae'],
  'bill-book': [table.billBook, 'hardware', 'diagonal', '#b7cbe0'],
  'gst-invoice-book': [table.invoiceBook, 'textiles', 'paisley-border', '#dfc2c2'],
  'receipt-book': [table.receiptBook, 'clinic', 'soft-arcs', '#b3d0c9'],
  flyer: [table.fannedFlyers, 'sweets', 'rangoli', '#edcb8e'],
  'slim-flyer': [table.slimFlyers, 'salon', 'soft-arcs', '#e3bcb8'],
  'newspaper-insert': [table.insertOnNewspaper, 'grocer', 'bazaar-signboard', '#b8c9b0'],
  banner: [wall.ropedBanner, 'dhaba', 'bazaar-signboard', '#a9cbd6'],
  'cloth-banner': [wall.clothOnRod, 'festival', 'marigold-toran', '#e8cfae'],
  standee: [wall.standeeOnFloor, 'school', 'diagonal', '#c5cbe0'],
  poster: [wall.tapedPosters, 'textiles', 'jaali-window', '#dcae98'],
  'large-poster': [wall.framedPoster, 'gym', 'bold-type', '#c4c6c4'],
  'counter-poster': [wall.counterStand, 'clinic', 'soft-arcs', '#b5d2cf'],
  sticker: [table.stickerSheet, 'bakery', 'rangoli', '#cbbfde'],
  'product-label': [wall.labelledJars, 'pickles', 'paisley-border', '#c8d0a4'],
  'square-sticker': [table.stickerOnParcel, 'chai', 'paisley-border', '#a9c6c6'],
  brochure: [table.standingBrochure, 'travel', 'sunburst-badge', '#b4d3c2'],
  'half-fold-brochure': [table.openBooklet, 'school', 'swiss-grid', '#e9cfa6'],
  'folded-menu': [table.menuWithCoffee, 'cafe', 'pattern-field', '#d7b99a'],
  diary: [table.deskDiary, 'adviser', 'dark-foil', '#d9c3ae'],
  'pocket-diary': [table.pocketDiaries, 'jeweller', 'rangoli', '#dcc0b0'],
  notebook: [table.wireNotebook, 'florist', 'pattern-field', '#e8d190'],
}

/** For a product that has no shot of its own: one sheet, as large as the picture allows. */
const ANY_PRODUCT: Shot = [table.singleSheet, 'sweets', 'rangoli', '#d9c3ae']

/** An 800 × 600 WebP of the product, printed with a design for an invented business. */
export async function productPicture(product: Product): Promise<Buffer> {
  const [mockup, shop, direction, ground] = shots[product.id] ?? ANY_PRODUCT
  const layout = layOut(
    sampleDesign(sampleShops[shop], direction, { ...formatOf(product), sides: 2 }),
  )
  const scenes = 'problem' in layout ? [] : layout.scenes
  const prints = scenes.map((scene, index) => ({
    svg: `<use href="#side${index}"/>`,
    w: scene.widthMm,
    h: scene.heightMm,
  }))
  const [front, back] = prints
  if (!front) throw new Error(`The sample design does not fit ${product.id}`)
  const sides = scenes.map(
    (scene, index) => `<g id="side${index}">${trimmedSvg(scene, `side${index}-`)}</g>`,
  )
  const body = `<defs>${sides.join('')}</defs>${studio(ground, mockup(front, back ?? front))}`
  return sharp(svgDocument(WIDTH_PX, HEIGHT_PX, `0 0 ${WIDTH_PX} ${HEIGHT_PX}`, body))
    .removeAlpha()
    .webp({ quality: 88, smartSubsample: true })
    .toBuffer()
}
