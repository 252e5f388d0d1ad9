import { sql } from 'kysely'
import { logAction } from '../../platform/audit-log.ts'
import { type Db, inTransaction } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'
import { rolesWith } from './profile.ts'

/** The operator's alone: no route reaches this. Gives the person's name, or nothing if there is no such person. */
export function setSupportRole(
  db: Db,
  userId: string,
  granted: boolean,
  at: Date,
): Promise<string | undefined> {
  return inTransaction(db, async (trx) => {
    const user = await trx
      .updateTable('users')
      .set({ roles: granted ? rolesWith('support') : sql`array_remove(roles, 'support')` })
      .where('id', '=', userId)
      .where('googleSub', 'is not', null)
      .returning('name')
      .executeTakeFirst()
    if (!user) return undefined
    await logAction(trx, {
      actorId: null,
      action: granted ? 'grant_support' : 'revoke_support',
      subjectId: userId,
      at,
    })
    await publish(trx, { kind: 'recheck', userId })
    return user.name
  })
}
