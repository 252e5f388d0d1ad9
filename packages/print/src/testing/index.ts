import { box, MM_PER_PT, times } from '../scene/geometry.ts'
import { drawPage } from '../uploads/open-pdf.ts'
import { loadPdf } from '../uploads/pdfium.ts'

export { nestedPdf, pdfOf, plain } from './files.ts'

type ReadPage = {
  text(): string
  /** The text within a box, in millimetres from the top left of the page. */
  textIn(area: { x: number; y: number; w: number; h: number }): string
  /** Each of red, green and blue as 0 or 1, at a point in the same millimetres. */
  colourAt(x: number, y: number): string
}

/** The pages of a PDF as a reader shows them. */
export async function pagesOf(bytes: Uint8Array): Promise<ReadPage[]> {
  const pdf = await loadPdf(bytes)
  const { pdfium } = pdf
  const MOST_LETTERS = 50_000
  const letters = pdfium.pdfium.wasmExports.malloc(2 * MOST_LETTERS)

  function withPage<T>(index: number, read: (page: number, w: number, h: number) => T): T {
    const page = pdf.page(index + 1)
    const answer = read(
      page,
      pdfium.FPDF_GetPageWidthF(page) * MM_PER_PT,
      pdfium.FPDF_GetPageHeightF(page) * MM_PER_PT,
    )
    pdfium.FPDF_ClosePage(page)
    return answer
  }

  return times(pdfium.FPDF_GetPageCount(pdf.document), (index): ReadPage => {
    const textIn: ReadPage['textIn'] = ({ x, y, w, h }) =>
      withPage(index, (page, _, height) => {
        const text = pdfium.FPDFText_LoadPage(page)
        const pt = (mm: number): number => mm / MM_PER_PT
        const length = pdfium.FPDFText_GetBoundedText(
          text,
          pt(x),
          pt(height - y),
          pt(x + w),
          pt(height - y - h),
          letters,
          MOST_LETTERS,
        )
        pdfium.FPDFText_ClosePage(text)
        const read = Buffer.from(pdfium.pdfium.HEAPU8.subarray(letters, letters + 2 * length))
        return read.toString('utf16le').replaceAll('\0', '').replace(/\s+/g, ' ').trim()
      })
    const draw = () =>
      withPage(index, (page, w, h) => ({ ...drawPage(pdf, page, box(0, 0, w, h), 900), w }))
    let raster: ReturnType<typeof draw> | undefined
    return {
      textIn,
      text: () => textIn(box(0, 0, 1e4, 1e4)),
      colourAt(x, y) {
        const { pixels, width, channels, w } = (raster ??= draw())
        const start = (Math.floor((y * width) / w) * width + Math.floor((x * width) / w)) * channels
        return pixels
          .slice(start, start + 3)
          .map((value) => value >> 7)
          .join('')
      },
    }
  })
}

export const [RED, GREEN, BLUE, WHITE] = ['100', '010', '001', '111']
