import { artworkCard, type Attachment, type FileUse } from '@printmarket/contract'
import type { Piece, Product } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { findArtwork } from './library.ts'
import { artworkToOrder } from './print-file.ts'

/** The caller's artwork, made ready for a piece. With no product and piece, it prints as it is. */
export async function attach(
  ctx: Context,
  caller: Caller,
  artworkId: string,
  { sample = false, accepted = false }: FileUse,
  product: Product | null,
  piece: Pick<Piece, 'size' | 'sides'> | null,
): Promise<Attachment> {
  const id =
    product && piece && !sample
      ? await artworkToOrder(ctx, caller, artworkId, product, piece)
      : artworkId
  const card = artworkCard.parse(await findArtwork(ctx.db, caller, id))
  return { ...card, sample, accepted, check: null }
}
