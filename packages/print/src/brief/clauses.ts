import { leading } from './phrases.ts'
import { isGlue, type Label, type Term } from './terms.ts'
import { isPunctuation } from './tokenise.ts'

/** The words between two punctuation marks, with the label that they were given. */
export type Clause = {
  terms: Term[]
  label?: Label
  quoted: boolean
  /** Clauses that only commas part share a sentence. */
  sentence: number
}

const ENDS_SENTENCE = /[\n.!?;|।۔]/
const isColon = (term?: Term): boolean => term !== undefined && /^[:=-]$/.test(term.text)

function labelAt(terms: Term[], index: number, startsClause: boolean): Label | undefined {
  const { announces, heads, key } = terms[index] ?? {}
  const next = terms[index + 1]
  // "Contact Meera 98765 43210".
  const isCallee =
    next &&
    !next.contact &&
    !next.reach &&
    !isGlue(next) &&
    !isPunctuation(next) &&
    terms.slice(index + 2, index + 5).some((term) => term.contact)
  if ((key === 'contact' || key === 'call') && isCallee) return 'person'
  if (announces) return announces
  if (
    key === 'name' ||
    (startsClause && (isColon(next) || next?.key === 'is' || next?.key === 'are'))
  )
    return heads
  return startsClause && (key === 'venue' || key === 'brand') ? heads : undefined
}

/** "Yadav Dairy ke naam se", "Yadav Dairy naam ki dukan". */
function followsName(terms: Term[], index: number): boolean {
  const next = terms[index + 1]
  return (
    /^(?:naam|नाम)$/.test(terms[index]?.key ?? '') &&
    Boolean(next?.of ?? /^(?:se|से)$/.test(next?.key ?? ''))
  )
}

/** Cuts at punctuation and before each label. What stands in quotes is never cut. */
export function clausesOf(terms: Term[]): Clause[] {
  const clauses: Clause[] = []
  let open: Clause = { terms: [], quoted: false, sentence: 0 }
  const close = (next: Partial<Clause> = {}): void => {
    const waiting = open.terms.every(isGlue) ? open.label : undefined
    if (open.terms.length > 0) clauses.push(open)
    open = { terms: [], quoted: false, sentence: open.sentence, label: waiting, ...next }
  }
  for (const [index, term] of terms.entries()) {
    const label = labelAt(terms, index, open.terms.every(isGlue))
    const closesOnThisLine = (): boolean => {
      const rest = terms.slice(index + 1)
      return rest[leading(rest, ({ text }) => text !== '"' && text !== '\n')]?.text === '"'
    }
    if (term.text === '"') close({ quoted: !open.quoted && closesOnThisLine() })
    else if (open.quoted && !term.contact) open.terms.push(term)
    else if (label === 'business' && open.terms.length > 0 && followsName(terms, index)) {
      const name = open.terms.splice(open.terms.findLastIndex((word) => word.chatter) + 1)
      close({ terms: name, label })
      close()
    } else if (label) close({ label })
    else if (ENDS_SENTENCE.test(term.text) && isPunctuation(term))
      close({ sentence: open.sentence + 1 })
    else if (
      term.text === '-' &&
      /\d|^[ap]m$/.test(terms[index - 1]?.key ?? '') &&
      /^\d/.test(terms[index + 1]?.key ?? '')
    )
      open.terms.push(term)
    else if (isPunctuation(term)) close()
    else if (term.contact) {
      open.terms.push(term)
      close({ sentence: open.sentence + 1, label: undefined })
    } else open.terms.push(term)
  }
  close()
  return clauses
}
