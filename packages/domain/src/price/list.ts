import { BASIS_POINTS, type Paise } from '../money.ts'
import type { ChoiceFacts } from './piece.ts'
import type { SizeLimits, TypedSize } from './size.ts'

export const priceLimits = {
  rates: 1000,
  labelLength: 60,
  sideMm: 100_000,
  sets: 1000,
  copies: 6,
} as const

export const pricingUnits = ['piece', 'sqft'] as const
export type PricingUnit = (typeof pricingUnits)[number]

/** A choice adds its delta to each piece or square foot, or with `perJob`, once to the job. */
export type DraftChoice = ChoiceFacts & { label: string; priceDelta: Paise; perJob?: boolean }
export type DraftGroup = { name: string; choices: DraftChoice[] }
export type Choice = DraftChoice & { id: string }
export type OptionGroup = { id: string; name: string; choices: Choice[] }

export type QtyTier = { qty: number; multiplier: number }

/** One cell of a rate card. `choices` has a label by group name, for the same groups in every cell. */
export type Rate = { choices: Record<string, string>; qty: number; total: Paise }

/** A price list whose groups and choices need no ids yet: one being typed, or a starter. */
export type DraftPriceList = SizeLimits & {
  /** What the base price and the deltas are for. A piece, unless it says otherwise. */
  pricedBy?: PricingUnit
  basePrice: Paise
  minQty: number
  /** The least that a job's printing costs, before its charges per job. */
  minCharge?: Paise
  optionGroups: DraftGroup[]
  qtyTiers: QtyTier[]
  /** Unless empty, it replaces the base price, the minimums, the tiers and its own groups' deltas. */
  rateCard?: Rate[]
}

/** The part of a listing that decides what it costs. */
export type PriceList = Omit<DraftPriceList, 'optionGroups'> & { optionGroups: OptionGroup[] }

/** Choice id by group id. */
export type Options = Record<string, string>

/** What a customer asks of one list. Only a list priced per square foot takes a size. */
export type JobChoice = { options: Options; qty: number; size?: TypedSize | null }

export type Chosen = { group: OptionGroup; choice: Choice }
export type Quote = { qty: number; total: Paise }

type Carded = Pick<DraftPriceList, 'rateCard'>

export function hasRateCard<List extends Carded>(list: List): list is List & { rateCard: Rate[] } {
  return Boolean(list.rateCard?.length)
}

/** Whether the rate card prices this group, whose deltas then count for nothing. */
export function isOnRateCard({ rateCard }: Carded, { name }: { name: string }): boolean {
  return Object.hasOwn(rateCard?.[0]?.choices ?? {}, name)
}

export function multiplierBasisPoints(multiplier: number): number {
  return Math.round(multiplier * BASIS_POINTS)
}

/** The multiplier of the largest tier at or below the quantity, or 1 below the first. */
export function tierMultiplier(tiers: readonly QtyTier[], qty: number): number {
  const reached = tiers.filter((tier) => tier.qty <= qty).sort((a, b) => b.qty - a.qty)
  return reached[0]?.multiplier ?? 1
}

/** The quantities worth showing, least first: a rate card's own, or the minimum and each tier above it. */
export function notableQuantities(
  list: Pick<DraftPriceList, 'minQty' | 'qtyTiers' | 'rateCard'>,
): number[] {
  const quantities = hasRateCard(list)
    ? list.rateCard.map((rate) => rate.qty)
    : [list.minQty, ...list.qtyTiers.map((tier) => tier.qty).filter((qty) => qty > list.minQty)]
  return [...new Set(quantities)].sort((a, b) => a - b)
}

/** The choices that options name, or null unless they name exactly one in each group. */
export function resolveOptions(groups: readonly OptionGroup[], options: Options): Chosen[] | null {
  const chosen = groups.flatMap((group) => {
    const choice = group.choices.find(({ id }) => id === options[group.id])
    return choice ? [{ group, choice }] : []
  })
  const complete = chosen.length === groups.length && Object.keys(options).length === groups.length
  return complete ? chosen : null
}
