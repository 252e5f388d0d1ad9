import { usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { shopIdIn } from '../shops/shop-link'
import { SignInScreen, VisitorScreen } from './entrances'

/** A shop's page is the one thing that can be seen without an account. */
export function SignedOut(): ReactNode {
  const shopId = shopIdIn(usePathname())
  return shopId ? <VisitorScreen key={shopId} shopId={shopId} /> : <SignInScreen />
}
