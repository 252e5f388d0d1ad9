import type { Order } from '@printmarket/contract'
import { formatPhone } from '@printmarket/domain'
import MapPinIcon from 'lucide-react-native/icons/map-pin'
import TruckIcon from 'lucide-react-native/icons/truck'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Rows, Section } from '@/ui/card'
import { Row } from '@/ui/row'
import { Text } from '@/ui/text'

/** Where the order goes and how. `tracking` replaces the row that only shows the reference. */
export function Delivery({ order, tracking }: { order: Order; tracking?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const { address, customerName, customerPhone, trackingRef } = order
  const lines = [
    address.line ? t('orders.delivery.address', { replace: address }) : t('orders.delivery.erased'),
    formatPhone(customerPhone),
  ]
  return (
    <Section title={t(`orders.delivery.by.${order.deliveryMethod}`)}>
      <Rows>
        <Row icon={MapPinIcon} title={customerName || t('orders.formerCustomer')}>
          <Text size="label" color="muted" selectable>
            {lines.join('\n').trim()}
          </Text>
        </Row>
        {tracking ||
          (trackingRef ? (
            <Row icon={TruckIcon} title={t('orders.tracking.label')}>
              <Text size="label" selectable>
                {trackingRef}
              </Text>
            </Row>
          ) : null)}
      </Rows>
    </Section>
  )
}
