import { readFile } from 'node:fs/promises'
import { init, type WrappedPdfiumModule as Pdfium } from '@embedpdf/pdfium'
import sharp from 'sharp'
import { type Opened, PREVIEW_PX, type UploadProblem } from './upload.ts'

const FPDF_ERR_PASSWORD = 4
const FPDF_ANNOT = 0x01
const FPDF_REVERSE_BYTE_ORDER = 0x10
const WHITE = 0xffffffff

let loading: Promise<Pdfium> | undefined

async function loadPdfium(): Promise<Pdfium> {
  const wasm = await readFile(new URL(import.meta.resolve('@embedpdf/pdfium/pdfium.wasm')))
  const pdfium = await init({ wasmBinary: new Uint8Array(wasm).buffer })
  pdfium.PDFiumExt_Init()
  return pdfium
}

/** PDFium repairs a cut-off file by dropping what is missing, which must never reach a press. */
function isCutOff(bytes: Uint8Array): boolean {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
  const end = file.lastIndexOf('%%EOF')
  return end < 0 || file.includes(' obj', end)
}

function renderPage(pdfium: Pdfium, page: number): Omit<Opened, 'pages'> | UploadProblem {
  const aspect = pdfium.FPDF_GetPageWidthF(page) / pdfium.FPDF_GetPageHeightF(page)
  if (!(aspect > 0 && Number.isFinite(aspect))) return 'damaged'
  const width = Math.ceil(PREVIEW_PX * Math.min(1, aspect))
  const height = Math.ceil(PREVIEW_PX / Math.max(1, aspect))

  using cleanup = new DisposableStack()
  const bitmap = cleanup.adopt(
    pdfium.FPDFBitmap_Create(width, height, 1),
    pdfium.FPDFBitmap_Destroy,
  )
  if (!bitmap) return 'too_complex'
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE)
  pdfium.FPDF_RenderPageBitmap(
    bitmap,
    page,
    0,
    0,
    width,
    height,
    0,
    FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER,
  )
  const start = pdfium.FPDFBitmap_GetBuffer(bitmap)
  const pixels = pdfium.pdfium.HEAPU8.slice(start, start + width * height * 4)
  return { aspect, firstPage: sharp(pixels, { raw: { width, height, channels: 4 } }).removeAlpha() }
}

export async function openPdf(bytes: Uint8Array): Promise<Opened | UploadProblem> {
  if (isCutOff(bytes)) return 'damaged'
  const pdfium = await (loading ??= loadPdfium())
  const { malloc, free } = pdfium.pdfium.wasmExports

  using cleanup = new DisposableStack()
  const address = cleanup.adopt(malloc(bytes.length), free)
  pdfium.pdfium.HEAPU8.set(bytes, address)
  const document = cleanup.adopt(
    pdfium.FPDF_LoadMemDocument(address, bytes.length, ''),
    pdfium.FPDF_CloseDocument,
  )
  if (!document) return pdfium.FPDF_GetLastError() === FPDF_ERR_PASSWORD ? 'locked' : 'damaged'
  const page = cleanup.adopt(pdfium.FPDF_LoadPage(document, 0), pdfium.FPDF_ClosePage)
  if (!page) return 'damaged'

  const rendered = renderPage(pdfium, page)
  return typeof rendered === 'string'
    ? rendered
    : { ...rendered, pages: pdfium.FPDF_GetPageCount(document) }
}
