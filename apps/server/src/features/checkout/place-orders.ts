import { type Address, type CheckoutInput, refusal, type routes } from '@printmarket/contract'
import { sum } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { type Attempt, once } from '../../platform/idempotency.ts'
import { findAddress, holdAccounts } from '../accounts/index.ts'
import { takeFromCart } from '../cart/index.ts'
import { lockWallet } from '../ledger/index.ts'
import { recordCheckout, summaryOf } from '../orders/index.ts'
import { openPayment } from '../payments/index.ts'
import { markQuotesOrdered } from '../quotes/index.ts'
import { draftOrder } from './draft-order.ts'

function withoutId({ label, line, city, postcode, lat, lng }: Address): Omit<Address, 'id'> {
  return { label, line, city, postcode, lat, lng }
}

/** Makes one order for each shop named, all or none, with one payment. */
export function placeOrders(
  ctx: Context,
  caller: Caller,
  attempt: Attempt,
  { addressId, paymentMethod, deliveries, expectedTotal }: CheckoutInput,
): Promise<Output<typeof routes.placeOrders>> {
  return once(ctx, attempt, async (trx) => {
    const shopIds = deliveries.map((delivery) => delivery.sellerId)
    if (!(await holdAccounts(trx, caller.id, shopIds))) throw refusal('signed_out')
    const address = addressId ? withoutId(await findAddress(trx, caller, addressId)) : null
    const groups = await takeFromCart(ctx, trx, caller, shopIds)
    const drafts = deliveries.map(({ sellerId, method }) => {
      const group = groups.find((candidate) => candidate.sellerId === sellerId)
      if (!group) throw refusal('cart_changed')
      return draftOrder(group, { deliveryMethod: method, paymentMethod, address })
    })

    const total = sum(drafts.map((draft) => draft.total))
    if (total !== expectedTotal) throw refusal('price_changed', { total })
    if (paymentMethod === 'wallet') {
      const shortfall = total - (await lockWallet(trx, caller.id))
      if (shortfall > 0) throw refusal('insufficient_balance', { shortfall })
    }

    const payment =
      paymentMethod === 'online'
        ? await openPayment(ctx, trx, { userId: caller.id, purpose: 'order', amount: total })
        : null
    const orders = await recordCheckout(ctx, trx, caller, {
      drafts,
      paymentMethod,
      paymentId: payment?.id ?? null,
    })
    await markQuotesOrdered(trx, orders)
    return { orders: orders.map((order) => ({ ...summaryOf(order), items: order.items })), payment }
  })
}
