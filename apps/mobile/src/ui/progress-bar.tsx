import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { Column, Inline } from './layout'
import { Text } from './text'
import { makeStyles, useColors } from './theme'
import { radius } from './tokens'

/** Only a picture of a share: the words beside it must say the same. */
export function Meter({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.track}>
      <View style={[styles.done, { width: `${fraction * 100}%` }]} />
    </View>
  )
}

/** What is under way and, where that is known, how much of it is done. */
export function ProgressBar({ label, fraction }: { label: string; fraction?: number }): ReactNode {
  const colors = useColors()
  const percent = fraction === undefined ? undefined : Math.round(fraction * 100)
  return (
    <Column gap="sm" role="progressbar" aria-label={label} aria-valuenow={percent}>
      <Inline>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text size="label" numberOfLines={1}>
          {label}
        </Text>
      </Inline>
      {fraction !== undefined && <Meter fraction={fraction} />}
    </Column>
  )
}

const useStyles = makeStyles((colors) => ({
  track: { borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.hairline },
  done: { height: 6, backgroundColor: colors.accent },
}))
