import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Count } from './count'
import { Icon, type IconType } from './icon'
import { type Colors, MIN_TARGET, radius } from './tokens'
import { Touch } from './touch'

type Props = {
  label: string
  icon: IconType
  onPress: () => void
  color?: keyof Colors
  count?: number
  disabled?: boolean
}

export function IconButton({ label, icon, onPress, color, count, disabled }: Props): ReactNode {
  return (
    <Touch aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.button}>
      <View>
        <Icon icon={icon} size={22} color={disabled ? 'hairline' : color} />
        <Count value={count} />
      </View>
    </Touch>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
})
