import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { LongList } from '@/platform/long-list'
import { Button } from './button'
import { Column } from './layout'
import { Awaiting, type Loading, Skeleton } from './states'
import { space } from './tokens'

type Paged<Item> = Loading<Item[]> & {
  hasNextPage: boolean
  isFetchNextPageError: boolean
  fetchNextPage: () => unknown
}

type Props<Item> = {
  query: Paged<Item>
  renderItem: (item: Item) => ReactElement
  empty: ReactNode
  header?: ReactNode
  /** For tiles, side by side. */
  columns?: number
}

/** A long list with all its states. It scrolls by itself, so its screen is `fixed`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  columns = 1,
}: Props<Item>): ReactNode {
  const { t } = useTranslation()
  const [refreshing, setRefreshing] = useState(false)
  const canReadOn = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError
  const more = query.isFetchNextPageError ? (
    <Button kind="secondary" label={t('ui.retry')} onPress={query.fetchNextPage} />
  ) : (
    <Skeleton rows={1} />
  )
  return (
    <LongList
      items={query.data}
      columns={columns}
      renderItem={(item) => (
        <View style={[styles.item, columns > 1 && styles.tile]}>{renderItem(item)}</View>
      )}
      header={
        header ? (
          <Column gap="lg" style={styles.header}>
            {header}
          </Column>
        ) : undefined
      }
      empty={
        <View style={columns > 1 && styles.tile}>
          {query.data ? empty : <Awaiting query={query} />}
        </View>
      }
      footer={query.hasNextPage ? more : undefined}
      onEndReached={canReadOn ? () => void query.fetchNextPage() : undefined}
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true)
        void Promise.resolve(query.refetch()).finally(() => setRefreshing(false))
      }}
      contentStyle={columns > 1 ? styles.tiles : styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { paddingBottom: space.lg },
  item: { paddingBottom: space.md },
  tiles: { paddingVertical: space.lg, paddingHorizontal: space.lg - space.md / 2 },
  tile: { flexGrow: 1, paddingHorizontal: space.md / 2 },
})
