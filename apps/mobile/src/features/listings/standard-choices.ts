import { type ListingInput, listingInput, type ProductDetail } from '@printmarket/contract'
import type { StandardChoice, StandardGroup } from '@printmarket/domain'
import type { TypedGroup } from './typed-listing'

export function starterListing({ id, starter }: ProductDetail): ListingInput {
  return listingInput.parse({ ...starter, productId: id })
}

function sameName(a: string, b: string): boolean {
  return a.trim().toLowerCase() === b.trim().toLowerCase()
}

/** A group that the shop has renamed is still known by its choices. */
function stemsFrom(group: TypedGroup, standard: StandardGroup): boolean {
  return (
    sameName(group.name, standard.name) ||
    group.choices.some((choice) => isAmong(standard.choices, choice))
  )
}

/** The catalogue's groups that this listing lacks. */
export function missingGroups(standard: StandardGroup[], groups: TypedGroup[]): StandardGroup[] {
  return standard.filter((one) => !groups.some((group) => stemsFrom(group, one)))
}

/** The catalogue's choices for this group. One that the shop made up has none. */
export function standardChoicesOf(standard: StandardGroup[], group: TypedGroup): StandardChoice[] {
  const origin =
    standard.find((one) => sameName(one.name, group.name)) ??
    standard.find((one) => stemsFrom(group, one))
  return origin?.choices ?? []
}

export function isAmong(choices: { label: string }[], { label }: { label: string }): boolean {
  return choices.some((choice) => sameName(choice.label, label))
}
