import { zodResolver } from '@hookform/resolvers/zod'
import { profileInput, routes } from '@printmarket/contract'
import { formatPhone } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAction } from '@/data/use-action'
import { useMe } from '@/data/use-me'
import { Button } from '@/ui/button'
import { FormField } from '@/ui/form-field'
import { goBack } from '@/ui/go-back'
import { ErrorNotice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { useUnsavedGuard } from '@/ui/use-unsaved-guard'
import { useAccountPath } from '../navigation/sides'
import { CopyAccountId } from './copy-account-id'
import { ProfileFields } from './profile-fields'

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation()
  const me = useMe()
  const accountPath = useAccountPath()
  const form = useForm({
    resolver: zodResolver(profileInput),
    defaultValues: {
      role: 'customer' as const,
      name: me.name,
      phone: formatPhone(me.phone),
      gstin: me.gstin ?? '',
    },
  })
  const leave = useUnsavedGuard(form.formState.isDirty)
  const update = useAction(routes.updateProfile, {
    refreshes: [routes.getProfile],
    onSuccess: () => leave(() => goBack(accountPath)),
  })
  const submit = form.handleSubmit(({ role: _role, ...body }) => update.mutate({ body }))
  return (
    <Screen
      title={t('accounts.profile')}
      back={accountPath}
      bar={
        <>
          <ErrorNotice error={update.error} />
          <Button label={t('ui.save')} needsNetwork busy={update.isPending} onPress={submit} />
        </>
      }
    >
      <ProfileFields control={form.control} onSubmit={submit} />
      <FormField
        control={form.control}
        name="gstin"
        label={t('accounts.gstin')}
        hint={t('accounts.gstinHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
      <CopyAccountId />
    </Screen>
  )
}
