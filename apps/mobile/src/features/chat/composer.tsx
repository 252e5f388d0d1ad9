import { limits } from '@printmarket/domain'
import ImageIcon from 'lucide-react-native/icons/image'
import ImagePlusIcon from 'lucide-react-native/icons/image-plus'
import SendHorizontalIcon from 'lucide-react-native/icons/send-horizontal'
import XIcon from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, TextInput } from 'react-native'
import { NetworkError } from '@/data/api'
import { usePreference } from '@/data/use-preference'
import { messageBoxProps } from '@/platform/message-box'
import { Icon } from '@/ui/icon'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { makeStyles, useColors } from '@/ui/theme'
import { MIN_TARGET, radius, space, textSizes } from '@/ui/tokens'
import { Touch } from '@/ui/touch'
import { useIsOffline } from '@/ui/use-is-offline'
import { type SavedDraft, useDraft } from './use-draft'

const COUNT_FROM = limits.messageLength * 0.9

type BoxProps = { threadId: string; saved: SavedDraft | null; save: (draft: SavedDraft) => void }

function MessageBox({ threadId, saved, save }: BoxProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const colors = useColors()
  const offline = useIsOffline()
  const [focused, setFocused] = useState(false)
  const { text, photo, error, sending, ...draft } = useDraft(threadId, saved, save)
  const canSend = !offline && (text.trim() !== '' || photo !== undefined)
  const box = messageBoxProps(() => canSend && draft.send())
  return (
    <Column gap="sm">
      {error && (
        <Notice
          tone="red"
          title={t(
            error instanceof NetworkError ? 'chat.composer.unknown' : 'chat.composer.failed',
          )}
          text={error.message}
        />
      )}
      {photo && (
        <Inline style={styles.photo}>
          <Icon icon={ImageIcon} color="muted" />
          <Text size="label" grow numberOfLines={1}>
            {photo.name}
          </Text>
          <IconButton
            icon={XIcon}
            label={t('chat.composer.removePhoto')}
            disabled={sending}
            onPress={draft.detach}
          />
        </Inline>
      )}
      <Inline align="flex-end" style={styles.line}>
        <IconButton
          icon={ImagePlusIcon}
          color="muted"
          label={t('chat.composer.attach')}
          onPress={draft.attach}
        />
        <TextInput
          {...box}
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          value={text}
          onChangeText={draft.type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, focused && styles.focused, box.style]}
        />
        <Touch
          aria-label={t('chat.composer.send')}
          aria-busy={sending}
          disabled={!canSend}
          onPress={draft.send}
          style={[styles.send, !canSend && styles.cannotSend]}
        >
          {sending ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon icon={SendHorizontalIcon} color={canSend ? 'onAccent' : 'muted'} />
          )}
        </Touch>
      </Inline>
      {text.length > COUNT_FROM && (
        <Text size="caption" center color={text.length > limits.messageLength ? 'red' : 'muted'}>
          {t('chat.composer.length', { length: text.length, limit: limits.messageLength })}
        </Text>
      )}
      {offline && (
        <Text size="caption" color="muted" center>
          {t('chat.composer.offline')}
        </Text>
      )}
    </Column>
  )
}

/** What is typed is kept for each thread, across screens and restarts. */
export function Composer({ threadId }: { threadId: string }): ReactNode {
  const [saved, save] = usePreference<SavedDraft>(`draft:${threadId}`)
  return (
    saved !== undefined && (
      <MessageBox key={threadId} threadId={threadId} saved={saved} save={save} />
    )
  )
}

const useStyles = makeStyles((colors) => ({
  line: { marginLeft: -space.sm },
  photo: { paddingLeft: space.md, borderRadius: radius.control, backgroundColor: colors.sunken },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET,
    maxHeight: 132,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    ...textSizes.body,
    color: colors.ink,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineWidth: 1 },
  send: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
  cannotSend: { backgroundColor: colors.sunken },
}))
