import { type ItemOutline, type OrderSummary, routes, term } from '@printmarket/contract'
import { awaitsOnlinePayment } from '@printmarket/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useApi, usePagedApi } from '@/data/queries'
import { Badge } from '@/ui/badge'
import { Card, Section } from '@/ui/card'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { space } from '@/ui/tokens'
import { ItemCover } from '../orders/item-picture'
import { StatusBadge } from '../orders/status-badge'

const PICTURE = 64
const MOST_REPEATS = 4

type Job = { order: OrderSummary; item: ItemOutline }

function useOrders(stage: 'active' | 'past'): OrderSummary[] {
  return usePagedApi(routes.listOrders, { query: { as: 'customer', stage } }).data ?? []
}

function JobSummary({ order, item, children }: Job & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  return (
    <Inline gap="md">
      <ItemCover item={item} size={PICTURE} />
      <Column gap="none" grow>
        <Text size="label" strong numberOfLines={2}>
          {t('orders.line.job', { qty: item.qty, productName: term(item.productName) })}
        </Text>
        <Text size="label" color="muted" numberOfLines={1}>
          {order.shopName}
        </Text>
        {children}
      </Column>
    </Inline>
  )
}

/** The order that waits on the customer, or else their latest. */
export function OrderUnderWay(): ReactNode {
  const { t } = useTranslation()
  const active = useOrders('active')
  const order =
    active.find((one) => one.proofWaitsOn === 'customer' || awaitsOnlinePayment(one)) ?? active[0]
  const item = order?.items[0]
  if (!item) return null
  return (
    <Card onPress={() => router.push(`/orders/${order.id}`)} style={styles.card}>
      <JobSummary order={order} item={item}>
        <Inline style={styles.standing}>
          {order.proofWaitsOn === 'customer' ? (
            <Badge tone="amber" label={t('proofs.waitsOn.customer')} />
          ) : (
            <StatusBadge order={order} />
          )}
        </Inline>
      </JobSummary>
    </Card>
  )
}

function Repeat({ order, item }: Job): ReactNode {
  // A list does not name an item's listing. Until the order does, its own screen offers the same.
  const listingId = useApi(
    routes.getOrder,
    { id: order.id },
    { staleTime: Infinity },
  ).data?.items.find(({ id }) => id === item.id)?.listingId
  const params = { id: listingId, orderId: order.id, itemId: item.id }
  return (
    <Card
      onPress={() =>
        router.push(listingId ? { pathname: '/customise/[id]', params } : `/orders/${order.id}`)
      }
      style={[styles.card, styles.repeat]}
    >
      <JobSummary order={order} item={item} />
    </Card>
  )
}

/** The latest of each product that the customer has had from each shop. A quote cannot be repeated. */
export function OrderAgain(): ReactNode {
  const { t } = useTranslation()
  const jobs = useOrders('past')
    .filter(({ status }) => status === 'delivered')
    .flatMap((order) => order.items.map((item) => ({ order, item })))
    .filter(
      ({ order, item }, at, all) =>
        item.productId &&
        all.findIndex(
          (one) => one.order.sellerId === order.sellerId && one.item.productId === item.productId,
        ) === at,
    )
  if (jobs.length === 0) return null
  return (
    <Section title={t('orders.again.label')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.scrolled}
      >
        {jobs.slice(0, MOST_REPEATS).map((job) => (
          <Repeat key={job.item.id} {...job} />
        ))}
      </ScrollView>
    </Section>
  )
}

const styles = StyleSheet.create({
  card: { padding: space.md, justifyContent: 'center' },
  standing: { marginTop: space.xs },
  repeat: { width: 256 },
  // Runs to the screen's edges, past its gutters.
  scroller: { marginHorizontal: -space.lg },
  scrolled: { paddingHorizontal: space.lg, gap: space.md },
})
