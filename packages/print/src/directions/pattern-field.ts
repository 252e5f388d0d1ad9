import { borders } from '../ornament/borders.ts'
import { tossed } from '../ornament/tossed.ts'
import { between, inset } from '../scene/geometry.ts'
import { circle, rect, roundRect } from '../scene/paths.ts'
import { fill, stroke } from '../scene/scene.ts'
import type { Direction } from './direction.ts'
import { stacked } from './zones.ts'

export const patternField: Direction = {
  moods: ['playful', 'modern', 'festive'],
  ground: 'paper',
  fonts: ['rounded', 'script', 'oldStyle'],
  border: borders.confetti,
  emblem: 'rosette',
  nameScale: 1,
  divider: 'none',
  plate: 'pill',
  list: 'chips',
  letterhead: 'left',
  stage(canvas) {
    const { w, h, u, wide, rich, tones, bodyMm } = canvas
    const { base } = tones
    const wrapper = base.isDark ? tones.band : tones.main
    const edge = 8 * u * rich
    const r = (wide ? 17 : bodyMm ? 13 : 19) * u * rich
    const crown = bodyMm ? 22 * u * rich : h * 0.24 * rich
    const label = wide
      ? between(52 * u * rich, edge * 0.8, w - edge * 0.8, h - edge * 0.8)
      : between(edge, crown, w - edge, h - (bodyMm ? edge : crown * 0.6))
    const disc = wide ? { x: label.x - r * 0.3, y: h / 2, r } : { x: w / 2, y: label.y, r }
    const inside = inset(label, 6 * u)
    const area = wide
      ? between(disc.x + r + 5 * u, inside.y, inside.x + inside.w, inside.y + inside.h)
      : between(inside.x, disc.y + r + 4 * u, inside.x + inside.w, inside.y + inside.h)
    return {
      ...stacked(canvas, area, base, wide ? 'left' : 'centre'),
      emblem: { disc, tone: base },
      art: () => [
        fill(rect(canvas.all), wrapper.ground),
        ...tossed(canvas.mark(wrapper), canvas.all, (wide ? 26 : 17) * u, wrapper.secondTrim),
        stroke(roundRect(label, 5 * u), wrapper.ground, 3 * u),
        fill(roundRect(label, 5 * u), base.ground),
        fill(circle(disc.x, disc.y, r * 1.14), base.ground),
      ],
    }
  },
}
