import { type CartItemInput, type OrderItem, refusal } from '@printmarket/contract'
import { limits, type Paise } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { inTransaction, json, type Trx } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'
import { notFound } from '../../platform/validation.ts'
import { lockAccount } from '../accounts/index.ts'
import { artworkToOrder } from '../artworks/index.ts'
import { findProduct } from '../catalogue/index.ts'
import { type Line, offerColumns, priceLine } from './price-line.ts'

type Saved = { id: string; total: Paise }

/**
 * The line as it will be stored, with its total, provided that the caller may order it. A design may
 * need laying out for the size chosen, so this runs before any lock is taken. Checkout judges it again.
 */
async function prepareLine(
  ctx: Context,
  caller: Caller,
  given: Omit<Line, 'productId'> & Partial<Line>,
): Promise<{ line: Line; total: Paise }> {
  const offer = await ctx.db
    .selectFrom('listings')
    .innerJoin('shops', 'shops.id', 'shopId')
    .select(offerColumns)
    .where('listings.id', '=', given.listingId)
    .executeTakeFirstOrThrow(notFound)
  if (offer.shopId === caller.shopId) throw refusal('own_shop')
  const line = { productId: offer.offeredId, ...given }
  const { item, problem } = priceLine(ctx.catalogue, line, offer, new Map())
  if (problem) throw problem

  const product = findProduct(ctx.catalogue, line.productId)
  // With a file of its own for the back, each of the two is one side.
  const piece = line.backArtworkId ? { ...item.piece, sides: 1 as const } : item.piece
  const artworkId =
    line.artworkId && (await artworkToOrder(ctx, caller, line.artworkId, product, piece))
  const backArtworkId =
    line.backArtworkId && (await artworkToOrder(ctx, caller, line.backArtworkId, product, piece))
  return { line: { ...line, artworkId, backArtworkId }, total: item.total }
}

async function insertLines(trx: Trx, userId: string, lines: Line[]): Promise<void> {
  await trx
    .insertInto('cartItems')
    .values(lines.map((line) => ({ ...line, userId, options: json(line.options) })))
    .execute()
}

export async function addCartItem(
  ctx: Context,
  caller: Caller,
  input: CartItemInput,
): Promise<Saved> {
  const { line, total } = await prepareLine(ctx, caller, {
    id: newId(),
    artworkId: null,
    backArtworkId: null,
    notes: '',
    ...input,
  })
  await inTransaction(ctx.db, async (trx) => {
    await lockAccount(trx, caller.id)
    const inCart = await trx
      .selectFrom('cartItems')
      .select('id')
      .where('userId', '=', caller.id)
      .execute()
    if (inCart.length >= limits.cartLines) throw refusal('cart_full', { limit: limits.cartLines })
    await insertLines(trx, caller.id, [line])
  })
  return { id: line.id, total }
}

export async function updateCartItem(
  ctx: Context,
  caller: Caller,
  id: string,
  change: Partial<CartItemInput>,
): Promise<Saved> {
  const before = await ctx.db
    .selectFrom('cartItems')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', caller.id)
    .executeTakeFirstOrThrow(notFound)
  const { line, total } = await prepareLine(ctx, caller, { ...before, ...change })
  await ctx.db
    .updateTable('cartItems')
    .set({ ...line, options: json(line.options) })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound)
  return { id, total }
}

export async function removeCartItem(ctx: Context, caller: Caller, id: string): Promise<void> {
  await ctx.db
    .deleteFrom('cartItems')
    .where('id', '=', id)
    .where('userId', '=', caller.id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound)
}

/** Puts back the lines of orders that were never paid, even into a full cart. */
export function returnToCart(trx: Trx, userId: string, items: OrderItem[]): Promise<void> {
  const lines = items.map(
    ({ id, listingId, productId, options, qty, notes, artwork, backArtwork }) => ({
      id,
      listingId,
      productId,
      options,
      qty,
      notes,
      artworkId: artwork?.id ?? null,
      backArtworkId: backArtwork?.id ?? null,
    }),
  )
  return insertLines(trx, userId, lines)
}
