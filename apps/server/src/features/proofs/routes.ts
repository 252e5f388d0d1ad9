import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { answerProof } from './answer-proof.ts'
import { sendProof } from './send-proof.ts'

export const proofEndpoints = [
  endpoint(routes.sendProof, (ctx, { caller, attempt, id, body }) =>
    sendProof(ctx, caller, attempt, id, body),
  ),
  endpoint(routes.approveProof, (ctx, { caller, id }) => answerProof(ctx, caller, id, 'approved')),
  endpoint(routes.requestProofChanges, (ctx, { caller, id, body }) =>
    answerProof(ctx, caller, id, 'changes_requested', body.changes),
  ),
  endpoint(routes.withdrawProof, (ctx, { caller, id }) =>
    answerProof(ctx, caller, id, 'withdrawn'),
  ),
]
