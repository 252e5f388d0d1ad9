import {
  between,
  cornersOf,
  type Disc,
  MM_PER_PT,
  polar,
  at,
  box,
  transformed,
} from '../scene/geometry.ts'
import { type Item, place } from '../scene/scene.ts'
import { isLatin } from '../type/coverage.ts'
import { outlines, shapeLine } from '../type/shape-line.ts'
import type { Style } from './paragraph.ts'

const WIDEST_DEGREES = 150

/**
 * Text round the top or the bottom of a circle, just inside it and upright. Undefined if it is too
 * long, or in a script whose letters join and so cannot be turned one by one.
 */
export function arcText(
  source: string,
  style: Omit<Style, 'align'>,
  disc: Disc,
  side: 'top' | 'bottom',
): Item[] | undefined {
  const { voice, size, ink } = style
  const line = shapeLine(source, voice)
  const sign = side === 'top' ? 1 : -1
  const baseline = disc.r - (side === 'top' ? line.ascent : line.descent) * size
  const degreesPerEm = (size * 180) / Math.PI / (baseline + sign * size * 0.3)
  if (!isLatin(source) || line.width * degreesPerEm > WIDEST_DEGREES) return undefined

  return line.glyphs.map((placed) => {
    const { left, right, top, bottom } = placed.glyph
    const middle = placed.x + (left + right) / 2
    const degrees = sign * (middle - line.width / 2) * degreesPerEm
    const [dx, dy] = polar(sign * baseline, degrees)
    const matrix = at(disc.x + dx, disc.y + dy, 1, degrees)
    const upright = box(
      ((left - right) * size) / 2,
      -top * size,
      (right - left) * size,
      (top - bottom) * size,
    )
    const corners = cornersOf(upright).map((corner) => transformed(corner, matrix))
    const [xs, ys] = [corners.map(([x]) => x), corners.map(([, y]) => y)]
    return {
      kind: 'text',
      source,
      box: between(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)),
      sizePt: size / MM_PER_PT,
      ink,
      items: [
        place(matrix, ...outlines({ ...line, glyphs: [placed] }, -middle * size, 0, size, ink)),
      ],
    }
  })
}
