import type { Order } from '@printmarket/contract'
import { directionsLink, formatPhone } from '@printmarket/domain'
import MapPinIcon from 'lucide-react-native/icons/map-pin'
import NavigationIcon from 'lucide-react-native/icons/navigation'
import StoreIcon from 'lucide-react-native/icons/store'
import TruckIcon from 'lucide-react-native/icons/truck'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Rows, Section } from '@/ui/card'
import { openLink } from '@/ui/open-link'
import { Row } from '@/ui/row'
import { Text } from '@/ui/text'

function Collection({
  shopName,
  place,
}: {
  shopName: string
  place: NonNullable<Order['collectFrom']>
}): ReactNode {
  const { t } = useTranslation()
  if (!shopName) return null
  return (
    <Section title={t('orders.delivery.by.collect')}>
      <Rows>
        <Row
          icon={StoreIcon}
          title={shopName}
          detail={[place.address, place.locality, place.city].filter(Boolean).join(', ')}
        />
        <Row
          icon={NavigationIcon}
          role="link"
          title={t('orders.delivery.directions')}
          onPress={() => openLink(directionsLink(place))}
        />
      </Rows>
    </Section>
  )
}

/** Where the order goes and how. `tracking` replaces the row that only shows the reference. */
export function Delivery({ order, tracking }: { order: Order; tracking?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const { address, customerName, customerPhone, trackingRef } = order
  if (order.collectFrom)
    return (
      order.viewer !== 'seller' && (
        <Collection shopName={order.shopName} place={order.collectFrom} />
      )
    )
  const lines = [
    address?.line
      ? t('orders.delivery.address', { replace: address })
      : t('orders.delivery.erased'),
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
