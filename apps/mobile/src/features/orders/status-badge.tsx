import { awaitsOnlinePayment, type MovableOrder, type OrderStatus } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/ui/badge'
import type { Tone } from '@/ui/tokens'
import { type PaymentState, paymentStateOf, stepName, type Viewer, voiceFor } from './standing'

const statusTones: Record<OrderStatus, Tone> = {
  placed: 'amber',
  accepted: 'cyan',
  printing: 'cyan',
  ready: 'cyan',
  shipped: 'cyan',
  delivered: 'green',
  rejected: 'red',
  cancelled: 'neutral',
}

const paymentTones: Record<PaymentState, Tone> = {
  unpaid: 'amber',
  due: 'amber',
  refundDue: 'amber',
  failed: 'red',
  online: 'green',
  wallet: 'green',
  offline: 'green',
  notCharged: 'neutral',
  refunded: 'neutral',
  returned: 'neutral',
  late: 'neutral',
}

type Props = { order: Omit<MovableOrder, 'proofWaitsOn'>; as?: Viewer }

export function StatusBadge({ order, as = 'customer' }: Props): ReactNode {
  const { t } = useTranslation()
  const isNew = as === 'seller' && order.status === 'placed'
  const name = awaitsOnlinePayment(order) ? 'unpaid' : isNew ? 'new' : stepName(order.status, order)
  return <Badge tone={statusTones[order.status]} label={t(`orders.status.${name}`)} />
}

export function PaymentBadge({ order, as = 'customer' }: Props): ReactNode {
  const { t } = useTranslation()
  const state = paymentStateOf(order)
  return <Badge tone={paymentTones[state]} label={t(`orders.bill.state.${state}`, voiceFor(as))} />
}
