import { routes, term } from '@printmarket/contract'
import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi, usePagedApi } from '@/data/queries'
import { useMe } from '@/data/use-me'
import { Button } from '@/ui/button'
import { Column, Inline } from '@/ui/layout'
import { PagedList } from '@/ui/paged-list'
import { Screen } from '@/ui/screen'
import { Loaded, Skeleton } from '@/ui/states'
import { Text } from '@/ui/text'
import { CartButton } from '../cart/cart-button'
import { ReachNotice } from '../location/reach-notice'
import { DistanceFilter, NoShopsInRange, useNear } from './distance-filter'
import { ProductPicture } from './product-picture'
import { ShopChoice } from './shop-card'
import { ShopLink } from './shop-link'

export function ProductScreen(): ReactNode {
  const { t } = useTranslation()
  const { id, artworkId } = useLocalSearchParams<{ id: string; artworkId?: string }>()
  const { shopId } = useMe()
  const { ready, near } = useNear()
  const product = useApi(routes.getProduct, { id })
  const shops = usePagedApi(
    routes.listSellers,
    { query: { ...near, productId: id } },
    { enabled: ready },
  )
  const [pickedId, setPickedId] = useState<string>()
  const shop =
    shops.data?.find((each) => each.id === pickedId) ??
    shops.data?.find((each) => each.id !== shopId) ??
    shops.data?.[0]

  const header = (
    <>
      <Loaded query={product} skeleton={<Skeleton rows={1} height={120} />}>
        {({ blurb }) => (
          <Inline gap="lg">
            <ProductPicture productId={id} width={140} />
            <Text grow>{term(blurb)}</Text>
          </Inline>
        )}
      </Loaded>
      <ReachNotice />
      <Text size="title" heading={2}>
        {t('catalogue.chooseShop')}
      </Text>
      <DistanceFilter />
    </>
  )
  const bar = shop && (
    <Inline gap="lg">
      <Column gap="none" grow>
        <ShopLink
          id={shop.id}
          name={shop.shopName}
          detail={t('catalogue.from', { total: shop.fromPrice, count: shop.fromQty })}
        />
      </Column>
      <Button
        grow
        label={t('catalogue.customise')}
        disabledBecause={shop.id === shopId && t('catalogue.ownShop')}
        onPress={() =>
          router.push({
            pathname: '/customise/[id]',
            params: { id: shop.listingId, ...(artworkId && { artworkId }) },
          })
        }
      />
    </Inline>
  )
  return (
    <Screen
      fixed
      title={product.data ? term(product.data.name) : t('catalogue.products')}
      back="/"
      actions={<CartButton />}
      bar={bar}
    >
      <PagedList
        query={shops}
        header={header}
        empty={<NoShopsInRange />}
        renderItem={(each) => (
          <ShopChoice shop={each} selected={each === shop} onPress={() => setPickedId(each.id)} />
        )}
      />
    </Screen>
  )
}
