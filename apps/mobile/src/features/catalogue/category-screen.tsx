import { routes, term } from '@printmarket/contract'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi, usePagedApi } from '@/data/queries'
import { PagedList } from '@/ui/paged-list'
import { Screen } from '@/ui/screen'
import { Loaded, Skeleton } from '@/ui/states'
import { Text } from '@/ui/text'
import { CartButton } from '../cart/cart-button'
import { ReachNotice } from '../location/reach-notice'
import { useLocation } from '../location/use-location'
import { DistanceFilter, NoShopsInRange, useNear } from './distance-filter'
import { ProductCard, ProductGrid } from './product-card'
import { ShopCard } from './shop-card'

export function CategoryScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const { ready, near } = useNear()
  const { point, label } = useLocation()
  const category = useApi(routes.listCategories).data?.items.find((each) => each.id === id)
  const products = useApi(routes.listCategoryProducts, { id, query: near }, { enabled: ready })
  const shops = usePagedApi(
    routes.listSellers,
    { query: { ...near, categoryId: id } },
    { enabled: ready },
  )
  const header = (
    <>
      <ReachNotice />
      <DistanceFilter />
      <Loaded query={products} skeleton={<Skeleton height={124} />}>
        {({ items }) => (
          <ProductGrid>
            {items.map((product) => (
              <ProductCard key={product.id} product={product} withinKm={near.withinKm} />
            ))}
          </ProductGrid>
        )}
      </Loaded>
      <Text size="title" heading={2}>
        {t('catalogue.categoryShops')}
      </Text>
    </>
  )
  return (
    <Screen
      fixed
      width="wide"
      title={category ? term(category.name) : t('catalogue.products')}
      subtitle={point ? label : undefined}
      back="/"
      actions={<CartButton />}
    >
      <PagedList
        query={shops}
        header={header}
        empty={<NoShopsInRange />}
        renderItem={(shop) => <ShopCard shop={shop} />}
      />
    </Screen>
  )
}
