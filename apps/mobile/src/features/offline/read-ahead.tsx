import { routes } from '@printmarket/contract'
import type { ReactNode } from 'react'
import { useMessages } from '@/data/messages'
import { useApi, usePagedApi } from '@/data/queries'
import { useConfig } from '@/data/use-me'
import { useLocation } from '../location/use-location'

const LATEST = 5

function OrderAhead({ id }: { id: string }): null {
  useApi(routes.getOrder, { id })
  return null
}

function ThreadAhead({ id }: { id: string }): null {
  useApi(routes.getThread, { id })
  useMessages(id)
  return null
}

/** Read once for each place. Its screen reads it again whenever it is opened online. */
function CategoryAhead({ id }: { id: string }): null {
  const { ready, point } = useLocation()
  useApi(
    routes.listCategoryProducts,
    { id, query: { ...point } },
    { enabled: ({ state }) => ready && state.data === undefined },
  )
  return null
}

/** Keeps the tabs' first pages, and what they most likely lead to, ready to open offline though never visited. */
export function ReadAhead({ side }: { side: 'customer' | 'seller' }): ReactNode {
  const buying = { enabled: side === 'customer' }
  useConfig()
  const active =
    usePagedApi(routes.listOrders, {
      query: { as: side, stage: 'active', sort: side === 'seller' ? 'due' : undefined },
    }).data ?? []
  usePagedApi(routes.listOrders, { query: { as: side, stage: 'past' } })
  const threads = usePagedApi(routes.listThreads, { query: { as: side } }).data ?? []
  useApi(routes.getCart, undefined, buying)
  useApi(routes.getSubscription, undefined, buying)
  useApi(routes.listAddresses, undefined, buying)
  const categories = useApi(routes.listCategories, undefined, buying).data?.items ?? []
  useApi(routes.listProducts, undefined, buying)
  return (
    <>
      {active.slice(0, LATEST).map(({ id }) => (
        <OrderAhead key={id} id={id} />
      ))}
      {threads.slice(0, LATEST).map(({ id }) => (
        <ThreadAhead key={id} id={id} />
      ))}
      {buying.enabled && categories.map(({ id }) => <CategoryAhead key={id} id={id} />)}
    </>
  )
}
