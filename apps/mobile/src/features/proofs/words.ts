export const proofs = {}
