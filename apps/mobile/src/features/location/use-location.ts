import { type Address, type Area, routes } from '@printmarket/contract'
import type { Point } from '@printmarket/domain'
import { useQuery } from '@tanstack/react-query'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { DEVICE_KEY } from '@/data/offline-cache'
import { useApi } from '@/data/queries'
import { usePreference } from '@/data/use-preference'
import { locateDevice } from '@/platform/device-location'

/** What the customer has picked to browse from. With no choice made, it is the device. */
type LocationChoice = 'device' | { addressId: string } | { point: Point; label: string }

export function useLocationChoice(): [
  LocationChoice | null | undefined,
  (choice: LocationChoice) => void,
] {
  return usePreference<LocationChoice>('location')
}

export function areaLabel(t: TFunction, area: Area): string {
  return area.locality ? t('location.area', { replace: area }) : area.city
}

export type Location = {
  /** False for the moment before the stored choice and the addresses are known. */
  ready: boolean
  /** Null when neither the device nor an address says where the customer is. */
  point: Point | null
  label: string
  addressId?: string
}

function at({ id, lat, lng, label, line }: Address): Omit<Location, 'ready'> {
  return { point: { lat, lng }, label: `${label} · ${line}`, addressId: id }
}

/** Where the customer is browsing from: their choice, or else the device, or else their first address. */
export function useLocation(): Location {
  const { t } = useTranslation()
  const [choice] = useLocationChoice()
  const addresses = useApi(routes.listAddresses)
  const usesDevice = choice === null || choice === 'device'
  const device = useQuery({
    queryKey: DEVICE_KEY,
    queryFn: () => locateDevice({ pressed: false }),
    enabled: usesDevice,
    staleTime: ({ state }) => (state.data === 'denied' ? Infinity : 10 * 60_000),
  })

  function resolve(): Omit<Location, 'ready'> {
    const saved = addresses.data?.items ?? []
    if (usesDevice && typeof device.data === 'object')
      return { point: device.data, label: t('location.device') }
    if (choice && choice !== 'device' && 'point' in choice) return choice
    const address =
      saved.find(({ id }) => choice && choice !== 'device' && id === choice.addressId) ?? saved[0]
    return address ? at(address) : { point: null, label: t('location.none') }
  }
  return { ready: choice !== undefined && !addresses.isLoading, ...resolve() }
}
