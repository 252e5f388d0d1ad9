import { refusal } from '@printmarket/contract'
import { openProofOf } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { type Db, inTransaction, type Row } from '../../platform/database/index.ts'
import { notFound } from '../../platform/validation.ts'
import { actorOf, findOrder, lockOrder, type OrderRow, proofsOf } from '../orders/index.ts'
import { settleProofs } from './settle-proofs.ts'

const answeredBy = {
  approved: 'customer',
  changes_requested: 'customer',
  withdrawn: 'seller',
} as const

/** A proof of an order that the caller may see. */
export async function findProof(
  db: Db,
  caller: Caller,
  id: string,
): Promise<{ proof: Row<'proofs'>; order: OrderRow }> {
  const proof = await db
    .selectFrom('proofs')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound)
  return { proof, order: await findOrder(db, caller, proof.orderId) }
}

/** An answer names its proof, so it can never fall on a newer one that its sender has not seen. */
export function answerProof(
  ctx: Context,
  caller: Caller,
  id: string,
  status: keyof typeof answeredBy,
  changes?: string,
): Promise<void> {
  return inTransaction(ctx.db, async (trx) => {
    const found = await findProof(trx, caller, id)
    const by = answeredBy[status]
    if (actorOf(caller, found.order) !== by) throw refusal('not_your_move')
    const order = await lockOrder(trx, found.order)
    const proofs = await proofsOf(trx, order.id)
    const isRetry = proofs.some(
      (proof) =>
        proof.id === id && proof.status === status && proof.changes === (changes ?? proof.changes),
    )
    if (isRetry) return
    if (order.status !== 'accepted') throw refusal('proof_too_late')
    if (openProofOf(proofs, found.proof.itemId)?.id !== id) throw refusal('proof_outdated')

    await trx
      .updateTable('proofs')
      .set({ status, changes, answeredAt: ctx.now() })
      .where('id', '=', id)
      .execute()
    await settleProofs(ctx, trx, order, status, by)
  })
}
