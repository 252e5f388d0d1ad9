import { routes } from '@printmarket/contract'
import { router } from 'expo-router'
import MapPinIcon from 'lucide-react-native/icons/map-pin'
import PlusIcon from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { Rows } from '@/ui/card'
import { Row } from '@/ui/row'
import { Screen } from '@/ui/screen'
import { Empty, Loaded } from '@/ui/states'

export function AddressesScreen(): ReactNode {
  const { t } = useTranslation()
  const addresses = useApi(routes.listAddresses)
  return (
    <Screen
      title={t('accounts.addresses.title')}
      back="/account"
      bar={
        <Button
          icon={PlusIcon}
          label={t('accounts.addresses.add')}
          onPress={() => router.push('/account/addresses/new')}
        />
      }
    >
      <Loaded query={addresses}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon={MapPinIcon}
              title={t('accounts.addresses.emptyTitle')}
              text={t('accounts.addresses.emptyText')}
            />
          ) : (
            <Rows>
              {items.map((address) => (
                <Row
                  key={address.id}
                  icon={MapPinIcon}
                  title={address.label}
                  detail={t('accounts.addresses.full', { replace: address })}
                  onPress={() => router.push(`/account/addresses/${address.id}`)}
                />
              ))}
            </Rows>
          )
        }
      </Loaded>
    </Screen>
  )
}
