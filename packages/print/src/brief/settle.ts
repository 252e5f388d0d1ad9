import type { Piece } from './classify.ts'
import { personLength } from './shapes.ts'
import { isEnding, isGlue, isLook, isNumber, type Term } from './terms.ts'

const isShort = ({ terms }: Piece, most: number): boolean => terms.length <= most
const hasDigit = ({ terms }: Piece): boolean => terms.some(({ key }) => /\d/.test(key))
const isOpen = ({ role }: Piece): boolean => role === 'loose' || role === 'named' || role === 'kind'

/** "dark and moody": a word for the look, paired with one that the vocabulary lacks. */
function isAboutLook(terms: Term[]): boolean {
  const isPair =
    terms.length === 3 && Boolean(terms[1]?.and) && !/^\p{Lu}/u.test(terms[2]?.text ?? '')
  return isPair && terms.some(isLook) && !terms.some(isEnding)
}

/** Talk that the vocabulary only partly knows: "my son usually does this". */
function isChatter({ terms, lead, quoted, isAside }: Piece): boolean {
  if (!quoted && (isAside || isAboutLook(terms))) return true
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
    !isAboutLook(terms) &&
    !terms.every((term) => isNumber(term) || isGlue(term))
  )
}

/** Typed like a name, with a capital on its first and last words: "Knots & Loops". */
function isCapitalised({ terms }: Piece): boolean {
  return (
    terms.length > 1 && [terms[0], terms.at(-1)].every((term) => /^\p{Lu}/u.test(term?.text ?? ''))
  )
}

/** The evidence that a piece is the business's name. It needs more than none. */
function nameScore(piece: Piece, isFirst: boolean, before?: Piece): number {
  const { role, lead, quoted, isSubject, isAside } = piece
  if (role === 'business') return Infinity
  if (role !== 'named' && !couldBeName(piece)) return 0
  const evidence: [holds: unknown, weight: number][] = [
    [role === 'named', 3],
    [isCapitalised(piece), 2],
    [isFirst, 1.5],
    [isSubject, 1],
    [quoted, 1],
    [piece.isTopic, -1],
    // "A sticker for parcels" says what it is used on.
    [
      piece.terms.length === 1 &&
        lead.at(-1)?.for &&
        /^\p{Ll}+s$/u.test(piece.terms[0]?.text ?? ''),
      -3,
    ],
    // "AC fridge cooler repair", after another name, lists the work done.
    [!isFirst && piece.terms.length > 3 && piece.terms.at(-1)?.key.startsWith('repair'), -4],
    [
      /^\p{Lu}/u.test(piece.terms[0]?.text ?? '') && (before?.role === 'title' || before?.isTopic),
      1,
    ],
    [lead.some((term) => term.relative && term.chatter) && role !== 'named', -4],
    [piece.isJoined && before?.role === 'person' && piece.terms.every((term) => term.trade), -4],
    [isAside && !isSubject && lead.length > 0, -1.5],
    [lead.some((term) => term.chatter ?? term.not) && !isSubject, -1.5],
    // "My sweet little bakery" and "a family restaurant" describe a business.
    [/^(?:an?|ek)$/.test(lead.at(-1)?.key ?? '') || lead.at(-1)?.mine, -2.5],
  ]
  return evidence.reduce((sum, [holds, weight]) => sum + (holds ? weight : 0), 0)
}

function chooseBusiness(pieces: Piece[]): void {
  const first = pieces.find(({ role }) => role !== 'kind' && role !== 'occasion')
  const hasPerson = pieces.some(({ role }) => role === 'person')
  const isCrowded =
    pieces.filter(({ role }) => role === 'business' || role === 'named' || role === 'title')
      .length > 1
  for (const piece of pieces) {
    // "Name: Anil Mehta" is a person's, when there is a title or another name.
    const isPerson =
      piece.role === 'business' && isCrowded && personLength(piece.terms) === piece.terms.length
    const isTitled =
      piece.role === 'loose' &&
      !hasPerson &&
      couldBeName(piece) &&
      !piece.quoted &&
      pieces[pieces.indexOf(piece) + 1]?.role === 'title'
    if (isPerson || isTitled) piece.role = 'person'
  }
  const scores = pieces.map((piece, index) => nameScore(piece, piece === first, pieces[index - 1]))
  const chosen = pieces[scores.indexOf(Math.max(...scores, Number.MIN_VALUE))]
  for (const piece of pieces) if (piece.role === 'business') piece.role = 'loose'
  if (chosen) chosen.role = 'business'
}

/** In "Shiv Auto Spares, GT Road" the odd word is no town, since an address follows: it ends the name. */
function finishName(pieces: Piece[]): void {
  const at = pieces.findIndex(({ role }) => role === 'business')
  const [name, odd, next] = pieces.slice(at, at + 3)
  if (
    at === -1 ||
    !name ||
    odd?.role !== 'loose' ||
    !odd.isJoined ||
    !isShort(odd, 1) ||
    next?.role !== 'address'
  )
    return
  name.terms = [...name.terms, ...odd.terms]
  pieces.splice(at + 1, 1)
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
      (piece.role === 'loose' && isShort(piece, 3) && isSameSentence && !before.terms.at(-1)?.place)
    if (before.role === 'address' && !isClosed && goesOn) piece.role = 'address'
  }
  for (const [index, piece] of [...pieces.entries()].toReversed()) {
    const [before, after] = [pieces[index - 1], pieces[index + 1]]
    const startsAddress =
      after?.role === 'address' &&
      !after.label &&
      after.sentence === piece.sentence &&
      (hasDigit(piece) || !after.terms[0]?.landmark || after.terms[0].key !== 'no') &&
      piece.role === 'loose'
    const endsList = before && isOpen(before) && before.role !== 'kind' && !hasDigit(before)
    if (startsAddress && isShort(piece, 3) && !isChatter(piece) && (hasDigit(piece) || !endsList))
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
    piece !== undefined &&
    left.includes(piece) &&
    isShort(piece, 4) &&
    !piece.quoted &&
    !piece.lead.some((term) => term.for)
  const items = pieces.filter(
    (piece, index) => isItem(piece) && (isItem(pieces[index - 1]) || isItem(pieces[index + 1])),
  )
  for (const piece of items) piece.role = 'goods'
  // One unknown word after the name is nearly always its town.
  const town = pieces[start + 1]
  const hasAddress = pieces.some(({ role }) => role === 'address')
  if (
    start !== -1 &&
    town?.role === 'loose' &&
    isItem(town) &&
    isShort(town, 1) &&
    !hasDigit(town) &&
    !hasAddress
  )
    town.role = 'address'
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
  finishName(pieces)
  extendRuns(pieces)
  placeLeftovers(pieces)
  return pieces
}
