import { zodResolver } from '@hookform/resolvers/zod'
import { reportInput, routes } from '@printmarket/contract'
import { randomUUID } from 'expo-crypto'
import { type ReactNode, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { FormField } from '@/ui/form-field'
import { ErrorNotice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'
import { toast } from '@/ui/toast'

export type Reported = Pick<z.input<typeof reportInput>, 'kind' | 'targetId'>

export function ReportSheet({
  kind,
  targetId,
  onClose,
}: Reported & { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const [clientId] = useState(() => randomUUID())
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportInput),
    defaultValues: { clientId, kind, targetId, reason: '' },
  })
  const report = useAction(routes.report, {
    refreshes: [routes.listThreads],
    onSuccess() {
      toast.done(t('support.report.sent'))
      onClose()
    },
  })
  return (
    <Sheet
      open
      hasDraft={formState.isDirty}
      title={t(`support.report.${kind}`)}
      onClose={onClose}
      bar={
        <>
          <ErrorNotice error={report.error} />
          <Button
            label={t('support.report.send')}
            needsNetwork
            busy={report.isPending}
            onPress={handleSubmit((body) => report.mutate({ body }))}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="reason"
        multiline
        label={t('support.report.reason')}
        hint={t(`support.report.hint.${kind}`)}
      />
    </Sheet>
  )
}
