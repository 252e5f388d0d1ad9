import {
  type CSSProperties,
  type ReactNode,
  startTransition,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react'
import { ScrollView, type ScrollViewInstance, type ViewStyle } from 'react-native'
import { type ListWindow, windowOver } from './list-window'
import type { LongListProps } from './long-list'

const FIRST_LINES = 4
/** How many screenfuls are drawn past each edge. */
const REACH = 1.5
const SURVEY_EVERY_MS = 100
const UNSURVEYED = { first: 0, end: 0, abovePx: 0, belowPx: 0, count: 0 }

// Contained, so that a row coming in does not lay out the rest of the page again.
const contained = { flex: 1, contain: 'strict' } as ViewStyle
const row: CSSProperties = { display: 'flex', flexDirection: 'column' }

type RowProps<Item> = Pick<LongListProps<Item>, 'renderItem'> & { item: Item }

/** As a component, a row that has not changed is skipped when another comes in. */
function Row<Item extends { id: string }>({ item, renderItem }: RowProps<Item>): ReactNode {
  return (
    <div data-id={item.id} style={row}>
      {renderItem(item)}
    </div>
  )
}

/** A browser holds the reader's place by a row, and must not take a gap for one. */
function Gap({ height }: { height: number }): ReactNode {
  return <div style={{ height, overflowAnchor: 'none' }} />
}

/**
 * FlashList reuses its rows out of the order that the keyboard and screen readers follow. FlatList draws
 * each new row in one piece, and all the others again with it, which drops frames on a slow phone.
 */
export function LongList<Item extends { id: string }>(props: LongListProps<Item>): ReactNode {
  const { items = [], columns, renderItem, onEndReached } = props
  const scroller = useRef<Element & ScrollViewInstance>(null)
  const body = useRef<HTMLDivElement>(null)
  const heights = useRef(new Map<string | undefined, number>())
  const [surveyed, setSurveyed] = useState<ListWindow & { count: number }>()

  function survey(): void {
    const screen = scroller.current?.getBoundingClientRect()
    // A screen that has been left behind measures nothing, and keeps what it had.
    if (!screen?.height || !body.current) return
    for (const each of body.current.querySelectorAll<HTMLElement>(':scope > div > [data-id]'))
      heights.current.set(each.dataset.id, each.getBoundingClientRect().height)
    const topPx = screen.top - body.current.getBoundingClientRect().top
    const window = windowOver(
      items.map(({ id }) => heights.current.get(id)),
      columns,
      { fromPx: topPx - REACH * screen.height, toPx: topPx + (1 + REACH) * screen.height },
    )
    const next = { ...window, count: items.length }
    // As a transition, drawing gives way to every frame of a scroll.
    if (JSON.stringify(next) !== JSON.stringify(surveyed)) startTransition(() => setSurveyed(next))
  }

  const { first, end, abovePx, belowPx, count } = surveyed ?? UNSURVEYED
  // Rows that have just come are drawn at once, as far as the first screenful. Their size sets off a survey.
  const shown = items.slice(first, count === items.length ? end : end + FIRST_LINES * columns)

  const wantsMore = end === items.length && count === end && onEndReached !== undefined
  const readMore = useEffectEvent(() => onEndReached?.())
  useEffect(() => {
    if (wantsMore) readMore()
  }, [wantsMore])

  const grid = { display: 'grid', gridTemplateColumns: `repeat(${columns}, minmax(0, 1fr))` }
  return (
    <ScrollView
      ref={scroller}
      style={contained}
      contentContainerStyle={props.contentStyle}
      scrollEventThrottle={SURVEY_EVERY_MS}
      onScroll={survey}
      onLayout={survey}
      onContentSizeChange={survey}
    >
      {props.header}
      {items.length === 0 && props.empty}
      <div ref={body}>
        <Gap height={abovePx} />
        <div style={columns > 1 ? grid : undefined}>
          {shown.map((item) => (
            <Row key={item.id} item={item} renderItem={renderItem} />
          ))}
        </div>
        <Gap height={belowPx} />
      </div>
      {props.footer}
    </ScrollView>
  )
}
