import type { Ink } from '../colour/ink.ts'
import { at, type Box, type Matrix, times } from '../scene/geometry.ts'
import { circle, sparkle } from '../scene/paths.ts'
import { fill, type Item, repeat } from '../scene/scene.ts'

/**
 * A unit figure tossed over an area like wrapping paper, with confetti between. The pattern is
 * fixed to the origin, so it runs on from one area to the next.
 */
export function tossed(figure: Item, area: Box, step: number, confetti: Ink): Item[] {
  const first = Math.floor(area.x / step) - 1
  const columns = Math.ceil(area.w / step) + 3
  const scatter = (dx: number, dy: number, scale: number): Matrix[] =>
    times(columns * Math.ceil((area.y + area.h) / step / 0.62 + 1.5), (index) => {
      const row = Math.floor(index / columns)
      const x = first + (index % columns) + (row % 2) / 2 + dx
      return at(x * step, (row - 0.6 + dy) * step * 0.62, step * scale, row % 2 ? 16 : -16)
    }).filter(([, , , , x]) => Math.abs(x - area.x - area.w / 2) < area.w / 2 + 1.5 * step * scale)
  return [
    repeat(scatter(0, 0, 0.25), figure),
    repeat(scatter(0.5, 0, 0.085), fill(sparkle(0, 0, 1), confetti)),
    repeat(scatter(0.27, 0.5, 0.022), fill(circle(0, 0, 1), confetti)),
  ]
}
