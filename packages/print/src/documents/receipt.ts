import { BLACK, type Ink } from '../colour/ink.ts'
import { apart, type Block, column, drawIn, padded, row } from '../layout/block.ts'
import { roundRect } from '../scene/paths.ts'
import { type Scene, stroke } from '../scene/scene.ts'
import {
  caption,
  cell,
  divider,
  MAGENTA,
  MUTED,
  pageOf,
  pageWithin,
  type Party,
  party,
  text,
} from './stationery.ts'
import { writeDocument } from './write-document.ts'

type Sum = { label: string; amount: string }
type Line = { name: string; detail: string; qty: string; amount: string }

export type Receipt = {
  title: string
  number: string
  date: string
  shop: Party
  customer: Party
  lines: Line[]
  /** What leads to the total, and what has been paid or returned of it. */
  charges: Sum[]
  total: Sum
  settlement: Sum[]
  /** Where the money stands: in a word or two, and in a sentence. */
  standing: { stamp: string; detail: string; isPaid: boolean }
  issued: string
}

const PAGE = pageWithin(18)
const GREEN: Ink = [85, 20, 95, 30]
const [QTY_MM, AMOUNT_MM, SUMS_MM] = [24, 36, 80]
const NAME_MM = PAGE.w - QTY_MM - AMOUNT_MM
const FOOTER_MM = 12
const ROW_GAP_MM = 3

const NOT_AN_INVOICE =
  'This is not a tax invoice. Prices include tax. For a GST invoice, ask the shop.'

function masthead({ title, number, date, shop, customer, standing }: Receipt): Block {
  const ink = standing.isPaid ? GREEN : MAGENTA
  const stamp = padded(text(standing.stamp, { pt: 12, voice: 'label', ink }), 4, 2.4, (area) => [
    stroke(roundRect(area, 1.5), ink, 0.5),
  ])
  const name = column(
    [
      text(title, { pt: 26, voice: 'display' }),
      text(`Order ${number} · ${date}`, { pt: 11, ink: MUTED }),
    ],
    2.5,
    'left',
  )
  const half = PAGE.w / 2 - 5
  const parties = row(
    [party('Sold by', shop, 10, half), party('Sold to', customer, 10, half)],
    10,
    0,
  )
  return column(
    [apart(name, stamp, PAGE.w, 10, 0), divider(PAGE.w, MAGENTA, 0.6), parties],
    7,
    'left',
  )
}

function tableRow(name: Block, qty: Block, amount: Block, under = divider(PAGE.w)): Block {
  const cells = [cell(name, NAME_MM), cell(qty, QTY_MM, 'right'), cell(amount, AMOUNT_MM, 'right')]
  return column([row(cells, 0, 0), under], ROW_GAP_MM, 'left')
}

function lineRow({ name, detail, qty, amount }: Line): Block {
  const words = [
    text(name, { pt: 10.5, voice: 'strong' }, NAME_MM),
    text(detail, { pt: 9, ink: MUTED }, NAME_MM),
  ]
  return tableRow(column(words, 1.2, 'left'), text(qty, { pt: 10.5 }), text(amount, { pt: 10.5 }))
}

function closing({ charges, total, settlement, standing }: Receipt): Block {
  const sum = ({ label, amount }: Sum, pt = 10.5, voice: 'text' | 'strong' = 'text'): Block =>
    apart(text(label, { pt, voice }), text(amount, { pt, voice }), SUMS_MM, 4)
  const sums = column(
    [
      ...charges.map((each) => sum(each)),
      divider(SUMS_MM, BLACK, 0.4),
      sum(total, 14, 'strong'),
      ...settlement.map((each) => sum(each)),
    ],
    2.8,
    'right',
  )
  const width = PAGE.w - SUMS_MM - 14
  const remarks = column(
    [
      caption('Payment'),
      text(standing.detail, { pt: 10 }, width),
      text(NOT_AN_INVOICE, { pt: 10, voice: 'strong' }, width),
    ],
    2.8,
    'left',
  )
  return padded(apart(remarks, sums, PAGE.w, 4, 0), 0, 3)
}

function footer({ number, issued }: Receipt, page: number, pages: number): Block {
  const type = { pt: 8, ink: MUTED }
  const left = text(
    `Order ${number} · Not a tax invoice · From Printing Marketplace, as of ${issued}`,
    type,
  )
  return apart(left, text(`Page ${page} of ${pages}`, type), PAGE.w, 4)
}

/** No line is split between pages, and the totals keep the last line for company. */
export function receiptPages(receipt: Receipt): Scene[] {
  const heads = tableRow(
    caption('Item'),
    caption('Quantity'),
    caption('Amount'),
    divider(PAGE.w, BLACK, 0.4),
  )
  const rows = receipt.lines.map(lineRow)
  const last = column([rows.pop(), closing(receipt)], ROW_GAP_MM, 'left')
  const pages: Block[] = []
  let page = column([masthead(receipt), heads], 11, 'left')
  for (const block of [...rows, last]) {
    if (page.h + ROW_GAP_MM + block.h > PAGE.h - FOOTER_MM) {
      pages.push(page)
      page = heads
    }
    page = column([page, block], ROW_GAP_MM, 'left')
  }
  return [...pages, page].map((body, index, all) =>
    pageOf([
      ...drawIn(body, PAGE, 'left', 0),
      ...drawIn(footer(receipt, index + 1, all.length), PAGE, 'left', 1),
    ]),
  )
}

export function receiptPdf(receipt: Receipt): Promise<Uint8Array> {
  return writeDocument(`${receipt.title} ${receipt.number}`, receiptPages(receipt))
}
