import { type CartGroup, routes } from '@printmarket/contract'
import { formatRupees, sum } from '@printmarket/domain'
import { router } from 'expo-router'
import PlusIcon from 'lucide-react-native/icons/plus'
import ShoppingCartIcon from 'lucide-react-native/icons/shopping-cart'
import StoreIcon from 'lucide-react-native/icons/store'
import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { Card, Divider } from '@/ui/card'
import { Icon } from '@/ui/icon'
import { Inline } from '@/ui/layout'
import { Fact } from '@/ui/row'
import { Screen } from '@/ui/screen'
import { Empty, Loaded, Skeleton } from '@/ui/states'
import { Text } from '@/ui/text'
import { CartLine } from './cart-line'
import { PriceBar } from './price-bar'

function isOrderable(group: CartGroup): boolean {
  return group.items.every((item) => item.available)
}

function ShopGroup({ group, isAlone }: { group: CartGroup; isAlone: boolean }): ReactNode {
  const { t } = useTranslation()
  return (
    <Card>
      <Inline>
        <Icon icon={StoreIcon} color="muted" />
        <Text strong heading={2}>
          {group.shop.shopName}
        </Text>
      </Inline>
      {group.items.map((item) => (
        <Fragment key={item.id}>
          <Divider />
          <CartLine item={item} />
        </Fragment>
      ))}
      {!isAlone && (
        <>
          <Divider />
          <Fact strong name={t('cart.subtotal')} value={formatRupees(group.subtotal)} />
          <Button
            small
            needsNetwork
            kind="secondary"
            label={t('cart.checkOutShop')}
            disabledBecause={!isOrderable(group) && t('cart.removeFirst')}
            onPress={() => router.push({ pathname: '/checkout', params: { shop: group.sellerId } })}
          />
        </>
      )}
    </Card>
  )
}

export function CartScreen(): ReactNode {
  const { t } = useTranslation()
  const cart = useApi(routes.getCart, undefined, { staleTime: 0 })
  const groups = cart.data?.groups ?? []
  const bar = groups.length > 0 && (
    <PriceBar
      label={t('cart.subtotal')}
      amount={formatRupees(sum(groups.map((group) => group.subtotal)))}
      note={t('cart.beforeDelivery')}
    >
      <Button
        grow
        needsNetwork
        label={t('cart.checkOut')}
        disabledBecause={!groups.every(isOrderable) && t('cart.removeFirst')}
        onPress={() => router.push('/checkout')}
      />
    </PriceBar>
  )
  const empty = (
    <Empty icon={ShoppingCartIcon} title={t('cart.empty.title')} text={t('cart.empty.text')}>
      <Button label={t('cart.empty.browse')} onPress={() => router.dismissTo('/')} />
    </Empty>
  )
  return (
    <Screen title={t('cart.title')} back="/" bar={bar}>
      <Loaded query={cart} skeleton={<Skeleton rows={2} height={180} />}>
        {() =>
          groups.length === 0
            ? empty
            : groups.map((group) => (
                <ShopGroup key={group.sellerId} group={group} isAlone={groups.length === 1} />
              ))
        }
      </Loaded>
      {groups.length > 0 && (
        <Button
          kind="quiet"
          icon={PlusIcon}
          label={t('cart.addMore')}
          onPress={() => router.dismissTo('/')}
        />
      )}
    </Screen>
  )
}
