import type { Listing } from '@printmarket/contract'
import type { TFunction } from 'i18next'

type Priced = Pick<Listing, 'pricedBy' | 'basePrice' | 'fromPrice' | 'fromQty'>

/** Flex is known by its rate a square foot, and the rest by their cheapest job. */
export function fromPriceOf(t: TFunction, listing: Priced): string {
  return t(listing.pricedBy === 'sqft' ? 'shops.page.bySquareFoot' : 'catalogue.from', {
    total: listing.fromPrice,
    count: listing.fromQty,
    rate: listing.basePrice,
  })
}
