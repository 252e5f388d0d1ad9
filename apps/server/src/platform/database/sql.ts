import { type Kysely, type RawBuilder, sql, type Transaction } from 'kysely'
import type { Tables } from './tables/index.ts'

export type Db = Kysely<Tables>
export type Trx = Transaction<Tables>

function isTransaction(db: Db): db is Trx {
  return db.isTransaction
}

export const CHANNEL = 'events'

const unsent = new WeakMap<Db, string[]>()

/** Notifies every listener. A transaction's notices wait, and go in one statement before its commit. */
export async function notifyAll(db: Db, payloads: string[]): Promise<void> {
  const waiting = unsent.get(db)
  if (waiting) waiting.push(...payloads)
  else if (payloads.length > 0)
    await sql`select pg_notify(${CHANNEL}, payload) from unnest(${texts(payloads)}) as payload`.execute(
      db,
    )
}

/** Runs work in a transaction, joining the caller's if it is already in one. */
export function inTransaction<Result>(
  db: Db,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  if (isTransaction(db)) return work(db)
  return db.transaction().execute(async (trx) => {
    const payloads: string[] = []
    unsent.set(trx, payloads)
    const result = await work(trx)
    unsent.delete(trx)
    await notifyAll(trx, payloads)
    return result
  })
}

/** A value for a JSON column. The driver would send a bare array as an SQL array. */
export function json<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value)}`
}

/** An array whose length the planner cannot see. Seeing it, PostgreSQL would plan the statement again at every call. */
export function texts(values: readonly string[]): RawBuilder<string[]> {
  return sql`(select ${values}::text[])::text[]`
}

/** For `where(column, '=', anyOf(values))`: one statement for a list of any length, even none. */
export function anyOf<Value extends string>(values: readonly Value[]): RawBuilder<Value> {
  return sql`any(${texts(values)})`
}

/** A LIKE pattern that finds this text literally. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`
}
