import { printAreaOf, type PrintFormat } from '@printmarket/domain'
import { type Box, box, inset } from '../scene/geometry.ts'

/** Closer than any guillotine cuts. */
export const TOLERANCE_MM = 0.3

export function trimOf({ size }: PrintFormat): Box {
  return box(0, 0, size.widthMm, size.heightMm)
}

export function bleedOf(format: PrintFormat): Box {
  return inset(trimOf(format), -printAreaOf(format).bleedMm)
}

/** How far the outer box reaches past the inner one: left, top, right, bottom. */
export function margins(outer: Box, inner: Box): [number, number, number, number] {
  const [left, top] = [inner.x - outer.x, inner.y - outer.y]
  return [left, top, outer.w - inner.w - left, outer.h - inner.h - top]
}
