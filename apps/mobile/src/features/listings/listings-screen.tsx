import { type Listing, routes, term } from '@printmarket/contract'
import { router } from 'expo-router'
import PlusIcon from 'lucide-react-native/icons/plus'
import TagsIcon from 'lucide-react-native/icons/tags'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { Rows } from '@/ui/card'
import { Toggle } from '@/ui/choice-list'
import { Column, Inline } from '@/ui/layout'
import { Row } from '@/ui/row'
import { Screen } from '@/ui/screen'
import { Empty, Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { toast } from '@/ui/toast'
import { space } from '@/ui/tokens'
import { ProductPicture } from '../catalogue/product-picture'
import { PausedNotice } from '../shops/pause'
import { fromPriceOf } from './from-price'
import { showingListings } from './showing-listings'

function ListingRow({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation()
  const { id, productId } = listing
  const productName = term(listing.productName)
  const update = useAction(routes.updateListing, {
    refreshes: showingListings,
    onError: (error) => toast.error(error.message),
  })
  const active = update.isPending ? Boolean(update.variables.body.active) : listing.active
  return (
    <Inline gap="none" style={styles.row}>
      <Column grow>
        <Row
          leading={<ProductPicture productId={productId} width={72} />}
          title={productName}
          trailing={null}
          onPress={() => router.push(`/seller/listings/${id}`)}
        >
          <Text size="label">{fromPriceOf(t, listing)}</Text>
          <Text size="caption" color={active ? 'muted' : 'amber'}>
            {active ? t('catalogue.ready', { count: listing.turnaroundDays }) : t('listings.off')}
          </Text>
        </Row>
      </Column>
      <Toggle
        label={t('listings.onSaleOf', { name: productName })}
        checked={active}
        onChange={(checked) => update.mutate({ id, body: { active: checked } })}
      />
    </Inline>
  )
}

export function ListingsScreen(): ReactNode {
  const { t } = useTranslation()
  const listings = useApi(routes.listOwnListings)
  const add = (
    <Button
      icon={PlusIcon}
      label={t('listings.add')}
      onPress={() => router.push('/seller/listings/new')}
    />
  )
  return (
    <Screen title={t('listings.title')} bar={Boolean(listings.data?.items.length) && add}>
      <PausedNotice />
      <Loaded query={listings}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon={TagsIcon} title={t('listings.none.title')} text={t('listings.none.text')}>
              {add}
            </Empty>
          ) : (
            <Rows>
              {items.map((listing) => (
                <ListingRow key={listing.id} listing={listing} />
              ))}
            </Rows>
          )
        }
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({ row: { paddingRight: space.md } })
