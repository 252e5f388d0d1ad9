import { routes, type ShopPage } from '@printmarket/contract'
import { shopReaches } from '@printmarket/domain'
import { router, useLocalSearchParams } from 'expo-router'
import Share2Icon from 'lucide-react-native/icons/share-2'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useMe } from '@/data/use-me'
import { IconButton } from '@/ui/icon-button'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Loaded } from '@/ui/states'
import { CartButton } from '../cart/cart-button'
import { useOpenThread } from '../chat/use-open-thread'
import { useLocation } from '../location/use-location'
import { ShopReviews } from '../reviews/shop-reviews'
import { type Errand, ShopFront } from '../shops/shop-front'
import { shareShop } from '../shops/shop-link'
import { takeErrand } from '../shops/waiting-errand'
import { ReportButton } from '../support/report-button'
import { useDistanceTo } from './shop-facts'

function CustomersView({ shop }: { shop: ShopPage }): ReactNode {
  const { t } = useTranslation()
  const { point } = useLocation()
  const distance = useDistanceTo(shop)
  const isOwn = useMe().shopId === shop.id
  const chat = useOpenThread()

  function carryOut(errand: Errand): void {
    if (errand !== 'chat') router.push(`/customise/${errand.listingId}`)
    else if (!isOwn) chat.open({ type: 'seller', sellerId: shop.id })
  }
  const resume = useEffectEvent(carryOut)
  useEffect(() => {
    const errand = takeErrand(shop.id)
    if (errand) resume(errand)
  }, [shop.id])

  const beyondReach = shop.deliveryMethods.includes('collect') ? 'collectOnly' : 'outOfRange'
  return (
    <>
      <ShopFront
        shop={shop}
        isOwn={isOwn}
        distance={distance}
        openingChat={chat.opening}
        onErrand={carryOut}
      >
        {point && !shopReaches(shop, point) && !shop.paused && (
          <Notice tone="amber" text={t(`catalogue.shop.${beyondReach}`)} />
        )}
      </ShopFront>
      <ShopReviews shopId={shop.id} route={routes.listSellerReviews} />
      {!isOwn && <ReportButton kind="shop" targetId={shop.id} />}
    </>
  )
}

export function ShopScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const page = useApi(routes.getSeller, { id })
  const shop = page.data
  return (
    <Screen
      width="wide"
      title={shop?.shopName ?? t('catalogue.shop.title')}
      back="/"
      actions={
        <>
          {shop?.isPublic && (
            <IconButton
              icon={Share2Icon}
              label={t('shops.share.share')}
              onPress={() => shareShop(t, shop)}
            />
          )}
          <CartButton />
        </>
      }
    >
      <Loaded query={page}>{(loaded) => <CustomersView shop={loaded} />}</Loaded>
    </Screen>
  )
}
