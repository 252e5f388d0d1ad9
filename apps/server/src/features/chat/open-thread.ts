import { invalidField, refusal, type threadInput } from '@printmarket/contract'
import type { z } from 'zod'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { Db } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'
import { notFound } from '../../platform/validation.ts'
import { actorOf, findOrder } from '../orders/index.ts'
import { findShop } from '../shops/index.ts'
import type { ThreadRow } from './access.ts'

type ThreadInput = z.output<typeof threadInput>
type Subject = Pick<ThreadRow, 'openerId' | 'shopId' | 'orderId'>

async function subjectOf(
  db: Db,
  caller: Caller,
  { type, orderId, sellerId }: ThreadInput,
): Promise<Subject> {
  const order = orderId === undefined ? undefined : await findOrder(db, caller, orderId)
  if (order && actorOf(caller, order) === 'support') throw notFound()
  if (type === 'support') return { openerId: caller.id, shopId: null, orderId: order?.id ?? null }
  // An order that its shop has not seen is no subject for a chat, so that one is about no order.
  if (order)
    return {
      openerId: order.customerId,
      shopId: order.shopId,
      orderId: order.shopSees ? order.id : null,
    }

  if (!sellerId) throw invalidField('sellerId', 'thread_subject')
  if (sellerId === caller.shopId) throw refusal('own_shop')
  return { openerId: caller.id, shopId: (await findShop(db, sellerId)).id, orderId: null }
}

/** There is one thread for each subject, so opening it again finds it. */
export async function openThread(
  ctx: Context,
  db: Db,
  caller: Caller,
  input: ThreadInput,
): Promise<ThreadRow> {
  const now = ctx.now()
  return db
    .insertInto('threads')
    .values({
      id: newId(),
      type: input.type,
      ...(await subjectOf(db, caller, input)),
      status: 'open',
      openedAt: now,
      lastMessageAt: now,
    })
    .onConflict((conflict) =>
      conflict.columns(['openerId', 'shopId', 'orderId']).doUpdateSet({ type: input.type }),
    )
    .returningAll()
    .executeTakeFirstOrThrow()
}
