import type { EarningEntry, PageQuery, routes } from '@printmarket/contract'
import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import { anyOf, type Db } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { serialBefore, toPage } from '../../platform/paging.ts'
import { shownEntry } from '../ledger/index.ts'
import { isDisputed, isPayable } from './balances.ts'

type Page = Output<typeof routes.listEarningEntries>
type Standing = NonNullable<Page['items'][number]['standing']>

export type Entry = Pick<EarningEntry, 'kind' | 'amount' | 'reference' | 'reason'> & {
  id: number
  at: Date
  orderId: string | null
  number: string | null
}

/** A shop's ledger entries whose transfers are numbered within a range, newest first. */
export function entriesOf(
  db: Db,
  shopId: string,
  { from = 0, before, limit }: { from?: number; before: number; limit: number },
): Promise<Entry[]> {
  const entries = db
    .selectFrom('ledgerEntries')
    .select(['transferId', 'amount'])
    .where('account', '=', `earnings:${shopId}`)
    .where('transferId', '>=', from)
    .where('transferId', '<', before)
    .orderBy('transferId', 'desc')
    .limit(limit)
  return db
    .selectFrom(entries.as('entry'))
    .innerJoin('ledgerTransfers as transfer', 'transfer.id', 'transferId')
    .select((eb) => [
      'transfer.id',
      'kind',
      'amount',
      'at',
      'orderId',
      eb.selectFrom('orders').select('number').whereRef('orders.id', '=', 'orderId').as('number'),
      eb
        .selectFrom('payouts')
        .select('payouts.reference')
        .whereRef('payouts.id', '=', 'payoutId')
        .as('reference'),
      eb
        .selectFrom('supportCredits')
        .select('reason')
        .where(
          'supportCredits.id',
          '=',
          sql<string>`substring(transfer.reference from '^credit:(.*)')`,
        )
        .as('reason'),
    ])
    .$narrowType<Pick<Entry, 'kind'>>()
    .orderBy('transferId', 'desc')
    .execute()
}

async function standingsOf(ctx: Context, orderIds: string[]): Promise<Map<string, Standing>> {
  const status = sql<Standing['status']>`case
    when unpaid = 0 then 'settled' when ${isPayable(ctx.now())} then 'payable'
    when ${isDisputed} then 'held' else 'pending' end`
  const rows = await ctx.db
    .selectFrom('orderEarnings')
    .select(['orderId', 'payableAt', 'unpaid', status.as('status')])
    .where('orderId', '=', anyOf(orderIds))
    .execute()
  return new Map(rows.map(({ orderId, ...standing }) => [orderId, standing]))
}

export async function listEntries(
  ctx: Context,
  shopId: string,
  { cursor, limit }: PageQuery,
): Promise<Page> {
  const entries = await entriesOf(ctx.db, shopId, {
    before: serialBefore(cursor),
    limit: limit + 1,
  })
  const standings = await standingsOf(
    ctx,
    entries.flatMap((entry) => entry.orderId ?? []),
  )
  return toPage(
    entries,
    limit,
    (entry) => entry.id,
    (entry) => ({
      ...shownEntry(entry),
      standing: (entry.kind === 'earning' && entry.orderId && standings.get(entry.orderId)) || null,
    }),
  )
}
