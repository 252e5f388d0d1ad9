import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import { type Db, inTransaction, type Trx } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'
import { DAY_MS, later, MINUTE_MS } from '../../platform/time.ts'
import type { PaymentRow } from './payments.ts'

export const CHECK_PAYMENTS = 'check-payments'

/** A bank can authorise a payment three days late. */
const WATCHED_MS = 5 * DAY_MS

/** Each minute while it can be paid. Then the wait doubles, up to a day. */
export function nextCheck({ expiresAt }: PaymentRow, now: Date): Date {
  const closedForMs = now.getTime() - expiresAt.getTime()
  return later(now, Math.min(Math.max(closedForMs, MINUTE_MS), DAY_MS))
}

/** Takes the payment that has waited longest, and puts off its next check, so that no other process takes it. */
export function claimCheck(ctx: Context): Promise<PaymentRow | undefined> {
  return inTransaction(ctx.db, async (trx) => {
    const due = await trx
      .selectFrom('payments')
      .selectAll()
      .where('checkAt', '<=', ctx.now())
      .orderBy('checkAt')
      .limit(1)
      .forNoKeyUpdate()
      .skipLocked()
      .executeTakeFirst()
    if (due)
      await trx
        .updateTable('payments')
        .set({ checkAt: nextCheck(due, ctx.now()) })
        .where('id', '=', due.id)
        .execute()
    return due
  })
}

/** Only for after a check that the gateway answered, so that an outage never ends a watch. */
export async function stopCheckingIfOver(ctx: Context, payment: PaymentRow): Promise<void> {
  if (ctx.now() < later(payment.expiresAt, WATCHED_MS)) return
  await ctx.db.updateTable('payments').set({ checkAt: null }).where('id', '=', payment.id).execute()
}

async function close(ctx: Context, trx: Trx, by: 'id' | 'userId', value: string): Promise<void> {
  const now = ctx.now()
  const closed = await trx
    .updateTable('payments')
    .set({
      expiresAt: sql`least(expires_at, ${now})`,
      checkAt: sql`case when check_at > ${now} then ${now} else check_at end`,
    })
    .where(by, '=', value)
    .where('status', '<>', 'succeeded')
    .returning('checkAt')
    .execute()
  if (closed.some(({ checkAt }) => checkAt))
    await publish(trx, { kind: 'wake', job: CHECK_PAYMENTS })
}

/** Ends the time to pay. A job then closes the gateway's page, outside this transaction. */
export function closePayment(ctx: Context, trx: Trx, id: string): Promise<void> {
  return close(ctx, trx, 'id', id)
}

export function closePaymentsOf(ctx: Context, trx: Trx, userId: string): Promise<void> {
  return close(ctx, trx, 'userId', userId)
}

/** Whether money may yet arrive for any of a person's payments. */
export async function awaitsMoney(db: Db, userId: string): Promise<boolean> {
  const watched = await db
    .selectFrom('payments')
    .select('id')
    .where('userId', '=', userId)
    .where('checkAt', 'is not', null)
    .limit(1)
    .executeTakeFirst()
  return watched !== undefined
}
