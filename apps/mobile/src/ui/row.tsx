import ChevronRightIcon from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconType } from './icon'
import { Column, Inline } from './layout'
import { Text } from './text'
import { space } from './tokens'
import { Touch, type TouchProps } from './touch'

export type RowProps = {
  title: string
  detail?: string
  icon?: IconType
  leading?: ReactNode
  /** A row that can be pressed has a chevron here unless it is given something else. */
  trailing?: ReactNode
  onPress?: () => void
  danger?: boolean
  /** Goes under the title and detail. */
  children?: ReactNode
} & Pick<TouchProps, 'role' | 'aria-checked' | 'disabled'>

export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  onPress,
  danger,
  children,
  ...state
}: RowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon icon={icon} color={danger ? 'red' : 'muted'} /> : leading}
      <Column gap="none" grow>
        <Text color={danger ? 'red' : state.disabled ? 'muted' : 'ink'} style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text size="label" color="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRightIcon} color="muted" />
      ) : (
        trailing
      )}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touch onPress={() => onPress()} style={styles.row} {...state}>
      {content}
    </Touch>
  )
}

/** A name on the left and its value on the right, as on a bill. */
export function Fact({
  name,
  value,
  strong,
}: {
  name: string
  value: string
  strong?: boolean
}): ReactNode {
  return (
    <Inline between align="flex-start" gap="lg">
      <Text size={strong ? 'body' : 'label'} strong={strong} color={strong ? 'ink' : 'muted'}>
        {name}
      </Text>
      <Text size={strong ? 'body' : 'label'} strong={strong} style={styles.value}>
        {value}
      </Text>
    </Inline>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  title: { fontWeight: '500' },
  value: { textAlign: 'right', flexShrink: 0, maxWidth: '65%' },
})
