import XIcon from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ChoiceChips } from '@/ui/chip'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { Overlay } from '@/ui/overlay'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { type ShownArtwork, type Side, sidesOf } from './artwork-picture'
import { describeArtwork } from './describe'
import { ZoomableArtwork } from './zoomable-artwork'

type Props = { artwork: ShownArtwork; firstSide?: Side; onClose: () => void }

/** Nothing, for an artwork with only one side to show. */
export function SideChips({
  artwork,
  side,
  onChange,
}: {
  artwork: ShownArtwork
  side: Side
  onChange: (side: Side) => void
}): ReactNode {
  const { t } = useTranslation()
  const choices = sidesOf(artwork).map((value) => ({ value, label: t(`artworks.sides.${value}`) }))
  if (choices.length < 2) return null
  return (
    <ChoiceChips label={t('artworks.side')} choices={choices} value={side} onChange={onChange} />
  )
}

/** An artwork on the whole screen, to be read closely. */
export function ArtworkViewer({ artwork, firstSide = 'front', onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const [side, setSide] = useState(firstSide)
  return (
    <Overlay label={artwork.title} onClose={onClose}>
      <View
        style={[
          styles.viewer,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <Inline style={styles.header}>
          <Column gap="none" grow>
            <Text size="title" heading={2} numberOfLines={1}>
              {artwork.title}
            </Text>
            <Text size="caption" color="muted">
              {describeArtwork(artwork)}
            </Text>
          </Column>
          <IconButton icon={XIcon} label={t('ui.close')} onPress={onClose} />
        </Inline>
        <ZoomableArtwork artwork={artwork} side={side}>
          <SideChips artwork={artwork} side={side} onChange={setSide} />
          {artwork.source === 'upload' && !artwork.check && artwork.pages > 1 && (
            <Text size="label" color="muted">
              {t('artworks.firstPage', { count: artwork.pages })}
            </Text>
          )}
        </ZoomableArtwork>
      </View>
    </Overlay>
  )
}

const useStyles = makeStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.ground },
  header: { padding: space.sm, paddingLeft: space.lg },
}))
