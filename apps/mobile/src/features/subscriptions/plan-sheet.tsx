import { routes, type SubscriptionView } from '@printmarket/contract'
import { creditCosts, monthlyCredits, type PaidPlan } from '@printmarket/domain'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useConfig } from '@/data/use-me'
import { Button } from '@/ui/button'
import { ChoiceChips } from '@/ui/chip'
import { ChoiceList } from '@/ui/choice-list'
import { formatDay } from '@/ui/dates'
import { Column } from '@/ui/layout'
import { ErrorNotice, Notice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'
import { Awaiting } from '@/ui/states'
import { Text } from '@/ui/text'
import { toast } from '@/ui/toast'
import { plansToBuy } from './standing'
import { type PlanPayment, subscriptionProvider } from './subscription-provider'
import { usePlanChange, useSubscription } from './use-subscription'

type Props = {
  /** The refusal for want of credits, which makes this the paywall. */
  shortage?: Error
  onClose: () => void
}

function Offer({
  title,
  subscription,
  shortage,
  onClose,
}: Props & { title: string; subscription: SubscriptionView }): ReactNode {
  const { t } = useTranslation()
  const offered = plansToBuy(subscription)
  const [plan, setPlan] = useState<PaidPlan>(subscription.plan === 'free' ? 'basic' : 'pro')
  const price = subscription.prices[plan]
  const balance = useApi(routes.getWallet).data?.balance
  const canPayOnline = useConfig()?.onlinePayments
  const [chosenMethod, setMethod] = useState<PlanPayment>()
  const method = chosenMethod ?? (canPayOnline && (balance ?? 0) < price ? 'online' : 'wallet')
  const purchase = usePlanChange(
    () => subscriptionProvider.purchase(plan, method),
    ({ payment }) => {
      onClose()
      if (payment) router.push(`/payments/${payment.id}`)
      else toast.done(t('subscriptions.buy.done', { plan }))
    },
  )
  const methods: PlanPayment[] = canPayOnline ? ['wallet', 'online'] : ['wallet']
  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      bar={
        <>
          <ErrorNotice error={purchase.error} />
          <Text size="caption" color="muted">
            {t('subscriptions.buy.terms', { price })}
          </Text>
          <Button
            label={t('subscriptions.buy.button', { plan, price })}
            needsNetwork
            busy={purchase.isPending}
            onPress={purchase.mutate}
          />
        </>
      }
    >
      {shortage && (
        <Text>
          {shortage.message}{' '}
          {subscription.status !== 'grace' &&
            t('subscriptions.buy.orWait', { day: formatDay(subscription.periodEnd) })}
        </Text>
      )}
      <ChoiceList
        label={t('subscriptions.buy.plan')}
        value={plan}
        onChange={setPlan}
        choices={offered.map((value) => ({
          value,
          title: t(`subscriptions.plans.${value}`),
          detail: t('subscriptions.buy.gives', {
            credits: monthlyCredits[value],
            sets: monthlyCredits[value] / creditCosts.generate,
          }),
          trailing: (
            <Text size="label" strong>
              {t('subscriptions.buy.price', { price: subscription.prices[value] })}
            </Text>
          ),
        }))}
      />
      <Notice title={t('subscriptions.buy.engineTitle')} text={t('subscriptions.buy.engine')} />
      <Column gap="xs">
        <Text size="label" strong aria-hidden>
          {t('subscriptions.buy.payWith')}
        </Text>
        <ChoiceChips
          label={t('subscriptions.buy.payWith')}
          value={method}
          onChange={(value) => {
            setMethod(value)
            purchase.reset()
          }}
          choices={methods.map((value) => ({
            value,
            label: t(`subscriptions.buy.methods.${value}`),
            detail:
              value === 'wallet' && balance !== undefined
                ? t('subscriptions.buy.balance', { balance })
                : undefined,
          }))}
        />
      </Column>
    </Sheet>
  )
}

/** Sells a month of a plan. */
export function PlanSheet(props: Props): ReactNode {
  const { t } = useTranslation()
  const subscription = useSubscription()
  const title = t(props.shortage ? 'subscriptions.buy.paywallTitle' : 'subscriptions.buy.title')
  if (subscription.data) return <Offer {...props} title={title} subscription={subscription.data} />
  return (
    <Sheet open title={title} onClose={props.onClose}>
      <Awaiting query={subscription} />
    </Sheet>
  )
}
