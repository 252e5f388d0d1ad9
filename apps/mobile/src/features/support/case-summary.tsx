import type { Order } from '@printmarket/contract'
import { formatRupees, type Paise } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge } from '@/ui/badge'
import { Card } from '@/ui/card'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { MIN_TARGET, space } from '@/ui/tokens'
import { DueDate } from '../orders/due-date'
import { jobOf } from '../orders/item-facts'
import { ItemCover } from '../orders/item-picture'
import { PaymentBadge, StatusBadge } from '../orders/status-badge'

type Props = { order: Order; credited: Paise; onPress: () => void }

/** What an agent needs in sight while writing: the job, where it stands, and where its money is. */
export function CaseSummary({ order, credited, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const [first] = order.items
  return (
    <Card onPress={onPress} style={styles.card}>
      <Inline gap="md">
        {first && <ItemCover item={first} size={MIN_TARGET} />}
        <Column gap="none" grow>
          <Text size="label" strong numberOfLines={2}>
            {jobOf(t, order.items)}
          </Text>
          <DueDate order={order} as="seller" />
        </Column>
        <Text size="label" strong>
          {formatRupees(order.total)}
        </Text>
      </Inline>
      <Inline wrap>
        <StatusBadge order={order} as="support" />
        <PaymentBadge order={order} as="support" />
        {credited > 0 && (
          <Badge tone="green" label={t('support.credit.done', { amount: credited })} />
        )}
      </Inline>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { padding: space.md, gap: space.sm } })
