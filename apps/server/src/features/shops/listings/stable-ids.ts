import type { ListingInput } from '@printmarket/contract'
import type { OptionGroup } from '@printmarket/domain'
import { newId } from '../../../platform/ids.ts'

/** Pairs each item with the one that it was: the one whose id it bears, or else its namesake. */
function pairUp<Item extends { id?: string }, Old extends { id: string }>(
  items: Item[],
  before: Old[],
  isNamesake: (item: Item, old: Old) => boolean,
): [Item, Old | undefined][] {
  const unclaimed = new Set(before)
  function claim(matches: (old: Old) => boolean): Old | undefined {
    const old = unclaimed.values().find(matches)
    if (old) unclaimed.delete(old)
    return old
  }
  const byId = items.map((item) => claim((old) => old.id === item.id))
  return items.map((item, at) => [item, byId[at] ?? claim((old) => isNamesake(item, old))])
}

/** Carts name choices by id, so a change of price must leave the ids as they were. */
export function withStableIds(
  groups: ListingInput['optionGroups'],
  before: OptionGroup[],
): OptionGroup[] {
  return pairUp(groups, before, (group, old) => group.name === old.name).map(
    ([group, oldGroup]) => ({
      id: oldGroup?.id ?? newId(),
      name: group.name,
      choices: pairUp(
        group.choices,
        oldGroup?.choices ?? [],
        (choice, old) => choice.label === old.label,
      ).map(([choice, old]) => ({ ...choice, id: old?.id ?? newId() })),
    }),
  )
}
