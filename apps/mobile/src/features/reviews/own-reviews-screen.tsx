import { routes } from '@printmarket/contract'
import { router } from 'expo-router'
import StarIcon from 'lucide-react-native/icons/star'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi, usePagedApi } from '@/data/queries'
import { Card } from '@/ui/card'
import { Icon } from '@/ui/icon'
import { Inline } from '@/ui/layout'
import { PagedList } from '@/ui/paged-list'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { Text } from '@/ui/text'
import { ReviewText } from './review-text'

export function OwnReviewsScreen(): ReactNode {
  const { t } = useTranslation()
  const shop = useApi(routes.getOwnShop).data
  const reviews = usePagedApi(routes.listOwnShopReviews)
  return (
    <Screen fixed title={t('reviews.title')} back="/seller/account">
      <PagedList
        query={reviews}
        header={
          shop?.rating && (
            <Inline>
              <Icon icon={StarIcon} size={24} color="amber" filled />
              <Text size="display">{shop.rating.toFixed(1)}</Text>
              <Text color="muted">{t('reviews.ratings', { count: shop.ratingCount })}</Text>
            </Inline>
          )
        }
        empty={
          <Empty icon={StarIcon} title={t('reviews.ownNone')} text={t('reviews.ownNoneText')} />
        }
        renderItem={(review) => (
          <Card onPress={() => router.push(`/seller/orders/${review.orderId}`)}>
            <ReviewText review={review} />
            <Text size="label" strong color="accent">
              {t('reviews.order', { number: review.orderNumber })}
            </Text>
          </Card>
        )}
      />
    </Screen>
  )
}
