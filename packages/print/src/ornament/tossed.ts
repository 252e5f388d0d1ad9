import type { Ink } from '../colour/ink.ts'
import { at, type Box, type Matrix, times } from '../scene/geometry.ts'
import { circle, sparkle } from '../scene/paths.ts'
import { fill, type Item, repeat } from '../scene/scene.ts'

/** A unit figure tossed over an area like wrapping paper, with confetti between. */
export function tossed(
  figure: Item,
  { w, h }: Pick<Box, 'w' | 'h'>,
  step: number,
  confetti: Ink,
): Item[] {
  const columns = Math.ceil(w / step) + 2
  const scatter = (dx: number, dy: number, scale: number): Matrix[] =>
    times(columns * Math.ceil(h / step / 0.62 + 2), (index) => {
      const row = Math.floor(index / columns)
      const x = (index % columns) - 1 + (row % 2) / 2 + dx
      return at(x * step, (row - 0.6 + dy) * step * 0.62, step * scale, row % 2 ? 16 : -16)
    })
  return [
    repeat(scatter(0, 0, 0.25), figure),
    repeat(scatter(0.5, 0, 0.085), fill(sparkle(0, 0, 1), confetti)),
    repeat(scatter(0.27, 0.5, 0.022), fill(circle(0, 0, 1), confetti)),
  ]
}
