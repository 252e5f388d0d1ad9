import { borders } from '../ornament/borders.ts'
import { at, between, polar, times } from '../scene/geometry.ts'
import { polygon, rule, star } from '../scene/paths.ts'
import { fill, place, repeat, stroke } from '../scene/scene.ts'
import type { Direction } from './direction.ts'
import { footer, overFooter } from './zones.ts'

const RAYS = times(20, (index) =>
  polygon([0, 0], polar(1, index * 18 - 4.5), polar(1, index * 18 + 4.5)),
).join('')
const TAIL = 'M0 -.24H1.62L1.42 0L1.62 .24H0Z'

export const sunburstBadge: Direction = {
  moods: ['bold', 'playful', 'classic'],
  ground: 'main',
  fonts: ['slab', 'script', 'condensed'],
  border: borders.pennants,
  emblem: 'rosette',
  nameScale: 1.05,
  shadowed: true,
  divider: 'plate',
  plate: 'ribbon',
  list: 'chips',
  letterhead: 'left',
  stage(canvas) {
    const { w, h, u, m, all, wide, rich, tones, bodyMm } = canvas
    const { base, band } = tones
    const foot = footer(canvas, tones.opposite, 'centre')
    const floor = Math.min(foot.top - 5 * u, h - m)
    const r =
      rich *
      (wide ? Math.min(25 * u, foot.top * 0.31) : (bodyMm ? 0.1 : 0.16) * Math.min(h, 1.7 * w))
    const disc = wide
      ? { x: m + r + 2 * u, y: foot.top / 2 - r * 0.14, r }
      : { x: w / 2, y: m + r + (bodyMm ? 0 : 6 * u), r }
    const area = wide
      ? between(disc.x + r + 7 * u, m, w - m, floor)
      : between(m, disc.y + r + 4 * u, w - m, floor)
    const tails = (wide ? [66, 114] : [0, 180]).map((degrees) =>
      at(disc.x, disc.y, r * (wide ? 0.88 : 1.1), degrees),
    )
    return {
      ...overFooter(canvas, area, base, 'centre', foot),
      emblem: { disc, tone: { ...band, trim: base.trim } },
      art: () => [
        place(at(disc.x, disc.y, 1.5 * Math.max(w, h)), fill(RAYS, base.tint)),
        repeat(
          tails,
          fill(TAIL, base.secondTrim),
          place(at(1.16, 0, 0.13, 90), fill(star(5, 1, 0.45), base.ground)),
        ),
        ...foot.art(stroke(rule(all.x, foot.top, all.w), base.trim, 1.4 * u)),
      ],
    }
  },
}
