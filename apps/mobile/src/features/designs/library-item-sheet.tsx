import { zodResolver } from '@hookform/resolvers/zod'
import { type Artwork, artworkTitle, routes } from '@printmarket/contract'
import PrinterIcon from 'lucide-react-native/icons/printer'
import TrashIcon from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { Divider } from '@/ui/card'
import { ConfirmProvider, useConfirm } from '@/ui/confirm'
import { FormField } from '@/ui/form-field'
import { Column } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'
import { toast } from '@/ui/toast'
import { DownloadButton } from '../artworks/download-button'
import { showingArtworks } from './artwork-routes'

type Props = { artwork: Artwork; onClose: () => void }

function RenameForm({ artwork: { id, title }, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(artworkTitle),
    defaultValues: { title },
  })
  const rename = useAction(routes.renameArtwork, {
    refreshes: showingArtworks,
    onSuccess() {
      toast.done(t('designs.library.renamed'))
      onClose()
    },
  })
  const submit = handleSubmit((body) => rename.mutate({ id, body }))
  return (
    <Column gap="sm">
      <FormField
        control={control}
        name="title"
        label={t('designs.library.name')}
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={rename.error} />
      <Button
        small
        kind="secondary"
        label={t('designs.library.rename')}
        needsNetwork
        busy={rename.isPending}
        onPress={submit}
      />
    </Column>
  )
}

function DeleteButton({ artwork: { id, title }, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const remove = useAction(routes.deleteArtwork, {
    refreshes: showingArtworks,
    onSuccess() {
      toast.done(t('designs.library.deleted'))
      onClose()
    },
  })

  async function ask(): Promise<void> {
    const question = {
      title: t('designs.library.deleteTitle', { title }),
      text: t('designs.library.deleteText'),
      confirmLabel: t('designs.library.delete'),
      danger: true,
    }
    if (await confirm(question)) remove.mutate({ id })
  }

  return (
    <>
      <Button
        kind="danger"
        small
        icon={TrashIcon}
        label={t('designs.library.delete')}
        needsNetwork
        busy={remove.isPending}
        onPress={ask}
      />
      <ErrorNotice error={remove.error} />
    </>
  )
}

export function LibraryItemSheet({ onOrder, ...item }: Props & { onOrder: () => void }): ReactNode {
  const { t } = useTranslation()
  return (
    <Sheet open title={item.artwork.title} onClose={item.onClose}>
      <Column gap="sm">
        {!item.artwork.needsName && (
          <Button icon={PrinterIcon} label={t('designs.concept.order')} onPress={onOrder} />
        )}
        <DownloadButton artwork={item.artwork} />
      </Column>
      <Divider />
      <Column gap="sm">
        <RenameForm {...item} />
        {/* An iPhone shows a second sheet only from inside the first. */}
        <ConfirmProvider>
          <DeleteButton {...item} />
        </ConfirmProvider>
      </Column>
    </Sheet>
  )
}
