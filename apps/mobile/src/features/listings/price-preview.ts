import { BASIS_POINTS, freeRun, multiplierBasisPoints, type PriceList } from '@printmarket/domain'
import { readListing, typedTier } from './listing-form'
import type { TypedListing } from './typed-listing'

function firstOfEachName<Item>(items: Item[], nameOf: (item: Item) => string): Item[] {
  const names = items.map((item) => nameOf(item).trim())
  return items.filter((_, at) => names[at] && names.indexOf(names[at]) === at)
}

/**
 * The price list as far as it has been typed, with names for ids. Unfinished rows are left out, so
 * that the table stays up while one is being added. Null when there is no price to show.
 */
export function readPriceList(typed: TypedListing): PriceList | null {
  const named = firstOfEachName(typed.optionGroups, (group) => group.name)
    .map((group) => ({ ...group, choices: firstOfEachName(group.choices, (one) => one.label) }))
    .filter((group) => group.choices.length > 0)
  const { listing } = readListing({ ...typed, optionGroups: named })
  if ((typed.kind === 'card' && listing.rateCard.length === 0) || freeRun(listing)) return null
  const optionGroups = listing.optionGroups.map(({ name, choices }) => ({
    id: name,
    name,
    choices: choices.map((choice) => ({ ...choice, id: choice.label })),
  }))
  return { ...listing, optionGroups }
}

/** A multiplier as a shop says it: 0.8 is 20 off, and 1.1 is 10 more. Null where it changes nothing. */
export function percentChange(typed: string): { way: 'off' | 'more'; percent: number } | null {
  const multiplier = typedTier.shape.multiplier.safeParse(typed).data ?? 1
  const change = multiplierBasisPoints(multiplier) - BASIS_POINTS
  return change === 0 ? null : { way: change < 0 ? 'off' : 'more', percent: Math.abs(change) / 100 }
}
