import { type Address, type CartGroup, isRefusal, routes } from '@printmarket/contract'
import { formatRupees, type PaymentMethod } from '@printmarket/domain'
import { router, useLocalSearchParams } from 'expo-router'
import ShoppingCartIcon from 'lucide-react-native/icons/shopping-cart'
import WalletIcon from 'lucide-react-native/icons/wallet'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { useConfig } from '@/data/use-me'
import { usePreference } from '@/data/use-preference'
import { Button } from '@/ui/button'
import { Chip } from '@/ui/chip'
import { goBack } from '@/ui/go-back'
import { ErrorNotice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Empty, Loaded } from '@/ui/states'
import { toast } from '@/ui/toast'
import { TwoPanes } from '@/ui/two-panes'
import { PriceBar } from '../cart/price-bar'
import { TopUpSheet } from '../ledger/top-up-sheet'
import { useLocation, useLocationChoice } from '../location/use-location'
import { planCheckout } from './checkout-plan'
import {
  AddressSection,
  DeliverySection,
  PaymentSection,
  SummarySection,
} from './checkout-sections'
import { useDeliveryMethods } from './use-delivery-methods'

function CheckoutForm({
  groups,
  addresses,
}: {
  groups: CartGroup[]
  addresses: Address[]
}): ReactNode {
  const { t } = useTranslation()
  const config = useConfig()
  const { addressId } = useLocation()
  const [, chooseLocation] = useLocationChoice()
  const [usualMethod, setUsualMethod] = usePreference<PaymentMethod>('payment-method')
  const [methods, chooseMethods] = useDeliveryMethods()
  const [topUp, setTopUp] = useState<number>()
  const plan = planCheckout(
    groups,
    addresses,
    { addressId, methods, paymentMethod: usualMethod ?? undefined },
    config?.onlinePayments ?? true,
  )

  const place = useAction(routes.placeOrders, {
    refreshes: [routes.getCart, routes.listOrders, routes.getWallet],
    about: groups.flatMap((group) => group.items.map((item) => item.id)),
    onSuccess({ orders, payment }) {
      router.dismissTo('/orders')
      if (payment) return router.push(`/payments/${payment.id}`)
      toast.done(t('checkout.placed', { count: orders.length }))
      const [first, second] = orders
      if (first && !second) router.push(`/orders/${first.id}`)
    },
  })
  function submit(): void {
    const deliveries = plan.shipments.map(({ group, method }) => ({
      sellerId: group.sellerId,
      method,
    }))
    place.mutate({
      body: {
        addressId: plan.address?.id,
        paymentMethod: plan.paymentMethod,
        deliveries,
        expectedTotal: plan.total,
      },
    })
  }

  function addAddress(): void {
    // A first address changes what is usual, and must not add a fee to what is shown as collected.
    chooseMethods(
      Object.fromEntries(plan.shipments.map(({ group, method }) => [group.sellerId, method])),
    )
    router.push('/account/addresses/new')
  }
  const lacksAddress = plan.sent.length > 0 && !plan.address

  const shortfall = isRefusal(place.error, 'insufficient_balance')
    ? place.error.facts.shortfall
    : undefined
  const bar = (
    <>
      <ErrorNotice error={place.error}>
        {shortfall !== undefined && config?.topUps && (
          <Chip
            icon={WalletIcon}
            label={t('checkout.topUp')}
            onPress={() => {
              setTopUp(shortfall)
              place.reset()
            }}
          />
        )}
      </ErrorNotice>
      <PriceBar
        label={t('checkout.total')}
        amount={formatRupees(plan.total)}
        note={t('checkout.taxIncluded')}
      >
        {lacksAddress && addresses.length === 0 ? (
          <Button grow needsNetwork label={t('accounts.addresses.add')} onPress={addAddress} />
        ) : (
          <Button
            grow
            needsNetwork
            label={t('checkout.place')}
            busy={place.isPending}
            disabledBecause={lacksAddress && t('checkout.needsReach')}
            onPress={submit}
          />
        )}
      </PriceBar>
    </>
  )
  const choices = (
    <>
      {plan.shipments.map((shipment) => (
        <DeliverySection
          key={shipment.group.sellerId}
          shipment={shipment}
          named={groups.length > 1}
          onChange={(method) => chooseMethods({ [shipment.group.sellerId]: method })}
        />
      ))}
      {plan.sent.length > 0 && addresses.length > 0 && (
        <AddressSection
          groups={plan.sent}
          addresses={addresses}
          value={plan.address?.id}
          onAdd={addAddress}
          onChange={(id) => chooseLocation({ addressId: id })}
        />
      )}
      <PaymentSection
        groups={groups}
        value={plan.paymentMethod}
        onChange={(method) => {
          setUsualMethod(method)
          if (!place.isPending) place.reset()
        }}
      />
    </>
  )
  return (
    <Screen title={t('checkout.title')} back="/cart" width="wide" bar={bar}>
      <TwoPanes gap="xl" stage={choices}>
        <SummarySection plan={plan} />
      </TwoPanes>
      {topUp !== undefined && (
        <TopUpSheet open suggested={topUp} onClose={() => setTopUp(undefined)} />
      )}
    </Screen>
  )
}

function BackToCart(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen title={t('checkout.title')} back="/cart">
      <Empty
        icon={ShoppingCartIcon}
        title={t('checkout.blocked.title')}
        text={t('cart.removeFirst')}
      >
        <Button label={t('checkout.blocked.cart')} onPress={() => goBack('/cart')} />
      </Empty>
    </Screen>
  )
}

/** Checks out the whole cart, or with `shop` only that shop's part of it. */
export function CheckoutScreen(): ReactNode {
  const { t } = useTranslation()
  const { shop } = useLocalSearchParams<{ shop?: string }>()
  const cart = useApi(routes.getCart)
  const addresses = useApi(routes.listAddresses)
  const groups = cart.data?.groups.filter((group) => !shop || group.sellerId === shop) ?? []
  // The cart is where an unavailable item is explained and removed.
  if (groups.some((group) => group.items.some((item) => !item.available))) return <BackToCart />
  if (groups.length > 0 && addresses.data)
    return <CheckoutForm groups={groups} addresses={addresses.data.items} />
  return (
    <Screen title={t('checkout.title')} back="/cart">
      <Loaded<unknown> query={cart.data ? addresses : cart}>
        {() => (
          <Empty
            icon={ShoppingCartIcon}
            title={t('checkout.gone.title')}
            text={t('checkout.gone.text')}
          >
            <Button label={t('checkout.gone.orders')} onPress={() => router.dismissTo('/orders')} />
          </Empty>
        )}
      </Loaded>
    </Screen>
  )
}
