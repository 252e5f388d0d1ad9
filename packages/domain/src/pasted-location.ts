import type { Point } from './distance.ts'
import { plainDigits } from './typed-text.ts'

export type PastedLocation =
  | { point: Point }
  | { problem: 'short_link' | 'no_coordinates' | 'off_the_map' }

const LONGEST_PASTE = 4000
const DECIMAL = String.raw`(-?\d{1,3}(?:\.\d+)?)`
const PAIR = String.raw`${DECIMAL}[\s+]*,[\s+]*${DECIMAL}(?![\d.])`

/** Most exact first: a link's pin, then what it searched for, and last where its camera points. */
const LINK_FORMS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `geo:${PAIR}`,
  // A route's camera hangs somewhere between its ends.
  `^(?!.*/dir/).*?@${PAIR}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
].map((form) => new RegExp(form, 's'))

const SHORT_LINK = /goo\.gl\/|g\.co\/|share\.google\/|maps\.apple(?:\.com)?\/p\/|osm\.org\/go\//

/** Degrees, with optional minutes, seconds and compass letter: 12°58'17.8"N, or 12.9716° N. */
const ANGLE = String.raw`(-?\d{1,3}(?:\.\d+)?)\s*(?:°\s*(?:([\d.]+)['′’]\s*(?:([\d.]+)["″”'′’]{1,2})?)?)?\s*([NSEW])?`
const ANGLES = new RegExp(String.raw`^${ANGLE}[\s,;]+${ANGLE}$`, 'i')
const LABELS = /\b(?:lat(?:itude)?|lng|lon(?:g|gitude)?)\b\s*[:=]?|[()[\]]/gi

function degrees([whole = '', minutes = '0', seconds = '0', compass = '']: string[]): number {
  const size = Math.abs(Number(whole)) + Number(minutes) / 60 + Number(seconds) / 3600
  return whole.startsWith('-') || /[SW]/i.test(compass) ? -size : size
}

function fromLink(text: string): Point | null {
  const link = text.replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/%40/g, '@')
  const match = LINK_FORMS.map((form) => form.exec(link)).find(Boolean)
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null
}

function fromCoordinates(text: string): Point | null {
  const match = ANGLES.exec(text.replace(LABELS, ' ').replace(/\s+/g, ' ').trim())
  // Two bare whole numbers are more likely a house number or a decimal comma than a place.
  if (!match || !/[.°]/.test(text)) return null
  const [first, second] = [degrees(match.slice(1, 5)), degrees(match.slice(5, 9))]
  const longitudeFirst = /[EW]/i.test(match[4] ?? '') || /^\W*(?:lng|lon)/i.test(text)
  return longitudeFirst ? { lat: second, lng: first } : { lat: first, lng: second }
}

/** Finds the place in pasted coordinates or a maps link. Links are read, never fetched. */
export function parsePastedLocation(pasted: string): PastedLocation {
  const text = plainDigits(pasted.slice(0, LONGEST_PASTE))
  const point = fromLink(text) ?? fromCoordinates(text)
  // A link to a place known only by name carries 0,0.
  if (!point || (point.lat === 0 && point.lng === 0))
    return { problem: SHORT_LINK.test(text) ? 'short_link' : 'no_coordinates' }
  const onEarth = Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180
  return onEarth ? { point } : { problem: 'off_the_map' }
}
