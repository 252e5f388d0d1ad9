import type { Tone } from '../colour/scheme.ts'
import type { Canvas, Stage } from '../directions/direction.ts'
import { stacked } from '../directions/zones.ts'
import { type Border, frieze, watermark } from '../ornament/borders.ts'
import { at, box, inset } from '../scene/geometry.ts'
import { rect, rule } from '../scene/paths.ts'
import { fill, type Item, place, repeat, stroke } from '../scene/scene.ts'

/** A plain ground with the direction's border along its head and foot, `depth` deep. */
export function borderedGround(
  { w, h, all }: Pick<Canvas, 'w' | 'h' | 'all'>,
  border: Border,
  tone: Tone,
  depth: number,
): Item[] {
  const edge = [
    frieze(border, box(all.x, depth * 0.8, all.w, depth), tone, true),
    stroke(rule(all.x, depth * 0.62, all.w), tone.trim, depth * 0.06),
  ]
  const radius = Math.max(w, h) * 0.36
  return [
    fill(rect(all), tone.ground),
    repeat([at(0, h, radius), at(w, 0, radius, 180)], ...watermark(border, tone)),
    ...edge,
    place([1, 0, 0, -1, 0, h], ...edge),
  ]
}

/** The companion to a direction's own stage, for the back of a piece. */
export function quietStage(border: Border, tone: Tone): (canvas: Canvas) => Stage {
  return (canvas) => {
    const { w, h, u, m, rich } = canvas
    const depth = 4.6 * u * rich
    return {
      ...stacked(
        canvas,
        inset(box(0, 0, w, h), m * (1 + 0.4 * rich ** 2), depth * 1.8 + 6 * u * rich),
        tone,
        'centre',
      ),
      art: () => borderedGround(canvas, border, tone, depth),
    }
  }
}
