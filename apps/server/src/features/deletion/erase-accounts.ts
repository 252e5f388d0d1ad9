import type { Context } from '../../context.ts'
import { inTransaction } from '../../platform/database/index.ts'
import { eraseKeys } from '../../platform/idempotency.ts'
import type { Subject } from '../../platform/personal-data.ts'
import { forEachDue } from '../../platform/sweep.ts'
import { DAY_MS, HOUR_MS, later } from '../../platform/time.ts'
import { deleteFiles, eraseFiles } from '../files/index.ts'
import { holdings } from './holdings.ts'

export const ERASE_ACCOUNTS = 'erase-accounts'

/** A request that was already under way, such as a slow upload, can write after the first pass. */
const SECOND_PASS_MS = HOUR_MS
/** Longer than any ID token that the verifier accepts can live. */
const TOKENS_DEAD_MS = 2 * DAY_MS
const PHONE_KEPT_MS = 30 * DAY_MS

async function erase(
  ctx: Context,
  { requestedAt, ...person }: Subject & { requestedAt: Date },
): Promise<void> {
  const othersFileIds: string[] = []
  await inTransaction(ctx.db, async (trx) => {
    for (const holding of holdings)
      othersFileIds.push(...((await holding.erase(trx, person)) ?? []))
    await eraseKeys(trx, person)
  })
  await deleteFiles(ctx, othersFileIds)
  await eraseFiles(ctx, person.id)
  const secondPass = later(requestedAt, SECOND_PASS_MS)
  await ctx.db
    .updateTable('deletions')
    .set({ eraseAt: ctx.now() < secondPass ? secondPass : null })
    .where('userId', '=', person.id)
    .execute()
}

export async function eraseAccounts(ctx: Context): Promise<void> {
  for (const [column, keptMs] of [
    ['googleSubHash', TOKENS_DEAD_MS],
    ['phone', PHONE_KEPT_MS],
  ] as const) {
    await ctx.db
      .updateTable('deletions')
      .set(column, null)
      .where(column, 'is not', null)
      .where('requestedAt', '<=', later(ctx.now(), -keptMs))
      .execute()
  }
  const due = await ctx.db
    .selectFrom('deletions')
    .leftJoin('shops', 'shops.userId', 'deletions.userId')
    .select(['deletions.userId as id', 'shops.id as shopId', 'requestedAt'])
    .where('eraseAt', '<=', ctx.now())
    .execute()
  await forEachDue(due, (person) => erase(ctx, person))
}
