import { mix } from '../colour/ink.ts'
import type { Tone } from '../colour/scheme.ts'
import { type Block, column, drawIn, fits } from '../layout/block.ts'
import { captionedQr, contactsBlock } from '../layout/contacts.ts'
import { emblemBlock, mark } from '../layout/emblem.ts'
import type { Frame } from '../layout/frame.ts'
import { menuLine } from '../layout/goods.ts'
import { CONTACTS, type Kit, only, PERSON, type Setting } from '../layout/kit.ts'
import { divider, nameplate, spacedVoice } from '../layout/nameplate.ts'
import { paragraph, SMALLEST_MM } from '../layout/paragraph.ts'
import { pitchBlock } from '../layout/pitch.ts'
import { borderedGround } from '../layout/quiet-stage.ts'
import { frieze } from '../ornament/borders.ts'
import { tossed } from '../ornament/tossed.ts'
import { at, box, descending, inset } from '../scene/geometry.ts'
import { rect } from '../scene/paths.ts'
import { clip, fill, type Item, place } from '../scene/scene.ts'
import { isLatin } from '../type/coverage.ts'

export type Content = (setting: Setting) => Block

/** A pale page under a head, `depth` deep, that is printed all over with the trade's picture. */
function valance(kit: Kit, { trim, reach }: Frame, tone: Tone, depth: number): Item[] {
  const { main } = kit.tones
  const faint = mix(main.ground, main.trim, 0.55)
  const area = { ...reach, h: depth - reach.y }
  const edge = box(reach.x, depth + trim.h * 0.006, reach.w, trim.h * 0.022)

  const pattern = tossed(mark(kit, faint), area, trim.h * 0.12, faint)
  const hem = box(reach.x, trim.h * 0.965, reach.w, trim.h * 0.1)
  return [
    fill(rect(box(reach.x, depth - 1, reach.w, hem.y - depth + 2)), tone.ground),
    clip(rect(area), fill(rect(area), main.ground), ...pattern),
    frieze(kit.direction.border, edge, tone, true),
    fill(rect(hem), main.ground),
  ]
}

/** One panel between folds, with its content as large as fits under a patterned head, if any. */
export function panel(
  kit: Kit,
  frame: Frame,
  tone: Tone,
  content: Content,
  headShare = 0,
): Item[] | undefined {
  const { trim, reach } = frame
  const head = trim.h * headShare
  const area = inset({ ...trim, y: head, h: trim.h - head }, trim.w * 0.11, trim.h * 0.075)
  const all = { ...reach, x: reach.x - trim.x }
  const ground = head
    ? valance(kit, frame, tone, head)
    : [
        place(
          at(trim.x, 0),
          clip(
            rect(all),
            ...borderedGround(
              { w: trim.w, h: trim.h, all },
              kit.direction.border,
              tone,
              trim.h * 0.02,
            ),
          ),
        ),
      ]
  const align = kit.align(kit.direction.letterhead === 'centre' ? 'centre' : 'left')
  const most = Math.max(SMALLEST_MM, Math.sqrt(trim.w * trim.h) * 0.031)
  for (const size of descending(most, SMALLEST_MM, 0.93)) {
    const block = content({ width: area.w, tone, align, size })
    if (fits(block, area))
      return [...ground, ...drawIn(block, area, align, headShare > 0.2 ? 0.36 : head ? 0.1 : 0.46)]
  }
  return undefined
}

function headline(
  kit: Kit,
  text: string,
  { width, tone, align, size }: Setting,
  em: number,
): Block {
  return paragraph(
    text,
    { voice: kit.fonts.display, size: size * em, ink: tone.heading, align },
    width,
  )
}

/** Our own headings are English, so a design in another script goes without them. */
function heading(kit: Kit, text: string, setting: Setting): Block {
  const parts = isLatin(kit.words.business ?? '')
    ? [headline(kit, text, setting, 2), divider(kit, setting)]
    : []
  return column(parts, setting.size * 0.8, setting.align)
}

/** The emblem over the most telling line that the customer gave. */
export function statement(kit: Kit, footnote?: Content): Content {
  const { tagline, trade, business = '' } = kit.words
  return (setting) => {
    const { width, tone, align, size } = setting
    const line = tagline ?? trade
    const signature = { voice: spacedVoice(kit.fonts), size: size * 0.9, ink: tone.emphasis, align }
    return column(
      [
        emblemBlock(kit, tone, size * (kit.picture?.role === 'photo' ? 20 : 11), width),
        headline(kit, line ?? business, setting, 2.7),
        divider(kit, setting),
        footnote
          ? footnote({ ...setting, size: size * 0.8 })
          : line && paragraph(business, signature, width),
      ],
      size * 1.8,
      align,
    )
  }
}

export function showpiece(kit: Kit): Content {
  return ({ width, tone }) => emblemBlock(kit, tone, width, width)
}

/** `title` is left out where the list runs on from the panel before. */
export function goodsPanel(kit: Kit, goods: string[], title?: string): Content {
  return (setting) => {
    const size = setting.size * (goods.length > 7 ? 1 : 1.15) * kit.scale('goods')
    const lines = goods.map((good) =>
      menuLine(kit, good, { ...setting, size }, goods.length > 7 ? 0.55 : 0.8),
    )
    return column(
      [title && heading(kit, title, setting), column(lines, 0, 'left')],
      size,
      setting.align,
    )
  }
}

export function offerPanel(kit: Kit): Content {
  return (setting) => {
    const { offer, dates = '' } = kit.words
    return offer
      ? pitchBlock(only(kit, ['offer', 'dates']), setting)
      : headline(kit, dates, setting, 2.8)
  }
}

/** The name in full, over the trade. */
export function namePanel(kit: Kit): Content {
  return (setting) => nameplate(only(kit, ['business', 'trade']), setting, setting.size * 3)
}

/** Every way to reach the business, under its name. */
export function contactPanel(kit: Kit): Content {
  return (setting) => {
    const { size, align } = setting
    const details = contactsBlock(
      only(kit, [...PERSON, ...CONTACTS]),
      { ...setting, size: size * 0.92 },
      { phoneScale: 1.3 },
    )
    const name = nameplate(only(kit, ['business']), setting, size * 2.2)
    return column([name, details, captionedQr(kit, size * 7, setting)], size * 1.6, align)
  }
}

/** The phone numbers as a headline, or else the emblem. */
export function callPanel(kit: Kit): Content {
  return (setting) => {
    const { tone, size, width, align } = setting
    const { phones, address } = kit.words
    const details = contactsBlock(only(kit, ['phones', 'address']), setting, { phoneScale: 1.7 })
    const title = heading(kit, phones ? 'Call us today' : 'Come and see us', setting)
    return phones || address
      ? column([title, details], size * 1.6, align)
      : emblemBlock(kit, tone, size * 12, width)
  }
}
