import { sheetNames } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Section } from '@/ui/card'
import { ChoiceChips } from '@/ui/chip'
import { FormField } from '@/ui/form-field'
import { Column } from '@/ui/layout'
import type { ShopForm } from './shop-form'

/** What a shop can trade without, and so is not asked for when it opens. */
export function TradeFields({ form: { control } }: { form: ShopForm }): ReactNode {
  const { t } = useTranslation()
  const { field: sheet } = useController({ control, name: 'sheetSize' })
  return (
    <>
      <Column gap="lg">
        <FormField
          control={control}
          name="upiId"
          label={t('shops.form.upiId')}
          hint={t('shops.form.upiIdHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="gstin"
          label={t('accounts.gstin')}
          hint={t('shops.form.gstinHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Column>
      <Section title={t('shops.form.sheet')} hint={t('shops.form.sheetHint')}>
        <ChoiceChips
          label={t('shops.form.sheet')}
          choices={sheetNames.map((value) => ({ value, label: t(`shops.form.sheets.${value}`) }))}
          value={sheet.value}
          onChange={sheet.onChange}
        />
      </Section>
    </>
  )
}
