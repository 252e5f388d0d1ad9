import { invalidField, type ListingInput } from '@printmarket/contract'
import type { Chosen, OptionGroup, PriceList, Rate } from '@printmarket/domain'
import { withStableIds } from './stable-ids.ts'

function findNamed(groups: OptionGroup[], [name, label]: [string, string]): Chosen | undefined {
  const group = groups.find((one) => one.name === name)
  const choice = group?.choices.find((one) => one.label === label)
  return group && choice && { group, choice }
}

/**
 * The rate card after an edit. Rates name their choices, so they follow one that is renamed and go
 * with one that is removed. A card sent with the edit may use the new names, or else the old.
 */
export function carryRateCard(before: Required<PriceList>, change: Partial<ListingInput>): Rate[] {
  const rates = change.rateCard ?? before.rateCard
  if (!change.optionGroups) return rates
  const groups = withStableIds(change.optionGroups, before.optionGroups)
  const names = rates.flatMap((rate) => Object.entries(rate.choices))
  const fits = (some: OptionGroup[]): boolean => names.every((named) => findNamed(some, named))
  if (change.rateCard && (fits(groups) || !fits(before.optionGroups))) return rates

  const carried = rates.flatMap((rate) => {
    const choices = Object.entries(rate.choices).map((named) => {
      const old = findNamed(before.optionGroups, named)
      const group = groups.find(({ id }) => id === old?.group.id)
      if (!group) throw invalidField('optionGroups', 'rate_group_removed', { group: named[0] })
      const choice = group.choices.find(({ id }) => id === old?.choice.id)
      return choice && ([group.name, choice.label] as const)
    })
    const isWhole = choices.every((choice) => choice !== undefined)
    return isWhole ? [{ ...rate, choices: Object.fromEntries(choices) }] : []
  })
  // With no rate left, the listing would fall back on a base price that nobody has looked at.
  if (carried.length === 0 && rates.length > 0) throw invalidField('optionGroups', 'rates_removed')
  return carried
}
