import type { Words } from '../brief/brief.ts'
import { trimmed } from '../brief/phrases.ts'
import { isPunctuation } from '../brief/tokenise.ts'
import { withoutBlanks } from '../brief/write-words.ts'
import { type ChangeTerm, changeTermsOf, isCommand } from './change-terms.ts'
import type { Edit } from './edit.ts'
import { restyle } from './restyle.ts'
import { reword } from './reword.ts'

const isBreak = (term: ChangeTerm): boolean =>
  Boolean(term.and) || (isPunctuation(term) && !term.link && !/[()]/.test(term.text))
const wordsOf = (terms: ChangeTerm[]): ChangeTerm[] => terms.filter((term) => !isBreak(term))
const isOnly = (terms: ChangeTerm[], test: (term: ChangeTerm) => unknown): boolean =>
  wordsOf(terms).every((term) => test(term) ?? term.filler)

/** Whether a part only goes on with the clause before: "red | and gold", "12 | , MG Road". */
function continues(clause: ChangeTerm[], part: ChangeTerm[]): boolean {
  const own = wordsOf(part)
  const last = wordsOf(clause).at(-1)
  if (isOnly(clause, (term) => term.field ?? term.link) || isOnly(part, () => undefined))
    return true
  if (isOnly(part, (term) => term.field ?? term.contact) && !own.some((term) => term.contact))
    return true
  if (last?.contact && isOnly(part, (term) => term.contact)) return true
  if (
    last?.colour &&
    own[0]?.colour &&
    !own.some((term) => term.field ?? (term.part !== 'colours' && term.part))
  )
    return true
  const hasValue = !wordsOf(clause).every((term) => term.contact ?? term.quoted ?? isCommand(term))
  const isNew =
    own.some((term) => term.contact) ||
    own[0]?.field ||
    own[0]?.key === 'make' ||
    restyle(own).some(({ kind }) => kind !== 'motif') ||
    own.some((term) => term.part) ||
    (own[0]?.verb && own[0].key !== 'new') ||
    own.some((term) => term.verb === 'remove')
  return hasValue && !isNew && !/[.!?\n]/.test(part[0]?.text ?? '')
}

/** "Navy background with white text" and "white text on a navy base" each ask for two colours. */
function partPairs(terms: ChangeTerm[]): ChangeTerm[] {
  const isColoured = (side: ChangeTerm[]): boolean =>
    side.some((term) => term.colour) &&
    side.some((term) => term.field ?? (term.part !== 'colours' && term.part))
  return terms.map((term, index) => {
    const [before, after] = [
      terms.slice(Math.max(0, index - 3), index),
      terms.slice(index + 1, index + 4),
    ]
    const isBetween =
      /^(?:with|on|pe|par)$/.test(term.key) && isColoured(before) && isColoured(after)
    return isBetween ? { text: term.text, gap: term.gap, key: 'and', and: true } : term
  })
}

function clausesOf(terms: ChangeTerm[]): ChangeTerm[][] {
  const parts: ChangeTerm[][] = []
  for (const [index, term] of terms.entries()) {
    const previous = terms[index - 1]
    if (!previous || (isBreak(term) && !isBreak(previous))) parts.push([])
    parts.at(-1)?.push(term)
  }
  const clauses: ChangeTerm[][] = []
  for (const part of parts) {
    const clause = clauses.at(-1)
    if (clause && continues(clause, part)) clause.push(...part)
    else clauses.push(part)
  }
  return clauses.map((clause) => trimmed(clause, isBreak))
}

/** "Keep the layout" and "don't change the name" need no edit, since the rest stays anyway. */
function asksToKeep(clause: ChangeTerm[]): boolean {
  return (
    clause.some((term) => term.keep) &&
    isOnly(clause, (term) => term.keep ?? term.part ?? term.field ?? term.link)
  )
}

/** In "remove the email and the QR code", the second clause borrows the verb of the first. */
function withVerb(clause: ChangeTerm[], before: ChangeTerm[] = []): ChangeTerm[] {
  const isBare = isOnly(clause, (term) => term.part ?? term.field ?? term.contact)
  if (isBare) return [...before.filter((term) => term.verb ?? term.way), ...clause]
  // In "the name is too small, make it bigger", "it" is the name.
  const isOfIt =
    clause.some((term) => term.key === 'it') &&
    clause.some((term) => term.way === 'bigger' || term.way === 'smaller') &&
    !clause.some((term) => term.field ?? term.part)
  return isOfIt ? [...before.filter((term) => term.field ?? term.part), ...clause] : clause
}

/**
 * The edits that a change asks for. Null when any clause of it is not understood, so that nobody
 * pays for half a change.
 */
export function readChange(text: string, words: Words): Edit[] | null {
  const clauses = clausesOf(partPairs(changeTermsOf(text))).filter((clause) => !asksToKeep(clause))
  const edits: Edit[] = []
  let reworded = words
  for (const [index, typed] of clauses.entries()) {
    const clause = withVerb(typed, clauses[index - 1])
    const styles = restyle(wordsOf(clause.filter((term) => !term.contact)))
    const isStyleOnly = styles.length > 0 && !clause.some((term) => term.contact)
    const changed = isStyleOnly
      ? reworded
      : reword(
          clause.every((term) => isBreak(term) || isCommand(term) || term.contact)
            ? wordsOf(clause)
            : clause,
          reworded,
        )
    if (!changed) return null
    edits.push(...styles.filter(({ kind }) => isStyleOnly || kind === 'qr'))
    reworded = changed
  }
  if (reworded !== words) edits.push({ kind: 'words', words: withoutBlanks(reworded) })
  // A complaint and its remedy ask for one step, not two.
  const distinct = [...new Map(edits.map((edit) => [JSON.stringify(edit), edit])).values()]
  return distinct.length > 0 ? distinct : null
}
