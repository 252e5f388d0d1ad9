import { type LiveEvent, type Route, routes } from '@printmarket/contract'
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'
import { appendMessage } from './messages'
import { refresh } from './queries'
import { forgetSession, useSession } from './session'
import { openSocket } from './socket'

const threads = [routes.listThreads, routes.getThread, routes.countUnread, routes.listInbox]
const orders = [
  routes.listOrders,
  routes.getOrder,
  routes.getDashboard,
  routes.getPayment,
  routes.getOrderReview,
  routes.listOwnShopReviews,
]
const earnings = [routes.getEarnings, routes.listEarningEntries]

/** The routes whose answers each event can change. */
const changedBy: Record<LiveEvent['type'], readonly Route[]> = {
  message: [...threads, routes.getCase],
  read: threads,
  thread_closed: [...threads, routes.getCase],
  order_status: [...orders, routes.listThreads, routes.getThread, routes.getQuote, ...earnings],
  order_updated: orders,
  quote_withdrawn: [routes.getQuote, routes.getCart],
  wallet: [routes.getWallet, routes.getPayment],
  earnings,
  case_updated: [routes.getCase, routes.getThread, routes.listMessages, routes.listInbox],
}
const everything = [...Object.values(changedBy).flat(), routes.listMessages]

/** Reads routes again, one batch at a time, so that a burst of events costs two rounds of requests. */
function createRereader(queryClient: QueryClient): (changed: readonly Route[]) => void {
  const waiting = new Set<Route>()
  let busy = false

  async function drain(): Promise<void> {
    busy = true
    while (waiting.size > 0) {
      const batch = [...waiting]
      waiting.clear()
      // A query's first read is joined, not restarted, and its answer may be older than the event.
      const joined = batch.filter(({ path }) =>
        queryClient.isFetching({ queryKey: [path], predicate: ({ state }) => !state.data }),
      )
      await refresh(queryClient, batch)
      await refresh(queryClient, joined)
    }
    busy = false
  }

  return (changed) => {
    for (const route of changed) waiting.add(route)
    if (!busy) void drain()
  }
}

const listeners = new Set<(event: LiveEvent) => void>()

export function useLiveEvents(listener: (event: LiveEvent) => void): void {
  const hear = useEffectEvent(listener)
  useEffect(() => {
    const own = (event: LiveEvent): void => hear(event)
    listeners.add(own)
    return () => void listeners.delete(own)
  }, [])
}

/** Holds the device's one socket, and keeps the cache in step with it. */
export function useLiveUpdates(): { down: boolean } {
  const session = useSession()
  const [down, setDown] = useState(false)
  useEffect(() => {
    if (!session) return undefined
    const { token, queryClient } = session
    const reread = createRereader(queryClient)
    const socket = openSocket(token, {
      onReady() {
        setDown(false)
        reread(everything)
      },
      onEvent(event) {
        const missed = event.type === 'message' && !appendMessage(queryClient, event)
        // A newer server may send events that this app has never heard of.
        reread([...(changedBy[event.type] ?? []), ...(missed ? [routes.listMessages] : [])])
        for (const listener of listeners) listener(event)
      },
      onDown: () => setDown(true),
      onSignedOut: () => void forgetSession(),
    })
    const stops = [
      onlineManager.subscribe((online) => online && socket.check()),
      focusManager.subscribe((focused) => focused && socket.check()),
      socket.close,
    ]
    return () => stops.forEach((stop) => stop())
  }, [session])
  return { down }
}
