import { type ListingDetail, term } from '@printmarket/contract'
import {
  type Choice,
  formatCount,
  formatRupees,
  formatSize,
  hasRateCard,
  largerForLess,
  lengthUnits,
  nearestOffered,
  makingOf,
  nearestSize,
  offeredChoices,
  offeredQuantities,
  type OptionGroup,
  serialsOf,
} from '@printmarket/domain'
import type { ReactNode } from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ChoiceChips } from '@/ui/chip'
import { FormField } from '@/ui/form-field'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { type Job, jobFields, type JobValues, type LivePrice } from './job-form'
import { typedSizeOf } from './job-start'
import { LargerForLess } from './larger-for-less'

export type FieldProps = {
  listing: ListingDetail
  price: LivePrice
  form: UseFormReturn<JobValues, unknown, Job>
}

function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text size="label" strong aria-hidden>
      {children}
    </Text>
  )
}

export function OptionFields({ listing, price: { job }, form }: FieldProps): ReactNode {
  const { t } = useTranslation()
  const groups = listing.optionGroups.map((group) => ({
    ...group,
    choices: offeredChoices(listing, group),
  }))

  function choose(group: OptionGroup, choiceId: string): void {
    const tapped = { ...job, options: { ...job.options, [group.id]: choiceId } }
    if (!hasRateCard(listing)) return form.setValue('options', tapped.options)
    const offered = nearestOffered(listing, listing.product.piece, tapped, group.id)
    form.setValue('options', offered.options)
    form.setValue('qty', String(offered.qty))
  }
  function priceChange({ priceDelta, perJob }: Choice): string | undefined {
    if (priceDelta === 0) return undefined
    const change = t(priceDelta > 0 ? 'cart.customise.plus' : 'cart.customise.minus', {
      amount: Math.abs(priceDelta),
    })
    return perJob ? t('cart.customise.once', { change }) : change
  }
  if (groups.length === 0) return null
  return (
    <Column gap="lg">
      {groups.map((group) => (
        <Column key={group.id} gap="sm">
          <Heading>{term(group.name)}</Heading>
          <ChoiceChips
            label={term(group.name)}
            choices={group.choices.map((choice) => ({
              value: choice.id,
              label: term(choice.label),
              detail: priceChange(choice),
            }))}
            value={job.options[group.id]}
            onChange={(choiceId) => choose(group, choiceId)}
          />
        </Column>
      ))}
      {groups.some(({ choices }) =>
        choices.some((choice) => choice.priceDelta !== 0 && !choice.perJob),
      ) && (
        <Text size="caption" color="muted">
          {t(`cart.customise.changesPer.${listing.pricedBy}`)}
        </Text>
      )}
    </Column>
  )
}

export function QuantityField({ listing, price: { job, total }, form }: FieldProps): ReactNode {
  const { t } = useTranslation()
  const usual = listing.product.piece
  const set = (qty: number): void => form.setValue('qty', String(qty), { shouldValidate: true })
  const offered = offeredQuantities(listing, usual, job).map((quote) => ({
    value: quote.qty,
    label: formatCount(quote.qty),
    detail: formatRupees(quote.total, { short: true }),
  }))
  const label = t('cart.customise.quantity')
  const { minQty } = listing
  const fixed = hasRateCard(listing)
  return (
    <Column gap="sm">
      {fixed ? (
        <Heading>{label}</Heading>
      ) : (
        <FormField
          control={form.control}
          name="qty"
          label={label}
          inputMode="numeric"
          selectTextOnFocus
          after={minQty > 1 ? t('cart.customise.minimum', { qty: minQty }) : undefined}
        />
      )}
      {(fixed || offered.length > 1) && (
        <ChoiceChips
          label={fixed ? label : t('cart.customise.usualQuantities')}
          stacked
          choices={offered}
          value={total === null ? undefined : job.qty}
          onChange={set}
        />
      )}
      <LargerForLess
        quote={total === null ? null : largerForLess(listing, usual, job)}
        onTake={set}
      />
    </Column>
  )
}

export function SizeFields({ listing, price: { job }, form }: FieldProps): ReactNode {
  const { t } = useTranslation()
  const size = useWatch({ control: form.control, name: 'size' })
  if (!size) return null
  const { basePrice, minCharge } = listing
  const { usualSizes = [] } = makingOf(listing.product.categoryId)
  const usual = usualSizes.filter((one) => nearestSize(one, listing) === one)
  const rate = t(minCharge ? 'cart.size.rateAndMinimum' : 'cart.size.rate', {
    basePrice,
    minCharge,
  })
  return (
    <Column gap="sm">
      <Inline align="flex-start" gap="md">
        {(['width', 'height'] as const).map((side) => (
          <FormField
            grow
            key={side}
            control={form.control}
            name={`size.${side}`}
            label={t(`cart.size.${side}`)}
            after={t(`cart.size.units.${size.unit}`)}
            inputMode="decimal"
            selectTextOnFocus
          />
        ))}
      </Inline>
      {usual.length > 0 && (
        <ChoiceChips
          scroll
          label={t('cart.size.usual')}
          choices={usual.map((value) => ({
            value,
            label: t(`orders.line.sizeIn.${value.unit}`, value),
          }))}
          value={usual.find((one) => job.size && formatSize(one) === formatSize(job.size))}
          onChange={(one) => form.setValue('size', typedSizeOf(one), { shouldValidate: true })}
        />
      )}
      <ChoiceChips
        label={t('cart.size.unit')}
        choices={lengthUnits.map((value) => ({ value, label: t(`cart.size.units.${value}`) }))}
        value={size.unit}
        onChange={(unit) => form.setValue('size', { ...size, unit }, { shouldValidate: true })}
      />
      <Text size="caption" color="muted">
        {rate}
      </Text>
    </Column>
  )
}

export function SerialField({ price: { job, piece }, form: { control } }: FieldProps): ReactNode {
  const { t } = useTranslation()
  const first = jobFields.shape.firstSerial.safeParse(
    useWatch({ control, name: 'firstSerial' }),
  ).data
  if (!piece.book) return null
  const serials = serialsOf(piece, job.qty, first ?? null)
  return (
    <FormField
      control={control}
      name="firstSerial"
      label={t('cart.serials.first')}
      inputMode="numeric"
      selectTextOnFocus
      hint={serials ? t('cart.serials.last', serials) : t('cart.serials.none')}
    />
  )
}
