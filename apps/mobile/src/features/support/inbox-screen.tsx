import { routes } from '@printmarket/contract'
import { router, useLocalSearchParams } from 'expo-router'
import InboxIcon from 'lucide-react-native/icons/inbox'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { usePagedApi } from '@/data/queries'
import { PagedList } from '@/ui/paged-list'
import { Screen, Split } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { ThreadCard } from '../chat/thread-card'
import { CaseScreen } from './case-screen'

function Inbox({ openId }: { openId?: string }): ReactNode {
  const { t } = useTranslation()
  const threads = usePagedApi(routes.listInbox)
  const open = (id: string): void =>
    openId ? router.setParams({ id }) : router.push(`/support/${id}`)
  return (
    <Screen fixed title={t('support.inbox.title')} subtitle={t('support.inbox.subtitle')}>
      <PagedList
        query={threads}
        renderItem={(thread) => (
          <ThreadCard
            thread={thread}
            at={thread.openedAt}
            selected={thread.id === openId}
            onPress={() => open(thread.id)}
          />
        )}
        empty={
          <Empty
            icon={InboxIcon}
            title={t('support.inbox.emptyTitle')}
            text={t('support.inbox.emptyText')}
          />
        }
      />
    </Screen>
  )
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id?: string }>()
  return (
    <Split
      list={<Inbox openId={id} />}
      detail={id ? <CaseScreen key={id} id={id} /> : undefined}
      placeholder={
        <Empty
          icon={InboxIcon}
          title={t('support.inbox.choose')}
          text={t('support.inbox.chooseHint')}
        />
      }
    />
  )
}
