import type { Words } from './brief.ts'
import { datesCase, nameCase, sentenceCase } from './capitals.ts'
import type { Piece } from './classify.ts'
import type { Contact } from './find-contacts.ts'
import type { Trade } from './lexicon/trade.ts'
import { textOf } from './phrases.ts'

const GENERAL_TRADES =
  /^(?:clinic|hospital|academy|classes|institute|school|cafe|restaurant|garage|boutique|studio|kitchen)$/

const isLatin = (text: string): boolean => /[a-z]/i.test(text)

function textsOf(pieces: Piece[], role: Piece['role']): string[] {
  return [
    ...new Set(pieces.filter((piece) => piece.role === role).map(({ terms }) => textOf(terms))),
  ]
}

/** A trade word that comes after a name with a trade in it is only one of the goods. */
function isDescription(piece: Piece, pieces: Piece[]): boolean {
  const earlier = pieces.slice(0, pieces.indexOf(piece))
  return !earlier.some(({ role, terms }) => role === 'business' && terms.some((term) => term.trade))
}

/** The trade that the customer stated, or else the one in the name, or else any that came up. */
export function tradeIn(pieces: Piece[]): Trade | undefined {
  const roles: Piece['role'][] = [
    'kind',
    'business',
    'title',
    'person',
    'named',
    'goods',
    'loose',
    'tagline',
  ]
  return roles
    .flatMap((role) =>
      pieces.filter(
        (piece) => piece.role === role && (role !== 'kind' || isDescription(piece, pieces)),
      ),
    )
    .flatMap(({ terms }) =>
      // A name ends in its trade, but "Dental Clinic" says more than "Clinic" and a list leads with the main one.
      terms.slice(
        terms.findLastIndex(
          (term, index) =>
            term.trade &&
            !terms[index - 1]?.and &&
            !(terms[index - 1]?.trade && GENERAL_TRADES.test(term.key)),
        ),
      ),
    )
    .find((term) => term.trade)?.trade
}

/** The lexicon's line is English, so words in another script get only a line of their own. */
function tradeLine(pieces: Piece[], { business, person, title }: Words): string | undefined {
  const [occasion] = textsOf(pieces, 'occasion')
  if (occasion) return nameCase(occasion)
  const kind = pieces.find(({ role, terms }) => role === 'kind' && terms.some((term) => term.trade))
  const stated = kind && textOf(kind.terms)
  const name = business ?? person ?? stated ?? ''
  if (!isLatin(name)) return stated
  const line = tradeIn(pieces.filter(({ role }) => role === 'kind' || role === 'business'))?.line
  const isSaid = line && business?.toLowerCase().includes(line.toLowerCase())
  return isSaid || (title && !business) ? undefined : line
}

/** The words as they are printed. A second email or site has no field, so it follows the address. */
export function writeWords(pieces: Piece[], contacts: Contact[]): Words {
  const texts = (role: Piece['role']): string[] => textsOf(pieces, role)
  const values = (field: Contact['field']): string[] => [
    ...new Set(contacts.filter((contact) => contact.field === field).map(({ value }) => value)),
  ]
  const spare = (['email', 'site', 'gstin', 'upiId'] as const).flatMap((field) =>
    values(field).slice(1),
  )
  const words: Words = {
    business: nameCase(texts('business').join(' ')),
    person: texts('person').map(nameCase).join(', '),
    title: texts('title').map(nameCase).join(', '),
    tagline: texts('tagline').map(sentenceCase).join(' · '),
    offer: texts('offer').map(sentenceCase).join(' · '),
    dates: datesCase(texts('dates').join(', ')),
    goods: texts('goods')
      .flatMap((text) => text.split(/ (?:and|aur|और) /))
      .map(nameCase),
    phones: values('phones'),
    email: values('email')[0],
    site: values('site')[0],
    address: [nameCase(texts('address').join(', ')), ...spare].filter(Boolean).join(' · '),
    gstin: values('gstin')[0],
    upiId: values('upiId')[0],
  }
  const given = withoutBlanks(words)
  return withoutBlanks({ ...given, trade: tradeLine(pieces, given) })
}

export function withoutBlanks(words: Words): Words {
  return Object.fromEntries(Object.entries(words).filter(([, value]) => value?.length))
}
