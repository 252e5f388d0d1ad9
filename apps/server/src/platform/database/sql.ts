import { type Kysely, type RawBuilder, sql, type Transaction } from 'kysely'
import type { Tables } from './tables/index.ts'

export type Db = Kysely<Tables>
export type Trx = Transaction<Tables>

function isTransaction(db: Db): db is Trx {
  return db.isTransaction
}

/** Runs work in a transaction, joining the caller's if it is already in one. */
export function inTransaction<Result>(
  db: Db,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  return isTransaction(db) ? work(db) : db.transaction().execute(work)
}

/** A value for a JSON column. The driver would send a bare array as an SQL array. */
export function json<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value)}`
}

/** For `where(column, '=', anyOf(values))`: one statement for a list of any length, even none. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`any(${values})`
}

/** A LIKE pattern that finds this text literally. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`
}
