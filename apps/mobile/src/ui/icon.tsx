import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useColors } from './theme'
import type { Colors } from './tokens'

/** Import each from `lucide-react-native/icons/NAME`: the package's root holds all 1,700. */
export type IconType = LucideIcon

export function Icon({
  icon: Drawing,
  size = 20,
  color = 'ink',
  filled,
}: {
  icon: IconType
  size?: number
  color?: keyof Colors
  filled?: boolean
}): ReactNode {
  const ink = useColors()[color]
  return (
    <View aria-hidden>
      <Drawing size={size} color={ink} fill={filled ? ink : 'none'} strokeWidth={1.75} />
    </View>
  )
}
