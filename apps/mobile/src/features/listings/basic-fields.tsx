import type { PricingUnit } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card, Divider, Rows, Section } from '@/ui/card'
import { ChoiceList, SwitchRow } from '@/ui/choice-list'
import { FormField } from '@/ui/form-field'
import { Column, Inline } from '@/ui/layout'
import { space } from '@/ui/tokens'
import { ProductPicture } from '../catalogue/product-picture'
import { SizeFields } from './size-fields'
import { type ListingControl, priceKinds } from './typed-listing'

type Props = { control: ListingControl; productId: string; isNew: boolean }

function FormulaFields({
  control,
  kind,
}: {
  control: ListingControl
  kind: PricingUnit
}): ReactNode {
  const { t } = useTranslation()
  return (
    <Card>
      <FormField
        control={control}
        name="basePrice"
        label={t('listings.basics.basePrice')}
        hint={t('listings.basics.basePriceHint')}
        before="₹"
        after={t(`listings.basics.per.${kind}`)}
        inputMode="decimal"
        selectTextOnFocus
      />
      <Inline align="flex-start" gap="md">
        <FormField
          grow
          control={control}
          name="minQty"
          label={t('listings.basics.minQty')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormField
          grow
          control={control}
          name="minCharge"
          label={t('listings.basics.minCharge')}
          before="₹"
          placeholder="0"
          inputMode="decimal"
          selectTextOnFocus
        />
      </Inline>
    </Card>
  )
}

export function BasicFields({ control, productId, isNew }: Props): ReactNode {
  const { t } = useTranslation()
  const { value: active, onChange } = useController({ control, name: 'active' }).field
  const { field: kind } = useController({ control, name: 'kind' })
  return (
    <>
      <Rows>
        <SwitchRow
          leading={<ProductPicture productId={productId} width={72} />}
          title={t('listings.onSale')}
          detail={t(active ? 'listings.editor.onSaleHint' : 'listings.off')}
          checked={active}
          onChange={onChange}
        />
        <Column style={styles.turnaround}>
          <FormField
            control={control}
            name="turnaroundDays"
            label={t('listings.basics.turnaround')}
            hint={t('listings.basics.turnaroundHint')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Column>
      </Rows>
      <Section
        title={t('listings.basics.title')}
        hint={isNew ? t('listings.editor.starter') : undefined}
      >
        <ChoiceList
          label={t('listings.kinds.label')}
          choices={priceKinds.map((value) => ({
            value,
            title: t(`listings.kinds.${value}`),
            detail: t(`listings.kinds.${value}Detail`),
          }))}
          value={kind.value}
          onChange={kind.onChange}
        />
        {kind.value !== 'card' && <FormulaFields control={control} kind={kind.value} />}
      </Section>
      {kind.value === 'sqft' && (
        <Section title={t('listings.size.title')} hint={t('listings.size.hint')}>
          <Card>
            <SizeFields control={control} name="minSize" label={t('listings.size.smallest')} />
            <Divider />
            <SizeFields control={control} name="maxSize" label={t('listings.size.largest')} />
          </Card>
        </Section>
      )}
    </>
  )
}

const styles = StyleSheet.create({ turnaround: { padding: space.lg } })
