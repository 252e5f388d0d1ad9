import type { Near } from '@printmarket/contract'
import { EARTH_RADIUS_M, limits } from '@printmarket/domain'
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely'
import { anyOf, type Row } from '../../../platform/database/index.ts'
import { arc, cellsAround, minCos, reaches, unitVector, type Vector } from './geometry.ts'
import type { Scope } from './scope.ts'

export type NearOffer = Pick<
  Row<'offers'>,
  'shopId' | 'rank' | 'listingId' | 'fromPrice' | 'fromQty' | 'turnaroundDays'
> & { distanceM: number | null }

type Scoped = Scope | Expression<string>

/** A search for the nearest shops widens by these steps, and stops as soon as it has enough. */
const RINGS_KM = [1, 3, 8, 20, 50, limits.radiusKm]

const columns = sql.raw('shop_id, rank, listing_id, from_price, from_qty, turnaround_days')

/** Each ring's limits. Its cosine has a metre to spare, so that the rounded distance alone decides a shop's ring. */
const ringBounds = sql.raw(
  RINGS_KM.map(
    (km, at) =>
      `(${(RINGS_KM[at - 1] ?? -1) * 1000}, ${km * 1000}, ${arc(km)}::float8, ${minCos(km + 0.001)}::float8)`,
  ).join(),
)
const reachBounds = sql.raw(
  reaches
    .map(
      (reach) =>
        `(${reach.maxRadiusKm * 1000}, ${arc(reach.maxRadiusKm)}::float8, ${reach.firstKey}, ${reach.bandsPerUnit})`,
    )
    .join(),
)

function placeOf({ lat, lng }: Near): Vector | undefined {
  return lat === undefined || lng === undefined ? undefined : unitVector({ lat, lng })
}

function cosTo({ x, y, z }: Vector): RawBuilder<number> {
  return sql`(x * ${x} + y * ${y} + z * ${z})`
}

const distanceM = sql.raw(`round(${EARTH_RADIUS_M} * acos(least(cos, 1)))::int`)

/** Distance, then rating, then id. */
export function rankingFor(near: Near): RawBuilder<unknown> {
  return near.lat === undefined ? sql`rank, shop_id` : sql`distance_m, rank, shop_id`
}

type Choice = {
  /** Without it, all of them. */
  limit?: number
  /** May use a `NearOffer`'s columns. */
  where?: Expression<SqlBool>
  /** Nothing nearer than this is wanted, as on a later page. */
  fromM?: number
}

/** A subquery of the first offers by `rankingFor` whose shops reach the customer. With no location, all shops do. */
export function offersNear(
  scope: Scoped,
  near: Near,
  { limit, where = sql`true`, fromM = 0 }: Choice = {},
): RawBuilder<NearOffer> {
  const place = placeOf(near)
  // As a parameter, it would leave the planner to guess that a tenth of all rows are wanted.
  const most = sql.lit(limit ?? null)
  if (!place)
    return sql`(
      select * from (select ${columns}, null::int as distance_m from offers where scope = ${scope}) as offer
      where ${where} order by rank, shop_id limit ${most}
    )`
  const { withinKm = limits.radiusKm } = near
  // The rings are read in turn, and each `offset 0` keeps the planner to that and to one probe a band.
  return sql`(
    select offer.* from (values ${ringBounds}) as ring (after_m, up_to_m, arc, least_cos),
    lateral (
      select * from (
        select ${columns}, ${distanceM} as distance_m
        from (values ${reachBounds}) as reach (up_to_m, arc, first_key, bands),
        lateral (select least(ring.arc, reach.arc) as spread where ring.after_m < reach.up_to_m offset 0) as box,
        generate_series(
          first_key + floor((${place.z} - spread) * bands)::int,
          first_key + floor((${place.z} + spread) * bands)::int
        ) as probed,
        lateral (
          select ${columns}, ${cosTo(place)} as cos from offers
          where scope = ${scope} and band = probed and x between ${place.x} - spread and ${place.x} + spread
            and ${cosTo(place)} >= greatest(min_cos, ring.least_cos, ${minCos(withinKm)})
          offset 0
        ) as filed
        offset 0
      ) as offer
      where distance_m between ring.after_m + 1 and ring.up_to_m and ${where}
      order by distance_m, rank, shop_id limit ${most}
    ) as offer
    where ring.up_to_m >= ${fromM} and ring.after_m < ${withinKm * 1000}::float8
    limit ${most}
  )`
}

/** A subquery of these shops' offers, leaving out any that does not reach the customer. */
export function offersOf(shopIds: string[], scope: Scope, near: Near): RawBuilder<NearOffer> {
  const place = placeOf(near)
  return sql`(
    select ${columns}, ${place ? distanceM : sql`null::int`} as distance_m from (
      select *, ${place ? cosTo(place) : sql`1`} as cos from offers
      where shop_id = ${anyOf(shopIds)} and scope = ${scope}
    ) as offer
    where cos >= greatest(min_cos, ${minCos(near.withinKm ?? limits.radiusKm)})
  )`
}

/** A subquery of the lowest from-price among the shops that reach the customer. */
export function cheapestNear(
  scope: Scoped,
  near: Near,
): RawBuilder<Pick<NearOffer, 'fromPrice' | 'fromQty'>> {
  const place = placeOf(near)
  const cheapest = (where: Expression<SqlBool>): RawBuilder<never> =>
    sql`(select from_price, from_qty from offers where scope = ${scope} and ${where} order by from_price limit 1)`
  if (!place) return cheapest(sql`true`)
  const { withinKm = limits.radiusKm } = near
  return sql`(
    select offer.* from unnest((select ${cellsAround(place, withinKm)}::int[])) as probed,
    lateral ${cheapest(sql`cell = probed and ${cosTo(place)} >= greatest(min_cos, ${minCos(withinKm)})`)} as offer
    order by from_price limit 1
  )`
}
