import type { Db, Trx } from './database/index.ts'

export type Subject = { id: string; shopId: string | null }

/** What a feature holds about a person. Each feature that holds any exports one of these. */
export type PersonalData = {
  /** Named sections of the person's download. One that can be large is given `inBatches`. */
  export(db: Db, person: Subject): Promise<Record<string, unknown>>
  /**
   * Safe to run again. Whatever other people's records need of a row stays, without the person in it.
   * The person's own files go by themselves. It gives the ids of any others that must go too.
   */
  erase(trx: Trx, person: Subject): Promise<string[] | void>
}

const BATCH = 500

/** Reads rows a batch at a time, and holds no connection while a slow download takes them. */
export async function* inBatches<Row>(
  records: { id: string }[],
  read: (ids: string[]) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  for (let from = 0; from < records.length; from += BATCH)
    yield await read(records.slice(from, from + BATCH).map(({ id }) => id))
}
