import type { Ink } from '../colour/ink.ts'
import type { Align } from '../directions/direction.ts'
import { box, MM_PER_PT } from '../scene/geometry.ts'
import type { Item } from '../scene/scene.ts'
import { breakToWidth, widestEm } from '../type/break-lines.ts'
import { opticalScale } from '../type/coverage.ts'
import type { Voice } from '../type/font-pairs.ts'
import { outlines, shapeLine } from '../type/shape-line.ts'
import { type Block, figure, LEAN } from './block.ts'

export const SMALLEST_MM = 7.01 * MM_PER_PT

export type Style = {
  voice: Voice
  size: number
  ink: Ink
  align: Align
  shadow?: Ink
  /** Whether it is text, rather than outlines, in a PDF. */
  live?: boolean
}

/** Lines already broken, set so that the marks above and below Indian letters never touch. */
export function setLines(source: string, lines: string[], style: Style): Block {
  const { voice, ink, align, shadow } = style
  const size = Math.max(style.size, SMALLEST_MM)
  // Running text keeps one height whatever its letters, so that neighbours share a baseline.
  const [ascent, descent] = voice.leadingEm ? [0, 0] : [0.8, 0.16]
  let [baseline, hang] = [0, 0]
  const placed = lines.map((text, index) => {
    const line = shapeLine(text, voice)
    baseline += index
      ? Math.max(voice.leadingEm ?? 1.3, hang + line.ascent + 0.1)
      : Math.max(ascent, line.ascent)
    hang = line.descent
    return { line, down: baseline * size }
  })
  const w = widestEm(lines, voice) * size
  return figure(w, (baseline + Math.max(descent, hang)) * size, (area) =>
    placed.map(({ line, down }) => {
      const [x, y] = [area.x + (w - line.width * size) * LEAN[align], area.y + down]
      const shade = shadow ? outlines(line, x + size * 0.045, y + size * 0.045, size, shadow) : []
      return {
        kind: 'text',
        source,
        box: box(x, y - line.ascent * size, line.width * size, (line.ascent + line.descent) * size),
        sizePt: size / MM_PER_PT,
        ink,
        items: [...shade, ...outlines(line, x, y, size, ink)],
        ...(style.live && { live: line }),
      }
    }),
  )
}

/** Text wrapped to a width. It shrinks a little before it breaks a word, and never under 7 pt. */
export function paragraph(text: string, style: Style, width: number): Block {
  const longestEm = widestEm(text.split(' '), style.voice)
  const wanted = style.size * opticalScale(text)
  const unbroken = Math.max(wanted * 0.75, (width / longestEm) * 0.999)
  const size = Math.max(SMALLEST_MM, Math.min(wanted, unbroken))
  const lines = breakToWidth(text, style.voice, width / size)
  return setLines(text, lines, {
    ...style,
    size: Math.min(size, width / widestEm(lines, style.voice)),
  })
}

/** The block, with all its text counted as the one string that it was made from. */
export function creditedTo(source: string, block: Block): Block {
  const credited = (item: Item): Item => (item.kind === 'text' ? { ...item, source } : item)
  return { ...block, draw: (x, y) => block.draw(x, y).map(credited) }
}
