import FlagIcon from 'lucide-react-native/icons/flag'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { type Reported, ReportSheet } from './report-sheet'

export function ReportButton(reported: Reported): ReactNode {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button
        kind="quiet"
        small
        icon={FlagIcon}
        label={t(`support.report.${reported.kind}`)}
        onPress={() => setOpen(true)}
      />
      {open && <ReportSheet {...reported} onClose={() => setOpen(false)} />}
    </>
  )
}
