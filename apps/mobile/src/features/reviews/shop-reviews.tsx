import type { routes } from '@printmarket/contract'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { usePagedApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { Rows, Section } from '@/ui/card'
import { ErrorNotice } from '@/ui/notice'
import { Loaded, Skeleton } from '@/ui/states'
import { Text } from '@/ui/text'
import { space } from '@/ui/tokens'
import { ReviewText } from './review-text'

const PAGE_LENGTH = 10

type Props = {
  shopId: string
  route: typeof routes.listSellerReviews | typeof routes.listPublicShopReviews
}

export function ShopReviews({ shopId, route }: Props): ReactNode {
  const { t } = useTranslation()
  const reviews = usePagedApi(route, { id: shopId, query: { limit: PAGE_LENGTH } })
  return (
    <Section title={t('reviews.title')} hint={t('reviews.onlyBuyers')}>
      <Loaded query={reviews} skeleton={<Skeleton rows={1} />}>
        {(items) => (
          <Rows>
            {items.length === 0 && (
              <Text color="muted" style={styles.review}>
                {t('reviews.none')}
              </Text>
            )}
            {items.map((review) => (
              <View key={review.id} style={styles.review}>
                <ReviewText review={review} />
              </View>
            ))}
          </Rows>
        )}
      </Loaded>
      {reviews.isFetchNextPageError && <ErrorNotice error={reviews.error} />}
      {reviews.hasNextPage && (
        <Button
          kind="secondary"
          label={t('reviews.more')}
          needsNetwork
          busy={reviews.isFetchingNextPage}
          onPress={reviews.fetchNextPage}
        />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({ review: { padding: space.lg } })
