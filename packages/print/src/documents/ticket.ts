import { BLACK, WHITE } from '../colour/ink.ts'
import { apart, type Block, column, drawIn, figure, fits, padded, row } from '../layout/block.ts'
import { at, box, descending, times } from '../scene/geometry.ts'
import { rect, roundRect, rule } from '../scene/paths.ts'
import { fill, place, type Scene, stroke } from '../scene/scene.ts'
import {
  caption,
  cell,
  divider,
  HAIRLINE,
  MUTED,
  pageOf,
  pageWithin,
  type Party,
  party,
  text,
  TINT,
} from './stationery.ts'
import { photoOf, writeDocument } from './write-document.ts'

type Fact = { label: string; value: string }

/** One item of an order, in the words that the shop floor reads. */
export type Ticket = {
  number: string
  /** Which item this is, and when it was ordered. */
  subtitle: string
  due: string
  /** Why the job must not go to press as it stands. */
  hold?: string
  product: string
  quantity: string
  facts: Fact[]
  file: { heading: string; names: string[]; thumbnails: Uint8Array[] }
  notes: string
  findings: Fact[]
  payment: Fact & { detail: string }
  label: { heading: string; to: Party; from: Party }
}

const PAGE = pageWithin(14)
const GUTTER_MM = 10
const FILE_WIDTH_MM = 76
/** Notes with more lines than this run on, or a list of 200 could not fit the page. */
const MOST_NOTE_LINES = 12

function masthead({ number, subtitle, due }: Ticket): Block {
  const order = column(
    [
      caption('Job ticket', 9),
      text(number, { pt: 30, voice: 'display' }),
      text(subtitle, { pt: 10, ink: MUTED }),
    ],
    2.6,
    'left',
  )
  const date = column([caption('Due', 9), text(due, { pt: 17, voice: 'display' })], 2.4, 'left')
  const framed = padded(date, 5, 4, (area) => [stroke(roundRect(area, 2), BLACK, 0.6)])
  return apart(order, framed, PAGE.w, GUTTER_MM)
}

function holdBanner(reason: string, pt: number): Block {
  const words = text(reason, { pt: pt * 1.1, voice: 'strong', ink: WHITE }, PAGE.w - 8)
  return padded(cell(words, PAGE.w - 8), 4, pt * 0.24, (area) => [
    fill(roundRect(area, 1.5), BLACK),
  ])
}

function headline({ product, quantity }: Ticket, pt: number): Block {
  const type = { pt: pt * 1.9, voice: 'strong' } as const
  const width = PAGE.w - FILE_WIDTH_MM - GUTTER_MM
  const name = text(product, product.length > 40 ? { ...type, pt: pt * 1.2 } : type, width)
  return row(
    [
      cell(column([caption('Job'), name], 1.5, 'left'), width),
      column([caption('Quantity'), text(quantity, type)], 1.5, 'left'),
    ],
    GUTTER_MM,
    0,
  )
}

function factTable(facts: Fact[], pt: number): Block {
  const width = PAGE.w - FILE_WIDTH_MM - GUTTER_MM
  const rows = facts.flatMap(({ label, value }) => [
    divider(width),
    row(
      [
        cell(text(label, { pt, ink: MUTED }, width * 0.3), width * 0.33),
        text(value, { pt, voice: 'strong' }, width * 0.67),
      ],
      0,
      0,
    ),
  ])
  return cell(column(rows, pt * 0.16, 'left'), width)
}

function thumbnails(aspects: number[], pt: number): Block {
  const gap = 3
  const width = (FILE_WIDTH_MM - gap * (aspects.length - 1)) / aspects.length
  const pictures = aspects.map((aspect, index) => {
    const height = Math.min(width / aspect, pt * 5.2)
    return figure(height * aspect, height, (area) => [
      { kind: 'picture', box: area, index },
      stroke(rect(area), HAIRLINE, 0.2),
    ])
  })
  return row(pictures, gap, 0)
}

function artwork({ heading, names }: Ticket['file'], aspects: number[], pt: number): Block {
  const words = [
    text(heading, { pt, voice: 'strong' }, FILE_WIDTH_MM),
    ...names.map((name) => text(name, { pt: pt * 0.9, ink: MUTED }, FILE_WIDTH_MM)),
  ]
  return column([thumbnails(aspects, pt), column(words, 1, 'left')], 2.5, 'left')
}

