import { mkdir, writeFile } from 'node:fs/promises'
import { basename, dirname, resolve } from 'node:path'
import {
  formatCount,
  limits,
  parseCount,
  parseSheetName,
  planPress,
  type PressJob,
  type PressPlan,
  priceLimits,
  printAreaOf,
  type PrintFormat,
  sayLayout,
  saySheets,
  sheetNames,
} from '@printmarket/domain'
import { printFile } from '@printmarket/print/preflight'
import { imposePdf } from '@printmarket/print/press'
import { orRefuseFile } from '../../platform/workers/upload-refusal.ts'
import { formatOf, productNamed, readArtwork } from './print-input.ts'

type Options = {
  product: string
  qty: string
  sheet: string
  out: string
  size?: string
  sides?: string
  firstNumber?: string
  sets?: string
  copies?: string
}

function countOf(option: string, typed: string | number, least: number, most: number): number {
  const count = parseCount(String(typed))
  if (count !== null && count >= least && count <= most) return count
  throw new Error(
    `--${option} must be a whole number from ${least} to ${formatCount(most)}, not "${typed}".`,
  )
}

/** A bill book is numbered from 1 unless told otherwise, as it is in the app. */
function jobOf(format: PrintFormat, options: Options): PressJob {
  const usual = productNamed(options.product).piece.book
  if (!usual && (options.sets ?? options.copies) !== undefined)
    throw new Error('--sets and --copies are only for bill books.')
  const { firstNumber = usual ? '1' : 'none' } = options
  const { bleedMm, round } = printAreaOf(format)
  return {
    size: format.size,
    sides: format.sides,
    bleedMm,
    round,
    qty: countOf('qty', options.qty, 1, limits.qty),
    book: usual && {
      sets: countOf('sets', options.sets ?? usual.sets, 1, priceLimits.sets),
      copies: countOf('copies', options.copies ?? usual.copies, 1, priceLimits.copies),
    },
    firstNumber:
      firstNumber === 'none'
        ? undefined
        : countOf('first-number', firstNumber, 0, limits.firstSerial),
  }
}

function refuseParts({ parts: [first, second] }: PressPlan, { book }: PressJob): void {
  if (!first?.serials || !second?.serials) return
  const most = (second.serials.first - first.serials.first) / (book?.sets ?? 1)
  throw new Error(
    `That is too many numbered pages for one file. Impose up to ${formatCount(most)} at a time, the second lot with --first-number ${second.serials.first}.`,
  )
}

export async function impose(file: string, options: Options): Promise<void> {
  const sheet = parseSheetName(options.sheet)
  if (!sheet)
    throw new Error(`There is no sheet "${options.sheet}". Choose from: ${sheetNames.join(', ')}.`)
  if (resolve(options.out) === resolve(file))
    throw new Error('--out would overwrite the artwork. Name another file.')
  // A file's second page is its back unless told otherwise, and a file with one page has no back.
  const format = formatOf({ sides: '2', ...options })
  const job = jobOf(format, options)
  const plan = planPress(job, sheet)
  refuseParts(plan, job)

  const fitted = orRefuseFile(
    await printFile(await readArtwork(file), format, { extendBleed: true }),
  )
  const pdf = await imposePdf({ pdfs: [fitted], job, sheet, name: basename(file) })
  await mkdir(dirname(options.out), { recursive: true })
  await writeFile(options.out, pdf)

  const serials = plan.parts[0]?.serials
  console.error(
    `${options.out}: ${sayLayout(plan)}${serials ? `, numbered ${serials.first} to ${serials.last}` : ''}`,
  )
  console.log(saySheets(plan.sheets))
}
