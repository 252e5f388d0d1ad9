import { routes } from '@printmarket/contract'
import type { Point } from '@printmarket/domain'
import { useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import CheckIcon from 'lucide-react-native/icons/check'
import MapPinIcon from 'lucide-react-native/icons/map-pin'
import PlusIcon from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { DEVICE_KEY } from '@/data/offline-cache'
import { useApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { Rows, Section } from '@/ui/card'
import { goBack } from '@/ui/go-back'
import { Icon } from '@/ui/icon'
import { Row } from '@/ui/row'
import { Screen } from '@/ui/screen'
import { PlacePicker } from './place-picker'
import { areaLabel, useLocation, useLocationChoice } from './use-location'

export function LocationScreen(): ReactNode {
  const { t } = useTranslation()
  const queryClient = useQueryClient()
  const { addressId } = useLocation()
  const [, choose] = useLocationChoice()
  const addresses = useApi(routes.listAddresses).data?.items ?? []
  const [pinned, setPinned] = useState<{ point: Point; label: string }>()
  const settle: typeof choose = (choice) => {
    choose(choice)
    goBack('/')
  }
  return (
    <Screen
      title={t('location.title')}
      back="/"
      bar={pinned && <Button label={t('location.use')} onPress={() => settle(pinned)} />}
    >
      <PlacePicker
        value={pinned?.point ?? null}
        onChange={(point, area, source) => {
          if (source === 'device') {
            queryClient.setQueryData(DEVICE_KEY, point)
            settle('device')
          } else if (area) settle({ point, label: areaLabel(t, area) })
          else setPinned({ point, label: t('location.pinned') })
        }}
      />
      <Section title={t('accounts.addresses.title')}>
        <Rows>
          {addresses.map((address) => (
            <Row
              key={address.id}
              icon={MapPinIcon}
              title={address.label}
              detail={t('accounts.addresses.full', { replace: address })}
              trailing={address.id === addressId ? <Icon icon={CheckIcon} color="accent" /> : null}
              onPress={() => settle({ addressId: address.id })}
            />
          ))}
          <Row
            icon={PlusIcon}
            title={t('accounts.addresses.add')}
            onPress={() => router.push('/account/addresses/new')}
          />
        </Rows>
      </Section>
    </Screen>
  )
}
