import { type DesignDetail, routes } from '@printmarket/contract'
import { router } from 'expo-router'
import BookmarkIcon from 'lucide-react-native/icons/bookmark'
import BookmarkCheckIcon from 'lucide-react-native/icons/bookmark-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { Inline } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { useIsWide } from '@/ui/theme'
import { toast } from '@/ui/toast'
import { orderArtwork, showingArtworks } from './artwork-routes'

export function ConceptBar({
  design,
  onAddName,
}: {
  design: DesignDetail
  onAddName: () => void
}): ReactNode {
  const { t } = useTranslation()
  const { id, productId, inLibrary, needsName } = design
  const grow = !useIsWide()
  const save = useAction(routes.saveArtwork, {
    refreshes: showingArtworks,
    onSuccess: () => toast.done(t('designs.concept.saved')),
  })
  // What is printed once is wanted again, so ordering a design also keeps it.
  const keep = useAction(routes.saveArtwork, { refreshes: showingArtworks })
  return (
    <>
      <ErrorNotice error={save.error} />
      <Inline align="flex-start" style={styles.buttons}>
        <Button
          kind="secondary"
          icon={inLibrary ? BookmarkCheckIcon : BookmarkIcon}
          label={t(inLibrary ? 'designs.concept.inLibrary' : 'designs.concept.save')}
          busy={save.isPending}
          onPress={() => (inLibrary ? router.navigate('/library') : save.mutate({ id }))}
        />
        {needsName || !productId ? (
          <Button grow={grow} label={t('designs.concept.addName')} onPress={onAddName} />
        ) : (
          <Button
            grow={grow}
            label={t('designs.concept.order')}
            onPress={() => {
              if (!inLibrary) keep.mutate({ id })
              orderArtwork(design, productId)
            }}
          />
        )}
      </Inline>
    </>
  )
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'flex-end' } })
