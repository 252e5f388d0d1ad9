import type { SubscriptionView } from '@printmarket/contract'
import { isLowerPlan, type PaidPlan, paidPlans, type Plan, plans } from '@printmarket/domain'

type Held = Pick<SubscriptionView, 'plan' | 'nextPlan' | 'status'>
type Standing = 'resets' | 'renews' | 'steps' | 'ends' | 'overdue'

/** What the end of the period holds. */
export function standingOf({ plan, nextPlan, status }: Held): Standing {
  if (status === 'grace') return 'overdue'
  if (plan === 'free') return 'resets'
  if (nextPlan === 'free') return 'ends'
  return nextPlan === plan ? 'renews' : 'steps'
}

/** The plans that would start today if they were bought. A lower one has to wait for the period's end. */
export function plansToBuy({ plan, status }: Held): PaidPlan[] {
  return paidPlans.filter((offered) => status !== 'active' || !isLowerPlan(offered, plan))
}

/** The plans that can follow this one without a purchase, highest first. */
export function plansToFollow({ plan }: Held): Plan[] {
  return plans.filter((next) => !isLowerPlan(plan, next)).reverse()
}
