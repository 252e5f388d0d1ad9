import { type Artwork, i18n, routes } from '@printmarket/contract'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import ImageIcon from 'lucide-react-native/icons/image'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { api, formWith } from '@/data/api'
import { refresh } from '@/data/queries'
import { type PickedFile, pickPhoto } from '@/platform/pick-file'
import { Button } from '@/ui/button'
import { ErrorNotice } from '@/ui/notice'
import { ProgressBar } from '@/ui/progress-bar'

type Picker = () => Promise<PickedFile | null>

type Upload = {
  /** Opens a picker, and puts whatever is chosen in the library. */
  start: (pick: Picker) => void
  sending: { name: string; fraction?: number } | undefined
  error: Error | null
}

export function useUpload(onUploaded?: (artwork: Artwork) => void): Upload {
  const queryClient = useQueryClient()
  const [sending, setSending] = useState<Upload['sending']>()
  const { mutate, error } = useMutation({
    async mutationFn(picking: ReturnType<Picker>) {
      const file = await picking.catch((cause: unknown) => {
        throw new Error(i18n.t('artworks.upload.unreadable'), { cause })
      })
      if (!file) return null
      setSending({ name: file.name })
      const artwork = await api(
        routes.uploadArtwork,
        { form: formWith(routes.uploadArtwork, file) },
        { onProgress: (fraction) => setSending({ name: file.name, fraction }) },
      )
      await refresh(queryClient, [routes.listArtworks])
      return artwork
    },
    onSuccess: (artwork) => artwork && onUploaded?.(artwork),
    onSettled: () => setSending(undefined),
  })
  // A browser opens a picker only during the tap that asked for it.
  return { start: (pick) => mutate(pick()), sending, error }
}

export function UploadStatus({ upload: { sending, error } }: { upload: Upload }): ReactNode {
  const { t } = useTranslation()
  if (!sending) return <ErrorNotice error={error} />
  const { name, fraction } = sending
  const step = fraction === 1 ? 'checking' : 'sending'
  return <ProgressBar label={t(`artworks.upload.${step}`, { name })} fraction={fraction} />
}

/** A phone keeps its photos apart from its files. A browser's one picker reaches both. */
export function UploadPhotoButton({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation()
  if (Platform.OS === 'web') return null
  return (
    <Button
      kind="secondary"
      small
      icon={ImageIcon}
      label={t('artworks.upload.photo')}
      needsNetwork
      onPress={() => upload.start(pickPhoto)}
    />
  )
}
