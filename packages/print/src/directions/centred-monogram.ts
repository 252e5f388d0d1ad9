import { borders } from '../ornament/borders.ts'
import { flower } from '../ornament/figures.ts'
import { at, box, cornersOf, inset } from '../scene/geometry.ts'
import { notchedRect, rect } from '../scene/paths.ts'
import { fill, repeat, stroke } from '../scene/scene.ts'
import type { Direction } from './direction.ts'
import { stacked } from './zones.ts'

export const centredMonogram: Direction = {
  moods: ['classic', 'elegant', 'minimal'],
  ground: 'paper',
  fonts: ['flared', 'engraved', 'spaced'],
  border: borders.laurel,
  emblem: 'initials',
  nameScale: 0.72,
  divider: 'diamond',
  plate: 'ticket',
  list: 'bullets',
  letterhead: 'centre',
  stage(canvas) {
    const { w, h, u, wide, rich, all, tones } = canvas
    const { base, band } = tones
    const edge = (wide ? 5 : 4.5) * u * rich
    const page = inset(box(0, 0, w, h), edge)
    const bite = 5 * u * rich
    return {
      ...stacked(canvas, inset(page, 9 * u * rich, (wide ? 6 : 9) * u * rich), base, 'centre'),
      art: () => [
        fill(rect(all), band.ground),
        fill(notchedRect(page, bite), base.ground),
        stroke(notchedRect(inset(page, 1.8 * u), bite), base.trim, 0.28 * u),
        repeat(
          cornersOf(inset(page, 0.4 * u)).map((corner) => at(...corner, bite * 0.55)),
          ...flower(band.trim, band.trim),
        ),
      ],
    }
  },
}
