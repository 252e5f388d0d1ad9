import { mix } from '../colour/ink.ts'
import { borders, frieze } from '../ornament/borders.ts'
import { between, box, times } from '../scene/geometry.ts'
import { d, rect } from '../scene/paths.ts'
import { fill, type Item, type Path } from '../scene/scene.ts'
import type { Canvas, Direction } from './direction.ts'
import { above, footer, overFooter } from './zones.ts'

/** A striped shop awning, seen from the street, with its shadow on the wall. */
function awning(canvas: Canvas, depth: number): Item[] {
  const { w, u, all, wide, tones } = canvas
  const { base, main, deep, light } = tones
  const stripe = base.isDark ? tones.accent : main.isDark ? main : deep
  const count = wide ? 2 * Math.round(w / u / 26) + 1 : 9
  const step = w / count
  const eave = depth - step / 2 - depth * 0.12
  const flap = (index: number, drop: number): Path =>
    d`M${index * step} ${eave - 0.02 * u}V${depth - step / 2 + drop}a${step / 2} ${step / 2} 0 0 0 ${step} 0V${eave - 0.02 * u}Z`
  const slope = (index: number): Path => {
    const back = (x: number): number => x - (x / w - 0.5) * 18 * u
    return d`M${back(index * step)} ${all.y}H${back((index + 1) * step)}L${(index + 1) * step} ${eave}H${index * step}Z`
  }
  const every = (first: number, shape: (index: number) => Path): Path =>
    times((count + 9) / 2, (n) => shape(2 * n - 4 + first)).join('')
  return [
    fill(
      every(0, (i) => flap(i, 1.6 * u)) + every(1, (i) => flap(i, 1.6 * u)),
      mix(base.ground, deep.ground, 0.2),
    ),
    fill(rect(above(canvas, eave)), light.ground),
    fill(every(0, slope), stripe.ground),
    fill(
      every(1, (i) => flap(i, 0)),
      mix(light.ground, deep.ground, 0.06),
    ),
    fill(
      every(0, (i) => flap(i, 0)),
      mix(stripe.ground, deep.ground, 0.3),
    ),
  ]
}

export const bazaarSignboard: Direction = {
  moods: ['bold', 'traditional', 'playful'],
  ground: 'accent',
  fonts: ['slab', 'painted', 'rounded'],
  border: borders.awning,
  emblem: 'rosette',
  nameScale: 1.15,
  divider: 'plate',
  plate: 'ribbon',
  list: 'bullets',
  letterhead: 'centre',
  shadowed: true,
  stage(canvas) {
    const { w, h, u, m, all, wide, rich, tones } = canvas
    const foot = footer(canvas, tones.band, 'centre')
    const depth = (wide ? 6 + 10 * rich : 8 + 12 * rich) * u
    const area = between(m, depth + 5 * u, w - m, Math.min(foot.top - 5 * u, h - m))
    return {
      ...overFooter(canvas, area, tones.base, 'centre', foot),
      art: () => [
        ...awning(canvas, depth),
        ...foot.art(
          frieze(borders.beads, box(all.x, foot.top + 0.6 * u, all.w, 2.2 * u), tones.band),
        ),
      ],
    }
  },
}
