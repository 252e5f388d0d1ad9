import type { PressJob } from '@printmarket/domain'
import { type Box, box, inset, MM_PER_PT, type Point, times } from '../scene/geometry.ts'
import { drawPage } from '../uploads/open-pdf.ts'
import { loadPdf } from '../uploads/pdfium.ts'
import type { Raster } from '../uploads/upload.ts'

/** Enough to see a hairline on an A4 page. */
const LONG_SIDE_PX = 1200
/** Black figures read well on a ground at least this light, which varies by no more than this. */
const [LIGHT_ENOUGH, EVEN_ENOUGH] = [150, 32]
/** No form has more text than this before its number. */
const MOST_LETTERS = 20_000

/** What is printed on the front of a leaf, in millimetres from the top left of its trim. */
export type Leaf = {
  text: string
  /** Where a letter of the text ends, on its baseline. */
  endOf: (index: number) => Point
  isClear: (area: Box) => boolean
}

function isClearIn({ width, height, channels, pixels }: Raster, page: Box, area: Box): boolean {
  const toPx = (mm: number): number => Math.round((mm * width) / page.w)
  const [left, top] = [toPx(area.x - page.x), toPx(area.y - page.y)]
  const [right, bottom] = [left + toPx(area.w), top + toPx(area.h)]
  if (left < 0 || top < 0 || right > width || bottom > height) return false
  let [darkest, lightest] = [255, 0]
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const green = pixels[(y * width + x) * channels + 1] ?? 0
      darkest = Math.min(darkest, green)
      lightest = Math.max(lightest, green)
    }
    if (darkest < LIGHT_ENOUGH || lightest - darkest > EVEN_ENOUGH) return false
  }
  return true
}

export async function readLeaf(bytes: Uint8Array, { size, bleedMm }: PressJob): Promise<Leaf> {
  const pdf = await loadPdf(bytes)
  const { pdfium, scratch, double, run } = pdf
  const page = inset(box(0, 0, size.widthMm, size.heightMm), -bleedMm)
  return run(() => {
    const handle = pdf.page(1)
    const raster = drawPage(pdf, handle, page, LONG_SIDE_PX)
    const letters = pdfium.FPDFText_LoadPage(handle)
    const count = Math.min(MOST_LETTERS, pdfium.FPDFText_CountChars(letters))
    return {
      text: String.fromCharCode(
        ...times(count, (index) => pdfium.FPDFText_GetUnicode(letters, index)),
      ),
      endOf(index) {
        pdfium.FPDFText_GetCharBox(letters, index, scratch, scratch + 8, scratch + 16, scratch + 24)
        pdfium.FPDFText_GetCharOrigin(letters, index, scratch + 16, scratch + 24)
        return [page.x + double(1) * MM_PER_PT, page.y + page.h - double(3) * MM_PER_PT]
      },
      isClear: (area) => isClearIn(raster, page, area),
    }
  })
}
