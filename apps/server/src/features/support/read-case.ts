import type { routes } from '@printmarket/contract'
import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { Db } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { describeThread } from '../chat/index.ts'
import { readWallet, walletBalance } from '../ledger/index.ts'
import { detailOf, type OrderRow } from '../orders/index.ts'
import { findCase } from './cases.ts'
import { chargeableToShop } from './credit-wallet.ts'

type SupportCase = Output<typeof routes.getCase>

const WALLET_ENTRIES_SHOWN = 10

/** The order's own transfers, and its payment's if that came too late and went to the wallet. */
function paymentsOf(db: Db, order: OrderRow): Promise<SupportCase['payments']> {
  const paymentId = db
    .selectFrom('checkouts')
    .select('paymentId')
    .where('id', '=', order.checkoutId)
  return db
    .selectFrom('ledgerTransfers as transfer')
    .innerJoin('ledgerEntries as entry', 'entry.transferId', 'transfer.id')
    .leftJoin('payments', 'payments.id', 'transfer.paymentId')
    .select(['kind', 'entry.amount', 'at'])
    // A deposit is named for its own capture, which may not be the one that paid.
    .select(
      sql<string | null>`coalesce(substring(reference from '^deposit:(.*)'), provider_ref)`.as(
        'providerRef',
      ),
    )
    .select(sql<boolean>`order_id is null`.as('boughtNothing'))
    .$narrowType<Pick<SupportCase['payments'][number], 'kind'>>()
    .where('entry.amount', '>', 0)
    .where((eb) =>
      eb.or([
        eb('orderId', '=', order.id),
        eb.and([eb('orderId', 'is', null), eb('paymentId', '=', paymentId)]),
      ]),
    )
    .orderBy('transfer.id')
    .execute()
}

function reportsOf(db: Db, threadId: string): Promise<SupportCase['reports']> {
  return db
    .selectFrom('reports')
    .leftJoin('shops', 'shops.id', 'targetId')
    .leftJoin('messages', 'messages.id', 'targetId')
    .leftJoin('artworks', 'artworks.id', 'targetId')
    .select([
      'kind',
      'targetId',
      'targetThreadId as threadId',
      sql<string>`coalesce(shop_name, text, title, '')`.as('about'),
    ])
    .where('reports.threadId', '=', threadId)
    .execute()
}

export async function readCase(
  { db, settings }: Context,
  agent: Caller,
  id: string,
): Promise<SupportCase> {
  const found = await findCase(db, agent, id)
  const { thread, order } = found
  const opener = await db
    .selectFrom('users')
    .select(['id', 'name', 'phone'])
    .where('id', '=', thread.openerId)
    .executeTakeFirstOrThrow()
  const shopThread = await db
    .selectFrom('threads')
    .select('id')
    .where('orderId', '=', thread.orderId)
    .where('type', '=', 'seller')
    .where('lastSeq', '>', 0)
    .executeTakeFirst()
  return {
    thread: await describeThread(db, agent, thread),
    opener: { ...opener, walletBalance: await walletBalance(db, opener.id) },
    order: order && (await detailOf(db, agent, order)),
    wallet: order ? [] : (await readWallet(db, opener.id, { limit: WALLET_ENTRIES_SHOWN })).items,
    payments: order ? await paymentsOf(db, order) : [],
    shopThreadId: shopThread?.id ?? null,
    reports: await reportsOf(db, id),
    credits: await db
      .selectFrom('supportCredits')
      .select(['amount', 'reason', 'chargedToShop', 'at'])
      .where('threadId', '=', id)
      .orderBy('id')
      .execute(),
    creditCap: settings.creditCaps.each,
    chargeableToShop: await chargeableToShop(db, found),
  }
}
