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

/** Staples and a perforation, or a hinge, take the left edge of a book. */
const BINDINGS_MM: Record<string, number> = { 'bill-books': 15, diaries: 12 }
/** Hems and eyelets take the edge of a banner. */
const BANNER_SAFE_MM = 50

/** The margins by which a piece is designed, checked, previewed and imposed. */
export function printAreaOf({
  categoryId,
  productId,
  size,
}: Omit<PrintFormat, 'sides'>): PrintArea {
  const shortSideMm = Math.min(size.widthMm, size.heightMm)
  const safeMm = categoryId === 'banners' ? Math.min(BANNER_SAFE_MM, shortSideMm / 10) : SAFE_MM
  return {
    bleedMm: categoryId === 'bill-books' ? 0 : BLEED_MM,
    safeMm,
    bindingMm: BINDINGS_MM[categoryId] ?? safeMm,
    round: productId === 'sticker' && size.widthMm === size.heightMm,
  }
}

type Shape = Pick<PrintFormat, 'size' | 'sides'>

/** Whether a file made for one piece will do for another. */
export function printsAlike(a: Shape, b: Shape): boolean {
  return (
    a.sides === b.sides && a.size.widthMm === b.size.widthMm && a.size.heightMm === b.size.heightMm
  )
}
