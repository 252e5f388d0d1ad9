// Checks each file of a folder against the true values in its manifest.json, and makes its print file.
// Usage: node packages/print/scripts/check-samples.ts FOLDER
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { PrintTarget } from '@printmarket/domain'
import { preflight, printFile } from '../src/preflight/index.ts'

type Sample = {
  path: string
  format: string
  pages: number
  password?: string | null
  trimMm?: [number, number]
  widthPx?: number
  heightPx?: number
}

const flyer: PrintTarget = {
  categoryId: 'flyers',
  productId: 'flyer',
  size: { widthMm: 148, heightMm: 210 },
  sides: 2,
}

async function difference(
  bytes: Uint8Array,
  expected: Omit<Sample, 'path'>,
): Promise<string | undefined> {
  const report = await preflight(bytes, flyer)
  if (typeof report === 'string') return `refused as ${report}`
  const size =
    'widthMm' in report ? [report.widthMm, report.heightMm] : [report.widthPx, report.heightPx]
  const trueSize = expected.trimMm ?? [expected.widthPx, expected.heightPx]
  const isSameSize = size.every(
    (length, index) => Math.abs(length - Number(trueSize[index])) < 0.02,
  )
  if (isSameSize && report.format === expected.format && report.pages === expected.pages)
    return undefined
  return `read as ${report.format}, ${report.pages} pages of ${size.join(' × ')}, but is ${expected.format}, ${expected.pages} of ${trueSize.join(' × ')}`
}

async function faultOf(bytes: Uint8Array, sample: Sample): Promise<string | undefined> {
  const refusal = sample.password ? 'locked' : sample.format === 'heic' && 'heic'
  if (refusal)
    return (await preflight(bytes, flyer)) === refusal ? undefined : `not refused as ${refusal}`
  const misread = await difference(bytes, sample)
  if (misread) return misread
  const print = await printFile(bytes, flyer)
  const misprinted =
    typeof print === 'string'
      ? `refused as ${print}`
      : await difference(print, {
          format: 'pdf',
          pages: Math.min(2, sample.pages),
          trimMm: [148, 210],
        })
  return misprinted && `its print file was ${misprinted}`
}

const [folder] = process.argv.slice(2)
if (!folder) throw new Error('Name a folder that has a manifest.json.')
const { files }: { files: Sample[] } = JSON.parse(
  await readFile(join(folder, 'manifest.json'), 'utf8'),
)
let right = 0
for (const sample of files) {
  const fault = await faultOf(await readFile(join(folder, sample.path)), sample)
  if (fault) console.error(`${sample.path}: ${fault}`)
  else right++
}
console.log(`${right} of ${files.length} sample files match their manifest.`)
process.exitCode = right > 0 && right === files.length ? 0 : 1
