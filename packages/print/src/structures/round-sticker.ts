import { BLEED_MM, SAFE_MM } from '@printmarket/domain'
import { arcText } from '../layout/arc-text.ts'
import { column, drawIn } from '../layout/block.ts'
import { contactsBlock } from '../layout/contacts.ts'
import {
  CONTACTS,
  type Field,
  fieldsIn,
  IDENTITY,
  type Kit,
  only,
  PERSON,
  PITCH,
} from '../layout/kit.ts'
import { best, fitLockup } from '../layout/lockup.ts'
import { spacedVoice } from '../layout/nameplate.ts'
import { SMALLEST_MM } from '../layout/paragraph.ts'
import { qrBlock } from '../layout/qr.ts'
import { wreath } from '../ornament/borders.ts'
import { around, at, cornersOf, descending, type Disc, inset } from '../scene/geometry.ts'
import { circle, rect } from '../scene/paths.ts'
import { fill, type Item, place } from '../scene/scene.ts'

/** Worth their room even if the name must be small. */
const ESSENTIAL: Field[] = ['business', 'trade', 'phones']

type Middle = { items: Item[]; merit: number }

function isWhole(items: Item[], text?: string): boolean {
  return items.filter((item) => item.kind === 'text' && item.source === text).length < 2
}

/** The words stacked in a disc, as large as they can be with every corner inside it. */
function stackedIn(kit: Kit, disc: Disc, size: number): Middle | undefined {
  const { r } = disc
  const code = kit.qr && qrBlock(kit.qr.payload, r * 0.85)
  const isCrowded = fieldsIn(kit.words).some((field) => !ESSENTIAL.includes(field))
  const isInside = (item: Item): boolean =>
    !('box' in item) ||
    cornersOf(item.box).every(([x, y]) => Math.hypot(x - disc.x, y - disc.y) <= r)
  const tries = [1.94, 1.76, 1.55].map((across) => {
    const setting = { width: r * across, tone: kit.tones.base, align: 'centre', size } as const
    const details = contactsBlock(only(kit, [...PERSON, ...CONTACTS]), setting, {
      phoneScale: 1,
      dense: true,
    })
    const foot = column([code, details], size * 0.5, 'centre')
    for (const height of descending(r * 1.8, r * 0.6, 0.9)) {
      const sizes = { nameMm: Math.max(r * 0.46, size * 2), emblemMm: r * 0.56, bare: true }
      const lead = fitLockup(
        only(kit, [...IDENTITY, ...PITCH]),
        setting,
        height - (foot.h && foot.h + size * 0.7),
        sizes,
      )
      if (
        !lead ||
        (isCrowded && !code && lead.nameMm < size * 1.8 * Math.min(1, kit.direction.nameScale))
      )
        return undefined
      const items = drawIn(column([lead.block, foot], size * 0.7, 'centre'), around(disc), 'centre')
      if (
        items.every(isInside) &&
        isWhole(items, kit.words.site) &&
        isWhole(items, kit.words.email)
      )
        return { items, merit: lead.merit }
    }
    return undefined
  })
  return best(tries)
}

/** The trade round the top and the phone round the bottom, as on a seal, with the rest inside them. */
function withArcs(kit: Kit, disc: Disc, size: number): Item[] | undefined {
  const { trade, phones = [] } = kit.words
  const { base } = kit.tones
  const style = { voice: spacedVoice(kit.fonts), size, ink: base.emphasis }
  const top = trade ? arcText(trade, style, disc, 'top') : undefined
  const [phone, ...more] = phones
  const bottom =
    top && phone && more.length === 0
      ? arcText(phone, { ...style, ink: base.text }, disc, 'bottom')
      : undefined
  if (!top || !bottom) return undefined
  const rest = only(
    kit,
    fieldsIn(kit.words).filter((field) => field !== 'trade' && field !== 'phones'),
  )
  const middle = stackedIn(rest, { ...disc, r: disc.r - size * 1.45 }, size)
  return middle && [...middle.items, ...top, ...bottom]
}

/** A seal: the direction's border runs round a rim, which lies in the margin that text must avoid. */
export function roundSticker(kit: Kit, diameter: number): Item[] | undefined {
  const r = diameter / 2
  const rim = kit.tones.opposite
  const field = r - Math.max(SAFE_MM - 0.8, r * (0.19 + 0.03 * kit.ornament))
  const outer = r - Math.max(0.8, r * 0.045)
  const clear = { x: r, y: r, r: Math.min(r - SAFE_MM - 0.2, field * 0.91) }
  const size = Math.max(SMALLEST_MM, 1.6 + clear.r * 0.04)
  const words = withArcs(kit, clear, size) ?? stackedIn(kit, clear, size)?.items
  return (
    words && [
      fill(rect(inset(around({ x: r, y: r, r }), -BLEED_MM)), rim.ground),
      place(at(r, r, outer), ...wreath(kit.direction.border, (field * 1.02) / outer, rim)),
      fill(circle(r, r, field), kit.tones.base.ground),
      ...words,
    ]
  )
}
