import {
  type Attachment,
  type CartItemInput,
  type FileUse,
  invalidField,
  type OrderItem,
  printIdOf,
  refusal,
} from '@printmarket/contract'
import { limits, type Paise } from '@printmarket/domain'
import { type InsertObject, sql } from 'kysely'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { json, type Tables, type Trx } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'
import { notFound } from '../../platform/validation.ts'
import { findQuote } from '../quotes/index.ts'
import { fittedPiece, type Prepared, prepareLine, type Request } from './prepare-line.ts'
import { type Line, loadTerms } from './price-line.ts'

type Saved = { id: string; total: Paise }

const FIXED_BY_QUOTE = ['listingId', 'options', 'qty', 'size', 'firstSerial', 'repeatOf'] as const

function toRow(
  userId: string,
  { id, shopId, listingId, quoteId, job }: Omit<Prepared, 'total'>,
): InsertObject<Tables, 'cartItems'> {
  const keptId = (file: Attachment | null): string | null => file && (printIdOf(file) ?? file.id)
  return {
    id,
    userId,
    shopId,
    listingId,
    quoteId,
    job: json(job),
    artworkId: keptId(job.artwork),
    backArtworkId: keptId(job.backArtwork),
  }
}

async function addLine(ctx: Context, caller: Caller, request: Request): Promise<Saved> {
  const line = await prepareLine(ctx, caller, request)
  const row = toRow(caller.id, line)
  const added = await ctx.db
    .insertInto('cartItems')
    .columns(Object.keys(row) as (keyof typeof row)[])
    .expression(
      sql`select ${sql.join(Object.values(row))} where lock_cart(${caller.id}) < ${limits.cartLines}`,
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst()
  // A quote is in the cart once, however often it is added.
  const { id } =
    added ??
    (await ctx.db
      .selectFrom('cartItems')
      .select('id')
      .where('quoteId', '=', line.quoteId ?? '')
      .executeTakeFirstOrThrow(() => refusal('cart_full', { limit: limits.cartLines })))
  return { id, total: line.total }
}

export function addCartItem(ctx: Context, caller: Caller, input: CartItemInput): Promise<Saved> {
  return addLine(ctx, caller, { id: newId(), quoteId: null, ...input })
}

export async function addQuoteToCart(
  ctx: Context,
  caller: Caller,
  quoteId: string,
): Promise<Saved> {
  const { qty, customerId } = await findQuote(ctx.db, caller, quoteId)
  if (customerId !== caller.id) throw refusal('not_your_quote')
  return addLine(ctx, caller, { id: newId(), listingId: null, quoteId, options: {}, qty })
}

/** What was said of a file goes with that file, and never passes to one put in its place. */
function keptUse(file: Attachment | null, nextId: string | null | undefined): FileUse | undefined {
  if (!file || (nextId !== undefined && nextId !== file.id)) return undefined
  return { sample: file.sample, accepted: file.accepted, adjustments: file.check?.adjustments }
}

function changed({ id, listingId, quoteId, job }: Line, change: Partial<CartItemInput>): Request {
  const { artwork, backArtwork, repeatOf } = job
  return {
    ...job,
    id,
    listingId,
    quoteId,
    artworkId: artwork?.id,
    artworkUse: keptUse(artwork, change.artworkId),
    backArtworkId: backArtwork?.id,
    backArtworkUse: keptUse(backArtwork, change.backArtworkId),
    repeatOf: repeatOf && { ...repeatOf, keepProof: job.proof !== null },
    ...change,
  }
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
  const fixed = before.quoteId && FIXED_BY_QUOTE.find((field) => field in change)
  if (fixed) throw invalidField(fixed, 'fixed_by_quote')
  const line = await prepareLine(ctx, caller, changed(before, change))
  const saved = await ctx.db
    .updateTable('cartItems')
    .set(toRow(caller.id, line))
    .where('id', '=', id)
    .where('listingId', 'is not distinct from', before.listingId)
    .where('job', '=', json(before.job))
    .returning('id')
    .executeTakeFirst()
  // Checking a file takes seconds, in which another change may have been saved.
  return saved ? { id, total: line.total } : updateCartItem(ctx, caller, id, change)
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
export async function returnToCart(trx: Trx, userId: string, items: OrderItem[]): Promise<void> {
  const termsOf = await loadTerms(trx, items)
  const rows = items.map((item) => {
    const { productId, options, qty, size, artwork, backArtwork, proof, repeatOf, notes } = item
    const chosen = { productId, options, qty, size, artwork, backArtwork, proof, repeatOf, notes }
    const job = { ...chosen, firstSerial: item.serials?.first ?? null, fittedTo: fittedPiece(item) }
    return toRow(userId, { ...item, shopId: termsOf(item).shopId, job })
  })
  await trx
    .insertInto('cartItems')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}
