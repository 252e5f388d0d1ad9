import { routes } from '@printmarket/contract'
import { keepPreviousData } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { Section } from '@/ui/card'
import { Screen } from '@/ui/screen'
import { SearchField, useSettled } from '@/ui/search-field'
import { Empty, Loaded } from '@/ui/states'
import { CategoryGrid } from './category-grid'
import { useNear } from './distance-filter'
import { ProductCard, ProductGrid } from './product-card'
import { ShopCard } from './shop-card'

function Results({ q }: { q: string }): ReactNode {
  const { t } = useTranslation()
  const { ready, near } = useNear()
  const found = useApi(
    routes.search,
    { query: { ...near, q } },
    { enabled: ready, placeholderData: keepPreviousData },
  )
  return (
    <Loaded query={found}>
      {({ products, shops }) => (
        <>
          {products.length > 0 && (
            <Section title={t('catalogue.products')}>
              <ProductGrid>
                {products.map((product) => (
                  <ProductCard key={product.id} product={product} />
                ))}
              </ProductGrid>
            </Section>
          )}
          {shops.length > 0 && (
            <Section title={t('catalogue.shops')}>
              {shops.map((shop) => (
                <ShopCard key={shop.id} shop={shop} />
              ))}
            </Section>
          )}
          {products.length + shops.length === 0 && (
            <Empty
              icon={SearchXIcon}
              title={t('catalogue.noResults.title', { text: q })}
              text={t('catalogue.noResults.text')}
            />
          )}
        </>
      )}
    </Loaded>
  )
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation()
  const params = useLocalSearchParams<{ q?: string }>()
  const [text, setText] = useState(params.q ?? '')
  const q = useSettled(text.trim())
  function type(typed: string): void {
    setText(typed)
    router.setParams({ q: typed })
  }
  return (
    <Screen width="wide" title={t('catalogue.searchTitle')} back="/">
      <SearchField autoFocus label={t('catalogue.search')} value={text} onChangeText={type} />
      {q ? <Results q={q} /> : <CategoryGrid />}
    </Screen>
  )
}
