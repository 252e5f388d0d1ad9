import { routes } from '@printmarket/contract'
import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAction } from '@/data/use-action'
import { useMe } from '@/data/use-me'
import { Button } from '@/ui/button'
import { Screen } from '@/ui/screen'
import { useUnsavedGuard } from '@/ui/use-unsaved-guard'
import { useSwitchSide } from '../accounts/use-switch-side'
import { ProductsStep } from './products-step'
import { ShopFields, ShopProblem } from './shop-fields'
import { useShopForm } from './shop-form'

function ShopStep(): ReactNode {
  const { t } = useTranslation()
  const form = useShopForm()
  const switchSide = useSwitchSide()
  useUnsavedGuard(useFormState({ control: form.control }).isDirty)
  const create = useAction(routes.createShop, { refreshes: [routes.getProfile] })
  return (
    <Screen
      title={t('shops.onboarding.title')}
      subtitle={t('shops.onboarding.step', { step: 1 })}
      actions={
        <Button
          small
          kind="quiet"
          label={t('shops.onboarding.leave')}
          onPress={() => switchSide('customer')}
        />
      }
      bar={
        <>
          <ShopProblem form={form} error={create.error} />
          <Button
            label={t('shops.onboarding.open')}
            needsNetwork
            busy={create.isPending}
            onPress={form.handleSubmit((body) => create.mutate({ body }))}
          />
        </>
      }
    >
      <ShopFields form={form} />
    </Screen>
  )
}

/** Having a shop is what moves it on, so a reload stays on the same step. */
export function OnboardingScreen(): ReactNode {
  const { shopId } = useMe()
  const { bottom } = useSafeAreaInsets()
  return (
    <View style={{ flex: 1, paddingBottom: bottom }}>
      {shopId ? <ProductsStep /> : <ShopStep />}
    </View>
  )
}
