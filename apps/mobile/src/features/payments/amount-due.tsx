import type { Payment } from '@printmarket/contract'
import { formatRupees } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/ui/card'
import { Column } from '@/ui/layout'
import { Text } from '@/ui/text'
import { TimeLeft } from '../orders/time-left'

export function AmountDue({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation()
  const { purpose, amount, checkout, expiresAt } = payment
  return (
    <Card>
      <Column align="center" gap="xs">
        <Text color="muted">
          {t(`payments.purpose.${purpose}`, { count: checkout?.orderIds.length ?? 1 })}
        </Text>
        <Text size="display">{formatRupees(amount)}</Text>
        <TimeLeft until={expiresAt} to="toPay" />
      </Column>
    </Card>
  )
}
