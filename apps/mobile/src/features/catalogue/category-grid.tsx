import { routes, term } from '@printmarket/contract'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useApi } from '@/data/queries'
import { Card } from '@/ui/card'
import { Grid } from '@/ui/layout'
import { Loaded, Skeleton } from '@/ui/states'
import { Text } from '@/ui/text'
import { useIsWide } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { ProductPicture } from './product-picture'

export function CategoryGrid(): ReactNode {
  const categories = useApi(routes.listCategories, undefined, { staleTime: 10 * 60_000 })
  const columns = useIsWide() ? 4 : 2
  return (
    <Loaded query={categories} skeleton={<Skeleton height={170} />}>
      {({ items }) => (
        <Grid columns={columns}>
          {items.map(({ id, name, coverProductId }) => (
            <Card
              key={id}
              flush
              onPress={() => router.push(`/categories/${id}`)}
              style={styles.tile}
            >
              <ProductPicture productId={coverProductId} />
              <Text strong style={styles.name}>
                {term(name)}
              </Text>
            </Card>
          ))}
        </Grid>
      )}
    </Loaded>
  )
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 }, name: { padding: space.md } })
