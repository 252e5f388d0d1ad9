import { type ProductOffer, term } from '@printmarket/contract'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '@/ui/card'
import { Column, Grid, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { useIsWide } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { ProductPicture } from './product-picture'
import { Rating, useDistanceTo } from './shop-facts'

/** A picture beside its words on a phone, and above them where there is room for several across. */
export function ProductTile({
  productId,
  onPress,
  children,
}: {
  productId: string
  onPress: () => void
  children: ReactNode
}): ReactNode {
  const wide = useIsWide()
  return (
    <Card flush onPress={onPress} style={wide ? styles.tile : styles.row}>
      <ProductPicture productId={productId} width={wide ? undefined : 124} />
      <Column gap="xs" grow={!wide} style={wide && styles.words}>
        {children}
      </Column>
    </Card>
  )
}

export function ProductGrid({ children }: { children: ReactNode }): ReactNode {
  return <Grid columns={useIsWide() ? 3 : 1}>{children}</Grid>
}

export function ProductCard({
  product,
  withinKm,
}: {
  product: ProductOffer
  withinKm?: number
}): ReactNode {
  const { t } = useTranslation()
  const { id, name, blurb, fromPrice, fromQty, nearest } = product
  const distance = useDistanceTo(nearest)
  return (
    <ProductTile
      productId={id}
      onPress={() =>
        router.push({ pathname: '/products/[id]', params: { id, ...(withinKm && { withinKm }) } })
      }
    >
      <Text strong>{term(name)}</Text>
      <Text size="caption" color="muted" numberOfLines={2}>
        {term(blurb)}
      </Text>
      {nearest ? (
        <>
          <Text size="label" strong>
            {t('catalogue.from', { total: fromPrice, count: fromQty })}
          </Text>
          <Inline wrap>
            <Rating rating={nearest.rating} />
            {distance ? (
              <Text size="label" color="muted">
                {t('catalogue.nearest', { distance })}
              </Text>
            ) : null}
          </Inline>
        </>
      ) : (
        <Text size="label" color="muted">
          {t('catalogue.notNearby')}
        </Text>
      )}
    </ProductTile>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  words: { padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
})
