import { invalidField, type Refusal, refusal } from '@printmarket/contract'
import type { MoveRefusal } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { inTransaction, type Trx } from '../../platform/database/index.ts'
import { findOrder, lockOrder, type OrderRow } from './access.ts'
import { lapseIfUnanswered } from './unanswered.ts'
import { detailOf, type OrderDetail } from './views.ts'

function refuse(why: MoveRefusal, order: OrderDetail): Refusal {
  if (why === 'reason_required') return invalidField('reason', 'reason')
  return why === 'stale_status' ? refusal(why, { order }) : refusal(why)
}

/**
 * The frame of every action on an order: load it through the caller, lock it, apply its deadline, act.
 * An action returns its refusal rather than throwing it, so that a deadline just applied still commits.
 */
export async function changeOrder(
  ctx: Context,
  caller: Caller,
  id: string,
  act: (trx: Trx, order: OrderRow) => Promise<MoveRefusal | void>,
): Promise<OrderDetail> {
  const { refused, order } = await inTransaction(ctx.db, async (trx) => {
    const locked = await lockOrder(trx, await findOrder(trx, caller, id))
    const outcome = await act(trx, await lapseIfUnanswered(ctx, trx, locked))
    return {
      refused: outcome,
      order: await detailOf(trx, caller, await findOrder(trx, caller, id)),
    }
  })
  if (refused) throw refuse(refused, order)
  return order
}
