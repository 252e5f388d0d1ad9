import { router } from 'expo-router'
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down'
import MapPinIcon from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '@/ui/icon'
import { Text } from '@/ui/text'
import { MIN_TARGET } from '@/ui/tokens'
import { Touch } from '@/ui/touch'
import { useLocation } from './use-location'

/** Says where shops are being looked for, and leads to changing it. */
export function LocationLine(): ReactNode {
  const { t } = useTranslation()
  const { label, point } = useLocation()
  return (
    <Touch
      onPress={() => router.push('/location')}
      aria-label={point ? `${t('location.near')} ${label}` : label}
      style={styles.line}
    >
      <Icon icon={MapPinIcon} color="accent" size={18} />
      <Text size="label" strong numberOfLines={1}>
        {label}
      </Text>
      <Icon icon={ChevronDownIcon} color="muted" size={18} />
    </Touch>
  )
}

const styles = StyleSheet.create({
  line: { minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
})
