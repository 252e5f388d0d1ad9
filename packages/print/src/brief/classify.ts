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
type Role = Label | 'occasion' | 'kind' | 'named' | 'loose'

export type Piece = Fragment & { role: Role }

type Rule = [Role, (terms: Term[], fragment: Fragment) => number]

const isLedBy = ({ lead }: Fragment, sign: 'mine' | 'at'): boolean =>
  lead.some((term) => term[sign])

/** The whole fragment, or its start in "my sweet shop Sharma Sweets" and "bakery in Pune". */
function describes(terms: Term[], fragment: Fragment): number {
  const length = kindLength(terms)
  const [last, next] = [terms[length - 1], terms[length]]
  if (length === 0 || !next) return length
  if (isGlue(next) || next.landmark || (marksAddress(next) && !terms.slice(length).some(isEnding)))
    return length
  if (last?.shop) return next.firm ? 0 : length
  const first = leading(terms, (term) => !term.trade) + 1
  return isLedBy(fragment, 'mine') && !terms[first]?.firm ? first : 0
}

/** A name with no telltale ending runs up to the first word that starts something else. */
function looseLength(terms: Term[], fragment: Fragment): number {
  const isName = fragment.isSubject || fragment.label === 'business' || terms[0]?.trade
  const length = leading(
    terms,
    (term, index) =>
      index === 0 ||
      !(
        term.at ??
        term.landmark ??
        term.since ??
        term.chatter ??
        term.of ??
        term.place ??
        term.for ??
        (term.key === 'with' || undefined)
      ),
  )
  return isName && !terms.slice(0, length).some((term) => term.street)
    ? Math.min(length, beforeDates(terms))
    : 0
}

function nameLength(terms: Term[], fragment: Fragment): number {
  return businessLength(terms) || looseLength(terms, fragment) || terms.length
}

/** How much of a labelled fragment belongs to its label. */
const LABELLED: Partial<Record<Label, Rule[1]>> = {
  business: nameLength,
  person: (terms) =>
    businessLength(terms) && !personLength(terms)
      ? 0
      : terms.some((term) => term.key.endsWith('ing') && !term.surname)
        ? 0
        : personLength(terms, true),
}

/** The first rule that takes any terms wins, and the rest of the fragment is read again. */
const RULES: Rule[] = [
  ['tagline', (terms) => (terms[0]?.since && terms[1] && isNumber(terms[1]) ? 2 : 0)],
  ['dates', datesLength],
  ['occasion', occasionLength],
  ['title', (terms) => (personLength(terms) ? 0 : titleLength(terms))],
  ['person', (terms) => personLength(terms)],
  ['kind', describes],
  [
    'named',
    (terms) =>
      terms[0] && isNumber(terms[0]) && terms.some((term) => term.street)
        ? 0
        : businessLength(terms),
  ],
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
    (terms, fragment) => (isLedBy(fragment, 'at') && terms.length <= 3 ? terms.length : 0),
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
export function classify(fragment: Fragment): Piece[] {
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
  const led = { ...fragment, lead: [...fragment.lead, ...all.slice(0, skipped)] }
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
  return [{ ...led, terms: terms.slice(0, length), role }, ...classify(rest)]
}
