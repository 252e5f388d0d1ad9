import type { OrderSummary } from '@printmarket/contract'
import { useTranslation } from 'react-i18next'
import type { Viewer } from './standing'

/** Who is on the other side of an order. An erased account leaves no name. */
export function useOtherParty(order: OrderSummary, viewer: Viewer): string {
  const { t } = useTranslation()
  return viewer === 'customer'
    ? order.shopName || t('orders.formerShop')
    : order.customerName || t('orders.formerCustomer')
}
