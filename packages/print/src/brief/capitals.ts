import { entriesOf, keyOf } from './phrases.ts'
import { signs } from './vocabulary/signs.ts'

const CALENDAR = new Set(entriesOf(`${signs.month}, ${signs.day}`))
const SMALL = new Set(entriesOf('and, of, the, for, to, in, at, on, by, n, ka, ki, ke, da, di, se'))
const INITIALISMS = new Set(
  entriesOf(
    'ac, ro, ca, ceo, cto, llp, lic, ngo, ias, iit, jee, neet, cbse, icse, ielts, mbbs, bams, mba, llb, fca, ent, atm, sbi, midc, gidc, sco, abc, led, emi, upsc, apmc, hsr, lkg, ukg',
  ),
)
const NOT_INITIALS = new Set(entriesOf('dr, mr, mrs, smt, pvt, ltd, st, rd, nr, pt, sr, rs'))

function capitalised(word: string, index: number): string {
  const key = keyOf(word)
  const isInitials = /^[b-df-hj-np-tv-xz]{2,5}$/.test(key) || /^(?:[a-z]\.)+[a-z]$/.test(word)
  if (INITIALISMS.has(key) || (isInitials && !NOT_INITIALS.has(key))) return word.toUpperCase()
  if (index > 0 && SMALL.has(key)) return word
  return word.replace(/(?<=^|[.-])\p{Ll}/gu, (letter) => letter.toUpperCase())
}

/** Capitals for a name typed without any. A word that has one already, like "iFix", is left alone. */
export function nameCase(text: string): string {
  return text.replace(/[\p{L}\d][\p{L}\p{M}\d.'’-]*/gu, (word: string, index: number) =>
    word === word.toLowerCase() && !/m\/$/i.test(text.slice(0, index))
      ? capitalised(word, index)
      : word,
  )
}

export function datesCase(text: string): string {
  return sentenceCase(
    text
      .replace(/^on /i, '')
      .replace(/\b[a-z]+/g, (word) => (CALENDAR.has(word) ? sentenceCase(word) : word)),
  )
}

export function sentenceCase(text: string): string {
  return text.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase())
}
