import { formatRupees } from '@printmarket/domain'
import { listReversals, settleReversal } from '../../features/earnings/index.ts'
import { indiaClock } from '../../features/ledger/index.ts'
import { openExistingDatabase, type StoreOptions } from '../store.ts'
import { printTable } from './terminal.ts'

export async function printReversals({
  json,
  ...store
}: StoreOptions & { json?: boolean }): Promise<void> {
  await using database = await openExistingDatabase(store)
  const reversals = await listReversals(database.db)
  if (json) return console.log(JSON.stringify(reversals, null, 2))
  if (reversals.length === 0) return console.log('No refund or dispute is waiting.')
  printTable(
    ['Id', 'Since', 'State', 'Amount', 'Payment', 'Account id', 'Phone', 'Wallet', 'Paid for'],
    reversals.map((one) => [
      one.ref,
      indiaClock(one.at),
      `${one.kind}, ${one.status}`,
      formatRupees(one.amount),
      one.captureRef,
      one.accountId,
      one.phone || 'erased',
      formatRupees(one.wallet),
      one.orders.map(({ number, status }) => `${number} (${status})`).join(' ') || one.purpose,
    ]),
  )
}

export async function recordReversalLoss(
  ref: string,
  { from, ...store }: StoreOptions & { from: 'wallet' | 'operator' },
): Promise<void> {
  await using database = await openExistingDatabase(store)
  const borne = await settleReversal(database.db, ref.trim(), { from, at: new Date() })
  console.log(
    `Settled: ${formatRupees(borne.byPayer)} from the payer’s wallet, and ${formatRupees(borne.byOperator)} at your own cost.`,
  )
}
