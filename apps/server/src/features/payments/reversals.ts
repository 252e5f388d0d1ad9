import { sql } from 'kysely'
import type { Reversal } from '../../adapters/payment-provider.ts'
import type { Context } from '../../context.ts'

/**
 * Keeps word of a refund or a dispute, and logs any news of our own money. Whose loss it is, only the operator can
 * say. Events come in any order, so an ending stands, except that a refund can fail after it was processed.
 */
export async function recordReversal(ctx: Context, reversal: Reversal): Promise<void> {
  const news = await ctx.db
    .insertInto('reversals')
    .values({ ...reversal, at: ctx.now() })
    .onConflict((conflict) =>
      conflict.column('ref').doUpdateSet({ status: reversal.status })
        .where(sql<boolean>`reversals.status <> excluded.status
          and (reversals.status = 'open' or excluded.kind = 'refund' and excluded.status = 'kept')`),
    )
    .returning(sql<boolean>`exists (select from captures where ref = capture_ref)`.as('isOurs'))
    .executeTakeFirst()
  const { kind, ref, status } = reversal
  if (news?.isOurs)
    ctx.logFault(new Error(`The ${kind} ${ref} is now ${status}. See printmarket reversals list.`))
}
