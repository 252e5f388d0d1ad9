import { limits } from '@printmarket/domain'
import { z } from 'zod'
import { freeText, id, paise } from '../fields.ts'
import type { Route } from '../route.ts'
import { artworkCard } from './artworks.ts'
import { qty } from './catalogue.ts'
import { deliveryMethod, shop } from './shops.ts'

export const cartItemInput = z.object({
  listingId: id,
  /** Choice id by group id. */
  options: z.record(id, id),
  qty,
  artworkId: id.nullish(),
  /** For a two-sided item whose back is a file of its own. */
  backArtworkId: id.nullish(),
  notes: freeText(limits.notesLength).optional(),
})
export type CartItemInput = z.output<typeof cartItemInput>

/** A job as both a cart and an order describe it. */
export const line = z.object({
  id,
  listingId: id,
  productId: id,
  productName: z.string(),
  options: z.record(id, id),
  choices: z.array(z.object({ group: z.string(), label: z.string() })),
  qty,
  artwork: artworkCard.nullable(),
  backArtwork: artworkCard.nullable(),
  notes: z.string(),
  total: paise,
})

/** An unavailable line has a total of 0, and blocks its shop's checkout. */
const cartItem = line.extend({
  available: z.boolean(),
  minQty: qty,
  largerForLess: z.object({ qty, total: paise }).nullable(),
})
export type CartItem = z.infer<typeof cartItem>

const cartGroup = z.object({
  sellerId: id,
  shop: shop.pick({ shopName: true, lat: true, lng: true, radiusKm: true, acceptsOffline: true }),
  items: z.array(cartItem),
  subtotal: paise,
  weightG: z.int(),
  deliveries: z.array(z.object({ method: deliveryMethod, fee: paise })),
})
export type CartGroup = z.infer<typeof cartGroup>

export const cartRoutes = {
  getCart: {
    method: 'GET',
    path: '/cart',
    summary: 'Read the cart at today’s prices, grouped by shop',
    access: 'account',
    reply: z.object({ groups: z.array(cartGroup) }),
  },
  addCartItem: {
    method: 'POST',
    path: '/cart/items',
    summary: 'Add a line. Lines never merge.',
    access: 'account',
    body: cartItemInput,
    reply: z.object({ id, total: paise }),
  },
  updateCartItem: {
    method: 'PATCH',
    path: '/cart/items/:id',
    summary: 'Change a line',
    access: 'account',
    body: cartItemInput.omit({ listingId: true }).partial(),
    reply: z.object({ id, total: paise }),
  },
  removeCartItem: {
    method: 'DELETE',
    path: '/cart/items/:id',
    summary: 'Remove a line',
    access: 'account',
  },
} as const satisfies Record<string, Route>
