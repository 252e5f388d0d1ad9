import { borders } from '../ornament/borders.ts'
import { at, box, inset, polar, times } from '../scene/geometry.ts'
import { circle, d, diamond, rect } from '../scene/paths.ts'
import { fill, type Item, place, repeat, stroke } from '../scene/scene.ts'
import type { Canvas, Direction } from './direction.ts'
import { stacked } from './zones.ts'

/** Art deco: two frames that cross, with a fan in each corner. */
function frame({ w, h, u, tones: { base } }: Canvas, edge: number, fan: number): Item[] {
  const page = box(0, 0, w, h)
  const step = 1.7 * u
  const ribs = times(
    7,
    (index) => d`M${polar(0.3, 90 + index * 15)}L${polar(index % 2 ? 0.74 : 1, 90 + index * 15)}`,
  )
  const corner = [
    stroke(`${ribs.join('')}M.74 0A.74 .74 0 0 1 0 .74`, base.trim, (0.26 * u) / fan),
    fill('M0 0H.22A.22 .22 0 0 1 0 .22Z', base.trim),
  ]
  const [near, right, bottom] = [edge + step, w - edge - step, h - edge - step]
  return [
    stroke(rect(inset(page, edge, near)) + rect(inset(page, near, edge)), base.trim, 0.3 * u),
    repeat(
      [
        at(near, near, fan),
        at(right, near, fan, 90),
        at(right, bottom, fan, 180),
        at(near, bottom, fan, 270),
      ],
      ...corner,
    ),
    repeat(
      [at(w / 2, edge + step / 2, u), at(w / 2, bottom + step / 2, u)],
      fill(diamond(0, 0, 5, 2.6), base.ground),
      stroke(diamond(0, 0, 5, 2.6), base.trim, 0.3),
      fill(diamond(0, 0, 2.4, 1.2), base.trim),
    ),
  ]
}

export const darkFoil: Direction = {
  moods: ['elegant', 'classic'],
  ground: 'deep',
  fonts: ['engraved', 'spaced', 'flared'],
  border: borders.rays,
  emblem: 'ring',
  nameScale: 0.76,
  divider: 'diamond',
  plate: 'ticket',
  list: 'ruled',
  letterhead: 'solid',
  stage(canvas) {
    const {
      w,
      h,
      u,
      wide,
      rich,
      tones: { base },
    } = canvas
    const edge = (wide ? 5.5 : 4.5) * u
    const fan = (wide ? 13 : 11) * u * rich
    const area = inset(box(0, 0, w, h), edge + fan + u, edge + (wide ? 6.5 : 10 * rich) * u)
    const gilded = base.isDark ? { ...base, heading: base.emphasis } : base
    const rings = times(22, (index) => circle(0, 0, (index + 3) * 5.5))
    return {
      ...stacked(canvas, area, gilded, 'centre'),
      art: () => [
        place(at(w / 2, h * 0.3, u), stroke(rings.join(''), base.tint, 0.35)),
        ...frame(canvas, edge, fan),
      ],
    }
  },
}
