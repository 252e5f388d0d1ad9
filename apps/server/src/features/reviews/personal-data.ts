import type { PersonalData } from '../../platform/personal-data.ts'
import { countRating } from '../shops/index.ts'

export const reviewData: PersonalData = {
  export: async (db, { id }) => ({
    reviews: await db.selectFrom('reviews').selectAll().where('customerId', '=', id).execute(),
  }),
  async erase(trx, { id }) {
    const gone = await trx
      .deleteFrom('reviews')
      .where('customerId', '=', id)
      .returning(['shopId', 'rating'])
      .execute()
    for (const { shopId, rating } of gone.sort((a, b) => a.shopId.localeCompare(b.shopId)))
      await countRating(trx, shopId, { stars: -rating, ratings: -1 })
  },
}
