import { paidPlans, plans } from '@printmarket/domain'
import { z } from 'zod'
import { id, instant, paise } from '../fields.ts'
import type { Route } from '../route.ts'

const plan = z.enum(plans)

const subscription = z.object({
  plan,
  /** What follows at the period's end: the same plan to renew, a lower one to downgrade, free to cancel. */
  nextPlan: plan,
  status: z.enum(['active', 'grace', 'expired']),
  creditsLeft: z.int(),
  periodEnd: instant,
  /** In grace: when the plan falls to free unless the wallet can pay. */
  graceEnd: instant.nullable(),
  prices: z.object({ basic: paise, pro: paise }),
})
export type SubscriptionView = z.input<typeof subscription>

export const planPurchase = z.object({
  plan: z.enum(paidPlans),
  paymentMethod: z.enum(['wallet', 'online']),
})

export const subscriptionRoutes = {
  getSubscription: {
    method: 'GET',
    path: '/subscriptions/current',
    summary: 'Read the plan and the credits left',
    access: 'account',
    reply: subscription,
  },
  purchasePlan: {
    method: 'POST',
    path: '/subscriptions',
    summary:
      'Buy a month of a plan, renewed from the wallet. A lower plan starts at the period’s end.',
    access: 'account',
    idempotent: true,
    body: planPurchase,
    reply: subscription.extend({ payment: z.object({ id }).nullable() }),
  },
  managePlan: {
    method: 'PATCH',
    path: '/subscriptions/current',
    summary: 'Cancel, downgrade or resume, from the period’s end',
    access: 'account',
    body: z.object({ nextPlan: plan }),
    reply: subscription,
  },
  restorePlan: {
    method: 'POST',
    path: '/subscriptions/restore',
    summary: 'Bring the account’s plan to this device. It grants nothing.',
    access: 'account',
    reply: subscription,
  },
} as const satisfies Record<string, Route>
