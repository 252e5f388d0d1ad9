import type { PriceList } from '@printmarket/domain'
import type { Generated } from 'kysely'

export type ListingTables = {
  listings: Pick<PriceList, 'basePrice' | 'minQty' | 'optionGroups' | 'qtyTiers'> & {
    id: string
    shopId: string
    productId: string
    turnaroundDays: number
    active: boolean
    deleted: Generated<boolean>
  }
}
