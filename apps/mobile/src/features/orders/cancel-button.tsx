import { type Order, routes } from '@printmarket/contract'
import { awaitsOnlinePayment } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { useConfirm } from '@/ui/confirm'
import { ErrorNotice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { toast } from '@/ui/toast'
import { moveOut, refundKind } from './standing'
import { useOrderAction } from './use-order-action'

/** The customer's way out, after a question that says what becomes of their money. */
export function CancelButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const { id, number, total } = order
  const cancel = useOrderAction(routes.changeOrderStatus, () => toast.done(t('orders.cancel.done')))
  const move = moveOut('customer', order)
  if (!move)
    return (
      moveOut('support', order) && (
        <Text size="label" color="muted" center>
          {t('orders.cancel.tooLate')}
        </Text>
      )
    )

  const label = t(`orders.step.to.${move.to}`)
  const question = {
    title: t('orders.cancel.title', { number }),
    text: t(`orders.cancel.${awaitsOnlinePayment(order) ? 'unpaid' : refundKind(order)}`, {
      total,
    }),
    confirmLabel: label,
    cancelLabel: t('orders.cancel.keep'),
    danger: true,
  }
  return (
    <>
      <ErrorNotice error={cancel.error} />
      <Button
        kind="danger"
        label={label}
        needsNetwork
        busy={cancel.busy}
        onPress={async () =>
          (await confirm(question)) && cancel.run({ id, body: { status: move.to } })
        }
      />
    </>
  )
}
