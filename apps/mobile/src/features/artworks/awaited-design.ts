import type { Artwork } from '@printmarket/contract'
import { type Href, router, useLocalSearchParams, usePathname } from 'expo-router'
import { useEffect } from 'react'

type Wish = { suits: (artwork: Artwork) => boolean; take: (artwork: Artwork) => void }

/** The form that sent its customer off to make a design, and is still open underneath. */
let awaiting: (Wish & { href: Href }) | undefined

function setAwaiting(wish: typeof awaiting): void {
  awaiting = wish
}

/** Gives a function to call on leaving for the Design tab, so that what is ordered there comes back here. */
export function useAwaitDesign(): (wish: Wish) => void {
  const href = { pathname: usePathname(), params: useLocalSearchParams() }
  useEffect(() => () => setAwaiting(undefined), [])
  return (wish) => setAwaiting({ ...wish, href })
}

/** Where the waiting form is, if there is one. */
export function waitingForm(): Href | undefined {
  return awaiting?.href
}

/** Takes a design back to the form that is waiting for one like it. Says whether there was such a form. */
export function handBack(artwork: Artwork): boolean {
  if (!awaiting?.suits(artwork)) return false
  const { take, href } = awaiting
  take(artwork)
  router.dismissTo(href)
  return true
}
