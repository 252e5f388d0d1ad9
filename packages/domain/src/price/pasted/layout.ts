import { type Cell, GridProblem, isBlank, isFigure } from './cells.ts'

/** One price, with the cells that say what it is for. */
type Entry = { labels: Cell[]; qty: Cell; total: Cell }

/** `headings` has one for each of an entry's labels, which may be blank. */
export type Layout = { headings: Cell[]; entries: Entry[] }

type Column = { heading: Cell; cells: Cell[] }

const NO_CELL: Cell = { name: '', text: '' }
const QUANTITY =
  /^(?:qty|quantit|(?:pcs|pieces|nos|cards|books)\.?$|no\.? of (?!copies|sets|pages))/i
const PRICE = /^(?:(?:total|price|rate|amount|cost|in|rs|inr|₹)[ .()]*)+$/i
const PER_PIECE = /(?:\bper |\/ ?)(?:pc|piece|unit|card|book)\b|\beach\b|\bunit (?:price|rate)/i
const NUMBERED_CHOICE =
  /^(?:no\.? of )?(?:gsm|paper|copies|sets|pages|sheets|size|sides|colou?rs)\b/i
const ASIDE = /^(?:#|(?:s|sr|sl)?\.? ?no\.?|notes?|remarks?)$/i
const SUM = /^(?:grand |sub ?)?total$/i
const UNIT = /^[([].*[)\]]$/

const hasDigit = ({ text }: Cell): boolean => /\d/.test(text)

/** The columns under a header, without sums, repeats of the header, serial numbers or remarks. */
function columnsOf([header = [], ...rows]: Cell[][]): Column[] {
  const isAside = (row: Cell[]): boolean =>
    SUM.test(row[0]?.text ?? '') || row.every((cell, at) => cell.text === header[at]?.text)
  const body = rows.filter((row, at) => at === 0 || !isAside(row))
  return header
    .map((heading, at) => ({ heading, cells: body.map((row) => row[at] ?? NO_CELL) }))
    .filter(({ heading }) => !ASIDE.test(heading.text))
}

/** Bare numbers are prices, however bad their heading, unless it says that they are a choice such as gsm. */
function holdsPrices({ heading, cells }: Column): boolean {
  const isNumber = (cell: Cell): boolean => isFigure(cell) || /^\d[\d.,e+-]*$/i.test(cell.text)
  return cells.some(isNumber) && !NUMBERED_CHOICE.test(heading.text)
}

/** 300 under the heading GSM is "300 gsm". */
function withUnit({ text }: Cell, heading: Cell): string {
  const unit = /\b(?:gsm|copies|sets|pages|sheets|sides)\b/i.exec(heading.text)?.[0]
  return unit && /^\d+$/.test(text) ? `${text} ${unit.toLowerCase()}` : text
}

/** The cells that hold a price. A label left blank, as under a merged cell, is the one above it. */
function layOut(
  labelColumns: Column[],
  priceColumns: Column[],
  entry: (heading: Cell, row: number) => Omit<Entry, 'total'>,
): Layout {
  const isPriced = (row: number): boolean =>
    priceColumns.some(({ cells }) => !isBlank(cells[row] ?? NO_CELL))
  const rows = [...(priceColumns[0]?.cells.keys() ?? [])].filter(isPriced)
  const labelled = labelColumns
    .map(({ heading, cells }) => {
      let text = ''
      return {
        heading,
        cells: cells.map((cell) => ({ ...cell, text: (text = withUnit(cell, heading) || text) })),
      }
    })
    .filter(({ cells }) => rows.some((row) => cells[row]?.text))

  const entries = rows.flatMap((row) =>
    priceColumns.flatMap(({ heading, cells }) => {
      const total = cells[row] ?? NO_CELL
      const { labels, qty } = entry(heading, row)
      const beside = labelled.map((column) => column.cells[row] ?? NO_CELL)
      return isBlank(total) ? [] : [{ labels: [...beside, ...labels], qty, total }]
    }),
  )
  return { headings: labelled.map(({ heading }) => heading), entries }
}

function quantitiesAcross(columns: Column[]): Layout {
  const start = columns.findIndex((column) => isFigure(column.heading) || holdsPrices(column))
  const [corner = NO_CELL, next = NO_CELL] = columns.map(({ heading }) => heading)
  if (start < 0) throw new GridProblem('grid_no_prices')
  const isOneLongRow = columns.length > 2 && columns[0]?.cells.length === 1 && isFigure(corner)
  const isOpen = !corner.text || isFigure(corner) || QUANTITY.test(corner.text)
  if (start === 0 && isFigure(next) && isOpen && !isOneLongRow)
    throw new GridProblem('grid_either_way', corner)
  return layOut(columns.slice(0, start), columns.slice(start), (qty) => ({ labels: [], qty }))
}

function quantitiesDown(columns: Column[], quantities: Column): Layout {
  const labels = columns.slice(0, columns.indexOf(quantities)).filter((one) => !holdsPrices(one))
  const prices = columns.filter((column) => column !== quantities && !labels.includes(column))
  const { headings, entries } = layOut(labels, prices, (heading, row) => ({
    labels: [heading],
    qty: quantities.cells[row] ?? NO_CELL,
  }))
  return { headings: [...headings, NO_CELL], entries }
}

/** The column named for quantities, or else the first of a table that has only figures under its headings. */
function quantityColumn(columns: Column[]): Column | undefined {
  const used = columns.filter(({ cells }) => cells.slice(0, 2).some((cell) => cell.text))
  const [first, ...others] = used
  if (others.length === 0 || others.some(({ heading }) => !heading.text)) return undefined
  const named = used.filter(
    ({ heading, cells }) => QUANTITY.test(heading.text) && hasDigit(cells[0] ?? NO_CELL),
  )
  if (named.length === 1) return named[0]
  return isFigure(first?.cells[0] ?? NO_CELL) ? first : undefined
}

function findLayout(rows: Cell[][]): Layout {
  // A year or a phone number in a title is a figure too, but stands alone and short of the table's edge.
  const lastFigures = rows.map((row) => row.findLastIndex(isFigure))
  const edge = Math.max(0, ...lastFigures)
  const first = rows.findIndex(
    (row, at) => lastFigures[at] === edge || row.filter(isFigure).length > 1,
  )
  if (first < 0) throw new GridProblem('grid_no_prices')

  const headed = first > 0 ? columnsOf(rows.slice(first - 1)) : []
  const quantities = quantityColumn(headed)
  if (quantities) return quantitiesDown(headed, quantities)
  // Such as "100 to 199": quantities that can't be read, which must be refused and not skipped as a title.
  const priced = headed.filter(holdsPrices)
  const isHeaded =
    priced.length > 0 &&
    priced.every(({ heading }) => heading.text) &&
    priced.some(({ heading }) => hasDigit(heading))
  return quantitiesAcross(isHeaded ? headed : columnsOf(rows.slice(first)))
}

/** Finds the table under any title, with its quantities across the top or down a column. */
export function readLayout(rows: Cell[][]): Layout {
  const { headings, entries } = findLayout(
    rows.filter((row) => !row.every((cell) => isBlank(cell) || UNIT.test(cell.text))),
  )
  if (entries.length === 0) throw new GridProblem('grid_no_prices')
  const perPiece = entries.flatMap(({ labels }) => labels).find(({ text }) => PER_PIECE.test(text))
  if (perPiece) throw new GridProblem('grid_per_piece', perPiece)

  // "Price" over the only column of totals, or beside the only row, is not a choice.
  const isChoice = headings.map((_, at) =>
    entries.some(({ labels }) => !PRICE.test(labels[at]?.text ?? '')),
  )
  const ofChoices = (cells: Cell[]): Cell[] => cells.filter((_, at) => isChoice[at])
  return {
    headings: ofChoices(headings).map((cell) => (QUANTITY.test(cell.text) ? NO_CELL : cell)),
    entries: entries.map((entry) => ({ ...entry, labels: ofChoices(entry.labels) })),
  }
}
