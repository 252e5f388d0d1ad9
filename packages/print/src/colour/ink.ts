import { separate, softProof } from './press.ts'

/** Cyan, magenta, yellow and black, each a whole percentage. */
export type Ink = readonly [c: number, m: number, y: number, k: number]

export const WHITE: Ink = [0, 0, 0, 0]
export const BLACK: Ink = [0, 0, 0, 100]
export const RICH_BLACK: Ink = [60, 50, 50, 100]

/** Four under the press's 300%, which leaves room for rounding when two inks are mixed. */
const MOST_INK = 296

function inkFrom(plate: (index: 0 | 1 | 2 | 3) => number): Ink {
  return [Math.round(plate(0)), Math.round(plate(1)), Math.round(plate(2)), Math.round(plate(3))]
}

/** The ink that prints nearest to an sRGB colour, given as `#rrggbb`. */
export function inkOf(hex: string): Ink {
  const plates = [...separate(Buffer.from(hex.slice(1), 'hex'))].map((value) => value / 2.55)
  const total = plates.reduce((sum, value) => sum + value)
  return inkFrom((index) => (plates[index] ?? 0) * Math.min(1, MOST_INK / total))
}

export function mix(from: Ink, to: Ink, share: number): Ink {
  return inkFrom((index) => from[index] + (to[index] - from[index]) * share)
}

function rgbOf(ink: Ink): number[] {
  return [...softProof(Uint8Array.from(ink, (percent) => Math.round(percent * 2.55)))]
}

/** How the ink looks on paper, as `#rrggbb`. */
export function hexOf(ink: Ink): string {
  return `#${Buffer.from(rgbOf(ink)).toString('hex')}`
}

/** WCAG relative luminance, from 0 for black to 1 for bare paper. */
export function luminance(ink: Ink): number {
  const [red = 0, green = 0, blue = 0] = rgbOf(ink).map((value) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

export function contrast(one: Ink, other: Ink): number {
  const [a, b] = [luminance(one) + 0.05, luminance(other) + 0.05]
  return Math.max(a / b, b / a)
}

export function looksBlack(ink: Ink): boolean {
  const rgb = rgbOf(ink)
  return Math.max(...rgb) < 80 && Math.max(...rgb) - Math.min(...rgb) < 24
}
