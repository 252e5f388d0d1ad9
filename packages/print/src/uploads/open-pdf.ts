import { uploadLimits } from '@printmarket/domain'
import { at, between, type Box, MM_PER_PT, overlap } from '../scene/geometry.ts'
import { boxThrough, cornered, inTurn } from './matrix.ts'
import { marksOf, missingFontsOf } from './pdf-marks.ts'
import { loadPdf, type Pdf } from './pdfium.ts'
import { type Page, type Raster, Unreadable, type Upload } from './upload.ts'

const FPDF_REVERSE_BYTE_ORDER = 0x10
const FPDF_PRINTING = 0x800
const [FLAT_PRINT, FLATTEN_SUCCESS] = [1, 1]
const WHITE = 0xffffffff

/** PDFium writes a file back repaired, and with every dictionary in plain text. */
function saved({ pdfium }: Pdf, document: number): Buffer {
  const writer = pdfium.PDFiumExt_OpenFileWriter()
  if (!pdfium.PDFiumExt_SaveAsCopy(document, writer)) throw new Unreadable('damaged')
  const length = pdfium.PDFiumExt_GetFileWriterSize(writer)
  const address = pdfium.pdfium.wasmExports.malloc(length)
  pdfium.PDFiumExt_GetFileWriterData(writer, address, length)
  const bytes = Buffer.from(pdfium.pdfium.HEAPU8.subarray(address, address + length))
  pdfium.pdfium.wasmExports.free(address)
  pdfium.PDFiumExt_CloseFileWriter(writer)
  return bytes
}

/** PDFium ignores UserUnit, but keeps it in a copy of the page. */
function userUnitOf(pdf: Pdf, number: number): number {
  const copy = pdf.pdfium.FPDF_CreateNewDocument()
  pdf.pdfium.FPDF_ImportPages(copy, pdf.document, String(number), 0)
  const text = saved(pdf, copy).toString('latin1')
  pdf.pdfium.FPDF_CloseDocument(copy)
  const [, value, isReference] = /\/UserUnit ([\d.]+)( 0 R)?/.exec(text) ?? []
  const unit = isReference ? text.split(`\n${value} 0 obj`)[1] : value
  return parseFloat(unit ?? '') || 1
}

/** Stamps and filled-in fields become part of the page, so that they are both previewed and printed. */
function flattenedPage(pdf: Pdf, number: number): { handle: number; visible: Box } {
  const { pdfium, scratch, float } = pdf
  const handle = pdf.page(number)
  pdfium.FPDF_GetPageBoundingBox(handle, scratch)
  const edges = [float(0), float(3), float(2), float(1)] as const
  const visible = between(...edges)
  if (!(visible.w > 0 && visible.h > 0)) throw new Unreadable('damaged')
  // Flattening would take a page that inherits its size for US Letter.
  pdfium.FPDFPage_SetMediaBox(handle, ...edges)
  pdfium.FPDFPage_SetCropBox(handle, ...edges)
  if (pdfium.FPDFPage_Flatten(handle, FLAT_PRINT) !== FLATTEN_SUCCESS) return { handle, visible }
  pdfium.FPDF_ClosePage(handle)
  return { handle: pdf.page(number), visible }
}

export function drawPage(
  { pdfium }: Pdf,
  handle: number,
  { w, h }: Box,
  longSidePx: number,
): Raster {
  const width = Math.ceil(longSidePx * Math.min(1, w / h))
  const height = Math.ceil(longSidePx * Math.min(1, h / w))
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 0)
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE)
  const flags = FPDF_PRINTING | FPDF_REVERSE_BYTE_ORDER
  pdfium.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, 0, flags)
  const start = pdfium.FPDFBitmap_GetBuffer(bitmap)
  const pixels = pdfium.pdfium.HEAPU8.slice(start, start + width * height * 4)
  pdfium.FPDFBitmap_Destroy(bitmap)
  return { width, height, channels: 4, pixels }
}

function pageOf(pdf: Pdf, handle: number, visible: Box, userUnit: number): Page {
  const { pdfium, scratch, float, run } = pdf
  const displayed = at(0, 0, MM_PER_PT * userUnit, 90 * pdfium.FPDFPage_GetRotation(handle))
  const fromContent = cornered(inTurn([1, 0, 0, -1, 0, 0], displayed), visible)
  function boxNamed(get: typeof pdfium.FPDFPage_GetTrimBox): Box | undefined {
    if (!get(handle, scratch, scratch + 4, scratch + 8, scratch + 12)) return undefined
    const named = boxThrough(between(float(0), float(1), float(2), float(3)), fromContent)
    const part = overlap(named, whole)
    return part.w > 0 && part.h > 0 ? part : undefined
  }
  const whole = boxThrough(visible, fromContent)
  return {
    whole,
    bleed: boxNamed(pdfium.FPDFPage_GetBleedBox) ?? whole,
    trim: boxNamed(pdfium.FPDFPage_GetTrimBox),
    mmPerUnit: 1,
    fromContent,
    draw: async (longSidePx) => run(() => drawPage(pdf, handle, whole, longSidePx)),
    marks: (toPiece, within) =>
      run(() => marksOf(pdf, handle, inTurn(fromContent, toPiece), within)),
  }
}

export async function openPdf(bytes: Uint8Array): Promise<Upload> {
  const pdf = await loadPdf(bytes)
  const { pdfium, document, run } = pdf
  const pages = pdfium.FPDF_GetPageCount(document)
  if (pages < 1) throw new Unreadable('damaged')
  if (pages > uploadLimits.pages) throw new Unreadable('too_many_pages')
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
  const mayHaveUserUnit = file.includes('/UserUnit') || file.includes('/ObjStm')
  const handles = new Map<number, number>()

  return {
    format: 'pdf',
    pages,
    page: (number) =>
      run(() => {
        const { handle, visible } = flattenedPage(pdf, number)
        handles.set(number, handle)
        return pageOf(pdf, handle, visible, mayHaveUserUnit ? userUnitOf(pdf, number) : 1)
      }),
    missingFonts: (number) =>
      run(() => {
        const handle = handles.get(number) ?? pdfium.FPDF_LoadPage(document, number - 1)
        const fonts = missingFontsOf(pdf, handle)
        if (!handles.has(number)) pdfium.FPDF_ClosePage(handle)
        return fonts
      }),
    extract: async (numbers) =>
      run(() => {
        for (const handle of handles.values()) pdfium.FPDF_ClosePage(handle)
        for (let number = pages; number > 0; number--)
          if (!numbers.includes(number)) pdfium.FPDFPage_Delete(document, number - 1)
        pdfium.EPDF_RemoveEncryption(document)
        return saved(pdf, document)
      }),
  }
}
