import { limits } from '../limits.ts'
import type { Paise } from '../money.ts'
import { formatCount } from '../typed-text.ts'
import { extrasOf, runTotal } from './formula.ts'
import { factsOf } from './labels.ts'
import { least } from './least.ts'
import {
  type Chosen,
  hasRateCard,
  isOnRateCard,
  type JobChoice,
  notableQuantities,
  type PriceList,
  type Quote,
  type Rate,
  resolveOptions,
} from './list.ts'
import { type Piece, pieceWith } from './piece.ts'
import { fitsWithin, formatSize, sizeAsTyped, sizeGap, sizeInMm, type TypedSize } from './size.ts'

const problemFields = {
  options: 'options',
  combination_not_offered: 'options',
  qty_not_offered: 'qty',
  min_qty: 'qty',
  line_too_dear: 'qty',
  size_missing: 'size',
  size_not_offered: 'size',
  size_too_small: 'size',
  size_too_large: 'size',
  size_costs_nothing: 'size',
} as const

/** Why a list cannot price a job. The name is also the key of its words. */
export type JobProblem = { name: keyof typeof problemFields; field: keyof JobChoice; facts: object }

/** `size` is the one that was priced, and null unless the list is priced per square foot. */
type Described = { chosen: Chosen[]; piece: Piece; size: TypedSize | null }

/** A job that has a problem is still described as far as it can be, so that a cart can show it. */
export type PricedJob = (Described & { total: Paise }) | (Described & { problem: JobProblem })

function problemOf(name: JobProblem['name'], facts: object = {}): JobProblem {
  return { name, field: problemFields[name], facts }
}

function describe(list: PriceList, usual: Piece, chosen: Chosen[], job: JobChoice): Described {
  const piece = pieceWith(
    usual,
    chosen.map(({ group, choice }) => factsOf(group.name, choice)),
  )
  if (list.pricedBy !== 'sqft') return { chosen, piece, size: null }
  const size = job.size ?? sizeAsTyped(piece.size)
  return { chosen, piece: { ...piece, size: sizeInMm(size) }, size }
}

function sizeProblem(
  { minSize, maxSize }: PriceList,
  { piece, size }: Described,
  typed: JobChoice['size'],
): JobProblem | null {
  if (!size)
    return typed && sizeGap(sizeInMm(typed), piece.size) ? problemOf('size_not_offered') : null
  const outside = (name: JobProblem['name'], limit: TypedSize): JobProblem =>
    typed ? problemOf(name, { limit: formatSize(limit) }) : problemOf('size_missing')
  if (minSize && !fitsWithin(minSize, size)) return outside('size_too_small', minSize)
  if (maxSize && !fitsWithin(size, maxSize)) return outside('size_too_large', maxSize)
  return null
}

/** The rate card's row for these choices. */
function ratesFor(list: PriceList, chosen: Chosen[]): Rate[] {
  const carded = chosen.filter(({ group }) => isOnRateCard(list, group))
  return (list.rateCard ?? []).filter((rate) =>
    carded.every(({ group, choice }) => rate.choices[group.name] === choice.label),
  )
}

function qtyProblem(list: PriceList, row: Rate[], qty: number): JobProblem | null {
  if (!hasRateCard(list))
    return qty < list.minQty ? problemOf('min_qty', { limit: list.minQty }) : null
  if (row.length === 0) return problemOf('combination_not_offered')
  const offered = row.map((rate) => rate.qty).sort((a, b) => a - b)
  if (offered.includes(qty)) return null
  return problemOf('qty_not_offered', { quantities: offered.map(formatCount).join(' / ') })
}

/** What a job costs on a list of any kind. The one price function, for the app and the server. */
export function priceJob(list: PriceList, usual: Piece, job: JobChoice): PricedJob {
  const chosen = resolveOptions(list.optionGroups, job.options)
  const described = describe(list, usual, chosen ?? [], job)
  if (!chosen) return { ...described, problem: problemOf('options') }

  const { qty } = job
  const row = ratesFor(list, chosen)
  const problem = qtyProblem(list, row, qty) ?? sizeProblem(list, described, job.size)
  if (problem) return { ...described, problem }

  const added = chosen.flatMap(({ group, choice }) => (isOnRateCard(list, group) ? [] : [choice]))
  const run = row.find((rate) => rate.qty === qty) ?? { qty, size: described.size }
  const total = runTotal(list, run, extrasOf(added))
  // A shop that sets no smallest size can still be asked for a speck, which rounds to nothing.
  if (total <= 0) return { ...described, problem: problemOf('size_costs_nothing') }
  if (total > limits.lineTotal)
    return { ...described, problem: problemOf('line_too_dear', { limit: limits.lineTotal }) }
  return { ...described, total }
}

/** The quantities worth showing for this job's choices and size, least first, each with its total. */
export function offeredQuantities(
  list: PriceList,
  usual: Piece,
  job: Omit<JobChoice, 'qty'> & Partial<JobChoice>,
): Quote[] {
  return notableQuantities(list).flatMap((qty) => {
    const priced = priceJob(list, usual, { ...job, qty })
    return 'total' in priced ? [{ qty, total: priced.total }] : []
  })
}

/** A larger quantity that costs less in total than this one, if there is any. */
export function largerForLess(list: PriceList, usual: Piece, job: JobChoice): Quote | null {
  const priced = priceJob(list, usual, job)
  if ('problem' in priced) return null
  const better = offeredQuantities(list, usual, job).filter(
    ({ qty, total }) => qty > job.qty && total < priced.total,
  )
  return least(better, (quote) => quote.total) ?? null
}
