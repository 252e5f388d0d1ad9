import { type ArtworkCard, routes } from '@printmarket/contract'
import { useMutation } from '@tanstack/react-query'
import DownloadIcon from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { locate } from '@/data/api'
import { saveFile } from '@/platform/save-file'
import { Button } from '@/ui/button'
import { toast } from '@/ui/toast'

export function DownloadButton({
  artwork: { id, fileName },
  label,
}: {
  artwork: Pick<ArtworkCard, 'id' | 'fileName'>
  label?: string
}): ReactNode {
  const { t } = useTranslation()
  const download = useMutation({
    mutationFn: () => saveFile({ ...locate(routes.getArtworkFile, { id }), name: fileName }),
    onError: () => toast.error(t('artworks.downloadFailed')),
  })
  return (
    <Button
      kind="secondary"
      small
      icon={DownloadIcon}
      label={label ?? t('artworks.download')}
      needsNetwork
      busy={download.isPending}
      onPress={download.mutate}
    />
  )
}
