import { awaitsOnlinePayment, isActive, suspension } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Trx } from '../../platform/database/index.ts'
import { lockOrder, type OrderRow } from './access.ts'
import { applyMove } from './apply-move.ts'
import { abandonCheckout } from './checkouts.ts'

/** Cancels and refunds an order that a suspended person can no longer see through, unless it has ended. */
export async function cancelForOperator(
  ctx: Context,
  trx: Trx,
  which: Pick<OrderRow, 'id' | 'checkoutId'>,
): Promise<void> {
  const order = await lockOrder(trx, which)
  const details = { byUserId: null, note: 'suspended' }
  if (awaitsOnlinePayment(order))
    await abandonCheckout(ctx, trx, order.checkoutId, suspension, details)
  else if (isActive(order.status)) await applyMove(ctx, trx, order, suspension, details)
}
