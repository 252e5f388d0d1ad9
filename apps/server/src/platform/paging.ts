import { id, invalidField, type Page } from '@printmarket/contract'
import { type RawBuilder, sql, type SqlBool } from 'kysely'
import { z } from 'zod'

/** Makes a page from rows that were fetched with a limit one above the page's. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => string | number,
  itemOf: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit).map(itemOf),
    nextCursor: last ? String(cursorOf(last)) : null,
  }
}

/** A list that a stated limit keeps short enough to send whole. */
export function onePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null }
}

export function readCursor<Position>(
  schema: z.ZodType<Position>,
  cursor: string | undefined,
): Position | undefined {
  if (cursor === undefined) return undefined
  const { success, data } = schema.safeParse(cursor)
  if (!success) throw invalidField('cursor', 'cursor')
  return data
}

const serial = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number)

export function readSerial(cursor: string | undefined): number | undefined {
  return readCursor(serial, cursor)
}

/** For a list that runs down a serial number: the number below which its page starts. */
export function serialBefore(cursor: string | undefined): number {
  return readSerial(cursor) ?? Number.MAX_SAFE_INTEGER
}

/** For a list that runs down its ids, newest first: the id below which its page starts. */
export function idBefore(cursor: string | undefined): string {
  return readCursor(id, cursor) ?? '~'
}

const moment = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([serial.pipe(z.number().max(1e14)).transform((ms) => new Date(ms)), id]))

/** For a list in order of a time, with the id to part equal times. */
export function momentCursor(at: Date, rowId: string): string {
  return `${at.getTime()}_${rowId}`
}

export function readMoment(cursor: string | undefined): [at: Date, id: string] | undefined {
  return readCursor(moment, cursor)
}

/** Keeps the rows that come after a `momentCursor`, in a list that runs down (`<`) or up (`>`) these columns. */
export function pastMoment(
  columns: [at: string, id: string],
  direction: '<' | '>',
  cursor: string | undefined,
): RawBuilder<SqlBool> {
  const position = readMoment(cursor)
  const row = sql.join(columns.map((column) => sql.ref(column)))
  return position ? sql`(${row}) ${sql.raw(direction)} (${sql.join(position)})` : sql`true`
}
