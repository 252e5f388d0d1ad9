import { type OrderSummary, routes } from '@printmarket/contract'
import { router } from 'expo-router'
import ClockAlertIcon from 'lucide-react-native/icons/clock-alert'
import InboxIcon from 'lucide-react-native/icons/inbox'
import SettingsIcon from 'lucide-react-native/icons/settings'
import TagsIcon from 'lucide-react-native/icons/tags'
import TruckIcon from 'lucide-react-native/icons/truck'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { Rows, Section } from '@/ui/card'
import { IconButton } from '@/ui/icon-button'
import { Column, Grid } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Row } from '@/ui/row'
import { Screen } from '@/ui/screen'
import { Empty, Loaded, Skeleton } from '@/ui/states'
import { useIsWide } from '@/ui/theme'
import { useUnread } from '../chat/use-unread'
import { NotificationsPrompt } from '../notifications/permission-prompts'
import { OrderCard } from '../orders/order-card'
import { CountTiles } from './count-tiles'
import { PausedNotice } from './pause'
import { ShopRows } from './shop-rows'

const NEW_ORDERS_SHOWN = 6

function NothingOnSale(): ReactNode {
  const { t } = useTranslation()
  const listings = useApi(routes.listOwnListings).data?.items
  if (!listings || listings.some((listing) => listing.active)) return null
  const hasNone = listings.length === 0
  return (
    <Notice
      tone="amber"
      icon={TagsIcon}
      title={t('shops.dashboard.nothingOnSale')}
      text={t('shops.dashboard.nothingOnSaleText')}
    >
      <Button
        small
        label={t(hasNone ? 'shops.dashboard.chooseProducts' : 'shops.dashboard.seeListings')}
        onPress={() => router.navigate(hasNone ? '/seller/onboarding' : '/seller/listings')}
      />
    </Notice>
  )
}

/** The queue runs by due date, so these are at its top. */
function Overdue({ count }: { count: number }): ReactNode {
  const { t } = useTranslation()
  return (
    <Rows>
      <Row
        danger
        icon={ClockAlertIcon}
        title={t('shops.dashboard.overdue', { count })}
        detail={t('shops.dashboard.overdueDetail')}
        onPress={() => router.navigate('/seller/orders?stage=active')}
      />
    </Rows>
  )
}

function OrderCards({ orders }: { orders: OrderSummary[] }): ReactNode {
  return (
    <Grid columns={useIsWide() ? 2 : 1}>
      {orders.map((order) => (
        <OrderCard key={order.id} order={order} as="seller" />
      ))}
    </Grid>
  )
}

function NewOrders(): ReactNode {
  const { t } = useTranslation()
  const orders = useApi(routes.listOrders, {
    query: { as: 'seller', stage: 'new', sort: 'due', limit: NEW_ORDERS_SHOWN },
  })
  const seeAll = orders.data?.nextCursor && (
    <Button
      small
      kind="quiet"
      label={t('shops.dashboard.seeAll')}
      onPress={() => router.navigate('/seller/orders?stage=new')}
    />
  )
  if (orders.data?.items.length === 0)
    return (
      <Empty
        icon={InboxIcon}
        title={t('shops.dashboard.noOrders')}
        text={t('shops.dashboard.noOrdersText')}
      >
        <Button
          kind="secondary"
          label={t('shops.dashboard.invite')}
          onPress={() => router.push('/seller/share')}
        />
      </Empty>
    )
  return (
    <Section title={t('shops.dashboard.newOrders')} action={seeAll}>
      <Loaded query={orders} skeleton={<Skeleton rows={2} height={160} />}>
        {({ items }) => <OrderCards orders={items} />}
      </Loaded>
    </Section>
  )
}

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation()
  const shop = useApi(routes.getOwnShop)
  const dashboard = useApi(routes.getDashboard)
  const unread = useUnread('seller')
  return (
    <Screen
      title={t('shops.dashboard.title')}
      subtitle={shop.data?.shopName}
      width="wide"
      actions={
        <IconButton
          icon={SettingsIcon}
          label={t('shops.settings.title')}
          onPress={() => router.push('/seller/shop')}
        />
      }
    >
      <PausedNotice />
      <NothingOnSale />
      <NotificationsPrompt />
      <Loaded query={dashboard}>
        {({ refundsDue, shipped, overdue, ...counts }) => (
          <>
            <Column>
              {overdue > 0 && <Overdue count={overdue} />}
              <CountTiles counts={{ ...counts, unread }} />
              {shipped > 0 && (
                <Rows>
                  <Row
                    icon={TruckIcon}
                    title={t('shops.dashboard.shipped', { count: shipped })}
                    detail={t('shops.dashboard.shippedDetail')}
                    onPress={() => router.navigate('/seller/orders?stage=shipped')}
                  />
                </Rows>
              )}
            </Column>
            <NewOrders />
            {refundsDue.length > 0 && (
              <Section title={t('shops.dashboard.refunds')} hint={t('shops.dashboard.refundsHint')}>
                <OrderCards orders={refundsDue} />
              </Section>
            )}
          </>
        )}
      </Loaded>
      <ShopRows />
    </Screen>
  )
}
