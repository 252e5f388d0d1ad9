import { type Paise, sum } from '@printmarket/domain'
import { stringify } from 'csv-stringify/sync'
import type { Db } from '../../platform/database/index.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import { indiaClock, monthOf } from '../ledger/index.ts'
import { entriesOf, type Entry } from './entries.ts'

/** Read and written a part at a time, so that a very busy month holds up no other request. */
const ENTRIES_AT_ONCE = 2000

const headings = [
  'Date (IST)',
  'Description',
  'Order',
  'Credit (INR)',
  'Debit (INR)',
  'Balance (INR)',
]

const descriptions = {
  earning: 'Order delivered',
  commission: 'Commission',
  credit: 'Credited to the customer by support',
  payout: 'Payout',
}

/** A plain number, which a spreadsheet can add up. */
function rupees(amount: Paise): string {
  return (amount / 100).toFixed(2)
}

function csv(rows: (string | null)[][]): string {
  return stringify(rows, { escape_formulas: true, record_delimiter: 'windows' })
}

/** A reference shares its cell with words: alone, a spreadsheet would round it as a number. */
function rowOf({ at, kind, reference, number, amount }: Entry, balance: Paise): (string | null)[] {
  return [
    indiaClock(at),
    reference ? `${descriptions[kind]} ${reference}` : descriptions[kind],
    number,
    amount > 0 ? rupees(amount) : null,
    amount < 0 ? rupees(-amount) : null,
    rupees(balance),
  ]
}

function balanceRow(description: string, balance: Paise): (string | null)[] {
  return [null, description, null, null, null, rupees(balance)]
}

/** A month of a shop's earnings. It opens at the balance that the month before closed at. */
export async function statementOf(db: Db, shopId: string, month: string): Promise<FileReply> {
  const months = await db
    .selectFrom('monthlyEarnings')
    .selectAll()
    .where('shopId', '=', shopId)
    .where('month', '<=', month)
    .execute()
  const { firstTransferId: from = 0, lastTransferId = -1 } =
    months.find((totals) => totals.month === month) ?? {}

  // Entries come newest first, so the statement is worked backwards from its closing balance.
  let balance = sum(months.map(({ earned, paid }) => earned - paid))
  const parts = [csv([balanceRow('Closing balance', balance)])]
  for (let before = lastTransferId + 1; before > from;) {
    const entries = await entriesOf(db, shopId, { from, before, limit: ENTRIES_AT_ONCE })
    const rows = []
    // Around midnight, two servers can number their entries out of the order of their clocks.
    for (const entry of entries.filter(({ at }) => monthOf(at) === month)) {
      rows.push(rowOf(entry, balance))
      balance -= entry.amount
    }
    parts.push(csv(rows.reverse()))
    before = entries.at(-1)?.id ?? from
  }
  parts.push(csv([headings, balanceRow('Opening balance', balance)]))

  const content = Buffer.from(parts.reverse().join(''))
  return {
    mediaType: 'text/csv; charset=utf-8',
    bytes: content.length,
    content,
    downloadAs: `earnings-${month}.csv`,
  }
}
