import type { Paise } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from '@/ui/text'

/** One entry of a ledger account: money in, or money out. */
export function SignedAmount({ amount }: { amount: Paise }): ReactNode {
  const { t } = useTranslation()
  const isIn = amount > 0
  return (
    <Text strong color={isIn ? 'green' : 'ink'}>
      {t(isIn ? 'ledger.moneyIn' : 'ledger.moneyOut', { amount: Math.abs(amount) })}
    </Text>
  )
}
