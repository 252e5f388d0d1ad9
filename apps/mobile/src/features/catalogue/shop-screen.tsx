import { type ReplyOf, routes } from '@printmarket/contract'
import { shopReaches } from '@printmarket/domain'
import { router, useLocalSearchParams } from 'expo-router'
import TagsIcon from 'lucide-react-native/icons/tags'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useMe } from '@/data/use-me'
import { Badge } from '@/ui/badge'
import { Card, Section } from '@/ui/card'
import { Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Empty, Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { CartButton } from '../cart/cart-button'
import { ChatButton } from '../chat/chat-button'
import { useLocation } from '../location/use-location'
import { ReportButton } from '../support/report-button'
import { ProductGrid, ProductTile } from './product-card'
import { Rating, useDistanceTo } from './shop-facts'

function ShopPage({ shop }: { shop: ReplyOf<typeof routes.getSeller> }): ReactNode {
  const { t } = useTranslation()
  const { point } = useLocation()
  const distance = useDistanceTo(shop)
  const isOwn = useMe().shopId === shop.id
  const terms = [
    t('catalogue.shop.reach', { km: shop.radiusKm }),
    shop.acceptsOffline && t('catalogue.shop.offline'),
  ]
  return (
    <>
      <Card>
        <Inline wrap>
          {isOwn && <Badge tone="accent" label={t('catalogue.yourShop')} />}
          <Rating rating={shop.rating} count={shop.ratingCount} />
          <Text size="label">
            {[shop.locality, shop.city, distance].filter(Boolean).join(' · ')}
          </Text>
        </Inline>
        <Text size="label" color="muted">
          {terms.filter(Boolean).join(' · ')}
        </Text>
        {!isOwn && (
          <Inline>
            <ChatButton label={t('catalogue.shop.ask')} sellerId={shop.id} />
          </Inline>
        )}
      </Card>
      {shop.paused && <Notice tone="amber" text={t('catalogue.shop.paused')} />}
      {point && !shopReaches(shop, point) && (
        <Notice tone="amber" text={t('catalogue.shop.outOfRange')} />
      )}
      <Section title={t('catalogue.shop.prints')}>
        {shop.listings.length === 0 && (
          <Empty icon={TagsIcon} title={t('catalogue.shop.nothing')} />
        )}
        <ProductGrid>
          {shop.listings.map(
            ({ id, productId, productName, fromPrice, fromQty, turnaroundDays }) => (
              <ProductTile
                key={id}
                productId={productId}
                onPress={() => router.push(`/customise/${id}`)}
              >
                <Text strong>{productName}</Text>
                <Text size="label">{t('catalogue.from', { total: fromPrice, qty: fromQty })}</Text>
                <Text size="label" color="muted">
                  {t('catalogue.ready', { count: turnaroundDays })}
                </Text>
              </ProductTile>
            ),
          )}
        </ProductGrid>
      </Section>
      {!isOwn && <ReportButton kind="shop" targetId={shop.id} />}
    </>
  )
}

export function ShopScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const shop = useApi(routes.getSeller, { id })
  return (
    <Screen
      width="wide"
      title={shop.data?.shopName ?? t('catalogue.shop.title')}
      back="/"
      actions={<CartButton />}
    >
      <Loaded query={shop}>{(loaded) => <ShopPage shop={loaded} />}</Loaded>
    </Screen>
  )
}
