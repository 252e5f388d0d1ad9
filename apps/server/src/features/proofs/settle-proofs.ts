import { phrase } from '@printmarket/contract'
import { type ProofStatus, proofWaitsOn } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Trx } from '../../platform/database/index.ts'
import { type OrderRow, proofsOf, pushAbout, recordProofs } from '../orders/index.ts'

/** After one of a locked order's proofs has changed: brings the order into step, and tells the other side. */
export async function settleProofs(
  ctx: Context,
  trx: Trx,
  order: OrderRow,
  news: Exclude<ProofStatus, 'replaced'>,
  by: 'customer' | 'seller',
): Promise<void> {
  const proofs = await proofsOf(trx, order.id)
  await recordProofs(trx, order, proofWaitsOn(proofs), (itemId) => {
    const latest = proofs.findLast(
      (proof) => proof.itemId === itemId && proof.status === 'approved',
    )
    return (
      latest && { id: latest.id, version: latest.version, file: latest.file, sides: latest.sides }
    )
  })
  await pushAbout(
    ctx,
    trx,
    order,
    by === 'seller' ? 'customer' : 'seller',
    phrase(`pushes.proof.${news}`, order),
  )
}
