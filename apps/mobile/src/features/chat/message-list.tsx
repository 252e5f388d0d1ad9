import type { Message, Thread } from '@printmarket/contract'
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down'
import MessageSquareIcon from 'lucide-react-native/icons/message-square'
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useEarlierMessages, useMessages } from '@/data/messages'
import { useMe } from '@/data/use-me'
import { MessageLog, type MessageLogHandle } from '@/platform/message-log'
import { Button } from '@/ui/button'
import { IconButton } from '@/ui/icon-button'
import { Awaiting, Empty, Skeleton } from '@/ui/states'
import { makeStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { Bubble } from './bubble'
import { isSameDay, nameOf } from './naming'
import { useMarkRead } from './use-mark-read'

/** Nearer the end than this, the list follows new messages. */
const FOLLOWS_WITHIN = 160

type Props = { thread: Thread; onReport?: (messageId: string) => void }

export function MessageList({ thread, onReport }: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const me = useMe()
  const query = useMessages(thread.id)
  const earlier = useEarlierMessages()
  const list = useRef<MessageLogHandle>(null)
  const [lookingBack, setLookingBack] = useState(false)
  const newestFirst = [...(query.data ?? [])].reverse()
  const [newest, oldest] = [newestFirst[0], newestFirst.at(-1)]
  useMarkRead(thread, lookingBack ? undefined : newest?.seq)

  const justSent = newest?.senderId === me.id ? newest.id : undefined
  useEffect(() => {
    if (justSent) list.current?.showNewest()
  }, [justSent])

  if (!oldest)
    return (
      <View style={styles.blank}>
        {query.data ? (
          <Empty
            icon={MessageSquareIcon}
            title={t(`chat.messages.start.${thread.type}.title`)}
            text={t(`chat.messages.start.${thread.type}.text`)}
          />
        ) : (
          <Awaiting query={query} skeleton={<Skeleton height={56} />} />
        )}
      </View>
    )

  function renderItem({ item, index }: { item: Message; index: number }): ReactElement {
    const before = newestFirst[index + 1]
    const own = item.side === thread.side
    const startsDay = !before || !isSameDay(before.at, item.at)
    const mark = item.seq <= thread.readByOtherSeq ? 'read' : 'sent'
    return (
      <Bubble
        reader={thread.side}
        message={item}
        sender={own ? t('chat.messages.you') : nameOf(thread, item.side)}
        showSender={!thread.side}
        atEnd={item.side === (thread.side ?? 'responder')}
        mark={own ? mark : undefined}
        startsDay={startsDay}
        startsTurn={startsDay || before.side !== item.side}
        onReport={own ? undefined : onReport}
      />
    )
  }

  const latest = t('chat.messages.latest')
  const hasEarlier = oldest.seq > 1
  const top = earlier.isError ? (
    <Button
      kind="quiet"
      needsNetwork
      label={t('chat.messages.earlier')}
      onPress={() => earlier.mutate(oldest)}
    />
  ) : (
    <Skeleton rows={1} height={56} />
  )
  return (
    <View style={styles.fill}>
      <MessageLog
        ref={list}
        label={t('chat.messages.label')}
        newestFirst={newestFirst}
        renderItem={renderItem}
        top={hasEarlier ? top : undefined}
        onTopReached={() =>
          hasEarlier && (earlier.isIdle || earlier.isSuccess) && earlier.mutate(oldest)
        }
        followsWithin={FOLLOWS_WITHIN}
        onLookingBack={setLookingBack}
        contentStyle={styles.content}
      />
      {lookingBack && (
        <View style={styles.jump}>
          <IconButton
            icon={ArrowDownIcon}
            label={
              thread.unread
                ? t('navigation.unread', { label: latest, count: thread.unread })
                : latest
            }
            count={thread.unread}
            onPress={() => list.current?.showNewest()}
          />
        </View>
      )}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  blank: { flex: 1, justifyContent: 'center', padding: space.lg, overflow: 'hidden' },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
  jump: {
    position: 'absolute',
    right: space.lg,
    bottom: space.md,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}))
