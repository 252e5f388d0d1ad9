// Renders every art direction for each product, to be judged by eye.
// Usage: node packages/print/scripts/contact-sheets.ts OUT_DIR [PRODUCT_ID...]
import { mkdir } from 'node:fs/promises'
import { standardProducts } from '@printmarket/domain'
import { layOut } from '../src/design/lay-out.ts'
import { directionIds } from '../src/design/taste.ts'
import { rasterise } from '../src/output/raster.ts'
import { formatOf, sampleDesign, sampleShops } from '../src/pictures/sample-shops.ts'
import { sheetOf } from './sheet.ts'

const SHEET_PX = 2000
const [folder = '.cache/contact-sheets', ...wanted] = process.argv.slice(2)
const shops = Object.values(sampleShops)
await mkdir(folder, { recursive: true })

for (const [offset, product] of standardProducts.entries()) {
  if (wanted.length > 0 && !wanted.includes(product.id)) continue
  const scenes = directionIds.flatMap((template, index) => {
    const shop = shops[(index + 5 * offset) % shops.length] ?? sampleShops.sweets
    const layout = layOut(sampleDesign(shop, template, formatOf(product)))
    if ('problem' in layout) throw new Error(`${product.id} in ${template}: ${layout.problem}`)
    return layout.scenes
  })
  const pictures = await Promise.all(scenes.map((scene) => rasterise(scene, 700).png().toBuffer()))
  const aspect = product.piece.size.widthMm / product.piece.size.heightMm
  const across = aspect > 1.2 ? 4 : aspect > 0.6 ? 6 : 8
  const sheet = await sheetOf(pictures, SHEET_PX, Math.floor((SHEET_PX / across - 24) / aspect))
  await sheet.toFile(`${folder}/${product.id}.png`)
}
