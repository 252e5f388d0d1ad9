import { mapLink, offsetPoint, type Point } from '@printmarket/domain'
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down'
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left'
import ArrowRightIcon from 'lucide-react-native/icons/arrow-right'
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up'
import MapPinIcon from 'lucide-react-native/icons/map-pin'
import { Fragment, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type GestureResponderEvent, View } from 'react-native'
import { Button } from '@/ui/button'
import { Card } from '@/ui/card'
import { Icon } from '@/ui/icon'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { openLink } from '@/ui/open-link'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'

const SQUARE_PX = 36
const SQUARE_M = 100
const HEIGHT = 5 * SQUARE_PX
const PIN = 36
const LINES = Array.from({ length: 21 }, (_, line) => (line - 10) * SQUARE_PX)
const nudges = [
  ['west', ArrowLeftIcon, 0, -1],
  ['north', ArrowUpIcon, 1, 0],
  ['south', ArrowDownIcon, -1, 0],
  ['east', ArrowRightIcon, 0, 1],
] as const

type Drag = { startX: number; startY: number; x: number; y: number }

/** A plain grid of distances in place of a map. The dot is where the pin began. */
export function PinGrid({
  origin,
  value,
  onChange,
}: {
  origin: Point
  value: Point
  onChange: (point: Point) => void
}): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const [drag, setDrag] = useState<Drag>()
  const square = offsetPoint(origin, SQUARE_M, SQUARE_M)
  const x = ((value.lng - origin.lng) / (square.lng - origin.lng)) * SQUARE_PX
  const y = ((origin.lat - value.lat) / (square.lat - origin.lat)) * SQUARE_PX
  // At rest the pin is in the middle and the ground has moved, so there is always room to drag further.
  const ground = { transform: [{ translateX: -x % SQUARE_PX }, { translateY: -y % SQUARE_PX }] }
  const moveBy = (north: number, east: number): void =>
    onChange(offsetPoint(value, north * SQUARE_M, east * SQUARE_M))

  const dragging = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }: GestureResponderEvent) {
      setDrag({ startX: nativeEvent.pageX, startY: nativeEvent.pageY, x: 0, y: 0 })
      // Keeps the page from scrolling under the finger on Android.
      return true
    },
    onResponderMove: ({ nativeEvent }: GestureResponderEvent) =>
      drag &&
      setDrag({ ...drag, x: nativeEvent.pageX - drag.startX, y: nativeEvent.pageY - drag.startY }),
    onResponderRelease() {
      if (drag) moveBy(-drag.y / SQUARE_PX, drag.x / SQUARE_PX)
      setDrag(undefined)
    },
    onResponderTerminate: () => setDrag(undefined),
  }

  return (
    <Card flush>
      <View aria-hidden style={styles.grid}>
        <View style={[styles.centre, ground]}>
          {LINES.map((at) => (
            <Fragment key={at}>
              <View style={[styles.down, { left: at }]} />
              <View style={[styles.across, { top: at }]} />
            </Fragment>
          ))}
        </View>
        <View
          style={[
            styles.centre,
            styles.dot,
            { transform: [{ translateX: -x }, { translateY: -y }] },
          ]}
        />
        <View
          testID="pin"
          {...dragging}
          style={[
            styles.centre,
            styles.pin,
            { transform: [{ translateX: drag?.x ?? 0 }, { translateY: drag?.y ?? 0 }] },
          ]}
        >
          <Icon icon={MapPinIcon} size={PIN} color="accent" />
        </View>
      </View>
      <Inline wrap between gap="none" style={styles.footer}>
        <Column gap="none" style={styles.words}>
          <Text
            size="label"
            strong
            selectable
          >{`${value.lat.toFixed(5)}, ${value.lng.toFixed(5)}`}</Text>
          <Text size="caption" color="muted">
            {t('location.picker.grid', { metres: SQUARE_M })}
          </Text>
        </Column>
        <Inline gap="none">
          {nudges.map(([name, icon, north, east]) => (
            <IconButton
              key={name}
              icon={icon}
              color="muted"
              label={t(`location.picker.${name}`)}
              onPress={() => moveBy(north, east)}
            />
          ))}
        </Inline>
        <Button
          small
          kind="quiet"

          label={t('location.picker.onMap')}
          onPress={() => openLink(mapLink(value))}
        />
      </Inline>
    </Card>
  )
}

const useStyles = makeStyles((colors) => ({
  grid: { height: HEIGHT, overflow: 'hidden', backgroundColor: colors.sunken, userSelect: 'none' },
  centre: { position: 'absolute', left: '50%', top: '50%' },
  down: {
    position: 'absolute',
    top: -HEIGHT,
    width: 1,
    height: 2 * HEIGHT,
    backgroundColor: colors.hairline,
  },
  across: {
    position: 'absolute',
    left: -12 * SQUARE_PX,
    width: 24 * SQUARE_PX,
    height: 1,
    backgroundColor: colors.hairline,
  },
  dot: {
    width: 8,
    height: 8,
    margin: -4,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  pin: { padding: space.md, marginLeft: -PIN / 2 - space.md, marginTop: -PIN - space.md },
  footer: { paddingHorizontal: space.md, paddingVertical: space.xs },
  words: { flexGrow: 1, flexBasis: 130, paddingVertical: space.xs },
}))
