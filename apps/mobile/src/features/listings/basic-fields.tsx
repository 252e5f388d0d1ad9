import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Card, Rows, Section } from '@/ui/card'
import { SwitchRow } from '@/ui/choice-list'
import { FormField } from '@/ui/form-field'
import { Inline } from '@/ui/layout'
import { ProductPicture } from '../catalogue/product-picture'
import type { ListingControl } from './listing-form'

type Props = { control: ListingControl; productId: string; isNew: boolean }

export function BasicFields({ control, productId, isNew }: Props): ReactNode {
  const { t } = useTranslation()
  const { value: active = true, onChange } = useController({ control, name: 'active' }).field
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
      </Rows>
      <Section
        title={t('listings.basics.title')}
        hint={isNew ? t('listings.editor.starter') : undefined}
      >
        <Card>
          <FormField
            control={control}
            name="basePrice"
            label={t('listings.basics.basePrice')}
            hint={t('listings.basics.basePriceHint')}
            before="₹"
            after={t('listings.basics.aPiece')}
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
              name="turnaroundDays"
              label={t('listings.basics.turnaround')}
              inputMode="numeric"
              selectTextOnFocus
            />
          </Inline>
        </Card>
      </Section>
    </>
  )
}
