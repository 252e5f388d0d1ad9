import type { SubscriptionView } from '@printmarket/contract'
import { monthlyCredits, type Plan } from '@printmarket/domain'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { ChoiceList } from '@/ui/choice-list'
import { formatDay } from '@/ui/dates'
import { ErrorNotice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'
import { Text } from '@/ui/text'
import { toast } from '@/ui/toast'
import { plansToFollow } from './standing'
import { subscriptionProvider } from './subscription-provider'
import { usePlanChange } from './use-subscription'

export function ManageSheet({
  subscription,
  onClose,
}: {
  subscription: SubscriptionView
  onClose: () => void
}): ReactNode {
  const { t } = useTranslation()
  const [nextPlan, setNextPlan] = useState(subscription.nextPlan)
  const manage = usePlanChange(subscriptionProvider.manage, () => {
    toast.done(t('subscriptions.manage.done'))
    onClose()
  })

  function describe(plan: Plan): { title: string; detail: string } {
    const credits = monthlyCredits[plan]
    if (plan === 'free') {
      return {
        title: t('subscriptions.manage.cancel'),
        detail: t('subscriptions.manage.free', { credits }),
      }
    }
    return {
      title: t(`subscriptions.manage.${plan === subscription.plan ? 'keep' : 'move'}`, { plan }),
      detail: t('subscriptions.manage.paid', { credits, price: subscription.prices[plan] }),
    }
  }

  return (
    <Sheet
      open
      title={t('subscriptions.manage.title')}
      onClose={onClose}
      bar={
        <>
          <ErrorNotice error={manage.error} />
          <Button
            label={t('subscriptions.manage.confirm')}
            needsNetwork
            busy={manage.isPending}
            onPress={() => manage.mutate(nextPlan)}
          />
        </>
      }
    >
      <Text>
        {subscription.status === 'grace'
          ? t('subscriptions.manage.now')
          : t('subscriptions.manage.from', { day: formatDay(subscription.periodEnd) })}
      </Text>
      <ChoiceList
        label={t('subscriptions.buy.plan')}
        value={nextPlan}
        onChange={setNextPlan}
        choices={plansToFollow(subscription).map((value) => ({ value, ...describe(value) }))}
      />
    </Sheet>
  )
}
