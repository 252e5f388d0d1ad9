import { type Artwork, routes } from '@printmarket/contract'
import ImagesIcon from 'lucide-react-native/icons/images'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { usePagedApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { Grid } from '@/ui/layout'
import { Sheet } from '@/ui/sheet'
import { Empty, Loaded } from '@/ui/states'
import { ArtworkTile } from './artwork-tile'

type Props = {
  /** Which of the library's artworks can be used here. */
  suits: (artwork: Artwork) => boolean
  emptyText: string
  onChoose: (artwork: Artwork) => void
  onClose: () => void
}

export function LibrarySheet({ suits, emptyText, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const library = usePagedApi(routes.listArtworks)
  return (
    <Sheet open title={t('artworks.picker.title')} onClose={onClose}>
      <Loaded query={library}>
        {(all) =>
          all.some(suits) || library.hasNextPage ? (
            <Grid columns={2}>
              {all.filter(suits).map((artwork) => (
                <ArtworkTile
                  key={artwork.id}
                  artwork={artwork}
                  onPress={() => {
                    onChoose(artwork)
                    onClose()
                  }}
                />
              ))}
            </Grid>
          ) : (
            <Empty icon={ImagesIcon} title={t('artworks.picker.emptyTitle')} text={emptyText} />
          )
        }
      </Loaded>
      {library.hasNextPage && (
        <Button
          kind="secondary"
          label={t('artworks.picker.more')}
          busy={library.isFetchingNextPage}
          onPress={library.fetchNextPage}
        />
      )}
    </Sheet>
  )
}
