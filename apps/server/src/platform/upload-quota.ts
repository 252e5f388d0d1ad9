import { refusal } from '@printmarket/contract'
import { sql } from 'kysely'
import type { Context } from '../context.ts'
import { DAY_MS } from './time.ts'

function today(ctx: Context): number {
  return Math.floor(ctx.now().getTime() / DAY_MS)
}

/** Counts an upload against its sender's day, in every process. One that is not kept costs nothing. */
export async function withinUploadQuota<Result>(
  ctx: Context,
  { userId, bytes }: { userId: string; bytes: number },
  keep: () => Promise<Result>,
): Promise<Result> {
  const limitMb = ctx.settings.uploadMbPerDay
  const key = { userId, day: today(ctx) }
  const used = await ctx.db
    .insertInto('uploadUsage')
    .values({ ...key, bytes })
    .onConflict((conflict) =>
      conflict
        .columns(['day', 'userId'])
        .doUpdateSet({ bytes: sql`upload_usage.bytes + ${bytes}` }),
    )
    .returning('bytes')
    .executeTakeFirstOrThrow()
  try {
    if (used.bytes > limitMb * 1024 * 1024) throw refusal('upload_quota', { limitMb })
    return await keep()
  } catch (error) {
    await ctx.db
      .updateTable('uploadUsage')
      .set({ bytes: sql`bytes - ${bytes}` })
      .where((eb) => eb.and(key))
      .execute()
    throw error
  }
}

export async function forgetUploadUsage(ctx: Context): Promise<void> {
  await ctx.db.deleteFrom('uploadUsage').where('day', '<', today(ctx)).execute()
}
