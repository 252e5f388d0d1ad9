/** All lengths are millimetres from the top left corner of the trimmed piece. */
export type Box = { x: number; y: number; w: number; h: number }
export type Disc = { x: number; y: number; r: number }
export type Point = readonly [x: number, y: number]
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number]

export const MM_PER_PT = 25.4 / 72

export function box(x: number, y: number, w: number, h: number): Box {
  return { x, y, w, h }
}

export function between(left: number, top: number, right: number, bottom: number): Box {
  return box(left, top, right - left, bottom - top)
}

export function inset({ x, y, w, h }: Box, sides: number, ends = sides): Box {
  return box(x + sides, y + ends, w - 2 * sides, h - 2 * ends)
}

export function overlap(a: Box, b: Box): Box {
  const [right, bottom] = [Math.min(a.x + a.w, b.x + b.w), Math.min(a.y + a.h, b.y + b.h)]
  return between(Math.max(a.x, b.x), Math.max(a.y, b.y), right, bottom)
}

export function around({ x, y, r }: Disc): Box {
  return box(x - r, y - r, 2 * r, 2 * r)
}

export function cornersOf({ x, y, w, h }: Box): Point[] {
  return [
    [x, y],
    [x + w, y],
    [x + w, y + h],
    [x, y + h],
  ]
}

/** Degrees run clockwise from twelve o'clock. */
export function polar(radius: number, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180
  return [radius * Math.sin(angle), -radius * Math.cos(angle)]
}

/** Scales, turns clockwise, then moves. */
export function at(x: number, y: number, scale = 1, degrees = 0): Matrix {
  const [sin, minusCos] = polar(scale, degrees)
  return [-minusCos, sin, -sin, -minusCos, x, y]
}

export function transformed([x, y]: Point, [a, b, c, d, e, f]: Matrix): Point {
  return [a * x + c * y + e, b * x + d * y + f]
}

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: Math.max(0, Math.ceil(count)) }, (_, index) => make(index))
}

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value))
}

/** Falling sizes from `most` to exactly `least`, each about `ratio` of the one before. */
export function descending(most: number, least: number, ratio: number): number[] {
  return [...times(Math.log(least / most) / Math.log(ratio), (step) => most * ratio ** step), least]
}
