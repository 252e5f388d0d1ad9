import type { PrintFormat } from '@printmarket/domain'
import { type Box, clamp, type Matrix } from '../scene/geometry.ts'
import { boxThrough, inTurn, inverse } from '../uploads/matrix.ts'
import { PREVIEW_PX, type Raster } from '../uploads/upload.ts'
import type { FittedSide } from './fit.ts'
import { bleedOf } from './piece.ts'

/** A page of which only a sliver is used is drawn no larger than this. */
const LARGEST_PAGE_PX = 2 * PREVIEW_PX

/** A side with its bleed, and the way from the piece's millimetres to its pixels. */
export type Drawing = { raster: Raster; toPixels: Matrix }

function onto({ width, height }: Raster, { x, y, w, h }: Box): Matrix {
  return [width / w, 0, 0, height / h, (-x * width) / w, (-y * height) / h]
}

/** Visits each pixel whose centre is in the box, with its place in `pixels`. */
function eachPixel(
  { raster: { width, height, channels }, toPixels }: Drawing,
  within: Box,
  visit: (offset: number, x: number, y: number) => void,
): void {
  const { x: left, y: top, w, h } = boxThrough(within, toPixels)
  const [right, bottom] = [
    Math.min(width, Math.round(left + w)),
    Math.min(height, Math.round(top + h)),
  ]
  for (let y = Math.max(0, Math.round(top)); y < bottom; y++)
    for (let x = Math.max(0, Math.round(left)); x < right; x++)
      visit((y * width + x) * channels, x, y)
}

/** Draws the same tiles that the print file holds. A coarse picture is not smoothed. */
export async function drawSide(
  { page, toPiece, tiles }: FittedSide,
  format: PrintFormat,
): Promise<Drawing> {
  const bleed = bleedOf(format)
  const pxPerMm = PREVIEW_PX / Math.max(bleed.w, bleed.h)
  const placed = boxThrough(page.whole, toPiece)
  const source = await page.draw(
    clamp(Math.round(Math.max(placed.w, placed.h) * pxPerMm), 1, LARGEST_PAGE_PX),
  )

  const [width, height] = [Math.round(bleed.w * pxPerMm) || 1, Math.round(bleed.h * pxPerMm) || 1]
  const pixels = new Uint8Array(width * height * 3).fill(255)
  const raster: Raster = { width, height, channels: 3, pixels }
  const drawing = { raster, toPixels: onto(raster, bleed) }
  const { width: columns, height: rows, channels, pixels: colours } = source
  for (const tile of tiles) {
    const toPage = inverse(inTurn(tile.toPiece, drawing.toPixels))
    const [a, b, c, d, e, f] = inTurn([1, 0, 0, 1, 0.5, 0.5], toPage, onto(source, page.whole))
    eachPixel(drawing, tile.clip, (to, x, y) => {
      const column = clamp((a * x + c * y + e) | 0, 0, columns - 1)
      const row = clamp((b * x + d * y + f) | 0, 0, rows - 1)
      const from = (row * columns + column) * channels
      pixels[to] = colours[from] ?? 255
      pixels[to + 1] = colours[from + 1] ?? 255
      pixels[to + 2] = colours[from + 2] ?? 255
    })
  }
  return drawing
}

/** Lighter than this in every channel, a pixel is bare paper. */
const PAPER = 247

/** The share of a box that has ink on it. */
export function inkedShare(drawing: Drawing, within: Box): number {
  const { pixels } = drawing.raster
  let [inked, all] = [0, 0]
  eachPixel(drawing, within, (at) => {
    all++
    if (Math.min(pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0) < PAPER) inked++
  })
  return all && inked / all
}
