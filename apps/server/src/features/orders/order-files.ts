import type { ApprovedProof, Attachment } from '@printmarket/contract'
import { json, type Trx } from '../../platform/database/index.ts'
import type { OrderRow } from './access.ts'
import { announceUpdate } from './announce.ts'

/** Keeps each file, and its fitted form, for as long as the order is kept. */
export async function linkFiles(
  trx: Trx,
  uses: { orderId: string; file: Attachment; isProof: boolean }[],
): Promise<void> {
  const links = uses.flatMap(({ file: { id, check }, ...use }) =>
    (check ? [id, check.id] : [id]).map((artworkId) => ({ ...use, artworkId })),
  )
  if (links.length > 0)
    await trx
      .insertInto('orderArtworks')
      .values(links)
      .onConflict((conflict) => conflict.doNothing())
      .execute()
}

/** Writes where a locked order's proofs stand. An approved one becomes its item's file to print. */
export async function recordProofs(
  trx: Trx,
  order: OrderRow,
  proofWaitsOn: OrderRow['proofWaitsOn'],
  approvedFor: (itemId: string) => ApprovedProof | undefined,
): Promise<void> {
  const items = order.items.map((item) => ({ ...item, proof: approvedFor(item.id) ?? item.proof }))
  await trx
    .updateTable('orders')
    .set({ proofWaitsOn, items: json(items) })
    .where('id', '=', order.id)
    .execute()
  await announceUpdate(trx, order)
}
