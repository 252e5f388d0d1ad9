import { term, type Thread } from '@printmarket/contract'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '@/ui/card'
import { Column } from '@/ui/layout'
import { Text } from '@/ui/text'
import { MIN_TARGET, space } from '@/ui/tokens'
import { Touch } from '@/ui/touch'
import { ItemCover } from '../orders/item-picture'
import { ordersPaths } from '../orders/standing'
import { StatusBadge } from '../orders/status-badge'
import type { ChatSide } from './use-open-thread'

type Props = { order: NonNullable<Thread['order']>; side: ChatSide }

export function OrderLink({ order, side }: Props): ReactNode {
  const { t } = useTranslation()
  const { id, number, items, total } = order
  const [first] = items
  return (
    <Card style={styles.card}>
      <Touch
        role="link"
        style={styles.link}
        onPress={() => router.push(`${ordersPaths[side]}/${id}`)}
      >
        {first && (
          <ItemCover item={items.find((item) => item.artwork) ?? first} size={MIN_TARGET} />
        )}
        <Column gap="none" grow>
          <Text size="label" strong numberOfLines={1}>
            {t('chat.order', { number })}
          </Text>
          <Text size="caption" color="muted" numberOfLines={1}>
            {t('chat.items', {
              count: items.length,
              name: first && term(first.productName),
              total,
            })}
          </Text>
        </Column>
        <StatusBadge order={order} as={side} />
      </Touch>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingRight: space.md },
  link: {
    flex: 1,
    minHeight: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
})
