import {
  type CSSProperties,
  Fragment,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react'
import { View } from 'react-native'
import type { MessageLogProps } from './message-log'

/** A reversed column scrolls from its end, so `scrollTop` is 0 at the newest and negative above it. */
const scroller: CSSProperties = {
  flex: '1 1 0',
  display: 'flex',
  flexDirection: 'column-reverse',
  overflowY: 'auto',
}

/** Oldest first in the page, as it is on screen. An inverted list would be read out backwards. */
export function MessageLog<Item extends { id: string }>({
  ref,
  newestFirst,
  followsWithin,
  onLookingBack,
  onTopReached,
  ...props
}: MessageLogProps<Item>): ReactNode {
  const log = useRef<HTMLDivElement>(null)
  useImperativeHandle(ref, () => ({ showNewest: () => log.current?.scrollTo({ top: 0 }) }))

  function notePlace(): void {
    if (!log.current) return
    const { scrollTop, scrollHeight, clientHeight } = log.current
    onLookingBack(-scrollTop > followsWithin)
    if (clientHeight > 0 && scrollHeight + scrollTop < 2 * clientHeight) onTopReached()
  }
  // A page of short messages may leave nothing to scroll.
  const onGrown = useEffectEvent(notePlace)
  useEffect(() => onGrown(), [newestFirst.length])

  const rows = newestFirst.map((item, index) => (
    <Fragment key={item.id}>{props.renderItem({ item, index })}</Fragment>
  ))
  return (
    <div
      ref={log}
      role="log"
      tabIndex={0}
      aria-label={props.label}
      onScroll={notePlace}
      style={scroller}
    >
      <View style={props.contentStyle}>
        {props.top}
        {rows.reverse()}
      </View>
    </div>
  )
}
