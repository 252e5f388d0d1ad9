import {
  type CartItem,
  invalidField,
  type OrderItem,
  type Refusal,
  refusal,
} from '@printmarket/contract'
import {
  daysUntil,
  hasRateCard,
  largerForLess,
  limits,
  offeredQuantities,
  priceJob,
  printsAlike,
  serialsOf,
} from '@printmarket/domain'
import type { Context } from '../../context.ts'
import { anyOf, type Db, type Row } from '../../platform/database/index.ts'
import { notFound } from '../../platform/validation.ts'
import { findProduct } from '../catalogue/index.ts'
import { type QuoteRow, readQuotes, statusOf } from '../quotes/index.ts'

export type Job = Row<'cartItems'>['job']
export type Line = Pick<Row<'cartItems'>, 'id' | 'listingId' | 'quoteId' | 'job'>

type Source = Pick<Line, 'listingId' | 'quoteId'>

/** What a line is priced by. */
export type Terms = (Row<'listings'> & { shopPaused: boolean }) | QuoteRow

export type PricedLine = {
  item: OrderItem
  /** Why the line cannot be ordered as it stands, if it cannot. */
  problem: Refusal | null
}

/** Loads what these lines are priced by, and gives the function that finds each one's. */
export async function loadTerms(db: Db, lines: Source[]): Promise<(line: Source) => Terms> {
  const listingIds = lines.flatMap((line) => line.listingId ?? [])
  const listings = db
    .selectFrom('listings')
    .innerJoin('shops', 'shops.id', 'shopId')
    .selectAll('listings')
    .select('paused as shopPaused')
    .where('listings.id', '=', anyOf(listingIds))
  const all = [
    ...(listingIds.length > 0 ? await listings.execute() : []),
    ...(await readQuotes(
      db,
      lines.flatMap((line) => line.quoteId ?? []),
    )),
  ]
  return ({ listingId, quoteId }) => {
    const terms = all.find(({ id }) => id === (listingId ?? quoteId))
    if (!terms) throw notFound()
    return terms
  }
}

type Priced = Pick<
  OrderItem,
  | 'categoryId'
  | 'productName'
  | 'choices'
  | 'size'
  | 'piece'
  | 'serials'
  | 'turnaroundDays'
  | 'total'
> &
  Pick<PricedLine, 'problem'>

function byListing(ctx: Context, job: Job, listing: Row<'listings'>): Priced {
  const product = findProduct(ctx.catalogue, job.productId ?? listing.productId)
  const priced = priceJob(listing, product.piece, job)
  const { chosen, piece, size } = priced

  function findProblem(): Refusal | null {
    if (!listing.active || listing.productId !== product.id) return refusal('unavailable')
    if ('problem' in priced)
      return invalidField(priced.problem.field, priced.problem.name, priced.problem.facts)
    if (job.backArtwork && piece.sides === 1)
      return invalidField('backArtworkId', 'back_of_one_side')
    // The shop has since changed what a choice means, and the files were fitted to what it meant.
    return job.fittedTo && !printsAlike(job.fittedTo, piece) ? refusal('unavailable') : null
  }
  return {
    categoryId: product.categoryId,
    productName: product.name,
    choices: chosen.map(({ group, choice }) => ({ group: group.name, label: choice.label })),
    size,
    piece,
    serials: serialsOf(piece, job.qty, job.firstSerial),
    turnaroundDays: listing.turnaroundDays,
    total: 'total' in priced ? priced.total : 0,
    problem: findProblem(),
  }
}

function byQuote(ctx: Context, quote: QuoteRow): Priced {
  return {
    categoryId: null,
    productName: quote.description,
    choices: [],
    size: null,
    piece: null,
    serials: null,
    turnaroundDays: daysUntil(quote.readyBy, ctx.now()),
    total: quote.total,
    problem: statusOf(quote, ctx.now()) === 'open' ? null : refusal('quote_closed'),
  }
}

/** Prices a line at its present terms. Adding, showing and checking out all judge it here. */
export function priceLine(
  ctx: Context,
  { id, listingId, quoteId, job }: Line,
  terms: Terms,
): PricedLine {
  const { firstSerial: _first, fittedTo: _piece, ...chosen } = job
  const { problem: found, ...priced } =
    'productId' in terms ? byListing(ctx, job, terms) : byQuote(ctx, terms)
  const problem = terms.shopPaused ? refusal('unavailable') : found
  return {
    item: { id, listingId, quoteId, ...chosen, ...priced, total: problem ? 0 : priced.total },
    problem,
  }
}

/** Other quantities of a line. Off a rate card it moves in lots of the shop's minimum, since nobody wants 501 cards. */
export function otherQuantities(
  ctx: Context,
  { job }: Line,
  terms: Terms,
): Pick<CartItem, 'minQty' | 'fewer' | 'more' | 'largerForLess'> {
  if (!('productId' in terms))
    return { minQty: job.qty, fewer: null, more: null, largerForLess: null }
  const { piece } = findProduct(ctx.catalogue, terms.productId)
  const { minQty } = terms
  const offered = hasRateCard(terms)
    ? offeredQuantities(terms, piece, job).map(({ qty }) => qty)
    : [Math.max(minQty, job.qty - minQty), Math.min(limits.qty, job.qty + minQty)]
  return {
    minQty,
    fewer: offered.findLast((qty) => qty < job.qty) ?? null,
    more: offered.find((qty) => qty > job.qty) ?? null,
    largerForLess: largerForLess(terms, piece, job),
  }
}
