import { type ListingDetail, type OrderItem, routes } from '@printmarket/contract'
import {
  firstJob,
  type JobChoice,
  type MatchedJob,
  matchJob,
  nearestOffered,
  type Piece,
  type WantedJob,
} from '@printmarket/domain'
import { useLocalSearchParams } from 'expo-router'
import { useApi } from '@/data/queries'
import { chosenFrom } from '../artworks/chosen-artwork'
import { describeJob, type Extras, type JobValues } from './job-form'

/** What the customer comes to Customise with. */
export type Start = {
  extras: Extras
  /** A job from a cart line, an earlier order or another shop, and its choices at the listing it came from. */
  wanted?: WantedJob
  productId?: string | null
  chosenAt?: { listingId: string | null; job: JobChoice }
  /** The shape of a design that is being ordered. */
  shape?: Partial<Pick<Piece, 'size' | 'sides'>>
  lineId?: string
  /** The item that is being ordered again. */
  earlier?: { orderId: string; sellerId: string; item: OrderItem }
}

const NO_EXTRAS: Extras = {
  artwork: null,
  backArtwork: null,
  firstSerial: '1',
  keepProof: false,
  notes: '',
}

function startFrom(item: OrderItem, firstSerial: number | null | undefined): Start {
  const { artwork, backArtwork, choices, piece, qty, size, listingId, notes } = item
  return {
    wanted: piece ? { choices, piece, qty, size } : undefined,
    productId: item.productId,
    chosenAt: { listingId, job: item },
    extras: {
      artwork: artwork && chosenFrom(artwork),
      backArtwork: backArtwork && chosenFrom(backArtwork),
      firstSerial: String(firstSerial ?? ''),
      keepProof: item.proof !== null,
      notes,
    },
  }
}

type Params = { artworkId?: string; lineId?: string; orderId?: string; itemId?: string }

/** Reads the address: an `artworkId` to order, a `lineId` to edit, or an `orderId` and `itemId` to order again. Undefined while it loads. */
export function useStart(): Start | undefined {
  const { artworkId = '', lineId, ...again } = useLocalSearchParams<Params>()
  const cart = useApi(routes.getCart, undefined, { enabled: Boolean(lineId) })
  const line = cart.data?.groups.flatMap((group) => group.items).find((item) => item.id === lineId)
  const { orderId = '', itemId } = line?.repeatOf ?? again
  const repeat = useApi(
    routes.getRepeat,
    { id: orderId, query: { itemId } },
    { enabled: orderId !== '', staleTime: 0 },
  )
  const artwork = useApi(routes.getArtwork, { id: artworkId }, { enabled: artworkId !== '' })
  const design = useApi(
    routes.getDesign,
    { id: artworkId },
    { enabled: artwork.data?.source === 'ai' },
  )
  // A number remembered from an earlier visit may have been printed since.
  const isStale = repeat.isFetching && !repeat.isFetchedAfterMount
  if (isStale || [cart, artwork, design].some((query) => query.isLoading)) return undefined

  const earlier = repeat.data && { orderId, ...repeat.data }
  if (line) return { ...startFrom(line, line.serials?.first), lineId, earlier }
  if (earlier)
    return { ...startFrom(earlier.item, earlier.firstSerial), chosenAt: undefined, earlier }
  if (!artwork.data) return { extras: NO_EXTRAS }
  return {
    extras: { ...NO_EXTRAS, artwork: { artwork: artwork.data, use: {} } },
    shape: {
      ...(design.data && { size: design.data.size }),
      ...(artwork.data.pages === 2 && { sides: 2 }),
    },
  }
}

function startingJob(listing: ListingDetail, { wanted, chosenAt, shape }: Start): MatchedJob {
  const usual = listing.product.piece
  if (chosenAt?.listingId === listing.id)
    return { job: nearestOffered(listing, usual, chosenAt.job), differs: [] }
  if (wanted) return matchJob(listing, usual, wanted)
  const job = firstJob(listing, usual)
  if (!shape) return { job, differs: [] }
  const first = describeJob(listing, job)
  return {
    job: matchJob(listing, usual, { ...first, piece: { ...first.piece, ...shape }, size: null })
      .job,
    differs: [],
  }
}

export function typedSizeOf(size: JobChoice['size']): JobValues['size'] {
  return size ? { width: String(size.width), height: String(size.height), unit: size.unit } : null
}

/** The form as it opens, and the names of whatever this shop could not keep as it was. */
export function openingOf(
  listing: ListingDetail,
  start: Start,
): { values: JobValues; differs: string[] } {
  const { job, differs } = startingJob(listing, start)
  return {
    values: {
      ...start.extras,
      options: job.options,
      qty: String(job.qty),
      size: typedSizeOf(job.size),
    },
    differs,
  }
}
