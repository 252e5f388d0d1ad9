import { usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { SignInScreen } from '../accounts/sign-in-screen'
import { shopIdIn } from '../shops/shop-link'
import { VisitorScreen } from './entrances'

/**
 * A shop's page is the one thing that can be seen without an account.
 * Sign-in is not loaded on demand, since signing out must work with no network.
 */
export function SignedOut(): ReactNode {
  const shopId = shopIdIn(usePathname())
  return shopId ? <VisitorScreen key={shopId} shopId={shopId} /> : <SignInScreen />
}
