import { type CartItemInput, invalidField, type OrderItem, refusal } from '@printmarket/contract'
import { type Paise, printsAlike } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { attach } from '../artworks/index.ts'
import { findProduct } from '../catalogue/index.ts'
import { findOrdered } from '../orders/index.ts'
import { type Job, type Line, loadTerms, priceLine } from './price-line.ts'

/** A line as the customer asks for it. */
export type Request = Omit<Line, 'job'> &
  Omit<CartItemInput, 'listingId'> & { productId?: string | null }
export type Prepared = Line & { shopId: string; total: Paise }

const NO_FILES = { artwork: null, backArtwork: null, proof: null, repeatOf: null, fittedTo: null }

async function attachArtwork(
  ctx: Context,
  caller: Caller,
  request: Request,
  { productId, piece }: OrderItem,
): Promise<Pick<Job, 'artwork' | 'backArtwork'>> {
  if (request.backArtworkId && piece?.sides === 1)
    throw invalidField('backArtworkId', 'back_of_one_side')
  const product = productId === null ? null : findProduct(ctx.catalogue, productId)
  // With a file of its own for the back, each of the two is one side.
  const each = piece && request.backArtworkId ? { ...piece, sides: 1 as const } : piece
  const { artworkId, artworkUse = {}, backArtworkId, backArtworkUse = {} } = request
  const back = each && { ...each, side: 'back' as const }
  return {
    artwork: artworkId ? await attach(ctx, caller, artworkId, artworkUse, product, each) : null,
    backArtwork: backArtworkId
      ? await attach(ctx, caller, backArtworkId, backArtworkUse, product, back)
      : null,
  }
}

async function carryOver(
  ctx: Context,
  caller: Caller,
  { repeatOf, artworkId }: Request,
  shopId: string,
  { piece }: OrderItem,
): Promise<Partial<Pick<Job, 'repeatOf' | 'proof'>>> {
  if (!repeatOf) return {}
  const { keepProof: wantsProof, ...ordered } = repeatOf
  const { sellerId, item, seriesId } = await findOrdered(ctx.db, caller, ordered)
  // A proof would print instead of the file, so one that is new since that order takes its place.
  const keepProof = wantsProof && (!artworkId || artworkId === item.artwork?.id)
  const suits = sellerId === shopId && piece && item.piece && printsAlike(piece, item.piece)
  if (keepProof && !(item.proof && suits)) throw invalidField('repeatOf', 'proof_does_not_suit')
  return { repeatOf: { ...ordered, seriesId }, proof: keepProof ? item.proof : null }
}

/**
 * The line as it will be stored, with its total, provided that the caller may order it. Its files may
 * need checking or laying out, so this runs before any lock is taken. Checkout judges it again.
 */
export async function prepareLine(
  ctx: Context,
  caller: Caller,
  request: Request,
): Promise<Prepared> {
  const { id, listingId, quoteId, options, qty, size = null, firstSerial = 1, notes = '' } = request
  const terms = (await loadTerms(ctx.db, [request]))(request)
  const { shopId } = terms
  if (shopId === caller.shopId) throw refusal('own_shop')

  const productId = request.productId ?? ('productId' in terms ? terms.productId : null)
  const bare = { productId, options, qty, size, firstSerial, notes, ...NO_FILES }
  const { item, problem } = priceLine(ctx, { id, listingId, quoteId, job: bare }, terms)
  if (problem) throw problem

  const job: Job = {
    ...bare,
    ...(await carryOver(ctx, caller, request, shopId, item)),
    ...(await attachArtwork(ctx, caller, request, item)),
  }
  return {
    id,
    listingId,
    quoteId,
    shopId,
    job: { ...job, fittedTo: fittedPiece({ ...job, piece: item.piece }) },
    total: item.total,
  }
}

export function fittedPiece(
  item: Pick<OrderItem, 'artwork' | 'backArtwork' | 'proof' | 'piece'>,
): Job['fittedTo'] {
  return (item.artwork ?? item.backArtwork ?? item.proof) && item.piece
}
