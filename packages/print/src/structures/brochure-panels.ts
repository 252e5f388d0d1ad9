import type { Tone } from '../colour/scheme.ts'
import { type Block, column, drawIn, fits } from '../layout/block.ts'
import type { Frame } from '../layout/compose.ts'
import { captionedQr, contactsBlock } from '../layout/contacts.ts'
import { emblemBlock } from '../layout/emblem.ts'
import { menuLine } from '../layout/goods.ts'
import { CONTACTS, type Kit, only, PERSON, type Setting } from '../layout/kit.ts'
import { divider, spacedVoice } from '../layout/nameplate.ts'
import { paragraph, SMALLEST_MM } from '../layout/paragraph.ts'
import { pitchBlock } from '../layout/pitch.ts'
import { borderedGround } from '../layout/quiet-stage.ts'
import { at, descending, inset } from '../scene/geometry.ts'
import { rect } from '../scene/paths.ts'
import { clip, type Item, place } from '../scene/scene.ts'
import { isLatin } from '../type/coverage.ts'

export type Content = (setting: Setting) => Block

/** One panel between folds: a bordered ground, with its content as large as fits. */
export function panel(
  kit: Kit,
  { trim, reach }: Frame,
  tone: Tone,
  content: Content,
): Item[] | undefined {
  const area = inset(trim, trim.w * 0.11, trim.h * 0.09)
  const all = { ...reach, x: reach.x - trim.x }
  const ground = borderedGround(
    { w: trim.w, h: trim.h, all },
    kit.direction.border,
    tone,
    trim.h * 0.02,
  )
  const align = kit.align ?? (kit.direction.letterhead === 'centre' ? 'centre' : 'left')
  for (const size of descending(
    Math.max(SMALLEST_MM, Math.sqrt(trim.w * trim.h) * 0.028),
    SMALLEST_MM,
    0.93,
  )) {
    const block = content({ width: area.w, tone, align, size })
    if (fits(block, area))
      return [place(at(trim.x, 0), clip(rect(all), ...ground)), ...drawIn(block, area, align, 0.46)]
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
  const title = isLatin(kit.words.business ?? '') && headline(kit, text, setting, 2)
  return column([title, divider(kit, setting)], setting.size * 0.8, setting.align)
}

/** The emblem over the most telling line that the customer gave. */
export function statement(kit: Kit): Content {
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
        line && paragraph(business, signature, width),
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
    const size = setting.size * (goods.length > 7 ? 1.05 : 1.25) * kit.scale('goods')
    const lines = goods.map((good) =>
      menuLine(kit, good, { ...setting, size }, goods.length > 7 ? 0.6 : 1),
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
    const emblem = emblemBlock(
      { ...kit, picture: undefined },
      setting.tone,
      setting.size * 7,
      setting.width,
    )
    return column(
      [emblem, pitchBlock(only(kit, ['offer', 'dates']), setting)],
      setting.size * 2.4,
      setting.align,
    )
  }
}

export function contactPanel(kit: Kit, title: string, withCode: boolean): Content {
  return (setting) => {
    const { size, align } = setting
    const details = contactsBlock(
      only(kit, [...PERSON, ...CONTACTS]),
      { ...setting, align: 'left' },
      { phoneScale: 1 },
    )
    const code = withCode && captionedQr(kit, size * 8, setting)
    if (details.h === 0 && !code) return showpiece(kit)(setting)
    return column([heading(kit, title, setting), details, code], size * 2, align)
  }
}
