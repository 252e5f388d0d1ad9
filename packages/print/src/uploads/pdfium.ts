import { readFile } from 'node:fs/promises'
import { createContext, Script } from 'node:vm'
import { init, type WrappedPdfiumModule as Pdfium } from '@embedpdf/pdfium'
import { DECODING_BYTES, Unreadable } from './upload.ts'

const FPDF_ERR_PASSWORD = 4
const TIME_LIMIT_MS = 15_000
const SCRATCH_BYTES = 256

/** A PDF in a PDFium of its own. Nothing needs closing, and no file can spoil it for the next. */
export type Pdf = {
  pdfium: Pdfium
  document: number
  /** For all that reads the file. Work that outlasts the file's time or memory is too complex. */
  run: <T>(work: () => T) => T
  /** Loads a page, counted from 1. */
  page: (number: number) => number
  /** Where PDFium's functions can put their answers, and the ways to read them. */
  scratch: number
  float: (index: number) => number
  double: (index: number) => number
  int: (index: number) => number
  text: (write: (address: number, length: number) => number) => string
}

let compiled: Promise<WebAssembly.Module> | undefined

async function startPdfium(): Promise<Pdfium> {
  compiled ??= readFile(new URL(import.meta.resolve('@embedpdf/pdfium/pdfium.wasm'))).then((wasm) =>
    WebAssembly.compile(wasm),
  )
  const module = await compiled
  const pdfium = await init({
    instantiateWasm(imports, receive) {
      const grow = imports.env?.emscripten_resize_heap as (bytes: number) => boolean
      // Merely refused memory, PDFium would leave out what it can't draw, and report no error.
      const emscripten_resize_heap = (bytes: number): boolean => {
        if (bytes >>> 0 > DECODING_BYTES) throw new Unreadable('too_complex')
        return grow(bytes)
      }
      const env = { ...imports.env, emscripten_resize_heap }
      const instance = new WebAssembly.Instance(module, { ...imports, env })
      receive(instance)
      return instance.exports
    },
  })
  pdfium.PDFiumExt_Init()
  return pdfium
}

// Only `vm` can interrupt synchronous work.
const [interruptible, scope] = [new Script('work()'), createContext()]

function runUntil<T>(deadline: number, work: () => T): T {
  try {
    scope.work = work
    const timeout = Math.max(1, Math.ceil(deadline - performance.now()))
    return interruptible.runInContext(scope, { timeout })
  } catch (error) {
    const timedOut = (error as NodeJS.ErrnoException).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT'
    throw timedOut || error instanceof WebAssembly.RuntimeError
      ? new Unreadable('too_complex')
      : error
  } finally {
    scope.work = undefined
  }
}

/** PDFium repairs a cut-off file by dropping what is missing, which must never reach a press. */
function isCutOff(bytes: Uint8Array): boolean {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
  const end = file.lastIndexOf('%%EOF')
  return end < 0 || file.includes(' obj', end)
}

export async function loadPdf(bytes: Uint8Array, timeLimitMs = TIME_LIMIT_MS): Promise<Pdf> {
  if (isCutOff(bytes)) throw new Unreadable('damaged')
  const pdfium = await startPdfium()
  const memory = pdfium.pdfium
  const deadline = performance.now() + timeLimitMs
  const scratch = memory.wasmExports.malloc(SCRATCH_BYTES + bytes.length)
  memory.HEAPU8.set(bytes, scratch + SCRATCH_BYTES)
  const document = runUntil(deadline, () =>
    pdfium.FPDF_LoadMemDocument(scratch + SCRATCH_BYTES, bytes.length, ''),
  )
  if (!document)
    throw new Unreadable(pdfium.FPDF_GetLastError() === FPDF_ERR_PASSWORD ? 'locked' : 'damaged')
  return {
    pdfium,
    document,
    run: (work) => runUntil(deadline, work),
    page(number) {
      const page = pdfium.FPDF_LoadPage(document, number - 1)
      if (!page) throw new Unreadable('damaged')
      return page
    },
    scratch,
    float: (index) => memory.getValue(scratch + 4 * index, 'float'),
    double: (index) => memory.getValue(scratch + 8 * index, 'double'),
    int: (index) => memory.getValue(scratch + 4 * index, 'i32'),
    text(write) {
      memory.setValue(scratch, 0, 'i8')
      write(scratch, SCRATCH_BYTES)
      return memory.UTF8ToString(scratch)
    },
  }
}
