import type { Piece } from './price/piece.ts'

/** The numbers that a run of bill books carries. A bill's copies share one. */
export function serialsOf(
  { book }: Piece,
  books: number,
  first: number | null,
): { first: number; last: number } | null {
  return book && first !== null ? { first, last: first + books * book.sets - 1 } : null
}
