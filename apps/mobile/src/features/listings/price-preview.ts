import {
  BASIS_POINTS,
  chargesForEveryPiece,
  type DraftPriceList,
  lineTotal,
  multiplierBasisPoints,
  notableQuantities,
  type Paise,
  type Quote,
} from '@printmarket/domain'
import { typedBasePrice, typedDelta, type TypedListing, typedQty, typedTier } from './listing-form'

type PreviewChoice = { label: string; priceDelta: Paise }
export type PreviewList = Omit<DraftPriceList, 'optionGroups'> & {
  optionGroups: { name: string; choices: PreviewChoice[] }[]
}

/**
 * The price list as far as it has been typed. Unfinished rows are left out, so that the table
 * stays up while one is being added. Null when there is no price to show.
 */
export function readPriceList(typed: TypedListing): PreviewList | null {
  const basePrice = typedBasePrice.safeParse(typed.basePrice).data
  const minQty = typedQty.safeParse(typed.minQty).data
  if (basePrice === undefined || minQty === undefined) return null

  const optionGroups = typed.optionGroups
    .map(({ name, choices }) => ({
      name,
      choices: choices.flatMap(({ label, priceDelta: text }) => {
        const priceDelta = typedDelta.safeParse(text).data
        return priceDelta === undefined || !label.trim() ? [] : [{ label, priceDelta }]
      }),
    }))
    .filter((group) => group.choices.length > 0)
  const qtyTiers = typed.qtyTiers.flatMap((tier) => typedTier.safeParse(tier).data ?? [])
  const list = { basePrice, minQty, optionGroups, qtyTiers }
  return chargesForEveryPiece(list) ? list : null
}

/** Choice label by group name. A group that is not named stands at its first choice. */
export type Picks = Record<string, string>

export function pickedIn(
  group: PreviewList['optionGroups'][number],
  picks: Picks,
): PreviewChoice | undefined {
  return group.choices.find(({ label }) => label === picks[group.name]) ?? group.choices[0]
}

/** `each` is rounded for show. Only the total is charged. */
export function priceRows(list: PreviewList, picks: Picks): (Quote & { each: Paise })[] {
  const choices = list.optionGroups.flatMap((group) => pickedIn(group, picks) ?? [])
  return [...new Set(notableQuantities(list))].map((qty) => {
    const total = lineTotal(list, choices, qty)
    return { qty, total, each: Math.round(total / qty) }
  })
}

/** A multiplier as a shop says it: 0.8 is 20 off, and 1.1 is 10 more. Null where it changes nothing. */
export function percentChange(typed: string): { way: 'off' | 'more'; percent: number } | null {
  const multiplier = typedTier.shape.multiplier.safeParse(typed).data ?? 1
  const change = multiplierBasisPoints(multiplier) - BASIS_POINTS
  return change === 0 ? null : { way: change < 0 ? 'off' : 'more', percent: Math.abs(change) / 100 }
}
