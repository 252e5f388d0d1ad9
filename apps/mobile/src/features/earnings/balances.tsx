import type { Earnings } from '@printmarket/contract'
import { formatRupees, sum } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Divider } from '@/ui/card'
import { Column } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Fact } from '@/ui/row'
import { Text } from '@/ui/text'

export function Balances({ earnings }: { earnings: Earnings }): ReactNode {
  const { t } = useTranslation()
  const { payable, pending, held, payableAfterDays, commissionBasisPoints } = earnings
  return (
    <Card>
      <Column>
        <Column gap="xs" role="group" aria-label={t('earnings.owed')}>
          <Text size="label" color="muted">
            {t('earnings.owed')}
          </Text>
          <Text size="display">{formatRupees(sum([payable, pending]))}</Text>
        </Column>
        <Divider />
        {(['payable', 'pending', 'paid'] as const).map((name) => (
          <Column key={name} role="group" aria-label={t(`earnings.${name}`)}>
            <Fact name={t(`earnings.${name}`)} value={formatRupees(earnings[name])} />
          </Column>
        ))}
        {held > 0 && <Notice tone="amber" text={t('earnings.held', { amount: held })} />}
        <Column gap="none">
          <Text size="caption" color="muted">
            {t('earnings.wait', { count: payableAfterDays })} {t('earnings.offline')}
          </Text>
          {commissionBasisPoints > 0 && (
            <Text size="caption" color="muted">
              {t('earnings.commission', { percent: commissionBasisPoints / 100 })}
            </Text>
          )}
        </Column>
      </Column>
    </Card>
  )
}
