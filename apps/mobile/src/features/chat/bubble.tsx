import type { Message, Side } from '@printmarket/contract'
import CheckIcon from 'lucide-react-native/icons/check'
import CheckCheckIcon from 'lucide-react-native/icons/check-check'
import FlagIcon from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatTime } from '@/ui/dates'
import { Icon } from '@/ui/icon'
import { IconButton } from '@/ui/icon-button'
import { Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { QuoteCard } from '../quotes/quote-card'
import { ChatPhoto } from './chat-photo'
import { dayOf } from './naming'

type Props = {
  message: Message
  /** The side of whoever is reading. */
  reader: Side | null
  sender: string
  showSender: boolean
  atEnd: boolean
  /** Only one's own messages have one. */
  mark?: 'sent' | 'read'
  startsDay: boolean
  startsTurn: boolean
  onReport?: (messageId: string) => void
}

export function Bubble({
  message,
  reader,
  sender,
  showSender,
  atEnd,
  mark,
  startsDay,
  startsTurn,
  onReport,
}: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { id, text, imageUrl, quoteId, at } = message
  return (
    <View>
      {startsDay && (
        <Text size="caption" color="muted" strong center style={styles.day}>
          {dayOf(at)}
        </Text>
      )}
      <Inline gap="xs" style={[styles.line, startsTurn && styles.turn, atEnd && styles.atEnd]}>
        <View
          role="article"
          aria-label={sender}
          style={[
            styles.bubble,
            atEnd ? styles.own : styles.other,
            Boolean(imageUrl || quoteId) && styles.wide,
          ]}
        >
          {showSender && startsTurn && (
            <Text size="caption" color="muted" strong>
              {sender}
            </Text>
          )}
          {imageUrl ? <ChatPhoto message={message} /> : null}
          {quoteId ? <QuoteCard id={quoteId} side={reader} /> : null}
          {text ? <Text selectable>{text}</Text> : null}
          {!text && !imageUrl && !quoteId && <Text color="muted">{t('chat.messages.erased')}</Text>}
          <Inline gap="xs" style={styles.atEnd}>
            <Text size="caption" color="muted">
              {formatTime(at)}
            </Text>
            {mark && (
              <View role="img" accessible aria-label={t(`chat.messages.${mark}`)}>
                <Icon
                  size={16}
                  icon={mark === 'read' ? CheckCheckIcon : CheckIcon}
                  color={mark === 'read' ? 'cyan' : 'muted'}
                />
              </View>
            )}
          </Inline>
        </View>
        {onReport && (
          <IconButton
            icon={FlagIcon}
            color="red"
            label={t('support.report.message')}
            onPress={() => onReport(id)}
          />
        )}
      </Inline>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  day: { paddingTop: space.lg },
  line: { paddingTop: space.xs },
  turn: { paddingTop: space.md },
  atEnd: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: 6,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  wide: { width: 260 },
  own: {
    borderBottomRightRadius: space.xs,
    borderColor: colors.accentWash,
    backgroundColor: colors.accentWash,
  },
  other: {
    borderBottomLeftRadius: space.xs,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}))
