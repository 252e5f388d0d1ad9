import { type OwnShop, routes } from '@printmarket/contract'
import { router } from 'expo-router'
import CirclePauseIcon from 'lucide-react-native/icons/circle-pause'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { Rows } from '@/ui/card'
import { SwitchRow } from '@/ui/choice-list'
import { Notice } from '@/ui/notice'
import { toast } from '@/ui/toast'
import { showingShop } from '../listings/showing-listings'

function usePause(): { asked: boolean | undefined; setPaused: (paused: boolean) => void } {
  const update = useAction(routes.updateShop, {
    refreshes: showingShop,
    onError: (error) => toast.error(error.message),
  })
  return {
    asked: update.isPending ? update.variables.body.paused : undefined,
    setPaused: (paused) => update.mutate({ body: { paused } }),
  }
}

function SuspendedNotice(): ReactNode {
  const { t } = useTranslation()
  return (
    <Notice tone="red" title={t('shops.pause.suspended')} text={t('shops.pause.suspendedText')}>
      <Button
        small
        kind="secondary"
        label={t('shops.pause.appeal')}
        onPress={() => router.push('/seller/help')}
      />
    </Notice>
  )
}

/** Takes effect at once, without Save. */
export function PauseSwitch({ shop }: { shop: OwnShop }): ReactNode {
  const { t } = useTranslation()
  const { asked, setPaused } = usePause()
  if (shop.suspended) return <SuspendedNotice />
  const paused = asked ?? shop.paused
  return (
    <Rows>
      <SwitchRow
        title={t('shops.pause.open')}
        detail={t(paused ? 'shops.pause.pausedDetail' : 'shops.pause.openDetail')}
        checked={!paused}
        onChange={(open) => setPaused(!open)}
      />
    </Rows>
  )
}

export function PausedNotice(): ReactNode {
  const { t } = useTranslation()
  const { asked, setPaused } = usePause()
  const shop = useApi(routes.getOwnShop).data
  if (!shop?.paused) return null
  if (shop.suspended) return <SuspendedNotice />
  return (
    <Notice
      tone="amber"
      icon={CirclePauseIcon}
      title={t('shops.pause.title')}
      text={t('shops.pause.text')}
    >
      <Button
        small
        kind="secondary"
        label={t('shops.pause.resume')}
        needsNetwork
        busy={asked !== undefined}
        onPress={() => setPaused(false)}
      />
    </Notice>
  )
}
