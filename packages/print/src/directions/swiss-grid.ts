import type { Ink } from '../colour/ink.ts'
import { borders } from '../ornament/borders.ts'
import { at, between, box, inset, times } from '../scene/geometry.ts'
import { circle, rect, rule } from '../scene/paths.ts'
import { fill, type Item, type Path, place, stroke } from '../scene/scene.ts'
import type { Canvas, Direction } from './direction.ts'
import { headroom, stacked } from './zones.ts'

const SQUARE = rect(box(-0.502, -0.502, 1.004, 1.004))
const QUARTER = 'M-.5 .5V-.5A1 1 0 0 1 .5 .5Z'
const FIGURES: Path[] = [
  QUARTER,
  circle(0, 0, 0.34),
  'M-.5 0A.5 .5 0 0 1 .5 0ZM-.5 .5A.5 .5 0 0 1 .5 .5Z',
  'M-.5 .5A1 1 0 0 1 .5 -.5A1 1 0 0 1 -.5 .5Z',
  times(4, (index) => rect(box(-0.5, index * 0.25 - 0.5, 1, 0.125))).join(''),
  QUARTER,
  'M-.5 .5L.5 -.5V.5Z',
]

/** Tiles from the column and row before the first, so that they run on into the bleed. */
function tiles({ tones }: Canvas, columns: number, rows: number): Item[] {
  const { deep, main, accent, light } = tones
  const pairs: [Ink, Ink][] = [
    [deep.ground, accent.ground],
    [main.ground, light.ground],
    [light.ground, main.ground],
    [accent.ground, deep.ground],
    [main.ground, deep.ground],
  ]
  return times(columns * rows, (index) => {
    const [x, y] = [index % columns, Math.floor(index / columns)]
    const [ground, ink] = pairs[(x + 2 * y) % pairs.length] ?? [deep.ground, accent.ground]
    const shape = FIGURES[(3 * x + 2 * y) % FIGURES.length] ?? QUARTER
    return place(at(x + 0.5, y + 0.5, 1, 90 * (x + y * 3)), fill(SQUARE, ground), fill(shape, ink))
  })
}

export const swissGrid: Direction = {
  moods: ['modern', 'minimal', 'bold'],
  ground: 'white',
  fonts: ['grotesque', 'geometric'],
  border: borders.halfMoons,
  emblem: 'disc',
  nameScale: 1.05,
  divider: 'none',
  plate: 'block',
  list: 'ruled',
  letterhead: 'left',
  stage(canvas) {
    const { w, h, u, m, wide, rich, tones, footMm } = canvas
    const side = wide ? h / Math.round(4 / rich) : w / Math.round(5 / rich)
    const [columns, rows] = wide
      ? [2, Math.round(h / side)]
      : [Math.round(w / side), Math.max(1, Math.round((0.48 * headroom(canvas) * rich) / side))]
    const left = w - columns * side
    const area = wide
      ? between(m, m, left - 6 * u, h - m)
      : between(m, rows * side + 6 * u, w - m, h - m)
    const zones = stacked(canvas, area, tones.base, 'left')
    // The emblem takes the place of a square of tiles.
    const r = (Math.min(2, rows) * side) / 2
    const [x, y] = wide ? [w - r, side + r] : [w - side - r, rows * side - r]
    const plinth = between(x - r, y - r, wide ? w + r : x + r, y + r)
    return {
      ...zones,
      emblem: { disc: { x, y, r: r * 0.8 }, tone: tones.deep, bare: true },
      art: () => [
        place(
          wide ? at(left, -side, side) : at(-side, -side, side),
          ...tiles(canvas, columns + 2, rows + (wide ? 2 : 1)),
        ),
        fill(rect(inset(plinth, -0.002 * side)), tones.accent.ground),
        fill(circle(x, y, r), tones.deep.ground),
        ...(footMm
          ? [stroke(rule(m, zones.foot.box.y - 3 * u, area.w), tones.base.heading, 0.3 * u)]
          : []),
      ],
    }
  },
}
