import { sql } from 'kysely'
import type { Db } from '../../platform/database/index.ts'
import { changeShop } from './shop.ts'

/** Adds ratings to a shop's, or with negative numbers takes them back. Whole stars are kept, so nothing drifts. */
export async function countRating(
  db: Db,
  shopId: string,
  { stars, ratings }: { stars: number; ratings: number },
): Promise<void> {
  await changeShop({ db }, shopId, (trx) =>
    trx
      .updateTable('shops')
      .set({
        ratingStars: sql`rating_stars + ${stars}`,
        ratingCount: sql`rating_count + ${ratings}`,
        rating: sql`(rating_stars + ${stars})::float8 / nullif(rating_count + ${ratings}, 0)`,
      })
      .where('id', '=', shopId)
      .execute(),
  )
}

/** A reinstated shop stays paused, so that no order reaches it before its owner is back. */
export async function markShopSuspended(db: Db, shopId: string, suspended: boolean): Promise<void> {
  await changeShop({ db }, shopId, (trx) =>
    trx
      .updateTable('shops')
      .set({ suspended, paused: true })
      .where('id', '=', shopId)
      .where('suspended', '<>', suspended)
      .execute(),
  )
}
