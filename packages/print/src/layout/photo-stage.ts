import type { Align, Canvas, Stage } from '../directions/direction.ts'
import { above, footer, headroom, overFooter } from '../directions/zones.ts'
import { type Border, frieze } from '../ornament/borders.ts'
import { between, box } from '../scene/geometry.ts'
import { rect, rule } from '../scene/paths.ts'
import { stroke } from '../scene/scene.ts'
import { photoIn } from './emblem.ts'
import type { PictureFacts } from './kit.ts'

/** An upright face headed by the customer's photo from edge to edge, and fringed with the border. */
export function photoStage(
  border: Border,
  photo: PictureFacts,
  align: Align,
): (canvas: Canvas) => Stage {
  return (canvas) => {
    const { w, h, u, m, all, rich, tones } = canvas
    const foot = footer(canvas, tones.band, align)
    const depth = headroom(canvas) * 0.58 * rich
    const head = above(canvas, depth)
    const area = between(m, depth + 8 * u, w - m, Math.min(foot.top - 6 * u, h - m))
    return {
      ...overFooter(canvas, area, tones.base, align, foot),
      art: () => [
        photoIn(head, photo, rect(head)),
        stroke(rule(all.x, depth, all.w), tones.base.trim, u),
        frieze(border, box(all.x, depth + u, all.w, 3 * u), tones.base, true),
        ...foot.art(),
      ],
    }
  }
}
