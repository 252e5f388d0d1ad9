import { type Listing, routes } from '@printmarket/contract'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import TagsIcon from 'lucide-react-native/icons/tags'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { Screen } from '@/ui/screen'
import { Awaiting, Empty, type Loading } from '@/ui/states'
import { Text } from '@/ui/text'
import { ListingEditor, LISTINGS } from './listing-editor'
import { ProductShelves, ProductTile } from './product-tiles'

function Waiting({ query }: { query: Loading<unknown> }): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen title={t('listings.editor.title')} back={LISTINGS}>
      <Awaiting query={query} />
    </Screen>
  )
}

function EditorOf({ productId, listing }: { productId: string; listing?: Listing }): ReactNode {
  const product = useApi(routes.getProduct, { id: productId })
  if (!product.data) return <Waiting query={product} />
  return <ListingEditor key={productId} product={product.data} listing={listing} />
}

export function ListingScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const listings = useApi(routes.listOwnListings)
  const listing = listings.data?.items.find((own) => own.id === id)
  if (listing) return <EditorOf productId={listing.productId} listing={listing} />
  if (!listings.data || listings.isFetching) return <Waiting query={listings} />
  return (
    <Screen title={t('listings.editor.title')} back={LISTINGS}>
      <Empty icon={TagsIcon} title={t('listings.editor.gone')}>
        <Button label={t('listings.editor.seeAll')} onPress={() => router.dismissTo(LISTINGS)} />
      </Empty>
    </Screen>
  )
}

/** The catalogue, and then the editor. A product that is already listed opens its listing. */
export function NewListingScreen(): ReactNode {
  const { t } = useTranslation()
  const { productId } = useLocalSearchParams<{ productId?: string }>()
  const listings = useApi(routes.listOwnListings)
  if (!listings.data) return <Waiting query={listings} />
  const { items } = listings.data
  const listingOf = (id: string): Listing | undefined => items.find((own) => own.productId === id)

  if (productId) {
    const listing = listingOf(productId)
    if (listing) return <Redirect href={`${LISTINGS}/${listing.id}`} />
    return <EditorOf productId={productId} />
  }
  return (
    <Screen title={t('listings.add')} back={LISTINGS}>
      <Text color="muted">{t('listings.catalogue.hint')}</Text>
      <ProductShelves
        tile={(product) => (
          <ProductTile
            product={product}
            note={listingOf(product.id) && t('listings.catalogue.listed')}
            onPress={() => router.replace(`${LISTINGS}/new?productId=${product.id}`)}
          />
        )}
      />
    </Screen>
  )
}
