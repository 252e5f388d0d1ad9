import { Children, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { styleEach } from './theme'
import { space } from './tokens'

type Props = ViewProps & {
  gap?: keyof typeof space
  align?: keyof typeof aligned
  grow?: boolean
}

export function Column({ gap = 'md', align, grow, style, ...props }: Props): ReactNode {
  return (
    <View style={[gaps[gap], align && aligned[align], grow && styles.grow, style]} {...props} />
  )
}

export function Inline({
  gap = 'sm',
  align = 'center',
  grow,
  wrap,
  between,
  style,
  ...props
}: Props & { wrap?: boolean; between?: boolean }): ReactNode {
  return (
    <View
      style={[
        styles.inline,
        gaps[gap],
        align && aligned[align],
        grow && styles.grow,
        wrap && styles.wrap,
        between && styles.between,
        style,
      ]}
      {...props}
    />
  )
}

/** Equal columns, with the cells of each row as tall as its tallest. */
export function Grid({ columns, children }: { columns: number; children: ReactNode }): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.cell, { width: `${100 / columns}%` }]}>{child}</View>,
      )}
    </View>
  )
}

const gaps = StyleSheet.create(styleEach(space, (gap) => ({ gap })))
const aligned = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
})

const styles = StyleSheet.create({
  inline: { flexDirection: 'row' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  between: { justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
})
