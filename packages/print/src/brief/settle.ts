import type { Piece } from './classify.ts'
import { personLength } from './shapes.ts'
import { isGlue, isNumber } from './terms.ts'

const isShort = ({ terms }: Piece, most: number): boolean => terms.length <= most
const isOpen = ({ role }: Piece): boolean => role === 'loose' || role === 'named' || role === 'kind'

/** Talk that the vocabulary only partly knows: "my son usually does this". */
function isChatter({ terms, lead, quoted }: Piece): boolean {
  return (
    !quoted &&
    [...lead, ...terms].some(
      (term) => term.chatter ?? term.not ?? term.request ?? term.style ?? term.key === 'my',
    )
  )
}

function couldBeName(piece: Piece): boolean {
  const { role, terms, quoted } = piece
  const isPlain = quoted || !terms.some((term) => term.chatter ?? term.mine ?? term.not)
  return (
    role === 'loose' &&
    isShort(piece, 5) &&
    isPlain &&
    !terms.every((term) => isNumber(term) || isGlue(term))
  )
}

/** The name is the piece with the best evidence. A bare word counts only at the very start. */
function chooseBusiness(pieces: Piece[]): void {
  const first = pieces.find(({ role }) => role !== 'kind' && role !== 'occasion')
  const labelled = pieces.filter(({ role }) => role === 'business')
  const named = pieces.filter(({ role }) => role === 'named')
  // "Name: Anil Mehta" is a person's, when the business has a name of its own.
  for (const piece of labelled)
    if (personLength(piece.terms) === piece.terms.length && named.length + labelled.length > 1)
      piece.role = 'person'
  if (
    first &&
    couldBeName(first) &&
    !first.quoted &&
    pieces[pieces.indexOf(first) + 1]?.role === 'title'
  )
    first.role = 'person'
  const opens =
    first &&
    couldBeName(first) &&
    (first.quoted || first.isSubject || !isChatter({ ...first, terms: [] }))
  const chosen =
    pieces.find(({ role }) => role === 'business') ??
    named.find((piece) => piece.isSubject) ??
    pieces.find(
      (piece) =>
        piece.isSubject &&
        couldBeName(piece) &&
        !piece.lead.some((term) => term.mine) &&
        piece === first,
    ) ??
    named[0] ??
    (opens ? first : pieces.find((piece) => piece.quoted && couldBeName(piece)))
  for (const piece of labelled) if (piece.role === 'business') piece.role = 'loose'
  if (chosen) chosen.role = 'business'
}

/** An address or a list goes on through the commas of its sentence. */
function extendRuns(pieces: Piece[]): void {
  for (const [index, piece] of pieces.entries()) {
    const before = pieces[index - 1]
    if (!before || !isOpen(piece) || isChatter(piece) || piece.quoted) continue
    const isSameSentence = before.sentence === piece.sentence
    if (before.role === 'goods' && (isSameSentence || isShort(piece, 3))) piece.role = 'goods'
    const isClosed = before.terms.some((term) => /\d{6}$/.test(term.key))
    const goesOn =
      pieces[index + 1]?.role === 'address' ||
      (piece.role === 'loose' && isShort(piece, 3) && isSameSentence)
    if (before.role === 'address' && !isClosed && goesOn) piece.role = 'address'
  }
  for (const [index, piece] of [...pieces.entries()].toReversed()) {
    const [before, after] = [pieces[index - 1], pieces[index + 1]]
    const startsAddress =
      after?.role === 'address' &&
      !after.label &&
      after.sentence === piece.sentence &&
      piece.role === 'loose'
    const endsList = before && isOpen(before) && before.role !== 'kind'
    if (
      startsAddress &&
      isShort(piece, 3) &&
      !isChatter(piece) &&
      (piece.terms.some(isNumber) || !endsList)
    )
      piece.role = 'address'
  }
}

/** Short leftovers side by side are a list of goods, and one longer one is a tagline. */
function placeLeftovers(pieces: Piece[]): void {
  const start = pieces.findIndex(({ role }) => role === 'business' || role === 'person')
  const left = pieces.filter(
    (piece, index) =>
      isOpen(piece) &&
      !isChatter(piece) &&
      (index > start || piece.quoted) &&
      !piece.lead.some((term) => term.mine),
  )
  const isItem = (piece?: Piece): boolean =>
    piece !== undefined && left.includes(piece) && isShort(piece, 4) && !piece.quoted
  const items = pieces.filter(
    (piece, index) => isItem(piece) && (isItem(pieces[index - 1]) || isItem(pieces[index + 1])),
  )
  for (const piece of items) piece.role = 'goods'
  const tagline =
    left.find((piece) => piece.quoted) ??
    left.find(
      (piece) =>
        (piece.role === 'loose' || piece.role === 'named') &&
        !isShort(piece, 1) &&
        isShort(piece, 10),
    )
  if (tagline) tagline.role = 'tagline'
}

/** Decides the roles that depend on the other pieces. Whatever stays loose is not printed. */
export function settle(classified: Piece[]): Piece[] {
  const pieces = classified.map((piece) => ({ ...piece }))
  chooseBusiness(pieces)
  extendRuns(pieces)
  placeLeftovers(pieces)
  return pieces
}
