import { zodResolver } from '@hookform/resolvers/zod'
import { profileInput, routes } from '@printmarket/contract'
import ShoppingBagIcon from 'lucide-react-native/icons/shopping-bag'
import StoreIcon from 'lucide-react-native/icons/store'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { Section } from '@/ui/card'
import { ChoiceList } from '@/ui/choice-list'
import { Icon } from '@/ui/icon'
import { ErrorNotice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { ProfileFields } from './profile-fields'
import { signOut } from './sign-in'

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const form = useForm({
    resolver: zodResolver(profileInput),
    defaultValues: { role: 'customer' as const, name: '', phone: '' },
  })
  const { field: role } = useController({ control: form.control, name: 'role' })
  const create = useAction(routes.createProfile, { refreshes: [routes.getProfile] })
  const submit = form.handleSubmit((body) => create.mutate({ body }))
  return (
    <View role="main" style={{ flex: 1, paddingBottom: bottom }}>
      <Screen
        title={t('accounts.welcome.title')}
        actions={<Button kind="quiet" small label={t('accounts.signOut')} onPress={signOut} />}
        bar={
          <>
            <ErrorNotice error={create.error} />
            <Button
              label={t('accounts.welcome.next')}
              needsNetwork
              busy={create.isPending}
              onPress={submit}
            />
          </>
        }
      >
        <Section title={t('accounts.welcome.role')} hint={t('accounts.welcome.roleHint')}>
          <ChoiceList
            label={t('accounts.welcome.role')}
            value={role.value}
            onChange={role.onChange}
            choices={profileInput.shape.role.options.map((value) => ({
              value,
              title: t(`accounts.welcome.${value}`),
              detail: t(`accounts.welcome.${value}Detail`),
              trailing: (
                <Icon
                  icon={value === 'seller' ? StoreIcon : ShoppingBagIcon}
                  size={24}
                  color="muted"
                />
              ),
            }))}
          />
        </Section>
        <Section title={t('accounts.welcome.about')}>
          <ProfileFields control={form.control} onSubmit={submit} />
        </Section>
      </Screen>
    </View>
  )
}
