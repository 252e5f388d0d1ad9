import type { MovableOrder } from './order-process.ts'

export const proofStatuses = [
  'sent',
  'approved',
  'changes_requested',
  'replaced',
  'withdrawn',
] as const
export type ProofStatus = (typeof proofStatuses)[number]

type ProofState = { itemId: string; status: ProofStatus }

/** An item's latest proof, if it still waits for an answer or for a new version. Proofs come oldest first. */
export function openProofOf<Proof extends ProofState>(
  proofs: readonly Proof[],
  itemId: string,
): Proof | undefined {
  const latest = proofs.filter((proof) => proof.itemId === itemId).at(-1)
  return latest?.status === 'sent' || latest?.status === 'changes_requested' ? latest : undefined
}

export function proofWaitsOn(proofs: readonly ProofState[]): MovableOrder['proofWaitsOn'] {
  const open = proofs.filter((proof) => proof === openProofOf(proofs, proof.itemId))
  if (open.length === 0) return null
  return open.some((proof) => proof.status === 'sent') ? 'customer' : 'seller'
}
