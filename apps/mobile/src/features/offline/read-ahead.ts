import { routes } from '@printmarket/contract'
import { useApi, usePagedApi } from '@/data/queries'
import { useConfig } from '@/data/use-me'

/** Keeps the tabs' first pages fresh, so that they open offline though they were never visited. */
export function ReadAhead({ side }: { side: 'customer' | 'seller' }): null {
  const buying = { enabled: side === 'customer' }
  useConfig()
  usePagedApi(routes.listOrders, { query: { as: side, stage: 'active' } })
  usePagedApi(routes.listOrders, { query: { as: side, stage: 'past' } })
  usePagedApi(routes.listThreads, { query: { as: side } })
  useApi(routes.getCart, undefined, buying)
  useApi(routes.getSubscription, undefined, buying)
  useApi(routes.listAddresses, undefined, buying)
  useApi(routes.listCategories, undefined, buying)
  useApi(routes.listProducts, undefined, buying)
  return null
}
