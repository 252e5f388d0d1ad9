import { routes } from '@printmarket/contract'
import { router } from 'expo-router'
import ShoppingCartIcon from 'lucide-react-native/icons/shopping-cart'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { IconButton } from '@/ui/icon-button'

export function CartButton(): ReactNode {
  const { t } = useTranslation()
  const count = useApi(routes.getCart).data?.groups.flatMap((group) => group.items).length ?? 0
  return (
    <IconButton
      icon={ShoppingCartIcon}
      label={t('cart.button', { count })}
      count={count}
      onPress={() => router.navigate('/cart')}
    />
  )
}
