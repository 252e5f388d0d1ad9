import { logAction } from '../../platform/audit-log.ts'
import { type Db, inTransaction } from '../../platform/database/index.ts'

/**
 * The operator's alone, for abuse. The stars stay, so the order cannot be reviewed afresh.
 * Says whether that order had a review.
 */
export function strikeReviewWords(db: Db, orderSerial: number, at: Date): Promise<boolean> {
  return inTransaction(db, async (trx) => {
    const review = await trx
      .updateTable('reviews')
      .set({ text: '' })
      .where(
        'orderId',
        '=',
        trx.selectFrom('orders').select('id').where('serial', '=', orderSerial),
      )
      .returning('orderId')
      .executeTakeFirst()
    if (!review) return false
    await logAction(trx, { actorId: null, action: 'strike_review', subjectId: review.orderId, at })
    return true
  })
}
