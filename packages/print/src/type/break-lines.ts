import type { Voice } from './font-pairs.ts'
import { remembered } from './remembered.ts'
import { shapeLine } from './shape-line.ts'

/** Words, with a number kept beside the next, so that a phone or a PIN code stays whole. */
function wordsOf(text: string): string[] {
  return text.split(/(?<= )(?<!(?:^|[ +])\d{2,5} (?=\d{3,5}\b))(?![-–&·|] )/)
}

function fillLines(words: string[], voice: Voice, widthEm: number): string[] {
  const lines: string[] = []
  let line = ''
  for (const word of words) {
    if (line && shapeLine((line + word).trim(), voice).width > widthEm) {
      lines.push(line.trim())
      line = ''
    }
    line += word
  }
  return [...lines, line.trim()]
}

export function widestEm(lines: string[], voice: Voice): number {
  return Math.max(...lines.map((line) => shapeLine(line, voice).width))
}

/** The narrowest setting in at most `count` lines, which is also the most even. */
function evenOut(words: string[], voice: Voice, count: number, start: string[]): string[] {
  let best = start
  for (;;) {
    const width = widestEm(best, voice)
    const tighter = fillLines(words, voice, width - 0.01)
    if (tighter.length > count || widestEm(tighter, voice) >= width) return best
    best = tighter
  }
}

/** The most even setting of a name in at most one, two, three and four lines. */
export const nameBreaks = remembered((name, voice) =>
  [1, 2, 3, 4].map((count) => evenOut(wordsOf(name), voice, count, [name])),
)

/** As few even lines as the width allows. An address too long for one breaks at its punctuation. */
export function breakToWidth(text: string, voice: Voice, widthEm: number): string[] {
  if (shapeLine(text, voice).width <= widthEm) return [text]
  const words = wordsOf(text).flatMap((word) =>
    shapeLine(word.trim(), voice).width > widthEm ? word.split(/(?=[@.])|(?<=[/,_ -])/) : [word],
  )
  const lines = fillLines(words, voice, widthEm)
  const byPhrase = fillLines(text.split(/(?<=, )/), voice, widthEm)
  const readsBetter = byPhrase.length <= lines.length && widestEm(byPhrase, voice) <= widthEm
  return readsBetter ? byPhrase : evenOut(words, voice, lines.length, lines)
}

const graphemes = new Intl.Segmenter()

/** Running text, with each line filled in turn. A word too long for a line breaks between its letters. */
export function breakRunningText(text: string, voice: Voice, widthEm: number): string[] {
  if (shapeLine(text, voice).width <= widthEm) return [text]
  const words = wordsOf(text).flatMap((word) =>
    shapeLine(word.trim(), voice).width > widthEm
      ? Array.from(graphemes.segment(word), ({ segment }) => segment)
      : [word],
  )
  return fillLines(words, voice, widthEm)
}
