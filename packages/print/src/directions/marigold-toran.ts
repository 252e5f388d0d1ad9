import { inkOf } from '../colour/ink.ts'
import { borders } from '../ornament/borders.ts'
import { LEAF, marigold } from '../ornament/figures.ts'
import { at, between, type Point, times } from '../scene/geometry.ts'
import { rule, sparkle } from '../scene/paths.ts'
import { fill, type Item, repeat, stroke } from '../scene/scene.ts'
import type { Canvas, Direction } from './direction.ts'
import { OTHER_FAITHS } from './occasions.ts'
import { footer, overFooter } from './zones.ts'

// Marigolds and mango leaves keep their own colours in every palette.
const ORANGE = marigold(inkOf('#f5821f'), inkOf('#d3500f'))
const YELLOW = marigold(inkOf('#ffc928'), inkOf('#f0920f'))
const MANGO_LEAF = [fill(LEAF, inkOf('#5a9e3a')), stroke('M0 0V-.8', inkOf('#24632a'), 0.035)]
const BELL =
  'M-.12 0H.12V.2C.55 .3 .45 .95 .8 1.3H.2A.2 .2 0 0 1 -.2 1.3H-.8C-.45 .95 -.55 .3 -.12 .2Z'

/** Swags across the head of a doorway, and strings that hang down its sides, each ending in a bell. */
function toran({ w, h, wide, tones }: Canvas, bloom: number, sag: number): Item[] {
  const swags = Math.round(w / bloom / 14)
  const span = w / swags
  const perSwag = 2 * Math.round(span / bloom / 2.9)
  const flowers = times(swags * perSwag + 3, (index): Point => {
    const along = (index - 1) / perSwag
    return [along * span, bloom * 0.6 + sag * Math.abs(Math.sin(Math.PI * along))]
  })
  const strings = [2.2, 5].flatMap((inward, index) => {
    const count = Math.round((h * (wide ? 0.42 : 0.3) * (index ? 0.6 : 1)) / bloom / 1.7)
    return [inward * bloom, w - inward * bloom].map((x) =>
      times(count, (n): Point => [x, n * bloom * 1.7]),
    )
  })
  const blooms = (parity: number): Point[] =>
    [flowers, ...strings].flatMap((points) =>
      points.filter((_, n) => Math.floor(n / 2) % 2 === parity),
    )
  const leaves = times(swags * 5 + 1, (index) =>
    at((index * span) / 5, -bloom, index % 5 ? sag + bloom * 0.6 : sag + bloom * 2.6, 180),
  )
  const bells = strings
    .flatMap((points) => points.slice(-1))
    .map(([x, y]) => at(x, y + bloom * 0.8, bloom * 1.25))
  return [
    repeat(leaves, ...MANGO_LEAF),
    repeat(bells, fill(BELL, tones.base.trim)),
    ...[ORANGE, YELLOW].map((flower, parity) =>
      repeat(
        blooms(parity).map(([x, y], n) => at(x, y, bloom, n * 25)),
        ...flower,
      ),
    ),
  ]
}

export const marigoldToran: Direction = {
  moods: ['festive', 'traditional'],
  unsuitedTo: OTHER_FAITHS,
  ground: 'main',
  needsDark: true,
  fonts: ['painted', 'ceremonial', 'script'],
  border: borders.garland,
  emblem: 'ring',
  nameScale: 1.05,
  divider: 'diamond',
  plate: 'ribbon',
  list: 'chips',
  letterhead: 'centre',
  stage(canvas) {
    const { w, h, u, m, all, wide, rich, tones } = canvas
    const foot = footer(canvas, tones.band, 'centre')
    const bloom = (wide ? 3 : 2.3) * u * rich
    const sag = bloom * 3.2
    const side = bloom * 7
    const area = between(side, sag + bloom * 2 + 3 * u, w - side, Math.min(foot.top - 5 * u, h - m))
    const glints = [0.45, 0.62, 0.8].flatMap((down, index) =>
      [bloom * (index % 2 ? 4.6 : 2.8), w - bloom * (index % 2 ? 4.6 : 2.8)].map((x) =>
        sparkle(x, foot.top * (down + 0.14), bloom * (index % 2 ? 0.6 : 0.95)),
      ),
    )
    return {
      ...overFooter(canvas, area, tones.base, 'centre', foot),
      art: () => [
        ...(wide ? [] : [fill(glints.join(''), tones.base.trim)]),
        ...foot.art(stroke(rule(all.x, foot.top, all.w), tones.base.trim, 0.6 * u)),
        ...toran({ ...canvas, h: foot.top }, bloom, sag),
      ],
    }
  },
}
