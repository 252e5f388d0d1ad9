import { formatCount } from '@printmarket/domain'
import { router } from 'expo-router'
import InboxIcon from 'lucide-react-native/icons/inbox'
import MessageSquareIcon from 'lucide-react-native/icons/message-square'
import PackageCheckIcon from 'lucide-react-native/icons/package-check'
import PrinterIcon from 'lucide-react-native/icons/printer'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '@/ui/card'
import { Icon } from '@/ui/icon'
import { Grid, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { useIsWide } from '@/ui/theme'
import { space } from '@/ui/tokens'

const tiles = [
  { name: 'new', icon: InboxIcon, color: 'amber', path: '/seller/orders?stage=new' },
  { name: 'inProgress', icon: PrinterIcon, color: 'cyan', path: '/seller/orders?stage=inProgress' },
  { name: 'ready', icon: PackageCheckIcon, color: 'green', path: '/seller/orders?stage=ready' },
  { name: 'unread', icon: MessageSquareIcon, color: 'amber', path: '/seller/chats' },
] as const

type Counts = Record<(typeof tiles)[number]['name'], number>

export function CountTiles({ counts }: { counts: Counts }): ReactNode {
  const { t } = useTranslation()
  return (
    <Grid columns={useIsWide() ? 4 : 2}>
      {tiles.map(({ name, icon, color, path }) => {
        const count = counts[name]
        return (
          <Card key={name} onPress={() => router.navigate(path)} style={styles.tile}>
            <Inline between>
              <Text size="display" color={count > 0 ? 'ink' : 'muted'}>
                {formatCount(count)}
              </Text>
              <Icon icon={icon} size={22} color={count > 0 ? color : 'muted'} />
            </Inline>
            <Text size="label" color="muted">
              {t(`shops.dashboard.counts.${name}`)}
            </Text>
          </Card>
        )
      })}
    </Grid>
  )
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: 0, paddingVertical: space.md } })
