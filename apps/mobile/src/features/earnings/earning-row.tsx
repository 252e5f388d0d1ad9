import type { EarningEntry } from '@printmarket/contract'
import { router } from 'expo-router'
import HeadsetIcon from 'lucide-react-native/icons/headset'
import LandmarkIcon from 'lucide-react-native/icons/landmark'
import PercentIcon from 'lucide-react-native/icons/percent'
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/ui/badge'
import { Card } from '@/ui/card'
import { formatDay, formatMoment } from '@/ui/dates'
import { Inline } from '@/ui/layout'
import { Row } from '@/ui/row'
import { Text } from '@/ui/text'
import { space } from '@/ui/tokens'
import { SignedAmount } from '../ledger/signed-amount'

const kindIcons = {
  earning: ReceiptTextIcon,
  commission: PercentIcon,
  credit: HeadsetIcon,
  payout: LandmarkIcon,
}
const tones = { pending: 'cyan', held: 'amber', payable: 'green', settled: 'neutral' } as const

export function EarningRow({ entry }: { entry: EarningEntry }): ReactNode {
  const { t } = useTranslation()
  const { kind, amount, order, reference, reason, standing, at } = entry
  return (
    <Card flush>
      <Row
        icon={kindIcons[kind]}
        title={t(`earnings.entry.${kind}`, { number: order?.number })}
        detail={formatMoment(at)}
        onPress={order ? () => router.push(`/seller/orders/${order.id}`) : undefined}
        trailing={<SignedAmount amount={amount} />}
      >
        {reference ? (
          <Text size="label" selectable>
            {t('earnings.reference', { reference })}
          </Text>
        ) : null}
        {reason ? <Text size="label">{reason}</Text> : null}
        {standing && (
          <Inline style={{ marginTop: space.xs }}>
            <Badge
              tone={tones[standing.status]}
              label={t(`earnings.standing.${standing.status}`, {
                day: formatDay(standing.payableAt),
                unpaid: standing.unpaid,
              })}
            />
          </Inline>
        )}
      </Row>
    </Card>
  )
}
