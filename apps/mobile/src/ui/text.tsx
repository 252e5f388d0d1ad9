import type { ReactNode } from 'react'
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native'
import { makeStyles, styleEach } from './theme'
import { type Colors, devanagariSizes, textSizes } from './tokens'

type Props = TextProps & {
  size?: keyof typeof textSizes
  color?: keyof Colors
  strong?: boolean
  center?: boolean
  /** Takes the room that is left in a line. */
  grow?: boolean
  heading?: 1 | 2 | 3
}

const DEVANAGARI = /[\u0900-\u097F]/

/** The words decide, and not the app's language, since a shop's name can be in either script. */
function hasDevanagari(words: ReactNode): boolean {
  return typeof words === 'string'
    ? DEVANAGARI.test(words)
    : Array.isArray(words) && words.some(hasDevanagari)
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
  const inks = useInks()
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        styles.base,
        (hasDevanagari(props.children) ? tallSizes : sizes)[size],
        inks[color],
        strong && styles.strong,
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  )
}

const sizes = StyleSheet.create(textSizes)
const tallSizes = StyleSheet.create(devanagariSizes)
const useInks = makeStyles((colors) => styleEach(colors, (color) => ({ color })))

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  strong: { fontWeight: '600' },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
})
