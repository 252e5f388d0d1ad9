import type { routes } from '@printmarket/contract'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { notFound } from '../../platform/validation.ts'
import { visibleTo } from '../orders/index.ts'
import { readQuotes, statusOf } from '../quotes/index.ts'
import { findThread } from './access.ts'

/** A quote is for whoever may read its chat. To its shop it is not ordered until that order is paid. */
export async function readQuote(
  { db, now }: Context,
  caller: Caller,
  id: string,
): Promise<Output<typeof routes.getQuote>> {
  const { threadId } = await db
    .selectFrom('messages')
    .select('threadId')
    .where('quoteId', '=', id)
    .executeTakeFirstOrThrow(notFound)
  await findThread(db, caller, threadId)
  const [quote] = await readQuotes(db, [id])
  if (!quote) throw notFound()
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where('id', '=', quote.orderId)
    .where(visibleTo(caller))
    .executeTakeFirst()
  const orderId = order?.id ?? null
  const { description, qty, total, readyBy, expiresAt } = quote
  return {
    id,
    description,
    qty,
    total,
    readyBy,
    expiresAt,
    orderId,
    status: statusOf({ ...quote, orderId }, now()),
  }
}