function notesBox(notes: string, pt: number): Block {
  const lines = notes.split(/[\r\n]+/).filter((line) => line.trim())
  const width = PAGE.w - 8
  const set = (lines.length > MOST_NOTE_LINES ? [lines.join(' / ')] : lines).map((line) =>
    text(line, { pt }, width),
  )
  const body = column([caption('Customer’s notes'), column(set, pt * 0.12, 'left')], 2, 'left')
  return padded(cell(body, width), 4, pt * 0.32, (area) => [fill(roundRect(area, 1.5), TINT)])
}

function findingList(findings: Fact[], pt: number): Block {
  const rows = findings.map(({ label, value }) =>
    row(
      [
        cell(text(label, { pt: pt * 0.9, voice: 'strong' }, 44), 47),
        text(value, { pt: pt * 0.9 }, PAGE.w - 47),
      ],
      0,
      0,
    ),
  )
  return column([caption('File check'), ...rows], pt * 0.18, 'left')
}

function jobOf(ticket: Ticket, aspects: number[], pt: number): Block {
  return column(
    [
      masthead(ticket),
      ticket.hold ? holdBanner(ticket.hold, pt) : divider(PAGE.w, BLACK, 0.6),
      headline(ticket, pt),
      row([factTable(ticket.facts, pt), artwork(ticket.file, aspects, pt)], GUTTER_MM, 0),
      ticket.notes.trim() !== '' && notesBox(ticket.notes, pt),
      ticket.findings.length > 0 && findingList(ticket.findings, pt),
    ],
    pt * 0.5,
    'left',
  )
}

function checklist(): Block {
  const tickBox = figure(4, 4, (area) => [stroke(roundRect(area, 0.6), BLACK, 0.25)])
  const steps = ['Printed', 'Cut', 'Finished', 'Counted', 'Packed']
  return row(
    steps.map((step) => cell(row([tickBox, text(step, { pt: 10 })], 2), PAGE.w / steps.length)),
    0,
  )
}

/** The part that is cut off and stuck on the parcel, so it repeats the order's number. */
function parcelLabel({ label, payment, number }: Ticket): Block {
  const [toWidth, sideWidth] = [PAGE.w - FILE_WIDTH_MM - GUTTER_MM - 5, FILE_WIDTH_MM - 5]
  const money = column(
    [
      caption(payment.label),
      text(payment.value, { pt: 19, voice: 'strong' }, sideWidth),
      text(payment.detail, { pt: 9, ink: MUTED }, sideWidth),
    ],
    1.5,
    'left',
  )
  const isLong = [label.to.name, ...label.to.lines].join('').length > 180
  const content = row(
    [
      party(`${label.heading} · ${number}`, label.to, isLong ? 10 : 13, toWidth),
      column([money, divider(sideWidth), party('From', label.from, 8.5, sideWidth)], 3, 'left'),
    ],
    GUTTER_MM,
    0,
  )
  return padded(content, 5, 5, (area) => [stroke(roundRect(area, 2), BLACK, 0.4)])
}

const cutLine = figure(PAGE.w, 0.2, ({ x, y, w }) => [
  stroke(times(w / 3, (dash) => rule(x + dash * 3, y, 1.6)).join(''), MUTED, 0.2),
])

/** Always one page: the type gets smaller as there is more to say, and nothing is cut off. */
export function ticketPage(ticket: Ticket, aspects: number[]): Scene {
  const foot = column([checklist(), cutLine, parcelLabel(ticket)], 5, 'left')
  const room = box(PAGE.x, PAGE.y, PAGE.w, PAGE.h - foot.h - 6)
  const job =
    descending(13, 7, 0.9)
      .values()
      .map((pt) => jobOf(ticket, aspects, pt))
      .find((block) => fits(block, room)) ?? jobOf(ticket, aspects, 7)
  const scale = Math.min(1, room.w / job.w, room.h / job.h)
  return pageOf([
    place(at(room.x, room.y, scale), ...job.draw(0, 0)),
    ...drawIn(foot, PAGE, 'left', 1),
  ])
}

export async function ticketPdf(ticket: Ticket): Promise<Uint8Array> {
  const photos = await Promise.all(ticket.file.thumbnails.map(photoOf))
  const page = ticketPage(
    ticket,
    photos.map(({ aspect }) => aspect),
  )
  return writeDocument(`Job ticket ${ticket.number}`, [page], photos)
}
