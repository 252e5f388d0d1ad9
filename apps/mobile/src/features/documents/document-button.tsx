import { useMutation } from '@tanstack/react-query'
import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type RemoteFile, saveFile } from '@/platform/save-file'
import { Button } from '@/ui/button'
import { toast } from '@/ui/toast'

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & { file: () => RemoteFile }

/** Downloads a document that the server draws on request. */
export function DocumentButton({ file, ...button }: Props): ReactNode {
  const { t } = useTranslation()
  const download = useMutation({
    mutationFn: () => saveFile(file()),
    onError: () => toast.error(t('documents.failed')),
  })
  return (
    <Button
      kind="secondary"
      needsNetwork
      busy={download.isPending}
      onPress={download.mutate}
      {...button}
    />
  )
}
