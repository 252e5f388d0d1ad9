import {
  type ArtworkCard,
  invalidField,
  type OrderItem,
  type Refusal,
  refusal,
} from '@printmarket/contract'
import {
  limits,
  lineTotal,
  pieceWith,
  type Quote,
  largerForLess,
  resolveOptions,
} from '@printmarket/domain'
import type { Row } from '../../platform/database/index.ts'
import { type Catalogue, findProduct } from '../catalogue/index.ts'

export type Line = Omit<Row<'cartItems'>, 'userId'>
export type Offer = Omit<Row<'listings'>, 'id' | 'productId' | 'deleted'> & {
  offeredId: string
  paused: boolean
}

export type PricedLine = {
  item: OrderItem
  minQty: number
  largerForLess: Quote | null
  /** Why the line cannot be ordered as it stands, if it cannot. */
  problem: Refusal | null
}

export const offerColumns = [
  'shopId',
  'listings.productId as offeredId',
  'basePrice',
  'minQty',
  'turnaroundDays',
  'optionGroups',
  'qtyTiers',
  'active',
  'paused',
] as const

/** Prices a line at its listing's present terms. Adding, showing and checking out all judge it here. */
export function priceLine(
  catalogue: Catalogue,
  line: Line,
  offer: Offer,
  artworks: Map<string, ArtworkCard>,
): PricedLine {
  const product = findProduct(catalogue, line.productId)
  const chosen = resolveOptions(offer.optionGroups, line.options)
  const choices = (chosen ?? []).map(({ choice }) => choice)
  const piece = pieceWith(product.piece, choices)
  const total = lineTotal(offer, choices, line.qty)

  function findProblem(): Refusal | null {
    if (!offer.active || offer.paused || offer.offeredId !== line.productId)
      return refusal('unavailable')
    if (!chosen) return invalidField('options', 'options')
    if (line.qty < offer.minQty) return invalidField('qty', 'min_qty', { limit: offer.minQty })
    if (total > limits.lineTotal)
      return invalidField('qty', 'line_too_dear', { limit: limits.lineTotal })
    if (line.backArtworkId && piece.sides === 1)
      return invalidField('backArtworkId', 'back_of_one_side')
    return null
  }

  const problem = findProblem()
  const item = {
    id: line.id,
    listingId: line.listingId,
    productId: product.id,
    productName: product.name,
    options: line.options,
    choices: (chosen ?? []).map(({ group, choice }) => ({
      group: group.name,
      label: choice.label,
    })),
    qty: line.qty,
    artwork: artworks.get(line.artworkId ?? '') ?? null,
    backArtwork: artworks.get(line.backArtworkId ?? '') ?? null,
    notes: line.notes,
    total: problem ? 0 : total,
    piece,
    turnaroundDays: offer.turnaroundDays,
  }
  return {
    item,
    problem,
    minQty: offer.minQty,
    largerForLess: problem ? null : largerForLess(offer, choices, line.qty),
  }
}
