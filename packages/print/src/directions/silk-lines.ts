import { mix } from '../colour/ink.ts'
import type { Tone } from '../colour/scheme.ts'
import { borders } from '../ornament/borders.ts'
import { between, type Matrix, type Point, times, transformed } from '../scene/geometry.ts'
import { d } from '../scene/paths.ts'
import { type Item, stroke } from '../scene/scene.ts'
import type { Direction } from './direction.ts'
import { headroom, stacked } from './zones.ts'

const THREADS = 26

/** A twisting ribbon of fine lines. It runs along the unit square, which `frame` lays on the page. */
function ribbon(frame: Matrix, tone: Tone, width: number): Item[] {
  const point = (along: number, across: number): Point => transformed([along, across], frame)
  return times(2 * THREADS, (index) => {
    const t = (index % THREADS) / (THREADS - 1)
    const isBehind = index < THREADS
    const path = isBehind
      ? d`M${point(-0.1, 0.7 - 0.75 * t)}C${point(0.3, 1.1 - 0.5 * t)} ${point(0.6, -0.5 + 0.9 * t)} ${point(1.1, 0.05 + 0.6 * t)}`
      : d`M${point(-0.1, 0.02 + 0.3 * t)}C${point(0.35, -0.3 + 1.3 * t)} ${point(0.55, 1.45 - 1.1 * t)} ${point(1.1, 0.9 - 0.85 * t)}`
    const ink = isBehind
      ? mix(tone.tint, tone.secondTrim, 0.4 + 0.6 * t)
      : mix(tone.trim, tone.secondTrim, t * 0.8)
    return stroke(path, ink, width)
  })
}

export const silkLines: Direction = {
  moods: ['modern', 'minimal', 'elegant'],
  ground: 'deep',
  fonts: ['spaced', 'grotesque', 'geometric'],
  border: borders.guilloche,
  emblem: 'ring',
  nameScale: 0.85,
  divider: 'bar',
  plate: 'pill',
  list: 'ruled',
  letterhead: 'left',
  stage(canvas) {
    const {
      w,
      h,
      u,
      m,
      wide,
      rich,
      tones: { base },
    } = canvas
    const depth = rich * (wide ? 52 * u : headroom(canvas) * 0.38)
    const area = wide
      ? between(m, m, w - depth - 4 * u, h - m)
      : between(m, depth + 2 * u, w - m, h - m)
    const frame: Matrix = wide ? [0, h, -depth, 0, w, 0] : [w, 0, 0, depth, 0, 0]
    return {
      ...stacked(canvas, area, base, 'left'),
      art: () => ribbon(frame, base, (wide ? 0.34 : 0.24) * u),
    }
  },
}
