import { clamp, descending } from '../scene/geometry.ts'
import { type Block, column, fits, row } from './block.ts'
import { emblemBlock } from './emblem.ts'
import type { Kit, Setting } from './kit.ts'
import { nameplate } from './nameplate.ts'
import { SMALLEST_MM } from './paragraph.ts'

/** The largest that the name and the emblem should be. Without `emblemMm` there is no emblem. */
export type LockupSizes = { nameMm: number; emblemMm?: number }

/** `merit` is 1 when the name is as large as was wanted and has its emblem. */
export type Lockup = { block: Block; merit: number }

type Arrangement = 'above' | 'beside' | 'alone'
const MERIT: Record<Arrangement, number> = { above: 1, beside: 0.92, alone: 0.62 }

function arranged(
  kit: Kit,
  setting: Setting,
  height: number,
  sizes: Required<LockupSizes>,
  how: Arrangement,
): Lockup | undefined {
  const { width, tone, align } = setting
  const isPhoto = kit.picture?.role === 'photo'
  const largest = sizes.emblemMm * kit.scale('logo') * (isPhoto ? 2 : 1)
  const smallest = setting.size * 1.3
  for (const most of descending(Math.max(sizes.nameMm, smallest), smallest, 0.92)) {
    const least = largest * clamp((0.62 * most) / sizes.nameMm, 0.4, 0.62)
    const gap = least * (isPhoto ? 0.14 : 0.24)
    const side =
      how === 'beside' && emblemBlock(kit, tone, Math.min(least * 1.5, height), width * 0.3)
    const plateSetting = side
      ? {
          ...setting,
          width: width - side.w - gap,
          align: align === 'right' ? align : ('left' as const),
        }
      : setting
    const plate = nameplate(kit, plateSetting, most)
    const spare = clamp(height * 0.94 - plate.h - gap, least, largest)
    const top = how === 'above' && emblemBlock(kit, tone, spare, width)
    const block = row(
      align === 'right' ? [plate, side] : [side, column([top, plate], gap, align)],
      gap,
    )
    const whole = align === 'right' && top ? column([top, plate], gap, align) : block
    if (fits(whole, { w: width, h: height }))
      return { block: whole, merit: (MERIT[how] * plate.nameMm) / sizes.nameMm }
  }
  return undefined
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
  { nameMm, emblemMm = 0 }: LockupSizes,
): Lockup | undefined {
  if (height < SMALLEST_MM || setting.width < 3 * SMALLEST_MM) return undefined
  const hasEmblem = emblemMm > 0 && (kit.picture ?? kit.motif) !== null
  const ways: Arrangement[] = hasEmblem ? ['above'] : []
  if (hasEmblem && setting.width > 1.7 * height) ways.push('beside')
  if (!hasEmblem || !kit.picture) ways.push('alone')
  const sizes = { nameMm: nameMm * kit.direction.nameScale * kit.scale('business'), emblemMm }
  return best(ways.map((how) => arranged(kit, setting, height, sizes, how)))
}
