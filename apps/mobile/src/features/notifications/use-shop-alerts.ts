import { type LiveEvent, routes, say, type User } from '@printmarket/contract'
import { useEffect } from 'react'
import { api } from '@/data/api'
import { useLiveEvents } from '@/data/live'
import { useApi } from '@/data/queries'
import { useMe } from '@/data/use-me'
import { alerts } from '@/platform/alerts'
import type { Alert } from '@/platform/alerts.types'
import { gistOf, titleOf } from '../chat/naming'
import { useUnread } from '../chat/use-unread'
import { pathTo } from './use-pushes'

async function alertFor(event: LiveEvent, { shopId }: User): Promise<Omit<Alert, 'path'> | null> {
  if (event.type === 'order_status' && event.status === 'placed' && event.sellerId === shopId) {
    const order = await api(routes.getOrder, { id: event.orderId })
    return {
      title: say('pushes.order', order),
      body: say('pushes.status.placed', order),
      target: { screen: 'order', id: order.id, as: 'seller' },
    }
  }
  if (event.type !== 'message' || event.side !== 'opener') return null
  const thread = await api(routes.getThread, { id: event.threadId })
  if (thread.shop?.id !== shopId) return null
  return {
    title: titleOf(thread),
    body: gistOf(event),
    target: { screen: 'thread', id: thread.id, as: 'seller' },
  }
}

/** For a shop that keeps the app in a browser tab: new orders and customers' messages are heard and counted. */
export function useShopAlerts(): void {
  const me = useMe()
  const enabled = alerts.kind === 'browser' && me.shopId !== null
  const newOrders = useApi(routes.getDashboard, undefined, { enabled }).data?.new ?? 0
  const unread = useUnread('seller')
  const waiting = enabled ? newOrders + unread : 0
  useEffect(() => {
    alerts.showWaiting(waiting)
    return () => alerts.showWaiting(0)
  }, [waiting])

  useLiveEvents((event) => {
    if (!enabled) return
    // If the details cannot be read, the count in the title still rises once they can.
    alertFor(event, me).then(
      (alert) => alert && alerts.show({ ...alert, path: pathTo(alert.target) }),
      () => {},
    )
  })
}
