import { type Artwork, routes } from '@printmarket/contract'
import { router } from 'expo-router'
import EllipsisVerticalIcon from 'lucide-react-native/icons/ellipsis-vertical'
import ImagesIcon from 'lucide-react-native/icons/images'
import UploadIcon from 'lucide-react-native/icons/upload'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePagedApi } from '@/data/queries'
import { pickDocument } from '@/platform/pick-file'
import { Button } from '@/ui/button'
import { IconButton } from '@/ui/icon-button'
import { Inline } from '@/ui/layout'
import { PagedList } from '@/ui/paged-list'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { Text } from '@/ui/text'
import { useIsWide } from '@/ui/theme'
import { ArtworkTile } from '../artworks/artwork-tile'
import { ArtworkViewer } from '../artworks/artwork-viewer'
import { UploadPhotoButton, UploadStatus, useUpload } from '../artworks/upload'
import { orderArtwork } from './artwork-routes'
import { LibraryItemSheet } from './library-item-sheet'
import { ProductSheet } from './product-sheet'

function UploadBar(): ReactNode {
  const { t } = useTranslation()
  const upload = useUpload()
  return (
    <>
      <UploadStatus upload={upload} />
      {!upload.sending && (
        <>
          <UploadPhotoButton upload={upload} />
          <Inline gap="lg">
            <Text size="label" color="muted" grow>
              {t('artworks.upload.limits')}
            </Text>
            <Button
              icon={UploadIcon}
              label={t('artworks.upload.button')}
              needsNetwork
              onPress={() => upload.start(pickDocument)}
            />
          </Inline>
        </>
      )}
    </>
  )
}

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation()
  const library = usePagedApi(routes.listArtworks)
  const columns = useIsWide() ? 4 : 2
  const [open, setOpen] = useState<{ as: 'preview' | 'options' | 'order'; artwork: Artwork }>()
  const close = (): void => setOpen(undefined)

  /** A design knows its product, and an upload has to be asked for one. */
  function order(artwork: Artwork, productId = artwork.productId): void {
    setOpen(productId ? undefined : { as: 'order', artwork })
    if (productId) orderArtwork(artwork, productId)
  }

  return (
    <Screen
      title={t('designs.library.title')}
      back="/design"
      width="wide"
      fixed
      bar={<UploadBar />}
    >
      <PagedList
        query={library}
        columns={columns}
        renderItem={(artwork) => (
          <ArtworkTile
            artwork={artwork}
            onPress={() =>
              artwork.source === 'ai'
                ? router.push(`/designs/${artwork.id}`)
                : setOpen({ as: 'preview', artwork })
            }
            action={
              <IconButton
                icon={EllipsisVerticalIcon}
                label={t('designs.library.options', artwork)}
                onPress={() => setOpen({ as: 'options', artwork })}
              />
            }
          />
        )}
        empty={
          <Empty
            icon={ImagesIcon}
            title={t('designs.library.emptyTitle')}
            text={t('designs.library.emptyText')}
          >
            <Button
              kind="secondary"
              label={t('designs.library.make')}
              onPress={() => router.dismissTo('/design')}
            />
          </Empty>
        }
      />
      {open?.as === 'preview' && <ArtworkViewer artwork={open.artwork} onClose={close} />}
      {open?.as === 'options' && (
        <LibraryItemSheet
          artwork={open.artwork}
          onOrder={() => order(open.artwork)}
          onClose={close}
        />
      )}
      {open?.as === 'order' && (
        <ProductSheet
          title={t('designs.product.title')}
          onChoose={({ id }) => order(open.artwork, id)}
          onClose={close}
        />
      )}
    </Screen>
  )
}
