import { limits } from '@printmarket/domain'
import { z } from 'zod'
import { distinctBy, id, paise } from '../fields.ts'
import type { Route } from '../route.ts'
import { paymentMethod, placedOrder } from './orders.ts'
import { deliveryMethod } from './shops.ts'

export const checkoutInput = z.object({
  /** Not needed when every order is collected. */
  addressId: id.optional(),
  paymentMethod,
  /** One for each shop to check out. Other shops' lines stay in the cart. */
  deliveries: z
    .array(z.object({ sellerId: id, method: deliveryMethod }))
    .min(1)
    .max(limits.cartLines)
    .superRefine(distinctBy((delivery) => delivery.sellerId, 'sellerId')),
  /** The total that the customer saw, delivery included. */
  expectedTotal: paise.min(0),
})
export type CheckoutInput = z.output<typeof checkoutInput>

export const checkoutRoutes = {
  placeOrders: {
    method: 'POST',
    path: '/orders',
    summary: 'Check out: one order per shop, all or none',
    access: 'account',
    idempotent: true,
    body: checkoutInput,
    reply: z.object({ orders: z.array(placedOrder), payment: z.object({ id }).nullable() }),
  },
} as const satisfies Record<string, Route>
