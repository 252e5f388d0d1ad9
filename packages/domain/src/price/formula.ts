import { BASIS_POINTS, type Paise, sum } from '../money.ts'
import {
  type DraftChoice,
  type DraftPriceList,
  multiplierBasisPoints,
  tierMultiplier,
} from './list.ts'
import { type Fraction, squareFeet, type TypedSize } from './size.ts'

/** What choices add: to each piece or square foot, and once to the job. */
export type Extras = { perUnit: Paise; perJob: Paise }

/** How much is printed: with its size where that is priced, or with its total from a rate card. */
export type Run = { qty: number; size?: TypedSize | null; total?: Paise }

export function extrasOf(choices: readonly Pick<DraftChoice, 'priceDelta' | 'perJob'>[]): Extras {
  return {
    perUnit: sum(choices.map((choice) => (choice.perJob ? 0 : choice.priceDelta))),
    perJob: sum(choices.map((choice) => (choice.perJob ? choice.priceDelta : 0))),
  }
}

/** How many times a run pays the price of one unit: area × multiplier × quantity. */
function unitsIn(list: DraftPriceList, { qty, size, total }: Run): Fraction {
  if (total !== undefined) return { over: BigInt(qty), under: 1n }
  const area = size ? squareFeet(size) : { over: 1n, under: 1n }
  const points = multiplierBasisPoints(tierMultiplier(list.qtyTiers, qty))
  return { over: area.over * BigInt(points * qty), under: area.under * BigInt(BASIS_POINTS) }
}

/** The arithmetic of every price: exact, and rounded half up once. */
export function runTotal(list: DraftPriceList, run: Run, { perUnit, perJob }: Extras): Paise {
  if (run.total !== undefined) return run.total + perUnit * run.qty + perJob
  const { over, under } = unitsIn(list, run)
  const printing = Number((BigInt(list.basePrice + perUnit) * over + under / 2n) / under)
  return Math.max(printing, list.minCharge ?? 0) + perJob
}

/** What each choice would add to this run, unrounded, so that choices of both kinds can be ranked. */
export function costIn(list: DraftPriceList, run: Run): (choice: DraftChoice) => number {
  const { over, under } = unitsIn(list, run)
  const units = Number(over) / Number(under)
  return (choice) => choice.priceDelta * (choice.perJob ? 1 : units)
}
