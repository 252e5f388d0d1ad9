import { BLEED_MM, SAFE_MM, printAreaOf } from '@printmarket/domain'
import { compose } from '../layout/compose.ts'
import { frameOf } from '../layout/frame.ts'
import { CONTACTS, IDENTITY, PERSON } from '../layout/kit.ts'
import { frieze } from '../ornament/borders.ts'
import { at, between, box } from '../scene/geometry.ts'
import { rect, rule } from '../scene/paths.ts'
import { fill, place, stroke } from '../scene/scene.ts'
import { sceneOf, type Structure } from './structure.ts'

/** A front cover, with a cloth-like strip where the hinge or the wire goes. */
export const diary: Structure = {
  omits: ['offer', 'goods'],
  spare: ['qr', 'upiId', 'gstin', 'tagline'],
  build(kit, format) {
    const { widthMm, heightMm } = format.size
    const { bindingMm } = printAreaOf(format)
    const page = frameOf(widthMm, heightMm, BLEED_MM, SAFE_MM)
    const [right, bottom] = [widthMm + BLEED_MM, heightMm + BLEED_MM]
    const frame = {
      trim: between(bindingMm, 0, widthMm, heightMm),
      reach: between(bindingMm - 1, -BLEED_MM, right, bottom),
      safe: between(bindingMm + SAFE_MM, SAFE_MM, widthMm - SAFE_MM, heightMm - SAFE_MM),
    }
    const unit = widthMm / 100
    const cover = compose(kit, frame, {
      lead: [...IDENTITY, 'dates'],
      foot: [...PERSON, ...CONTACTS],
      nameMm: 12.5 * unit,
      emblemMm: 32 * unit,
      textMm: [2.3 * unit, 1.6 * unit],
      contacts: { phoneScale: 1, qrEm: 6, dense: true },
    })
    const { band } = kit.tones
    const strip = box(-BLEED_MM, 0, heightMm + 2 * BLEED_MM, 3.2)
    const spine = [
      fill(rect(between(-BLEED_MM, -BLEED_MM, bindingMm, bottom)), band.ground),
      place(
        at(bindingMm - 2.4, 0, 1, 90),
        frieze(kit.direction.border, strip, band),
        stroke(rule(strip.x, -2.2, strip.w), band.trim, 0.5),
      ),
    ]
    return [sceneOf(page, cover && [...cover, ...spine])]
  },
}
