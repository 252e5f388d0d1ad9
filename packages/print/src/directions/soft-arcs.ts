import type { Ink } from '../colour/ink.ts'
import { borders } from '../ornament/borders.ts'
import { between } from '../scene/geometry.ts'
import { circle } from '../scene/paths.ts'
import { fill, type Item, stroke } from '../scene/scene.ts'
import type { Direction } from './direction.ts'
import { footer, overFooter, stacked } from './zones.ts'

function disc(x: number, y: number, r: number, ink: Ink): Item {
  return fill(circle(x, y, r), ink)
}

export const softArcs: Direction = {
  moods: ['modern', 'playful', 'minimal'],
  ground: 'paper',
  fonts: ['geometric', 'rounded', 'editorial'],
  border: borders.ripples,
  emblem: 'disc',
  nameScale: 0.95,
  divider: 'none',
  plate: 'pill',
  list: 'chips',
  letterhead: 'left',
  stage(canvas) {
    const { w, h, u, m, wide, rich, tones, bodyMm, footMm } = canvas
    const { base, main, band, accent } = tones
    const k = u * rich
    if (wide) {
      return {
        ...stacked(canvas, between(m, m, w - 66 * k, h - m), base, 'left'),
        emblem: { disc: { x: w - 27 * k, y: h - 38 * k, r: 17 * k }, tone: main },
        art: () => [
          disc(w - 20 * k, h - 20 * k, 78 * k, base.tint),
          disc(w - 12 * k, 6 * k, 34 * k, accent.ground),
          disc(w - 6 * k, h - 26 * k, 54 * k, main.ground),
          stroke(circle(w - 6 * k, h - 26 * k, 59 * k), main.ground, 0.4 * u),
          disc(w + 2 * k, h + 6 * k, 23 * k, band.ground),
          disc(w - 55 * k, 13 * k, 3.4 * k, band.ground),
        ],
      }
    }
    const foot = footer(canvas, band, 'centre')
    const s = k * (bodyMm ? 0.72 : 1.15) * Math.min(1.35, h / w / 1.41)
    const hill = 2.2 * w
    const crest = foot.top - 5 * u
    return {
      ...overFooter(
        canvas,
        between(m, 54 * s, w - m, Math.min(crest - 8 * u, h - m)),
        base,
        'left',
        foot,
      ),
      emblem: { disc: { x: w - 31 * s, y: 24 * s, r: 15 * s }, tone: main },
      art: () => [
        disc(w - 30 * s, 0, 76 * s, base.tint),
        disc(w - 72 * s, -4 * s, 30 * s, accent.ground),
        disc(w - 22 * s, 8 * s, 43 * s, main.ground),
        stroke(circle(w - 22 * s, 8 * s, 47 * s), main.ground, 0.3 * u),
        disc(w + 2 * s, 44 * s, 10 * s, band.ground),
        disc(w - 80 * s, 34 * s, 2.6 * s, main.ground),
        disc(w * 0.2, crest - 2.5 * u + hill, hill, accent.ground),
        disc(w * 0.55, crest + hill + (footMm ? 0 : u), hill, band.ground),
        ...foot.art(),
      ],
    }
  },
}
