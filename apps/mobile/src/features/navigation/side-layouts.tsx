import type { Role } from '@printmarket/contract'
import { Redirect, Stack, usePathname } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { type ReactNode, useEffect, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useMe } from '@/data/use-me'
import { tabScenes } from '@/platform/tab-scenes'
import { whenTimeToWarmUp } from '@/platform/warm-up'
import { useColors, useIsWide } from '@/ui/theme'
import { routeNameOf, tabsOf } from './sides'
import { type Navigator, TabLinks } from './tab-links'

const options = { headerShown: false }

function TabBar({ side, navigator }: { side: Role; navigator: Navigator }): ReactNode {
  const colors = useColors()
  const { bottom } = useSafeAreaInsets()
  if (useIsWide()) return null
  return (
    <View
      style={{
        paddingBottom: bottom,
        borderTopWidth: 1,
        borderTopColor: colors.hairline,
        backgroundColor: colors.card,
      }}
    >
      <TabLinks side={side} navigator={navigator} />
    </View>
  )
}

function SideTabs({ side }: { side: Role }): ReactNode {
  // Orders is the tab most often wanted next, so it is drawn out of sight beforehand.
  const [warm, setWarm] = useState(false)
  useEffect(() => whenTimeToWarmUp(() => setWarm(true)), [])
  return (
    <Tabs
      {...tabScenes}
      backBehavior="history"
      screenOptions={options}
      tabBar={(navigator) => <TabBar side={side} navigator={navigator} />}
    >
      {tabsOf[side].map((tab) => (
        <Tabs.Screen
          key={tab.name}
          name={routeNameOf(tab)}
          options={{ lazy: !(warm && tab.name === 'orders') }}
        />
      ))}
    </Tabs>
  )
}

export const CustomerTabs = (): ReactNode => <SideTabs side="customer" />
export const SellerTabs = (): ReactNode => <SideTabs side="seller" />
export const SupportTabs = (): ReactNode => <SideTabs side="support" />

/** Until a seller has a shop, setting one up is all that their side holds. */
export function SellerStack(): ReactNode {
  const me = useMe()
  const pathname = usePathname()
  if (!me.roles.includes('seller')) return <Redirect href="/account" />
  const mustOnboard =
    !me.shopId && pathname.startsWith('/seller') && pathname !== '/seller/onboarding'
  return mustOnboard ? <Redirect href="/seller/onboarding" /> : <Stack screenOptions={options} />
}

export function SupportStack(): ReactNode {
  return useMe().roles.includes('support') ? (
    <Stack screenOptions={options} />
  ) : (
    <Redirect href="/account" />
  )
}
