import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

export type LongListProps<Item> = {
  items: Item[] | undefined
  columns: number
  renderItem: (item: Item) => ReactElement
  header: ReactElement | undefined
  empty: ReactElement
  footer: ReactElement | undefined
  /** Undefined while no more can be read. */
  onEndReached: (() => void) | undefined
  refreshing: boolean
  onRefresh: () => void
  contentStyle: StyleProp<ViewStyle>
}

export function LongList<Item extends { id: string }>(props: LongListProps<Item>): ReactNode {
  return (
    <FlashList
      data={props.items}
      keyExtractor={(item) => item.id}
      numColumns={props.columns}
      renderItem={({ item }) => props.renderItem(item)}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      ListFooterComponent={props.footer}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
      refreshing={props.refreshing}
      onRefresh={props.onRefresh}
      // New things arrive at the top, and should be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={props.contentStyle}
    />
  )
}
