import { borders, frieze } from '../ornament/borders.ts'
import { at, between, box, times } from '../scene/geometry.ts'
import { circle } from '../scene/paths.ts'
import { fill, type Path, place } from '../scene/scene.ts'
import type { Direction } from './direction.ts'
import { footer, overFooter } from './zones.ts'

/** Dots that swell toward the origin, in the unit square to its lower left. */
function halftone(count: number): Path {
  const dots = times(count * count, (index) => {
    const row = Math.floor(index / count)
    const [x, y] = [((index % count) + (row % 2) / 2 - 1) / count, (row - 1) / count]
    const r = (1 - Math.hypot(x, y)) / count / 1.8
    return r > 0.002 ? circle(-x, y, r) : ''
  })
  return dots.join('')
}

const HALFTONE = halftone(20)

export const boldType: Direction = {
  moods: ['bold', 'modern'],
  ground: 'accent',
  fonts: ['condensed', 'heavy'],
  border: borders.slashes,
  emblem: 'disc',
  nameScale: 1.5,
  divider: 'plate',
  plate: 'slant',
  list: 'chips',
  letterhead: 'solid',
  stage(canvas) {
    const { w, h, u, m, all, wide, rich, tones, bodyMm } = canvas
    const { base, band } = tones
    const inked = base.isDark ? base : { ...base, trim: band.ground }
    const foot = footer(canvas, band, 'left')
    const stripe = 3 * u * rich
    const floor = Math.min(foot.top - stripe - 5 * u, h - m)
    const r = (wide ? Math.min(21 * u, (floor - m) / 2) : (bodyMm ? 11 : 19) * u) * rich
    const area = wide
      ? between(m, m, w - m - 2 * r - 4 * u, floor)
      : between(m, m + 2 * r + (bodyMm ? 0 : 4 * u), w - m, floor)
    const disc = { x: w - m - r, y: wide ? (m + floor) / 2 : m + r - 2 * u, r }
    return {
      ...overFooter(canvas, area, base, 'left', foot),
      emblem: { disc, tone: inked },
      art: () => [
        place(at(w, 0, (wide ? 105 : 85) * u * rich), fill(HALFTONE, base.tint)),
        ...foot.art(
          frieze(borders.slashes, box(all.x, foot.top - stripe * 0.95, all.w, stripe), inked),
        ),
      ],
    }
  },
}
