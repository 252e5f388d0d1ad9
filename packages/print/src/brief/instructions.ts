import type { Clause } from './clauses.ts'
import { leading, trimmed } from './phrases.ts'
import { isEnding, isGlue, isLook, isNumber, type Label, type Term } from './terms.ts'

/** Words that may be meant for print, with what the instruction before them said about them. */
export type Fragment = {
  terms: Term[]
  label?: Label
  quoted: boolean
  sentence: number
  /** The small words that led up to it, such as "for my". */
  lead: Term[]
  /** Whether it is what the design is for: "card for X", "X ka card". */
  isSubject: boolean
  /** Whether it is left over from a request, like "ladoo" in "put a picture of a ladoo". */
  isAside: boolean
  /** Whether it only says what the product is about: "dog walker flyer". */
  isTopic: boolean
}

const isOrder = (term: Term): boolean =>
  !term.place && Boolean(term.request ?? term.product ?? term.qr ?? term.contact)
const DICTATES = /^(?:write|mention|highlight|likh.*|लिख.*)$/
const isMeasure = ({ key }: Term): boolean => /^\d+(?:x\d+(?:ft)?|gsm|pcs|ft)$|^x$/.test(key)

/** "500 cards" is an order, but "Sector 5 call…" is not. */
function isQuantity(term: Term, index: number, terms: Term[]): boolean {
  const [before, after] = [terms[index - 1], terms[index + 1]]
  const counts = after && (after.product ?? after.style ?? isMeasure(after))
  return isMeasure(term) || (/^[\d,]{1,5}$/.test(term.key) && Boolean(counts) && !before?.landmark)
}

function mayBeTalk(term: Term, index: number, terms: Term[]): boolean {
  const next = terms[index + 1]
  // "Sharma Card House" sells cards.
  if (term.product && !term.key.includes(' ') && next && (next.firm ?? next.shop) && index > 0)
    return false
  return (
    isOrder(term) ||
    Boolean(term.product) ||
    isGlue(term) ||
    isLook(term) ||
    Boolean(term.reach) ||
    isQuantity(term, index, terms)
  )
}

/** Whether words that could all be talk really are. "Green" alone in "Green Leaf Cafe" is not. */
function isInstruction(run: Term[], isWhole: boolean, endsClause: boolean): boolean {
  const wishes = run.filter((term) => term.colour ?? term.mood)
  if (run.some(isOrder) || (isWhole && !run.some((term) => term.place))) return true
  if (run.some((term, index) => term.for && run[index + 1]?.mine)) return true
  if (run.length > 2 && run.some(isLook) && run.some((term) => term.chatter ?? term.not))
    return true
  if (wishes.length === 0) return false
  if (run.some((term) => term.key === 'with') || wishes.filter((term) => term.mood).length > 1)
    return true
  return (
    (run.some((term) => term.style) && (endsClause || run.some((term) => term.colour))) ||
    (endsClause && (run.length > 1 || run.every((term) => term.colour)))
  )
}

/** How many of an instruction's first words finish the name before it: "Hotel Royal ka", "Sai Mobile". */
function keptByName(before: Term[], run: Term[]): number {
  const name = trimmed(before, isGlue)
  const words = leading(run, (term) => !isOrder(term) && !isGlue(term))
  if (name.length === 0) return 0
  if (run[words]?.of) return words
  // "Nritya Kala", "Malabar Gold": the capital shows that this word is part of the name.
  const isProper = (term?: Term): boolean => /^\p{Lu}\p{Ll}/u.test(term?.text ?? '')
  if (
    words === 1 &&
    !run[1]?.and &&
    isProper(run[0]) &&
    isProper(name.at(-1)) &&
    (name.length === 1 || !name.some(isEnding)) &&
    run.slice(0, 1).some(isLook)
  )
    return 1
  const isFullName = name.length > 1 && name.at(-1)?.surname
  const isShort =
    name.length < 3 &&
    !name.some((term) => isEnding(term) || term.place || term.street || isNumber(term))
  return run[0]?.trade && isShort && !isFullName ? 1 : 0
}

/** How many of an instruction's last words start the name after it: "card for Royal Bakery". */
function startsName(run: Term[], next?: Term): number {
  if (!next || next.landmark || isNumber(next)) return 0
  return leading(
    run.toReversed(),
    (term) =>
      (!isOrder(term) && !isGlue(term) && !/\d/.test(term.key) && !term.reach) ||
      (term.trade && !isOrder(term)),
  )
}

/** Parts a clause into what is said to the designer and the fragments around that. */
export function separate({ terms, label, ...clause }: Clause): {
  talk: Term[][]
  fragments: Fragment[]
} {
  const talk: Term[][] = []
  const fragments: Fragment[] = []
  let from = 0
  const keep = (to: number, following: Term[]): void => {
    const words = terms.slice(from, to)
    const lead = [...(talk.at(-1) ?? []), ...words.slice(0, leading(words, isGlue))]
    const glue = lead.slice(lead.findLastIndex((term) => !isGlue(term)) + 1)
    const isSubject =
      glue.some((term) => term.for) ||
      (following.some((term) => term.product) && following.some((term) => term.of))
    const around = [...lead, ...following]
    const isAside =
      (glue[0]?.key === 'with' ||
        around.some((term) => term.request ?? term.product ?? isLook(term))) &&
      !around.some(({ key }) => DICTATES.test(key))
    if (!words.every(isGlue))
      fragments.push({
        ...clause,
        terms: words,
        lead: glue,
        isSubject,
        isAside,
        isTopic: Boolean(following[0]?.product),
        label: fragments.length === 0 ? label : undefined,
      })
  }
  for (
    let start = 0;
    start < terms.length && !(clause.quoted && !terms.some((term) => term.product ?? term.contact));
  ) {
    const length = leading(terms.slice(start), (term, index) =>
      mayBeTalk(term, start + index, terms),
    )
    const run = terms.slice(start, start + length)
    const endsClause = start + length === terms.length
    const isLabelled = label !== undefined && start === 0 && !run.some(isOrder)
    const isWording = label === 'tagline' && !run.some((term) => term.contact ?? term.product)
    if (
      length > 0 &&
      !isLabelled &&
      !isWording &&
      isInstruction(run, length === terms.length, endsClause)
    ) {
      const first = keptByName(terms.slice(from, start), run)
      const last = Math.max(first, length - startsName(run, terms[start + length]))
      keep(start + first, run)
      talk.push(run.slice(first, last))
      from = start + last
    }
    start += length || 1
  }
  keep(terms.length, [])
  return { talk, fragments }
}
