import { routes } from '@printmarket/contract'
import { useMutation } from '@tanstack/react-query'
import DownloadIcon from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { locate } from '@/data/api'
import { saveFile } from '@/platform/save-file'
import { Button } from '@/ui/button'
import { dateFormat } from '@/ui/dates'
import { Column } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'

const monthFormat = dateFormat({
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
})

export function StatementsSheet({
  months,
  onClose,
}: {
  months: string[]
  onClose: () => void
}): ReactNode {
  const { t } = useTranslation()
  const download = useMutation({
    mutationFn: (month: string) =>
      saveFile({
        ...locate(routes.getEarningStatement, { query: { month } }),
        name: `earnings-${month}.csv`,
      }),
  })
  return (
    <Sheet
      open
      title={t('earnings.statements.title')}
      onClose={onClose}
      bar={download.isError && <Notice tone="red" text={t('earnings.statements.failed')} />}
    >
      <Column gap="sm">
        {months.map((month) => (
          <Button
            key={month}
            kind="secondary"
            icon={DownloadIcon}
            label={monthFormat.format(new Date(`${month}-01T00:00:00Z`))}
            needsNetwork
            busy={download.isPending && download.variables === month}
            onPress={() => download.mutate(month)}
          />
        ))}
      </Column>
    </Sheet>
  )
}
