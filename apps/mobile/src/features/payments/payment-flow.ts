import { type Payment, routes } from '@printmarket/contract'
import { router } from 'expo-router'
import { goBack } from '@/ui/go-back'

export type Ending = 'paid' | 'late' | 'wrongAmount' | 'closed' | 'expired'

export const changedByPayment = [
  routes.getPayment,
  routes.getOrder,
  routes.listOrders,
  routes.getCart,
  routes.getWallet,
  routes.getSubscription,
]

export const homes = { order: '/orders', topup: '/wallet', plan: '/subscription' }

export function endingOf({ status, open, late, returned, checkout }: Payment): Ending | undefined {
  if (open) return undefined
  if (status === 'succeeded') return late ? 'late' : 'paid'
  if (returned > 0) return 'wrongAmount'
  return checkout ? 'closed' : 'expired'
}

/** On to the order that a payment is for, or back to wherever a top-up or a plan was asked for. */
export function leave({ purpose, checkout }: Payment): void {
  if (!checkout) return goBack(homes[purpose])
  const [first, ...others] = checkout.orderIds
  router.dismissTo(others.length === 0 ? `/orders/${first}` : '/orders')
}
