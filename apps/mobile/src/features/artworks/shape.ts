import type { SizeMm } from '@printmarket/domain'

export type Box = { width: number; height: number }

/** Wide enough for a card's bleed, which makes a file squarer than its trimmed size. */
const SHAPE_TOLERANCE = 1.08
const WIDEST_STAGE = 1.5

/** The largest box of this shape that fits inside another. */
export function fitInside(aspect: number, { width, height }: Box): Box {
  return aspect > width / height
    ? { width, height: width / aspect }
    : { width: height * aspect, height }
}

/** Whether a file could fill a piece, upright or on its side. */
export function suitsSize(aspect: number, { widthMm, heightMm }: SizeMm): boolean {
  return [widthMm / heightMm, heightMm / widthMm].some(
    (wanted) => Math.max(aspect / wanted, wanted / aspect) <= SHAPE_TOLERANCE,
  )
}

/** The shape of a stage that shows a sheet of this shape large, without being taller than `least` allows. */
export function stageShape(aspect: number, least: number): number {
  return Math.min(WIDEST_STAGE, Math.max(least, aspect))
}
