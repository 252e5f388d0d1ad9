import { borders } from '../ornament/borders.ts'
import { at, between, inset, type Matrix, times } from '../scene/geometry.ts'
import { circle, roundRect, sparkle } from '../scene/paths.ts'
import { fill, type Item, repeat, stroke } from '../scene/scene.ts'
import type { Canvas, Direction } from './direction.ts'
import { stacked } from './zones.ts'

/** The trade's own picture, tossed over the ground like wrapping paper. */
function tossed(canvas: Canvas, step: number): Item[] {
  const {
    w,
    h,
    tones: { base },
  } = canvas
  const columns = Math.ceil(w / step) + 2
  const scatter = (dx: number, dy: number, scale: number): Matrix[] =>
    times(columns * Math.ceil(h / step / 0.62 + 2), (index) => {
      const row = Math.floor(index / columns)
      const x = (index % columns) - 1 + (row % 2) / 2 + dx
      return at(x * step, (row - 0.6 + dy) * step * 0.62, step * scale, row % 2 ? 16 : -16)
    })
  return [
    repeat(scatter(0, 0, 0.25), canvas.mark(base)),
    repeat(scatter(0.5, 0, 0.085), fill(sparkle(0, 0, 1), base.secondTrim)),
    repeat(scatter(0.27, 0.5, 0.022), fill(circle(0, 0, 1), base.secondTrim)),
  ]
}

export const patternField: Direction = {
  moods: ['playful', 'modern', 'festive'],
  ground: 'main',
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
    const inner = tones.base.isDark ? tones.light : tones.band
    const edge = 8 * u * rich
    const r = (wide ? 17 : 13) * u * rich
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
      ...stacked(canvas, area, inner, wide ? 'left' : 'centre'),
      emblem: { disc, tone: inner },
      art: () => [
        ...tossed(canvas, (wide ? 26 : 17) * u),
        stroke(roundRect(label, 5 * u), tones.base.ground, 3 * u),
        fill(roundRect(label, 5 * u), inner.ground),
        fill(circle(disc.x, disc.y, r * 1.14), inner.ground),
      ],
    }
  },
}
