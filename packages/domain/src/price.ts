import { BASIS_POINTS, type Paise, scaleAmount, sum } from './money.ts'

export type SizeMm = { widthMm: number; heightMm: number }

/** What a choice says about the printed piece. Weight and artwork follow from these. */
export type ChoiceFacts = { size?: SizeMm; gsm?: number; sides?: 1 | 2; sheets?: number }

export type Choice = ChoiceFacts & { id: string; label: string; priceDelta: Paise }
export type OptionGroup = { id: string; name: string; choices: Choice[] }
export type QtyTier = { qty: number; multiplier: number }

/** The part of a listing that decides what it costs. */
export type PriceList = {
  basePrice: Paise
  minQty: number
  optionGroups: OptionGroup[]
  qtyTiers: QtyTier[]
}

/** A price list whose groups and choices need no ids yet: one being typed, or a starter. */
export type DraftPriceList = Omit<PriceList, 'optionGroups'> & {
  optionGroups: { choices: { priceDelta: Paise }[] }[]
}

/** Choice id by group id. */
export type Options = Record<string, string>

export type Chosen = { group: OptionGroup; choice: Choice }
export type Quote = { qty: number; total: Paise }

export function multiplierBasisPoints(multiplier: number): number {
  return Math.round(multiplier * BASIS_POINTS)
}

/** The multiplier of the largest tier at or below the quantity, or 1 below the first. */
export function tierMultiplier(tiers: readonly QtyTier[], qty: number): number {
  const reached = tiers.filter((tier) => tier.qty <= qty).sort((a, b) => b.qty - a.qty)
  return reached[0]?.multiplier ?? 1
}

/** (base + deltas) × multiplier × quantity. The one price function, for the app and the server. */
export function lineTotal(
  list: Pick<PriceList, 'basePrice' | 'qtyTiers'>,
  choices: readonly { priceDelta: Paise }[],
  qty: number,
): Paise {
  const piece = list.basePrice + sum(choices.map((choice) => choice.priceDelta))
  return scaleAmount(piece, multiplierBasisPoints(tierMultiplier(list.qtyTiers, qty)), qty)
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

/** The first of the cheapest choices in each group. */
export function cheapestChoices<C extends { priceDelta: Paise }>(
  groups: readonly { choices: readonly C[] }[],
): C[] {
  return groups.flatMap(({ choices }) =>
    [...choices].sort((a, b) => a.priceDelta - b.priceDelta).slice(0, 1),
  )
}

/** The quantities worth showing: the minimum, then each tier above it. */
export function notableQuantities(list: Pick<PriceList, 'minQty' | 'qtyTiers'>): number[] {
  const above = list.qtyTiers.map((tier) => tier.qty).filter((qty) => qty > list.minQty)
  return [list.minQty, ...above.sort((a, b) => a - b)]
}

function cheapestQuote(
  list: DraftPriceList,
  choices: readonly { priceDelta: Paise }[],
  quantities: number[],
): Quote | undefined {
  const quotes = quantities.map((qty) => ({ qty, total: lineTotal(list, choices, qty) }))
  return quotes.sort((a, b) => a.total - b.total)[0]
}

/** The least that can be paid for anything on the list, and the quantity that it buys. */
export function fromPrice(list: DraftPriceList): Quote {
  const choices = cheapestChoices(list.optionGroups)
  const least = { qty: list.minQty, total: lineTotal(list, choices, list.minQty) }
  return largerForLess(list, choices, least.qty) ?? least
}

/** A larger quantity that costs less in total than this one, if there is any. */
export function largerForLess(
  list: DraftPriceList,
  choices: readonly { priceDelta: Paise }[],
  qty: number,
): Quote | null {
  const larger = notableQuantities(list).filter((other) => other > qty)
  const best = cheapestQuote(list, choices, larger)
  return best && best.total < lineTotal(list, choices, qty) ? best : null
}

/** Whether the cheapest combination costs at least one paisa a piece at every orderable quantity. */
export function chargesForEveryPiece(list: DraftPriceList): boolean {
  const deltas = cheapestChoices(list.optionGroups).map((choice) => choice.priceDelta)
  const piece = list.basePrice + sum(deltas)
  return notableQuantities(list).every(
    (qty) => piece * multiplierBasisPoints(tierMultiplier(list.qtyTiers, qty)) >= BASIS_POINTS,
  )
}
