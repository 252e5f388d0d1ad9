import type { Row, Trx } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'
import type { PersonalData } from '../../platform/personal-data.ts'

/** The strongest lock, taken before anything else: work that so much as refers to the person goes first or waits. */
export function seizeAccount(trx: Trx, id: string): Promise<Row<'users'>> {
  return trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow()
}

/** Parts a seized account from its Google id, which ends every session and closes every socket. */
export async function closeAccount(trx: Trx, { id, googleSub }: Row<'users'>): Promise<void> {
  await trx.deleteFrom('sessions').where('googleSub', '=', googleSub).execute()
  await trx.updateTable('users').set({ googleSub: null, roles: [] }).where('id', '=', id).execute()
  await publish(trx, { kind: 'recheck', userId: id })
}

/** A deleted account's phone number is kept only until its money has been repaid. */
export async function forgetKeptPhone(trx: Trx, userId: string): Promise<void> {
  await trx.updateTable('deletions').set({ phone: null }).where('userId', '=', userId).execute()
}

export const accountData: PersonalData = {
  export: async (db, { id }) => ({
    profile: await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst(),
    addresses: await db.selectFrom('addresses').selectAll().where('userId', '=', id).execute(),
  }),
  async erase(trx, { id }) {
    await trx.deleteFrom('addresses').where('userId', '=', id).execute()
    await trx
      .updateTable('users')
      .set({ name: '', phone: '', gstin: null })
      .where('id', '=', id)
      .execute()
  },
}
