import { documentNames, type Order, routes } from '@printmarket/contract'
import ReceiptIcon from 'lucide-react-native/icons/receipt-indian-rupee'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { locate } from '@/data/api'
import { DocumentButton } from './document-button'

export function ReceiptButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation()
  const wasPaid = order.paymentStatus === 'paid' || order.paymentStatus === 'refunded'
  return (
    <DocumentButton
      small
      icon={ReceiptIcon}
      label={t(wasPaid ? 'documents.receipt' : 'documents.summary')}
      file={() => ({
        ...locate(routes.getReceipt, { id: order.id }),
        name: documentNames.receipt(order),
      })}
    />
  )
}
