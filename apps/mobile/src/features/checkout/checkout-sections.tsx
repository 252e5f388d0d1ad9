import { type Address, type CartGroup, routes, term } from '@printmarket/contract'
import { type DeliveryMethod, formatRupees, type PaymentMethod } from '@printmarket/domain'
import PlusIcon from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useConfig } from '@/data/use-me'
import { Button } from '@/ui/button'
import { Card, Divider, Section } from '@/ui/card'
import { ChoiceList } from '@/ui/choice-list'
import { Column } from '@/ui/layout'
import { Fact } from '@/ui/row'
import { Text } from '@/ui/text'
import { useDistanceTo } from '../catalogue/shop-facts'
import { type Plan, type Shipment, shopOutOfReach, shopWithoutOffline } from './checkout-plan'
import { sayFee } from './delivery-fee'

type Chosen<Value> = { value: Value | undefined; onChange: (value: Value) => void }

export function AddressSection({
  groups,
  addresses,
  onAdd,
  ...chosen
}: { groups: CartGroup[]; addresses: Address[]; onAdd: () => void } & Chosen<string>): ReactNode {
  const { t } = useTranslation()
  const choices = addresses.map((address) => {
    const tooFar = shopOutOfReach(groups, address)
    return {
      value: address.id,
      title: address.label,
      detail: t('accounts.addresses.full', { replace: address }),
      disabled: tooFar !== undefined,
      children: tooFar && (
        <Text size="caption" color="amber">
          {t('checkout.outOfRange', { replace: tooFar })}
        </Text>
      ),
    }
  })
  return (
    <Section title={t('checkout.address')}>
      <ChoiceList label={t('checkout.address')} choices={choices} {...chosen} />
      <Button
        small
        kind={chosen.value ? 'quiet' : 'secondary'}
        icon={PlusIcon}
        label={t('accounts.addresses.add')}
        onPress={onAdd}
      />
    </Section>
  )
}

export function DeliverySection({
  shipment: { group, method },
  named,
  onChange,
}: {
  shipment: Shipment
  named: boolean
  onChange: (method: DeliveryMethod) => void
}): ReactNode {
  const { t } = useTranslation()
  const title = named ? t('checkout.deliveryFrom', { replace: group.shop }) : t('checkout.delivery')
  const distance = useDistanceTo(group.shop)
  const choices = group.deliveries.map((delivery) => ({
    value: delivery.method,
    title: t(`checkout.${delivery.method}`),
    detail: t(`checkout.${delivery.method}Detail`, {
      kg: Math.ceil(group.weightG / 100) / 10,
      distance,
      context: distance ? 'away' : undefined,
    }),
    trailing: delivery.method === 'transport' ? null : <Text strong>{sayFee(t, delivery)}</Text>,
  }))
  return (
    <Section title={title}>
      <ChoiceList label={title} choices={choices} value={method} onChange={onChange} />
    </Section>
  )
}

export function PaymentSection({
  groups,
  ...chosen
}: { groups: CartGroup[] } & Chosen<PaymentMethod>): ReactNode {
  const { t } = useTranslation()
  const config = useConfig()
  const balance = useApi(routes.getWallet, { query: { limit: 1 } }).data?.balance
  const strictShop = shopWithoutOffline(groups)
  const onlineOff = config?.onlinePayments === false
  const details = {
    online: onlineOff
      ? t('refusals.online_payment_off', { ns: 'contract' })
      : t(config?.mode === 'demo' ? 'checkout.onlineSimulated' : 'checkout.onlineDetail'),
    wallet: balance === undefined ? undefined : t('checkout.walletDetail', { balance }),
    offline: strictShop
      ? t('refusals.offline_not_accepted', { ns: 'contract', replace: strictShop })
      : t('checkout.offlineDetail'),
  }
  // A wallet that is short stays open to choice, so that Place order can say by how much and offer a top-up.
  const disabled = { online: onlineOff, wallet: false, offline: strictShop !== undefined }
  const choices = (['online', 'wallet', 'offline'] as const).map((value) => ({
    value,
    title: t(`checkout.methods.${value}`),
    detail: details[value],
    disabled: disabled[value],
  }))
  return (
    <Section title={t('checkout.payment')}>
      <ChoiceList label={t('checkout.payment')} choices={choices} {...chosen} />
    </Section>
  )
}

export function SummarySection({ plan: { shipments, total } }: { plan: Plan }): ReactNode {
  const { t } = useTranslation()
  return (
    <Section
      title={t('checkout.summary')}
      hint={shipments.length > 1 ? t('checkout.separateOrders') : undefined}
    >
      <Card>
        {shipments.map(({ group, method, fee }) => (
          <Column key={group.sellerId} gap="sm">
            <Text size="label" strong>
              {group.shop.shopName}
            </Text>
            {group.items.map(({ id, qty, productName, total: itemTotal }) => (
              <Fact
                key={id}
                name={t('checkout.item', { qty, productName: term(productName) })}
                value={formatRupees(itemTotal)}
              />
            ))}
            <Fact name={t(`checkout.${method}`)} value={sayFee(t, { method, fee })} />
          </Column>
        ))}
        <Divider />
        <Fact strong name={t('checkout.total')} value={formatRupees(total)} />
      </Card>
    </Section>
  )
}
