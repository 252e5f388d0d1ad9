import type { Role } from '@printmarket/contract'
import { formatPhone } from '@printmarket/domain'
import { router } from 'expo-router'
import CircleUserRoundIcon from 'lucide-react-native/icons/circle-user-round'
import CoinsIcon from 'lucide-react-native/icons/coins'
import HeadsetIcon from 'lucide-react-native/icons/headset'
import ImagesIcon from 'lucide-react-native/icons/images'
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy'
import LogOutIcon from 'lucide-react-native/icons/log-out'
import MapPinIcon from 'lucide-react-native/icons/map-pin'
import SettingsIcon from 'lucide-react-native/icons/settings'
import ShoppingBagIcon from 'lucide-react-native/icons/shopping-bag'
import StoreIcon from 'lucide-react-native/icons/store'
import TrashIcon from 'lucide-react-native/icons/trash'
import WalletIcon from 'lucide-react-native/icons/wallet'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/data/use-me'
import { Badge } from '@/ui/badge'
import { Rows } from '@/ui/card'
import { Icon } from '@/ui/icon'
import { Inline } from '@/ui/layout'
import { Row } from '@/ui/row'
import { Screen } from '@/ui/screen'
import { useIsWide } from '@/ui/theme'
import { LanguageSetting } from '../language/language-choice'
import { DemoBadge } from '../navigation/brand'
import { NotificationsSetting } from '../notifications/permission-prompts'
import { ShopRows } from '../shops/shop-rows'
import { signOut } from './sign-in'
import { useSwitchSide } from './use-switch-side'

const sideIcons = { customer: ShoppingBagIcon, seller: StoreIcon, support: HeadsetIcon }

function AccountScreen({ side }: { side: Role }): ReactNode {
  const { t } = useTranslation()
  const me = useMe()
  const wide = useIsWide()
  const switchSide = useSwitchSide()
  const isAgent = me.roles.includes('support')
  const otherSides = (['customer', 'seller', 'support'] as const).filter(
    (other) => other !== side && (other !== 'support' || isAgent),
  )
  return (
    <Screen title={t('accounts.title')} actions={!wide && <DemoBadge />}>
      <Rows>
        <Row
          leading={<Icon icon={CircleUserRoundIcon} size={40} color="accent" />}
          title={me.name}
          detail={formatPhone(me.phone)}
          onPress={() => router.push('/account/profile')}
        >
          {isAgent && (
            <Inline>
              <Badge tone="cyan" label={t('accounts.agent')} />
            </Inline>
          )}
        </Row>
      </Rows>
      {side === 'seller' && <ShopRows />}
      {side !== 'support' && (
        <Rows>
          {side === 'seller' && (
            <Row
              icon={SettingsIcon}
              title={t('accounts.shopSettings')}
              onPress={() => router.push('/seller/shop')}
            />
          )}
          {side === 'customer' && (
            <Row
              icon={MapPinIcon}
              title={t('accounts.addresses.title')}
              onPress={() => router.push('/account/addresses')}
            />
          )}
          {side === 'customer' && (
            <Row
              icon={ImagesIcon}
              title={t('designs.library.title')}
              onPress={() => router.push('/library')}
            />
          )}
          <Row
            icon={WalletIcon}
            title={t('accounts.wallet')}
            onPress={() => router.push('/wallet')}
          />
          {side === 'customer' && (
            <Row
              icon={CoinsIcon}
              title={t('subscriptions.title')}
              onPress={() => router.push('/subscription')}
            />
          )}
          <Row
            icon={LifeBuoyIcon}
            title={t('support.help.title')}
            onPress={() => router.push(side === 'seller' ? '/seller/help' : '/help')}
          />
        </Rows>
      )}
      <LanguageSetting />
      {side !== 'support' && <NotificationsSetting side={side} />}
      <Rows>
        {otherSides.map((other) => (
          <Row
            key={other}
            icon={sideIcons[other]}
            title={t(`accounts.switchTo.${other}`)}
            onPress={() => switchSide(other)}
          />
        ))}
        <Row icon={LogOutIcon} title={t('accounts.signOut')} trailing={null} onPress={signOut} />
      </Rows>
      <Rows>
        <Row
          danger
          icon={TrashIcon}
          title={t('deletion.title')}
          detail={t('deletion.rowDetail')}
          onPress={() => router.push('/account/delete')}
        />
      </Rows>
    </Screen>
  )
}

export const CustomerAccountScreen = (): ReactNode => <AccountScreen side="customer" />
export const SellerAccountScreen = (): ReactNode => <AccountScreen side="seller" />
export const SupportAccountScreen = (): ReactNode => <AccountScreen side="support" />
