import type { Order } from '@printmarket/contract'
import { formatPhone } from '@printmarket/domain'
import { router } from 'expo-router'
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/ui/button'
import { CallButton } from '@/ui/call-button'
import { Card } from '@/ui/card'
import { formatMoment } from '@/ui/dates'
import { Icon } from '@/ui/icon'
import { Column, Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { Touch } from '@/ui/touch'
import { ChatButton } from '../chat/chat-button'
import { DueDate } from './due-date'
import { type News, newsOf } from './news'
import { voiceFor } from './standing'
import { StatusBadge } from './status-badge'
import { useOtherParty } from './use-other-party'

function NewsNotice({ order, news }: { order: Order; news: News }): ReactNode {
  const { t } = useTranslation()
  const { tone, sentence, reason, link } = news
  const said = t(`orders.news.${sentence}`, {
    ...voiceFor(order.viewer),
    total: order.total,
    deadline: order.expiresAt ? formatMoment(order.expiresAt) : '',
  })
  const words = reason ? { title: said, text: t('orders.reason', { reason }) } : { text: said }
  return (
    <Notice tone={tone} {...words}>
      {link && order.viewer === 'customer' && (
        <Button
          kind="secondary"
          small
          label={t(`orders.open.${link}`)}
          onPress={() => router.push(`/${link}`)}
        />
      )}
    </Notice>
  )
}

function ShopLink({ id, name }: { id: string; name: string }): ReactNode {
  return (
    <Touch role="link" style={styles.link} onPress={() => router.push(`/shops/${id}`)}>
      <Text strong>{name}</Text>
      <Icon icon={ChevronRightIcon} size={18} color="muted" />
    </Touch>
  )
}

/** The top of an order's screen: who is on the other side, how to reach them, and any news. */
export function OrderHead({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation()
  const name = useOtherParty(order, order.viewer)
  // There is no number for a shop that never had the order, or for an erased account: nor is there a chat.
  const phone = order.viewer === 'seller' ? order.customerPhone : order.shopPhone
  return (
    <Column>
      <Card>
        <Inline align="flex-start">
          <Column gap="none" grow>
            {order.viewer === 'customer' && order.shopName ? (
              <ShopLink id={order.sellerId} name={name} />
            ) : (
              <Text strong>{name}</Text>
            )}
            {phone ? (
              <Text size="label" color="muted" selectable>
                {formatPhone(phone)}
              </Text>
            ) : null}
          </Column>
          <StatusBadge order={order} as={order.viewer} />
        </Inline>
        <DueDate order={order} as={order.viewer} />
        {phone ? (
          <Inline align="flex-start">
            <ChatButton
              small
              grow
              orderId={order.id}
              label={t('orders.contact.chat', voiceFor(order.viewer))}
            />
            <CallButton name={name} phone={phone} />
          </Inline>
        ) : null}
      </Card>
      {newsOf(order).map((news) => (
        <NewsNotice key={news.sentence} order={order} news={news} />
      ))}
    </Column>
  )
}

const styles = StyleSheet.create({
  // A thumb's height, of which only the line of text takes up room.
  link: { flexDirection: 'row', alignItems: 'center', paddingVertical: 11, marginVertical: -11 },
})
