import type { Settings } from '../context.ts'
import { type Db, migrate, refuseOtherMode, stampMode } from '../platform/database/index.ts'

/** Brings a database up to this release. Any number of processes may do so at once. */
export async function prepareStore(db: Db, mode: Settings['mode']): Promise<void> {
  // Asked first too, so that a database of the other mode is left exactly as it was.
  await refuseOtherMode(db, mode)
  await migrate(db)
  await stampMode(db, mode)
}
