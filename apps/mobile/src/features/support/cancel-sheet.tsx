import { zodResolver } from '@hookform/resolvers/zod'
import { type Order, routes, statusChange } from '@printmarket/contract'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { FormField } from '@/ui/form-field'
import { ErrorNotice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'
import { Text } from '@/ui/text'
import { toast } from '@/ui/toast'
import { refundKind } from '../orders/standing'

const schema = z.object({ reason: statusChange.shape.reason.unwrap().min(1) })

export function CancelSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reason: '' },
  })
  const cancel = useAction(routes.changeOrderStatus, {
    refreshes: [routes.getCase, routes.listInbox],
    onSuccess() {
      toast.done(t('support.cancel.done'))
      onClose()
    },
  })
  const submit = handleSubmit(({ reason }) =>
    cancel.mutate({ id: order.id, body: { status: 'cancelled', reason } }),
  )
  return (
    <Sheet
      open
      hasDraft={formState.isDirty}
      title={t('support.cancel.title', { number: order.number })}
      onClose={onClose}
      bar={
        <>
          <ErrorNotice error={cancel.error} />
          <Button
            kind="danger"
            label={t('support.cancel.action')}
            needsNetwork
            busy={cancel.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Text>{t(`support.cancel.${refundKind(order)}`, { total: order.total })}</Text>
      <FormField
        control={control}
        name="reason"
        multiline
        label={t('support.cancel.reason')}
        hint={t('support.cancel.reasonHint')}
      />
    </Sheet>
  )
}
