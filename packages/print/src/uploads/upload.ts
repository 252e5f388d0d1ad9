import type { Box, Matrix } from '../scene/geometry.ts'

export type UploadFormat = 'pdf' | 'png' | 'jpeg'
export type UploadProblem =
  | 'empty'
  | 'wrong_type'
  | 'heic'
  | 'locked'
  | 'damaged'
  | 'too_complex'
  | 'too_many_pixels'
  | 'too_many_pages'

export const PREVIEW_PX = 1600
export const THUMBNAIL_PX = 400

/** What one file may take to decode, which keeps a worker within 512 MB. */
export const DECODING_BYTES = 240 * 1024 * 1024

export class Unreadable extends Error {
  readonly problem: UploadProblem

  constructor(problem: UploadProblem) {
    super(`The file cannot be read: ${problem}`)
    this.problem = problem
  }
}

/** sRGB on white, in the first three bytes of each pixel. */
export type Raster = { width: number; height: number; channels: 3 | 4; pixels: Uint8Array }

export type Word = { text: string; box: Box; sizePt: number }

/** What a page draws, measured on the piece. A least value is infinite when there is nothing of its kind. */
export type Marks = {
  words: Word[]
  thinnestLinePt: number
  lowestPpi: number
  hasRgbPicture: boolean
}

/** A page as displayed, measured from its top left corner: a PDF's in mm, and a picture's in pixels. */
export type Page = {
  whole: Box
  /** The part that is meant to be printed, without any crop marks. */
  bleed: Box
  /** Where the file says that it is cut. */
  trim?: Box
  /** The size that the file gives to its unit. */
  mmPerUnit: number
  /** From the space that a PDF draws the page in: its user space, or a picture's unit square. */
  fromContent: Matrix
  draw(longSidePx: number): Promise<Raster>
  /** Of what touches `within`, once `toPiece` has laid the page on the piece. */
  marks(toPiece: Matrix, within: Box): Marks
}

/** A file that opened. Pages count from 1, and anything here may throw `Unreadable`. */
export type Upload = {
  format: UploadFormat
  pages: number
  page(number: number): Page
  /** The fonts that a page uses and the file doesn't hold. */
  missingFonts(number: number): string[]
  /** The file in a form that is safe to embed, with just these pages, in rising order. Call it last. */
  extract(numbers: number[]): Promise<Uint8Array>
}
