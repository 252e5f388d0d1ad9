import { statSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'kysely'
import { audit } from '../apps/server/src/features/settlement/index.ts'
import type { Db } from '../apps/server/src/platform/database/index.ts'

/** What the store should hold, kept by the clients from their requests and the replies alone. */
export class Books {
  readonly facts: string[] = []

  note(...parts: (string | number)[]): void {
    this.facts.push(parts.join(' '))
  }
}

/** The same facts, as the store has them. */
const stored = sql<{ fact: string }>`
  select concat_ws(' ', 'order', id, customer_id, total, status, payment_status) as fact from orders
  union all select concat_ws(' ', 'move', order_id, status) from order_events where status <> 'placed'
  union all select concat_ws(' ', 'payment', id, user_id, amount, status) from payments
  union all select concat_ws(' ', 'capture', payment_id, amount) from captures
  union all select concat_ws(' ', kind || '-entry', account, amount, order_id)
    from ledger_entries join ledger_transfers on id = transfer_id where account like 'wallet:%'
  union all select concat_ws(' ', 'balance', user_id, balance) from wallets where balance > 0
  union all select concat_ws(' ', 'design', id, status, cardinality(artwork_ids)) from design_jobs
  union all select concat_ws(' ', 'concept', id) from artworks where recipe is not null
  union all select concat_ws(' ', 'credits', user_id, credits_left) from subscriptions where plan <> 'free'
  union all select concat_ws(' ', 'message', messages.id, thread_id, seq, text)
    from messages join threads on threads.id = thread_id where type = 'seller'`

async function differences(db: Db, { facts }: Books): Promise<string[]> {
  const owed = new Map<string, number>()
  for (const fact of facts) owed.set(fact, (owed.get(fact) ?? 0) + 1)
  for (const { fact } of (await stored.execute(db)).rows) owed.set(fact, (owed.get(fact) ?? 0) - 1)
  return [...owed]
    .filter(([, count]) => count !== 0)
    .map(([fact, count]) => `${count > 0 ? 'Lost' : 'Not asked for'}: ${fact}`)
}

async function lostFiles(db: Db, folder: string): Promise<string[]> {
  const files = await db.selectFrom('files').select(['id', 'ownerId', 'bytes']).execute()
  return files.flatMap(({ id, ownerId, bytes }) => {
    const file = statSync(join(folder, 'files', ownerId, id), { throwIfNoEntry: false })
    return file?.size === bytes ? [] : `Lost: file ${id}`
  })
}

/** A checker that sees nothing passes everything. So each run harms its store, looks, and rolls back. */
async function missedPlants(db: Db, books: Books): Promise<string[]> {
  const trx = await db.startTransaction().execute()
  await sql`delete from messages where seq = 1`.execute(trx)
  await sql`insert into payments (id, user_id, purpose, amount, status, created_at, expires_at)
    select 'twin', user_id, purpose, amount, status, created_at, expires_at from payments limit 1`.execute(
    trx,
  )
  const seen = await differences(trx, books)
  await trx.rollback().execute()
  return ['Lost: message', 'Not asked for: payment twin']
    .filter((plant) => !seen.some((problem) => problem.startsWith(plant)))
    .map((plant) => `The checker missed what was planted: ${plant}`)
}

export async function problemsIn(db: Db, folder: string, books: Books): Promise<string[]> {
  const broken = (await audit(db)).filter(({ brokenBy }) => brokenBy.length > 0)
  return [
    ...(await differences(db, books)),
    ...(await lostFiles(db, folder)),
    ...broken.map(({ rule, brokenBy }) => `Audit: ${rule}: ${brokenBy.join(', ')}`),
    ...(await missedPlants(db, books)),
  ]
}
