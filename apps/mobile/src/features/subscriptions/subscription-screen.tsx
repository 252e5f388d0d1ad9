import { type AiUsage, routes } from '@printmarket/contract'
import { router } from 'expo-router'
import HistoryIcon from 'lucide-react-native/icons/history'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { usePagedApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { Card } from '@/ui/card'
import { formatMoment } from '@/ui/dates'
import { Column, Inline } from '@/ui/layout'
import { PagedList } from '@/ui/paged-list'
import { Screen } from '@/ui/screen'
import { Empty, Loaded, Skeleton } from '@/ui/states'
import { Text } from '@/ui/text'
import { ArtworkPicture } from '../artworks/artwork-picture'
import { ProductPicture } from '../catalogue/product-picture'
import { useAccountPath } from '../navigation/sides'
import { PlanCard } from './plan-card'
import { useSubscription } from './use-subscription'

const PICTURE = 64

function UsageEntry({ id, action, prompt, productId, credits, at, cover }: AiUsage): ReactNode {
  const { t } = useTranslation()
  return (
    <Card onPress={() => router.push(`/designs/history/${id}`)}>
      <Inline gap="md">
        <Column align="center" style={{ width: PICTURE }}>
          {cover ? (
            <ArtworkPicture artwork={cover} box={{ width: PICTURE, height: PICTURE }} />
          ) : (
            <ProductPicture productId={productId} width={PICTURE} />
          )}
        </Column>
        <Column gap="none" grow>
          <Inline between>
            <Text strong>{t(`subscriptions.usage.actions.${prompt ? action : 'match'}`)}</Text>
            <Text size="label" strong>
              {t('subscriptions.credits', { count: credits })}
            </Text>
          </Inline>
          {prompt ? (
            <Text size="label" numberOfLines={1}>
              {prompt}
            </Text>
          ) : null}
          <Text size="caption" color="muted">
            {formatMoment(at)}
          </Text>
        </Column>
      </Inline>
    </Card>
  )
}

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation()
  const subscription = useSubscription()
  const usage = usePagedApi(routes.listAiUsage)
  return (
    <Screen title={t('subscriptions.title')} back={useAccountPath()} fixed>
      <PagedList
        query={usage}
        renderItem={(entry) => <UsageEntry {...entry} />}
        header={
          <>
            <Loaded query={subscription} skeleton={<Skeleton rows={1} height={320} />}>
              {(held) => <PlanCard subscription={held} />}
            </Loaded>
            <Text size="title" heading={2}>
              {t('subscriptions.usage.title')}
            </Text>
          </>
        }
        empty={
          <Empty
            icon={HistoryIcon}
            title={t('subscriptions.usage.emptyTitle')}
            text={t('subscriptions.usage.emptyText')}
          >
            <Button
              kind="secondary"
              label={t('subscriptions.usage.start')}
              onPress={() => router.dismissTo('/design')}
            />
          </Empty>
        }
      />
    </Screen>
  )
}
