import { limits } from '@printmarket/domain'
import { z } from 'zod'
import { freeText, id, paise } from '../fields.ts'
import type { Route } from '../route.ts'
import { attachment, fileUse } from './artworks.ts'
import { piece, qty, typedSize } from './catalogue.ts'
import { approvedProof } from './proofs.ts'
import { deliveryMethod, shop } from './shops.ts'

export const firstSerial = z.int().min(0).max(limits.firstSerial)

const orderedItem = z.object({ orderId: id, itemId: id })

export const cartItemInput = z.object({
  listingId: id,
  /** Choice id by group id. */
  options: z.record(id, id),
  qty,
  /** For a listing that is priced by the square foot. */
  size: typedSize.nullish(),
  artworkId: id.nullish(),
  artworkUse: fileUse.optional(),
  /** For a two-sided item whose back is a file of its own. */
  backArtworkId: id.nullish(),
  backArtworkUse: fileUse.optional(),
  /** A bill book is numbered from here: from 1 if it is left out, and not at all if it is null. */
  firstSerial: firstSerial.nullish(),
  /** The item that this orders again. With `keepProof`, its shop prints the proof approved then. */
  repeatOf: orderedItem.extend({ keepProof: z.boolean().optional() }).nullish(),
  notes: freeText(limits.notesLength).optional(),
})
export type CartItemInput = z.output<typeof cartItemInput>

/** A job as both a cart and an order describe it. One from a quote has no listing, product or piece. */
export const line = z.object({
  id,
  listingId: id.nullable(),
  quoteId: id.nullable(),
  productId: id.nullable(),
  categoryId: id.nullable(),
  /** Or the quote's description. */
  productName: z.string(),
  options: z.record(id, id),
  choices: z.array(z.object({ group: z.string(), label: z.string() })),
  qty,
  size: typedSize.nullable(),
  piece: piece.nullable(),
  artwork: attachment.nullable(),
  backArtwork: attachment.nullable(),
  proof: approvedProof.nullable(),
  serials: z.object({ first: z.int(), last: z.int() }).nullable(),
  /** `seriesId` is the first item in a line of repeats. */
  repeatOf: orderedItem.extend({ seriesId: id }).nullable(),
  notes: z.string(),
  turnaroundDays: z.int(),
  total: paise,
})

/** An unavailable line has a total of 0, and blocks its shop's checkout. */
const cartItem = line.extend({
  available: z.boolean(),
  minQty: qty,
  /** The next quantities that the shop offers, down and up. */
  fewer: qty.nullable(),
  more: qty.nullable(),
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
    summary: 'Change a line. A quote’s takes only artwork and notes.',
    access: 'account',
    body: cartItemInput.partial(),
    reply: z.object({ id, total: paise }),
  },
  removeCartItem: {
    method: 'DELETE',
    path: '/cart/items/:id',
    summary: 'Remove a line',
    access: 'account',
  },
} as const satisfies Record<string, Route>
