import { usePreference } from '@/data/use-preference'
import type { Picks } from './checkout-plan'

/** How the customer last chose to get each shop's orders, at checkout or in a comparison. */
export function useDeliveryMethods(): [Picks['methods'], (chosen: Picks['methods']) => void] {
  const [methods, setMethods] = usePreference<Picks['methods']>('delivery-methods')
  return [methods ?? {}, (chosen) => setMethods({ ...methods, ...chosen })]
}
