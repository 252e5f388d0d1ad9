import type { Capture, Report } from '../../adapters/payment-provider.ts'
import type { Trx } from '../../platform/database/index.ts'

/** Says whether this is news. One capture is reported by several webhooks, a return and a poll. */
export async function recordCapture(
  trx: Trx,
  paymentId: string,
  { ref, amount }: Capture,
  at: Date,
): Promise<boolean> {
  const recorded = await trx
    .insertInto('captures')
    .values({ ref, paymentId, amount, at })
    .onConflict((conflict) => conflict.doNothing())
    .returning('ref')
    .executeTakeFirst()
  return recorded !== undefined
}

/** Says whether this is news. A failure can be followed by a success, never the reverse. */
export async function recordOutcome(trx: Trx, id: string, report: Report): Promise<boolean> {
  const changed = await trx
    .updateTable('payments')
    .set({
      status: report.outcome,
      ...(report.outcome === 'succeeded' && { providerRef: report.ref, checkAt: null }),
    })
    .where('id', '=', id)
    .where('status', 'not in', ['succeeded', report.outcome])
    .returning('id')
    .executeTakeFirst()
  return changed !== undefined
}
