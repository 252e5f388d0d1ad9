import { deliveryMethods, limits } from '@printmarket/domain'
import { z } from 'zod'
import { distinctBy, freeText, id, lat, lng, nameText } from '../fields.ts'
import type { Route } from '../route.ts'

export const deliveryMethod = z.enum(deliveryMethods)

export const shopInput = z.object({
  shopName: nameText(80),
  lat,
  lng,
  radiusKm: z.int().min(1).max(limits.radiusKm),
  deliveryMethods: z
    .array(deliveryMethod)
    .min(1)
    .superRefine(distinctBy((method) => method)),
  acceptsOffline: z.boolean(),
  locality: freeText(80).optional(),
  city: freeText(80).optional(),
})

export const shop = shopInput.required().extend({
  id,
  /** Null until the shop has been rated. */
  rating: z.number().nullable(),
  ratingCount: z.int(),
  /** A paused shop is not listed and takes no new orders. */
  paused: z.boolean(),
})
export type Shop = z.infer<typeof shop>

export const shopRoutes = {
  createShop: {
    method: 'POST',
    path: '/shop',
    summary: 'Open a shop',
    access: 'account',
    body: shopInput,
    reply: shop,
  },
  getOwnShop: {
    method: 'GET',
    path: '/shop',
    summary: 'Read one’s own shop',
    access: 'account',
    reply: shop,
  },
  updateShop: {
    method: 'PATCH',
    path: '/shop',
    summary: 'Change or pause one’s own shop',
    access: 'account',
    body: shopInput.extend({ paused: z.boolean() }).partial(),
    reply: shop,
  },
} as const satisfies Record<string, Route>
