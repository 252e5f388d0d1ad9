import { type Artwork, type DesignPicture, routes } from '@printmarket/contract'
import ImagePlusIcon from 'lucide-react-native/icons/image-plus'
import ImagesIcon from 'lucide-react-native/icons/images'
import UploadIcon from 'lucide-react-native/icons/upload'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ApiImage } from '@/data/api-image'
import { pickPhoto } from '@/platform/pick-file'
import { Button } from '@/ui/button'
import { ChoiceChips } from '@/ui/chip'
import { Column } from '@/ui/layout'
import { Row } from '@/ui/row'
import { Sheet } from '@/ui/sheet'
import { FieldNote } from '@/ui/text-field'
import { lightColors, radius } from '@/ui/tokens'
import { LibrarySheet } from '../artworks/library-sheet'
import { UploadStatus, useUpload } from '../artworks/upload'

type Props = { picture: DesignPicture | null; onChange: (picture: DesignPicture | null) => void }

const roles = ['logo', 'photo'] as const

function OwnPicture({ id, size }: { id: string; size: number }): ReactNode {
  return (
    <ApiImage
      route={routes.getArtworkThumbnail}
      id={id}
      label=""
      contentFit="contain"
      style={[styles.picture, { width: size, height: size }]}
    />
  )
}

function PictureSheet({ picture, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const [artworkId, setArtworkId] = useState(picture?.artworkId)
  const [role, setRole] = useState(picture?.role ?? 'logo')
  const [browsing, setBrowsing] = useState(false)
  const choose = ({ id }: Artwork): void => setArtworkId(id)
  const upload = useUpload(choose)

  function finish(chosen: DesignPicture | null): void {
    onClose()
    onChange(chosen)
  }

  return (
    <Sheet
      open
      title={t('designs.picture.title')}
      onClose={onClose}
      bar={
        artworkId && (
          <>
            <Button label={t('designs.picture.use')} onPress={() => finish({ artworkId, role })} />
            {picture && (
              <Button
                kind="quiet"
                label={t('designs.picture.remove')}
                onPress={() => finish(null)}
              />
            )}
          </>
        )
      }
    >
      {artworkId && (
        <Column gap="sm" align="center">
          <OwnPicture id={artworkId} size={160} />
          <ChoiceChips
            label={t('designs.picture.role')}
            choices={roles.map((value) => ({ value, label: t(`designs.picture.roles.${value}`) }))}
            value={role}
            onChange={setRole}
          />
          <FieldNote hint={t(`designs.picture.roleHints.${role}`)} />
        </Column>
      )}
      <UploadStatus upload={upload} />
      <Column gap="sm">
        <Button
          kind="secondary"
          icon={UploadIcon}
          label={t('designs.picture.upload')}
          needsNetwork
          busy={Boolean(upload.sending)}
          onPress={() => upload.start(pickPhoto)}
        />
        <Button
          kind="secondary"
          icon={ImagesIcon}
          label={t('artworks.field.library')}
          onPress={() => setBrowsing(true)}
        />
      </Column>
      {browsing && (
        <LibrarySheet
          suits={({ format }) => format !== 'pdf'}
          emptyText={t('designs.picture.emptyLibrary')}
          onChoose={choose}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Sheet>
  )
}

/** The customer's own logo or photo, for a design to carry. */
export function PictureRow({ picture, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  return (
    <>
      <Row
        icon={picture ? undefined : ImagePlusIcon}
        leading={picture && <OwnPicture id={picture.artworkId} size={40} />}
        title={t('designs.picture.title')}
        detail={t(picture ? `designs.picture.usedAs.${picture.role}` : 'designs.picture.optional')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PictureSheet picture={picture} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  picture: { borderRadius: radius.control, backgroundColor: lightColors.card },
})
