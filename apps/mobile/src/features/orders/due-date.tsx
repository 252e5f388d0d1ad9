import type { OrderSummary } from '@printmarket/contract'
import { awaitsOnlinePayment, daysUntil, isStillDue } from '@printmarket/domain'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDue } from '@/ui/dates'
import { Icon } from '@/ui/icon'
import { Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { useNow } from '@/ui/use-now'
import { type Viewer, voiceFor } from './standing'

const colors = { overdue: 'red', today: 'amber', tomorrow: 'muted', later: 'muted' } as const

export function DueDate({ order, as }: { order: OrderSummary; as: Viewer }): ReactNode {
  const { t } = useTranslation()
  const days = daysUntil(new Date(order.dueAt), useNow(60_000))
  if (!isStillDue(order.status) || awaitsOnlinePayment(order)) return null
  const when = days < 0 ? 'overdue' : ((['today', 'tomorrow'] as const)[days] ?? 'later')
  return (
    <Inline gap="xs">
      <Icon icon={days < 0 ? TriangleAlertIcon : CalendarIcon} size={14} color={colors[when]} />
      <Text size="label" color={colors[when]} strong={days <= 0}>
        {t(`orders.due.${when}`, { ...voiceFor(as), day: formatDue(order.dueAt) })}
      </Text>
    </Inline>
  )
}
