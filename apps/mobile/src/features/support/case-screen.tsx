import { routes, type SupportCase } from '@printmarket/contract'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useApi } from '@/data/queries'
import { Badge } from '@/ui/badge'
import { ChoiceChips } from '@/ui/chip'
import { Column } from '@/ui/layout'
import { Screen } from '@/ui/screen'
import { Awaiting, Loaded } from '@/ui/states'
import { useIsWide } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { Composer } from '../chat/composer'
import { MessageList } from '../chat/message-list'
import { nameOf } from '../chat/naming'
import { CaseActions } from './case-actions'
import { CaseDetails } from './case-details'
import { CaseSummary } from './case-summary'
import { creditedIn } from './credited'

const INBOX = '/support'

function ShopChat({ id }: { id: string }): ReactNode {
  return (
    <Loaded query={useApi(routes.getThread, { id })}>
      {(thread) => <MessageList thread={thread} />}
    </Loaded>
  )
}

function Case({ supportCase }: { supportCase: SupportCase }): ReactNode {
  const { t } = useTranslation()
  const { thread, order, shopThreadId, reports } = supportCase
  const wide = useIsWide()
  const [view, setView] = useState(thread.id)
  const reportedIds = [...new Set(reports.flatMap(({ threadId }) => threadId ?? []))]
  const views = [
    { value: thread.id, label: t('support.case.thread') },
    { value: 'details', label: t(order ? 'support.case.order' : 'support.case.details') },
    ...(shopThreadId ? [{ value: shopThreadId, label: t('support.case.shopChat') }] : []),
    ...reportedIds.map((value, index) => ({
      value,
      label: t('support.case.reportedChat', { number: index + 1 }),
    })),
  ]
  return (
    <Screen
      fixed
      title={nameOf(thread, 'opener')}
      subtitle={order ? t('support.case.about', order) : undefined}
      back={wide ? undefined : INBOX}
      actions={thread.status === 'closed' && <Badge label={t('support.case.closed')} />}
      bar={
        <>
          <CaseActions supportCase={supportCase} />
          {view === thread.id && <Composer threadId={thread.id} />}
        </>
      }
    >
      <Column gap="sm" style={styles.above}>
        <ChoiceChips
          scroll
          label={t('support.case.views')}
          choices={views}
          value={view}
          onChange={setView}
        />
        {order && view === thread.id && (
          <CaseSummary
            order={order}
            credited={creditedIn(supportCase)}
            onPress={() => setView('details')}
          />
        )}
      </Column>
      {view === 'details' ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.details}>
          <CaseDetails supportCase={supportCase} />
        </ScrollView>
      ) : view === thread.id ? (
        <MessageList thread={thread} />
      ) : (
        <ShopChat key={view} id={view} />
      )}
    </Screen>
  )
}

export function CaseScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation()
  const query = useApi(routes.getCase, { id })
  if (query.data) return <Case supportCase={query.data} />
  return (
    <Screen title={t('support.case.title')} back={INBOX}>
      <Awaiting query={query} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  details: { padding: space.lg, paddingTop: space.sm, gap: space.xl },
})
