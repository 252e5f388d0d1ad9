import { type Language, type PushTarget, routes } from '@printmarket/contract'
import { useQuery } from '@tanstack/react-query'
import { router, usePathname } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { api } from '@/data/api'
import { useLiveEvents } from '@/data/live'
import { useMe } from '@/data/use-me'
import { usePreference } from '@/data/use-preference'
import { alerts } from '@/platform/alerts'
import { useLanguage } from '../language/current-language'
import { useChosenSide } from '../navigation/sides'
import { usePermission } from './use-permission'

export function pathTo({ screen, id, as }: PushTarget, onlySells = false): string {
  if (screen === 'wallet') return '/wallet'
  if (screen === 'earnings') return '/seller/earnings'
  // Support's replies name the customer's side, which somebody who only sells has never seen.
  const selling = as === 'seller' || (screen === 'thread' && onlySells)
  return `${selling ? '/seller' : ''}/${screen === 'order' ? 'orders' : 'chats'}/${id}`
}

async function registerDevice(language: Language): Promise<boolean> {
  const token = await alerts.pushToken()
  if (token) await api(routes.registerPushToken, { body: { token, language } })
  return token !== null
}

/** Registers this device for the session's pushes, and opens whatever a tapped alert is about. */
export function usePushes(): void {
  const me = useMe()
  const language = useLanguage()
  const [permission, ask] = usePermission()
  const [asked, setAsked] = usePreference<boolean>('notifications-asked')

  // As a query it runs once for each start, sign-in and change of language, and after a failure again when the network is back.
  useQuery({
    queryKey: ['push-token', language],
    queryFn: () => registerDevice(language),
    enabled: permission === 'granted',
    staleTime: Infinity,
    gcTime: 0,
  })

  const open = useEffectEvent((target: PushTarget) =>
    router.push(pathTo(target, me.shopId !== null && !me.roles.includes('customer'))),
  )
  // The front door sends a seller on to their own side, which would replace a screen opened before it.
  const [chosenSide] = useChosenSide()
  const pathname = usePathname()
  const [started, setStarted] = useState(false)
  if (!started && (chosenSide === 'customer' || pathname !== '/')) setStarted(true)
  useEffect(() => (started ? alerts.onOpened((target) => open(target)) : undefined), [started])

  // A phone asks once, when there is first something to wait for: an order just placed, or a reply.
  useLiveEvents((event) => {
    const awaitsNews =
      (event.type === 'order_status' && event.status === 'placed') ||
      (event.type === 'message' && event.senderId === me.id)
    if (!awaitsNews || alerts.kind !== 'push' || permission !== 'unasked' || asked !== null) return
    setAsked(true)
    void ask()
  })
}
