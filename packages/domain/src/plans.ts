import type { Paise } from './money.ts'

export const paidPlans = ['basic', 'pro'] as const
export const plans = ['free', ...paidPlans] as const
export type Plan = (typeof plans)[number]
export type PaidPlan = (typeof paidPlans)[number]

export const monthlyCredits: Record<Plan, number> = { free: 8, basic: 100, pro: 400 }
export const defaultPlanPrices: Record<PaidPlan, Paise> = { basic: 9900, pro: 29_900 }
export const creditCosts = { generate: 4, refine: 1 } as const

const GRACE_MS = 3 * 24 * 60 * 60 * 1000

export type Subscription = {
  plan: Plan
  /** What follows at the period's end: the same plan to renew, a lower one to downgrade, free to cancel. */
  nextPlan: Plan
  /** `expired` is the free plan, reached because a renewal could not be paid. */
  status: 'active' | 'grace' | 'expired'
  creditsLeft: number
  periodEnd: Date
}

export function isLowerPlan(plan: Plan, than: Plan): boolean {
  return plans.indexOf(plan) < plans.indexOf(than)
}

/** The same day of a later month, or that month's last day if it is shorter. */
function monthsAfter(date: Date, months: number): Date {
  const later = new Date(date)
  later.setUTCMonth(date.getUTCMonth() + months)
  if (later.getUTCDate() !== date.getUTCDate()) later.setUTCDate(0)
  return later
}

/** Free credits reset on each monthly anniversary of signing up. */
export function freeMonth(signedUpAt: Date, now: Date): Subscription {
  let months = 1
  while (monthsAfter(signedUpAt, months) <= now) months++
  return {
    plan: 'free',
    nextPlan: 'free',
    status: 'active',
    creditsLeft: monthlyCredits.free,
    periodEnd: monthsAfter(signedUpAt, months),
  }
}

/** A new month with the full allowance. Nothing rolls over. */
export function paidMonth(plan: PaidPlan, start: Date): Subscription {
  return {
    plan,
    nextPlan: plan,
    status: 'active',
    creditsLeft: monthlyCredits[plan],
    periodEnd: monthsAfter(start, 1),
  }
}

export function graceEnd({ periodEnd }: Subscription): Date {
  return new Date(periodEnd.getTime() + GRACE_MS)
}

type Circumstances = {
  now: Date
  signedUpAt: Date
  balance: Paise
  prices: Record<PaidPlan, Paise>
}

/** What becomes of a subscription whose period has ended, and what the wallet pays for that. */
export function rollOver(
  ended: Subscription,
  { now, signedUpAt, balance, prices }: Circumstances,
): { next: Subscription; charge: Paise } {
  const { nextPlan } = ended
  if (nextPlan === 'free') return { next: freeMonth(signedUpAt, now), charge: 0 }

  const inGrace = now < graceEnd(ended)
  // Money that arrives after grace has run out was not left there for this.
  if (balance >= prices[nextPlan] && (inGrace || ended.status === 'active')) {
    const onTime = inGrace && ended.status === 'active'
    return { next: paidMonth(nextPlan, onTime ? ended.periodEnd : now), charge: prices[nextPlan] }
  }
  const next: Subscription = inGrace
    ? { ...ended, status: 'grace' }
    : { ...freeMonth(signedUpAt, now), status: 'expired' }
  return { next, charge: 0 }
}
