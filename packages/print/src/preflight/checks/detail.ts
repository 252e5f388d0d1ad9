import { times } from '../../scene/geometry.ts'
import type { Word } from '../../uploads/upload.ts'
import { type Check, floorTo, quote } from './check.ts'

const [LEAST_TEXT_PT, LEAST_LINE_PT] = [5, 0.25]
/** A shop may print more of a booklet than its cover, so this many pages are searched for fonts. */
const PAGES_SEARCHED = 64
const FONTS_NAMED = 3

export const fontMissing: Check = ({ upload, adjustments }) => {
  const missingOn = (pages: number[]): string[] =>
    pages.flatMap((number) => upload.missingFonts(number))
  const printed = missingOn(adjustments.pages)
  const missing =
    printed.length > 0
      ? printed
      : missingOn(times(Math.min(upload.pages, PAGES_SEARCHED), (index) => index + 1))
  if (missing.length === 0) return undefined
  const names = new Set(
    missing.map((name) =>
      name
        .replace(/^[A-Z]{6}\+|\p{C}/gu, '')
        .slice(0, 40)
        .toWellFormed(),
    ),
  )
  const fonts = [...names].slice(0, FONTS_NAMED).join(', ') + (names.size > FONTS_NAMED ? '…' : '')
  return printed.length > 0
    ? { severity: 'warning', facts: { fonts, context: 'printed' } }
    : { severity: 'note', facts: { fonts, context: 'elsewhere' } }
}

/** Dots and marks such as ® are meant to be small. */
function isSmall({ text, sizePt }: Word): boolean {
  return floorTo(sizePt, 1) < LEAST_TEXT_PT && /[^\p{P}\p{S}]/u.test(text)
}

export const smallText: Check = ({ sides }) => {
  const words = sides.flatMap((side) => side.words)
  const first = words.find(isSmall)
  if (!first) return undefined
  const facts = {
    text: quote(words, isSmall),
    pt: floorTo(first.sizePt, 1),
    neededPt: LEAST_TEXT_PT,
  }
  return { severity: 'warning', facts }
}

export const thinLine: Check = ({ sides }) => {
  const pt = floorTo(Math.min(...sides.map(({ thinnestLinePt }) => thinnestLinePt)), 2)
  return pt < LEAST_LINE_PT
    ? { severity: 'warning', facts: { pt, neededPt: LEAST_LINE_PT } }
    : undefined
}
