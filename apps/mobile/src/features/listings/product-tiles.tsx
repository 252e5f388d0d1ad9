import { type ProductCard, routes, term } from '@printmarket/contract'
import CheckIcon from 'lucide-react-native/icons/check'
import { Fragment, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useApi } from '@/data/queries'
import { Section } from '@/ui/card'
import { Icon } from '@/ui/icon'
import { Column, Grid } from '@/ui/layout'
import { Awaiting, Skeleton } from '@/ui/states'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { Touch } from '@/ui/touch'
import { ProductPicture } from '../catalogue/product-picture'

/** Any narrower, or with larger text, and a name such as Newspaper breaks in the middle. */
const THREE_FIT_FROM = 330

type TileProps = {
  product: ProductCard
  note?: string
  /** Makes the tile a checkbox. */
  checked?: boolean
  onPress: () => void
}

export function ProductTile({ product, note, checked, onPress }: TileProps): ReactNode {
  const styles = useStyles()
  const isCheckbox = checked !== undefined
  return (
    <Touch
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.tile, checked && styles.chosen]}
    >
      <ProductPicture productId={product.id} />
      <Column gap="none" style={styles.words}>
        <Text size="label" strong>
          {term(product.name)}
        </Text>
        {note ? (
          <Text size="caption" color="muted">
            {note}
          </Text>
        ) : null}
      </Column>
      {isCheckbox && (
        <View style={[styles.mark, checked && styles.marked]}>
          {checked && <Icon icon={CheckIcon} size={16} color="onAccent" />}
        </View>
      )}
    </Touch>
  )
}

/** The whole catalogue, a shelf for each category. */
export function ProductShelves({ tile }: { tile: (product: ProductCard) => ReactNode }): ReactNode {
  const categories = useApi(routes.listCategories)
  const products = useApi(routes.listProducts)
  const { width, fontScale } = useWindowDimensions()
  if (!categories.data || !products.data)
    return (
      <Awaiting
        query={categories.data ? products : categories}
        skeleton={<Skeleton rows={4} height={150} />}
      />
    )
  const all = products.data.items
  return categories.data.items.map((category) => (
    <Section key={category.id} title={term(category.name)}>
      <Grid columns={width / fontScale < THREE_FIT_FROM ? 2 : 3}>
        {all
          .filter((product) => product.categoryId === category.id)
          .map((product) => (
            <Fragment key={product.id}>{tile(product)}</Fragment>
          ))}
      </Grid>
    </Section>
  ))
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  words: { padding: space.sm },
  mark: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  marked: { borderColor: colors.accent, backgroundColor: colors.accent },
}))
