import { router } from 'expo-router'
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from '@/ui/icon'
import { Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { MIN_TARGET } from '@/ui/tokens'
import { Touch } from '@/ui/touch'

/** A shop's name, which opens its page with its hours and reviews. */
export function ShopLink({
  id,
  name,
  detail,
}: {
  id: string
  name: string
  detail: string
}): ReactNode {
  return (
    <Touch role="link" onPress={() => router.push(`/shops/${id}`)} style={styles.link}>
      <Inline gap="none">
        <Text size="label" strong numberOfLines={1}>
          {name}
        </Text>
        <Icon icon={ChevronRightIcon} size={16} color="muted" />
      </Inline>
      <Text size="label" color="muted">
        {detail}
      </Text>
    </Touch>
  )
}

const styles = StyleSheet.create({ link: { minHeight: MIN_TARGET, justifyContent: 'center' } })
