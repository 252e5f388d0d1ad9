import { icon } from '../ornament/motifs.ts'
import { at } from '../scene/geometry.ts'
import { place } from '../scene/scene.ts'
import type { Voice } from '../type/font-pairs.ts'
import { apart, type Block, column, figure, flow, row } from './block.ts'
import type { Field, Kit, Setting } from './kit.ts'
import { paragraph, SMALLEST_MM } from './paragraph.ts'
import { qrBlock } from './qr.ts'

/** A line of text after its icon. */
export function labelled(name: string, text: string, voice: Voice, setting: Setting): Block {
  const { tone, width } = setting
  const size = Math.max(setting.size, SMALLEST_MM)
  const sign = figure(size, size, ({ x, y }) => [
    place(at(x + size / 2, y + size * 0.47, size * 0.54), icon(name, tone.emphasis, 2)),
  ])
  const align = setting.align === 'right' ? 'right' : 'left'
  const words = paragraph(text, { voice, size, ink: tone.text, align }, width - 1.5 * size)
  return row(
    align === 'right' ? [words, sign] : [sign, words],
    size * 0.5,
    words.h < 1.8 * size ? 0.5 : 0,
  )
}

function personBlock(kit: Kit, { width, tone, align, size }: Setting): Block {
  const { words, fonts } = kit
  const name = {
    voice: fonts.strong,
    size: size * 1.2 * kit.scale('person'),
    ink: tone.heading,
    align,
  }
  const title = {
    voice: fonts.text,
    size: size * 0.95 * kit.scale('title'),
    ink: tone.emphasis,
    align,
  }
  const parts = [
    words.person && paragraph(words.person, name, width),
    words.title && paragraph(words.title, title, width),
  ]
  const together = row(parts, size * 0.7, 0.85)
  return together.w <= width ? together : column(parts, size * 0.2, align)
}

export type ContactStyle = {
  /** The phone's size against the other details. */
  phoneScale: number
  /** The QR code's side in ems, where the code goes here. */
  qrEm?: number
  /** Shares lines between details even when aligned to a side. */
  dense?: boolean
  /** The QR code is the point of the piece, and stands over the details. */
  qrFirst?: boolean
}

function detailsBlock(kit: Kit, setting: Setting, { phoneScale, dense }: ContactStyle): Block {
  const { words, fonts } = kit
  const { width, size, align } = setting
  const entry = (field: Field, name: string, text?: string): Block[] =>
    text ? [labelled(name, text, fonts.text, { ...setting, size: size * kit.scale(field) })] : []
  const phoneSetting = { ...setting, size: size * phoneScale * kit.scale('phones') }
  const phones = (words.phones ?? []).map((phone) =>
    labelled('phone', phone, fonts.strong, phoneSetting),
  )
  const online = [...entry('email', 'mail', words.email), ...entry('site', 'world', words.site)]
  const address = entry('address', 'map-pin', words.address)
  const accounts = [
    ...entry('upiId', 'currency-rupee', words.upiId && `UPI ${words.upiId}`),
    ...entry('gstin', 'receipt-tax', words.gstin && `GSTIN ${words.gstin}`),
  ]

  const gaps = { across: size * 1.3, down: size * (dense ? 0.3 : 0.48) }
  const flowed = (blocks: Block[]): Block => flow(blocks, width, gaps, align)
  const others = [...online, ...address, ...accounts]
  const oneLine = row([personBlock(kit, setting), ...phones, ...others], gaps.across * 1.5)
  if (phoneScale > 1 && oneLine.w <= width) return oneLine
  const head = [personBlock(kit, setting), phoneScale > 1 && flowed(phones)]
  const small = phoneScale > 1 ? [] : phones
  const rest =
    dense || align === 'centre' || phoneScale > 1
      ? flowed([...small, ...others])
      : column([flowed(small), ...others], gaps.down, align)
  return column([...head, rest], gaps.down * 1.5, align)
}

export function captionedQr(kit: Kit, side: number, { tone, size }: Setting): Block | undefined {
  if (!kit.qr) return undefined
  const code = qrBlock(kit.qr.payload, side)
  const style = {
    voice: kit.fonts.text,
    size: size * 0.8,
    ink: tone.text,
    align: 'centre',
  } as const
  return column([code, paragraph(kit.qr.caption, style, code.w * 1.1)], size * 0.35, 'centre')
}

/** Who to ask for and how to reach them, with the QR code at the side or, if narrow, below. */
export function contactsBlock(kit: Kit, setting: Setting, style: ContactStyle): Block {
  const { width, size, align } = setting
  const code = style.qrEm ? captionedQr(kit, size * style.qrEm, setting) : undefined
  if (!code) return detailsBlock(kit, setting, style)
  const beside = width - code.w - 1.5 * size
  if (style.qrFirst || beside < 13 * size)
    return column([code, detailsBlock(kit, setting, style)], size * 0.6, align)
  const details = detailsBlock(kit, { ...setting, width: beside, align: 'left' }, style)
  return align === 'centre'
    ? row([details, code], Math.min(3 * size, width - details.w - code.w))
    : apart(details, code, width, size)
}
