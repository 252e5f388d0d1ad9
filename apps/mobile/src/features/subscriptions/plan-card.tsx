import type { SubscriptionView } from '@printmarket/contract'
import { creditCosts, monthlyCredits } from '@printmarket/domain'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/ui/badge'
import { Button } from '@/ui/button'
import { Card, Divider } from '@/ui/card'
import { formatDay, formatMoment } from '@/ui/dates'
import { Column, Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Meter } from '@/ui/progress-bar'
import { Text } from '@/ui/text'
import { toast } from '@/ui/toast'
import { ManageSheet } from './manage-sheet'
import { PlanSheet } from './plan-sheet'
import { standingOf } from './standing'
import { subscriptionProvider } from './subscription-provider'
import { usePlanChange } from './use-subscription'

const tones = { renews: 'green', steps: 'cyan', ends: 'amber', overdue: 'amber' } as const

export function PlanCard({ subscription }: { subscription: SubscriptionView }): ReactNode {
  const { t } = useTranslation()
  const [sheet, setSheet] = useState<'buy' | 'manage'>()
  const close = (): void => setSheet(undefined)
  const restore = usePlanChange(subscriptionProvider.restore, ({ plan }) =>
    toast.done(t(`subscriptions.restored.${plan}`)),
  )
  const { plan, nextPlan, status, creditsLeft, periodEnd, graceEnd, prices } = subscription
  const standing = standingOf(subscription)
  const price = nextPlan === 'free' ? 0 : prices[nextPlan]
  return (
    <Column>
      {graceEnd && (
        <Notice
          tone="amber"
          title={t('subscriptions.grace.title')}
          text={t('subscriptions.grace.text', { price, moment: formatMoment(graceEnd) })}
        >
          <Button
            kind="secondary"
            small
            label={t('subscriptions.grace.topUp')}
            onPress={() => router.push('/wallet')}
          />
        </Notice>
      )}
      {status === 'expired' && <Notice text={t('subscriptions.expired')} />}
      <Card>
        <Inline between>
          <Text strong heading={2}>
            {t('subscriptions.planName', { plan })}
          </Text>
          {standing !== 'resets' && (
            <Badge tone={tones[standing]} label={t(`subscriptions.badges.${standing}`)} />
          )}
        </Inline>
        <Inline align="baseline" wrap>
          <Text size="display">{t('subscriptions.creditsLeft', { count: creditsLeft })}</Text>
          <Text color="muted">{t('subscriptions.allowance', { count: monthlyCredits[plan] })}</Text>
        </Inline>
        <Meter fraction={creditsLeft / monthlyCredits[plan]} />
        <Text size="label">
          {t(`subscriptions.standing.${standing}`, { day: formatDay(periodEnd), price, nextPlan })}
        </Text>
        <Divider />
        <Text size="label" color="muted">
          {t('subscriptions.costs', creditCosts)}
        </Text>
        <Button
          label={t(plan === 'pro' ? 'subscriptions.buyAgain' : 'subscriptions.upgrade')}
          onPress={() => setSheet('buy')}
        />
        {plan !== 'free' && (
          <Button
            kind="secondary"
            label={t('subscriptions.manage.title')}
            onPress={() => setSheet('manage')}
          />
        )}
        <Button
          kind="quiet"
          small
          label={t('subscriptions.restore')}
          needsNetwork
          busy={restore.isPending}
          onPress={() =>
            restore.mutate(undefined, { onError: (error) => toast.error(error.message) })
          }
        />
      </Card>
      {sheet === 'buy' && <PlanSheet onClose={close} />}
      {sheet === 'manage' && <ManageSheet subscription={subscription} onClose={close} />}
    </Column>
  )
}
