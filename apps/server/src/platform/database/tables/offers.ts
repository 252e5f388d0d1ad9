import type { Paise } from '@printmarket/domain'

export type OfferTables = {
  offers: {
    shopId: string
    scope: string
    band: number
    cell: number
    x: number
    y: number
    z: number
    minCos: number
    rank: number
    listingId: string | null
    fromPrice: Paise | null
    fromQty: number | null
    turnaroundDays: number | null
  }
}
