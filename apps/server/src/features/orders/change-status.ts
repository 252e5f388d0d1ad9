import type { statusChange } from '@printmarket/contract'
import { awaitsOnlinePayment, decideMove } from '@printmarket/domain'
import type { z } from 'zod'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { actorOf } from './access.ts'
import { applyMove } from './apply-move.ts'
import { changeOrder } from './change-order.ts'
import { abandonCheckout } from './checkouts.ts'
import type { OrderDetail } from './views.ts'

/** Accepts, advances, rejects or cancels an order, as the table of transitions allows. */
export function changeStatus(
  ctx: Context,
  caller: Caller,
  id: string,
  { status, reason, trackingRef }: z.output<typeof statusChange>,
): Promise<OrderDetail> {
  return changeOrder(ctx, caller, id, async (trx, order) => {
    const by = actorOf(caller, order)
    const move = decideMove(order, { by, to: status, reason })
    if (typeof move === 'string') return move

    const details = {
      byUserId: caller.id,
      note: reason ?? '',
      ...(by === 'seller' && trackingRef && { trackingRef }),
    }
    if (awaitsOnlinePayment(order)) await abandonCheckout(ctx, trx, order.checkoutId, move, details)
    else await applyMove(ctx, trx, order, move, details)
  })
}
