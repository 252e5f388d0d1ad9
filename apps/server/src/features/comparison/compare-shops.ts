import { type ComparisonInput, invalidField, type routes } from '@printmarket/contract'
import {
  deliveryFee,
  endOfDayAfter,
  formatCount,
  matchJob,
  type Piece,
  priceJob,
  weightG,
} from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Row } from '../../platform/database/index.ts'
import type { Input, Output } from '../../platform/http/endpoint.ts'
import { readSerial } from '../../platform/paging.ts'
import { offersNear, rankingFor } from '../shops/index.ts'

type Page = Output<typeof routes.compareShops>
type Bid = Omit<Page['items'][number], 'cheapest' | 'fastest'>

const shopColumns = ['shopName', 'lat', 'lng', 'rating', 'ratingCount', 'deliveryMethods'] as const
type Candidate = Row<'listings'> &
  Pick<Row<'shops'>, (typeof shopColumns)[number]> & { distanceM: number | null }

function bidOf(
  ctx: Context,
  listing: Candidate,
  usual: Piece,
  asked: ComparisonInput,
): Bid | undefined {
  const { job, differs } = matchJob(listing, usual, asked.job)
  const priced = priceJob(listing, usual, job)
  if ('problem' in priced) return undefined
  const { shopName, lat, lng, rating, ratingCount, deliveryMethods } = listing
  const method =
    ([asked.delivery, 'courier', 'collect'] as const).find((way) =>
      deliveryMethods.includes(way),
    ) ?? 'transport'
  const fee = deliveryFee(
    method,
    weightG([{ piece: priced.piece, qty: job.qty }]),
    ctx.settings.courier,
  )
  const offered = (name: string): string | null =>
    priced.chosen.find(({ group }) => group.name === name)?.choice.label ??
    (name === 'Quantity' ? formatCount(job.qty) : null)
  return {
    id: listing.shopId,
    shopName,
    lat,
    lng,
    rating,
    ratingCount,
    distanceM: listing.distanceM ?? 0,
    listingId: listing.id,
    differences: differs.map((name) => ({ name, offered: offered(name) })),
    itemTotal: priced.total,
    delivery: { method, fee },
    total: priced.total + fee,
    readyBy: endOfDayAfter(ctx.now(), listing.turnaroundDays),
  }
}

/** Each shop's closest bid, and among those its cheapest. Shops stay in the order of their first bids. */
function bestOfEachShop(bids: Bid[]): Bid[] {
  const byShop = Map.groupBy(bids, (bid) => bid.id).values()
  return [...byShop].flatMap((own) =>
    own
      .sort((a, b) => a.differences.length - b.differences.length || a.total - b.total)
      .slice(0, 1),
  )
}

/** Marking the cheapest and the fastest takes every shop's price, so the whole list is made for each page. */
export async function compareShops(
  ctx: Context,
  asked: ComparisonInput,
  { sort, cursor, limit }: Input<typeof routes.compareShops>['query'],
): Promise<Page> {
  const product = ctx.catalogue.products.get(asked.productId)
  if (!product) throw invalidField('productId', 'unknown_product')
  const listings = await ctx.db
    .selectFrom(offersNear(`product:${product.id}`, asked).as('offer'))
    .innerJoin('shops', 'shops.id', 'offer.shopId')
    .innerJoin('listings', 'listings.shopId', 'shops.id')
    .selectAll('listings')
    .select([...shopColumns, 'distanceM'])
    .where('productId', '=', product.id)
    .where('active', '=', true)
    .orderBy(rankingFor(asked))
    .execute()
  const bids = bestOfEachShop(
    listings.flatMap((listing) => bidOf(ctx, listing, product.piece, asked) ?? []),
  )

  // A different job is never the best, and nor is a total that leaves out the delivery asked for.
  const speed = (bid: Bid): number =>
    bid.differences.length === 0 ? bid.readyBy.getTime() : Infinity
  const cost = (bid: Bid): number =>
    bid.differences.length === 0 && bid.delivery.method === asked.delivery ? bid.total : Infinity
  const lowest = (measure: (bid: Bid) => number): number =>
    bids.reduce((least, bid) => Math.min(least, measure(bid)), Number.MAX_VALUE)
  const [leastCost, soonest] = [lowest(cost), lowest(speed)]
  if (sort === 'cheapest') bids.sort((a, b) => cost(a) - cost(b) || a.total - b.total)
  if (sort === 'fastest')
    bids.sort((a, b) => speed(a) - speed(b) || a.readyBy.getTime() - b.readyBy.getTime())

  const from = readSerial(cursor) ?? 0
  return {
    items: bids.slice(from, from + limit).map((bid) => ({
      ...bid,
      cheapest: cost(bid) === leastCost,
      fastest: speed(bid) === soonest,
    })),
    nextCursor: from + limit < bids.length ? String(from + limit) : null,
  }
}
