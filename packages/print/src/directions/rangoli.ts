import { borders } from '../ornament/borders.ts'
import { rangoli as figure } from '../ornament/figures.ts'
import { at, between } from '../scene/geometry.ts'
import { place, repeat } from '../scene/scene.ts'
import type { Direction } from './direction.ts'
import { OTHER_FAITHS } from './occasions.ts'
import { footer, headroom, overFooter, stacked } from './zones.ts'

export const rangoli: Direction = {
  moods: ['festive', 'traditional', 'elegant'],
  unsuitedTo: OTHER_FAITHS,
  ground: 'deep',
  fonts: ['ceremonial', 'editorial', 'painted'],
  border: borders.lotus,
  emblem: 'ring',
  nameScale: 1,
  divider: 'diamond',
  plate: 'ribbon',
  list: 'bullets',
  letterhead: 'centre',
  stage(canvas) {
    const { w, h, u, m, wide, rich, tones } = canvas
    const { base } = tones
    if (wide) {
      const r = 50 * u * Math.min(rich, 1.1)
      const x = w - r * 0.3 - 7 * u
      return {
        ...stacked(
          canvas,
          between(m, m, x - r - 3 * u, h - m),
          base,
          canvas.handheld ? 'left' : 'centre',
        ),
        emblem: { disc: { x, y: h / 2, r: r * 0.29 }, tone: base, bare: true },
        art: () => [place(at(x, h / 2, r), ...figure(base))],
      }
    }
    const foot = footer(canvas, tones.opposite, 'centre')
    const r = Math.min(headroom(canvas) * 0.4, 52 * u) * rich
    const y = Math.max(r * 0.3 + 6 * u, headroom(canvas) * 0.52 * rich - r)
    const small = 15 * u * rich
    const floor = Math.min(foot.top - 6 * u, h - m)
    return {
      ...overFooter(
        canvas,
        between(small + u, y + r + 4 * u, w - small - u, floor),
        base,
        'centre',
        foot,
      ),
      emblem: { disc: { x: w / 2, y, r: r * 0.29 }, tone: base, bare: true },
      art: () => [
        repeat(
          [at(w / 2, y, r), at(-u, foot.top, small), at(w + u, foot.top, small)],
          ...figure(base),
        ),
        ...foot.art(),
      ],
    }
  },
}
