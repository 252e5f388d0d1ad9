/** One spelling for comparing words: no case, dots, apostrophes, hyphens or joiners. */
export function keyOf(word: string): string {
  return word
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[.'’\u200c\u200d]|(?<=\p{L})-(?=\p{L})/gu, '')
}

/** The entries of a word list, which has commas between them. */
export function entriesOf(list: string): string[] {
  return list.split(',').map((entry) => keyOf(entry.trim()))
}

/** The names of a table's lists, with their type kept. */
export function listsOf<Name extends string>(table: Record<Name, string>): [Name, string][] {
  const lists: [Name, string][] = []
  for (const name in table) lists.push([name, table[name]])
  return lists
}

export type Phrasebook<Meaning> = Map<string, Meaning>

/** A phrase in several lists gets the meanings of them all. */
export function phrasebook<Meaning extends object>(
  lists: [list: string, meaning: Meaning][],
): Phrasebook<Meaning> {
  const book: Phrasebook<Meaning> = new Map()
  for (const [list, meaning] of lists)
    for (const phrase of entriesOf(list)) book.set(phrase, { ...meaning, ...book.get(phrase) })
  return book
}

/** A word, a phrase or a punctuation mark, with the space that came before it. */
export type Token = { text: string; gap: string; key: string }

const LONGEST_PHRASE = 4

function lookUp<Meaning>(book: Phrasebook<Meaning>, key: string): Meaning | undefined {
  return book.get(key) ?? (key.length > 3 ? book.get(key.replace(/s$/, '')) : undefined)
}

/** Joins the words of each known phrase into one token, longest first, and adds its meaning. */
export function recognise<Meaning extends object>(
  tokens: Token[],
  book: Phrasebook<Partial<Meaning>>,
): (Token & Partial<Meaning>)[] {
  const found: (Token & Partial<Meaning>)[] = []
  for (let start = 0; start < tokens.length;) {
    let words = tokens.slice(start, start + LONGEST_PHRASE)
    const key = (): string => words.map((word) => word.key).join(' ')
    while (words.length > 1 && !lookUp(book, key())) words = words.slice(0, -1)
    const meaning: Partial<Meaning> = lookUp(book, key()) ?? {}
    found.push({ text: textOf(words), gap: words[0]?.gap ?? '', key: key(), ...meaning })
    start += words.length
  }
  return found
}

export function textOf(tokens: Token[]): string {
  return tokens
    .map(({ gap, text }) => gap + text)
    .join('')
    .trim()
}

/** How many tokens in a row, from the first, pass the test. */
export function leading<T>(tokens: T[], test: (token: T, index: number) => unknown): number {
  const end = tokens.findIndex((token, index) => !test(token, index))
  return end === -1 ? tokens.length : end
}

/** The tokens without those at either end that pass the tests. */
export function trimmed<T>(tokens: T[], atStart: (token: T) => unknown, atEnd = atStart): T[] {
  return tokens.slice(leading(tokens, atStart), tokens.findLastIndex((token) => !atEnd(token)) + 1)
}
