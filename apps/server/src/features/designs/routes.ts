import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { readJob } from './jobs.ts'
import { correctDesign, generateDesigns, matchDesign, refineDesign } from './make-designs.ts'
import { listUsage, readDesign } from './read-designs.ts'

export const designEndpoints = [
  endpoint(routes.generateDesigns, (ctx, { caller, attempt, body }) =>
    generateDesigns(ctx, caller, attempt, body),
  ),
  endpoint(routes.refineDesign, (ctx, { caller, attempt, id, body }) =>
    refineDesign(ctx, caller, attempt, id, body.change),
  ),
  endpoint(routes.matchDesign, (ctx, { caller, attempt, id, body }) =>
    matchDesign(ctx, caller, attempt, id, body),
  ),
  endpoint(routes.correctDesign, (ctx, { caller, id, body }) =>
    correctDesign(ctx, caller, id, body),
  ),
  endpoint(routes.getDesignJob, (ctx, { caller, id }) => readJob(ctx, caller, id)),
  endpoint(routes.getDesign, (ctx, { caller, id }) => readDesign(ctx.db, caller, id)),
  endpoint(routes.listAiUsage, (ctx, { caller, query }) => listUsage(ctx.db, caller, query)),
]
