import { type Payment, routes } from '@printmarket/contract'
import { focusManager } from '@tanstack/react-query'
import HourglassIcon from 'lucide-react-native/icons/hourglass'
import LockIcon from 'lucide-react-native/icons/lock'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '@/data/use-action'
import { returnTo, visitPaymentPage } from '@/platform/payment-page'
import { Button } from '@/ui/button'
import { Column } from '@/ui/layout'
import { ErrorNotice, Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Text } from '@/ui/text'
import { AmountDue } from './amount-due'
import { changedByPayment, homes, leave } from './payment-flow'

function Standing({ payment: { status, started } }: { payment: Payment }): ReactNode {
  const { t } = useTranslation()
  if (status === 'failed')
    return (
      <Notice tone="red" title={t('payments.failed')} text={t('payments.gateway.failedHint')} />
    )
  if (!started) return <Notice icon={LockIcon} text={t('payments.gateway.secure')} />
  return (
    <Notice
      tone="amber"
      icon={HourglassIcon}
      title={t('payments.gateway.waiting')}
      text={t('payments.gateway.waitingHint')}
    />
  )
}

/** Sends the payer to the gateway's page, and has the gateway asked whenever they come back, by whatever way. */
export function GatewaySheet({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation()
  const { id, amount, purpose, started } = payment
  const quietCheck = useAction(routes.confirmPayment, { refreshes: changedByPayment })
  const check = useAction(routes.confirmPayment, { refreshes: changedByPayment })
  const pay = useAction(routes.openPaymentPage, {
    refreshes: [routes.getPayment],
    async onSuccess({ url }) {
      if (url) await visitPaymentPage(url, id)
      if (returnTo === 'app') quietCheck.mutate({ id, body: {} })
    },
  })

  const onReturn = useEffectEvent(() => started && quietCheck.mutate({ id, body: {} }))
  useEffect(() => {
    onReturn()
    return focusManager.subscribe((focused) => focused && onReturn())
  }, [])

  return (
    <Screen
      title={t('payments.title')}
      back={homes[purpose]}
      bar={
        <>
          <ErrorNotice error={pay.error ?? check.error} />
          {check.isSuccess && (
            <Text size="label" center role="alert">
              {t('payments.gateway.notYet')}
            </Text>
          )}
          <Button
            label={t('payments.pay', { amount })}
            needsNetwork
            busy={pay.isPending}
            onPress={() => {
              check.reset()
              pay.mutate({ id, body: { returnTo } })
            }}
          />
          {started && (
            <Button
              kind="secondary"
              label={t('payments.gateway.check')}
              needsNetwork
              busy={check.isPending}
              onPress={() => {
                pay.reset()
                check.mutate({ id, body: {} })
              }}
            />
          )}
          <Button
            kind="quiet"
            label={t(started ? 'payments.gateway.later' : 'payments.close')}
            onPress={() => leave(payment)}
          />
        </>
      }
    >
      <Column>
        <AmountDue payment={payment} />
        <Standing payment={payment} />
      </Column>
    </Screen>
  )
}
