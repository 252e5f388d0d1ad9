import { type Order, routes } from '@printmarket/contract'
import {
  awaitsOfflinePayment,
  awaitsOnlinePayment,
  formatRupees,
  isActive,
} from '@printmarket/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { Section } from '@/ui/card'
import { Later } from '@/ui/later'
import { Column, Inline } from '@/ui/layout'
import { Screen } from '@/ui/screen'
import { Loaded, Skeleton } from '@/ui/states'
import { Text } from '@/ui/text'
import { useIsWide } from '@/ui/theme'
import { ReceiptButton } from '../documents/receipt-button'
import { OpenProofs } from '../proofs/open-proofs'
import { OrderReview } from '../reviews/order-review'
import { HelpButton } from '../support/help-button'
import { Bill } from './bill'
import { CancelButton } from './cancel-button'
import { Delivery } from './delivery'
import { JobCard } from './job-card'
import { NextStep, OfflinePaymentButton } from './next-step'
import { OrderFacts } from './order-facts'
import { OrderHead } from './order-head'
import { RejectButton } from './reject-button'
import { nextStepOf, ordersPaths, type Side } from './standing'
import { TimeLeft } from './time-left'
import { Timeline } from './timeline'
import { TrackingRow } from './tracking-row'

function PayBar({ order: { total, expiresAt, payment } }: { order: Order }): ReactNode {
  const { t } = useTranslation()
  // One payment covers every order of the checkout.
  const whole = useApi(
    routes.getPayment,
    { id: payment?.id ?? '' },
    { enabled: payment !== null },
  ).data
  const count = whole?.checkout?.orderIds.length ?? 1
  return (
    <Inline gap="lg">
      <Column gap="none" grow>
        <Text size="title">{formatRupees(whole?.amount ?? total)}</Text>
        {count > 1 && (
          <Text size="caption" color="muted">
            {t('orders.payTogether', { count })}
          </Text>
        )}
        {expiresAt && <TimeLeft until={expiresAt} to="toPay" />}
      </Column>
      {payment && (
        <Button
          grow
          label={t('orders.payNow')}
          needsNetwork
          onPress={() => router.push(`/payments/${payment.id}`)}
        />
      )}
    </Inline>
  )
}

function StepBar({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      {order.expiresAt && <TimeLeft until={order.expiresAt} to="toAnswer" />}
      <Inline gap="md" align={order.proofWaitsOn ? 'center' : 'flex-start'}>
        <RejectButton order={order} />
        <Column grow>
          {order.proofWaitsOn ? (
            <Text size="label" color="muted">
              {t(`proofs.holds.${order.proofWaitsOn}`)}
            </Text>
          ) : (
            <NextStep order={order} />
          )}
        </Column>
      </Inline>
    </>
  )
}

function barOf(order: Order): ReactNode {
  if (order.viewer === 'seller')
    return (nextStepOf(order) || order.proofWaitsOn) && <StepBar order={order} />
  return order.viewer === 'customer' && awaitsOnlinePayment(order) && <PayBar order={order} />
}

/** An ending and an open proof are told at the top, which may be out of sight. */
function headlineOf({ status, proofWaitsOn }: Order): string | undefined {
  return isActive(status) ? (proofWaitsOn ?? undefined) : status
}

function ForCustomer({ order }: { order: Order }): ReactNode {
  return (
    <>
      <OrderHead order={order} />
      <OpenProofs order={order} />
      <OrderReview order={order} />
      <OrderFacts order={order} />
      <Later>
        <Column gap="sm">
          <CancelButton order={order} />
          <HelpButton orderId={order.id} />
        </Column>
      </Later>
    </>
  )
}

function ForSeller({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <OrderHead order={order} />
      <OpenProofs order={order} />
      <OrderReview order={order} />
      <Section title={t(isActive(order.status) ? 'orders.job.title' : 'orders.items')}>
        {order.items.map((item) => (
          <JobCard key={item.id} order={order} item={item} />
        ))}
      </Section>
      <Later>
        <Delivery
          order={order}
          tracking={
            isActive(order.status) && order.status !== 'placed' && <TrackingRow order={order} />
          }
        />
        <Bill order={order}>
          {awaitsOfflinePayment(order) && nextStepOf(order) !== 'received' && (
            <OfflinePaymentButton order={order} was="received" small />
          )}
          <ReceiptButton order={order} />
        </Bill>
        <Timeline order={order} />
        <HelpButton orderId={order.id} />
      </Later>
    </>
  )
}

const bodies = { customer: ForCustomer, seller: ForSeller, support: OrderFacts }

/** What the person is to the order decides what they see of it, whichever side's address led here. */
export function OrderDetail({ id, side }: { id: string; side: Side }): ReactNode {
  const { t } = useTranslation()
  const wide = useIsWide()
  const query = useApi(routes.getOrder, { id })
  const { data } = query
  return (
    <Screen
      title={data ? t('orders.numbered', { number: data.number }) : t('orders.order')}
      back={wide ? undefined : ordersPaths[side]}
      bar={data && barOf(data)}
      scrollKey={data && headlineOf(data)}
    >
      <Loaded query={query} skeleton={<Skeleton height={160} />}>
        {(order) => {
          const Body = bodies[order.viewer]
          return <Body order={order} />
        }}
      </Loaded>
    </Screen>
  )
}
