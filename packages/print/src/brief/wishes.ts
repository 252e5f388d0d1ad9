import type { Brief, QrKind, Words } from './brief.ts'
import type { Trade } from './lexicon/trade.ts'
import { isGlue, type Term } from './terms.ts'

const unique = <T>(items: T[]): T[] => [...new Set(items)]

/** "no red" and "red nahi chahiye" wish for nothing. */
function isRefused(run: Term[], index: number): boolean {
  const before = run
    .slice(0, index)
    .findLast((term) => term.not ?? (term.key === 'but' || (!isGlue(term) && !term.request)))
  return Boolean(before?.not) || /^(?:nahi|nahin|mat|नहीं)$/.test(run[index + 1]?.key ?? '')
}

function qrKind(run: Term[], words: Words): QrKind {
  const says = (pattern: RegExp): boolean => run.some(({ key }) => pattern.test(key))
  if (says(/^(?:web)?site$/) && words.site) return 'site'
  if (says(/^contact$/)) return 'contact'
  if (words.upiId) return 'upi'
  return words.site ? 'site' : 'contact'
}

/** The colours, mood and QR code that the instructions ask for. */
export function wishesIn(talk: Term[][], words: Words): Pick<Brief, 'colours' | 'mood' | 'qr'> {
  const wanted = talk.map((run) => run.filter((_, index) => !isRefused(run, index)))
  const mood = wanted.flat().find((term) => term.mood)?.mood
  const qr = wanted.find((run) => run.some((term) => term.qr))
  return {
    colours: unique(wanted.flat().flatMap((term) => term.colour ?? [])),
    ...(mood && { mood }),
    ...(qr && { qr: qrKind(qr, words) }),
  }
}

/** The trade leads the motifs, and the occasion the colours and moods. */
export function suiting(trade?: Trade, occasion?: Trade): Brief['suits'] {
  const both = [occasion, trade].filter((entry) => entry !== undefined)
  return {
    motifs: unique(both.toReversed().flatMap(({ motifs }) => motifs)),
    colours: unique(both.flatMap(({ colours }) => colours)),
    moods: unique(both.flatMap(({ moods }) => moods)),
  }
}
