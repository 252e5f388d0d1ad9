import type { Db, Trx } from './database/index.ts'

export type Subject = { id: string; shopId: string | null }

/** What a feature holds about a person. Each feature that holds any exports one of these. */
export type PersonalData = {
  /** Named sections of the person's download. */
  export(db: Db, person: Subject): Promise<Record<string, unknown>>
  /** Safe to run again. Whatever other people's records need of a row stays, without the person in it. */
  erase(trx: Trx, person: Subject): Promise<void>
}
