import { type proofInput, Refusal, refusal } from '@printmarket/contract'
import { limits } from '@printmarket/domain'
import type { z } from 'zod'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { json } from '../../platform/database/index.ts'
import { type Attempt, once } from '../../platform/idempotency.ts'
import { newId } from '../../platform/ids.ts'
import { notFound } from '../../platform/validation.ts'
import { attach, watermarkedPictures } from '../artworks/index.ts'
import { findProduct } from '../catalogue/index.ts'
import { discardFiles, recordFiles } from '../files/index.ts'
import { actorOf, findOrder, linkFiles, lockOrder, proofsOf } from '../orders/index.ts'
import { settleProofs } from './settle-proofs.ts'

export async function sendProof(
  ctx: Context,
  caller: Caller,
  attempt: Attempt,
  orderId: string,
  { itemId, artworkId, adjustments, note }: z.output<typeof proofInput>,
): Promise<{ id: string }> {
  const seen = await findOrder(ctx.db, caller, orderId)
  if (actorOf(caller, seen) !== 'seller') throw refusal('not_your_move')
  const item = seen.items.find(({ id }) => id === itemId)
  if (!item) throw notFound()

  // The customer is shown the file as it will print, which takes too long to draw under a lock.
  const product = item.productId === null ? null : findProduct(ctx.catalogue, item.productId)
  const file = await attach(ctx, caller, artworkId, { adjustments }, product, item.piece)
  const pictures = await watermarkedPictures(ctx, file, {
    senderId: caller.id,
    ownerId: seen.customerId,
  })
  const id = newId()

  const sent = await once(ctx, attempt, async (trx) => {
    const order = await lockOrder(trx, seen)
    if (order.status !== 'accepted') throw refusal('proof_too_late')
    const version =
      (await proofsOf(trx, orderId)).filter((proof) => proof.itemId === itemId).length + 1
    if (version > limits.proofsPerItem)
      throw refusal('too_many_proofs', { limit: limits.proofsPerItem })

    await trx
      .updateTable('proofs')
      .set({ status: 'replaced' })
      .where((eb) => eb.and({ orderId, itemId, status: 'sent' }))
      .execute()
    await recordFiles(trx, pictures.files)
    await linkFiles(trx, [{ orderId, file, isProof: true }])
    await trx
      .insertInto('proofs')
      .values({
        id,
        orderId,
        itemId,
        version,
        status: 'sent',
        file: json(file),
        ...pictures.columns,
        note,
        sentAt: ctx.now(),
      })
      .execute()
    await settleProofs(ctx, trx, order, 'sent', 'seller')
    return { id }
  }).catch(async (error: unknown) => {
    // After any other failure the commit may have gone through, and the pictures must stay.
    if (error instanceof Refusal) await discardFiles(ctx, pictures.files)
    throw error
  })
  if (sent.id !== id) await discardFiles(ctx, pictures.files)
  return sent
}
