import { routes, type Shop } from '@printmarket/contract'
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

/** Takes effect at once, without Save. */
export function PauseSwitch({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation()
  const { asked, setPaused } = usePause()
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
  if (!useApi(routes.getOwnShop).data?.paused) return null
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
