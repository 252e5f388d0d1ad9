import BellIcon from 'lucide-react-native/icons/bell'
import BellOffIcon from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { usePreference } from '@/data/use-preference'
import { alerts } from '@/platform/alerts'
import { Button } from '@/ui/button'
import { Rows } from '@/ui/card'
import { Notice } from '@/ui/notice'
import { Row } from '@/ui/row'
import { usePermission } from './use-permission'

/** For the dashboard, until the seller has answered it one way or the other. */
export function NotificationsPrompt(): ReactNode {
  const { t } = useTranslation()
  const [permission, ask] = usePermission()
  const [declined, setDeclined] = usePreference<boolean>('notifications-declined')
  if (permission !== 'unasked' || declined !== null) return null
  return (
    <Notice icon={BellIcon} text={t('notifications.why.seller')}>
      <Button small kind="secondary" label={t('notifications.turnOn')} onPress={ask} />
      <Button small kind="quiet" label={t('ui.notNow')} onPress={() => setDeclined(true)} />
    </Notice>
  )
}

/** For Account. A browser alerts only sellers. */
export function NotificationsSetting({ side }: { side: 'customer' | 'seller' }): ReactNode {
  const { t } = useTranslation()
  const [permission = 'unavailable', ask] = usePermission()
  if (permission === 'unavailable' || (alerts.kind === 'browser' && side === 'customer'))
    return null
  const title = t('notifications.title')
  const openSettings = alerts.kind === 'push' ? () => void Linking.openSettings() : undefined
  const rows = {
    unasked: {
      title: t('notifications.turnOn'),
      detail: t(`notifications.why.${side}`),
      onPress: () => void ask(),
    },
    granted: { title, detail: t('notifications.on'), onPress: openSettings },
    denied: { title, detail: t(`notifications.blocked.${alerts.kind}`), onPress: openSettings },
  }
  return (
    <Rows>
      <Row icon={permission === 'denied' ? BellOffIcon : BellIcon} {...rows[permission]} />
    </Rows>
  )
}
