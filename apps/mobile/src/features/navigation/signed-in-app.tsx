import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useMe } from '@/data/use-me'
import { Later } from '@/ui/later'
import { Column, Inline } from '@/ui/layout'
import { makeStyles, useIsWide } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { LiveStatus } from '../notifications/live-status'
import { ReadAhead } from '../offline/read-ahead'
import { Brand, DemoBadge } from './brand'
import { useChosenSide, useSide } from './sides'
import { TabLinks } from './tab-links'

/** The screens, beside a rail that stays put on a wide display. */
export function SignedInApp(): ReactNode {
  const styles = useStyles()
  const side = useSide()
  const [chosenSide] = useChosenSide()
  const wide = useIsWide()
  const { shopId } = useMe()
  const hasTabs = side !== 'seller' || Boolean(shopId)
  if (!chosenSide) return null
  return (
    <View style={styles.app}>
      {wide && (
        <Column role="navigation" gap="xl" style={styles.rail}>
          <View style={styles.inset}>
            <Brand />
          </View>
          <Column grow>{hasTabs && <TabLinks side={side} rail />}</Column>
          <Inline style={styles.inset}>
            <DemoBadge />
          </Inline>
        </Column>
      )}
      <View role="main" style={styles.main}>
        <LiveStatus />
        <Later>{side !== 'support' && <ReadAhead side={side} />}</Later>
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  app: { flex: 1, flexDirection: 'row' },
  rail: {
    width: 216,
    padding: space.md,
    paddingVertical: space.xl,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
    backgroundColor: colors.card,
  },
  inset: { paddingHorizontal: space.sm },
  main: { flex: 1 },
}))
