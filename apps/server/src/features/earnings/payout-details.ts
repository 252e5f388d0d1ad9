import type { PayoutDetails } from '@printmarket/contract'
import type { Context } from '../../context.ts'
import { type Db, json } from '../../platform/database/index.ts'
import type { PersonalData } from '../../platform/personal-data.ts'

export async function payoutDetailsOf(db: Db, shopId: string): Promise<PayoutDetails | null> {
  const saved = await db
    .selectFrom('payoutDetails')
    .select('details')
    .where('shopId', '=', shopId)
    .executeTakeFirst()
  return saved?.details ?? null
}

export async function setPayoutDetails(
  ctx: Context,
  shopId: string,
  details: PayoutDetails,
): Promise<PayoutDetails> {
  const saved = { details: json(details), changedAt: ctx.now() }
  await ctx.db
    .insertInto('payoutDetails')
    .values({ shopId, ...saved })
    .onConflict((conflict) => conflict.column('shopId').doUpdateSet(saved))
    .execute()
  return details
}

export const earningData: PersonalData = {
  export: async (db, { id, shopId }) => ({
    payoutDetails: shopId && (await payoutDetailsOf(db, shopId)),
    earnings: await db
      .selectFrom('monthlyEarnings')
      .select(['month', 'earned', 'paid'])
      .where('shopId', '=', shopId)
      .orderBy('month')
      .execute(),
    payouts: await db
      .selectFrom('payouts')
      .select(['amount', 'reference', 'at'])
      .where('userId', '=', id)
      .orderBy('id')
      .execute(),
  }),
  async erase(trx, { shopId }) {
    await trx.deleteFrom('payoutDetails').where('shopId', '=', shopId).execute()
  },
}
