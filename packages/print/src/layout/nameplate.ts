import { mix, RICH_BLACK, WHITE } from '../colour/ink.ts'
import { frieze } from '../ornament/borders.ts'
import { box } from '../scene/geometry.ts'
import { diamond, rect, rule } from '../scene/paths.ts'
import { fill, stroke } from '../scene/scene.ts'
import { breakToWidth, nameBreaks, widestEm } from '../type/break-lines.ts'
import type { FontPair, Voice } from '../type/font-pairs.ts'
import { type Block, column, figure, padded } from './block.ts'
import type { Kit, Setting } from './kit.ts'
import { paragraph, setLines, SMALLEST_MM } from './paragraph.ts'
import { plated } from './plate.ts'

const spacedVoices = new WeakMap<FontPair, Voice>()

/** The pair's strong face in spaced capitals, for the line under a name. */
export function spacedVoice(fonts: FontPair): Voice {
  const voice = spacedVoices.get(fonts) ?? { ...fonts.strong, capitals: true, trackingEm: 0.13 }
  spacedVoices.set(fonts, voice)
  return voice
}

/** The fewest lines in which the name is nearly as large as it may be. */
function breakName(
  kit: Kit,
  name: string,
  most: number,
  width: number,
): { lines: string[]; size: number } {
  const voice = kit.fonts.display
  const tries = nameBreaks(name, voice).map((lines) => {
    const size = Math.min(most, width / widestEm(lines, voice))
    return { lines, size, merit: size * (kit.scale('business') > 1 ? 0.95 : 0.84) ** lines.length }
  })
  const best = tries.reduce((one, other) => (other.merit > one.merit ? other : one))
  if (best.size >= SMALLEST_MM) return best
  return { lines: breakToWidth(name, voice, width / SMALLEST_MM), size: SMALLEST_MM }
}

export function divider(kit: Kit, { tone, size, width }: Setting): Block | undefined {
  if (kit.ornament < 0) return undefined
  if (kit.ornament > 0) {
    return figure(Math.min(width, size * (7 + 4 * kit.ornament)), size * 0.8, (area) => [
      frieze(kit.direction.border, area, tone),
    ])
  }
  if (kit.direction.divider === 'bar') {
    return figure(size * 2.6, size * 0.4, ({ x, y, w }) => [
      fill(rect(box(x, y + size * 0.1, w, size * 0.2)), tone.trim),
    ])
  }
  if (kit.direction.divider !== 'diamond') return undefined
  return figure(Math.min(width, size * 9), size * 0.6, ({ x, y, w, h }) => {
    const [middle, level, arm] = [x + w / 2, y + h / 2, w / 2 - size * 1.1]
    const gems = [-0.65, 0, 0.65].map((step) =>
      diamond(middle + step * size, level, size * (step ? 0.14 : 0.3)),
    )
    return [
      stroke(rule(x, level, arm) + rule(x + w - arm, level, arm), tone.trim, size * 0.055),
      fill(gems.join(''), tone.trim),
    ]
  })
}

/** A greeting or an event is news, where a trade is only a label. */
const OCCASION =
  /\b(?:happy|mubarak|wishes|greetings|shubh|sale|opening|welcome)\b|शुभ|बधाई|मुबारक|مبارک/i

function tradeLine(kit: Kit, trade: string, setting: Setting, nameMm: number): Block {
  const { fonts, direction, words } = kit
  const { width, tone, align } = setting
  const size = setting.size * 0.95 * kit.scale('trade')
  const style = { size, ink: tone.emphasis, align }
  if (OCCASION.test(trade)) {
    const headline = Math.max(size, nameMm * 0.56 * kit.scale('trade'))
    return paragraph(trade, { ...style, voice: fonts.display, size: headline }, width)
  }
  if (direction.divider === 'plate' && !words.offer) return plated(kit, trade, { ...setting, size })
  return paragraph(
    trade,
    { ...style, voice: trade.length > 30 ? fonts.strong : spacedVoice(fonts) },
    width,
  )
}

/** The name at up to `most`, and what goes under it. `nameMm` is the size that it reached. */
export function nameplate(kit: Kit, setting: Setting, most: number): Block & { nameMm: number } {
  const { words, fonts, direction } = kit
  const { width, tone, align } = setting
  const name = words.business ?? ''
  const measure = width * Math.min(1, 0.92 * Math.max(1, kit.scale('business')))
  const { lines, size: nameMm } = breakName(kit, name, most, measure)
  const shade = tone.isDark ? mix(tone.ground, RICH_BLACK, 0.6) : mix(tone.ground, WHITE, 0.85)
  const shadow = direction.shadowed && nameMm > 5 && tone.ground !== WHITE ? shade : undefined
  const heading = setLines(name, lines, {
    voice: fonts.display,
    size: nameMm,
    ink: tone.heading,
    align,
    shadow,
  })

  const { size } = setting
  const trade = words.trade && tradeLine(kit, words.trade, setting, nameMm)
  const taglineStyle = {
    voice: fonts.text,
    size: size * kit.scale('tagline'),
    ink: tone.text,
    align,
  }
  const tagline = words.tagline && paragraph(words.tagline, taglineStyle, width)
  const hasRoom = Boolean(trade || tagline) && nameMm > 2.2 * size
  const flourish = (hasRoom || kit.ornament > 0) && divider(kit, setting)

  const identity = column(
    [padded(heading, 0, nameMm * 0.09), flourish, trade, tagline],
    size * 0.55,
    align,
  )
  return { ...identity, nameMm }
}
