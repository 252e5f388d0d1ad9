import { routes, type Thread } from '@printmarket/contract'
import { router } from 'expo-router'
import FlagIcon from 'lucide-react-native/icons/flag'
import ReceiptIndianRupeeIcon from 'lucide-react-native/icons/receipt-indian-rupee'
import StoreIcon from 'lucide-react-native/icons/store'
import XIcon from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useApi } from '@/data/queries'
import { Chip } from '@/ui/chip'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Awaiting } from '@/ui/states'
import { space } from '@/ui/tokens'
import { QuoteSheet } from '../quotes/quote-sheet'
import { ReportSheet } from '../support/report-sheet'
import { Composer } from './composer'
import { MessageList } from './message-list'
import { titleOf } from './naming'
import { OrderLink } from './order-link'
import { type ChatSide, chatsPaths } from './use-open-thread'

/** A shop's chat can be opened from either side of the app, and its order belongs to just one. */
function sideOfOrder({ type, side }: Thread, opened: ChatSide): ChatSide {
  if (type === 'support') return opened
  return side === 'opener' ? 'customer' : 'seller'
}

export function Conversation({ id, side }: { id: string; side: ChatSide }): ReactNode {
  const { t } = useTranslation()
  const query = useApi(routes.getThread, { id })
  const [picking, setPicking] = useState(false)
  const [reportedId, setReportedId] = useState<string>()
  const [quoting, setQuoting] = useState(false)
  const thread = query.data
  const back = chatsPaths[side]
  if (!thread)
    return (
      <Screen title={t('chat.conversation')} back={back}>
        <Awaiting query={query} />
      </Screen>
    )

  const { shop } = thread

  function report(messageId: string): void {
    setPicking(false)
    setReportedId(messageId)
  }

  return (
    <Screen
      fixed
      title={titleOf(thread)}
      back={back}
      actions={
        <>
          {shop?.shopName && thread.side === 'opener' ? (
            <IconButton
              icon={StoreIcon}
              label={t('chat.openShop')}
              onPress={() => router.push(`/shops/${shop.id}`)}
            />
          ) : null}
          {shop && thread.lastMessage && (
            <IconButton
              icon={picking ? XIcon : FlagIcon}
              color="muted"
              label={t(picking ? 'chat.messages.stopPicking' : 'chat.messages.pickToReport')}
              onPress={() => setPicking(!picking)}
            />
          )}
        </>
      }
      bar={
        thread.side && (
          <>
            {thread.status === 'closed' && <Notice text={t('chat.closed')} />}
            {shop && thread.side === 'responder' && (
              <Inline>
                <Chip
                  icon={ReceiptIndianRupeeIcon}
                  label={t('quotes.form.title')}
                  onPress={() => setQuoting(true)}
                />
              </Inline>
            )}
            <Composer threadId={id} />
          </>
        )
      }
    >
      <Column gap="sm" style={styles.above}>
        {thread.order && <OrderLink order={thread.order} side={sideOfOrder(thread, side)} />}
        {picking && <Notice icon={FlagIcon} text={t('chat.messages.pickHint')} />}
      </Column>
      <MessageList thread={thread} onReport={picking ? report : undefined} />
      {quoting && <QuoteSheet threadId={id} onClose={() => setQuoting(false)} />}
      {reportedId && (
        <ReportSheet
          kind="message"
          targetId={reportedId}
          onClose={() => setReportedId(undefined)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: space.lg, paddingVertical: space.xs },
})
