import { isRefusal, routes } from '@printmarket/contract'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useApi } from '@/data/queries'
import { useBackButton } from '@/platform/use-back-button'
import { Button } from '@/ui/button'
import { Column, Inline } from '@/ui/layout'
import { Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { contentWidths, space } from '@/ui/tokens'
import { SignInScreen } from '../accounts/sign-in-screen'
import { Brand, DemoBadge } from '../navigation/brand'
import { ShopReviews } from '../reviews/shop-reviews'
import { type Errand, ShopFront } from './shop-front'
import { keepErrand } from './waiting-errand'

/** Where a shop's link leads somebody who is signed out. */
export function VisitorScreen({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const page = useApi(routes.getPublicShop, { id: shopId })
  const [signingIn, setSigningIn] = useState(false)
  useBackButton(signingIn, () => {
    setSigningIn(false)
    return true
  })
  function signInFor(errand?: Errand): void {
    keepErrand(shopId, errand)
    setSigningIn(true)
  }

  if (isRefusal(page.error, 'not_found')) return <SignInScreen />
  if (signingIn)
    return <SignInScreen shopName={page.data?.shopName} onBack={() => setSigningIn(false)} />
  return (
    <ScrollView role="main" tabIndex={0} contentContainerStyle={{ paddingBottom: bottom }}>
      <Column gap="xl" style={styles.page}>
        <Inline>
          <Brand />
          <Inline grow>
            <DemoBadge />
          </Inline>
          <Button
            small
            kind="secondary"
            label={t('shops.page.signIn')}
            onPress={() => signInFor()}
          />
        </Inline>
        <Loaded query={page}>
          {(shop) => (
            <>
              <Text size="display" heading={1} style={styles.name}>
                {shop.shopName}
              </Text>
              <ShopFront shop={shop} onErrand={signInFor} />
              <ShopReviews shopId={shopId} route={routes.listPublicShopReviews} />
            </>
          )}
        </Loaded>
      </Column>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: contentWidths.wide,
    alignSelf: 'center',
    padding: space.lg,
    paddingBottom: space.xxl,
  },
  name: { marginBottom: -space.md },
})
