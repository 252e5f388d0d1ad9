import { type ArtworkCard, type FileCheck, type Pictured, routes } from '@printmarket/contract'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { ApiImage } from '@/data/api-image'
import { makeStyles } from '@/ui/theme'
import { lightColors, space } from '@/ui/tokens'
import { type Box, fitInside } from './shape'

export type Side = 'front' | 'back'

/** The widest that a 400 px thumbnail still looks sharp on a phone. */
const THUMBNAIL_POINTS = 200

const pictureRoutes = {
  artwork: { small: routes.getArtworkThumbnail, large: routes.getArtworkPreview },
  proof: { small: routes.getProofThumbnail, large: routes.getProofPreview },
}

/** With a `check`, an artwork is pictured as it will be printed, and with a `proofId` under that proof's watermark. */
type Printed = { check?: FileCheck | null; proofId?: string }
export type ShownArtwork = ArtworkCard & Printed

type Props = {
  artwork: Pick<Pictured, 'id' | 'aspect'> & Partial<Pictured> & Pick<Printed, 'proofId'>
  side?: Side
  /** Empty where the words beside it say what it is. */
  label?: string
  /** Drawn over the whole preview, bleed and all. */
  overlay?: (size: Box) => ReactNode
}

/** An upload has a picture of its back only once it is checked. */
export function sidesOf({ source, pages, check }: ShownArtwork): Side[] {
  const count = check?.pages ?? (source === 'ai' ? pages : 1)
  return count > 1 ? ['front', 'back'] : ['front']
}

export function aspectOf({ aspect, check }: Props['artwork']): number {
  return check ? check.size.widthMm / check.size.heightMm : aspect
}

/** The trimmed sheet, as large as its true shape allows inside a box. */
export function ArtworkPicture({
  artwork,
  box,
  side = 'front',
  label = '',
  overlay,
}: Props & { box: Box }): ReactNode {
  const { id, check, proofId } = artwork
  const fitted = fitInside(aspectOf(artwork), box)
  // At a fraction of a point, a line of the paper shows beside the picture.
  const [width, height] = [Math.ceil(fitted.width), Math.ceil(fitted.height)]
  const isSmall = !overlay && Math.max(width, height) <= THUMBNAIL_POINTS
  const route = pictureRoutes[proofId ? 'proof' : 'artwork'][isSmall ? 'small' : 'large']
  const bleed =
    check && route === routes.getArtworkPreview
      ? (width * check.previewBleedMm) / check.size.widthMm
      : 0
  return (
    <View
      style={[useStyles().sheet, { width, height, borderRadius: check?.round ? width / 2 : 0 }]}
    >
      <ApiImage
        route={route}
        id={proofId ?? check?.id ?? id}
        query={{ side }}
        label={label}
        contentFit="fill"
        style={{ width: width + 2 * bleed, height: height + 2 * bleed, margin: -bleed }}
      />
      {overlay?.({ width, height })}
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
    overflow: 'hidden',
    backgroundColor: lightColors.card,
    outlineColor: colors.hairline,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  stage: { width: '100%', backgroundColor: colors.sunken },
  table: { position: 'absolute', inset: space.md, alignItems: 'center', justifyContent: 'center' },
}))
