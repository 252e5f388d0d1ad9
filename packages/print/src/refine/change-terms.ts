import MiniSearch from 'minisearch'
import type { ColourName, Mood, Words } from '../brief/brief.ts'
import { cleanText } from '../brief/clean-text.ts'
import { type Contact, contactAt, findContacts } from '../brief/find-contacts.ts'
import { occasions, trades } from '../brief/lexicon/index.ts'
import { listsOf, phrasebook, recognise, type Token } from '../brief/phrases.ts'
import { tokenise } from '../brief/tokenise.ts'
import { colourWords, moodWords } from '../brief/vocabulary/looks.ts'
import {
  fieldWords,
  motifWords,
  partWords,
  smallWords,
  verbWords,
  wayWords,
  wordingWords,
} from './vocabulary.ts'

type Meaning = Record<keyof typeof smallWords, true> & {
  field: keyof Words
  part: keyof typeof partWords
  way: keyof typeof wayWords
  verb: keyof typeof verbWords
  colour: ColourName
  mood: Mood
  motif: string
  contact: Contact
  wording: true
  /** Text that stood in quotes, to be printed as it is. */
  quoted: true
}

export type ChangeTerm = Token & Partial<Meaning>

type List = [string, Partial<Meaning>]

const commands: List[] = [
  ...listsOf(fieldWords).map(([field, list]): List => [list, { field }]),
  ...listsOf(partWords).map(([part, list]): List => [list, { part }]),
  ...listsOf(wayWords).map(([way, list]): List => [list, { way }]),
  ...listsOf(verbWords).map(([verb, list]): List => [list, { verb }]),
  ...listsOf(smallWords).map(([name, list]): List => [list, { [name]: true }]),
  ...listsOf(colourWords).map(([colour, list]): List => [list, { colour }]),
  ...listsOf(moodWords).map(([mood, list]): List => [list, { mood }]),
  ['bolder', { mood: 'bold' }],
]
const commandBook = phrasebook(commands)

const lexicon = [...trades, ...occasions]
const motifs: List[] = [
  ...listsOf(motifWords).map(([motif, list]): List => [`${motif}, ${list}`, { motif }]),
  ...lexicon
    .flatMap((trade) => trade.motifs)
    .map((motif): List => [motif.replace(/-2$/, '').replaceAll('-', ' '), { motif }]),
  ...lexicon.map(({ names, motifs: [motif] }): List => [names, { motif }]),
]
const book = new Map([
  ...phrasebook([...motifs, [wordingWords, { wording: true }]]),
  ...commandBook,
])

const spellings = new MiniSearch<{ id: string }>({ fields: ['id'] })
spellings.addAll(
  [...commandBook.keys()].filter((key) => /^[a-z]{4,}$/.test(key)).map((id) => ({ id })),
)

/** The command word that is one slip of the thumb away. Only the key changes, never the typed text. */
function respelt(token: Token): Token {
  const { key } = token
  if (!/^[a-z]{3,14}$/.test(key) || book.has(key) || book.has(key.replace(/s$/, ''))) return token
  const swaps = Array.from(
    key.slice(1),
    (letter, at) => key.slice(0, at) + letter + key.charAt(at) + key.slice(at + 2),
  )
  const slips =
    key.length < 5 ? [`${key}e`] : spellings.search(key, { fuzzy: 1 }).flatMap(({ terms }) => terms)
  return {
    ...token,
    key: [...swaps, ...slips].find((word) => commandBook.has(word) && word[0] === key[0]) ?? key,
  }
}

export function changeTermsOf(text: string): ChangeTerm[] {
  const { rest, contacts } = findContacts(cleanText(text))
  return rest
    .split(/"([^"\n\p{Co}]+)"/u)
    .flatMap((part, index): ChangeTerm[] =>
      index % 2 === 1
        ? [{ text: part.trim(), gap: ' ', key: part.trim().toLowerCase(), quoted: true }]
        : recognise<Meaning>(tokenise(part.replaceAll('"', ' ')).map(respelt), book).map(
            (term) => ({ ...term, contact: contactAt(term.text, contacts) }),
          ),
    )
}

/** Whether the term is a word of the change, as opposed to something to print. */
export function isCommand(term: ChangeTerm): boolean {
  return !term.quoted && (commandBook.has(term.key) || commandBook.has(term.key.replace(/s$/, '')))
}
