import type { ColourName, Mood } from './brief.ts'
import { type Contact, contactAt } from './find-contacts.ts'
import { occasions, trades } from './lexicon/index.ts'
import type { Trade } from './lexicon/trade.ts'
import { entriesOf, keyOf, listsOf, phrasebook, recognise, type Token } from './phrases.ts'
import { tokenise } from './tokenise.ts'
import { announcers, headings } from './vocabulary/labels.ts'
import { colourWords, moodWords } from './vocabulary/looks.ts'
import { placeEnding, places } from './vocabulary/places.ts'
import { signs } from './vocabulary/signs.ts'
import { caseEndings, talk } from './vocabulary/talk.ts'

export type Label = keyof typeof announcers | keyof typeof headings

type Meaning = Record<keyof typeof talk | keyof typeof signs | 'place', true> & {
  announces: Label
  heads: Label
  colour: ColourName
  mood: Mood
  trade: Trade
  occasion: Trade
  contact: Contact
}

/** A token with everything that it may mean. Its neighbours decide which meaning holds. */
export type Term = Token & Partial<Meaning>

type List = [string, Partial<Meaning>]

const book = phrasebook<Partial<Meaning>>([
  ...listsOf({ ...talk, ...signs, place: places }).map(([name, list]): List => [
    list,
    { [name]: true },
  ]),
  ...listsOf(announcers).map(([announces, list]): List => [list, { announces }]),
  ...listsOf(headings).map(([heads, list]): List => [list, { heads }]),
  ...listsOf(colourWords).map(([colour, list]): List => [list, { colour }]),
  ...listsOf(moodWords).map(([mood, list]): List => [list, { mood }]),
  ...trades.map((trade): List => [trade.names, { trade }]),
  ...occasions.map((occasion): List => [occasion.names, { occasion }]),
])

const ENDINGS = entriesOf(caseEndings)
/** An ending takes the place of a final virama in Tamil and Malayalam, and of a Malayalam chillu. */
const STEMS: [RegExp, string][] = [
  [/$/, ''],
  [/$/, '்'],
  [/$/, '്'],
  [/റ$/, 'ർ'],
  [/ല$/, 'ൽ'],
  [/த்த$/, 'ம்'],
]

/** Parts a known word from its case ending, which is then read as the word "of". */
function withoutEnding(token: Token): Token[] {
  if (book.has(token.key)) return [token]
  const stem = ENDINGS.filter((ending) => token.text.endsWith(ending))
    .flatMap((ending) =>
      STEMS.map(([end, stead]) => token.text.slice(0, -ending.length).replace(end, stead)),
    )
    .map((text) => text.replace(/[\u200c\u200d]$/, ''))
    .find((text) => {
      const { trade, shop, firm } = book.get(keyOf(text)) ?? {}
      return trade ?? shop ?? firm
    })
  return stem
    ? [
        { ...token, text: stem, key: keyOf(stem) },
        { text: '', gap: '', key: 'ke' },
      ]
    : [token]
}

/** "in Dombivli". */
function isPlaceByPosition({ key, text }: Token, before?: Token): boolean {
  return before?.text === 'in' && !book.has(key) && /^\p{Lu}\p{Ll}{3}/u.test(text)
}

/** The terms of clean text, whose contacts `findContacts` has taken out. */
export function termsOf(text: string, contacts: Contact[] = []): Term[] {
  return recognise<Meaning>(tokenise(text).flatMap(withoutEnding), book).map(
    (term, index, all) => ({
      ...term,
      // "My father's" and "papa ki dukan" say whose shop it is.
      ...(term.relative &&
        (all[index - 1]?.mine ??
          (all[index + 1]?.of &&
            all.slice(index + 2, index + 5).some(({ key }) => /^(?:dukaa?n|shop)$/.test(key)))) && {
          chatter: true,
        }),
      // "No. 8" starts an address.
      ...(term.key === 'no' &&
        /^\d/.test(all[index + 1]?.key ?? '') && {
          not: undefined,
          reach: undefined,
          landmark: true,
        }),
      // "Buy 2 get 1 free" is no request.
      ...(term.key === 'get' &&
        all.slice(Math.max(0, index - 4), index).some(({ key }) => key === 'buy') && {
          request: undefined,
        }),
      // "Plots" and "extensions" are for sale, though each word alone marks an address.
      ...(/^(?:plots|extensions|blocks|gates|floors)$/.test(term.key) && {
        landmark: undefined,
        street: undefined,
      }),
      ...(/^(?:nh|sh|chamber|flat|shop|gala|booth|ward)$/.test(term.key) &&
        /^\d+[a-z]?$/.test(all[index + 1]?.key ?? '') &&
        !all[index + 2]?.offer &&
        !all[index - 1]?.trade && { landmark: true }),
      ...(term.key === 'ca' &&
        all[index + 1]?.shop && {
          honorific: undefined,
          trade: book.get('chartered accountant')?.trade,
        }),
      contact: contactAt(term.text, contacts),
      place:
        term.place ??
        (placeEnding.test(term.key) || isPlaceByPosition(term, all[index - 1]) || undefined),
    }),
  )
}

export const isNumber = ({ key }: Term): boolean => /^[#₹]?\d/.test(key)

/** A word that can end a business's name. */
export const isEnding = (term: Term): boolean => Boolean(term.trade ?? term.shop ?? term.firm)

/** A word about the design's look. */
export const isLook = (term: Term): boolean =>
  Boolean(term.colour ?? term.mood ?? term.style ?? term.praise)

/** A small word that joins others and says nothing itself. */
export const isGlue = (term: Term): boolean =>
  Boolean(
    term.filler ??
    term.chatter ??
    term.mine ??
    term.of ??
    term.for ??
    term.at ??
    term.and ??
    term.not,
  )
