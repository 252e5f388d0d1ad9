import { sayDistance } from '@printmarket/contract'
import { distanceM, type Point } from '@printmarket/domain'
import StarIcon from 'lucide-react-native/icons/star'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/ui/badge'
import { Icon } from '@/ui/icon'
import { Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { useLocation } from '../location/use-location'

/** How far a shop is from the customer, measured on the device. Null with no location. */
export function useDistanceTo(shop: Point | null): string | null {
  const { point } = useLocation()
  return point && shop && sayDistance(distanceM(point, shop))
}

export function Rating({ rating, count }: { rating: number | null; count?: number }): ReactNode {
  const { t } = useTranslation()
  if (rating === null) return <Badge label={t('catalogue.unrated')} tone="cyan" />
  const score = rating.toFixed(1)
  return (
    <Inline gap="xs" role="img" aria-label={t('catalogue.ratingLabel', { rating: score })}>
      <Icon icon={StarIcon} size={14} color="amber" filled />
      <Text size="label" strong>
        {count === undefined ? score : t('catalogue.rated', { rating: score, count })}
      </Text>
    </Inline>
  )
}
