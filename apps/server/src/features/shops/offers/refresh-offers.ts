import { invalidField } from '@printmarket/contract'
import { fromPrice } from '@printmarket/domain'
import type { Row, Trx } from '../../../platform/database/index.ts'
import { filingOf } from './geometry.ts'
import type { Scope } from './scope.ts'

type Cheapest = Pick<Row<'offers'>, 'listingId' | 'fromPrice' | 'fromQty' | 'turnaroundDays'>

/** Rewrites one shop's rows in `offers` from the shop and its listings. */
export async function refreshOffers(trx: Trx, shopId: string): Promise<void> {
  await trx.deleteFrom('offers').where('shopId', '=', shopId).execute()
  const shop = await trx
    .selectFrom('shops')
    .selectAll()
    .where('id', '=', shopId)
    .executeTakeFirstOrThrow()
  if (shop.paused) return

  const listings = await trx
    .selectFrom('listings')
    .innerJoin('products', 'products.id', 'productId')
    .leftJoin('archivedProducts', 'archivedProducts.id', 'productId')
    .selectAll('listings')
    .select(['products.categoryId', 'products.piece', 'archivedProducts.id as archivedId'])
    .where('shopId', '=', shopId)
    .where('active', '=', true)
    .orderBy('listings.id')
    .execute()
  // This process may not yet have heard that a product was archived.
  if (listings.some((listing) => listing.archivedId))
    throw invalidField('productId', 'unknown_product')
  const cheapestFirst = listings
    .map((listing) => ({
      listing,
      least: fromPrice(listing, listing.piece),
    }))
    .sort((a, b) => a.least.total - b.least.total)
  const byScope = new Map<Scope, Cheapest>([
    ['all', { listingId: null, fromPrice: null, fromQty: null, turnaroundDays: null }],
  ])
  for (const { listing, least } of cheapestFirst) {
    const { productId, categoryId } = listing
    const offer = {
      listingId: listing.id,
      fromPrice: least.total,
      fromQty: least.qty,
      turnaroundDays: listing.turnaroundDays,
    }
    for (const scope of [`product:${productId}`, `category:${categoryId}`] as const) {
      if (!byScope.has(scope)) byScope.set(scope, offer)
    }
  }

  const place = { shopId, ...filingOf(shop), rank: 0 - (shop.rating ?? 0) }
  await trx
    .insertInto('offers')
    .values([...byScope].map(([scope, offer]) => ({ ...place, scope, ...offer })))
    .execute()
}
