import { formatPhone } from '@printmarket/domain'
import PhoneIcon from 'lucide-react-native/icons/phone'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './button'
import { openLink } from './open-link'

export function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useTranslation()
  return (
    <Button
      kind="secondary"
      small
      icon={PhoneIcon}
      label={t('ui.call')}
      spokenLabel={t('ui.callWho', { name })}
      onPress={() => openLink(`tel:${phone}`, t('ui.cannotCall', { phone: formatPhone(phone) }))}
    />
  )
}
