import { parseCount, parseRupees, type PastedCard, priceLimits } from '@printmarket/domain'
import {
  cardAsTyped,
  cellKey,
  choiceAsTyped,
  groupAsTyped,
  rupeesText,
  type TypedCard,
  type TypedChoice,
  type TypedGroup,
} from './typed-listing'

type Shape = Omit<TypedCard, 'totals'>

export function isTooLarge({ optionGroups, quantities }: Shape): boolean {
  const cells = optionGroups.reduce(
    (count, group) => count * (group.onCard ? group.choices.length : 1),
    quantities.length,
  )
  return cells > priceLimits.rates
}

/** Every combination of the card's choices, or where those are too many, the ones that have a price. */
export function rateRows(card: TypedCard): TypedChoice[][] {
  const groups = card.optionGroups.filter((group) => group.onCard)
  if (!isTooLarge(card))
    return groups.reduce<TypedChoice[][]>(
      (rows, { choices }) => rows.flatMap((row) => choices.map((choice) => [...row, choice])),
      [[]],
    )
  const priced = Object.keys(card.totals).filter((key) => card.totals[key])
  return [...new Set(priced.map((key) => key.replace(/_?[^_]+$/, '')))].flatMap((rowKey) => {
    const keys = rowKey.split('_')
    const row = groups.flatMap(
      ({ choices }, at) => choices.find(({ key }) => key === keys[at]) ?? [],
    )
    return row.length === groups.length && row.length === keys.length ? [row] : []
  })
}

/**
 * The totals once a group has joined the card or left it. Joining, each of its rows starts at what
 * that choice cost before. Leaving, the rows of its first choice are the ones that stay.
 */
export function totalsAfterMoving(card: TypedCard, moved: TypedGroup): TypedCard['totals'] {
  const optionGroups = card.optionGroups.map((group) =>
    group.key === moved.key ? { ...group, onCard: true } : group,
  )
  const made: TypedCard['totals'] = {}
  for (const row of rateRows({ ...card, optionGroups })) {
    const own = row.find(({ key }) => moved.choices.some((choice) => choice.key === key))
    const others = row.filter((choice) => choice !== own)
    for (const quantity of card.quantities) {
      const [apart, together] = [cellKey(row, quantity), cellKey(others, quantity)]
      const total = parseRupees(card.totals[together] ?? '')
      const extra =
        (parseRupees(own?.priceDelta ?? '') ?? 0) *
        (own?.perJob ? 1 : (parseCount(quantity.qty) ?? 0))
      if (moved.onCard) made[together] ||= card.totals[apart]
      else if (total && !card.totals[apart]) made[apart] = rupeesText(total + extra)
    }
  }
  return { ...card.totals, ...made }
}

/** A pasted card in place of the present one. Groups and choices that it brings are added. */
export function withPasted(groups: TypedGroup[], pasted: PastedCard): TypedCard {
  const added = pasted.groups
    .filter(({ name }) => !groups.some((group) => group.name === name))
    .map(({ name }) => groupAsTyped({ name, choices: [] }))
  const complete = [...groups, ...added].map((group) => {
    const brought = (pasted.groups.find(({ name }) => name === group.name)?.labels ?? [])
      .filter((label) => !group.choices.some((choice) => choice.label === label))
      .map((label) => choiceAsTyped({ label, priceDelta: 0 }))
    return { ...group, choices: [...group.choices, ...brought] }
  })
  return cardAsTyped(complete, pasted.rates)
}
