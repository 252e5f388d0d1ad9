import { entriesOf, keyOf, type Token } from './phrases.ts'

const LETTERS = String.raw`[\p{L}\p{M}\p{N}\u200c\u200d₹%#+]+`
/** What stays inside a word: O'Neil, Wi-Fi, 12/4, 1,500, 10:30, B.Com. */
const INSIDE = String.raw`['’/-]|(?<=\d)[.:](?=\d)|(?<=\d),(?=\d{2,3}\b)|(?<=(?<![\p{L}\p{M}\d])\p{L})\.(?=\p{L}{1,4}(?!\p{L}))`
const TOKEN = new RegExp(String.raw`( *)(${LETTERS}(?:(?:${INSIDE})${LETTERS})*(?:/-)?|[^ ])`, 'gu')

const ABBREVIATIONS = new Set(
  entriesOf(`dr, mr, mrs, ms, smt, adv, col, capt, maj, ar, er, prof, pt, prop, no, opp, nr, st, pvt, ltd, rs, ph, mob, mo, tel, est, estd, dist, sr, sec,
    डॉ, डा, पं, प्रो, मो, नं, रु, મો, ડૉ, ਡਾ, డా, ಡಾ, ഡോ`),
)

function isShortened({ text, key }: Token): boolean {
  return ABBREVIATIONS.has(key) || /^(?!है)(?:\p{L}\.)*\p{L}\p{M}{0,2}$/u.test(text)
}

/** Initials are spelt out in Indian scripts, so the second of "ಬಿ.ಎಚ್." has two letters. */
function isLaterInitial({ text }: Token, before?: Token): boolean {
  return Boolean(before?.text.endsWith('.')) && /^(?:\p{Lo}\p{M}{0,2}){2}$/u.test(text)
}

/** Words and punctuation marks. The full stop of an abbreviation or an initial stays with it. */
export function tokenise(text: string): Token[] {
  const tokens: Token[] = []
  for (const [, gap = '', typed = ''] of text.matchAll(TOKEN)) {
    const last = tokens.at(-1)
    if (typed === '.' && !gap && last && (isShortened(last) || isLaterInitial(last, tokens.at(-2))))
      last.text += '.'
    else
      tokens.push({
        text: typed,
        gap: gap || last?.text.endsWith('.') ? ' ' : '',
        key: keyOf(typed) || typed,
      })
  }
  return tokens
}

export function isPunctuation({ text }: Token): boolean {
  return !/[\p{L}\p{N}\p{Co}&₹%+@]/u.test(text)
}
