import { printAreaOf, SAFE_MM } from '@printmarket/domain'
import { WHITE } from '../colour/ink.ts'
import { type Block, column, drawIn, fits, row } from '../layout/block.ts'
import { frameOf } from '../layout/frame.ts'
import { SMALLEST_MM } from '../layout/paragraph.ts'
import { between, type Box, descending } from '../scene/geometry.ts'
import { rect } from '../scene/paths.ts'
import { fill, type Item } from '../scene/scene.ts'
import {
  amountBox,
  blank,
  itemTable,
  type Pen,
  signOff,
  type Table,
  thanks,
  titleRow,
} from './bill-forms.ts'
import { letterhead } from './letterhead.ts'
import { sceneOf, type Structure } from './structure.ts'

/** Draws a form in the area under the letterhead, unless it does not fit. */
type Form = (pen: Pen, area: Box) => Item[] | undefined

function pair(pen: Pen, first: string, second: string): Block {
  return row(
    [blank(pen, first, pen.width * 0.6), blank(pen, second, pen.width * 0.4 - pen.size)],
    pen.size,
    1,
  )
}

function itemised(title: string, buyer: (pen: Pen) => Block[], table: Table): Form {
  return (pen, area) => {
    const top = column([titleRow(pen, title), ...buyer(pen)], pen.size * 1.3, 'left')
    const bottom = signOff(pen, thanks(pen))
    const tableArea = between(
      area.x,
      area.y + top.h + pen.size * 1.2,
      area.x + area.w,
      area.y + area.h - bottom.h - pen.size,
    )
    const items =
      fits(top, area) && fits(bottom, area) ? itemTable(pen, table, tableArea) : undefined
    return items && [...drawIn(top, area, 'left', 0), ...items, ...drawIn(bottom, area, 'left', 1)]
  }
}

const cashMemo = itemised('CASH MEMO', (pen) => [pair(pen, 'Name', 'Phone')], {
  columns: [
    ['No.', 0.09],
    ['Particulars', 0.45],
    ['Qty', 0.12],
    ['Rate', 0.14],
    ['Amount', 0.2],
  ],
  totals: ['Total'],
})

const taxInvoice = itemised(
  'TAX INVOICE',
  (pen) => [
    ...(pen.kit.words.gstin ? [] : [blank(pen, 'Our GSTIN', pen.width * 0.6)]),
    pair(pen, 'Billed to', 'GSTIN'),
    pair(pen, 'Address', 'State'),
  ],
  {
    columns: [
      ['No.', 0.07],
      ['Description', 0.39],
      ['HSN', 0.12],
      ['Qty', 0.1],
      ['Rate', 0.14],
      ['Amount', 0.18],
    ],
    totals: ['Taxable value', 'CGST', 'SGST', 'IGST', 'Grand total'],
  },
)

const receipt: Form = (pen, area) => {
  const lines = [
    'Received with thanks from',
    '',
    'the sum of rupees',
    '',
    'towards',
    'by cash / UPI / cheque no.',
  ]
  const parts = [
    titleRow(pen, 'RECEIPT'),
    ...lines.map((text) => blank(pen, text)),
    amountBox(pen),
    signOff(pen, column([], 0, 'left')),
  ]
  const gap = (area.h - column(parts, 0, 'left').h) / (parts.length - 1)
  const form = column(parts, gap, 'left')
  return gap >= pen.size && fits(form, area) ? drawIn(form, area, 'left') : undefined
}

const forms = new Map([
  ['gst-invoice-book', taxInvoice],
  ['receipt-book', receipt],
])

export const billBook: Structure = {
  omits: ['offer', 'dates'],
  spare: ['goods', 'tagline', 'qr'],
  twoInks: true,
  build(kit, format) {
    const { widthMm, heightMm } = format.size
    const frame = frameOf(widthMm, heightMm, 0, SAFE_MM)
    const margin = Math.max(SAFE_MM + 1, widthMm * 0.05)
    const page = between(printAreaOf(format).bindingMm, margin, widthMm - margin, heightMm - margin)
    const form = forms.get(format.productId) ?? cashMemo
    for (const size of descending(Math.max(SMALLEST_MM, 1.6 + widthMm * 0.01), SMALLEST_MM, 0.92)) {
      const head = letterhead(kit, page.w, size)
      if (!head || !fits(head, page)) continue
      const drop = head.h + size * 1.3
      const body = form(
        { kit, width: page.w, size },
        { ...page, y: page.y + drop, h: page.h - drop },
      )
      if (body)
        return [
          sceneOf(frame, [
            fill(rect(frame.trim), WHITE),
            ...drawIn(head, page, 'left', 0),
            ...body,
          ]),
        ]
    }
    return [undefined]
  },
}
