import { type CartItemInput, type OrderItem, refusal } from '@printmarket/contract'
import { limits, type Paise } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { inTransaction, json, type Trx } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'
import { notFound } from '../../platform/validation.ts'
import { lockAccount } from '../accounts/index.ts'
import { artworkCards } from '../artworks/index.ts'
import { artworkIdsOf, type Line, offerColumns, priceLine } from './price-line.ts'

type Saved = { id: string; total: Paise }

/** The line's total, provided that the caller may order it. */
async function checkLine(ctx: Context, trx: Trx, caller: Caller, line: Line): Promise<Paise> {
  const offer = await trx
    .selectFrom('listings')
    .innerJoin('shops', 'shops.id', 'shopId')
    .select(offerColumns)
    .where('listings.id', '=', line.listingId)
    .executeTakeFirstOrThrow(notFound)
  if (offer.shopId === caller.shopId) throw refusal('own_shop')
  const artworks = await artworkCards(trx, caller.id, artworkIdsOf(line))
  if (!artworkIdsOf(line).every((id) => artworks.has(id))) throw notFound()
  const { item, problem } = priceLine(ctx.catalogue, line, offer, artworks)
  if (problem) throw problem
  return item.total
}

async function insertLines(trx: Trx, userId: string, lines: Line[]): Promise<void> {
  await trx
    .insertInto('cartItems')
    .values(lines.map((line) => ({ ...line, userId, options: json(line.options) })))
    .execute()
}

export function addCartItem(ctx: Context, caller: Caller, input: CartItemInput): Promise<Saved> {
  const line = { id: newId(), artworkId: null, backArtworkId: null, notes: '', ...input }
  return inTransaction(ctx.db, async (trx) => {
    const total = await checkLine(ctx, trx, caller, line)
    await lockAccount(trx, caller.id)
    const inCart = await trx
      .selectFrom('cartItems')
      .select('id')
      .where('userId', '=', caller.id)
      .execute()
    if (inCart.length >= limits.cartLines) throw refusal('cart_full', { limit: limits.cartLines })
    await insertLines(trx, caller.id, [line])
    return { id: line.id, total }
  })
}

export function updateCartItem(
  ctx: Context,
  caller: Caller,
  id: string,
  change: Partial<CartItemInput>,
): Promise<Saved> {
  return inTransaction(ctx.db, async (trx) => {
    const before = await trx
      .selectFrom('cartItems')
      .selectAll()
      .where('id', '=', id)
      .where('userId', '=', caller.id)
      .forUpdate()
      .executeTakeFirstOrThrow(notFound)
    const line = { ...before, ...change }
    const total = await checkLine(ctx, trx, caller, line)
    await trx
      .updateTable('cartItems')
      .set({ ...change, options: json(line.options) })
      .where('id', '=', id)
      .execute()
    return { id, total }
  })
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
  const lines = items.map(({ id, listingId, options, qty, notes, artwork, backArtwork }) => ({
    id,
    listingId,
    options,
    qty,
    notes,
    artworkId: artwork?.id ?? null,
    backArtworkId: backArtwork?.id ?? null,
  }))
  return insertLines(trx, userId, lines)
}
