import type { Role } from '@printmarket/contract'
import { router, usePathname } from 'expo-router'
import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Count } from '@/ui/count'
import { Icon } from '@/ui/icon'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { MIN_TARGET, radius, space } from '@/ui/tokens'
import { Touch } from '@/ui/touch'
import { useUnread } from '../chat/use-unread'
import { isUnder, routeNameOf, type Tab, tabsOf } from './sides'

export type Navigator = Pick<BottomTabBarProps, 'state' | 'navigateToTab'>

function open(tab: Tab, navigator?: Navigator): void {
  if (router.canDismiss()) return router.dismissTo(tab.path)
  // By its key is quicker, since the router works out all its patterns again for each address.
  // Only the address clears a tab's parameters, though.
  const route = navigator?.state.routes.find((each) => each.name === routeNameOf(tab))
  if (navigator && route && Object.keys(route.params ?? {}).length === 0)
    navigator.navigateToTab(route.key)
  else router.navigate(tab.path)
}

type Props = { side: Role; rail?: boolean; navigator?: Navigator }
type LinkProps = { tab: Tab; selected: boolean; count: number } & Omit<Props, 'side'>

function TabLink({ tab, selected, count, rail, navigator }: LinkProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const label = t(`navigation.tabs.${tab.name}`)
  const color = selected ? 'accent' : 'muted'
  return (
    <Touch
      role="tab"
      aria-selected={selected}
      aria-label={count ? t('navigation.unread', { label, count }) : label}
      onPress={() => open(tab, navigator)}
      style={rail ? [styles.railTab, selected && styles.selected] : styles.barTab}
    >
      {/* First in reading order, so that the tab reads "Chats 1" as its label does. */}
      <Text size={rail ? 'body' : 'caption'} strong color={color} numberOfLines={1}>
        {label}
      </Text>
      <View>
        <Icon icon={tab.icon} size={22} color={color} />
        <Count value={count} />
      </View>
    </Touch>
  )
}

/** A side's tabs, as a phone's bottom bar or a wide screen's rail lays them out. */
export function TabLinks({ side, rail, navigator }: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const pathname = usePathname()
  const unread = useUnread(side)
  const tabs = tabsOf[side]
  const here = tabs.filter((tab) => isUnder(pathname, tab.path)).at(-1)
  return (
    <View role="tablist" aria-label={t('navigation.main')} style={rail ? styles.rail : styles.bar}>
      {tabs.map((tab) => (
        <TabLink
          key={tab.path}
          tab={tab}
          selected={tab === here}
          count={tab.name === 'chats' ? unread : 0}
          rail={rail}
          navigator={navigator}
        />
      ))}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row' },
  barTab: {
    flex: 1,
    flexDirection: 'column-reverse',
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  rail: { gap: space.xs },
  railTab: {
    minHeight: MIN_TARGET,
    flexDirection: 'row-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.accentWash },
}))
