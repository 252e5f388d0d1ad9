import { endOfDayAfter, type PaymentMethod, type Transition } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { json, type Trx } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'
import { HOUR_MS, later } from '../../platform/time.ts'
import { closePayment, PAY_WITHIN_MS } from '../payments/index.ts'
import { type OrderRow, ordersOf } from './access.ts'
import { announceStatus } from './announce.ts'
import { applyMove, type MoveDetails, updateOrder } from './apply-move.ts'
import { linkFiles } from './order-files.ts'
import { holdPayment } from './order-money.ts'

/** One shop's part of a checkout, priced and checked. */
export type OrderDraft = Pick<
  OrderRow,
  | 'shopId'
  | 'shopName'
  | 'deliveryMethod'
  | 'address'
  | 'items'
  | 'subtotal'
  | 'deliveryFee'
  | 'total'
>

type Checkout = {
  drafts: OrderDraft[]
  paymentMethod: PaymentMethod
  paymentId: string | null
}

function answerBy(ctx: Context): Date {
  return later(ctx.now(), ctx.settings.answerWithinHours * HOUR_MS)
}

/** Places a checkout's orders. Those paid online stay hidden from their shops while it is open. */
export async function recordCheckout(
  ctx: Context,
  trx: Trx,
  customer: Caller,
  { drafts, paymentMethod, paymentId }: Checkout,
): Promise<OrderRow[]> {
  const now = ctx.now()
  const open = paymentMethod === 'online'
  const checkout = {
    id: newId(),
    customerId: customer.id,
    paymentId,
    expiresAt: later(now, PAY_WITHIN_MS),
  }
  const shared = {
    checkoutId: checkout.id,
    customerId: customer.id,
    customerName: customer.name,
    customerPhone: customer.phone,
    status: 'placed',
    paymentMethod,
    paymentStatus: paymentMethod === 'wallet' ? 'paid' : 'pending',
    shopSees: !open,
    expiresAt: open ? checkout.expiresAt : answerBy(ctx),
    createdAt: now,
  } as const
  const rows = drafts.map((draft) => ({
    id: newId(),
    ...shared,
    ...draft,
    items: json(draft.items),
    dueAt: endOfDayAfter(now, Math.max(...draft.items.map((item) => item.turnaroundDays))),
  }))
  const placed = {
    status: 'placed',
    actor: 'customer',
    byUserId: customer.id,
    note: '',
    at: now,
  } as const
  const orders = await trx
    .with('checkout', (db) =>
      db.insertInto('checkouts').values({ ...checkout, status: open ? 'open' : 'completed' }),
    )
    .with('events', (db) =>
      db.insertInto('orderEvents').values(rows.map(({ id }) => ({ orderId: id, ...placed }))),
    )
    .insertInto('orders')
    .values(rows)
    .returningAll()
    .execute()
  await linkFiles(
    trx,
    orders.flatMap(({ id, items }) =>
      items
        .flatMap((item) => [item.artwork, item.backArtwork])
        .flatMap((file) => (file ? { orderId: id, file, isProof: false } : [])),
    ),
  )
  for (const order of orders) {
    if (paymentMethod === 'wallet') await holdPayment(ctx, trx, order)
    await announceStatus(ctx, trx, order, 'customer')
  }
  return orders
}

/** An open checkout's money has come: its shops now have their orders. */
export async function completeCheckout(
  ctx: Context,
  trx: Trx,
  checkoutId: string,
  paymentId: string,
): Promise<void> {
  await trx
    .updateTable('checkouts')
    .set({ status: 'completed' })
    .where('id', '=', checkoutId)
    .execute()
  for (const order of await ordersOf(trx, checkoutId)) {
    const paid = await updateOrder(trx, order.id, {
      paymentStatus: 'paid',
      shopSees: true,
      expiresAt: answerBy(ctx),
    })
    await holdPayment(ctx, trx, paid, paymentId)
    await announceStatus(ctx, trx, paid, 'customer')
  }
}

/** An attempt to pay an open checkout failed. Another may follow. */
export async function markCheckoutUnpaid(trx: Trx, checkoutId: string): Promise<void> {
  await trx
    .updateTable('orders')
    .set({ paymentStatus: 'failed' })
    .where('checkoutId', '=', checkoutId)
    .execute()
}

/** An open checkout has one payment for all its orders, so they are cancelled together. */
export async function abandonCheckout(
  ctx: Context,
  trx: Trx,
  checkoutId: string,
  cancel: Transition,
  details: MoveDetails,
): Promise<OrderRow[]> {
  const { paymentId } = await trx
    .updateTable('checkouts')
    .set({ status: 'abandoned' })
    .where('id', '=', checkoutId)
    .returning('paymentId')
    .executeTakeFirstOrThrow()
  if (paymentId) await closePayment(ctx, trx, paymentId)
  const orders = await ordersOf(trx, checkoutId)
  for (const order of orders) await applyMove(ctx, trx, order, cancel, details)
  return orders
}
