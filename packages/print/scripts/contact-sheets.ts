// Renders every art direction for each product, to be judged by eye.
// Usage: node packages/print/scripts/contact-sheets.ts [--out DIR] [--words short|usual|long] [PRODUCT_ID...]
// With --words, the scripts take turns in place of the sample shops.
import { mkdir } from 'node:fs/promises'
import { parseArgs } from 'node:util'
import { standardProducts } from '@printmarket/domain'
import { layOut } from '../src/design/lay-out.ts'
import { sampleWords } from '../src/design/sample-words.ts'
import { directionIds } from '../src/design/taste.ts'
import { rasterise } from '../src/output/raster.ts'
import { formatOf, sampleDesign, sampleShops } from '../src/pictures/sample-shops.ts'
import { times } from '../src/scene/geometry.ts'
import { justifiedSheet } from './sheet.ts'

const SHEET_PX = 2000
const { values, positionals: wanted } = parseArgs({
  options: { out: { type: 'string', default: '.cache/contact-sheets' }, words: { type: 'string' } },
  allowPositionals: true,
})
const folder = values.out
const length = (['short', 'usual', 'long'] as const).find((each) => each === values.words)
const shops = Object.values(sampleShops)
await mkdir(folder, { recursive: true })

for (const [offset, product] of standardProducts.entries()) {
  if (wanted.length > 0 && !wanted.includes(product.id)) continue
  const scenes = directionIds.flatMap((template, index) => {
    const shop = shops[(index + 5 * offset) % shops.length] ?? sampleShops.sweets
    const words = (length && sampleWords[index % sampleWords.length]?.[length]) ?? shop.words
    const layout = layOut(sampleDesign({ ...shop, words }, template, formatOf(product)))
    if (!('problem' in layout)) return layout.scenes
    console.warn(`${product.id} in ${template}: ${layout.problem}`)
    return []
  })
  const pictures = await Promise.all(scenes.map((scene) => rasterise(scene, 700).png().toBuffer()))
  const aspect = product.piece.size.widthMm / product.piece.size.heightMm
  const across = aspect > 1.2 ? 4 : aspect > 0.6 ? 6 : 8
  const rows = times(pictures.length / across, (row) =>
    pictures.slice(row * across, (row + 1) * across),
  )
  const sheet = await justifiedSheet(rows, SHEET_PX, Math.floor(SHEET_PX / across / aspect))
  await sheet.toFile(`${folder}/${product.id}.png`)
}
