import { type Artwork, routes } from '@printmarket/contract'
import type { PrintTarget } from '@printmarket/domain'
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
import { Card, Divider } from '@/ui/card'
import { Toggle } from '@/ui/choice-list'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { FieldNote } from '@/ui/text-field'
import { makeStyles } from '@/ui/theme'
import { ArtworkThumb } from './artwork-thumb'
import { useAwaitDesign } from './awaited-design'
import type { ChosenArtwork } from './chosen-artwork'
import { describeArtwork } from './describe'
import { FileCheckPanel } from './file-check'
import { LibrarySheet } from './library-sheet'
import { UploadPhotoButton, UploadStatus, useUpload } from './upload'

type Props = {
  label: string
  value: ChosenArtwork | null
  onChange: (value: ChosenArtwork | null) => void
  /** Null for a job with no size, whose file can't be checked. */
  format: PrintTarget | null
  /** A shop's proof is never a sample, needs no tick, and is not designed here. */
  forProof?: boolean
  error?: string
}

function Chosen({
  value,
  onChange,
  format,
  forProof,
}: Props & { value: ChosenArtwork }): ReactNode {
  const { t } = useTranslation()
  const { artwork, use } = value
  const isChecked = format !== null && !use.sample
  return (
    <Card>
      <Inline gap="md">
        {!isChecked && <ArtworkThumb artwork={artwork} size={88} />}
        <Column gap="none" grow>
          <Text strong numberOfLines={2}>
            {artwork.title}
          </Text>
          <Text size="label" color="muted">
            {describeArtwork(artwork)}
          </Text>
        </Column>
        <IconButton
          icon={XIcon}
          label={t('artworks.field.remove', artwork)}
          onPress={() => onChange(null)}
        />
      </Inline>
      {isChecked && (
        <FileCheckPanel
          key={artwork.id}
          value={value}
          onChange={onChange}
          format={format}
          asksForTick={!forProof}
        />
      )}
      {!forProof && artwork.source === 'upload' && (
        <>
          <Divider />
          <Inline gap="md">
            <Column gap="none" grow>
              <Text size="label" strong aria-hidden>
                {t('artworks.field.sample')}
              </Text>
              <Text size="caption" color="muted">
                {t('artworks.field.sampleDetail')}
              </Text>
            </Column>
            <Toggle
              label={t('artworks.field.sample')}
              checked={use.sample ?? false}
              onChange={(sample) => onChange({ ...value, use: { ...use, sample } })}
            />
          </Inline>
        </>
      )}
    </Card>
  )
}

function Sources({ format, forProof, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const categoryId = format?.categoryId
  const choose = (artwork: Artwork): void => onChange({ artwork, use: {} })
  const upload = useUpload(choose)
  const awaitDesign = useAwaitDesign()
  const products = useApi(routes.listProducts).data?.items
  const [browsing, setBrowsing] = useState(false)
  const suits = ({ productId }: Artwork): boolean =>
    !productId || !format || products?.find(({ id }) => id === productId)?.categoryId === categoryId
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
            {!forProof && (
              <Button
                kind="quiet"
                small
                icon={PenToolIcon}
                label={t('artworks.field.design')}
                onPress={() => {
                  awaitDesign({ suits, take: choose })
                  router.push({
                    pathname: '/design',
                    params: { productId: format?.productId, ...format?.size },
                  })
                }}
              />
            )}
          </Inline>
        </Column>
      )}
      {browsing && (
        <LibrarySheet
          suits={suits}
          emptyText={t('artworks.picker.emptyText')}
          onChoose={choose}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Card>
  )
}

/** The artwork for an item: a new upload, something from the library, or a design yet to be made. */
export function ArtworkField(props: Props): ReactNode {
  const { label, value, error } = props
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Text size="label" strong aria-hidden>
        {label}
      </Text>
      {value ? <Chosen {...props} value={value} /> : <Sources {...props} />}
      <FieldNote error={error} />
    </Column>
  )
}

const useStyles = makeStyles((colors) => ({
  empty: { borderStyle: 'dashed', borderColor: colors.outline },
  others: { justifyContent: 'space-evenly' },
}))
