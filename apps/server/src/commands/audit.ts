import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { audit } from '../features/settlement/index.ts'
import { openDatabase, type StoreOptions } from './store.ts'

export async function auditStore(store: StoreOptions): Promise<void> {
  // Opening would make an empty store, and a mistyped folder would pass.
  if (!store.databaseUrl && !existsSync(join(store.data, 'database')))
    throw new Error(`There is no store in ${store.data}.`)
  await using database = await openDatabase(store)
  const results = await audit(database.db)
  for (const { rule, brokenBy } of results) {
    console.log(
      brokenBy.length === 0 ? `ok      ${rule}` : `BROKEN  ${rule}: ${brokenBy.join(', ')}`,
    )
  }
  const broken = results.filter(({ brokenBy }) => brokenBy.length > 0)
  if (broken.length > 0)
    throw new Error(
      `The audit failed. These do not hold: ${broken.map(({ rule }) => rule).join('; ')}.`,
    )
}
