import { routes, type Thread } from '@printmarket/contract'
import { focusManager } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect, useSyncExternalStore } from 'react'
import { useAction } from '@/data/use-action'
import { useIsOffline } from '@/ui/use-is-offline'

const subscribe = (onChange: () => void): (() => void) => focusManager.subscribe(onChange)

/** Marks messages read once they are in front of somebody: not on a covered screen, or in a hidden app. */
export function useMarkRead({ id, unread }: Thread, shownSeq: number | undefined): void {
  const onTop = useIsFocused()
  const inFront = useSyncExternalStore(subscribe, () => focusManager.isFocused())
  const offline = useIsOffline()
  const { mutate } = useAction(routes.markRead, {
    refreshes: [routes.countUnread, routes.listThreads, routes.listInbox],
  })
  const due = unread > 0 && onTop && inFront && !offline
  useEffect(() => {
    if (due && shownSeq) mutate({ id, body: { seq: shownSeq } })
  }, [due, id, shownSeq, mutate])
}
