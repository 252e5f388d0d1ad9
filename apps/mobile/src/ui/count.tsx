import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from './text'
import { makeStyles } from './theme'
import { radius, space } from './tokens'

/** A number on the corner of an icon. Its owner's label says it aloud. */
export function Count({ value }: { value?: number }): ReactNode {
  const styles = useStyles()
  if (!value) return null
  return (
    <View aria-hidden style={styles.count}>
      <Text size="caption" color="onAccent" strong numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {Math.min(value, 99)}
      </Text>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  count: {
    position: 'absolute',
    top: -7,
    left: 13,
    minWidth: 18,
    height: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}))
