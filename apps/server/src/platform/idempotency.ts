import { hash } from 'node:crypto'
import { refusal } from '@printmarket/contract'
import { sql } from 'kysely'
import type { Context } from '../context.ts'
import { containing, inTransaction, json, type Trx } from './database/index.ts'
import type { Subject } from './personal-data.ts'
import { DAY_MS, later } from './time.ts'

const KEPT_MS = 30 * DAY_MS

/** A request that may arrive more than once. */
export type Attempt = { userId: string; route: string; key: string; body: unknown }

/**
 * Does work in one transaction with the record of its key. A repeat gets the first result as JSON,
 * which goes on the wire as the original did. A refusal rolls the key back with everything else.
 */
export function once<Result extends object>(
  ctx: Context,
  { body, ...key }: Attempt,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  const bodyHash = hash('sha256', JSON.stringify(body))
  return inTransaction(ctx.db, async (trx) => {
    // While another request holds this key, the insert waits for its commit or rollback.
    const claimed = await trx
      .insertInto('idempotencyKeys')
      .values({ ...key, bodyHash, createdAt: ctx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirst()

    if (!claimed) {
      const first = await trx
        .selectFrom('idempotencyKeys')
        .select(['bodyHash', 'result'])
        .where((eb) => eb.and(key))
        .executeTakeFirstOrThrow()
      if (first.bodyHash !== bodyHash) throw refusal('idempotency_key_reused')
      return first.result as Result
    }

    const result = await work(trx)
    await trx
      .updateTable('idempotencyKeys')
      .set({ result: json(result) })
      .where((eb) => eb.and(key))
      .execute()
    return result
  })
}

export async function forgetOldKeys(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', later(ctx.now(), -KEPT_MS))
    .execute()
}

/** Stored results quote names and addresses: a person's own, and their shop's in its customers' results. */
export async function eraseKeys(trx: Trx, { id, shopId }: Subject): Promise<void> {
  await trx.deleteFrom('idempotencyKeys').where('userId', '=', id).execute()
  if (shopId)
    await trx
      .deleteFrom('idempotencyKeys')
      .where(
        'userId',
        'in',
        trx.selectFrom('orders').select('customerId').where('shopId', '=', shopId),
      )
      .where(sql`result::text`, 'like', containing(shopId))
      .execute()
}
