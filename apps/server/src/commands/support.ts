import { setSupportRole } from '../features/accounts/index.ts'
import { openExistingDatabase, type StoreOptions } from './store.ts'
import { plain } from './terminal.ts'

export async function changeSupportRole(
  change: 'grant' | 'revoke',
  userId: string,
  store: StoreOptions,
): Promise<void> {
  await using database = await openExistingDatabase(store)
  const name = await setSupportRole(database.db, userId, change === 'grant', new Date())
  if (name === undefined)
    throw new Error(
      `There is no account with the id ${userId}. A person can copy theirs from Profile.`,
    )
  console.log(`${plain(name)} is ${change === 'grant' ? 'now' : 'no longer'} a support agent.`)
}
