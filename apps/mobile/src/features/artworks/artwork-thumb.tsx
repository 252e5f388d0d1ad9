import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { makeStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { Touch } from '@/ui/touch'
import { ArtworkPicture, type ShownArtwork } from './artwork-picture'
import { ArtworkViewer } from './artwork-viewer'

/** An artwork at its true shape in a square. It is a button, which opens a larger preview. */
export function ArtworkThumb({
  artwork,
  size,
}: {
  artwork: ShownArtwork
  size: number
}): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const [open, setOpen] = useState(false)
  const inner = size - 2 * space.xs
  return (
    <>
      <Touch
        aria-label={t('artworks.preview', artwork)}
        onPress={() => setOpen(true)}
        style={[styles.square, { width: size, height: size }]}
      >
        <ArtworkPicture artwork={artwork} box={{ width: inner, height: inner }} />
      </Touch>
      {open && <ArtworkViewer artwork={artwork} onClose={() => setOpen(false)} />}
    </>
  )
}

const useStyles = makeStyles((colors) => ({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
}))
