import { column, drawIn } from '../layout/block.ts'
import { compose, frameOf } from '../layout/compose.ts'
import { contactsBlock } from '../layout/contacts.ts'
import { CONTACTS, IDENTITY, type Kit, only, PERSON, PITCH } from '../layout/kit.ts'
import { best, fitLockup } from '../layout/lockup.ts'
import { SMALLEST_MM } from '../layout/paragraph.ts'
import { qrBlock } from '../layout/qr.ts'
import { wreath } from '../ornament/borders.ts'
import { at, box, cornersOf, descending } from '../scene/geometry.ts'
import { circle, rect, roundRect } from '../scene/paths.ts'
import { fill, type Item, place, stroke } from '../scene/scene.ts'
import { BLEED_MM, reverseTone, SAFE_MM, sceneOf, type Structure } from './structure.ts'

/** The words of a round sticker, as large as they can be with every corner within `clear` of its middle. */
function wordsInCircle(kit: Kit, middle: number, clear: number): Item[] | undefined {
  const size = Math.max(SMALLEST_MM, clear * 0.125)
  const code = kit.qr && qrBlock(kit.qr.payload, clear * 0.8)
  const isInside = (item: Item): boolean =>
    !('box' in item) ||
    cornersOf(item.box).every(([x, y]) => Math.hypot(x - middle, y - middle) <= clear)
  const tries = [1.94, 1.76, 1.55, 1.3].map((across) => {
    const setting = { width: clear * across, tone: kit.tones.base, align: 'centre', size } as const
    const details = contactsBlock(only(kit, [...PERSON, ...CONTACTS]), setting, {
      phoneScale: 1,
      dense: true,
    })
    const foot = column([code, details], size * 0.5, 'centre')
    for (const height of descending(clear * 1.8, clear * 0.9, 0.92)) {
      const sizes = { nameMm: clear * 0.4, emblemMm: clear * 0.62 }
      const lead = fitLockup(
        only(kit, [...IDENTITY, ...PITCH]),
        setting,
        height - (foot.h && foot.h + size * 0.7),
        sizes,
      )
      if (!lead) return undefined
      const items = drawIn(
        column([lead.block, foot], size * 0.7, 'centre'),
        box(middle, middle, 0, 0),
        'centre',
      )
      if (items.every(isInside)) return { items, merit: lead.merit }
    }
    return undefined
  })
  return best(tries)?.items
}

/** A seal: the direction's border runs round a rim, which lies in the margin that text must avoid. */
function roundFace(kit: Kit, diameter: number): Item[] | undefined {
  const r = diameter / 2
  const rim = reverseTone(kit)
  const field = r - Math.max(SAFE_MM - 0.5, r * (0.21 + 0.03 * kit.ornament))
  const outer = r - Math.max(1, r * 0.045)
  const words = wordsInCircle(kit, r, Math.min(r - SAFE_MM, field * 0.93))
  return (
    words && [
      fill(
        rect(box(-BLEED_MM, -BLEED_MM, diameter + 2 * BLEED_MM, diameter + 2 * BLEED_MM)),
        rim.ground,
      ),
      place(at(r, r, outer), ...wreath(kit.direction.border, (field * 1.02) / outer, rim)),
      fill(circle(r, r, field), kit.tones.base.ground),
      stroke(circle(r, r, field * 0.97), kit.tones.base.tint, r * 0.01),
      ...words,
    ]
  )
}

export const sticker: Structure = {
  spare: [
    'goods',
    'dates',
    'title',
    'person',
    'gstin',
    'email',
    'address',
    'tagline',
    'offer',
    'site',
    'upiId',
    'trade',
    'phones',
    'qr',
  ],
  build(kit, { productId, size: { widthMm, heightMm } }) {
    const frame = frameOf(widthMm, heightMm, BLEED_MM, SAFE_MM)
    const isRound = productId === 'sticker' && widthMm === heightMm
    const unit = Math.sqrt(widthMm * heightMm) / 100
    const items = isRound
      ? roundFace(kit, widthMm)
      : compose(kit, frame, {
          lead: [...IDENTITY, ...PITCH],
          foot: [...PERSON, ...CONTACTS],
          nameMm: 12.5 * unit,
          emblemMm: 24 * unit,
          textMm: [3.9 * unit, 3 * unit],
          contacts: { phoneScale: 1, qrEm: 7, dense: true },
        })
    const scene = sceneOf(frame, items)
    const cut = isRound ? circle(widthMm / 2, widthMm / 2, widthMm / 2) : roundRect(frame.trim, 3)
    return [scene && { ...scene, cut }]
  },
}
