import { formatPhone } from '@printmarket/domain'
import PhoneIcon from 'lucide-react-native/icons/phone'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { Button } from './button'
import { toast } from './toast'

export function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useTranslation()
  const sayNumber = (): void => toast.error(t('ui.cannotCall', { phone: formatPhone(phone) }))
  return (
    <Button
      kind="secondary"
      small
      icon={PhoneIcon}
      label={t('ui.call')}
      spokenLabel={t('ui.callWho', { name })}
      onPress={() => Linking.openURL(`tel:${phone}`).catch(sayNumber)}
    />
  )
}
