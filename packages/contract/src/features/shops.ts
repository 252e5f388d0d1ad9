import { deliveryMethods, limits, sheetNames, weekdays } from '@printmarket/domain'
import { z } from 'zod'
import {
  blankOr,
  distinctBy,
  freeText,
  gstin,
  id,
  lat,
  lng,
  nameText,
  phone,
  upiId,
} from '../fields.ts'
import type { Route } from '../route.ts'

export const deliveryMethod = z.enum(deliveryMethods)

const basics = z.object({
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

export const MOST_SHIFTS = 14

const timeOfDay = z.iso.time({ precision: -1 }).describe('HH:MM in India')

export const shift = z.object({
  days: z.array(z.enum(weekdays)).min(1).max(weekdays.length),
  opens: timeOfDay,
  closes: timeOfDay,
})

const details = z.object({
  address: freeText(200),
  hours: z.array(shift).max(MOST_SHIFTS),
  /** The number on the shop's page. The owner's own is never shown there. */
  shopPhone: blankOr(phone),
  upiId: blankOr(upiId),
  gstin: blankOr(gstin),
  sheetSize: z.enum(sheetNames),
  /** Anyone may see the shop's page without signing in. */
  isPublic: z.boolean(),
})

export const shopInput = basics.extend(details.partial().shape)

/** What every list and listing says of a shop. */
export const shop = basics.required().extend({
  id,
  /** Null until the shop has been rated. */
  rating: z.number().nullable(),
  ratingCount: z.int(),
  /** A paused shop is not listed and takes no new orders. */
  paused: z.boolean(),
})
export type Shop = z.infer<typeof shop>

export const ownShop = shop.extend({
  ...details.shape,
  shopPhone: z.string().nullable(),
  upiId: z.string().nullable(),
  gstin: z.string().nullable(),
  /** By the operator. It stays paused until they reinstate it. */
  suspended: z.boolean(),
})
export type OwnShop = z.infer<typeof ownShop>

export const shopRoutes = {
  createShop: {
    method: 'POST',
    path: '/shop',
    summary: 'Open a shop',
    access: 'account',
    body: shopInput,
    reply: ownShop,
  },
  getOwnShop: {
    method: 'GET',
    path: '/shop',
    summary: 'Read one’s own shop',
    access: 'account',
    reply: ownShop,
  },
  updateShop: {
    method: 'PATCH',
    path: '/shop',
    summary: 'Change or pause one’s own shop',
    access: 'account',
    body: shopInput.extend({ paused: z.boolean() }).partial(),
    reply: ownShop,
  },
} as const satisfies Record<string, Route>
