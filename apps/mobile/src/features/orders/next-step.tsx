import { type OrderSummary, routes } from '@printmarket/contract'
import type { OrderStatus } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { useConfirm } from '@/ui/confirm'
import { Column } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { useSettled } from '@/ui/search-field'
import { toast } from '@/ui/toast'
import { nextStepOf, stepName } from './standing'
import { useOrderAction } from './use-order-action'

/** No step can be undone, so the second half of a double tap must not land on the step after. */
const DOUBLE_TAP_MS = 500

let lastTap = { orderId: '', atMs: 0 }

/** Nor on the next order, whose card slides into place when a list is filtered by stage. */
function isMeant(orderId: string): boolean {
  const atMs = Date.now()
  if (orderId !== lastTap.orderId && atMs - lastTap.atMs < DOUBLE_TAP_MS) return false
  lastTap = { orderId, atMs }
  return true
}

const offlineRoutes = { received: routes.markOfflinePaid, returned: routes.markOfflineRefunded }

/** A `small` button is one of many, in a list or a card, and leaves the accent to its screen. */
type Props = { order: OrderSummary; small?: boolean }

/** The shop vouches for money that changed hands outside the app. */
export function OfflinePaymentButton({
  order,
  small,
  was,
}: Props & { was: keyof typeof offlineRoutes }): ReactNode {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const { id, number, total } = order
  const mark = useOrderAction(offlineRoutes[was], () => toast.done(t(`orders.offline.${was}.done`)))
  async function ask(): Promise<void> {
    const question = {
      title: t(`orders.offline.${was}.title`, { total }),
      text: t(`orders.offline.${was}.text`, { number }),
      confirmLabel: t(`orders.offline.${was}.confirm`),
    }
    if (await confirm(question)) mark.run({ id })
  }
  return (
    <Column gap="sm">
      <ErrorNotice error={mark.error} />
      <Button
        kind={small ? 'tinted' : 'primary'}
        small={small}
        label={t(`orders.offline.${was}.button`)}
        needsNetwork
        busy={mark.busy}
        onPress={ask}
      />
    </Column>
  )
}

function AdvanceButton({ order, small, to }: Props & { to: OrderStatus }): ReactNode {
  const { t } = useTranslation()
  const { id, number } = order
  const justMoved = useSettled(to, DOUBLE_TAP_MS) !== to
  const advance = useOrderAction(routes.changeOrderStatus, ({ status }) =>
    toast.done(
      t('orders.step.done', { number, status: t(`orders.status.${stepName(status, order)}`) }),
    ),
  )
  const step = t(`orders.step.to.${stepName(to, order)}`)
  return (
    <Column gap="sm">
      <ErrorNotice error={advance.error} />
      <Button
        kind={small ? 'tinted' : 'primary'}
        small={small}
        label={step}
        spokenLabel={small ? t('orders.step.spoken', { step, number }) : undefined}
        needsNetwork
        busy={advance.busy || justMoved}
        onPress={() => isMeant(id) && advance.run({ id, body: { status: to } })}
      />
    </Column>
  )
}

export function NextStep(props: Props): ReactNode {
  const step = nextStepOf(props.order)
  if (step === 'received' || step === 'returned')
    return <OfflinePaymentButton {...props} was={step} />
  return step && <AdvanceButton {...props} to={step} />
}
