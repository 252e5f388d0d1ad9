import type { ReactNode } from 'react'
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

export type TouchProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

const TOGGLES = new Set<unknown>(['radio', 'checkbox', 'switch'])

/** Whatever can be tapped: it has a role, and shows that it was pressed. */
export function Touch({ style, role = 'button', ...props }: TouchProps): ReactNode {
  // In a browser only a button answers the space bar unaided.
  const keys = Platform.OS === 'web' &&
    TOGGLES.has(role) && {
      onKeyDown(event: Parameters<NonNullable<TouchProps['onPress']>>[0] & { key?: string }) {
        if (event.key !== ' ' || props.disabled) return
        event.preventDefault()
        props.onPress?.(event)
      },
    }
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...(keys as object)}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } })
