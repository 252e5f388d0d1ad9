import {
  type DraftPriceList,
  fitsWithin,
  freeRun,
  hasRateCard,
  isOnRateCard,
  limits,
  notableQuantities,
  type Rate,
} from '@printmarket/domain'
import type { z } from 'zod'
import { type Problem, sayProblem } from '../words/index.ts'

type Fault = { path: (string | number)[]; problem: Problem; facts?: object }

function rateCardFaults(list: DraftPriceList & { rateCard: Rate[] }): Fault[] {
  if (list.pricedBy === 'sqft') return [{ path: ['rateCard'], problem: 'rate_card_by_area' }]
  if (notableQuantities(list).length > limits.qtyTiers)
    return [{ path: ['rateCard'], problem: 'rate_quantities', facts: { limit: limits.qtyTiers } }]

  const carded = list.optionGroups.filter((group) => isOnRateCard(list, group))
  const isListed = (group: string, label: string): boolean =>
    list.optionGroups.some(
      ({ name, choices }) => name === group && choices.some((choice) => choice.label === label),
    )
  const cells = new Set<string>()
  return list.rateCard.flatMap(({ choices, qty }, at): Fault[] => {
    const path = ['rateCard', at, 'choices']
    const named = new Map(Object.entries(choices))
    const [group, label] = [...named].find((choice) => !isListed(...choice)) ?? []
    if (group) return [{ path, problem: 'rate_unknown_choice', facts: { group, label } }]
    const labels = carded.map(({ name }) => named.get(name))
    if (named.size !== carded.length || labels.includes(undefined))
      return [{ path, problem: 'rate_other_groups' }]

    const cell = JSON.stringify([labels, qty])
    if (cells.has(cell)) return [{ path: ['rateCard', at, 'qty'], problem: 'repeated' }]
    cells.add(cell)
    return []
  })
}

function priceFaults(list: DraftPriceList): Fault[] {
  const { minSize, maxSize } = list
  if (minSize && maxSize && !fitsWithin(minSize, maxSize))
    return [{ path: ['maxSize', 'width'], problem: 'size_limits' }]

  const free = freeRun(list)
  if (!free) return []
  if (!hasRateCard(list))
    return [{ path: ['basePrice'], problem: list.pricedBy === 'sqft' ? 'free_area' : 'free_piece' }]
  const at = list.rateCard.findIndex((rate) => rate === free)
  return [{ path: ['rateCard', at, 'total'], problem: 'free_piece' }]
}

/** The rules that hold between a price list's fields, once each is sound by itself. */
export function checkPriceList(list: DraftPriceList, context: z.RefinementCtx): void {
  const ofCard = hasRateCard(list) ? rateCardFaults(list) : []
  for (const { path, problem, facts } of ofCard.length > 0 ? ofCard : priceFaults(list))
    context.addIssue({ code: 'custom', path, message: sayProblem(problem, facts) })
}
