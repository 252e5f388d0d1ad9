import { between, type Box, type Matrix, MM_PER_PT } from '../scene/geometry.ts'
import { boxThrough, inTurn, spanning, touches } from './matrix.ts'
import type { Pdf } from './pdfium.ts'
import type { Marks, Word } from './upload.ts'

const [TEXT, PATH, IMAGE, FORM] = [1, 2, 3, 5]
/** The render mode of the text that a scanner hides behind its picture. */
const INVISIBLE = 3
/** DeviceRGB, CalRGB and ICCBased, when a pixel has 24 bits. */
const RGB_SPACES = [2, 5, 7]
/** A picture thinner than this is a tint or a gradient, stretched on purpose. */
const LEAST_PICTURE_PX = 8

function matrixIn({ float }: Pdf): Matrix {
  return [float(0), float(1), float(2), float(3), float(4), float(5)]
}

type Visit = (object: number, type: number, matrix: Matrix) => void

/** PDFium measures an object within its form, so each comes with the matrices of the forms around it. */
function eachObject(pdf: Pdf, page: number, outermost: Matrix, visit: Visit): void {
  const { pdfium, scratch } = pdf
  function enter(object: number, outer: Matrix): void {
    const type = pdfium.FPDFPageObj_GetType(object)
    if (type !== FORM) return visit(object, type, outer)
    pdfium.FPDFPageObj_GetMatrix(object, scratch)
    const inner = inTurn(matrixIn(pdf), outer)
    for (let index = 0, count = pdfium.FPDFFormObj_CountObjects(object); index < count; index++)
      enter(pdfium.FPDFFormObj_GetObject(object, index), inner)
  }
  for (let index = 0, count = pdfium.FPDFPage_CountObjects(page); index < count; index++)
    enter(pdfium.FPDFPage_GetObject(page, index), outermost)
}

export function missingFontsOf(pdf: Pdf, page: number): string[] {
  const { pdfium } = pdf
  const fonts = new Set<number>()
  eachObject(pdf, page, [1, 0, 0, 1, 0, 0], (object, type) => {
    if (type === TEXT && pdfium.FPDFTextObj_GetTextRenderMode(object) !== INVISIBLE)
      fonts.add(pdfium.FPDFTextObj_GetFont(object))
  })
  return [...fonts]
    .filter((font) => pdfium.FPDFFont_GetIsEmbedded(font) === 0)
    // A Type 3 font is drawn in the file itself, so PDFium has no stand-in for it to measure.
    .filter((font) => pdfium.FPDFFont_GetFontData(font, 0, 0, pdf.scratch) && pdf.int(0) > 0)
    .map((font) => pdf.text((...buffer) => pdfium.FPDFFont_GetBaseFontName(font, ...buffer)))
}

/** The width of a stroke, or of a rule that is drawn as a filled rectangle. */
function lineMm(pdf: Pdf, path: number, outer: Matrix, { w, h }: Box): number {
  const { pdfium, scratch, int, float } = pdf
  pdfium.FPDFPath_GetDrawMode(path, scratch, scratch + 4)
  const [filled, stroked] = [int(0), int(1)]
  if (filled) {
    const isRule =
      Math.max(w, h) > 2 && Math.min(w, h) > 1e-4 && pdfium.FPDFPath_CountSegments(path) <= 5
    return isRule ? Math.min(w, h) : Infinity
  }
  pdfium.FPDFPageObj_GetStrokeColor(path, scratch, scratch + 4, scratch + 8, scratch + 12)
  if (!stroked || int(3) === 0) return Infinity
  pdfium.FPDFPageObj_GetMatrix(path, scratch)
  const [a, b, c, d] = inTurn(matrixIn(pdf), outer)
  pdfium.FPDFPageObj_GetStrokeWidth(path, scratch)
  return float(0) * Math.sqrt(Math.abs(a * d - b * c))
}

function pictureOf(
  pdf: Pdf,
  page: number,
  image: number,
  outer: Matrix,
): { ppi: number; isRgb: boolean } {
  const { pdfium, scratch, int } = pdf
  pdfium.FPDFPageObj_GetMatrix(image, scratch)
  const [a, b, c, d] = inTurn(matrixIn(pdf), outer)
  pdfium.FPDFImageObj_GetImageMetadata(image, page, scratch)
  const [width, height, bitsPerPixel, space] = [int(0), int(1), int(4), int(5)]
  const perMm = Math.min(width / Math.hypot(a, b), height / Math.hypot(c, d))
  return {
    ppi: Math.min(width, height) < LEAST_PICTURE_PX ? Infinity : perMm * 25.4,
    isRgb: bitsPerPixel === 24 && RGB_SPACES.includes(space),
  }
}

function wordsOf(pdf: Pdf, page: number, toPiece: Matrix): Word[] {
  const { pdfium, scratch, double } = pdf
  const letters = pdfium.FPDFText_LoadPage(page)
  const words: Word[] = []
  let word: Word | undefined
  for (let index = 0, count = pdfium.FPDFText_CountChars(letters); index < count; index++) {
    const letter = String.fromCharCode(pdfium.FPDFText_GetUnicode(letters, index))
    const object = pdfium.FPDFText_GetTextObject(letters, index)
    if (/\s/.test(letter) || pdfium.FPDFTextObj_GetTextRenderMode(object) === INVISIBLE) {
      word = undefined
      continue
    }
    pdfium.FPDFText_GetCharBox(letters, index, scratch, scratch + 16, scratch + 8, scratch + 24)
    const box = boxThrough(between(double(0), double(1), double(2), double(3)), toPiece)
    pdfium.FPDFText_GetMatrix(letters, index, scratch)
    const [, , c, d] = inTurn(matrixIn(pdf), toPiece)
    const statedMm = Math.abs(pdfium.FPDFText_GetFontSize(letters, index)) * Math.hypot(c, d)
    // A Type 3 font can state any size, so a letter far larger than stated is judged by its own.
    const drawnMm = Math.max(box.w, box.h)
    const sizePt = (drawnMm > 3 * statedMm ? 2 * drawnMm : statedMm) / MM_PER_PT
    if (!word) words.push((word = { text: '', box, sizePt }))
    word.text += letter
    word.sizePt = Math.max(word.sizePt, sizePt)
    word.box = spanning(word.box, box)
  }
  pdfium.FPDFText_ClosePage(letters)
  return words
}

/** `toPiece` starts from the page's user space. */
export function marksOf(pdf: Pdf, page: number, toPiece: Matrix, within: Box): Marks {
  const { pdfium, scratch, float } = pdf
  const words = wordsOf(pdf, page, toPiece).filter(
    ({ box }) => box.w * box.h > 0 && touches(box, within),
  )
  const marks = { words, thinnestLinePt: Infinity, lowestPpi: Infinity, hasRgbPicture: false }
  eachObject(pdf, page, toPiece, (object, type, outer) => {
    if (type !== PATH && type !== IMAGE) return
    pdfium.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12)
    const box = boxThrough(between(float(0), float(1), float(2), float(3)), outer)
    if (!touches(box, within)) return
    if (type === PATH) {
      marks.thinnestLinePt = Math.min(
        marks.thinnestLinePt,
        lineMm(pdf, object, outer, box) / MM_PER_PT,
      )
    } else {
      const { ppi, isRgb } = pictureOf(pdf, page, object, outer)
      marks.lowestPpi = Math.min(marks.lowestPpi, ppi)
      marks.hasRgbPicture ||= isRgb
    }
  })
  return marks
}
