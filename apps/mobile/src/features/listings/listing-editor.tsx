import { zodResolver } from '@hookform/resolvers/zod'
import { type Listing, type ProductDetail, routes, term } from '@printmarket/contract'
import TrashIcon from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { useForm, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { useConfirm } from '@/ui/confirm'
import { goBack } from '@/ui/go-back'
import { Column, Inline } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { useIsWide } from '@/ui/theme'
import { toast } from '@/ui/toast'
import { space } from '@/ui/tokens'
import { useFollowSaved } from '@/ui/use-follow-saved'
import { useUnsavedGuard } from '@/ui/use-unsaved-guard'
import { BasicFields } from './basic-fields'
import { listingForm } from './listing-form'
import { OptionFields } from './option-fields'
import { FromPriceBar, PriceTable } from './price-table'
import { RateCardFields } from './rate-card-fields'
import { showingListings as refreshes } from './showing-listings'
import { starterListing } from './standard-choices'
import { TierFields } from './tier-fields'
import { listingAsTyped } from './typed-listing'

export const LISTINGS = '/seller/listings'

/** Edits a listing, or without one, makes it from the product's starter. */
export function ListingEditor({
  product,
  listing,
}: {
  product: ProductDetail
  listing?: Listing
}): ReactNode {
  const { t } = useTranslation()
  const wide = useIsWide()
  const confirm = useConfirm()
  const name = term(product.name)
  const [defaultValues] = useState(() => listingAsTyped(listing ?? starterListing(product)))
  const form = useForm({ resolver: zodResolver(listingForm), defaultValues })
  const { control, reset, handleSubmit } = form
  const { isDirty, errors } = useFormState({ control })
  const kind = useWatch({ control, name: 'kind' })
  useFollowSaved(listing, isDirty, (newer) => newer && reset(listingAsTyped(newer)))
  const leave = useUnsavedGuard(isDirty)
  const leaveSaying = (word: string) => (): void => {
    toast.done(word)
    leave(() => goBack(LISTINGS))
  }
  const create = useAction(routes.createListing, {
    refreshes,
    onSuccess: leaveSaying(t('listings.editor.added', { name })),
  })
  const update = useAction(routes.updateListing, {
    refreshes,
    onSuccess: leaveSaying(t('ui.saved')),
  })
  const remove = useAction(routes.deleteListing, {
    refreshes,
    onSuccess: leaveSaying(t('listings.editor.deleted', { name })),
  })
  const submit = handleSubmit((body) =>
    listing ? update.mutate({ id: listing.id, body }) : create.mutate({ body }),
  )
  const mistakes =
    Object.keys(errors).length > 0 ? { message: t('listings.editor.mistakes') } : null

  async function askToDelete({ id }: Listing): Promise<void> {
    const question = {
      title: t('listings.editor.deleteTitle', { name }),
      text: t('listings.editor.deleteText'),
      confirmLabel: t('listings.editor.deleteConfirm'),
      danger: true,
    }
    if (await confirm(question)) remove.mutate({ id })
  }

  const fields = (
    <>
      <BasicFields control={control} productId={product.id} isNew={!listing} />
      {kind === 'card' ? <RateCardFields form={form} /> : <TierFields control={control} />}
      <OptionFields form={form} standard={product.starter.optionGroups} />
      {!wide && <PriceTable control={control} usual={product.piece} />}
      {listing && (
        <Button
          kind="danger"
          icon={TrashIcon}
          label={t('listings.editor.delete')}
          needsNetwork
          busy={remove.isPending}
          onPress={() => askToDelete(listing)}
        />
      )}
    </>
  )

  return (
    <Screen
      title={name}
      back={LISTINGS}
      width={wide ? 'wide' : 'narrow'}
      fixed={wide}
      bar={
        <>
          <ErrorNotice error={mistakes ?? create.error ?? update.error ?? remove.error} />
          <FromPriceBar control={control} usual={product.piece}>
            <Column style={wide ? styles.wideAction : styles.action}>
              <Button
                label={t(listing ? 'ui.save' : 'listings.editor.add')}
                needsNetwork
                busy={create.isPending || update.isPending}
                onPress={submit}
              />
            </Column>
          </FromPriceBar>
        </>
      }
    >
      {wide ? (
        <Inline grow align="stretch">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.pane}>
            {fields}
          </ScrollView>
          <ScrollView tabIndex={0} style={styles.aside} contentContainerStyle={styles.pane}>
            <PriceTable control={control} usual={product.piece} />
          </ScrollView>
        </Inline>
      ) : (
        fields
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  pane: { padding: space.lg, paddingTop: space.sm, gap: space.xl },
  aside: { width: '42%', flexGrow: 0, flexShrink: 0 },
  action: { width: '45%' },
  wideAction: { width: 240 },
})
