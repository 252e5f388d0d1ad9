import { type planPurchase, routes, type SubscriptionView } from '@printmarket/contract'
import type { PaidPlan, Plan } from '@printmarket/domain'
import type { z } from 'zod'
import { api } from '@/data/api'
import { withIdempotencyKey } from '@/data/idempotency'

export type PlanPayment = z.input<typeof planPurchase>['paymentMethod']

/** With a payment, the plan starts only once that has been made. */
type Purchase = SubscriptionView & { payment: { id: string } | null }

/** How the app buys and changes plans. An app store's billing would be a second implementation. */
type SubscriptionProvider = {
  purchase: (plan: PaidPlan, paymentMethod: PlanPayment) => Promise<Purchase>
  restore: () => Promise<SubscriptionView>
  /** Chooses what follows the present period: the same plan, a lower one, or free to cancel. */
  manage: (nextPlan: Plan) => Promise<SubscriptionView>
}

export const subscriptionProvider: SubscriptionProvider = {
  purchase(plan, paymentMethod) {
    const body = { plan, paymentMethod }
    return withIdempotencyKey(routes.purchasePlan.path, body, (idempotencyKey) =>
      api(routes.purchasePlan, { body, idempotencyKey }),
    )
  },
  restore: () => api(routes.restorePlan),
  manage: (nextPlan) => api(routes.managePlan, { body: { nextPlan } }),
}
