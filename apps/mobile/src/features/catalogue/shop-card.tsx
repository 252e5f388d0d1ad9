import type { ShopCard as Shop } from '@printmarket/contract'
import { router } from 'expo-router'
import CircleIcon from 'lucide-react-native/icons/circle'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useMe } from '@/data/use-me'
import { Badge } from '@/ui/badge'
import { Card } from '@/ui/card'
import { Icon } from '@/ui/icon'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { MIN_TARGET, radius } from '@/ui/tokens'
import { Touch } from '@/ui/touch'
import { Rating, useDistanceTo } from './shop-facts'

function ShopSummary({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const distance = useDistanceTo(shop)
  const isOwn = useMe().shopId === shop.id
  return (
    <Column gap="xs" grow>
      <Inline between align="flex-start">
        <Text strong grow numberOfLines={3}>
          {shop.shopName}
        </Text>
        {distance ? (
          <Text size="label" strong style={styles.whole}>
            {distance}
          </Text>
        ) : null}
      </Inline>
      <Inline wrap>
        {isOwn && <Badge tone="accent" label={t('catalogue.yourShop')} />}
        <Rating rating={shop.rating} count={shop.ratingCount} />
        <Text size="label" color="muted">
          {[shop.locality, !distance && shop.city].filter(Boolean).join(', ')}
        </Text>
      </Inline>
      {shop.fromPrice !== null && (
        <Text size="label" color="muted">
          <Text size="label" strong>
            {t('catalogue.from', { total: shop.fromPrice, count: shop.fromQty })}
          </Text>
          {` · ${t('catalogue.ready', { count: shop.turnaroundDays ?? 0 })}`}
        </Text>
      )}
    </Column>
  )
}

/** Stands in for a signboard, so that a list of shops is not one icon repeated. */
function initialsOf(name: string): string {
  const letters = name.split(' ').flatMap((word) => /\p{L}/u.exec(word) ?? [])
  return letters.slice(0, 2).join('').toUpperCase()
}

export function ShopCard({ shop }: { shop: Shop }): ReactNode {
  const styles = useStyles()
  return (
    <Card onPress={() => router.push(`/shops/${shop.id}`)} style={styles.card}>
      <View aria-hidden style={styles.sign}>
        <Text size="title" allowFontScaling={false}>
          {initialsOf(shop.shopName)}
        </Text>
      </View>
      <ShopSummary shop={shop} />
    </Card>
  )
}

/** A shop as one of those to choose from. */
export function ShopChoice({
  shop,
  selected,
  onPress,
}: {
  shop: Shop
  selected: boolean
  onPress: () => void
}): ReactNode {
  const styles = useStyles()
  return (
    <Touch role="radio" aria-checked={selected} onPress={onPress}>
      <Card selected={selected} style={styles.card}>
        <Icon
          icon={selected ? CircleCheckIcon : CircleIcon}
          size={22}
          color={selected ? 'accent' : 'outline'}
        />
        <ShopSummary shop={shop} />
      </Card>
    </Touch>
  )
}

const useStyles = makeStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  whole: { flexShrink: 0 },
  sign: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
}))
