import type { profileInput } from '@printmarket/contract'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { FormField } from '@/ui/form-field'
import { Column } from '@/ui/layout'

export function ProfileFields({
  control,
  onSubmit,
}: {
  control: Control<z.input<typeof profileInput>>
  onSubmit: () => void
}): ReactNode {
  const { t } = useTranslation()
  return (
    <Column gap="lg">
      <FormField
        control={control}
        name="name"
        label={t('accounts.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="phone"
        label={t('accounts.phone')}
        hint={t('accounts.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={() => onSubmit()}
      />
    </Column>
  )
}
