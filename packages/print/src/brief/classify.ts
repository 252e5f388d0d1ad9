import type { Fragment } from './instructions.ts'
import {
  capitalisedLength,
  describes,
  isLedBy,
  looseLength,
  namedLength,
  prefaceLength,
} from './name-bounds.ts'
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
