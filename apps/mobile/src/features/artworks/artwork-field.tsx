import { type Artwork, type ArtworkCard, routes } from '@printmarket/contract'
import type { SizeMm } from '@printmarket/domain'
import { router } from 'expo-router'
import ImagesIcon from 'lucide-react-native/icons/images'
import PenToolIcon from 'lucide-react-native/icons/pen-tool'
import UploadIcon from 'lucide-react-native/icons/upload'
import XIcon from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { pickDocument } from '@/platform/pick-file'
import { Button } from '@/ui/button'
import { Card } from '@/ui/card'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { FieldNote } from '@/ui/text-field'
import { makeStyles } from '@/ui/theme'
import { ArtworkThumb } from './artwork-thumb'
import { useAwaitDesign } from './awaited-design'
import { describeArtwork } from './describe'
import { LibrarySheet } from './library-sheet'
import { suitsSize } from './shape'
import { UploadPhotoButton, UploadStatus, useUpload } from './upload'

type Props = {
  label: string
  value: ArtworkCard | null
  onChange: (artwork: ArtworkCard | null) => void
  categoryId: string
  size: SizeMm
  error?: string
}

function Chosen({
  artwork,
  size,
  onRemove,
}: {
  artwork: ArtworkCard
  size: SizeMm
  onRemove: () => void
}): ReactNode {
  const { t } = useTranslation()
  return (
    <Card>
      <Inline gap="md">
        <ArtworkThumb artwork={artwork} size={88} />
        <Column gap="none" grow>
          <Text strong numberOfLines={2}>
            {artwork.title}
          </Text>
          <Text size="label" color="muted">
            {describeArtwork(artwork)}
          </Text>
        </Column>
        <IconButton icon={XIcon} label={t('artworks.field.remove', artwork)} onPress={onRemove} />
      </Inline>
      {artwork.source === 'ai' && <FieldNote hint={t('artworks.field.laidOutAgain')} />}
      {artwork.source === 'upload' && !suitsSize(artwork.aspect, size) && (
        <Notice tone="amber" text={t('artworks.field.otherShape')} />
      )}
    </Card>
  )
}

function Sources({ categoryId, onChange }: Pick<Props, 'categoryId' | 'onChange'>): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const upload = useUpload(onChange)
  const awaitDesign = useAwaitDesign()
  const products = useApi(routes.listProducts).data?.items
  const [browsing, setBrowsing] = useState(false)
  const suits = ({ productId }: Artwork): boolean =>
    !productId || products?.find(({ id }) => id === productId)?.categoryId === categoryId
  return (
    <Card style={styles.empty}>
      <UploadStatus upload={upload} />
      {!upload.sending && (
        <Column gap="sm">
          <Button
            kind="secondary"
            icon={UploadIcon}
            label={t('artworks.field.upload')}
            needsNetwork
            onPress={() => upload.start(pickDocument)}
          />
          <UploadPhotoButton upload={upload} />
          <Text size="caption" color="muted" center>
            {t('artworks.upload.limits')}
          </Text>
          <Inline wrap gap="none" style={styles.others}>
            <Button
              kind="quiet"
              small
              icon={ImagesIcon}
              label={t('artworks.field.library')}
              onPress={() => setBrowsing(true)}
            />
            <Button
              kind="quiet"
              small
              icon={PenToolIcon}
              label={t('artworks.field.design')}
              onPress={() => {
                awaitDesign({ suits, take: onChange })
                router.push({ pathname: '/design', params: { categoryId } })
              }}
            />
          </Inline>
        </Column>
      )}
      {browsing && (
        <LibrarySheet
          suits={suits}
          emptyText={t('artworks.picker.emptyText')}
          onChoose={onChange}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Card>
  )
}

/** The artwork for an item: a new upload, something from the library, or a design yet to be made. */
export function ArtworkField({
  label,
  value,
  onChange,
  categoryId,
  size,
  error,
}: Props): ReactNode {
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Text size="label" strong aria-hidden>
        {label}
      </Text>
      {value ? (
        <Chosen artwork={value} size={size} onRemove={() => onChange(null)} />
      ) : (
        <Sources categoryId={categoryId} onChange={onChange} />
      )}
      <FieldNote error={error} />
    </Column>
  )
}

const useStyles = makeStyles((colors) => ({
  empty: { borderStyle: 'dashed', borderColor: colors.outline },
  others: { justifyContent: 'space-evenly' },
}))
