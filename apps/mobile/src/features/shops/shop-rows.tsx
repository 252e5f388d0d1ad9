import { router } from 'expo-router'
import LandmarkIcon from 'lucide-react-native/icons/landmark'
import QrCodeIcon from 'lucide-react-native/icons/qr-code'
import StarIcon from 'lucide-react-native/icons/star'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Rows } from '@/ui/card'
import { Row } from '@/ui/row'

/** The seller's screens that have no tab. */
export function ShopRows(): ReactNode {
  const { t } = useTranslation()
  return (
    <Rows>
      <Row
        icon={LandmarkIcon}
        title={t('shops.earnings')}
        onPress={() => router.push('/seller/earnings')}
      />
      <Row
        icon={StarIcon}
        title={t('reviews.title')}
        onPress={() => router.push('/seller/reviews')}
      />
      <Row
        icon={QrCodeIcon}
        title={t('shops.share.title')}
        detail={t('shops.share.rowDetail')}
        onPress={() => router.push('/seller/share')}
      />
    </Rows>
  )
}
