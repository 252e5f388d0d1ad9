import { mix } from '../colour/ink.ts'
import { borders } from '../ornament/borders.ts'
import { sprig } from '../ornament/figures.ts'
import { at, between, type Box, box, clamp } from '../scene/geometry.ts'
import { circle, d, rule } from '../scene/paths.ts'
import { fill, type Item, type Path, place, stroke } from '../scene/scene.ts'
import type { Canvas, Direction } from './direction.ts'
import { headroom, stacked } from './zones.ts'

function niche({ x, y, w, h }: Box): Path {
  return d`M${x} ${y + h}V${y + w / 2}a${w / 2} ${w / 2} 0 0 1 ${w} 0V${y + h}Z`
}

/** Branches and a low sun about a round-headed niche that stands on the area's lower edge. */
function stillLife({ tones: { base, main, band, accent }, u }: Canvas, area: Box): Item[] {
  const { x, y, w, h } = area
  const floor = y + h
  const wall = base.isDark || main.isDark ? main : band
  return [
    fill(circle(x + w * 0.08, y + w * 0.3, w * 0.3), accent.ground),
    stroke(niche(box(x + w * 0.07, y - w * 0.07, w, h + w * 0.07)), base.trim, 0.25 * u),
    fill(niche(area), wall.ground),
    place(
      at(x + w * 0.06, floor, Math.min(h * 0.62, w), -22),
      ...sprig(base.heading, mix(accent.ground, wall.ground, 0.4), 9),
    ),
    place(
      at(x + w * 0.8, floor, Math.min(h * 0.5, w * 0.8), 4),
      ...sprig(band.ground, accent.ground, 7),
    ),
  ]
}

export const editorialSerif: Direction = {
  moods: ['elegant', 'minimal', 'classic'],
  ground: 'paper',
  fonts: ['editorial', 'oldStyle', 'flared'],
  border: borders.ticks,
  emblem: 'ring',
  nameScale: 1.08,
  divider: 'none',
  plate: 'block',
  list: 'ruled',
  letterhead: 'left',
  stage(canvas) {
    const { w, h, u, m, all, wide, rich, tones, footMm } = canvas
    const { base } = tones
    const tall = rich * (wide ? 80 * u : clamp(headroom(canvas) * 0.5, 20 * u, 95 * u))
    const span = Math.min(tall / (wide ? 1.9 : 1.4), 56 * u)
    const shelf = m + tall
    const figure = wide
      ? box(w - span - m - 2 * u, h - tall, span, tall + all.y + all.h - h)
      : box(w - span * 1.12 - m, m, span, tall)
    const area = wide
      ? between(m, m, figure.x - span * 0.5, h - m)
      : between(m, shelf + 5 * u, w - m, h - m)
    const zones = stacked(canvas, area, base, 'left')
    const rules = [
      footMm ? rule(m, zones.foot.box.y - 3 * u, area.w) : '',
      wide ? '' : rule(m, shelf, w - 2 * m),
    ].join('')
    const wall = base.isDark || tones.main.isDark ? tones.main : tones.band
    return {
      ...zones,
      emblem: {
        disc: { x: figure.x + span / 2, y: figure.y + span * 0.52, r: span * 0.34 },
        tone: wall,
        bare: true,
      },
      art: () => [
        ...stillLife(canvas, figure),
        ...(rules ? [stroke(rules, base.heading, 0.22 * u)] : []),
      ],
    }
  },
}
