import type { DeliveryMethod } from '@printmarket/domain'
import { usePreference } from '@/data/use-preference'
import type { Picks } from './checkout-plan'

/** How the customer last chose to get each shop's orders, at checkout or in a comparison. */
export function useDeliveryMethods(): [
  Picks['methods'],
  (sellerId: string, method: DeliveryMethod) => void,
] {
  const [methods, setMethods] = usePreference<Picks['methods']>('delivery-methods')
  return [methods ?? {}, (sellerId, method) => setMethods({ ...methods, [sellerId]: method })]
}
