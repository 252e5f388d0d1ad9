import type { SizeMm } from './size.ts'

/** A set is one bill with its copies, which share a number. A duplicate book has 2 copies. */
export type Book = { sets: number; copies: number }

/** One printed piece, fully described. A bill book's sheets are its sets times its copies. */
export type Piece = { size: SizeMm; gsm: number; sides: 1 | 2; sheets: number; book?: Book }

/** What a choice says about the printed piece. Weight, artwork and numbering follow from these. */
export type ChoiceFacts = Partial<Omit<Piece, 'book'> & Book>

function withFacts(piece: Piece, facts: ChoiceFacts): Piece {
  const { size = piece.size, gsm = piece.gsm, sides = piece.sides, sheets } = facts
  if (!piece.book) return { size, gsm, sides, sheets: sheets ?? piece.sheets }
  const copies = facts.copies ?? piece.book.copies
  const sets = facts.sets ?? (sheets ? Math.ceil(sheets / copies) : piece.book.sets)
  return { size, gsm, sides, sheets: sets * copies, book: { sets, copies } }
}

/** A product's usual piece, as changed by the customer's choices. */
export function pieceWith(usual: Piece, choices: readonly ChoiceFacts[]): Piece {
  return choices.reduce<Piece>(withFacts, usual)
}
