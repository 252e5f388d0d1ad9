import { routes } from '@printmarket/contract'
import { Redirect, router } from 'expo-router'
import PackageIcon from 'lucide-react-native/icons/package'
import SearchIcon from 'lucide-react-native/icons/search'
import SparklesIcon from 'lucide-react-native/icons/sparkles'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useMe } from '@/data/use-me'
import { Card, Section } from '@/ui/card'
import { Icon, type IconType } from '@/ui/icon'
import { Later } from '@/ui/later'
import { Column, Grid, Inline } from '@/ui/layout'
import { Screen } from '@/ui/screen'
import { Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { makeStyles, useIsWide } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { Touch } from '@/ui/touch'
import { CartButton } from '../cart/cart-button'
import { LocationLine } from '../location/location-line'
import { ReachNotice } from '../location/reach-notice'
import { useLocation } from '../location/use-location'
import { DemoBadge } from '../navigation/brand'
import { tabsOf, useChosenSide } from '../navigation/sides'
import { CategoryGrid } from './category-grid'
import { OrderAgain, OrderUnderWay } from './own-orders'
import { ShopCard } from './shop-card'

const SHOPS_SHOWN = 6

function Shortcut({
  icon,
  title,
  detail,
  path,
}: {
  icon: IconType
  title: string
  detail: string
  path: string
}): ReactNode {
  const styles = useStyles()
  return (
    <Card onPress={() => router.navigate(path)} style={styles.shortcut}>
      <Inline>
        <Icon icon={icon} color="accent" />
        <Text strong>{title}</Text>
      </Inline>
      <Text size="caption" color="muted">
        {detail}
      </Text>
    </Card>
  )
}

function NearbyShops(): ReactNode {
  const { t } = useTranslation()
  const { ready, point } = useLocation()
  const shops = useApi(
    routes.listSellers,
    { query: { ...point, limit: SHOPS_SHOWN } },
    { enabled: ready },
  )
  const columns = useIsWide() ? 2 : 1
  if (shops.data?.items.length === 0) return null
  return (
    <Section title={t(point ? 'catalogue.nearbyShops' : 'catalogue.topShops')}>
      <Loaded query={shops}>
        {({ items }) => (
          <Grid columns={columns}>
            {items.map((shop) => (
              <ShopCard key={shop.id} shop={shop} />
            ))}
          </Grid>
        )}
      </Loaded>
    </Section>
  )
}

function CustomerHome(): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const [name] = useMe().name.split(' ')
  const wide = useIsWide()
  return (
    <Screen
      width="wide"
      title={t('catalogue.hello', { name })}
      actions={
        <>
          {!wide && <DemoBadge />}
          <CartButton />
        </>
      }
    >
      <Column style={styles.top}>
        <Column gap="none">
          <LocationLine />
          <Touch onPress={() => router.push('/search')} style={styles.search}>
            <Icon icon={SearchIcon} color="muted" />
            <Text color="muted">{t('catalogue.search')}</Text>
          </Touch>
        </Column>
        <ReachNotice />
        <OrderUnderWay />
        <Grid columns={2}>
          <Shortcut
            icon={SparklesIcon}
            title={t('catalogue.designShortcut')}
            detail={t('catalogue.designShortcutDetail')}
            path="/design"
          />
          <Shortcut
            icon={PackageIcon}
            title={t('catalogue.ordersShortcut')}
            detail={t('catalogue.ordersShortcutDetail')}
            path="/orders"
          />
        </Grid>
      </Column>
      <OrderAgain />
      <Section title={t('catalogue.categories')}>
        <CategoryGrid />
      </Section>
      <Later>
        <NearbyShops />
      </Later>
    </Screen>
  )
}

/** The app's front door, which sends a seller or an agent on to their own. */
export function HomeScreen(): ReactNode {
  const [side = 'customer'] = useChosenSide()
  return side === 'customer' ? <CustomerHome /> : <Redirect href={tabsOf[side][0].path} />
}

const useStyles = makeStyles((colors) => ({
  top: { marginTop: -space.sm },
  search: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  shortcut: { flexGrow: 1, gap: space.xs, padding: space.md },
}))
