import { sum } from './money.ts'
import type { SizeMm } from './price.ts'

export const sheetNames = ['12x18', '13x19', 'SRA3'] as const
export type SheetName = (typeof sheetNames)[number]

export const sheetSizes: Record<SheetName, SizeMm> = {
  '12x18': { widthMm: 304.8, heightMm: 457.2 },
  '13x19': { widthMm: 330.2, heightMm: 482.6 },
  SRA3: { widthMm: 320, heightMm: 450 },
}

/** The edge of a sheet, which a press grips and no artwork may enter. */
const SHEET_MARGIN_MM = 5
/** Room for the crop marks and the label around work that prints at full size. */
const FULL_SIZE_MARGIN_MM = 10

/** The most that one press file holds. A longer run of numbers comes in parts. */
const MOST_PAGES = 20_000
const MOST_LEAVES = 100_000

export type PressJob = {
  /** The trim. */
  size: SizeMm
  bleedMm: number
  /** Cut as a circle inside its trim. */
  round?: boolean
  sides: 1 | 2
  qty: number
  /** A book's leaves: each of its sets is an original and its copies, `copies` leaves in all. */
  book?: { sets: number; copies: number }
  /** Given, the sets are numbered from it. */
  firstNumber?: number
}

/** One piece's trim, from the top left corner of the paper, and how far clockwise it is turned. */
export type Slot = { x: number; y: number; w: number; h: number; degrees: 0 | 90 | 270 }

/** What one press file prints. `serials` are whole books. */
export type PressRun = { sheets: number; serials?: { first: number; last: number } }

export type PressPlan = {
  /** Null when the piece is too large for the sheet, and prints alone at full size. */
  sheet: SheetName | null
  paper: SizeMm
  /** The fronts, row by row. */
  slots: Slot[]
  sheets: number
  parts: PressRun[]
}

/** Sizes in inches are not exact in binary, and a piece that fits exactly must fit. */
const SLACK_MM = 1e-6

function gridOn(paper: SizeMm, { size, bleedMm }: PressJob, degrees: 0 | 90): Slot[] {
  const [w, h] = degrees ? [size.heightMm, size.widthMm] : [size.widthMm, size.heightMm]
  const centred = (paperMm: number, trimMm: number): number[] => {
    const pitch = trimMm + 2 * bleedMm
    const count = Math.floor((paperMm - 2 * SHEET_MARGIN_MM + SLACK_MM) / pitch)
    const start = (paperMm - count * pitch) / 2 + bleedMm
    return Array.from({ length: count }, (_, index) => start + index * pitch)
  }
  const columns = centred(paper.widthMm, w)
  return centred(paper.heightMm, h).flatMap((y) => columns.map((x) => ({ x, y, w, h, degrees })))
}

function layoutOf(job: PressJob, sheet: SheetName): Omit<PressPlan, 'sheets' | 'parts'> {
  const paper = sheetSizes[sheet]
  const [upright, turned] = [gridOn(paper, job, 0), gridOn(paper, job, 90)]
  const slots = turned.length > upright.length ? turned : upright
  if (slots.length > 0) return { sheet, paper, slots }

  const { widthMm: w, heightMm: h } = job.size
  const edge = job.bleedMm + FULL_SIZE_MARGIN_MM
  return {
    sheet: null,
    paper: { widthMm: w + 2 * edge, heightMm: h + 2 * edge },
    slots: [{ x: edge, y: edge, w, h, degrees: 0 }],
  }
}

function partsOf({ qty, sides, book, firstNumber }: PressJob, up: number): PressRun[] {
  const { sets = 1, copies = 1 } = book ?? {}
  const sheetsFor = (books: number): number => Math.ceil((books * sets) / up) * copies
  if (firstNumber === undefined) return [{ sheets: sheetsFor(qty) }]

  // A part has the same number of books in every slot, so splitting a run wastes no paper.
  const mostSheets = Math.min(MOST_PAGES / sides, MOST_LEAVES / up)
  const booksEach = up * Math.max(1, Math.floor(mostSheets / (sets * copies)))
  return Array.from({ length: Math.ceil(qty / booksEach) }, (_, part) => {
    const books = Math.min(booksEach, qty - part * booksEach)
    const first = firstNumber + part * booksEach * sets
    return { sheets: sheetsFor(books), serials: { first, last: first + books * sets - 1 } }
  })
}

/** How a job lies on a sheet, in whichever rotation holds more, and how many sheets it takes. */
export function planPress(job: PressJob, sheet: SheetName): PressPlan {
  const layout = layoutOf(job, sheet)
  const parts = partsOf(job, layout.slots.length)
  return { ...layout, parts, sheets: sum(parts.map((part) => part.sheets)) }
}

/** Where a piece's back prints, head to head, once the paper has been turned over left to right. */
export function behind(slot: Slot, paper: SizeMm): Slot {
  return { ...slot, x: paper.widthMm - slot.x - slot.w, degrees: slot.degrees ? 270 : 0 }
}

/**
 * The number in a slot of a sheet, both counted from 0, or null where the run has ended. Each pile
 * that the guillotine leaves carries on from the one before, and a number's copies lie together.
 */
export function serialAt(
  { sheets, serials }: Required<PressRun>,
  copies: number,
  sheet: number,
  slot: number,
): number | null {
  const serial = serials.first + slot * (sheets / copies) + Math.floor(sheet / copies)
  return serial > serials.last ? null : serial
}

/** Reads a sheet's name as people type it: "12 × 18 in", "19X13", "sra3". */
export function parseSheetName(text: string): SheetName | null {
  const typed = text.toLowerCase().replace(/inch(?:es)?|in|["”\s]/g, '')
  const sides = typed.split(/[x×*]/)
  const isNamed = (name: string): boolean => {
    const named = name.toLowerCase().split('x')
    return named.length === sides.length && named.every((side) => sides.includes(side))
  }
  return sheetNames.find(isNamed) ?? null
}

/** "24 sheets" */
export function saySheets(sheets: number): string {
  return `${sheets} ${sheets === 1 ? 'sheet' : 'sheets'}`
}

/** "21 up on 12 × 18 in" */
export function sayLayout({ sheet, slots }: PressPlan): string {
  return sheet ? `${slots.length} up on ${sheet.replace(/(\d+)x(\d+)/, '$1 × $2 in')}` : 'full size'
}

/** "89 × 51 mm", or "50 mm round" */
export function sayTrim({ size, round }: Pick<PressJob, 'size' | 'round'>): string {
  return round ? `${size.widthMm} mm round` : `${size.widthMm} × ${size.heightMm} mm`
}
