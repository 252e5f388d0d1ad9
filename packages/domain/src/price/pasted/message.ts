import { plainDigits } from '../../typed-text.ts'
import { type Cell, GridProblem, isBlank, isFigure, MOST_LETTERS } from './cells.ts'
import type { Layout } from './layout.ts'

/** What WhatsApp adds: the sender of a copied message, bullets, and marks for bold and the like. */
const DRESSING =
  /^\[[^\]]{5,30}\] [^:]{1,40}: |^(?:[-•>]|\d\d?[.)]) (?=\S)|[`_]|(?<!\d)\*|\*(?!\d)/g
/** Phone numbers, dates, financial years and opening hours look like a quantity and its total. */
const NO_PRICE =
  /\b[6-9]\d{4}[ -]?\d{5}\b|\b20[23]\d-(?:20)?[23]\d\b|\b\d\d?[-/]\d\d?[-/]\d{2,4}\b|^(?:ph|phone|tel|open|timings?|hours)\b/i
const PAIR =
  /^(?:(.*?[^\d,.\s]|.*?[a-z+]\d) )??(\d[\d,]* ?[a-z]*?\.?) ?(?:[-=:→>]+|\bfor\b|(?=₹|rs\b)|(?<=[a-z]) ) ?((?:₹|rs\.?)? ?\d\S*(?: \D+)?)$/i
const MONEY = /₹|\brs\b|\/-|^\d[\d,]* ?[-=:@]/i
const LONGEST_LINE = 300

/** A message's lines, or null for text that is too long or too ruled to be one. */
function linesOf(text: string): string[] | null {
  const lines = text.split(/\r\n?|\n/, 2000)
  const isMessage =
    lines.length < 2000 && lines.every((line) => line.length < LONGEST_LINE && !/[\t|]/.test(line))
  if (!isMessage || text.length > MOST_LETTERS) return null
  return lines
    .map((line) => plainDigits(line).replace(DRESSING, '').trim())
    .map((line) => (NO_PRICE.test(line) ? '' : line))
}

const isPrice = (text: string): boolean => [isFigure, isBlank].some((is) => is({ name: '', text }))

/** A choice, a quantity and a total. "Delivery in 2-3 days" has that shape too, but is only prose. */
function pairIn(part: string): RegExpExecArray | null {
  const pair = PAIR.exec(part.replace(/ +/g, ' '))
  const [, label, qty = '', total = ''] = pair ?? []
  const isWords = (text: string): boolean => /[a-z]/i.test(text) && !isPrice(text)
  const isProse = label && !MONEY.test(part) && [qty, total].some(isWords)
  return isProse ? null : pair
}

function lineCell(at: number, text: string): Cell {
  return { name: String(at + 1), text }
}

/**
 * A list as it is typed in a chat: "500 cards - ₹500", under or after the choice that it is for.
 * A lone heading is a title, unless the listing has such a choice.
 */
export function readMessage(text: string, isChoice: (label: string) => boolean): Layout | null {
  const entries: Layout['entries'] = []
  const unread: Cell[] = []
  let heading = ''
  for (const [at, line] of (linesOf(text) ?? []).entries()) {
    const pairs = line.split(/[,;] (?=\d)/).map(pairIn)
    if (pairs.includes(null)) {
      // Under a row of quantities, "180 - 500" is two totals with a gap between them.
      if (entries.length === 0 && !MONEY.test(line) && splitAtSpaces(line).length > 2) return null
      if (MONEY.test(line) || pairs.some(Boolean)) unread.push(lineCell(at, line))
      heading = line || heading
      continue
    }
    const cell = (column: string, held = ''): Cell => ({
      name: `${column}${at + 1}`,
      text: held.trim(),
    })
    for (const [, label, qty, total] of pairs.filter((pair) => pair !== null)) {
      heading = label ?? heading
      const labels = [cell('A', heading.replace(/[ :=-]+$/, ''))]
      entries.push({ labels, qty: cell('B', qty), total: cell('C', total) })
    }
  }
  if (entries.length < 2) return null
  if (unread[0]) throw new GridProblem('grid_line', unread[0])
  const [first = '', ...others] = new Set(entries.map(({ labels }) => labels[0]?.text))
  return others.length > 0 || isChoice(first)
    ? { headings: [{ name: '', text: '' }], entries }
    : { headings: [], entries: entries.map((entry) => ({ ...entry, labels: [] })) }
}

/** The words at the start of a line, and then each figure that follows them. */
function splitAtSpaces(line: string): string[] {
  const words = line.match(/(?:(?:₹|rs\.?) *)?\S+/gi) ?? []
  const start = words.findLastIndex((word) => !isPrice(word)) + 1
  return [words.slice(0, start).join(' '), ...words.slice(start)]
}

/**
 * A chat turns a table's tabs into spaces, and this turns them back. Spaces don't show which cell
 * was empty, so a short row is refused. Any other text is returned as it is.
 */
export function withTabs(text: string): string {
  const rows = (linesOf(text) ?? []).map(splitAtSpaces)
  const top = rows.findIndex((row) => row.length > 2)
  if (rows.filter((row) => row.length > 2).length < 2 || /\D[,;] ?\d|;/.test(text)) return text
  if (rows[top]?.includes('-')) return text
  for (const [at, row] of rows.entries())
    if (at > top && row.length > 1 && row.length !== rows[top]?.length)
      throw new GridProblem('grid_uneven', lineCell(at, row.join(' ')))
  return rows.map((row) => row.join('\t')).join('\n')
}
