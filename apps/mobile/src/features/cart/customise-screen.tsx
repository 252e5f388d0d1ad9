import { zodResolver } from '@hookform/resolvers/zod'
import { isRefusal, type ListingDetail, routes } from '@printmarket/contract'
import { formatRupees, limits } from '@printmarket/domain'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { showRefusal } from '@/data/form-errors'
import { useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { useMe } from '@/data/use-me'
import { Button } from '@/ui/button'
import { FormField } from '@/ui/form-field'
import { goBack } from '@/ui/go-back'
import { Column, Inline } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Awaiting, Skeleton } from '@/ui/states'
import { Text } from '@/ui/text'
import { useUnsavedGuard } from '@/ui/use-unsaved-guard'
import { ProductPicture } from '../catalogue/product-picture'
import { ArtworkFields, OptionField, QuantityField } from './job-fields'
import { jobSchema, priceOf, type Start, startingValues, takesBackFile } from './job-form'
import { PriceBar } from './price-bar'

function CustomiseForm({ listing, start }: { listing: ListingDetail; start: Start }): ReactNode {
  const { t } = useTranslation()
  const isOwn = useMe().shopId === listing.sellerId
  const form = useForm({
    resolver: zodResolver(jobSchema(listing)),
    mode: 'onTouched',
    defaultValues: startingValues(listing, start),
  })
  const { control, formState } = form
  const [options, typedQty, notes] = useWatch({ control, name: ['options', 'qty', 'notes'] })
  const price = priceOf(listing, options, typedQty)
  // A choice is a tap to make again. A note or a file is work.
  const { dirtyFields } = formState
  const leave = useUnsavedGuard(
    Boolean(dirtyFields.notes || dirtyFields.artwork || dirtyFields.backArtwork),
  )

  const saving = {
    refreshes: [routes.getCart, routes.getListing],
    onError: (error: Error) => showRefusal(form, error),
  }
  const add = useAction(routes.addCartItem, {
    ...saving,
    onSuccess: () => leave(() => router.replace('/cart')),
  })
  const update = useAction(routes.updateCartItem, {
    ...saving,
    onSuccess: () => leave(() => goBack('/cart')),
  })
  const submit = form.handleSubmit(({ artwork, backArtwork, ...job }) => {
    const body = {
      ...job,
      artworkId: artwork?.id ?? null,
      backArtworkId: takesBackFile(price.piece, artwork) ? (backArtwork?.id ?? null) : null,
    }
    if (start.line) update.mutate({ id: start.line.id, body })
    else add.mutate({ body: { listingId: listing.id, ...body } })
  })

  const { quote } = price
  const bar = (
    <>
      <ErrorNotice error={formState.errors.root} />
      <PriceBar
        label={t('cart.customise.total')}
        amount={quote ? formatRupees(quote.total) : '—'}
        note={quote ? t('cart.customise.each', quote) : t('cart.customise.noPrice')}
      >
        <Button
          grow
          needsNetwork
          label={t(start.line ? 'cart.customise.update' : 'cart.customise.add')}
          disabledBecause={isOwn && t('catalogue.ownShop')}
          busy={add.isPending || update.isPending}
          onPress={submit}
        />
      </PriceBar>
    </>
  )
  const fields = { listing, price, control }
  return (
    <Screen title={t('cart.customise.title')} back={`/products/${listing.productId}`} bar={bar}>
      <Inline gap="md">
        <ProductPicture productId={listing.productId} width={96} />
        <Column gap="none" grow>
          <Text strong>{listing.productName}</Text>
          <Text size="label" color="muted">
            {listing.shop.shopName}
          </Text>
          <Text size="label" color="muted">
            {t('catalogue.ready', { count: listing.turnaroundDays })}
          </Text>
        </Column>
      </Inline>
      <QuantityField {...fields} />
      {listing.optionGroups.length > 0 && (
        <Column gap="lg">
          {listing.optionGroups.map((group) => (
            <OptionField key={group.id} group={group} control={control} />
          ))}
          <Text size="caption" color="muted">
            {t('cart.customise.perPiece')}
          </Text>
        </Column>
      )}
      <ArtworkFields {...fields} />
      <FormField
        multiline
        control={control}
        name="notes"
        label={t('cart.customise.notes')}
        placeholder={t('cart.customise.notesExample')}
        hint={
          notes
            ? t('cart.customise.notesLeft', {
                count: Math.max(0, limits.notesLength - notes.length),
              })
            : undefined
        }
      />
    </Screen>
  )
}

/** Makes a new cart line from a listing, perhaps with `artworkId`, or edits the line `lineId`. */
export function CustomiseScreen(): ReactNode {
  const { t } = useTranslation()
  const {
    id,
    artworkId = '',
    lineId,
  } = useLocalSearchParams<{ id: string; artworkId?: string; lineId?: string }>()
  const listing = useApi(routes.getListing, { id })
  const cart = useApi(routes.getCart, undefined, { enabled: Boolean(lineId) })
  const artwork = useApi(routes.getArtwork, { id: artworkId }, { enabled: artworkId !== '' })
  const design = useApi(
    routes.getDesign,
    { id: artworkId },
    { enabled: artwork.data?.source === 'ai' },
  )

  const offer = isRefusal(listing.error, 'not_found') ? undefined : listing.data
  if (!offer || [cart, artwork, design].some((query) => query.isLoading)) {
    return (
      <Screen title={t('cart.customise.title')} back="/">
        {offer ? <Skeleton /> : <Awaiting query={listing} />}
      </Screen>
    )
  }
  const line = cart.data?.groups.flatMap((group) => group.items).find((item) => item.id === lineId)
  // If the shop changes its choices meanwhile, the form starts again from those that exist.
  const choices = offer.optionGroups.flatMap((group) => group.choices.map((choice) => choice.id))
  return (
    <CustomiseForm
      key={choices.join()}
      listing={offer}
      start={{ line, artwork: artwork.data, size: design.data?.size }}
    />
  )
}
