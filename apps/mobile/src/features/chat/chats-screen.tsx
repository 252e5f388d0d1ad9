import { routes } from '@printmarket/contract'
import { router, useLocalSearchParams } from 'expo-router'
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy'
import MessageSquareIcon from 'lucide-react-native/icons/message-square'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { usePagedApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { IconButton } from '@/ui/icon-button'
import { PagedList } from '@/ui/paged-list'
import { Screen, Split } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { CartButton } from '../cart/cart-button'
import { Conversation } from './conversation'
import { ThreadCard } from './thread-card'
import { type ChatSide, chatsPaths } from './use-open-thread'

const paths = {
  customer: { help: '/help', next: '/' },
  seller: { help: '/seller/help', next: '/seller/orders' },
} as const

function ThreadList({ side, openId }: { side: ChatSide; openId?: string }): ReactNode {
  const { t } = useTranslation()
  const threads = usePagedApi(routes.listThreads, { query: { as: side } })
  const open = (id: string): void =>
    openId ? router.setParams({ id }) : router.push(`${chatsPaths[side]}/${id}`)
  return (
    <Screen
      fixed
      title={t('chat.title')}
      actions={
        <>
          <IconButton
            icon={LifeBuoyIcon}
            label={t('support.help.button')}
            onPress={() => router.push(paths[side].help)}
          />
          {side === 'customer' && <CartButton />}
        </>
      }
    >
      <PagedList
        query={threads}
        renderItem={(thread) => (
          <ThreadCard
            thread={thread}
            selected={thread.id === openId}
            onPress={() => open(thread.id)}
          />
        )}
        empty={
          <Empty
            icon={MessageSquareIcon}
            title={t('chat.list.emptyTitle')}
            text={t(`chat.list.${side}.text`)}
          >
            <Button
              kind="secondary"
              label={t(`chat.list.${side}.next`)}
              onPress={() => router.navigate(paths[side].next)}
            />
          </Empty>
        }
      />
    </Screen>
  )
}

function ChatsScreen({ side }: { side: ChatSide }): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id?: string }>()
  return (
    <Split
      list={<ThreadList side={side} openId={id} />}
      detail={id ? <Conversation key={id} id={id} side={side} /> : undefined}
      placeholder={<Empty icon={MessageSquareIcon} title={t('chat.list.choose')} />}
    />
  )
}

export const CustomerChatsScreen = (): ReactNode => <ChatsScreen side="customer" />
export const SellerChatsScreen = (): ReactNode => <ChatsScreen side="seller" />
