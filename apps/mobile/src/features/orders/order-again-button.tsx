import { type Order, type OrderItem, term } from '@printmarket/contract'
import { isActive } from '@printmarket/domain'
import { router } from 'expo-router'
import RepeatIcon from 'lucide-react-native/icons/repeat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { ChatButton } from '../chat/chat-button'

/** A quote is good for one order, so a quoted item is asked for again in chat. */
export function OrderAgainButton({ order, item }: { order: Order; item: OrderItem }): ReactNode {
  const { t } = useTranslation()
  if (order.viewer !== 'customer' || isActive(order.status)) return null
  if (!item.listingId)
    return order.shopPhone ? (
      <ChatButton small sellerId={order.sellerId} label={t('orders.again.quote')} />
    ) : null
  const params = { id: item.listingId, orderId: order.id, itemId: item.id }
  return (
    <Button
      small
      kind="secondary"
      icon={RepeatIcon}
      label={t('orders.again.label')}
      spokenLabel={t('orders.again.spoken', { name: term(item.productName) })}
      onPress={() => router.push({ pathname: '/customise/[id]', params })}
    />
  )
}
