import { BLACK, contrast, type Ink, inkOf, looksBlack, mix, RICH_BLACK, WHITE } from './ink.ts'
import type { Palette } from './palettes.ts'

/** A ground and the inks that go on it. Text inks read on both `ground` and `tint`. */
export type Tone = {
  ground: Ink
  isDark: boolean
  /** Tone on tone, for texture that may run behind text. */
  tint: Ink
  text: Ink
  heading: Ink
  emphasis: Ink
  /** Ornament, which has only to be seen. */
  trim: Ink
  secondTrim: Ink
}

export type Scheme = Record<'light' | 'main' | 'deep' | 'accent', Tone> & {
  /** What covers most of a design. */
  base: Tone
  /** A strong colour that stands against the base. */
  band: Tone
  /** Dark against a pale base, and pale against any other. */
  opposite: Tone
}

type Inks = Record<keyof Palette, Ink> & { text?: Ink; textured: boolean }

/** WCAG's 4.5, and a little for rounding on the way to the screen. */
const READABLE = 4.7

/** The ink itself if it passes, or else the nearest that does on the way to `limit`. */
function pushed(ink: Ink, limit: Ink, passes: (ink: Ink) => boolean): Ink {
  for (let share = 0; share < 1; share += 0.05) {
    const candidate = mix(ink, limit, share)
    if (passes(candidate)) return candidate
  }
  return limit
}

function toneOn(wanted: Ink, inks: Inks): Tone {
  const { deep, main, accent, paper } = inks
  const isDark = contrast(wanted, BLACK) < READABLE
  const plain = isDark ? WHITE : BLACK
  const carriesText = (ink: Ink): boolean => contrast(ink, plain) >= READABLE
  const ground = pushed(wanted, RICH_BLACK, carriesText)
  const stands = (ink: Ink, ratio: number): boolean => contrast(ink, ground) >= ratio

  const tints = isDark
    ? [
        mix(ground, main, 0.4),
        mix(ground, main, 0.22),
        mix(ground, deep, 0.22),
        mix(ground, accent, 0.12),
      ]
    : [
        mix(ground, accent, 0.14),
        mix(ground, main, 0.06),
        mix(ground, main, 0.14),
        mix(ground, WHITE, 0.25),
      ]
  const faint = tints.find((ink) => stands(ink, 1.05) && !stands(ink, 1.3) && carriesText(ink))
  const tint = inks.textured && faint ? faint : ground

  const reads = (ink: Ink): boolean => stands(ink, READABLE) && contrast(ink, tint) >= READABLE
  const textInk = (...choices: [Ink, ...Ink[]]): Ink => {
    const ink = choices.find(reads) ?? pushed(choices[0], plain, reads)
    // Four plates never line up exactly, which blurs small black type.
    return looksBlack(ink) ? BLACK : ink
  }
  const chosen = inks.text && textInk(inks.text)
  const trims = isDark ? [accent, main, paper, deep] : [main, accent, deep, paper]
  const trim = trims.find((ink) => stands(ink, 2)) ?? plain
  const secondTrim = trims.find((ink) => ink !== trim && stands(ink, 1.35)) ?? trim

  return {
    ground,
    isDark,
    tint,
    text: chosen ?? plain,
    heading: chosen ?? (isDark ? textInk(paper) : textInk(deep)),
    emphasis: isDark ? textInk(accent) : textInk(main, deep),
    trim,
    secondTrim,
  }
}

type Choices = { ground: string; text?: string; textured: boolean }

export function schemeOf(palette: Palette, { ground, text, textured }: Choices): Scheme {
  const inks: Inks = {
    deep: inkOf(palette.deep),
    main: inkOf(palette.main),
    accent: inkOf(palette.accent),
    paper: inkOf(palette.paper),
    text: text === undefined ? undefined : inkOf(text),
    textured,
  }
  const base = toneOn(inkOf(ground), inks)
  const main = toneOn(inks.main, inks)
  const deep = toneOn(inks.deep, inks)
  const band = contrast(base.ground, deep.ground) > 1.15 ? deep : main
  const light = toneOn(inks.paper, inks)
  const opposite = contrast(base.ground, light.ground) > 1.8 ? light : band
  return { base, band, opposite, light, main, deep, accent: toneOn(inks.accent, inks) }
}

/** Black and one colour on bare paper, for stationery: every role is that colour or a tint of it. */
export function twoInkScheme(palette: Palette): Scheme {
  const strong = [palette.main, palette.deep].map(inkOf).find((ink) => contrast(ink, WHITE) > 5.4)
  const colour = !strong || looksBlack(strong) ? BLACK : strong
  const half = mix(WHITE, colour, 0.45)
  const paper: Tone = {
    ground: WHITE,
    isDark: false,
    tint: mix(WHITE, colour, 0.07),
    text: BLACK,
    heading: colour,
    emphasis: colour,
    trim: colour,
    secondTrim: half,
  }
  const solid: Tone = {
    ground: colour,
    isDark: true,
    tint: colour,
    text: WHITE,
    heading: WHITE,
    emphasis: WHITE,
    trim: WHITE,
    secondTrim: half,
  }
  const pale = { ...paper, ground: mix(WHITE, colour, 0.3), heading: BLACK, emphasis: BLACK }
  return {
    base: paper,
    light: paper,
    band: solid,
    opposite: solid,
    main: solid,
    deep: solid,
    accent: pale,
  }
}
