import { mix } from '../colour/ink.ts'
import type { Tone } from '../colour/scheme.ts'
import { borders } from '../ornament/borders.ts'
import { at, between, type Box, inset, type Point, times } from '../scene/geometry.ts'
import { d, diamond, rect, star } from '../scene/paths.ts'
import { fill, type Item, type Path, repeat, stroke } from '../scene/scene.ts'
import type { Direction } from './direction.ts'
import { stacked } from './zones.ts'

/** The star and cross of a pierced stone screen. */
function lattice(area: Box, centre: number, cell: number, tone: Tone): Item {
  const columns = 2 * Math.ceil(area.w / cell / 2) + 1
  const places = times(columns * (Math.ceil(area.h / cell) + 1), (index) =>
    at(
      centre + ((index % columns) - (columns - 1) / 2) * cell,
      area.y + Math.floor(index / columns) * cell,
      cell,
    ),
  )
  const line = mix(tone.ground, tone.trim, 0.72)
  return repeat(
    places,
    stroke(star(8, 0.5, 0.383), line, 0.032),
    fill(star(8, 0.24, 0.13) + diamond(0.5, 0.5, 0.07), line),
  )
}

/** Where the cusps of a half arch meet, as shares of its half width and of its rise. */
const CUSPS: Point[] = [
  [1, 1],
  [0.84, 0.64],
  [0.58, 0.37],
  [0.26, 0.21],
]

/** One half of a cusped arch along +y, with its point at the origin, as [across, along] pairs. */
function cuspedHead(
  half: number,
  rise: number,
  map: (across: number, along: number) => Point,
): Path {
  const point = (side: number, [across, along]: Point): Point =>
    map(side * across * half, along * rise)
  const radius = Math.hypot(half * 0.26, rise * 0.3) * 0.66
  const lobe = (side: number) => (cusp: Point) => d`A${radius} ${radius} 0 0 1 ${point(side, cusp)}`
  const ogee = (side: number, from: Point, to: Point, end: Point): Path =>
    d`C${point(side, from)} ${point(side, to)} ${point(side, end)}`
  return [
    d`L${point(-1, [1, 1])}`,
    ...CUSPS.slice(1).map(lobe(-1)),
    ogee(-1, [0.22, 0.06], [0.06, 0.13], [0, 0]),
    ogee(1, [0.06, 0.13], [0.22, 0.06], [0.26, 0.21]),
    ...CUSPS.slice(0, -1).toReversed().map(lobe(1)),
  ].join('')
}

function archway({ x, y, w, h }: Box, rise: number): Path {
  const head = cuspedHead(w / 2, rise, (across, along) => [x + w / 2 + across, y + along])
  return `${d`M${x} ${y + h}`}${head}${d`V${y + h}Z`}`
}

/** A panel with an arch at each end. */
function cartouche({ x, y, w, h }: Box, rise: number): Path {
  const right = cuspedHead(h / 2, rise, (across, along) => [x + w - along, y + h / 2 + across])
  const left = cuspedHead(h / 2, rise, (across, along) => [x + along, y + h / 2 - across])
  return `${d`M${x + rise} ${y}`}${right}${left}Z`
}

export const jaaliWindow: Direction = {
  moods: ['traditional', 'elegant', 'festive'],
  ground: 'paper',
  fonts: ['ceremonial', 'engraved', 'oldStyle'],
  border: borders.arcade,
  emblem: 'ring',
  nameScale: 0.88,
  divider: 'diamond',
  plate: 'ticket',
  list: 'bullets',
  letterhead: 'centre',
  stage(canvas) {
    const { w, h, u, all, wide, rich, tones } = canvas
    const { base, band } = tones
    const edge = 8.5 * u * rich
    const opening = wide
      ? between(edge * 0.7, edge * 0.85, w - edge * 0.7, h - edge * 0.85)
      : between(edge, edge, w - edge, h - edge * 0.8)
    const rise = (wide ? 26 : 32) * u * rich
    const outline = (margin: number): Path =>
      (wide ? cartouche : archway)(inset(opening, margin * (wide ? 1.2 : 1), margin), rise)
    const area = wide
      ? inset(opening, rise * 0.95, 6 * u)
      : between(edge + 7 * u, edge + rise * 0.68, w - edge - 7 * u, h - edge - 6 * u)
    return {
      ...stacked(canvas, area, base, 'centre'),
      art: () => [
        fill(rect(all), band.ground),
        lattice(all, w / 2, (wide ? 14 : 9) * u, band),
        stroke(outline(0), band.ground, 4.4 * u),
        stroke(outline(0), band.trim, 1.8 * u),
        fill(outline(0), base.ground),
        stroke(outline(1.8 * u), base.trim, 0.28 * u),
      ],
    }
  },
}
