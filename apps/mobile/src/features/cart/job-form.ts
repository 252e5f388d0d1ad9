import {
  cartItemInput,
  firstSerial,
  type ListingDetail,
  qty,
  sayProblem,
  typedCount,
  typedLength,
  typedSize,
} from '@printmarket/contract'
import {
  type JobChoice,
  type LengthUnit,
  lengthUnits,
  type Options,
  type Paise,
  type Piece,
  priceJob,
  type WantedJob,
} from '@printmarket/domain'
import { z } from 'zod'
import type { ChosenArtwork } from '../artworks/chosen-artwork'

/** What the customer has added to a job, which goes with it to any shop. */
export type Extras = {
  artwork: ChosenArtwork | null
  backArtwork: ChosenArtwork | null
  /** Empty for books with no numbers. */
  firstSerial: string
  keepProof: boolean
  notes: string
}

export type JobValues = Extras & {
  options: Options
  qty: string
  size: { width: string; height: string; unit: LengthUnit } | null
}

export type Job = Omit<Extras, 'firstSerial'> & Required<JobChoice> & { firstSerial: number | null }

const artwork = z.custom<ChosenArtwork | null>()

export const sizeFields = z
  .object({ width: typedLength, height: typedLength, unit: z.enum(lengthUnits) })
  .pipe(typedSize)

export const jobFields = z.object({
  options: cartItemInput.shape.options,
  qty: typedCount.pipe(qty),
  size: sizeFields.nullable(),
  firstSerial: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(typedCount.pipe(firstSerial).nullable()),
  artwork,
  backArtwork: artwork,
  keepProof: z.boolean(),
  notes: cartItemInput.shape.notes.unwrap(),
})

export function jobSchema(listing: ListingDetail): z.ZodType<Job, JobValues> {
  return jobFields.superRefine((job, context) => {
    const priced = priceJob(listing, listing.product.piece, job)
    if (!('problem' in priced)) return
    const { field, name, facts } = priced.problem
    context.addIssue({
      code: 'custom',
      path: field === 'size' ? ['size', 'width'] : [field],
      message: sayProblem(name, facts),
    })
  })
}

export type LivePrice = {
  job: Required<JobChoice>
  piece: Piece
  /** Null while the job cannot be ordered. */
  total: Paise | null
  /** The job in terms that any shop's list can answer. Null while a number cannot be read. */
  wanted: WantedJob | null
}

export function describeJob(listing: ListingDetail, job: JobChoice): WantedJob {
  const { chosen, piece, size } = priceJob(listing, listing.product.piece, job)
  return {
    choices: chosen.map(({ group, choice }) => ({ group: group.name, label: choice.label })),
    piece,
    size,
    qty: job.qty,
  }
}

/** What the form describes as it stands. */
export function priceOf(
  listing: ListingDetail,
  values: Pick<JobValues, 'options' | 'qty' | 'size'>,
): LivePrice {
  const count = jobFields.shape.qty.safeParse(values.qty)
  const size = jobFields.shape.size.safeParse(values.size)
  const job = {
    options: values.options,
    qty: count.data ?? listing.minQty,
    size: size.data ?? null,
  }
  const priced = priceJob(listing, listing.product.piece, job)
  const isRead = count.success && size.success
  return {
    job,
    piece: priced.piece,
    total: isRead && 'total' in priced ? priced.total : null,
    wanted: isRead ? describeJob(listing, job) : null,
  }
}

/** A back of its own is asked for only on a two-sided piece whose front file doesn't hold both. */
export function takesBackFile(piece: Piece, front: ChosenArtwork | null): boolean {
  return piece.sides === 2 && front?.artwork.pages === 1 && front.artwork.source === 'upload'
}
