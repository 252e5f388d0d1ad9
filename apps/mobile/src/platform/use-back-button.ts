import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Hears Android's Back before the router does, while `active`. `take` says whether it has dealt with it. */
export function useBackButton(active: boolean, take: () => boolean): void {
  const hear = useEffectEvent(take)
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined
    const listening = BackHandler.addEventListener('hardwareBackPress', () => hear())
    return () => listening.remove()
  }, [active])
}
