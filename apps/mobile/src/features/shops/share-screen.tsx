import { type OwnShop, routes } from '@printmarket/contract'
import { router } from 'expo-router'
import CopyIcon from 'lucide-react-native/icons/copy'
import EyeIcon from 'lucide-react-native/icons/eye'
import QrCodeIcon from 'lucide-react-native/icons/qr-code'
import SettingsIcon from 'lucide-react-native/icons/settings'
import Share2Icon from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { shareText } from '@/platform/share-text'
import { Button } from '@/ui/button'
import { Card, Rows, Section } from '@/ui/card'
import { SwitchRow } from '@/ui/choice-list'
import { copy } from '@/ui/copy'
import { Column, Inline } from '@/ui/layout'
import { QrCode } from '@/ui/qr-code'
import { Row } from '@/ui/row'
import { Screen } from '@/ui/screen'
import { Empty, Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { toast } from '@/ui/toast'
import { PosterButton } from '../documents/poster-button'
import { shareShop, shopLink } from './shop-link'

function PublicSwitch({ shop }: { shop: OwnShop }): ReactNode {
  const { t } = useTranslation()
  const update = useAction(routes.updateShop, {
    refreshes: [routes.getOwnShop, routes.getSeller],
    onError: (error) => toast.error(error.message),
  })
  return (
    <SwitchRow
      title={t('shops.share.public')}
      detail={t('shops.share.publicDetail')}
      checked={update.isPending ? Boolean(update.variables.body.isPublic) : shop.isPublic}
      onChange={(isPublic) => update.mutate({ body: { isPublic } })}
    />
  )
}

function Sharing({ shop }: { shop: OwnShop }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Section title={t('shops.share.link')} hint={t('shops.share.linkHint')}>
        <Card>
          <Column align="center">
            <QrCode text={shopLink(shop)} label={t('shops.share.code')} size={168} />
          </Column>
          <Text size="label" color="muted" center selectable>
            {shopLink(shop)}
          </Text>
          <Inline>
            <Button
              grow
              kind={shareText ? 'secondary' : undefined}
              icon={CopyIcon}
              label={t('shops.share.copy')}
              onPress={() => copy(shopLink(shop), t('shops.share.copied'))}
            />
            {shareText && (
              <Button
                grow
                icon={Share2Icon}
                label={t('shops.share.share')}
                onPress={() => shareShop(t, shop)}
              />
            )}
          </Inline>
        </Card>
      </Section>
      <Section title={t('shops.share.poster')} hint={t('shops.share.posterHint')}>
        <PosterButton />
      </Section>
    </>
  )
}

export function ShareShopScreen(): ReactNode {
  const { t } = useTranslation()
  const ownShop = useApi(routes.getOwnShop)
  return (
    <Screen title={t('shops.share.title')} back="/seller/account">
      <Loaded query={ownShop}>
        {(shop) => (
          <>
            <Rows>
              <PublicSwitch shop={shop} />
            </Rows>
            {shop.isPublic ? (
              <Sharing shop={shop} />
            ) : (
              <Empty
                icon={QrCodeIcon}
                title={t('shops.share.offTitle')}
                text={t('shops.share.offText')}
              />
            )}
            <Rows>
              <Row
                icon={EyeIcon}
                title={t('shops.share.view')}
                onPress={() => router.push(`/shops/${shop.id}`)}
              />
              <Row
                icon={SettingsIcon}
                title={t(
                  shop.address && shop.hours.length > 0
                    ? 'shops.share.change'
                    : 'shops.share.complete',
                )}
                onPress={() => router.push('/seller/shop')}
              />
            </Rows>
          </>
        )}
      </Loaded>
    </Screen>
  )
}
