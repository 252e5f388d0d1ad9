import { BLACK, type Ink } from '../colour/ink.ts'
import type { Align } from '../directions/direction.ts'
import { type Block, column, figure, LEAN } from '../layout/block.ts'
import { setLines } from '../layout/paragraph.ts'
import { type Box, box, inset, MM_PER_PT } from '../scene/geometry.ts'
import { rule } from '../scene/paths.ts'
import { type Item, type Scene, stroke } from '../scene/scene.ts'
import { breakRunningText } from '../type/break-lines.ts'
import { isUrdu, settable } from '../type/coverage.ts'
import { houseVoices, urduHouseVoices } from '../type/house-voices.ts'

const A4 = box(0, 0, 210, 297)

export const MUTED: Ink = [0, 0, 0, 72]
export const HAIRLINE: Ink = [0, 0, 0, 25]
export const TINT: Ink = [0, 0, 0, 7]
export const MAGENTA: Ink = [10, 100, 25, 8]

/** An A4 page inside its margins, which any office printer reaches. */
export function pageWithin(marginMm: number): Box {
  return inset(A4, marginMm)
}

export function pageOf(items: Item[]): Scene {
  return { widthMm: A4.w, heightMm: A4.h, bleedMm: 0, items }
}

export type Type = { pt: number; voice?: keyof typeof houseVoices; ink?: Ink; align?: Align }

/** An English sentence may open with an Urdu quotation, and an Urdu one with an English word. */
function isMostlyUrdu(line: string): boolean {
  const letters = line.match(/\p{L}/gu) ?? []
  return letters.filter(isUrdu).length > letters.length / 2
}

/** Anybody's text, wrapped to a width and as wide as its longest line. Nothing in it can fail. */
export function text(words: string, type: Type, width = Infinity): Block {
  const line = settable(words)
  if (!line) return column([], 0, 'left')
  const readsLeftward = isMostlyUrdu(line)
  const voice = (readsLeftward ? urduHouseVoices : houseVoices)[type.voice ?? 'text']
  const size = type.pt * MM_PER_PT
  const { ink = BLACK, align = readsLeftward ? 'right' : 'left' } = type
  const lines = breakRunningText(line, voice, width / size)
  return setLines(line, lines, { voice, size, ink, align, live: true })
}

/** Small capitals over what they name. */
export function caption(words: string, pt = 7.5): Block {
  return text(words, { pt, voice: 'label', ink: MUTED })
}

/** A block that takes up a whole width, as a table's cell does. */
export function cell(block: Block, width: number, align: Align = 'left'): Block {
  return figure(Math.max(width, block.w), Math.max(block.h, 1e-6), ({ x, y, w }) =>
    block.draw(x + (w - block.w) * LEAN[align], y),
  )
}

export function divider(width: number, ink = HAIRLINE, weightMm = 0.2): Block {
  return figure(width, weightMm, ({ x, y }) => [stroke(rule(x, y, width), ink, weightMm)])
}

/** A person or a shop: the name, and the lines of an address under it. */
export type Party = { name: string; lines: string[] }

export function party(role: string, { name, lines }: Party, pt: number, width: number): Block {
  const details = [
    text(name, { pt: pt * 1.2, voice: 'strong' }, width),
    ...lines.map((line) => text(line, { pt }, width)),
  ]
  return cell(column([caption(role), column(details, pt * 0.13, 'left')], 2, 'left'), width)
}
