import { EARTH_RADIUS_M, limits, type Point } from '@printmarket/domain'

const RADIANS = Math.PI / 180

/**
 * Shops are filed in bands of latitude. The few that deliver far have bands of their own, so that
 * looking for them does not widen the search among the many that deliver nearby.
 */
const local = { maxRadiusKm: 50, bandsPerDegree: 4, firstBand: 0 }
const wide = { maxRadiusKm: limits.radiusKm, bandsPerDegree: 0.25, firstBand: 1000 }

/** A stretch of one band that may hold shops in reach. */
export type Strip = { band: number; west: number; east: number }

export function unitVector({ lat, lng }: Point): { x: number; y: number; z: number } {
  const ring = Math.cos(lat * RADIANS)
  return {
    x: ring * Math.cos(lng * RADIANS),
    y: ring * Math.sin(lng * RADIANS),
    z: Math.sin(lat * RADIANS),
  }
}

/** The angle at the earth's centre. Distances round to whole metres, hence the half. */
function arc(radiusKm: number): number {
  return (radiusKm * 1000 + 0.5) / EARTH_RADIUS_M
}

/** The least dot product of two places that lie within this distance. */
export function minCos(radiusKm: number): number {
  return Math.cos(arc(radiusKm))
}

function bandAt(lat: number, reach: typeof local): number {
  return reach.firstBand + Math.floor(lat * reach.bandsPerDegree)
}

export function bandOf(shop: Point & { radiusKm: number }): number {
  return bandAt(shop.lat, shop.radiusKm <= local.maxRadiusKm ? local : wide)
}

function longitudeRanges({ lat, lng }: Point, angle: number): Omit<Strip, 'band'>[] {
  const sine = Math.sin(angle) / Math.cos(lat * RADIANS)
  const coversAPole = sine >= 1
  if (coversAPole) return [{ west: -180, east: 180 }]
  const spread = Math.asin(sine) / RADIANS
  return [lng - 360, lng, lng + 360]
    .map((centre) => ({ west: centre - spread, east: centre + spread }))
    .filter(({ west, east }) => west <= 180 && east >= -180)
}

/** Where to look for every shop that could reach a place from no further than `withinKm`. */
export function stripsAround(place: Point, withinKm: number): Strip[] {
  return [local, wide].flatMap((reach) => {
    const angle = arc(Math.min(reach.maxRadiusKm, withinKm))
    const south = bandAt(place.lat - angle / RADIANS, reach)
    const north = bandAt(place.lat + angle / RADIANS, reach)
    return longitudeRanges(place, angle).flatMap((range) =>
      Array.from({ length: north - south + 1 }, (_, step) => ({ band: south + step, ...range })),
    )
  })
}
