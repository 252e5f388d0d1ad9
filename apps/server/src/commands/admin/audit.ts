import { audit } from '../../features/settlement/index.ts'
import { openExistingDatabase, type StoreOptions } from '../store.ts'

export async function auditStore(store: StoreOptions): Promise<void> {
  await using database = await openExistingDatabase(store)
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
