import { type Box, cornersOf, type Point, polar, times } from './geometry.ts'
import type { Path } from './scene.ts'

/** To a millionth, the smallest number that JavaScript writes without an exponent. */
export function rounded(value: number): number {
  return Math.round(value * 1e6) / 1e6
}

export function numbers(values: readonly number[]): string {
  return values.map(rounded).join(' ')
}

/** Writes path data from numbers and points. */
export function d(parts: TemplateStringsArray, ...values: (number | Point)[]): Path {
  const written = values.map((value) =>
    typeof value === 'number' ? rounded(value) : numbers(value),
  )
  return String.raw({ raw: parts }, ...written)
}

function polyline(...points: Point[]): Path {
  return points.map((point, index) => (index ? d`L${point}` : d`M${point}`)).join('')
}

export function polygon(...points: Point[]): Path {
  return `${polyline(...points)}Z`
}

export function rule(x: number, y: number, length: number): Path {
  return d`M${x} ${y}h${length}`
}

export function rect(area: Box): Path {
  return polygon(...cornersOf(area))
}

function cornered({ x, y, w, h }: Box, r: number, sweep: number): Path {
  const turn = (to: Point): Path => d`A${r} ${r} 0 0 ${sweep} ${to}`
  return [
    d`M${x + r} ${y}H${x + w - r}`,
    turn([x + w, y + r]),
    d`V${y + h - r}`,
    turn([x + w - r, y + h]),
    d`H${x + r}`,
    turn([x, y + h - r]),
    d`V${y + r}`,
    turn([x + r, y]),
    'Z',
  ].join('')
}

export function roundRect(area: Box, radius: number): Path {
  return cornered(area, Math.min(radius, area.w / 2, area.h / 2), 1)
}

/** A rectangle with a quarter circle bitten from each corner, like a ticket. */
export function notchedRect(area: Box, radius: number): Path {
  return cornered(area, radius, 0)
}

export function circle(x: number, y: number, r: number): Path {
  return d`M${x - r} ${y}A${r} ${r} 0 0 1 ${x + r} ${y}A${r} ${r} 0 0 1 ${x - r} ${y}Z`
}

export function diamond(x: number, y: number, rx: number, ry = rx): Path {
  return polygon([x, y - ry], [x + rx, y], [x, y + ry], [x - rx, y])
}

/** A star about the origin. */
export function star(points: number, outer: number, inner: number): Path {
  return polygon(...times(2 * points, (i) => polar(i % 2 ? inner : outer, (i * 180) / points)))
}

/** A disc about the origin, edged with `count` round lobes that spring from `radius`. */
export function scalloped(count: number, radius: number): Path {
  const lobe = 1.12 * radius * Math.sin(Math.PI / count)
  const lobes = times(
    count,
    (i) => d`A${lobe} ${lobe} 0 0 1 ${polar(radius, ((i + 1) * 360) / count)}`,
  )
  return `${d`M${polar(radius, 0)}`}${lobes.join('')}Z`
}

/** A four-pointed glint. */
export function sparkle(x: number, y: number, r: number): Path {
  const centre: Point = [x, y]
  return d`M${x} ${y - r}Q${centre} ${x + r} ${y}Q${centre} ${x} ${y + r}Q${centre} ${x - r} ${y}Q${centre} ${x} ${y - r}Z`
}
