import type { ReactNode } from 'react'
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native'
import { useColors } from './theme'
import { type Colors, textSizes } from './tokens'

type Props = TextProps & {
  size?: keyof typeof textSizes
  color?: keyof Colors
  strong?: boolean
  center?: boolean
  /** Takes the room that is left in a line. */
  grow?: boolean
  heading?: 1 | 2 | 3
}

export function Text({
  size = 'body',
  color = 'ink',
  strong,
  center,
  grow,
  heading,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors()
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        styles.base,
        textSizes[size],
        { color: colors[color] },
        strong && styles.strong,
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  strong: { fontWeight: '600' },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
})
