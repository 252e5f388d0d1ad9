import type { Paise } from './money.ts'
import { freeRun } from './price/cheapest.ts'
import { extrasOf, runTotal } from './price/formula.ts'
import { least } from './price/least.ts'
import {
  type DraftPriceList,
  type JobChoice,
  notableQuantities,
  type PriceList,
  type Quote,
} from './price/list.ts'
import type { Piece } from './price/piece.ts'
import { largerForLess as largerJobForLess } from './price/price-job.ts'

export * from './price/cheapest.ts'
export { firstJob, nearestOffered, offeredChoices } from './price/closest-job.ts'
export { factsOf, plainName } from './price/labels.ts'
export * from './price/list.ts'
export * from './price/match-job.ts'
export * from './price/piece.ts'
export { type JobProblem, offeredQuantities, type PricedJob, priceJob } from './price/price-job.ts'
export {
  fitsWithin,
  formatSize,
  type LengthUnit,
  lengthUnits,
  sizeAsTyped,
  sizeInMm,
  type SizeMm,
  type TypedSize,
} from './price/size.ts'

type Deltas = readonly { priceDelta: Paise }[]

/** For callers that have yet to move to `priceJob`. */
export function lineTotal(
  list: Pick<PriceList, 'basePrice' | 'qtyTiers'>,
  choices: Deltas,
  qty: number,
): Paise {
  return runTotal({ ...list, minQty: 1, optionGroups: [] }, { qty }, extrasOf(choices))
}

export function largerForLess(list: PriceList, usual: Piece, job: JobChoice): Quote | null
export function largerForLess(list: PriceList, choices: Deltas, qty: number): Quote | null
export function largerForLess(
  list: PriceList,
  given: Piece | Deltas,
  job: JobChoice | number,
): Quote | null {
  if (typeof job !== 'number') return largerJobForLess(list, given as Piece, job)
  const quote = (qty: number): Quote => ({ qty, total: lineTotal(list, given as Deltas, qty) })
  const better = notableQuantities(list)
    .map(quote)
    .filter(({ qty, total }) => qty > job && total < quote(job).total)
  return least(better, ({ total }) => total) ?? null
}

export function chargesForEveryPiece(list: DraftPriceList): boolean {
  return !freeRun(list)
}
