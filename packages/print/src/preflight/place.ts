import { type Adjustments, BLEED_MM, printAreaOf, type PrintFormat } from '@printmarket/domain'
import { at, between, type Box, inset, type Matrix, overlap } from '../scene/geometry.ts'
import { boxThrough, inTurn, spanning } from '../uploads/matrix.ts'
import type { Page } from '../uploads/upload.ts'
import { bleedOf, margins, TOLERANCE_MM, trimOf } from './piece.ts'

/** Proportions this close are the same: 3.5 × 2 in, 90 × 51 and 89 × 51 mm are one card. */
const SAME_SHAPE = 1.015
/** A mirror stands this far inside the file's edge, so that no hairline shows between them. */
const SEAM_MM = 0.15

/** One copy of the page on the piece. */
type Tile = { toPiece: Matrix; clip: Box }

/** Where a page lies on the piece. The checks, the preview and the print file all follow it. */
export type Placement = {
  toPiece: Matrix
  /** The page's own trim. */
  art: Box
  /** All that the tiles cover. */
  inked: Box
  sameShape: boolean
  /** In the order of drawing: any mirrored edges, then the page itself. */
  tiles: Tile[]
}

/** 1 for boxes of the same proportions, and more the more they differ. */
export function mismatch(a: Box, b: Box): number {
  const ratio = (a.w * b.h) / (a.h * b.w)
  return Math.max(ratio, 1 / ratio)
}

/** The part of a turned page that is meant to be left after cutting. */
function artOf(page: Page, turn: Matrix, format: PrintFormat): Box {
  const [whole, trim, bleed] = [boxThrough(page.whole, turn), trimOf(format), bleedOf(format)]
  // Many programs write a TrimBox that is merely the page, bleed and all.
  if (page.trim && margins(page.whole, page.trim).some((mm) => mm > TOLERANCE_MM))
    return boxThrough(page.trim, turn)

  // The ordered size with an even margin of 1 to 5 mm was made with that much bleed.
  const across = (whole.w * page.mmPerUnit - trim.w) / 2
  const down = (whole.h * page.mmPerUnit - trim.h) / 2
  // A square is always an even margin around a smaller square, so it must have the usual 3 mm.
  const leeway = TOLERANCE_MM + (trim.w === trim.h ? 0 : 2)
  if (Math.abs(across - down) < TOLERANCE_MM && Math.abs(across - BLEED_MM) < leeway)
    return inset(whole, across / page.mmPerUnit, down / page.mmPerUnit)

  if (mismatch(whole, bleed) >= Math.min(SAME_SHAPE, mismatch(whole, trim) - 1e-3)) return whole
  const unitsPerMm = Math.min(whole.w / bleed.w, whole.h / bleed.h)
  return inset(whole, (whole.w - trim.w * unitsPerMm) / 2, (whole.h - trim.h * unitsPerMm) / 2)
}

/** Along one axis, the stretch from `from` to `to` shows the page times `flip`, plus `shift`. */
type Band = { from: number; to: number; flip: 1 | -1; shift: number }

/** An end is mirrored if it reaches the cut but not the end of the bleed. */
function bands(from: number, to: number, trimMm: number, bleedMm: number): Band[] {
  const isShort = (pastCutMm: number): boolean =>
    pastCutMm > -TOLERANCE_MM && pastCutMm < bleedMm - 0.01
  const [start, end] = [from + SEAM_MM, to - SEAM_MM]
  const before: Band = { from: -bleedMm, to: start, flip: -1, shift: 2 * start }
  const after: Band = { from: end, to: trimMm + bleedMm, flip: -1, shift: 2 * end }
  return [
    ...(isShort(-from) ? [before] : []),
    ...(isShort(to - trimMm) ? [after] : []),
    { from, to, flip: 1, shift: 0 },
  ]
}

function withMirroredEdges({ toPiece, clip }: Tile, format: PrintFormat): Tile[] {
  const [{ bleedMm }, { size }] = [printAreaOf(format), format]
  if (bleedMm === 0) return [{ toPiece, clip }]
  return bands(clip.y, clip.y + clip.h, size.heightMm, bleedMm).flatMap((row) =>
    bands(clip.x, clip.x + clip.w, size.widthMm, bleedMm).map((column) => ({
      toPiece: inTurn(toPiece, [column.flip, 0, 0, row.flip, column.shift, row.shift]),
      clip: between(column.from, row.from, column.to, row.to),
    })),
  )
}

/** Turns a page, scales it and centres it on the piece. */
export function place(
  page: Page,
  format: PrintFormat,
  {
    rotation,
    scaling,
    extendBleed,
  }: Pick<Adjustments, 'scaling' | 'extendBleed'> & { rotation: number },
): Placement {
  const [turn, trim] = [at(0, 0, 1, rotation), trimOf(format)]
  const art = artOf(page, turn, format)
  const sameShape = mismatch(art, trim) < SAME_SHAPE
  const scale = Math[sameShape || scaling === 'fill' ? 'max' : 'min'](
    trim.w / art.w,
    trim.h / art.h,
  )
  const centre = inTurn(
    at(-art.x - art.w / 2, -art.y - art.h / 2),
    at(trim.w / 2, trim.h / 2, scale),
  )
  const toPiece = inTurn(turn, centre)
  const itself = { toPiece, clip: overlap(boxThrough(page.bleed, toPiece), bleedOf(format)) }
  const tiles = extendBleed ? withMirroredEdges(itself, format) : [itself]
  const inked = tiles.map(({ clip }) => clip).reduce(spanning)
  return { toPiece, art: boxThrough(art, centre), inked, sameShape, tiles }
}
