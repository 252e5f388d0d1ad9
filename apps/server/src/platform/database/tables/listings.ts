import type { PriceList } from '@printmarket/domain'
import type { Generated } from 'kysely'

export type ListingTables = {
  listings: Required<PriceList> & {
    id: string
    shopId: string
    productId: string
    turnaroundDays: number
    active: boolean
    deleted: Generated<boolean>
  }
}
