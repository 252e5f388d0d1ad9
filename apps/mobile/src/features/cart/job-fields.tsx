import type { ListingDetail } from '@printmarket/contract'
import {
  formatCount,
  formatRupees,
  largerForLess,
  lineTotal,
  notableQuantities,
  type OptionGroup,
  type Paise,
} from '@printmarket/domain'
import type { ReactNode } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Section } from '@/ui/card'
import { ChoiceChips } from '@/ui/chip'
import { FormField } from '@/ui/form-field'
import { Column } from '@/ui/layout'
import { Text } from '@/ui/text'
import { ArtworkField } from '../artworks/artwork-field'
import { type Job, type JobValues, type LivePrice, takesBackFile } from './job-form'
import { LargerForLess } from './larger-for-less'

type Props = { listing: ListingDetail; price: LivePrice; control: Control<JobValues, unknown, Job> }

export function OptionField({
  group,
  control,
}: {
  group: OptionGroup
  control: Props['control']
}): ReactNode {
  const { t } = useTranslation()
  const { field } = useController({ control, name: 'options' })
  const signed = (delta: Paise): string | undefined =>
    delta === 0
      ? undefined
      : t(delta > 0 ? 'cart.customise.plus' : 'cart.customise.minus', { amount: Math.abs(delta) })
  return (
    <Column gap="sm">
      <Text size="label" strong aria-hidden>
        {group.name}
      </Text>
      <ChoiceChips
        label={group.name}
        choices={group.choices.map(({ id, label, priceDelta }) => ({
          value: id,
          label,
          detail: signed(priceDelta),
        }))}
        value={field.value[group.id]}
        onChange={(choiceId) => field.onChange({ ...field.value, [group.id]: choiceId })}
      />
    </Column>
  )
}

export function QuantityField({ listing, price: { choices, quote }, control }: Props): ReactNode {
  const { t } = useTranslation()
  const { field } = useController({ control, name: 'qty' })
  const set = (qty: number): void => field.onChange(String(qty))
  const usual = notableQuantities(listing).map((qty) => ({
    value: qty,
    label: formatCount(qty),
    detail: formatRupees(lineTotal(listing, choices, qty), { short: true }),
  }))
  return (
    <Column gap="sm">
      <FormField
        control={control}
        name="qty"
        label={t('cart.customise.quantity')}
        inputMode="numeric"
        selectTextOnFocus
        after={
          listing.minQty > 1 ? t('cart.customise.minimum', { qty: listing.minQty }) : undefined
        }
      />
      {usual.length > 1 && (
        <ChoiceChips
          label={t('cart.customise.usualQuantities')}
          choices={usual}
          value={quote?.qty}
          onChange={set}
        />
      )}
      <LargerForLess quote={quote && largerForLess(listing, choices, quote.qty)} onTake={set} />
    </Column>
  )
}

export function ArtworkFields({ listing, price: { piece }, control }: Props): ReactNode {
  const { t } = useTranslation()
  const { field: front } = useController({ control, name: 'artwork' })
  const { field: back } = useController({ control, name: 'backArtwork' })
  const hasBack = takesBackFile(piece, front.value)
  const target = { categoryId: listing.product.categoryId, size: piece.size }
  return (
    <Section
      title={t('cart.customise.artwork')}
      hint={t(piece.sides === 2 ? 'cart.customise.twoSidedHint' : 'cart.customise.artworkHint')}
    >
      <ArtworkField
        {...target}
        label={t(hasBack ? 'cart.customise.front' : 'cart.customise.file')}
        value={front.value}
        onChange={front.onChange}
      />
      {hasBack && (
        <ArtworkField
          {...target}
          label={t('cart.customise.back')}
          value={back.value}
          onChange={back.onChange}
        />
      )}
    </Section>
  )
}
