import { type OwnShop, routes } from '@printmarket/contract'
import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { goBack } from '@/ui/go-back'
import { Screen } from '@/ui/screen'
import { Awaiting } from '@/ui/states'
import { toast } from '@/ui/toast'
import { useFollowSaved } from '@/ui/use-follow-saved'
import { useUnsavedGuard } from '@/ui/use-unsaved-guard'
import { showingShop } from '../listings/showing-listings'
import { HoursFields } from './hours-fields'
import { PauseSwitch } from './pause'
import { ShopFields, ShopProblem } from './shop-fields'
import { shopAsTyped, useShopForm } from './shop-form'
import { TradeFields } from './trade-fields'

const BACK = '/seller/account'

function Settings({ shop }: { shop: OwnShop }): ReactNode {
  const { t } = useTranslation()
  const form = useShopForm(shop)
  const { isDirty } = useFormState({ control: form.control })
  useFollowSaved(shop, isDirty, (newer) => form.reset(shopAsTyped(newer)))
  const leave = useUnsavedGuard(isDirty)
  const update = useAction(routes.updateShop, {
    refreshes: showingShop,
    onSuccess() {
      toast.done(t('ui.saved'))
      leave(() => goBack(BACK))
    },
  })
  return (
    <Screen
      title={t('shops.settings.title')}
      back={BACK}
      bar={
        <>
          <ShopProblem form={form} error={update.error} />
          <Button
            label={t('ui.save')}
            needsNetwork
            busy={update.isPending}
            onPress={form.handleSubmit((body) => update.mutate({ body }))}
          />
        </>
      }
    >
      <PauseSwitch shop={shop} />
      <ShopFields form={form}>
        <HoursFields form={form} />
      </ShopFields>
      <TradeFields form={form} />
    </Screen>
  )
}

export function ShopSettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const shop = useApi(routes.getOwnShop)
  if (shop.data) return <Settings shop={shop.data} />
  return (
    <Screen title={t('shops.settings.title')} back={BACK}>
      <Awaiting query={shop} />
    </Screen>
  )
}
