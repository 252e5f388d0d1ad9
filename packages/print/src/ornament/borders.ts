import type { Tone } from '../colour/scheme.ts'
import { at, type Box, times } from '../scene/geometry.ts'
import { circle, diamond, polygon, rect, sparkle } from '../scene/paths.ts'
import { clip, fill, type Item, place, repeat, stroke } from '../scene/scene.ts'
import { DROP, LEAF, marigold, paisley, petal, round } from './figures.ts'

/** One repeat of a running ornament. It stands on the origin and is one unit tall. */
export type Border = { width: number; tile(tone: Tone): Item[] }

// prettier-ignore
export const borders = {
  halfMoons: { width: 2, tile: (t) => [fill('M-1 0V-1A1 1 0 0 1 0 0Z', t.trim), fill(circle(0.5, -0.5, 0.42), t.secondTrim)] },
  laurel: { width: 0.62, tile: (t) => [stroke('M-.31 -.5H.31', t.trim, 0.04), repeat([at(-0.3, -0.5, 0.74, 52), at(-0.3, -0.5, 0.74, 128)], fill(LEAF, t.trim))] },
  beads: { width: 1.2, tile: (t) => [fill(circle(-0.3, -0.5, 0.28), t.trim), fill(circle(0.3, -0.5, 0.14), t.secondTrim)] },
  slashes: { width: 1, tile: (t) => [fill(polygon([-0.55, 0], [0.05, -1], [0.55, -1], [-0.05, 0]), t.trim)] },
  chevrons: { width: 1.5, tile: (t) => [t.trim, t.secondTrim].map((ink, i) => place(at(i * 0.75 - 0.8, 0), fill('M0 0L.4 -.5L0 -1H.45L.85 -.5L.45 0Z', ink))) },
  arcade: { width: 0.85, tile: (t) => [stroke(petal(0.85), t.trim, 0.07), fill(diamond(0, -0.36, 0.13, 0.2), t.trim), fill(circle(0.44, -0.86, 0.07), t.trim)] },
  lotus: { width: 0.9, tile: (t) => [place(at(0.45, 0, 0.82), fill(petal(0.8), t.secondTrim)), fill(petal(0.86), t.trim), place(at(0, -0.14, 0.5), fill(DROP, t.ground))] },
  mangoes: { width: 0.95, tile: (t) => [place(at(-0.16, -0.02, 1, 18), ...paisley(t)), fill(diamond(0.44, -0.2, 0.07, 0.11), t.secondTrim)] },
  confetti: { width: 1.6, tile: (t) => [fill(sparkle(-0.4, -0.5, 0.48), t.trim), fill(circle(0.4, -0.5, 0.16), t.secondTrim)] },
  rays: { width: 1.1, tile: (t) => [stroke('M0 0V-1M-.22 0V-.6M.22 0V-.6M-.44 0V-.32M.44 0V-.32', t.trim, 0.07), fill(diamond(0.55, -0.78, 0.1, 0.17), t.trim)] },
  pennants: { width: 1.1, tile: (t) => [fill('M0 0L.55 -.62L1.1 0Z', t.secondTrim), fill('M-.5 0L0 -1L.5 0Z', t.trim)] },
  ripples: { width: 1.7, tile: (t) => [stroke('M-.8 0A.8 .8 0 0 1 .8 0', t.trim, 0.13), fill('M-.5 0A.5 .5 0 0 1 .5 0Z', t.secondTrim)] },
  awning: { width: 1.6, tile: (t) => [t.trim, t.secondTrim].map((ink, i) => place(at(i * 0.8 - 0.4, 0), fill('M-.4 0V-.6A.4 .4 0 0 1 .4 -.6V0Z', ink))) },
  ticks: { width: 0.36, tile: (t) => [stroke('M0 -.1V-.8', t.trim, 0.06)] },
  garland: { width: 1.8, tile: (t) => [place(at(-0.45, -0.5, 0.5), ...marigold(t.trim, t.ground)), place(at(0.45, -0.5, 0.42), ...marigold(t.secondTrim, t.ground))] },
  guilloche: { width: 0.5, tile: (t) => [stroke('M-1 -.05C-.4 -.05 -.6 -.95 0 -.95C.6 -.95 .4 -.05 1 -.05', t.trim, 0.05)] },
} satisfies Record<string, Border>

/** The border along a strip, a whole number of times. `hanging` turns it upside down. */
export function frieze(border: Border, strip: Box, tone: Tone, hanging = false): Item {
  const count = Math.max(1, Math.round(strip.w / (border.width * strip.h)))
  const step = strip.w / count
  const places = times(count + 2, (index) =>
    at(
      strip.x + (index - 0.5) * step,
      strip.y + (hanging ? 0 : strip.h),
      step / border.width,
      hanging ? 180 : 0,
    ),
  )
  const room = { ...strip, y: strip.y - strip.h / 2, h: 2 * strip.h }
  return clip(rect(room), repeat(places, ...border.tile(tone)))
}

/** The border round a unit disc, outside the radius `inner`. */
export function wreath(border: Border, inner: number, tone: Tone): Item[] {
  const height = (1 - inner) * 0.9
  const foot = 1 - height
  const count = Math.round((2 * Math.PI * (foot + height * 0.2)) / (border.width * height))
  return [
    repeat(round(count, foot, height), ...border.tile(tone)),
    stroke(circle(0, 0, inner), tone.trim, height * 0.06),
  ]
}

/**
 * Wreath within wreath in the tone's tint, faint enough to lie behind text. It belongs on a corner,
 * so only the quarter above and to the right of the origin is drawn.
 */
export function watermark(border: Border, tone: Tone): Item[] {
  const faint = { ...tone, trim: tone.tint, secondTrim: tone.tint }
  const quarter = wreath(border, 0.8, faint).map((item) =>
    item.kind === 'group'
      ? { ...item, at: item.at.filter(([, , , , x, y]) => x > -0.3 && y < 0.3) }
      : item,
  )
  return times(4, (index) => place(at(0, 0, 0.76 ** index), ...quarter))
}
