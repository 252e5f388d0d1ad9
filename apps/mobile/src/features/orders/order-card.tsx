import type { OrderSummary } from '@printmarket/contract'
import { awaitsOnlinePayment, formatRupees, isActive } from '@printmarket/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge } from '@/ui/badge'
import { CallButton } from '@/ui/call-button'
import { Card } from '@/ui/card'
import { formatMoment } from '@/ui/dates'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { space } from '@/ui/tokens'
import { Touch } from '@/ui/touch'
import { DueDate } from './due-date'
import { jobOf } from './item-facts'
import { ItemCover } from './item-picture'
import { NextStep } from './next-step'
import {
  lacksArtwork,
  nextStepOf,
  ordersPaths,
  paymentStateOf,
  type Side,
  voiceFor,
} from './standing'
import { PaymentBadge, StatusBadge } from './status-badge'
import { TimeLeft } from './time-left'
import { useOtherParty } from './use-other-party'

const PICTURE = 64

type Props = {
  order: OrderSummary
  as: Side
  selected?: boolean
  /** Instead of going to the order's own screen. */
  onPress?: () => void
}

export function OrderCard({ order, as, selected, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const otherParty = useOtherParty(order, as)
  const [first] = order.items
  const isInQueue = as === 'seller' && isActive(order.status)
  const unpaid = awaitsOnlinePayment(order)
  const tellsOfMoney = as === 'seller' || paymentStateOf(order) === 'refundDue'
  return (
    <Card flush selected={selected}>
      <Touch
        aria-current={selected}
        onPress={() => (onPress ? onPress() : router.push(`${ordersPaths[as]}/${order.id}`))}
        style={styles.summary}
      >
        <Inline align="flex-start" gap="md">
          {first && <ItemCover item={first} size={PICTURE} />}
          <Column gap="none" grow>
            <Text strong numberOfLines={2}>
              {otherParty}
            </Text>
            <Inline align="flex-start">
              <Text size="label" grow numberOfLines={2}>
                {jobOf(t, order.items)}
              </Text>
              <Text size="label" strong>
                {formatRupees(order.total)}
              </Text>
            </Inline>
            <Text size="caption" color="muted">
              {t('orders.placed', {
                number: order.number,
                at: isInQueue
                  ? t(`orders.delivery.short.${order.deliveryMethod}`)
                  : formatMoment(order.createdAt),
              })}
            </Text>
            <DueDate order={order} as={as} />
          </Column>
        </Inline>
        <Inline wrap gap="xs">
          <StatusBadge order={order} as={as} />
          {order.proofWaitsOn && (
            <Badge tone="amber" label={t(`proofs.waitsOn.${order.proofWaitsOn}`, voiceFor(as))} />
          )}
          {isInQueue && lacksArtwork(order) && <Badge label={t('orders.job.noArtwork')} />}
          {tellsOfMoney && <PaymentBadge order={order} as={as} />}
          {order.expiresAt && (unpaid || as === 'seller') && (
            <TimeLeft lastDayOnly until={order.expiresAt} to={unpaid ? 'toPay' : 'toAnswer'} />
          )}
        </Inline>
      </Touch>
      {(isInQueue || (as === 'seller' && nextStepOf(order))) && (
        <Inline align={order.proofWaitsOn ? 'center' : 'flex-end'} style={styles.step}>
          <Column grow>
            {/* A list reuses its cards, and one order's request must not show on another. */}
            <NextStep key={order.id} order={order} small />
            {order.proofWaitsOn && (
              <Text size="label" color="muted">
                {t(`proofs.holds.${order.proofWaitsOn}`)}
              </Text>
            )}
          </Column>
          {order.customerPhone ? (
            <CallButton name={otherParty} phone={order.customerPhone} />
          ) : null}
        </Inline>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  summary: { padding: space.md, gap: space.sm },
  step: { paddingHorizontal: space.md, paddingBottom: space.md },
})
