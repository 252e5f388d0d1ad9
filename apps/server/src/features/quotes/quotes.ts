import { type QuoteInput, refusal, type ShopQuote } from '@printmarket/contract'
import { endOfDayAfter } from '@printmarket/domain'
import { type SelectQueryBuilder, sql } from 'kysely'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import {
  anyOf,
  type Db,
  inTransaction,
  type Row,
  type Tables,
  type Trx,
} from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'
import { newId } from '../../platform/ids.ts'
import { notFound } from '../../platform/validation.ts'

export type QuoteRow = Row<'quotes'> & { shopPaused: boolean }

export function statusOf(
  { orderId, withdrawn, expiresAt }: QuoteRow,
  now: Date,
): ShopQuote['status'] {
  if (orderId) return 'ordered'
  if (withdrawn) return 'withdrawn'
  return expiresAt < now ? 'expired' : 'open'
}

/** An order that was cancelled before it was paid never reached the shop, and so has not used its quote up. */
function selectQuotes(db: Db): SelectQueryBuilder<Tables, 'quotes', QuoteRow> {
  return db
    .selectFrom('quotes')
    .select([
      'id',
      'shopId',
      'customerId',
      'description',
      'qty',
      'total',
      'readyBy',
      'expiresAt',
      'withdrawn',
    ])
    .select((quote) =>
      quote
        .selectFrom('orders')
        .select('orders.id')
        .whereRef('orders.id', '=', 'quotes.orderId')
        .where((eb) => eb.or({ shopSees: true, status: 'placed' }))
        .as('orderId'),
    )
    .select(sql<boolean>`(select paused from shops where id = shop_id)`.as('shopPaused'))
}

export async function readQuotes(db: Db, ids: string[]): Promise<QuoteRow[]> {
  return ids.length > 0 ? selectQuotes(db).where('id', '=', anyOf(ids)).execute() : []
}

/** Ordering and withdrawing take this lock before they read, so each sees what the other did. */
export async function lockQuotes(trx: Trx, ids: string[]): Promise<void> {
  if (ids.length > 0)
    await trx
      .selectFrom('quotes')
      .select('id')
      .where('id', '=', anyOf(ids))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute()
}

export async function createQuote(
  ctx: Context,
  trx: Trx,
  between: Pick<QuoteRow, 'shopId' | 'customerId'>,
  { readyInDays, validForDays, ...terms }: QuoteInput,
): Promise<string> {
  const id = newId()
  await trx
    .insertInto('quotes')
    .values({
      id,
      ...between,
      ...terms,
      readyBy: endOfDayAfter(ctx.now(), readyInDays),
      expiresAt: endOfDayAfter(ctx.now(), validForDays),
    })
    .execute()
  return id
}

/** For locked quotes that were found open. */
export async function markQuotesOrdered(
  trx: Trx,
  orders: { id: string; items: { quoteId: string | null }[] }[],
): Promise<void> {
  for (const { id: orderId, items } of orders) {
    const ids = items.flatMap((item) => item.quoteId ?? [])
    if (ids.length > 0)
      await trx.updateTable('quotes').set({ orderId }).where('id', '=', anyOf(ids)).execute()
  }
}

/** A quote that the caller sent or was sent. */
export async function findQuote(db: Db, caller: Caller, id: string): Promise<QuoteRow> {
  const [quote] = await readQuotes(db, [id])
  if (!quote || (quote.customerId !== caller.id && quote.shopId !== caller.shopId)) throw notFound()
  return quote
}

export function withdrawQuote(ctx: Context, caller: Caller, id: string): Promise<void> {
  return inTransaction(ctx.db, async (trx) => {
    await lockQuotes(trx, [id])
    const { shopId, customerId, orderId } = await findQuote(trx, caller, id)
    if (shopId !== caller.shopId) throw refusal('not_your_quote')
    if (orderId) throw refusal('quote_closed')
    await trx.updateTable('quotes').set({ withdrawn: true }).where('id', '=', id).execute()
    await publish(trx, {
      kind: 'live',
      to: [customerId, `shop:${shopId}`],
      event: { type: 'quote_withdrawn', quoteId: id },
    })
  })
}
