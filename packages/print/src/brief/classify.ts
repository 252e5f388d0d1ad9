import type { Fragment } from './instructions.ts'
import { leading, trimmed } from './phrases.ts'
import {
  addressLength,
  beforeDates,
  businessLength,
  datesLength,
  kindLength,
  marksAddress,
  occasionLength,
  offerLength,
  personLength,
  titleLength,
} from './shapes.ts'
import { isEnding, isGlue, isNumber, type Label, type Term } from './terms.ts'

/** `kind` describes the business, `named` looks like its name, and `loose` is not yet known. */
type Role = Label | 'occasion' | 'kind' | 'named' | 'loose' | 'talk'

/** `isJoined` says that not even a comma parts it from the piece before. */
export type Piece = Fragment & { role: Role; isJoined: boolean }

type Rule = [Role, (terms: Term[], fragment: Fragment) => number]

const GOODS_IN_NAMES =
  /^(?:cake|biryani|chai|tea|coffee|pizza|burger|juice|yoga|dance|music|hair|nail|beauty|fashion|spice|book|pet|car|bike|gift|flower|tattoo|fitness|dosa|momo)$/

const isLedBy = ({ lead }: Fragment, sign: 'mine' | 'at'): boolean =>
  lead.some((term) => term[sign])

/** The whole fragment, or its start in "my sweet shop Sharma Sweets" and "bakery in Pune". */
function describes(terms: Term[], fragment: Fragment): number {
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
function looseLength(terms: Term[], fragment: Fragment): number {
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
function namedLength(terms: Term[], fragment: Fragment): number {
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
function prefaceLength(terms: Term[]): number {
  const length = leading(
    terms,
    (term) => !term.at && !marksAddress(term) && !isNumber(term) && !term.offer,
  )
  return terms[length]?.at && addressLength(terms.slice(length + 1)) > 0 ? length : 0
}

/** "named Dog Ears next month": a name typed with capitals ends where they do. */
function capitalisedLength(terms: Term[]): number {
  const length = leading(terms, ({ text }) => /^\p{Lu}/u.test(text))
  const rest = terms.slice(length)
  const isPlain = rest.every((term) => /^\p{Ll}/u.test(term.text) && !isEnding(term))
  return length > 1 && rest.length > 0 && isPlain ? length : 0
}

/** How much of a labelled fragment belongs to its label. */
const LABELLED: Partial<Record<Label, Rule[1]>> = {
  business: (terms, fragment) =>
    capitalisedLength(terms) ||
    namedLength(terms, fragment) ||
    looseLength(terms, fragment) ||
    terms.length,
  goods: (terms) =>
    leading(terms, (term, index) => !term.at || !addressLength(terms.slice(index + 1, index + 4))),
  person: (terms) =>
    businessLength(terms) && !personLength(terms)
      ? 0
      : terms.some((term) => term.key.endsWith('ing') && !term.surname)
        ? 0
        : personLength(terms, true),
}

/** The first rule that takes any terms wins, and the rest of the fragment is read again. */
const RULES: Rule[] = [
  // "To a new place" is no address.
  [
    'talk',
    (terms) => (terms.length === 2 && terms[0]?.praise && terms[1]?.key === 'place' ? 2 : 0),
  ],
  // Nor is "for our society".
  [
    'talk',
    ([first], { lead }) =>
      first?.street &&
      !first.trade &&
      lead.some((term) => term.mine ?? term.for) &&
      !/^\p{Lu}/u.test(first.text)
        ? 1
        : 0,
  ],
  ['tagline', (terms) => (terms[0]?.since && terms[1] && isNumber(terms[1]) ? 2 : 0)],
  ['dates', datesLength],
  ['occasion', occasionLength],
  [
    'title',
    (terms, { isSubject }) =>
      personLength(terms) || (isSubject && kindLength(terms) === terms.length)
        ? 0
        : titleLength(terms),
  ],
  ['person', (terms) => personLength(terms)],
  ['kind', describes],
  ['named', namedLength],
  ['talk', prefaceLength],
  [
    'loose',
    (terms, fragment) =>
      terms.slice(0, 2).some((term) => term.offer ?? term.landmark) ||
      terms.some((term) => term.key.includes('%'))
        ? 0
        : looseLength(terms, fragment),
  ],
  [
    'address',
    (terms) =>
      terms.slice(0, 2).some((term) => term.offer && term.key !== 'flat')
        ? 0
        : addressLength(terms),
  ],
  ['offer', offerLength],
  [
    'address',
    (terms, fragment) =>
      isLedBy(fragment, 'at') &&
      terms.length <= 3 &&
      !terms.every(isEnding) &&
      !terms.some(isNumber)
        ? terms.length
        : 0,
  ],
  ['loose', beforeDates],
]

/** Articles and initials are glue in a sentence, but start names: "The Cake Studio", "A One Tailors". */
function startsName(term: Term, next?: Term): boolean {
  if (term.key.length === 1 && term.text.endsWith('.')) return true
  if (term.key === 'a') return /^(?:to|one|1|\p{L})$/u.test(next?.key ?? '')
  return term.key === 'the' && Boolean(next) && (term.text !== 'the' || !next?.shop)
}

function readLabelled(fragment: Fragment, terms: Term[]): [Role, number] | undefined {
  const { label, quoted } = fragment
  if (!label)
    return quoted
      ? [businessLength(terms) === terms.length ? 'named' : 'loose', terms.length]
      : undefined
  const length = quoted ? terms.length : (LABELLED[label]?.(terms, fragment) ?? terms.length)
  return length > 0 ? [label, length] : undefined
}

/** Cuts a fragment into pieces that each play one role. */
export function classify(fragment: Fragment, isJoined = false): Piece[] {
  const all = fragment.terms
  const isWording = fragment.quoted || fragment.label === 'tagline'
  const skipped = leading(all, (term, index) =>
    isWording
      ? !fragment.quoted && /^(?:is|hai|as)$/.test(term.key)
      : isGlue(term) &&
        !startsName(term, all[index + 1]) &&
        !(term.when && datesLength(all.slice(index))),
  )
  const terms = trimmed(
    all.slice(skipped),
    () => false,
    (term) =>
      !isWording &&
      isGlue(term) &&
      !term.when &&
      !/^(?:one|\p{L}|only|all|wala|bhai|ji|us|you)$/u.test(term.key),
  )
  if (terms.length === 0) return []
  // Hinglish closes a remark with its verb: "students ko attract kare".
  const isRemark =
    terms.length > 2 && all.slice(skipped + terms.length).some((term) => term.chatter)
  const led = {
    ...fragment,
    lead: [...fragment.lead, ...all.slice(0, skipped)],
    isAside: fragment.isAside || isRemark,
  }
  let found = readLabelled(led, terms)
  for (const [role, rule] of RULES) {
    const length = found ? 0 : rule(terms, led)
    if (length > 0) found = [role, length]
  }
  const [role, length] = found ?? ['loose', terms.length]
  const next = terms[length]
  const rest = {
    ...fragment,
    terms: terms.slice(length),
    lead: [],
    label: undefined,
    isSubject:
      Boolean(next?.for) || (role === 'kind' && !(next && (isGlue(next) || marksAddress(next)))),
  }
  return [
    { ...led, terms: terms.slice(0, length), role, isJoined: isJoined && skipped === 0 },
    ...classify(rest, true),
  ]
}
