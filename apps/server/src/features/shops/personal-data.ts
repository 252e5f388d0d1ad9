import { json } from '../../platform/database/index.ts'
import type { PersonalData } from '../../platform/personal-data.ts'

export const shopData: PersonalData = {
  export: async (db, { shopId }) => ({
    shop: await db.selectFrom('shops').selectAll().where('id', '=', shopId).executeTakeFirst(),
    listings: await db.selectFrom('listings').selectAll().where('shopId', '=', shopId).execute(),
  }),
  async erase(trx, { shopId }) {
    await trx
      .updateTable('shops')
      .set({
        shopName: '',
        locality: '',
        city: '',
        lat: 0,
        lng: 0,
        address: '',
        hours: json([]),
        shopPhone: null,
        upiId: null,
        gstin: null,
        isPublic: false,
        paused: true,
      })
      .where('id', '=', shopId)
      .execute()
    await trx.deleteFrom('offers').where('shopId', '=', shopId).execute()
    await trx
      .updateTable('listings')
      .set({ optionGroups: json([]), rateCard: json([]), active: false, deleted: true })
      .where('shopId', '=', shopId)
      .execute()
  },
}
