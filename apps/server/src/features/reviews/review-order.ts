import { refusal, type reviewInput } from '@printmarket/contract'
import type { z } from 'zod'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { inTransaction } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'
import { announceUpdate, findOrder } from '../orders/index.ts'
import { countRating } from '../shops/index.ts'
import { type Review, toReview } from './read-reviews.ts'

export function reviewOrder(
  ctx: Context,
  caller: Caller,
  orderId: string,
  { rating, text = '' }: z.output<typeof reviewInput>,
): Promise<Review> {
  return inTransaction(ctx.db, async (trx) => {
    // Delivered is final, so the order needs no lock.
    const order = await findOrder(trx, caller, orderId)
    const { shopId, customerId } = order
    if (customerId !== caller.id) throw refusal('not_your_move')
    if (order.status !== 'delivered') throw refusal('not_delivered')

    const row = await trx
      .insertInto('reviews')
      .values({ id: newId(), orderId, shopId, customerId, rating, text, at: ctx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => refusal('already_reviewed'))
    await countRating(trx, shopId, { stars: rating, ratings: 1 })
    await announceUpdate(trx, order)
    return toReview(row, caller.name)
  })
}
