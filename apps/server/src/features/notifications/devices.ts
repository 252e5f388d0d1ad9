import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import { inTransaction, type Row } from '../../platform/database/index.ts'
import type { PersonalData } from '../../platform/personal-data.ts'

const MOST_DEVICES = 10

/** A phone hears for whoever signed in on it last, and only while that session lasts. */
export function registerDevice(ctx: Context, device: Row<'pushTokens'>): Promise<void> {
  return inTransaction(ctx.db, async (trx) => {
    // What was queued for the phone's previous user goes with their row.
    await trx
      .deleteFrom('pushTokens')
      .where('token', '=', device.token)
      .where('userId', '<>', device.userId)
      .execute()
    await trx
      .insertInto('pushTokens')
      .values(device)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
      .execute()
    const stale = trx
      .selectFrom('pushTokens')
      .leftJoin('sessions', 'tokenHash', 'sessionHash')
      .select('token')
      .where('userId', '=', device.userId)
      .where('token', '<>', device.token)
      .orderBy('expiresAt', 'desc')
      .offset(MOST_DEVICES - 1)
    await trx.deleteFrom('pushTokens').where('token', 'in', stale).execute()
  })
}

export const notificationData: PersonalData = {
  export: async (db, { id }) => ({
    pushTokens: await db
      .selectFrom('pushTokens')
      .select(['token', 'language'])
      .where('userId', '=', id)
      .execute(),
  }),
  async erase(trx, { id, shopId }) {
    await trx.deleteFrom('pushTokens').where('userId', '=', id).execute()
    // Pushes still waiting for other people can quote this person's name or words.
    const ofThreads = trx.selectFrom('messages').select('threadId as id').where('senderId', '=', id)
    const ofOrders = trx
      .selectFrom('orders')
      .select('id')
      .where((eb) => eb.or({ customerId: id, shopId: shopId ?? '' }))
    await trx
      .deleteFrom('pushes')
      .where(sql`content -> 'data' ->> 'id'`, 'in', ofThreads.union(ofOrders))
      .execute()
  },
}
