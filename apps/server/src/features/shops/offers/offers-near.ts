import type { Near } from '@printmarket/contract'
import { EARTH_RADIUS_M, limits } from '@printmarket/domain'
import { type Expression, type RawBuilder, sql } from 'kysely'
import type { Row } from '../../../platform/database/index.ts'
import { minCos, stripsAround, unitVector } from './geometry.ts'
import type { Scope } from './scope.ts'

export type NearOffer = Pick<
  Row<'offers'>,
  'shopId' | 'rank' | 'listingId' | 'fromPrice' | 'fromQty' | 'turnaroundDays'
> & { distanceM: number | null }

const columns = sql`shop_id, rank, listing_id, from_price, from_qty, turnaround_days`

/** A subquery of the offers in a scope whose shops reach the customer. With no location, all of them. */
export function offersNear(
  scope: Scope | Expression<string>,
  { lat, lng, withinKm = limits.radiusKm }: Near,
): RawBuilder<NearOffer> {
  if (lat === undefined || lng === undefined) {
    return sql`(select ${columns}, null::int as distance_m from offers where scope = ${scope})`
  }
  const { x, y, z } = unitVector({ lat, lng })
  const strips = stripsAround({ lat, lng }, withinKm)
  // `offset 0` keeps the planner to one index probe for each strip.
  return sql`(
    select ${columns}, round(${sql.lit(EARTH_RADIUS_M)} * acos(least(cos, 1)))::int as distance_m
    from unnest(
      ${strips.map((strip) => strip.band)}::int[],
      ${strips.map((strip) => strip.west)}::float8[],
      ${strips.map((strip) => strip.east)}::float8[]
    ) as strip (band, west, east),
    lateral (
      select ${columns}, min_cos, x * ${x} + y * ${y} + z * ${z} as cos
      from offers
      where scope = ${scope} and band = strip.band and lng between strip.west and strip.east
      offset 0
    ) as offer
    where cos >= greatest(min_cos, ${minCos(withinKm)})
  )`
}

/** Distance, then rating, then id. */
export function rankingFor(near: Near): RawBuilder<unknown> {
  return near.lat === undefined ? sql`rank, shop_id` : sql`distance_m, rank, shop_id`
}
