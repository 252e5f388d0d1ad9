import { sql } from 'kysely'
import type { Db } from './sql.ts'

/** A fact about the store itself. The first process to ask decides it, and all the others agree. */
export async function readOrCreateMeta(
  db: Db,
  key: string,
  create: () => string | Promise<string>,
): Promise<string> {
  const stored = db.selectFrom('meta').select('value').where('key', '=', key)
  const existing = await stored.executeTakeFirst()
  if (existing) return existing.value
  await db
    .insertInto('meta')
    .values({ key, value: await create() })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  return (await stored.executeTakeFirstOrThrow()).value
}

/** Undefined for a database that no server has opened. */
export async function readMode(db: Db): Promise<string | undefined> {
  const { rows } = await sql`select where to_regclass('meta') is not null`.execute(db)
  if (rows.length === 0) return undefined
  const stamp = db.selectFrom('meta').select('value').where('key', '=', 'mode')
  return (await stamp.executeTakeFirst())?.value
}

/** Simulated money and real money must never share a database. */
export async function refuseOtherMode(db: Db, mode: string): Promise<void> {
  const stamped = (await readMode(db)) ?? mode
  if (stamped !== mode)
    throw new Error(`This is a ${stamped} database, and cannot be opened in ${mode} mode.`)
}

export async function stampMode(db: Db, mode: string): Promise<void> {
  await readOrCreateMeta(db, 'mode', () => mode)
  await refuseOtherMode(db, mode)
}
