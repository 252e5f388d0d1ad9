import type { Thread } from '@printmarket/contract'
import HeadsetIcon from 'lucide-react-native/icons/headset'
import StoreIcon from 'lucide-react-native/icons/store'
import UserRoundIcon from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/ui/card'
import { Icon, type IconType } from '@/ui/icon'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { MIN_TARGET, radius, space } from '@/ui/tokens'
import { gistOf, titleOf, whenOf } from './naming'

function iconOf({ side, shop }: Thread): IconType {
  if (side !== 'opener') return UserRoundIcon
  return shop ? StoreIcon : HeadsetIcon
}

type Props = {
  thread: Thread
  /** The moment that the list is sorted by, if it is not the last message's. */
  at?: string
  selected?: boolean
  onPress: () => void
}

export function ThreadCard({ thread, at: givenAt, selected, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { lastMessage: last, order, unread } = thread
  const gist =
    last &&
    (last.side === thread.side ? t('chat.list.yours', { text: gistOf(last) }) : gistOf(last))
  const title = titleOf(thread)
  const subject = order && t('chat.order', { number: order.number })
  const at = givenAt ?? last?.at
  const when = at && whenOf(at)
  return (
    <Card onPress={onPress} selected={selected} style={styles.card}>
      <View style={styles.avatar}>
        <Icon icon={iconOf(thread)} color="muted" size={22} />
      </View>
      <Column gap="none" grow>
        <Inline>
          <Text strong grow numberOfLines={1}>
            {title}
          </Text>
          <Text size="caption" color={unread ? 'accent' : 'muted'} strong={unread > 0}>
            {when}
          </Text>
        </Inline>
        {subject ? (
          <Text size="caption" color="muted" numberOfLines={1}>
            {subject}
          </Text>
        ) : null}
        <Inline>
          <Text size="label" color={unread ? 'ink' : 'muted'} grow numberOfLines={1}>
            {gist}
          </Text>
          {unread > 0 && (
            <View
              role="img"
              aria-label={t('chat.list.unread', { count: unread })}
              style={styles.unread}
            >
              <Text size="caption" color="onAccent" strong>
                {unread}
              </Text>
            </View>
          )}
        </Inline>
      </Column>
    </Card>
  )
}

const useStyles = makeStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  avatar: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  unread: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}))
