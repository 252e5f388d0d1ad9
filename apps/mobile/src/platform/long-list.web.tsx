import type { ReactNode } from 'react'
import { FlatList, View } from 'react-native'
import type { LongListProps } from './long-list'

type CellProps<Item> = Pick<LongListProps<Item>, 'columns' | 'renderItem'> & { item: Item }

/** The list asks for every row again whenever one scrolls in. As a component, an unchanged one is skipped. */
function Cell<Item>({ item, columns, renderItem }: CellProps<Item>): ReactNode {
  return <View style={{ width: `${100 / columns}%` }}>{renderItem(item)}</View>
}

/** FlashList reuses its rows out of order, and the keyboard and screen readers follow the page's order. */
export function LongList<Item extends { id: string }>(props: LongListProps<Item>): ReactNode {
  const { columns, renderItem } = props
  return (
    <FlatList
      key={columns}
      data={props.items}
      numColumns={columns}
      renderItem={({ item }) => <Cell item={item} columns={columns} renderItem={renderItem} />}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      ListFooterComponent={props.footer}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={2}
      initialNumToRender={4 * columns}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      windowSize={7}
      contentContainerStyle={props.contentStyle}
    />
  )
}
