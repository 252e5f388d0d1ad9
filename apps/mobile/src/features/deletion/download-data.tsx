import { routes } from '@printmarket/contract'
import { useMutation } from '@tanstack/react-query'
import DownloadIcon from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { locate } from '@/data/api'
import { saveFile } from '@/platform/save-file'
import { Button } from '@/ui/button'
import { Section } from '@/ui/card'
import { Notice } from '@/ui/notice'

export function DownloadData(): ReactNode {
  const { t } = useTranslation()
  const download = useMutation({
    mutationFn: () => saveFile({ ...locate(routes.exportData), name: 'my-data.json' }),
  })
  return (
    <Section title={t('deletion.data')} hint={t('deletion.dataHint')}>
      {download.isError && <Notice tone="red" text={t('deletion.downloadFailed')} />}
      <Button
        kind="secondary"
        icon={DownloadIcon}
        label={t('deletion.download')}
        needsNetwork
        busy={download.isPending}
        onPress={download.mutate}
      />
    </Section>
  )
}
