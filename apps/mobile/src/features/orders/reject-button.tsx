import { zodResolver } from '@hookform/resolvers/zod'
import { because, type Order, routes, statusChange } from '@printmarket/contract'
import { type ReactNode, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { Button } from '@/ui/button'
import { Chip } from '@/ui/chip'
import { FormField } from '@/ui/form-field'
import { Inline } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'
import { Text } from '@/ui/text'
import { toast } from '@/ui/toast'
import { moveOut, refundKind } from './standing'
import { useOrderAction } from './use-order-action'

const USUAL_REASONS = ['busy', 'stock', 'artwork'] as const

const rejection = z.object({ reason: statusChange.shape.reason.unwrap().min(1, because('reason')) })

/** The shop's way out. A reason that was begun is still there if the sheet is opened again. */
export function RejectButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation()
  const { id, number, total } = order
  const [open, setOpen] = useState(false)
  const form = useForm({ resolver: zodResolver(rejection), defaultValues: { reason: '' } })
  const reject = useOrderAction(routes.changeOrderStatus, () => {
    setOpen(false)
    toast.done(t('orders.reject.done'))
  })
  const move = moveOut('seller', order)
  if (!move) return null
  const submit = form.handleSubmit(({ reason }) =>
    reject.run({ id, body: { status: move.to, reason } }),
  )
  return (
    <>
      <Button kind="danger" label={t(`orders.step.to.${move.to}`)} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        title={t('orders.reject.title', { number })}
        onClose={() => setOpen(false)}
        bar={
          <>
            <ErrorNotice error={reject.error} />
            <Button
              kind="danger"
              label={t('orders.reject.confirm')}
              needsNetwork
              busy={reject.busy}
              onPress={submit}
            />
          </>
        }
      >
        <Text>{t(`orders.reject.${refundKind(order)}`, { total })}</Text>
        <FormField
          control={form.control}
          name="reason"
          label={t('orders.reject.reason')}
          hint={t('orders.reject.hint')}
          multiline
        />
        <Inline wrap>
          {USUAL_REASONS.map((usual) => t(`orders.reject.usual.${usual}`)).map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </Inline>
      </Sheet>
    </>
  )
}
