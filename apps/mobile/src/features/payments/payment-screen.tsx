import { type Payment, routes } from '@printmarket/contract'
import { formatRupees } from '@printmarket/domain'
import { router, useLocalSearchParams } from 'expo-router'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import CircleSlashIcon from 'lucide-react-native/icons/circle-slash'
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical'
import WalletIcon from 'lucide-react-native/icons/wallet'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { Card } from '@/ui/card'
import { goBack } from '@/ui/go-back'
import { Column } from '@/ui/layout'
import { ErrorNotice, Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Awaiting, Empty } from '@/ui/states'
import { Text } from '@/ui/text'
import { toast } from '@/ui/toast'
import { TimeLeft } from '../orders/time-left'

/** A checkout can lapse while its payment is on screen. */
const RECHECK_MS = 15_000

const refreshes = [
  routes.getPayment,
  routes.getOrder,
  routes.listOrders,
  routes.getWallet,
  routes.getSubscription,
]

const homes = { order: '/orders', topup: '/wallet', plan: '/subscription' }
const endingIcons = { paid: CircleCheckIcon, late: WalletIcon, closed: CircleSlashIcon }

function endingOf({ status, late, checkout }: Payment): keyof typeof endingIcons | undefined {
  if (status === 'succeeded') return late ? 'late' : 'paid'
  return checkout?.open === false ? 'closed' : undefined
}

/** On to the order that a payment is for, or back to wherever a top-up or a plan was asked for. */
function leave({ purpose, checkout }: Payment): void {
  if (!checkout) return goBack(homes[purpose])
  const [first, ...others] = checkout.orderIds
  router.dismissTo(others.length === 0 ? `/orders/${first}` : '/orders')
}

function Ended({
  payment,
  ending,
}: {
  payment: Payment
  ending: keyof typeof endingIcons
}): ReactNode {
  const { t } = useTranslation()
  const { amount, checkout } = payment
  const onward = checkout
    ? t('payments.viewOrder', { count: checkout.orderIds.length })
    : t('payments.continue')
  return (
    <Screen title={t('payments.title')} back={homes[payment.purpose]}>
      <Empty
        icon={endingIcons[ending]}
        title={t(`payments.over.${ending}.title`)}
        text={t(`payments.over.${ending}.text`, { amount })}
      >
        <Button label={onward} onPress={() => leave(payment)} />
        {ending === 'late' && (
          <Button
            kind="quiet"
            label={t('payments.openWallet')}
            onPress={() => router.replace('/wallet')}
          />
        )}
      </Empty>
    </Screen>
  )
}

/** Stands where a gateway's own sheet would. Closing it sends nothing, so the payment stays pending. */
function SimulatedSheet({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation()
  const { id, amount, purpose, checkout } = payment
  const confirm = useAction(routes.confirmPayment, {
    refreshes,
    onSuccess(settled) {
      if (endingOf(settled) !== 'paid') return
      toast.done(t(`payments.done.${purpose}`, { amount }))
      leave(settled)
    },
  })
  const sending = confirm.isPending ? confirm.variables.body.outcome : undefined
  const choose = (outcome: 'succeeded' | 'failed') => () =>
    sending ?? confirm.mutate({ id, body: { outcome } })
  return (
    <Screen
      title={t('payments.title')}
      back={homes[purpose]}
      bar={
        <>
          <ErrorNotice error={confirm.error} />
          <Button
            label={t('payments.pay', { amount })}
            needsNetwork
            busy={sending === 'succeeded'}
            onPress={choose('succeeded')}
          />
          <Button
            kind="secondary"
            label={t('payments.fail')}
            needsNetwork
            busy={sending === 'failed'}
            onPress={choose('failed')}
          />
          <Button kind="quiet" label={t('payments.close')} onPress={() => leave(payment)} />
        </>
      }
    >
      <Column>
        <Notice
          tone="cyan"
          icon={FlaskConicalIcon}
          title={t('payments.simulated')}
          text={t('payments.simulatedHint')}
        />
        <Card>
          <Column align="center" gap="xs">
            <Text color="muted">
              {t(`payments.purpose.${purpose}`, { count: checkout?.orderIds.length ?? 1 })}
            </Text>
            <Text size="display">{formatRupees(amount)}</Text>
            {checkout && <TimeLeft until={checkout.expiresAt} to="toPay" />}
          </Column>
        </Card>
        {payment.status === 'failed' && !sending && (
          <Notice tone="red" title={t('payments.failed')} text={t('payments.failedHint')} />
        )}
      </Column>
    </Screen>
  )
}

export function PaymentScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useApi(
    routes.getPayment,
    { id },
    { refetchInterval: ({ state }) => (state.data?.checkout?.open ? RECHECK_MS : false) },
  )
  const payment = query.data
  if (!payment)
    return (
      <Screen title={t('payments.title')} back="/">
        <Awaiting query={query} />
      </Screen>
    )
  const ending = endingOf(payment)
  return ending ? <Ended payment={payment} ending={ending} /> : <SimulatedSheet payment={payment} />
}
