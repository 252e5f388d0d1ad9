import type { Ink } from '../colour/ink.ts'
import type { Tone } from '../colour/scheme.ts'
import { at, type Matrix, polar, times } from '../scene/geometry.ts'
import { circle, d, scalloped } from '../scene/paths.ts'
import { fill, type Item, type Path, place, repeat, stroke } from '../scene/scene.ts'

// Every figure stands on the origin or surrounds it, points up, and is about one unit long.

export const LEAF: Path = 'M0 0C-.3 -.25 -.26 -.68 0 -1C.26 -.68 .3 -.25 0 0Z'
export const DROP: Path =
  'M0 0C-.1 -.3 -.26 -.52 -.26 -.74A.26 .26 0 0 1 .26 -.74C.26 -.52 .1 -.3 0 0Z'

/** A lotus petal with an ogee tip. */
export function petal(width: number): Path {
  const x = width / 2
  return d`M${-x * 0.86} 0C${-x * 1.3} -.62 ${-x * 0.2} -.68 0 -1C${x * 0.2} -.68 ${x * 1.3} -.62 ${x * 0.86} 0Z`
}

/** `count` places round a circle, each facing outward. */
export function round(count: number, radius: number, scale: number, offset = 0): Matrix[] {
  return times(count, (index) => {
    const degrees = ((index + offset) * 360) / count
    return at(...polar(radius, degrees), scale, degrees)
  })
}

export function flower(petals: Ink, heart: Ink): Item[] {
  return [repeat(round(8, 0.14, 0.86), fill(DROP, petals)), fill(circle(0, 0, 0.2), heart)]
}

export function marigold(outer: Ink, inner: Ink): Item[] {
  return [
    fill(scalloped(11, 0.86), outer),
    stroke(scalloped(8, 0.52), inner, 0.11),
    fill(scalloped(5, 0.2), inner),
  ]
}

const MANGO: Path =
  'M0 0C-.2 0 -.31 -.14 -.31 -.31C-.31 -.52 -.16 -.62 -.04 -.72C.06 -.8 .06 -.9 -.04 -.93C-.1 -.95 -.15 -.91 -.15 -.87C-.22 -.95 -.13 -1.03 0 -1C.22 -.95 .32 -.62 .32 -.35C.32 -.14 .2 0 0 0Z'
const MANGO_HEART: Path =
  'M0 -.07C-.15 -.07 -.24 -.17 -.24 -.31C-.24 -.5 -.06 -.58 .05 -.7C.09 -.74 .11 -.78 .12 -.81C.21 -.68 .25 -.5 .25 -.35C.25 -.18 .16 -.07 0 -.07Z'

/** The mango of shawls and sari borders. */
export function paisley({ ground, trim, secondTrim }: Tone): Item[] {
  return [
    fill(MANGO, trim),
    stroke(MANGO_HEART, ground, 0.022),
    place(at(0.005, -0.3, 0.18), ...flower(ground, secondTrim)),
    fill(circle(0.07, -0.545, 0.035) + circle(0.125, -0.635, 0.022), ground),
  ]
}

/** A stem that leans to the right, with leaves in turn on each side. */
export function sprig(stem: Ink, leaves: Ink, count: number): Item[] {
  const lean = 0.16
  const places = times(count, (index) => {
    const along = 0.16 + (0.68 * index) / count
    const side = index % 2 ? 44 : -44
    return at(lean * along ** 2, -along, (2.3 / count) * (1.15 - 0.5 * along), side + 20 * along)
  })
  const tip = at(lean * 0.84 ** 2, -0.84, 1.7 / count, 16)
  return [
    stroke(d`M0 0Q0 -.43 ${lean * 0.86 ** 2} -.86`, stem, 0.008),
    repeat([...places, tip], fill(LEAF, leaves), stroke('M0 0V-.62', stem, 0.022)),
  ]
}

/** A floor pattern of unit radius, whose middle is left clear out to 0.3. */
export function rangoli({ ground, tint, trim, secondTrim }: Tone): Item[] {
  const petals = (
    count: number,
    radius: number,
    length: number,
    offset: number,
    ...inks: [Ink, Ink]
  ): Item => {
    const shape = petal((2.2 * Math.PI * radius) / count / length)
    return repeat(
      round(count, radius * 0.97, length, offset),
      fill(shape, inks[0]),
      stroke(shape, trim, 0.007 / length),
      place(at(0, -0.14, 0.56), fill(DROP, inks[1])),
    )
  }
  const beads = (count: number, radius: number, size: number, offset = 0): Item =>
    repeat(round(count, radius, size, offset), fill(circle(0, 0, 1), trim))
  return [
    beads(24, 0.985, 0.015, 0.5),
    repeat(round(24, 0.86, 0.1), fill(DROP, trim)),
    petals(24, 0.72, 0.25, 0.5, tint, trim),
    petals(24, 0.68, 0.17, 0, secondTrim, ground),
    fill(circle(0, 0, 0.69), ground),
    stroke(circle(0, 0, 0.69) + circle(0, 0, 0.63), trim, 0.007),
    beads(72, 0.66, 0.012),
    petals(12, 0.38, 0.25, 0.5, secondTrim, trim),
    petals(12, 0.35, 0.22, 0, trim, ground),
    fill(circle(0, 0, 0.365), ground),
    stroke(circle(0, 0, 0.365) + circle(0, 0, 0.31), trim, 0.007),
    beads(40, 0.337, 0.011),
  ]
}
