import type { PersonalData } from '../../platform/personal-data.ts'

export const cartData: PersonalData = {
  export: async (db, { id }) => ({
    cart: await db.selectFrom('cartItems').selectAll().where('userId', '=', id).execute(),
  }),
  async erase(trx, { id }) {
    await trx.deleteFrom('cartItems').where('userId', '=', id).execute()
  },
}
