import { leading } from './phrases.ts'
import { isEnding, isGlue, isNumber, type Term } from './terms.ts'

/** Each function here says how many of a fragment's first terms have a certain shape, or 0. */

const isPinCode = ({ key }: Term): boolean => /(?:^|-)[1-8]\d{5}$/.test(key)
const isAmount = ({ key }: Term): boolean => /[%₹]|\/-$|^rs\d/.test(key)
const isClock = ({ key }: Term): boolean =>
  /^\d[\d:.-]{0,10}[ap]m|^\d{1,2}[/.-]\d{1,2}[/.-]\d{2,4}$/.test(key)

export const marksAddress = (term: Term): boolean =>
  Boolean(term.landmark ?? term.street ?? term.place) || isPinCode(term)

/** A word with no part in the vocabulary that would stop it being someone's name. */
const isNameWord = (term: Term): boolean =>
  !isEnding(term) &&
  !isNumber(term) &&
  !term.landmark &&
  !term.street &&
  !term.title &&
  !term.degree &&
  !term.rank &&
  !term.offer &&
  !term.occasion &&
  (!isGlue(term) || term.key.length === 1) &&
  (!term.place || Boolean(term.surname))

export function datesLength(terms: Term[]): number {
  const length = leading(
    terms,
    (term) =>
      (isNumber(term) && !isAmount(term) && !isPinCode(term)) ||
      (term.month ?? term.day ?? term.when ?? term.and) ||
      /^(?:-|of|this|only)$/.test(term.key),
  )
  const span = terms.slice(0, length)
  const isDate =
    span.some((term) => term.day ?? isClock(term)) ||
    (span.some(isNumber) && span.some((term) => term.month ?? /^(?:[ap]m|baje|बजे)$/.test(term.key)))
  return isDate ? length : 0
}

/** Where a date starts after the first term, or the fragment's length. */
export function beforeDates(terms: Term[]): number {
  return leading(
    terms,
    (_, index) => index === 0 || datesLength(terms.slice(index, index + 8)) === 0,
  )
}

export function offerLength(terms: Term[]): number {
  const beforePlace = leading(terms, (term) => !term.place && !term.landmark)
  const span = terms.slice(
    0,
    Math.min(beforeDates(terms), beforePlace - (terms[beforePlace - 1]?.at ? 1 : 0)),
  )
  const isOffer = span.some(
    (term) => isAmount(term) || (term.offer && (term.key !== 'flat' || span.some(isAmount))),
  )
  return isOffer ? span.length : 0
}

/** "Diwali", "Happy Diwali", "Diwali mega sale". */
export function occasionLength(terms: Term[]): number {
  const length = leading(
    terms,
    (term) => term.occasion ?? term.greeting ?? /^(?:sale|offers?|dhamaka|सेल|ऑफर)$/.test(term.key),
  )
  const next = terms[length]
  const qualifies = next && (isEnding(next) || /^(?:orders?|season|work)$/.test(next.key))
  return terms.slice(0, length).some((term) => term.occasion) && !qualifies ? length : 0
}

export function addressLength(terms: Term[]): number {
  const end = leading(
    terms,
    (term, index) =>
      index === 0 ||
      !(
        isAmount(term) ||
        term.since ||
        (term.chatter && term.key.length > 1) ||
        (term.offer && term.key !== 'flat')
      ),
  )
  const span = terms.slice(0, Math.min(end, beforeDates(terms)))
  return span.some(marksAddress) ? span.length : 0
}

/** "Senior Sales Manager", "MBBS MD". */
export function titleLength(terms: Term[]): number {
  const span = terms.slice(
    0,
    leading(
      terms,
      (term, index) =>
        term.title ??
        term.degree ??
        term.rank ??
        term.trade ??
        term.and ??
        (terms[index - 1]?.rank && terms[index + 1]?.title),
    ),
  )
  const length = span.findLastIndex((term) => term.title ?? term.degree) + 1
  const next = terms[length]
  if (length > 0 && next?.key === 'of' && terms[length + 1]?.place) return length + 2
  return next && isEnding(next) ? 0 : length
}

/** A name that is plainly a person's: it has an honorific, a title after it, or a common surname. */
export function personLength(terms: Term[], isExpected = false): number {
  const honorific = terms[0]?.honorific || /^(?:advocate|doctor)$/.test(terms[0]?.key ?? '') ? 1 : 0
  const words = terms.slice(
    honorific,
    honorific + Math.min(leading(terms.slice(honorific), isNameWord), 4),
  )
  const surname = words.findIndex(
    (word, index) => index > 0 && word.surname && !words[index + 1]?.surname,
  )
  const length = honorific + (surname === -1 ? words.length : surname + 1)
  const rest = terms.slice(length)
  if (words.length === 0) return 0
  if (isExpected || titleLength(rest) > 0) return length
  const isOwnTrade =
    honorific && words.length > 1 && rest[0]?.trade && !rest.some((term) => term.shop ?? term.firm)
  if (isOwnTrade) return length
  if (rest[0] && (isEnding(rest[0]) || rest[0].street || rest[0].and)) return 0
  return honorific || surname !== -1 ? length : 0
}

/** Up to the end of the first run of words like "Sweets & Bakers Pvt Ltd" that follows another word. */
export function businessLength(terms: Term[]): number {
  const first = terms.findIndex((term, index) => index > 0 && isEnding(term))
  const own = terms.slice(0, first)
  if (first === -1 || first > 5) return 0
  if (
    own.some(
      (term) =>
        term.landmark ??
        term.chatter ??
        term.at ??
        term.for ??
        term.mine ??
        term.offer ??
        isAmount(term),
    )
  )
    return 0
  const run = leading(terms.slice(first), (term, index) => {
    const next = terms[first + index + 1]
    // After "Tea Stall", another trade word is one of the goods.
    if (index > 0 && terms[first + index - 1]?.shop && !term.and && !isEnding(term)) return false
    // In "RK Motors two wheeler service" the name ends where its capitals do.
    const before = terms[first + index - 1]?.text ?? ''
    if (index > 0 && !term.and && /^\p{Lu}/u.test(before) && /^\p{Ll}/u.test(term.text))
      return false
    // "Aluminium & Glass Works".
    const last = terms[first + index + 2]
    if (term.and && next && isNameWord(next) && (last?.shop ?? last?.firm)) return true
    return (
      isEnding(term) ||
      (term.key.endsWith('ing') && !term.street && !term.offer && !term.when) ||
      (next &&
        isEnding(next) &&
        !term.landmark &&
        !term.since &&
        !term.place &&
        !term.offer &&
        !isNumber(term) &&
        (term.and ?? (!isGlue(term) && (next.shop ?? next.firm))))
    )
  })
  return terms[first + run]?.street &&
    !terms[first + run + 1]?.street &&
    run === 1 &&
    !terms[first]?.trade
    ? 0
    : first + run
}

/** "sweet shop", "new mobile repair centre": a kind of business and not its name. */
export function kindLength(terms: Term[]): number {
  const length = leading(
    terms,
    (term) =>
      term.trade ??
      term.shop ??
      term.occasion ??
      term.and ??
      term.of ??
      /^(?:new|small|little|local|home|ladies|gents|family|online|wholesale|homemade|nayi|नई)$/.test(
        term.key,
      ),
  )
  return terms.slice(0, length).findLastIndex((term) => term.trade ?? term.shop) + 1
}
