import type { Near } from '@printmarket/contract'
import { distanceFiltersKm } from '@printmarket/domain'
import { router, useLocalSearchParams } from 'expo-router'
import StoreIcon from 'lucide-react-native/icons/store'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { ChoiceChips } from '@/ui/chip'
import { Empty } from '@/ui/states'
import { useLocation } from '../location/use-location'

/** Where to look and how far. The distance is in the address, so it survives Back and a reload. */
export function useNear(): { ready: boolean; near: Near } {
  const { ready, point } = useLocation()
  const params = useLocalSearchParams<{ withinKm?: string }>()
  return {
    ready,
    near: point
      ? { ...point, withinKm: distanceFiltersKm.find((km) => String(km) === params.withinKm) }
      : {},
  }
}

export function DistanceFilter(): ReactNode {
  const { t } = useTranslation()
  const { near } = useNear()
  if (near.lat === undefined) return null
  const choices = [
    { value: undefined, label: t('catalogue.anyDistance') },
    ...distanceFiltersKm.map((km) => ({ value: km, label: t('catalogue.km', { km }) })),
  ]
  return (
    <ChoiceChips<number | undefined>
      scroll
      label={t('catalogue.distance')}
      choices={choices}
      value={near.withinKm}
      onChange={(withinKm) => router.setParams({ withinKm })}
    />
  )
}

export function NoShopsInRange(): ReactNode {
  const { t } = useTranslation()
  const isFiltered = useNear().near.withinKm !== undefined
  return (
    <Empty
      icon={StoreIcon}
      title={t('catalogue.noShops.title')}
      text={t(isFiltered ? 'catalogue.noShops.filtered' : 'catalogue.noShops.text')}
    >
      {isFiltered ? (
        <Button
          kind="secondary"
          label={t('catalogue.noShops.widen')}
          onPress={() => router.setParams({ withinKm: undefined })}
        />
      ) : (
        <Button
          kind="secondary"
          label={t('catalogue.noShops.move')}
          onPress={() => router.push('/location')}
        />
      )}
    </Empty>
  )
}
