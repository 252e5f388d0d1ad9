import type { DesignJob } from '@printmarket/contract'
import type { PaidPlan, Subscription } from '@printmarket/domain'
import type { Generated } from 'kysely'

export type SubscriptionTables = {
  subscriptions: Subscription & { userId: string }
  designJobs: Pick<DesignJob, 'id' | 'action' | 'prompt' | 'productId' | 'status' | 'failure'> & {
    userId: string
    credits: number
    periodEnd: Date
    artworkIds: Generated<string[]>
    createdAt: Date
  }
  planPurchases: { paymentId: string; plan: PaidPlan; periodEnd: Date }
}
