import type { Caller } from '../../platform/caller.ts'
import type { Trx } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'
import { callerColumns } from './profile.ts'

/** Suspending ends every session and closes every socket. Gives the person, or nothing if there is no such person. */
export async function markAccountSuspended(
  trx: Trx,
  id: string,
  suspended: boolean,
): Promise<Caller | undefined> {
  const user = await trx
    .updateTable('users')
    .set({ suspended })
    .where('id', '=', id)
    .where('googleSub', 'is not', null)
    .returning([...callerColumns, 'googleSub'])
    .executeTakeFirst()
  if (user && suspended) {
    await trx.deleteFrom('sessions').where('googleSub', '=', user.googleSub).execute()
    await publish(trx, { kind: 'recheck', userId: id })
  }
  return user
}
