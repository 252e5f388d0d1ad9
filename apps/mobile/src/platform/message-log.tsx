import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react'
import { FlatList, type StyleProp, type ViewStyle } from 'react-native'

export type MessageLogHandle = { showNewest: () => void }

export type MessageLogProps<Item> = {
  ref: Ref<MessageLogHandle>
  label: string
  newestFirst: Item[]
  renderItem: (entry: { item: Item; index: number }) => ReactElement
  /** Stands above the oldest. */
  top: ReactElement | undefined
  onTopReached: () => void
  /** Nearer the end than this many points, the list follows new messages. */
  followsWithin: number
  onLookingBack: (lookingBack: boolean) => void
  contentStyle: StyleProp<ViewStyle>
}

/** A list that opens at its end, where the newest is, and grows both ways without losing its place. */
export function MessageLog<Item extends { id: string }>({
  ref,
  followsWithin,
  onLookingBack,
  ...props
}: MessageLogProps<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null)
  useImperativeHandle(ref, () => ({
    showNewest: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
  }))
  return (
    <FlatList
      ref={list}
      inverted
      role="log"
      aria-label={props.label}
      data={props.newestFirst}
      renderItem={props.renderItem}
      initialNumToRender={15}
      ListFooterComponent={props.top}
      onEndReached={props.onTopReached}
      onEndReachedThreshold={1}
      onScroll={({ nativeEvent }) => onLookingBack(nativeEvent.contentOffset.y > followsWithin)}
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: followsWithin,
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={props.contentStyle}
    />
  )
}
