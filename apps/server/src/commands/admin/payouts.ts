import type { PayoutDetails } from '@printmarket/contract'
import { formatRupees, parseRupees, sum } from '@printmarket/domain'
import {
  listDue,
  listOwed,
  type Recorded,
  recordPayout,
  type Sent,
  settleOwed,
} from '../../features/earnings/index.ts'
import { indiaClock } from '../../features/ledger/index.ts'
import type { Db } from '../../platform/database/index.ts'
import { openExistingDatabase, type StoreOptions } from '../store.ts'
import { printTable } from './terminal.ts'

type ListOptions = StoreOptions & { json?: boolean }
type RecordOptions = StoreOptions & { amount: string; reference: string; early?: boolean }

const CAPTURES_SHOWN = 5

function payee(details: PayoutDetails | null): string {
  if (!details) return 'no payout details yet'
  return details.method === 'upi'
    ? `UPI ${details.upiId}, ${details.holderName}`
    : `A/c ${details.accountNumber}, ${details.ifsc}, ${details.holderName}`
}

export async function printDue({ json, ...store }: ListOptions): Promise<void> {
  await using database = await openExistingDatabase(store)
  const due = await listDue(database.db, new Date())
  if (json) return console.log(JSON.stringify(due, null, 2))
  if (due.length === 0) return console.log('No shop has anything payable.')
  printTable(
    ['Shop id', 'Shop', 'Phone', 'Payable', 'Pending', 'Details changed', 'Pay to'],
    due.map((shop) => [
      shop.shopId,
      shop.suspended ? `(suspended) ${shop.shopName}` : shop.shopName,
      shop.phone,
      formatRupees(shop.payable),
      formatRupees(shop.pending),
      shop.detailsChangedAt ? indiaClock(shop.detailsChangedAt) : '',
      payee(shop.payoutDetails),
    ]),
  )
  console.log(`\n${formatRupees(sum(due.map((shop) => shop.payable)))} is payable in all.`)
}

export async function printOwed({ json, ...store }: ListOptions): Promise<void> {
  await using database = await openExistingDatabase(store)
  const owed = await listOwed(database.db, new Date())
  if (json) return console.log(JSON.stringify(owed, null, 2))
  if (owed.length === 0) return console.log('No deleted account is owed anything.')
  printTable(
    ['Account id', 'Deleted', 'Phone', 'Payable', 'Pending', 'Latest gateway payments'],
    owed.map((account) => [
      account.accountId,
      indiaClock(account.deletedAt),
      account.phone ?? 'erased',
      formatRupees(account.wallet + account.payable),
      formatRupees(account.pending),
      account.captures
        .slice(0, CAPTURES_SHOWN)
        .map(({ ref, amount }) => `${ref} (${formatRupees(amount)})`)
        .join(' '),
    ]),
  )
}

/** However a reference is spaced, hyphenated or capitalised, it is the same reference. */
function readSent(options: RecordOptions): Sent {
  const amount = parseRupees(options.amount)
  if (!amount || amount < 0)
    throw new Error('--amount must be an amount of rupees above zero, such as 1,250.50.')
  const reference = options.reference.replace(/[\s-]/g, '').toUpperCase()
  if (!/^[\w/.:]{1,64}$/.test(reference))
    throw new Error('--reference must be up to 64 letters and digits, such as a UTR.')
  return { amount, reference, at: new Date(), early: options.early }
}

async function record(
  save: (db: Db, id: string, sent: Sent) => Promise<Recorded>,
  id: string,
  options: RecordOptions,
): Promise<void> {
  const sent = readSent(options)
  await using database = await openExistingDatabase(options)
  const { isRepeat, left } = await save(database.db, id.trim().toLowerCase(), sent)
  console.log(
    `${formatRupees(sent.amount)} ${isRepeat ? 'was already' : 'is now'} recorded as ${sent.reference}. ${formatRupees(left)} is still payable.`,
  )
}

export function recordShopPayout(shopId: string, options: RecordOptions): Promise<void> {
  return record(recordPayout, shopId, options)
}

export function recordRepayment(accountId: string, options: RecordOptions): Promise<void> {
  return record(settleOwed, accountId, options)
}
