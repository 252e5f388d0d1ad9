import { router } from 'expo-router'
import CoinsIcon from 'lucide-react-native/icons/coins'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/ui/chip'
import { useSubscription } from './use-subscription'

export function CreditsChip(): ReactNode {
  const { t } = useTranslation()
  const count = useSubscription().data?.creditsLeft
  return (
    <Chip
      icon={CoinsIcon}
      label={
        count === undefined ? t('subscriptions.title') : t('subscriptions.creditsLeft', { count })
      }
      onPress={() => router.push('/subscription')}
    />
  )
}
