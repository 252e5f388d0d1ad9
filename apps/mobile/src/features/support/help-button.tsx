import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { useOpenThread } from '../chat/use-open-thread'

export function HelpButton({ orderId }: { orderId?: string }): ReactNode {
  const { t } = useTranslation()
  const { open, opening } = useOpenThread()
  return (
    <Button
      kind="quiet"
      icon={LifeBuoyIcon}
      label={t(orderId ? 'support.help.orderButton' : 'support.help.button')}
      needsNetwork
      busy={opening}
      onPress={() => open({ type: 'support', orderId })}
    />
  )
}
