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

/** The pixels whose centres are in the box. */
function pixelsIn(
  { raster: { width, height }, toPixels }: Drawing,
  within: Box,
): { left: number; top: number; right: number; bottom: number } {
  const { x, y, w, h } = boxThrough(within, toPixels)
  return {
    left: clamp(Math.round(x), 0, width),
    top: clamp(Math.round(y), 0, height),
    right: clamp(Math.round(x + w), 0, width),
    bottom: clamp(Math.round(y + h), 0, height),
  }
}

function copyRow(from: Uint8Array, start: number, steps: Int32Array, to: Uint8Array): void {
  for (let x = 0; x < steps.length; x++) {
    const at = start + (steps[x] ?? 0)
    to[3 * x] = from[at] ?? 255
    to[3 * x + 1] = from[at + 1] ?? 255
    to[3 * x + 2] = from[at + 2] ?? 255
  }
}

/** Tiles only turn by quarters, so a pixel's place in the source is one offset for its row plus one for its column. */
function copyTile(drawing: Drawing, clip: Box, source: Raster, [a, b, c, d, e, f]: Matrix): void {
  const { width, height, channels } = source
  const across = (x: number): number => clamp(x | 0, 0, width - 1) * channels
  const down = (y: number): number => clamp(y | 0, 0, height - 1) * width * channels
  const isTurned = Math.abs(b) > Math.abs(a)
  const { left, top, right, bottom } = pixelsIn(drawing, clip)
  const steps = Int32Array.from({ length: right - left }, (_, index) =>
    isTurned ? down(b * (left + index) + f) : across(a * (left + index) + e),
  )
  for (let y = top; y < bottom; y++) {
    const row = drawing.raster.pixels.subarray(3 * (y * drawing.raster.width + left))
    copyRow(source.pixels, isTurned ? across(c * y + e) : down(d * y + f), steps, row)
  }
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
  for (const tile of tiles) {
    const toPage = inverse(inTurn(tile.toPiece, drawing.toPixels))
    const toSource = inTurn([1, 0, 0, 1, 0.5, 0.5], toPage, onto(source, page.whole))
    copyTile(drawing, tile.clip, source, toSource)
  }
  return drawing
}

/** Lighter than this in every channel, a pixel is bare paper. */
const PAPER = 247

/** Whether ink covers more than this share of a box. */
export function isInked(drawing: Drawing, within: Box, share = 0): boolean {
  const { pixels, width } = drawing.raster
  const { left, top, right, bottom } = pixelsIn(drawing, within)
  let allowed = share * (right - left) * (bottom - top)
  for (let y = top; y < bottom; y++)
    for (let at = 3 * (y * width + left), end = 3 * (y * width + right); at < end; at += 3) {
      const darkest = Math.min(pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0)
      if (darkest < PAPER && --allowed < 0) return true
    }
  return false
}
