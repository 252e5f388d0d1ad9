import { zodResolver } from '@hookform/resolvers/zod'
import { type ListingDetail, routes, term } from '@printmarket/contract'
import { endOfDayAfter, formatRupees, limits, type WantedJob } from '@printmarket/domain'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { showRefusal } from '@/data/form-errors'
import { useAction } from '@/data/use-action'
import { useMe } from '@/data/use-me'
import { Button } from '@/ui/button'
import { formatDue } from '@/ui/dates'
import { FormField } from '@/ui/form-field'
import { goBack } from '@/ui/go-back'
import { Column, Inline } from '@/ui/layout'
import { ErrorNotice, Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Text } from '@/ui/text'
import { TwoPanes } from '@/ui/two-panes'
import { useNow } from '@/ui/use-now'
import { useUnsavedGuard } from '@/ui/use-unsaved-guard'
import { ProductPicture } from '../catalogue/product-picture'
import { ShopLink } from '../catalogue/shop-link'
import { CompareButton } from '../comparison/compare-button'
import { ArtworkFields, useJobFiles } from './artwork-fields'
import { OptionFields, QuantityField, SerialField, SizeFields } from './job-fields'
import { type Extras, jobSchema, priceOf } from './job-form'
import { openingOf, type Start } from './job-start'
import { PriceBar } from './price-bar'

type Props = {
  listing: ListingDetail
  start: Start
  onSwitch: (listingId: string, wanted: WantedJob, extras: Extras) => void
}

export function CustomiseForm({ listing, start, onSwitch }: Props): ReactNode {
  const { t } = useTranslation()
  const isOwn = useMe().shopId === listing.sellerId
  const readyBy = formatDue(endOfDayAfter(useNow(60_000), listing.turnaroundDays))
  const [opening] = useState(() => openingOf(listing, start))
  const form = useForm({
    resolver: zodResolver(jobSchema(listing)),
    mode: 'onTouched',
    defaultValues: opening.values,
  })
  const { control, formState } = form
  const [options, qty, size, notes] = useWatch({
    control,
    name: ['options', 'qty', 'size', 'notes'],
  })
  const price = priceOf(listing, { options, qty, size })
  const fields = { listing, price, form }
  const { earlier, lineId } = start
  const files = useJobFiles(fields, earlier)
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
  const submit = form.handleSubmit((job) => {
    const { front, back, keepProof } = files
    const body = {
      listingId: listing.id,
      options: job.options,
      qty: job.qty,
      size: job.size,
      firstSerial: job.firstSerial,
      notes: job.notes,
      artworkId: front?.artwork.id ?? null,
      artworkUse: front?.use,
      backArtworkId: back?.artwork.id ?? null,
      backArtworkUse: back?.use,
      repeatOf: earlier && { orderId: earlier.orderId, itemId: earlier.item.id, keepProof },
    }
    if (lineId) update.mutate({ id: lineId, body })
    else add.mutate({ body })
  })

  const { total, wanted } = price
  const bar = (
    <>
      <ErrorNotice error={formState.errors.root} />
      <PriceBar
        label={t('cart.customise.total')}
        amount={total === null ? '—' : formatRupees(total)}
        note={
          total === null
            ? t(size ? 'cart.customise.noPriceBySize' : 'cart.customise.noPrice')
            : price.job.qty > 1
              ? t('cart.customise.each', { each: Math.round(total / price.job.qty) })
              : t('cart.beforeDelivery')
        }
      >
        <Button
          grow
          needsNetwork
          label={t(lineId ? 'cart.customise.update' : 'cart.customise.add')}
          disabledBecause={
            isOwn
              ? t('catalogue.ownShop')
              : files.holdUp && t(`cart.customise.holdUp.${files.holdUp}`)
          }
          busy={add.isPending || update.isPending}
          onPress={submit}
        />
      </PriceBar>
    </>
  )
  const choices = (
    <>
      <Inline gap="md">
        <ProductPicture productId={listing.productId} width={96} />
        <Column gap="none" grow>
          <Text strong>{term(listing.productName)}</Text>
          <ShopLink
            id={listing.sellerId}
            name={listing.shop.shopName}
            detail={t('orders.due.later', { day: readyBy })}
          />
        </Column>
      </Inline>
      {opening.differs.length > 0 && (
        <Notice
          tone="amber"
          text={t('cart.again.differs', {
            names: opening.differs.map((name) => term(name)).join(', '),
          })}
        />
      )}
      <SizeFields {...fields} />
      <QuantityField {...fields} />
      <OptionFields {...fields} />
      <SerialField {...fields} />
      {wanted && (
        <CompareButton
          productId={listing.productId}
          job={wanted}
          sellerId={listing.sellerId}
          onChoose={(listingId) => onSwitch(listingId, wanted, form.getValues())}
        />
      )}
    </>
  )
  return (
    <Screen
      title={t('cart.customise.title')}
      back={`/products/${listing.productId}`}
      width="wide"
      bar={bar}
    >
      <TwoPanes gap="xl" stage={choices}>
        <ArtworkFields {...fields} files={files} hadProof={Boolean(earlier?.item.proof)} />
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
      </TwoPanes>
    </Screen>
  )
}
