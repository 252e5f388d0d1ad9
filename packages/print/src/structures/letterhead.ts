import { type Block, column, figure, padded } from '../layout/block.ts'
import { contactsBlock } from '../layout/contacts.ts'
import { CONTACTS, type Kit, only, PERSON } from '../layout/kit.ts'
import { fitLockup } from '../layout/lockup.ts'
import { frieze } from '../ornament/borders.ts'
import { rect, roundRect } from '../scene/paths.ts'
import { fill } from '../scene/scene.ts'

/** The head of a bill: the name, the direction's border, then how to reach the shop. */
export function letterhead(kit: Kit, width: number, size: number): Block | undefined {
  const { direction, tones } = kit
  const isSolid = direction.letterhead === 'solid'
  const align = kit.align(direction.letterhead === 'centre' ? 'centre' : 'left')
  const margin = isSolid ? size * 1.3 : 0
  const setting = {
    width: width - 2 * margin,
    tone: isSolid ? tones.band : tones.base,
    align,
    size,
  }
  const height = size * (kit.words.goods ? 9.5 : 7.5)
  const sizes = { nameMm: size * 3.3, emblemMm: size * 6.4 }
  const name = fitLockup(
    only(kit, ['business', 'trade', 'tagline', 'goods']),
    setting,
    height,
    sizes,
  )?.block
  if (!name) return undefined

  const spanning = column([name, figure(setting.width, 1e-6, () => [])], 0, align)
  const head = padded(spanning, margin, margin * 0.8, (area) =>
    isSolid
      ? [
          fill(
            direction.plate === 'pill' ? roundRect(area, size * 0.6) : rect(area),
            tones.band.ground,
          ),
        ]
      : [],
  )
  const border = figure(width, size * (0.95 + 0.2 * kit.ornament), (area) => [
    frieze(direction.border, area, tones.base, isSolid),
  ])
  const details = { ...setting, width, tone: tones.base, size: size * 0.95 }
  const contacts = contactsBlock(only(kit, [...PERSON, ...CONTACTS]), details, {
    phoneScale: 1,
    dense: true,
  })
  return column(
    [column([head, border], size * (isSolid ? 0.15 : 0.9), align), contacts],
    size * 0.8,
    align,
  )
}
