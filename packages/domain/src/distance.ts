import { earthRadius, getDistance } from 'geolib'

export type Point = { lat: number; lng: number }

/** The server's index and the device both measure on this sphere, so they agree at a shop's edge. */
export const EARTH_RADIUS_M: number = earthRadius

/** Great-circle distance in whole metres. */
export function distanceM(from: Point, to: Point): number {
  return getDistance(from, to)
}

export function shopReaches(shop: Point & { radiusKm: number }, place: Point): boolean {
  return distanceM(shop, place) <= shop.radiusKm * 1000
}

/** "3.0 km", and whole kilometres from 100 up. */
export function formatDistance(metres: number): string {
  if (metres < 50) return '< 0.1 km'
  return `${(metres / 1000).toFixed(metres < 99_950 ? 1 : 0)} km`
}

/** The point this many metres north and east of another. Meant for a few tens of kilometres. */
export function offsetPoint(from: Point, northM: number, eastM: number): Point {
  const degreesPerM = 180 / Math.PI / EARTH_RADIUS_M
  const lng = from.lng + (eastM * degreesPerM) / Math.cos((from.lat * Math.PI) / 180)
  return {
    lat: Math.max(-90, Math.min(90, from.lat + northM * degreesPerM)),
    lng: lng - 360 * Math.round(lng / 360),
  }
}

function inLink({ lat, lng }: Point): string {
  return `${lat.toFixed(6)}%2C${lng.toFixed(6)}`
}

/** Opens the way to a place in the phone's maps app, or on the web where there is none. */
export function directionsLink(place: Point): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${inLink(place)}`
}

/** Shows a place there, under a pin. */
export function mapLink(place: Point): string {
  return `https://www.google.com/maps/search/?api=1&query=${inLink(place)}`
}
