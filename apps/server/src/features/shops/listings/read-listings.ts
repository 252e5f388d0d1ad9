import type { Listing, ListingDetail } from '@printmarket/contract'
import { fromPrice } from '@printmarket/domain'
import type { Context } from '../../../context.ts'
import type { Caller } from '../../../platform/caller.ts'
import type { Db, Row } from '../../../platform/database/index.ts'
import { notFound } from '../../../platform/validation.ts'
import { type Catalogue, findProduct, productCard } from '../../catalogue/index.ts'
import { findShop } from '../shop.ts'

export function toListing(
  catalogue: Catalogue,
  { shopId, deleted: _deleted, ...row }: Row<'listings'>,
): Listing {
  const product = findProduct(catalogue, row.productId)
  const least = fromPrice(row, product.piece)
  return {
    ...row,
    sellerId: shopId,
    productName: product.name,
    fromPrice: least.total,
    fromQty: least.qty,
  }
}

/** In the catalogue's order. */
export async function listListings(
  db: Db,
  catalogue: Catalogue,
  shopId: string,
): Promise<Listing[]> {
  const rows = await db
    .selectFrom('listings')
    .innerJoin('products', 'products.id', 'productId')
    .selectAll('listings')
    .where('shopId', '=', shopId)
    .where('deleted', '=', false)
    .orderBy('sort')
    .orderBy('listings.id')
    .execute()
  return rows.map((row) => toListing(catalogue, row))
}

export async function getListing(
  { db, catalogue }: Context,
  caller: Caller,
  id: string,
): Promise<ListingDetail> {
  const row = await db
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', id)
    .where('deleted', '=', false)
    .executeTakeFirstOrThrow(notFound)
  const shop = await findShop(db, row.shopId)
  if (shop.id !== caller.shopId && (shop.paused || !row.active)) throw notFound()
  return {
    ...toListing(catalogue, row),
    shop,
    product: productCard(findProduct(catalogue, row.productId)),
  }
}
