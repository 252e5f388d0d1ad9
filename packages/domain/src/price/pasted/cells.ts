import { dsvFormat } from 'd3-dsv'
import { limits } from '../../limits.ts'
import { type Paise, parseRupees } from '../../money.ts'
import { parseCount, plainDigits } from '../../typed-text.ts'
import { factsOf } from '../labels.ts'

/** `name` is the cell's place in what was pasted, as a spreadsheet gives it: B3. */
export type Cell = { name: string; text: string }

/** Why a pasted grid cannot be read. The name is also the key of its words. */
export class GridProblem extends Error {
  override readonly name:
    | 'grid_no_prices'
    | 'grid_too_large'
    | 'grid_no_quantities'
    | 'grid_either_way'
    | 'grid_quantity'
    | 'grid_total'
    | 'grid_free'
    | 'grid_split_number'
    | 'grid_per_piece'
    | 'grid_label'
    | 'grid_repeated'
    | 'grid_too_many'
    | 'grid_line'
    | 'grid_uneven'
  readonly cell?: Cell

  constructor(name: GridProblem['name'], cell?: Cell) {
    super(name)
    this.name = name
    this.cell = cell && { ...cell, text: cell.text.slice(0, 40) }
  }
}

const LONGEST_FIGURE = 40
const NOT_OFFERED = /^(?:₹ ?)?(?:-*|x|×|n\.?\/?a\.?|nil|not (?:offered|available))$/i
const COUNTED =
  /^(?:qty|quantity)[.:]? ?| ?(?:pcs?|pieces?|nos?|qty|units?|copies|(?:card|book|pad|flyer|sticker|label|poster|brochure|print|banner)s?|diaries)\.?$/gi

export function isBlank({ text }: Cell): boolean {
  return NOT_OFFERED.test(plainDigits(text))
}

function amountIn({ text }: Cell): Paise | null {
  return text.length > LONGEST_FIGURE ? null : parseRupees(text)
}

/** "1,000", "500 pcs", "5 books" or "2k". "2 copies" is a bill book's choice, and no quantity. */
function quantityIn({ text }: Cell): number | null {
  if (text.length > LONGEST_FIGURE || factsOf('', { label: text }).copies) return null
  return parseCount(text.replace(COUNTED, '').replace(/^(\d+) ?k$/i, '$1000'))
}

export function isFigure(cell: Cell): boolean {
  return cell.text !== '' && (amountIn(cell) !== null || quantityIn(cell) !== null)
}

export function readQuantity(cell: Cell): number {
  const qty = quantityIn(cell)
  if (!qty || qty > limits.qty) throw new GridProblem('grid_quantity', cell)
  return qty
}

export function readTotal(cell: Cell): Paise {
  const total = amountIn(cell)
  if (total === null || total > limits.lineTotal) throw new GridProblem('grid_total', cell)
  if (total <= 0) throw new GridProblem('grid_free', cell)
  return total
}

function columnName(at: number): string {
  const letter = String.fromCharCode(65 + (at % 26))
  return at < 26 ? letter : columnName(Math.floor(at / 26) - 1) + letter
}

/**
 * Between commas, an unquoted 1,500 looks like 1 and 500. They are two figures only where the row
 * rises through them, as in 50, 90, 180, and then not by more than any price list does.
 */
function refuseSplitNumbers(row: Cell[]): void {
  for (const [at, cell] of row.entries()) {
    const [before = 0, head = 0, tail = 0] = [row[at - 1], cell, row[at + 1]].map(
      (one) => (one && (amountIn(one) ?? (quantityIn(one) ?? 0) * 100)) ?? 0,
    )
    const joined = { ...cell, text: `${cell.text},${row[at + 1]?.text ?? ''}` }
    const rises = before <= head && head <= tail && tail < head * 100
    if (head < 10_000 && !rises && isFigure(joined))
      throw new GridProblem('grid_split_number', joined)
  }
}

/** Chats and text fields trim the tab that an empty corner leaves, which moves the top row left. */
function lostItsCorner([top = [], next = []]: string[][]): boolean {
  const [first, below] = [top, next].map(([text = '']) => isFigure({ name: '', text }))
  return (
    top.length > 1 &&
    top.length === next.length - 1 &&
    first !== below &&
    !/^(?:qty|quantity|$)/i.test(top[0] ?? '')
  )
}

export const MOST_LETTERS = 100_000
const MOST_CELLS = 20_000
const MOST_COLUMNS = 100

/** Pasted text as rows of equal length, without the rows and columns that hold nothing. */
export function cellsOf(text: string): Cell[][] {
  if (text.length > MOST_LETTERS) throw new GridProblem('grid_too_large')
  const lines = text.split(/[\r\n]+/).map((line) => line.trim())
  const delimiter =
    ['\t', ';', '|', ','].find((mark) => lines.filter((line) => line.includes(mark)).length > 1) ??
    '\t'
  // A space outside a quoted cell would make its quotes into letters.
  const tidy = text
    .replace(/[^\S\t\r\n]+/g, ' ')
    .replace(new RegExp(`(^|[${delimiter}]) ?("[^"]*") ?(?=[${delimiter}]|$)`, 'gm'), '$1$2')
  const table = dsvFormat(delimiter).parseRows(tidy)
  if (delimiter === '\t' && lostItsCorner(table)) table[0]?.unshift('')
  const width = table.reduce((widest, row) => Math.max(widest, row.length), 0)
  if (width > MOST_COLUMNS || table.length * width > MOST_CELLS)
    throw new GridProblem('grid_too_large')

  const rows = table
    .map((row, down) =>
      Array.from({ length: width }, (_, across) => ({
        name: `${columnName(across)}${down + 1}`,
        text: (row[across] ?? '').replace(/[\s\u200b]+/g, ' ').trim(),
      })),
    )
    .filter((row) => row.some((cell) => cell.text))
  if (delimiter === ',' && width > 2) rows.forEach(refuseSplitNumbers)
  const isUsed = Array.from({ length: width }, (_, at) => rows.some((row) => row[at]?.text))
  return rows.map((row) => row.filter((_, at) => isUsed[at]))
}
