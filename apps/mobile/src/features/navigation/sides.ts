import type { Role, User } from '@printmarket/contract'
import { usePathname } from 'expo-router'
import CircleUserRoundIcon from 'lucide-react-native/icons/circle-user-round'
import HouseIcon from 'lucide-react-native/icons/house'
import InboxIcon from 'lucide-react-native/icons/inbox'
import LayoutDashboardIcon from 'lucide-react-native/icons/layout-dashboard'
import MessageSquareIcon from 'lucide-react-native/icons/message-square'
import PackageIcon from 'lucide-react-native/icons/package'
import PenToolIcon from 'lucide-react-native/icons/pen-tool'
import TagsIcon from 'lucide-react-native/icons/tags'
import { useMe } from '@/data/use-me'
import { usePreference } from '@/data/use-preference'
import type { IconType } from '@/ui/icon'
import type { navigation } from './words'

export type Tab = { name: keyof typeof navigation.tabs; path: string; icon: IconType }

/** The app has a side for each role. Its first tab is its home. */
export const tabsOf: Record<Role, [Tab, ...Tab[]]> = {
  customer: [
    { name: 'home', path: '/', icon: HouseIcon },
    { name: 'design', path: '/design', icon: PenToolIcon },
    { name: 'orders', path: '/orders', icon: PackageIcon },
    { name: 'chats', path: '/chats', icon: MessageSquareIcon },
    { name: 'account', path: '/account', icon: CircleUserRoundIcon },
  ],
  seller: [
    { name: 'dashboard', path: '/seller', icon: LayoutDashboardIcon },
    { name: 'orders', path: '/seller/orders', icon: PackageIcon },
    { name: 'listings', path: '/seller/listings', icon: TagsIcon },
    { name: 'chats', path: '/seller/chats', icon: MessageSquareIcon },
    { name: 'account', path: '/seller/account', icon: CircleUserRoundIcon },
  ],
  support: [
    { name: 'inbox', path: '/support', icon: InboxIcon },
    { name: 'account', path: '/support/account', icon: CircleUserRoundIcon },
  ],
}

/** The name of a tab's file. */
export function routeNameOf({ name, path }: Tab): string {
  return path.endsWith(`/${name}`) ? name : 'index'
}

/** Screens that belong to the account, and so to whichever side led to them. */
const SHARED = /^\/(account\/|wallet|payments\/|subscription)/

export function isUnder(pathname: string, path: string): boolean {
  return pathname === path || pathname.startsWith(`${path}/`)
}

function firstSide({ roles }: User): Role {
  return roles.includes('support') ? 'support' : (roles[0] ?? 'customer')
}

/** The side that this person last chose on this device, which is where the app opens. */
export function useChosenSide(): [Role | undefined, (side: Role) => void] {
  const me = useMe()
  const [chosen, choose] = usePreference<Role>('side')
  if (chosen === undefined) return [undefined, choose]
  return [chosen && me.roles.includes(chosen) ? chosen : firstSide(me), choose]
}

/** The side that the present screen is on. */
export function useSide(): Role {
  const pathname = usePathname()
  const [chosen = 'customer'] = useChosenSide()
  if (SHARED.test(pathname)) return chosen
  return (
    (['seller', 'support'] as const).find((side) => isUnder(pathname, `/${side}`)) ?? 'customer'
  )
}

/** The Account tab of the present side, for shared screens to go back to. */
export function useAccountPath(): string {
  return tabsOf[useSide()].at(-1)?.path ?? '/'
}
