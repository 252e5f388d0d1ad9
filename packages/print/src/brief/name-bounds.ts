import type { Fragment } from './instructions.ts'
import { leading } from './phrases.ts'
import {
  addressLength,
  beforeDates,
  businessLength,
  datesLength,
  kindLength,
  marksAddress,
  offerLength,
} from './shapes.ts'
import { isEnding, isGlue, isNumber, type Term } from './terms.ts'

/** Where a business's name starts and ends, judged by the words around its fragment too. */

const GOODS_IN_NAMES =
  /^(?:cake|biryani|chai|tea|coffee|pizza|burger|juice|yoga|dance|music|hair|nail|beauty|fashion|spice|book|pet|car|bike|gift|flower|tattoo|fitness|dosa|momo)$/

export const isLedBy = ({ lead }: Fragment, sign: 'mine' | 'at'): boolean =>
  lead.some((term) => term[sign])

/** The whole fragment, or its start in "my sweet shop Sharma Sweets" and "bakery in Pune". */
export function describes(terms: Term[], fragment: Fragment): number {
  const length = kindLength(terms)
  const [last, next] = [terms[length - 1], terms[length]]
  // "My authentic pickle brand Nani's": whatever comes before the word for the business describes it.
  const shop = terms.findIndex((term) =>
    /^(?:shop|brand|business|company|startup|firm|dukaa?n)$/.test(term.key),
  )
  const name = terms[shop + 1]
  if (
    isLedBy(fragment, 'mine') &&
    shop > 0 &&
    name &&
    !isGlue(name) &&
    !addressLength(terms.slice(shop + 1))
  )
    return shop + 1
  // "cloud kitchen Biryani Box": the capital shows where the name starts.
  const capital = terms.findIndex(({ text }) => /^\p{Lu}\p{Ll}/u.test(text))
  if (capital > 0 && capital <= length && terms.length > capital + 1) return capital
  if (length === 0 || !next || datesLength(terms.slice(length)) > 0) return length
  const isNameLike =
    !isLedBy(fragment, 'mine') &&
    (next.street ?? (next.key === 'by' && !/^\p{Ll}/u.test(terms[0]?.text ?? '')))
  if (isNameLike || (length === 1 && last?.shop && !isLedBy(fragment, 'mine') && !isGlue(next)))
    return 0
  if (isGlue(next) || next.landmark || (marksAddress(next) && !terms.slice(length).some(isEnding)))
    return length
  if (last?.shop) return next.firm ? 0 : length
  const first = leading(terms, (term) => !term.trade) + 1
  return isLedBy(fragment, 'mine') && !terms[first]?.firm ? first : 0
}

/** A name with no telltale ending runs up to the first word that starts something else. */
export function looseLength(terms: Term[], fragment: Fragment): number {
  const isName =
    fragment.isSubject ||
    fragment.label === 'business' ||
    (terms[0] && isEnding(terms[0]) && offerLength(terms) === 0)
  const length = leading(
    terms,
    (term, index) =>
      index === 0 ||
      !(
        term.at ??
        term.landmark ??
        term.since ??
        term.chatter ??
        // With a capital, "Ka" is inside a name: "Ghar Ka Swad".
        (/^\p{Lu}\p{Ll}/u.test(term.text) ? undefined : term.of) ??
        term.place ??
        term.for ??
        (term.key === 'with' || undefined)
      ),
  )
  return isName && !terms.slice(0, length).some((term) => term.street)
    ? Math.min(length, beforeDates(terms))
    : 0
}

/** "The Cake" and "Royal Biryani" wait for another word, as "Sharma Sweets" and "Om Store" do not. */
function isUnfinished(name: Term[]): boolean {
  const [first, last] = [name[0], name.at(-1)]
  return (
    Boolean(last?.trade) &&
    !last?.shop &&
    (first?.key === 'the' || GOODS_IN_NAMES.test(last?.key ?? ''))
  )
}

/** In "X ka card" the name runs right up to the request, whatever its last word is. */
export function namedLength(terms: Term[], fragment: Fragment): number {
  if (terms[0] && isNumber(terms[0]) && terms.some((term) => term.street)) return 0
  const length = businessLength(terms)
  const last = terms[length]
  const isMarked =
    fragment.label === 'business' || (fragment.isSubject && !fragment.lead.some((term) => term.for))
  if (length === 0 || !last || length + 1 < terms.length) return length
  // A lone "Hall" or "Plaza" is no address, and a plural like "Brokers" is no town.
  const closesName = !last.place && (last.street ?? /^\p{L}+[^s]s$/u.test(last.key))
  if (closesName && !terms[length - 1]?.shop && !terms[length - 1]?.key.endsWith('s'))
    return terms.length
  if (marksAddress(last)) return length
  return isMarked || isUnfinished(terms.slice(0, length)) ? terms.length : length
}

/** "We deliver in Kothrud": the words before "in" are no part of the address. */
export function prefaceLength(terms: Term[]): number {
  const length = leading(
    terms,
    (term) => !term.at && !marksAddress(term) && !isNumber(term) && !term.offer,
  )
  return terms[length]?.at && addressLength(terms.slice(length + 1)) > 0 ? length : 0
}

/** "named Dog Ears next month": a name typed with capitals ends where they do. */
export function capitalisedLength(terms: Term[]): number {
  const length = leading(terms, ({ text }) => /^\p{Lu}/u.test(text))
  const rest = terms.slice(length)
  const isPlain = rest.every((term) => /^\p{Ll}/u.test(term.text) && !isEnding(term))
  return length > 1 && rest.length > 0 && isPlain ? length : 0
}
