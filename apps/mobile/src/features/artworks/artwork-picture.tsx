import { type ArtworkCard, routes } from '@printmarket/contract'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { ApiImage } from '@/data/api-image'
import { makeStyles } from '@/ui/theme'
import { lightColors, space } from '@/ui/tokens'
import { type Box, fitInside } from './shape'

export type Side = 'front' | 'back'

/** The widest that a 400 px thumbnail still looks sharp on a phone. */
const THUMBNAIL_POINTS = 200

type Props = {
  artwork: Pick<ArtworkCard, 'id' | 'aspect'>
  side?: Side
  /** Empty where the words beside it say what it is. */
  label?: string
}

/** Only a design has a picture of its back. */
export function sidesOf({ source, pages }: ArtworkCard): Side[] {
  return source === 'ai' && pages > 1 ? ['front', 'back'] : ['front']
}

/** The trimmed sheet, as large as its true shape allows inside a box. */
export function ArtworkPicture({
  artwork,
  box,
  side = 'front',
  label = '',
}: Props & { box: Box }): ReactNode {
  const { width, height } = fitInside(artwork.aspect, box)
  // At a fraction of a point, a line of the paper shows beside the picture.
  const size = { width: Math.ceil(width), height: Math.ceil(height) }
  const isSmall = Math.max(width, height) <= THUMBNAIL_POINTS
  return (
    <View style={[useStyles().sheet, size]}>
      <ApiImage
        route={isSmall ? routes.getArtworkThumbnail : routes.getArtworkPreview}
        id={artwork.id}
        query={{ side }}
        label={label}
        contentFit="fill"
        style={size}
      />
    </View>
  )
}

/** The sheet lying on a table that is as wide as its parent, and `shape` times as wide as it is high. */
export function ArtworkStage({ shape, ...picture }: Props & { shape: number }): ReactNode {
  const styles = useStyles()
  const [box, setBox] = useState<Box>()
  return (
    <View style={[styles.stage, { aspectRatio: shape }]}>
      <View
        style={styles.table}
        // A screen that has been left behind measures nothing.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setBox(layout)}
      >
        {box && <ArtworkPicture {...picture} box={box} />}
      </View>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  // Paper is white in the dark theme too, and shows through a transparent PNG.
  sheet: {
    backgroundColor: lightColors.card,
    outlineColor: colors.hairline,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  stage: { width: '100%', backgroundColor: colors.sunken },
  table: { position: 'absolute', inset: space.md, alignItems: 'center', justifyContent: 'center' },
}))
