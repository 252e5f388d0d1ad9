import { scaleAmount } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Trx } from '../../platform/database/index.ts'
import { DAY_MS, later } from '../../platform/time.ts'
import { transfer } from '../ledger/index.ts'
import type { OrderRow } from './access.ts'

/** Takes an order's total into the marketplace's keeping: from a payment, or else from the wallet. */
export function holdPayment(
  ctx: Context,
  trx: Trx,
  order: OrderRow,
  paymentId?: string,
): Promise<void> {
  return transfer(trx, {
    reference: `payment:${order.id}`,
    kind: 'payment',
    from: paymentId ? 'gateway' : `wallet:${order.customerId}`,
    to: `order:${order.id}`,
    amount: order.total,
    orderId: order.id,
    paymentId,
    at: ctx.now(),
  })
}

/** Both ways out share one reference, so an order's money is released once, whichever way it goes. */
function release(
  ctx: Context,
  order: OrderRow,
): { reference: string; from: `order:${string}`; orderId: string; at: Date } {
  return {
    reference: `release:${order.id}`,
    from: `order:${order.id}`,
    orderId: order.id,
    at: ctx.now(),
  }
}

export function refundCustomer(ctx: Context, trx: Trx, order: OrderRow): Promise<void> {
  return transfer(trx, {
    ...release(ctx, order),
    kind: 'refund',
    to: `wallet:${order.customerId}`,
    amount: order.total,
  })
}

export async function payShop(ctx: Context, trx: Trx, order: OrderRow): Promise<void> {
  const earnings = `earnings:${order.shopId}` as const
  await transfer(trx, {
    ...release(ctx, order),
    kind: 'earning',
    to: earnings,
    amount: order.total,
    payableAt: later(ctx.now(), ctx.settings.payableAfterDays * DAY_MS),
  })
  await transfer(trx, {
    reference: `commission:${order.id}`,
    kind: 'commission',
    from: earnings,
    to: 'commission',
    amount: scaleAmount(order.total, ctx.settings.commissionBasisPoints),
    orderId: order.id,
    at: ctx.now(),
  })
}
