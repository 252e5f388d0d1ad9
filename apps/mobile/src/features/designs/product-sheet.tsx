import { type ProductCard, routes, term } from '@printmarket/contract'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useApi } from '@/data/queries'
import { Card } from '@/ui/card'
import { Grid } from '@/ui/layout'
import { Sheet } from '@/ui/sheet'
import { Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { space } from '@/ui/tokens'
import { ProductPicture } from '../catalogue/product-picture'

type Props = {
  title: string
  chosenId?: string
  onChoose: (product: ProductCard) => void
  onClose: () => void
  bar?: ReactNode
}

/** Every product, by its picture. */
export function ProductSheet({ chosenId, onChoose, ...sheet }: Props): ReactNode {
  const products = useApi(routes.listProducts)
  return (
    <Sheet open {...sheet}>
      <Loaded query={products}>
        {({ items }) => (
          <Grid columns={3}>
            {items.map((product) => (
              <Card
                key={product.id}
                flush
                selected={product.id === chosenId}
                onPress={() => onChoose(product)}
                style={styles.tile}
              >
                <ProductPicture productId={product.id} />
                <Text
                  size="caption"
                  strong
                  center
                  color={product.id === chosenId ? 'accent' : 'ink'}
                  style={styles.name}
                >
                  {term(product.name)}
                </Text>
              </Card>
            ))}
          </Grid>
        )}
      </Loaded>
    </Sheet>
  )
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 }, name: { padding: space.sm } })
