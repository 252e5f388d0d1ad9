import type { Brief } from './brief.ts'
import { classify } from './classify.ts'
import { clausesOf } from './clauses.ts'
import { cleanText } from './clean-text.ts'
import { findContacts } from './find-contacts.ts'
import { separate } from './instructions.ts'
import { settle } from './settle.ts'
import { termsOf } from './terms.ts'
import { suiting, wishesIn } from './wishes.ts'
import { tradeIn, writeWords } from './write-words.ts'

/** What a prompt asks for: the words to print, and how they should look. */
export function readPrompt(text: string): Brief {
  const { rest, contacts } = findContacts(cleanText(text))
  const terms = termsOf(rest, contacts)
  const clauses = clausesOf(terms).map(separate)
  const pieces = settle(
    clauses.flatMap(({ fragments }) => fragments).flatMap((fragment) => classify(fragment)),
  )
  const words = writeWords(
    pieces,
    terms.flatMap((term) => term.contact ?? []),
  )
  return {
    words,
    ...wishesIn(
      clauses.flatMap(({ talk }) => talk),
      words,
    ),
    suits: suiting(tradeIn(pieces), terms.find((term) => term.occasion)?.occasion),
  }
}
