import type { PersonalData } from '../../platform/personal-data.ts'

export const quoteData: PersonalData = {
  export: async (db, { id, shopId }) => ({
    quotes: await db
      .selectFrom('quotes')
      .selectAll()
      .where((eb) => eb.or({ customerId: id, shopId: shopId ?? '' }))
      .execute(),
  }),
  async erase(trx, { id, shopId }) {
    await trx
      .updateTable('quotes')
      .set({ description: '', withdrawn: true })
      .where((eb) => eb.or({ customerId: id, shopId: shopId ?? '' }))
      .execute()
  },
}
