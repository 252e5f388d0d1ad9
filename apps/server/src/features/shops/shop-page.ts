import type { ShopPage } from '@printmarket/contract'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { Db } from '../../platform/database/index.ts'
import { notFound } from '../../platform/validation.ts'
import { listListings } from './listings/read-listings.ts'
import { shopColumns } from './shop.ts'

/** What a shop shows of itself. A `viewer` of null is signed out, and finds only shops that are public. */
export function findShopFront(
  db: Db,
  viewer: Caller | null,
  id: string,
): Promise<Omit<ShopPage, 'listings'>> {
  return db
    .selectFrom('shops')
    .innerJoin('users', 'users.id', 'userId')
    .select([...shopColumns, 'paused', 'address', 'hours', 'shopPhone', 'isPublic'])
    .where('shops.id', '=', id)
    .where('googleSub', 'is not', null)
    .$if(!viewer, (query) => query.where('isPublic', '=', true))
    .$if(viewer?.shopId !== id, (query) => query.where('shops.suspended', '=', false))
    .executeTakeFirstOrThrow(notFound)
}

export async function findShopPage(
  { db, catalogue }: Context,
  viewer: Caller | null,
  id: string,
): Promise<ShopPage> {
  const shop = await findShopFront(db, viewer, id)
  const listings = shop.paused ? [] : await listListings(db, catalogue, id)
  return { ...shop, listings: listings.filter((listing) => listing.active) }
}
