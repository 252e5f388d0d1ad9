import {
  type ArtworkCard,
  because,
  type CartItem,
  cartItemInput,
  type ListingDetail,
  qty,
  typedCount,
} from '@printmarket/contract'
import {
  type Choice,
  lineTotal,
  type OptionGroup,
  type Options,
  type Paise,
  type Piece,
  pieceWith,
  resolveOptions,
  type SizeMm,
} from '@printmarket/domain'
import { z } from 'zod'

export type JobValues = {
  options: Options
  qty: string
  artwork: ArtworkCard | null
  backArtwork: ArtworkCard | null
  notes: string
}
export type Job = Omit<JobValues, 'qty'> & { qty: number }

/** What the customer has come with: a cart line to edit, or an artwork and the size that it was designed at. */
export type Start = { line?: CartItem; artwork?: ArtworkCard; size?: SizeMm }

function quantityOf({ minQty }: ListingDetail): z.ZodType<number, string> {
  return typedCount.pipe(
    qty.refine((count) => count >= minQty, because('min_qty', { limit: minQty })),
  )
}

export function jobSchema(listing: ListingDetail): z.ZodType<Job, JobValues> {
  const artwork = z.custom<ArtworkCard | null>()
  return z.object({
    options: cartItemInput.shape.options,
    qty: quantityOf(listing),
    artwork,
    backArtwork: artwork,
    notes: cartItemInput.shape.notes.unwrap(),
  })
}

/** The line's own choice, or else the one that suits the artwork, or else the shop's first. */
function startingChoice(
  { id, choices }: OptionGroup,
  { line, artwork, size }: Start,
): Choice | undefined {
  return (
    choices.find((choice) => choice.id === line?.options[id]) ??
    choices.find(
      (choice) =>
        size && choice.size?.widthMm === size.widthMm && choice.size.heightMm === size.heightMm,
    ) ??
    choices.find((choice) => artwork?.pages === 2 && choice.sides === 2) ??
    choices[0]
  )
}

export function startingValues(listing: ListingDetail, start: Start): JobValues {
  const { line, artwork = line?.artwork ?? null } = start
  return {
    options: Object.fromEntries(
      listing.optionGroups.map((group) => [group.id, startingChoice(group, start)?.id ?? '']),
    ),
    qty: String(line?.qty ?? listing.minQty),
    artwork,
    backArtwork: line?.backArtwork ?? null,
    notes: line?.notes ?? '',
  }
}

export type LivePrice = {
  choices: Choice[]
  piece: Piece
  quote: { qty: number; total: Paise; each: Paise } | null
}

/** What the form describes as it stands. There is no quote while its quantity cannot be ordered. */
export function priceOf(listing: ListingDetail, options: Options, typedQty: string): LivePrice {
  const chosen = resolveOptions(listing.optionGroups, options)
  const choices = (chosen ?? []).map(({ choice }) => choice)
  const piece = pieceWith(listing.product.piece, choices)
  const count = quantityOf(listing).safeParse(typedQty).data
  if (!chosen || count === undefined) return { choices, piece, quote: null }
  const total = lineTotal(listing, choices, count)
  return { choices, piece, quote: { qty: count, total, each: Math.round(total / count) } }
}

/** A back of its own is asked for only on a two-sided piece whose front file doesn't hold both. */
export function takesBackFile(piece: Piece, front: ArtworkCard | null): boolean {
  return piece.sides === 2 && front !== null && front.pages === 1 && front.source === 'upload'
}
