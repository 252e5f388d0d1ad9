import ZoomInIcon from 'lucide-react-native/icons/zoom-in'
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out'
import { type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type GestureResponderEvent, View } from 'react-native'
import { IconButton } from '@/ui/icon-button'
import { Inline } from '@/ui/layout'
import { makeStyles } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { ArtworkPicture, aspectOf, type ShownArtwork, type Side } from './artwork-picture'
import { type Box, fitInside } from './shape'
import {
  type Finger,
  followFingers,
  keptInFrame,
  MOST_ZOOM,
  WHOLE,
  type Zoom,
  zoomedBy,
} from './zoom'

const STEP = 2

/** Without this, a phone's browser takes a pinch for itself. */
const ownGestures: object = { touchAction: 'none' }

function fingersOf({ nativeEvent }: GestureResponderEvent): Finger[] {
  return nativeEvent.touches.map(({ pageX, pageY }) => ({ pageX, pageY }))
}

/** Pinch and drag, or use the buttons. The children go beside those. */
export function ZoomableArtwork({
  artwork,
  side,
  children,
}: {
  artwork: ShownArtwork
  side: Side
  children: ReactNode
}): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const [frame, setFrame] = useState<Box>()
  const [{ scale, x, y }, setZoom] = useState(WHOLE)
  const fingers = useRef<Finger[]>([])

  function change(next: (zoom: Zoom) => Zoom): void {
    if (frame)
      setZoom((zoom) => keptInFrame(next(zoom), fitInside(aspectOf(artwork), frame), frame))
  }

  return (
    <>
      <View
        style={[styles.window, ownGestures]}
        onStartShouldSetResponder={() => true}
        onResponderStart={(event) => (fingers.current = fingersOf(event))}
        onResponderMove={(event) => {
          const [from, to] = [fingers.current, fingersOf(event)]
          fingers.current = to
          change((zoom) => followFingers(zoom, from, to))
        }}
      >
        <View
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          style={[styles.frame, { transform: [{ translateX: x }, { translateY: y }] }]}
        >
          {frame && (
            <ArtworkPicture
              artwork={artwork}
              side={side}
              label={t(`artworks.sideOf.${side}`, artwork)}
              box={{ width: frame.width * scale, height: frame.height * scale }}
            />
          )}
        </View>
      </View>
      <Inline style={styles.controls}>
        <Inline grow>{children}</Inline>
        <IconButton
          icon={ZoomOutIcon}
          label={t('artworks.zoomOut')}
          disabled={scale === 1}
          onPress={() => change((zoom) => zoomedBy(zoom, 1 / STEP))}
        />
        <IconButton
          icon={ZoomInIcon}
          label={t('artworks.zoomIn')}
          disabled={scale === MOST_ZOOM}
          onPress={() => change((zoom) => zoomedBy(zoom, STEP))}
        />
      </Inline>
    </>
  )
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, overflow: 'hidden', backgroundColor: colors.sunken },
  frame: {
    position: 'absolute',
    inset: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  controls: { paddingHorizontal: space.lg, paddingVertical: space.md },
}))
