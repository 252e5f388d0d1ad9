import type { Order } from '@printmarket/contract'
import { awaitsOfflinePayment, formatRupees } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Divider, Section } from '@/ui/card'
import { Fact } from '@/ui/row'
import { Text } from '@/ui/text'
import { voiceFor } from './standing'
import { PaymentBadge } from './status-badge'

/** What the order costs and where its money stands. The children are what can be done about it. */
export function Bill({ order, children }: { order: Order; children?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const voice = voiceFor(order.viewer)
  const fees = {
    courier: formatRupees(order.deliveryFee),
    transport: t('orders.delivery.agreed', voice),
    collect: t('orders.delivery.free'),
  }
  return (
    <Section
      title={t('orders.bill.title')}
      action={<PaymentBadge order={order} as={order.viewer} />}
    >
      <Card>
        <Fact name={t('orders.bill.items')} value={formatRupees(order.subtotal)} />
        <Fact
          name={t(`orders.delivery.${order.deliveryMethod}`)}
          value={fees[order.deliveryMethod]}
        />
        <Divider />
        <Fact strong name={t('orders.bill.total')} value={formatRupees(order.total)} />
        {awaitsOfflinePayment(order) && (
          <Text size="label" color="muted">
            {t('orders.bill.due', voice)}
          </Text>
        )}
        {children}
      </Card>
    </Section>
  )
}
