import { routes } from '@printmarket/contract'
import { router } from 'expo-router'
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed'
import MapPinIcon from 'lucide-react-native/icons/map-pin'
import MapPinnedIcon from 'lucide-react-native/icons/map-pinned'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { Chip } from '@/ui/chip'
import { Notice } from '@/ui/notice'
import { areaLabel, useLocation, useLocationChoice } from './use-location'

const MOST_CITIES = 4

/** Speaks up when there is no location, or no shop reaches it, with one tap to somewhere that has shops. */
export function ReachNotice(): ReactNode {
  const { t } = useTranslation()
  const { ready, point, addressId } = useLocation()
  const [, choose] = useLocationChoice()
  const nearby = useApi(
    routes.listSellers,
    { query: { ...point, limit: 1 } },
    { enabled: ready && point !== null },
  )
  const isStuck = ready && (!point || nearby.data?.items.length === 0)
  const areas = useApi(routes.listAreas, undefined, { enabled: isStuck }).data?.items ?? []
  const addresses = useApi(routes.listAddresses).data?.items ?? []
  if (!isStuck) return null

  const words = point ? 'noShops' : 'missing'
  const busiestOfEachCity = areas.filter(
    (area, at) => areas.findIndex(({ city }) => city === area.city) === at,
  )
  return (
    <Notice
      tone={point ? 'amber' : 'neutral'}
      icon={MapPinnedIcon}
      title={t(`location.${words}.title`)}
      text={t(`location.${words}.text`)}
    >
      {!point && (
        <Chip
          icon={LocateFixedIcon}
          label={t('location.none')}
          onPress={() => router.push('/location')}
        />
      )}
      {addresses
        .filter(({ id }) => id !== addressId)
        .slice(0, 2)
        .map(({ id, label }) => (
          <Chip
            key={id}
            icon={MapPinIcon}
            label={label}
            onPress={() => choose({ addressId: id })}
          />
        ))}
      {busiestOfEachCity.slice(0, MOST_CITIES).map((area) => (
        <Chip
          key={area.city}
          label={area.city}
          onPress={() =>
            choose({ point: { lat: area.lat, lng: area.lng }, label: areaLabel(t, area) })
          }
        />
      ))}
    </Notice>
  )
}
