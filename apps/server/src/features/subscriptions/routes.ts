import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { managePlan, purchasePlan } from './purchase.ts'
import { readSubscription } from './subscription.ts'

export const subscriptionEndpoints = [
  endpoint(routes.getSubscription, (ctx, { caller }) => readSubscription(ctx, caller)),
  endpoint(routes.purchasePlan, (ctx, { caller, attempt, body }) =>
    purchasePlan(ctx, caller, attempt, body),
  ),
  endpoint(routes.managePlan, (ctx, { caller, body }) => managePlan(ctx, caller, body.nextPlan)),
  // A plan belongs to the account and not to a store or a device, so restoring it is reading it.
  endpoint(routes.restorePlan, (ctx, { caller }) => readSubscription(ctx, caller)),
]
