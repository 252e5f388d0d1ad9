import type { ReactNode } from 'react'
import { FlatList, View } from 'react-native'
import type { LongListProps } from './long-list'

/** FlashList reuses its rows out of order, and the keyboard and screen readers follow the page's order. */
export function LongList<Item extends { id: string }>(props: LongListProps<Item>): ReactNode {
  const { columns, renderItem } = props
  return (
    <FlatList
      key={columns}
      data={props.items}
      numColumns={columns}
      renderItem={({ item }) => (
        <View style={{ width: `${100 / columns}%` }}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      ListFooterComponent={props.footer}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={2}
      initialNumToRender={4 * columns}
      maxToRenderPerBatch={2}
      windowSize={7}
      contentContainerStyle={props.contentStyle}
    />
  )
}
