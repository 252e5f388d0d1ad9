import { randomUUID } from 'node:crypto'
import { type OrderSummary, routes } from '@printmarket/contract'
import type { Client } from './client.ts'
import { cardPdf, upload } from './files.ts'

/** Uploads a file as the seller, and sends it as the proof of an order's item. */
export async function sendProof(
  seller: Client,
  order: OrderSummary,
  { bytes, item = 0, note }: { bytes?: Uint8Array; item?: number; note?: string } = {},
): Promise<{ id: string; artworkId: string }> {
  const { id: artworkId } = await upload(seller, bytes ?? (await cardPdf()))
  const body = { itemId: order.items[item]?.id ?? '', artworkId, note }
  const { id } = await seller.call(routes.sendProof, {
    id: order.id,
    body,
    idempotencyKey: randomUUID(),
  })
  return { id, artworkId }
}
