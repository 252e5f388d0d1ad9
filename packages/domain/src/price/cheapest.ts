import { BASIS_POINTS, sum } from '../money.ts'
import { costIn, type Extras, extrasOf, type Run, runTotal } from './formula.ts'
import { least } from './least.ts'
import {
  type DraftChoice,
  type DraftPriceList,
  hasRateCard,
  isOnRateCard,
  multiplierBasisPoints,
  notableQuantities,
  type Quote,
  tierMultiplier,
} from './list.ts'
import type { Piece } from './piece.ts'
import { nearestSize, sizeAsTyped, type TypedSize } from './size.ts'

const SPECK: TypedSize = { width: 1, height: 1, unit: 'mm' }

/** The choices of each group that adds its deltas. */
function addedChoices(list: DraftPriceList): DraftChoice[][] {
  return list.optionGroups.flatMap((group) => (isOnRateCard(list, group) ? [] : [group.choices]))
}

/** The cheapest run at each quantity where the price changes. Between them, more only costs more. */
function cheapestRuns(list: DraftPriceList, size: TypedSize): Run[] {
  return notableQuantities(list).map((qty) => {
    const rates = (list.rateCard ?? []).filter((rate) => rate.qty === qty)
    return (
      least(rates, (rate) => rate.total) ?? { qty, size: list.pricedBy === 'sqft' ? size : null }
    )
  })
}

/**
 * The least that can be paid for anything on the list, and the quantity that it buys. Square feet
 * with neither a smallest size nor a minimum charge have no least, so the usual size stands in.
 */
export function fromPrice(list: DraftPriceList, usual?: Piece): Quote {
  const size =
    list.minSize ?? (list.minCharge || !usual ? SPECK : nearestSize(sizeAsTyped(usual.size), list))
  const groups = addedChoices(list)
  const leastBy = (...measures: ((choice: DraftChoice) => number)[]): Extras =>
    extrasOf(groups.flatMap((choices) => least(choices, ...measures) ?? []))
  // A minimum charge swallows deltas but not charges per job, so avoiding those can be cheaper.
  const fewestCharges = leastBy(
    (choice) => extrasOf([choice]).perJob,
    (choice) => choice.priceDelta,
  )
  return cheapestRuns(list, size)
    .flatMap((run) =>
      [leastBy(costIn(list, run)), fewestCharges].map((extras) => ({
        qty: run.qty,
        total: runTotal(list, run, extras),
      })),
    )
    .reduce((best, quote) => (quote.total < best.total ? quote : best))
}

/**
 * A run that the list would give away, if there is one: with every discount taken, a piece or a
 * square foot of it costs under a paisa, or the discounts per job leave nothing to pay.
 */
export function freeRun(list: DraftPriceList): Run | undefined {
  const lowest = (kind: keyof Extras): number =>
    sum(
      addedChoices(list).map((choices) => Math.min(...choices.map((one) => extrasOf([one])[kind]))),
    )
  const extras = { perUnit: lowest('perUnit'), perJob: lowest('perJob') }

  function chargesForEachUnit({ qty, total = 0 }: Run): boolean {
    if (hasRateCard(list)) return total + extras.perUnit * qty >= qty
    const points = multiplierBasisPoints(tierMultiplier(list.qtyTiers, qty))
    return (list.basePrice + extras.perUnit) * points >= BASIS_POINTS
  }
  return cheapestRuns(list, list.minSize ?? SPECK).find(
    (run) => !chargesForEachUnit(run) || (extras.perJob < 0 && runTotal(list, run, extras) <= 0),
  )
}
