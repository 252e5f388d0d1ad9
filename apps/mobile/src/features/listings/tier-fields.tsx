import { limits } from '@printmarket/domain'
import PlusIcon from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useFieldArray, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Card, Section } from '@/ui/card'
import { Chip } from '@/ui/chip'
import { FormField } from '@/ui/form-field'
import { Column, Inline } from '@/ui/layout'
import { percentChange } from './price-preview'
import { PriceHeadings, PriceRow } from './price-rows'
import type { ListingControl } from './typed-listing'

export function TierFields({ control }: { control: ListingControl }): ReactNode {
  const { t } = useTranslation()
  const { fields, append, remove } = useFieldArray({ control, name: 'qtyTiers' })
  const tiers = useWatch({ control, name: 'qtyTiers' })
  const { errors } = useFormState({ control, name: 'qtyTiers' })
  const rows = fields.map((field, at) => {
    const { qty, multiplier } = tiers[at] ?? field
    const number = at + 1
    const change = percentChange(multiplier)
    return (
      <PriceRow
        key={field.id}
        error={errors.qtyTiers?.[at]?.multiplier?.message}
        cells={[
          <FormField
            key="qty"
            hideLabel
            control={control}
            name={`qtyTiers.${at}.qty`}
            label={t('listings.tiers.qtyOf', { number })}
            inputMode="numeric"
            selectTextOnFocus
          />,
          <FormField
            key="multiplier"
            hideError
            hideLabel
            control={control}
            name={`qtyTiers.${at}.multiplier`}
            label={
              qty.trim()
                ? t('listings.tiers.multiplierFrom', { qty })
                : t('listings.tiers.multiplierOf', { number })
            }
            before="×"
            hint={change ? t(`listings.tiers.${change.way}`, change) : undefined}
            inputMode="decimal"
            selectTextOnFocus
          />,
        ]}
        remove={{ label: t('listings.tiers.remove', { number }), onPress: () => remove(at) }}
      />
    )
  })
  return (
    <Section title={t('listings.tiers.title')} hint={t('listings.tiers.hint')}>
      <Card>
        {rows.length > 0 && (
          <Column gap="sm">
            <PriceHeadings
              names={[t('listings.tiers.qtyColumn'), t('listings.tiers.multiplierColumn')]}
            />
            {rows}
          </Column>
        )}
        {rows.length < limits.qtyTiers && (
          <Inline>
            <Chip
              icon={PlusIcon}
              label={t('listings.tiers.add')}
              onPress={() => append({ qty: '', multiplier: '' })}
            />
          </Inline>
        )}
      </Card>
    </Section>
  )
}
