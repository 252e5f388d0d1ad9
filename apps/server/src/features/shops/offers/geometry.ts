import { EARTH_RADIUS_M, limits, type Point } from '@printmarket/domain'
import type { Row } from '../../../platform/database/index.ts'

const RADIANS = Math.PI / 180

/**
 * A place is a unit vector, so that the poles and the date line are like anywhere else. Shops are
 * filed by it twice: in thin bands of z to find the nearest, and in large cells to find the cheapest.
 * The few that deliver far are filed apart, so that looking for them does not widen the search among the rest.
 */
export const reaches = [
  { maxRadiusKm: 50, bandsPerUnit: 1024, cellsPerUnit: 64, firstKey: 0 },
  { maxRadiusKm: limits.radiusKm, bandsPerUnit: 16, cellsPerUnit: 4, firstKey: 1_000_000 },
] as const

type Reach = (typeof reaches)[number]
export type Vector = { x: number; y: number; z: number }
export type Filing = Pick<Row<'offers'>, 'band' | 'cell' | 'x' | 'y' | 'z' | 'minCos'>

export function unitVector({ lat, lng }: Point): Vector {
  const ring = Math.cos(lat * RADIANS)
  return {
    x: ring * Math.cos(lng * RADIANS),
    y: ring * Math.sin(lng * RADIANS),
    z: Math.sin(lat * RADIANS),
  }
}

/**
 * The angle at the earth's centre, and so the most that a coordinate can differ within this distance.
 * Distances round to whole metres, hence the half.
 */
export function arc(radiusKm: number): number {
  return (radiusKm * 1000 + 0.5) / EARTH_RADIUS_M
}

/** The least dot product of two places that lie within this distance. */
export function minCos(radiusKm: number): number {
  return Math.cos(arc(radiusKm))
}

function cellAt(row: number, column: number, { firstKey, cellsPerUnit }: Reach): number {
  return firstKey + row * 4 * cellsPerUnit + column
}

export function filingOf(shop: Point & { radiusKm: number }): Filing {
  const place = unitVector(shop)
  const reach = reaches[shop.radiusKm <= reaches[0].maxRadiusKm ? 0 : 1]
  const step = (coordinate: number): number => Math.floor(coordinate * reach.cellsPerUnit)
  return {
    ...place,
    band: reach.firstKey + Math.floor(place.z * reach.bandsPerUnit),
    cell: cellAt(step(place.z), step(place.x), reach),
    minCos: minCos(shop.radiusKm),
  }
}

/** The cells of every shop that could reach a place from no further than `withinKm`. */
export function cellsAround({ x, z }: Vector, withinKm: number): number[] {
  return reaches.flatMap((reach) => {
    const spread = arc(Math.min(reach.maxRadiusKm, withinKm))
    function steps(centre: number): number[] {
      const first = Math.floor((centre - spread) * reach.cellsPerUnit)
      const last = Math.floor((centre + spread) * reach.cellsPerUnit)
      return Array.from({ length: last - first + 1 }, (_, at) => first + at)
    }
    return steps(z).flatMap((row) => steps(x).map((column) => cellAt(row, column, reach)))
  })
}
