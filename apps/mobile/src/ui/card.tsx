import { Children, type ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { Column, Inline } from './layout'
import { Text } from './text'
import { makeStyles } from './theme'
import { radius, space } from './tokens'
import { Touch } from './touch'

type CardProps = {
  children: ReactNode
  /** Makes the whole card one button, so it must then hold no other. */
  onPress?: () => void
  label?: string
  /** With no padding, for pictures and rows that reach the edge. */
  flush?: boolean
  selected?: boolean
  style?: StyleProp<ViewStyle>
}

export function Card({ children, onPress, label, flush, selected, style }: CardProps): ReactNode {
  const styles = useStyles()
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    selected && styles.selected,
    style,
  ]
  if (!onPress) return <View style={look}>{children}</View>
  return (
    <Touch onPress={() => onPress()} aria-label={label} style={look}>
      {children}
    </Touch>
  )
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />
}

/** A card of rows with a line between each two. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles()
  return (
    <Card flush>
      <View style={styles.rows}>
        {Children.map(children, (child) => child && <View style={styles.ruled}>{child}</View>)}
      </View>
    </Card>
  )
}

export function Section({
  title,
  hint,
  action,
  children,
}: {
  title: string
  hint?: string
  action?: ReactNode
  children: ReactNode
}): ReactNode {
  return (
    <Column>
      <Inline between>
        <Column gap="none" grow>
          <Text size="title" heading={2}>
            {title}
          </Text>
          {hint ? (
            <Text size="label" color="muted">
              {hint}
            </Text>
          ) : null}
        </Column>
        {action}
      </Inline>
      {children}
    </Column>
  )
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  selected: { borderColor: colors.accent },
  divider: { height: 1, backgroundColor: colors.hairline },
  // The first row's line is tucked under the card's own.
  rows: { marginTop: -1 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
}))
