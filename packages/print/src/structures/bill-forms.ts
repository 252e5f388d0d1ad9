import { mix } from '../colour/ink.ts'
import { apart, type Block, column, drawIn, figure, row } from '../layout/block.ts'
import { captionedQr } from '../layout/contacts.ts'
import { mark } from '../layout/emblem.ts'
import type { Kit } from '../layout/kit.ts'
import { paragraph } from '../layout/paragraph.ts'
import { plated } from '../layout/plate.ts'
import { at, type Box, box, inset, times } from '../scene/geometry.ts'
import { d, rect, roundRect, rule } from '../scene/paths.ts'
import { fill, type Item, place, stroke } from '../scene/scene.ts'

/** What every part of a form is drawn with. `size` is that of its labels. */
export type Pen = { kit: Kit; width: number; size: number; live?: boolean }

/** A table's columns, each with its share of the width, and the lines of its totals. */
export type Table = { columns: [label: string, share: number][]; totals: string[] }

/** Room for a line of handwriting. */
const WRITING_MM = 6.5
const HAIRLINE_MM = 0.15

function label({ kit, size, width, live }: Pen, text: string, strong = false): Block {
  const { base } = kit.tones
  const [voice, ink] = strong ? [kit.fonts.strong, base.heading] : [kit.fonts.text, base.text]
  return paragraph(text, { voice, size, ink, align: 'right', live }, width)
}

/** A label, and a line to write on that takes up the rest of `width`. */
export function blank(pen: Pen, text: string, width = pen.width): Block {
  const words = text ? label(pen, text) : undefined
  const gap = words ? pen.size * 0.5 : 0
  const line = figure(
    Math.max(pen.size, width - (words?.w ?? 0) - gap),
    pen.size,
    ({ x, y, w, h }) => [stroke(rule(x, y + h, w), pen.kit.tones.base.secondTrim, HAIRLINE_MM)],
  )
  return row([words, line], gap, 1)
}

/** The number, what the form is, and the date. "No." is text, by which the press finds its blank. */
export function titleRow(pen: Pen, title: string): Block {
  const { kit, width, size } = pen
  const plate = plated(kit, title, { width, tone: kit.tones.base, align: 'centre', size })
  const side = Math.min(width * 0.3, (width - plate.w) / 2 - size)
  return row(
    [blank({ ...pen, live: true }, 'No.', side), plate, blank(pen, 'Date', side)],
    (width - plate.w) / 2 - side,
  )
}

export function signOff(pen: Pen, note: Block): Block {
  const { kit, width, size } = pen
  const code = captionedQr(kit, size * 5.5, { width, tone: kit.tones.base, align: 'left', size })
  const left = row([code, note], size, 1)
  const narrow = { ...pen, width: width - left.w - size }
  const signer = label(narrow, `For ${kit.words.business}`, true)
  return apart(
    left,
    column([signer, label(narrow, 'Authorised signature')], size * 2.4, 'right'),
    width,
    size,
    1,
  )
}

export function thanks(pen: Pen): Block {
  return column(
    [label(pen, 'E. & O. E.'), !pen.kit.qr && label(pen, 'Thank you', true)],
    pen.size * 0.3,
    'left',
  )
}

export function amountBox(pen: Pen): Block {
  const { kit, size } = pen
  const sign = label({ ...pen, size: size * 1.7 }, '₹', true)
  return figure(size * 11, size * 3.4, (area) => [
    fill(roundRect(area, size * 0.5), kit.tones.base.tint),
    stroke(roundRect(area, size * 0.5), kit.tones.base.trim, 2 * HAIRLINE_MM),
    ...drawIn(sign, inset(area, size * 0.8), 'left'),
  ])
}

/** The ruled table of items with its totals, or undefined if fewer than four items would fit. */
export function itemTable(pen: Pen, { columns, totals }: Table, area: Box): Item[] | undefined {
  const { base, band } = pen.kit.tones
  const { x, y, w, h } = area
  const headMm = pen.size * 2.2
  const rows = Math.floor((h - headMm) / Math.max(WRITING_MM, pen.size * 2.2))
  if (rows - totals.length < 4) return undefined
  const rowMm = (h - headMm) / rows
  const sumsTop = y + h - totals.length * rowMm

  let next = x
  const cells = columns.map(([text, share]) => {
    next += share * w
    return { text, cell: box(next - share * w, y, share * w, headMm) }
  })
  const amountsLeft = cells.at(-1)?.cell.x ?? x
  const sumsLeft = cells.at(-3)?.cell.x ?? x
  const verticals = cells
    .slice(1)
    .map(
      ({ cell }) =>
        d`M${cell.x} ${y + headMm}V${cell.x === amountsLeft || cell.x === sumsLeft ? y + h : sumsTop}`,
    )
  const itemRules = times(rows - totals.length - 1, (index) =>
    rule(x, y + headMm + (index + 1) * rowMm, w),
  )
  const sumRules = totals.map((_, index) =>
    index ? rule(sumsLeft, sumsTop + index * rowMm, x + w - sumsLeft) : rule(x, sumsTop, w),
  )
  const headStyle = {
    voice: pen.kit.fonts.strong,
    size: pen.size * 0.92,
    ink: band.text,
    align: 'centre',
  } as const
  const sumCell = (index: number, left: number, right: number): Box =>
    inset(box(left, sumsTop + index * rowMm, right - left, rowMm), pen.size * 0.6, 0)

  return [
    fill(
      rect(box(amountsLeft, y, x + w - amountsLeft, h)) +
        rect(box(sumsLeft, y + h - rowMm, amountsLeft - sumsLeft, rowMm)),
      base.tint,
    ),
    place(
      at(x + w * 0.31, (y + headMm + sumsTop) / 2, Math.min(w * 0.17, (sumsTop - y) * 0.3)),
      mark(pen.kit, base.tint),
    ),
    stroke(itemRules.join(''), mix(base.ground, base.trim, 0.35), HAIRLINE_MM),
    stroke([...verticals, ...sumRules].join(''), base.trim, HAIRLINE_MM),
    stroke(rect(area), base.trim, 2 * HAIRLINE_MM),
    fill(rect(box(x, y, w, headMm)), band.ground),
    ...cells.flatMap(({ text, cell }) =>
      drawIn(paragraph(text, headStyle, cell.w), cell, 'centre'),
    ),
    ...totals.flatMap((text, index) =>
      drawIn(
        label(pen, text, index === totals.length - 1),
        sumCell(index, sumsLeft, amountsLeft),
        'right',
      ),
    ),
    ...drawIn(
      label({ ...pen, size: pen.size * 0.85 }, 'Rupees in words'),
      sumCell(0, x, sumsLeft),
      'left',
    ),
  ]
}
