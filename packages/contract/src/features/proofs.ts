import { limits, proofStatuses } from '@printmarket/domain'
import { z } from 'zod'
import { freeText, id, instant } from '../fields.ts'
import type { Route } from '../route.ts'
import { because } from '../words/index.ts'
import { attachment, fileUse } from './artworks.ts'

/** One version of what a shop means to print. Its `file` is the shop's: the customer sees a watermarked picture. */
export const proof = z.object({
  id,
  itemId: id,
  /** Counts an item's proofs, from 1. */
  version: z.int(),
  status: z.enum(proofStatuses),
  file: attachment,
  /** How many sides are pictured. */
  sides: z.int(),
  note: z.string(),
  /** What the customer asked to have changed. */
  changes: z.string(),
  sentAt: instant,
  answeredAt: instant.nullable(),
})
export type Proof = z.input<typeof proof>

export const approvedProof = proof.pick({ id: true, version: true, file: true, sides: true })
export type ApprovedProof = z.infer<typeof approvedProof>

export const proofInput = z.object({
  itemId: id,
  /** One of the seller's own uploads or designs. */
  artworkId: id,
  adjustments: fileUse.shape.adjustments,
  note: freeText(limits.notesLength).default(''),
})

export const changeRequest = z.object({
  changes: freeText(limits.notesLength).min(1, because('changes')),
})

export const proofRoutes = {
  sendProof: {
    method: 'POST',
    path: '/orders/:id/proofs',
    summary: 'Seller: send a proof of an accepted order’s item, in place of any that is unanswered',
    access: 'account',
    idempotent: true,
    body: proofInput,
    reply: z.object({ id }),
  },
  approveProof: {
    method: 'POST',
    path: '/proofs/:id/approval',
    summary: 'Customer: make this exact file the one to print',
    access: 'account',
  },
  requestProofChanges: {
    method: 'POST',
    path: '/proofs/:id/changes',
    summary: 'Customer: ask for another proof',
    access: 'account',
    body: changeRequest,
  },
  withdrawProof: {
    method: 'POST',
    path: '/proofs/:id/withdrawal',
    summary: 'Seller: take back an open proof, so that the item prints as it stood before',
    access: 'account',
  },
} as const satisfies Record<string, Route>
