import { useLocalSearchParams } from 'expo-router'
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Split } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { useIsWide } from '@/ui/theme'
import { OrderDetail } from './order-detail'
import { OrderList } from './order-list'
import type { Side } from './standing'

/** Side by side, choosing an order only sets `id`, so the list keeps its search and its place. */
function Orders({ side, isTab }: { side: Side; isTab?: boolean }): ReactNode {
  const { t } = useTranslation()
  const wide = useIsWide()
  const { id } = useLocalSearchParams<{ id?: string }>()
  const chosenId = wide || !isTab ? id : undefined
  return (
    <Split
      list={<OrderList side={side} chosenId={chosenId} />}
      detail={chosenId ? <OrderDetail key={chosenId} id={chosenId} side={side} /> : undefined}
      placeholder={
        <Empty
          icon={ReceiptTextIcon}
          title={t('orders.list.choose')}
          text={t('orders.list.chooseHint')}
        />
      }
    />
  )
}

export const CustomerOrdersScreen = (): ReactNode => <Orders side="customer" isTab />
export const CustomerOrderScreen = (): ReactNode => <Orders side="customer" />
export const SellerOrdersScreen = (): ReactNode => <Orders side="seller" isTab />
export const SellerOrderScreen = (): ReactNode => <Orders side="seller" />
