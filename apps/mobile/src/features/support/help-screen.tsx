import { routes } from '@printmarket/contract'
import { router } from 'expo-router'
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy'
import PackageIcon from 'lucide-react-native/icons/package'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { usePagedApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { Rows, Section } from '@/ui/card'
import { formatDay } from '@/ui/dates'
import { Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Row } from '@/ui/row'
import { Screen } from '@/ui/screen'
import { Loaded, Skeleton } from '@/ui/states'
import { Text } from '@/ui/text'
import { useIsOffline } from '@/ui/use-is-offline'
import { ThreadCard } from '../chat/thread-card'
import { type ChatSide, chatsPaths, useOpenThread } from '../chat/use-open-thread'
import { useAccountPath } from '../navigation/sides'
import { StatusBadge } from '../orders/status-badge'

function HelpScreen({ side }: { side: ChatSide }): ReactNode {
  const { t } = useTranslation()
  const offline = useIsOffline()
  const { open } = useOpenThread()
  const orders = usePagedApi(routes.listOrders, { query: { as: side } })
  const threads = usePagedApi(routes.listThreads, { query: { as: side } })
  const ongoing =
    threads.data?.filter(({ type, status }) => type === 'support' && status === 'open') ?? []
  return (
    <Screen title={t('support.help.title')} back={useAccountPath()}>
      {ongoing.length > 0 && (
        <Section title={t('support.help.ongoing')}>
          {ongoing.map((thread) => (
            <ThreadCard
              key={thread.id}
              thread={thread}
              onPress={() => router.push(`${chatsPaths[side]}/${thread.id}`)}
            />
          ))}
        </Section>
      )}
      <Section title={t('support.help.about')} hint={t('support.help.aboutHint')}>
        {offline && <Notice text={t('ui.needsNetwork')} />}
        <Rows>
          <Row
            icon={LifeBuoyIcon}
            title={t('support.help.general')}
            detail={t('support.help.generalDetail')}
            disabled={offline}
            onPress={() => open({ type: 'support' })}
          />
        </Rows>
        <Loaded query={orders} skeleton={<Skeleton height={64} />}>
          {(items) =>
            items.length > 0 && (
              <Rows>
                {items.map((order) => (
                  <Row
                    key={order.id}
                    icon={PackageIcon}
                    title={t('chat.order', { number: order.number })}
                    detail={side === 'seller' ? order.customerName : order.shopName}
                    disabled={offline}
                    onPress={() => open({ type: 'support', orderId: order.id })}
                  >
                    <Inline wrap>
                      <StatusBadge order={order} as={side} />
                      <Text size="caption" color="muted">
                        {formatDay(order.createdAt)}
                      </Text>
                    </Inline>
                  </Row>
                ))}
              </Rows>
            )
          }
        </Loaded>
        {orders.hasNextPage && (
          <Button
            kind="quiet"
            needsNetwork
            label={t('support.help.older')}
            busy={orders.isFetchingNextPage}
            onPress={orders.fetchNextPage}
          />
        )}
      </Section>
    </Screen>
  )
}

export const CustomerHelpScreen = (): ReactNode => <HelpScreen side="customer" />
export const SellerHelpScreen = (): ReactNode => <HelpScreen side="seller" />
