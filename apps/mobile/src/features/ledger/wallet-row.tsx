import type { WalletEntry } from '@printmarket/contract'
import HeadsetIcon from 'lucide-react-native/icons/headset'
import PlusIcon from 'lucide-react-native/icons/plus'
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text'
import Undo2Icon from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { formatMoment } from '@/ui/dates'
import { Row } from '@/ui/row'
import { Text } from '@/ui/text'
import { SignedAmount } from './signed-amount'

const kindIcons = {
  topup: PlusIcon,
  payment: ReceiptTextIcon,
  refund: Undo2Icon,
  credit: HeadsetIcon,
  payout: Undo2Icon,
}

type Props = { entry: WalletEntry; onOpenOrder?: (id: string) => void }

export function WalletRow({
  entry: { kind, amount, order, reason, at },
  onOpenOrder,
}: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Row
      icon={kindIcons[kind]}
      title={t(`ledger.entry.${kind}`, {
        context: order ? 'order' : undefined,
        number: order?.number,
      })}
      onPress={order && onOpenOrder ? () => onOpenOrder(order.id) : undefined}
      trailing={<SignedAmount amount={amount} />}
    >
      <Text size="caption" color="muted">
        {formatMoment(at)}
      </Text>
      {reason ? <Text size="label">{reason}</Text> : null}
    </Row>
  )
}
