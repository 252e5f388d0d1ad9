import MessageSquareIcon from 'lucide-react-native/icons/message-square'
import type { ReactNode } from 'react'
import { Button } from '@/ui/button'
import { useOpenThread } from './use-open-thread'

type Props = { label: string; orderId?: string; sellerId?: string; small?: boolean; grow?: boolean }

/** Opens the chat about an order, or with a shop before there is one. */
export function ChatButton({ orderId, sellerId, ...button }: Props): ReactNode {
  const { open, opening } = useOpenThread()
  return (
    <Button
      {...button}
      kind="secondary"
      icon={MessageSquareIcon}
      needsNetwork
      busy={opening}
      onPress={() => open({ type: 'seller', orderId, sellerId })}
    />
  )
}
