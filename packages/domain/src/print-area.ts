import { makingOf } from './catalogue/index.ts'
import type { SizeMm } from './price.ts'

export const BLEED_MM = 3
export const SAFE_MM = 4

/** What is being printed. `size` is the trim. */
export type PrintFormat = { categoryId: string; productId: string; size: SizeMm; sides: 1 | 2 }

export type PrintArea = {
  /** How far colour must run past the trim. */
  bleedMm: number
  /** How far text must stay inside the trim. */
  safeMm: number
  /** The same on the left, where a book is bound. */
  bindingMm: number
  /** Cut as a circle. */
  round: boolean
}

/** The margins by which a piece is designed, checked, previewed and imposed. */
export function printAreaOf({
  categoryId,
  productId,
  size,
}: Omit<PrintFormat, 'sides'>): PrintArea {
  const { noBleed, bindingMm, hemMm, round = [] } = makingOf(categoryId)
  const safeMm = hemMm ? Math.min(hemMm, size.widthMm / 10, size.heightMm / 10) : SAFE_MM
  return {
    bleedMm: noBleed ? 0 : BLEED_MM,
    safeMm,
    bindingMm: bindingMm ?? safeMm,
    round: round.includes(productId) && size.widthMm === size.heightMm,
  }
}

type Shape = Pick<PrintFormat, 'size' | 'sides'>

/** Whether a file made for one piece will do for another. */
export function printsAlike(a: Shape, b: Shape): boolean {
  return (
    a.sides === b.sides && a.size.widthMm === b.size.widthMm && a.size.heightMm === b.size.heightMm
  )
}
