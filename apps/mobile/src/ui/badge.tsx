import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, type IconType } from './icon'
import { Inline } from './layout'
import { Text } from './text'
import { useColors } from './theme'
import { radius, space, type Tone, toneColors } from './tokens'

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string
  tone?: Tone
  icon?: IconType
}): ReactNode {
  const { ink, wash } = toneColors(tone)
  const colors = useColors()
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor: colors[wash] }]}>
      {icon && <Icon icon={icon} size={12} color={ink} />}
      <Text size="caption" strong color={ink}>
        {label}
      </Text>
    </Inline>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.round },
})
