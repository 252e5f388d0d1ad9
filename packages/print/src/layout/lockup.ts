import { clamp, descending } from '../scene/geometry.ts'
import { isLatin, opticalScale } from '../type/coverage.ts'
import { type Block, column, fits, row } from './block.ts'
import { emblemBlock } from './emblem.ts'
import type { Kit, Setting } from './kit.ts'
import { nameplate } from './nameplate.ts'
import { SMALLEST_MM } from './paragraph.ts'
import { briefPitch } from './pitch.ts'

/** The largest that the name and the emblem should be. Without `emblemMm` there is no emblem. */
export type LockupSizes = {
  nameMm: number
  emblemMm?: number
  /** The emblem goes without its frame, and only above the name. */
  bare?: boolean
  /** How much the name's size matters against the emblem and the details. It is usually 1. */
  nameWeight?: number
}

/** `merit` is 1 when the name is as large as was wanted and has its emblem above it. */
export type Lockup = { block: Block; nameMm: number; merit: number }

type Arrangement = 'above' | 'beside' | 'alone'
const MERIT: Record<Arrangement, number> = { above: 1, beside: 0.9, alone: 0.68 }

/** The lockup with its name at no more than `most`, and its emblem growing into any spare height. */
function arrange(
  kit: Kit,
  outer: Setting,
  height: number,
  sizes: LockupSizes,
  how: Arrangement,
  most: number,
): Lockup {
  const { width, tone, align } = outer
  const size = Math.max(SMALLEST_MM, clamp(most * 0.27, outer.size * 0.92, outer.size * 1.35))
  const setting = { ...outer, size }
  const isPhoto = kit.picture?.role === 'photo'
  const largest = (sizes.emblemMm ?? 0) * kit.scale('logo') * (isPhoto && how === 'above' ? 2 : 1)
  const least =
    largest *
    clamp((0.7 * most) / sizes.nameMm, 0.52, 0.66) *
    (isPhoto && how === 'above' ? 0.85 : 1)
  const weight = (sizes.nameWeight ?? 1) * Math.max(1, kit.scale('business')) ** 3
  const pitch = briefPitch(kit, setting, clamp((most * 0.48) / size, 1, 1.3))
  const finish = (head: Block, nameMm: number): Lockup => ({
    block: column([head, pitch], size * 1.05, align),
    nameMm,
    merit:
      (isPhoto && how === 'beside' ? 0.5 : MERIT[how]) ** (1 / weight ** 2) *
      (nameMm / sizes.nameMm) ** weight,
  })

  if (how === 'beside') {
    const emblem = emblemBlock(
      kit,
      tone,
      Math.min(least * 1.3, height),
      width * (align === 'centre' ? 0.2 : 0.3),
    )
    const between = width - 2 * (emblem.w + size * 1.6)
    // A centred name stays centred between two emblems, as on a signboard.
    if (align === 'centre' && !kit.picture) {
      const plate = nameplate(kit, { ...setting, width: between }, most)
      return finish(row([emblem, plate, emblem], size * 1.6), plate.nameMm)
    }
    const side = align === 'right' ? 'right' : 'left'
    const plate = nameplate(
      kit,
      { ...setting, width: width - emblem.w - size * 1.2, align: side },
      most,
    )
    return finish(
      row(side === 'right' ? [plate, emblem] : [emblem, plate], size * 1.2),
      plate.nameMm,
    )
  }
  const plate = nameplate(kit, setting, most)
  const gap = Math.min(least * 0.24, size * 1.8)
  const spare = height * 0.94 - finish(plate, 0).block.h - gap
  const emblem =
    how === 'above' && emblemBlock(kit, tone, clamp(spare, least, largest), width, sizes.bare)
  return finish(column([emblem, plate], gap, align), plate.nameMm)
}

export function best<T extends { merit: number }>(options: (T | undefined)[]): T | undefined {
  return options.reduce(
    (one, other) => (other && other.merit > (one?.merit ?? -1) ? other : one),
    undefined,
  )
}

/** Emblem and name, arranged to be as large as the room allows. A customer's picture always stays. */
export function fitLockup(
  kit: Kit,
  setting: Setting,
  height: number,
  usual: LockupSizes,
): Lockup | undefined {
  if (height < SMALLEST_MM || setting.width < 3 * SMALLEST_MM) return undefined
  const hasEmblem = Boolean(
    usual.emblemMm && (kit.picture ?? kit.motif ?? kit.direction.emblem === 'initials'),
  )
  const ways: Arrangement[] = hasEmblem ? ['above'] : []
  if (
    hasEmblem &&
    !usual.bare &&
    setting.width > (setting.align === 'centre' && !kit.picture ? 2.3 : 1.7) * height
  )
    ways.push('beside')
  if (!hasEmblem || !kit.picture) ways.push('alone')

  // A direction sets its name small only because its Latin capitals are wide.
  const name = kit.words.business ?? ''
  const scale = Math.max(kit.direction.nameScale, isLatin(name) ? 0 : 0.9) * opticalScale(name)
  const sizes = { ...usual, nameMm: usual.nameMm * scale * kit.scale('business') }
  // A name that is no larger than the details would not lead.
  const smallest = setting.size * 1.3
  const largestThatFits = (how: Arrangement): Lockup | undefined => {
    for (const most of descending(Math.max(sizes.nameMm, smallest), smallest, 0.92)) {
      const lockup = arrange(kit, setting, height, sizes, how, most)
      if (fits(lockup.block, { w: setting.width, h: height })) return lockup
    }
    return undefined
  }
  return best(ways.map(largestThatFits))
}
