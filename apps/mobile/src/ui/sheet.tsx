import XIcon from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AboveKeyboard } from '@/platform/keyboard'
import { Button } from './button'
import { IconButton } from './icon-button'
import { Column, Inline } from './layout'
import { Overlay } from './overlay'
import { Text } from './text'
import { makeStyles, useIsWide } from './theme'
import { space } from './tokens'

type Props = {
  open: boolean
  title: string
  onClose: () => void
  /** Something has been typed that closing would lose, so closing asks first. */
  hasDraft?: boolean
  /** Stays under the scrolling content. */
  bar?: ReactNode
  children: ReactNode
}

/** Rises from the bottom of a phone, and sits in the middle of a wide screen. */
export function Sheet({ open, title, onClose, hasDraft, bar, children }: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const wide = useIsWide()
  const insets = useSafeAreaInsets()
  const [asking, setAsking] = useState(false)
  if (!open) return null
  // A second Back withdraws the question.
  const close = hasDraft ? () => setAsking(!asking) : onClose
  function discard(): void {
    setAsking(false)
    onClose()
  }
  // Asked in place, because iOS shows one modal at a time.
  const question = (
    <>
      <Text strong role="alert">
        {t('ui.unsaved.text')}
      </Text>
      <Inline>
        <Button
          grow
          kind="secondary"
          label={t('ui.unsaved.stay')}
          onPress={() => setAsking(false)}
        />
        <Button grow kind="danger" label={t('ui.unsaved.leave')} onPress={discard} />
      </Inline>
    </>
  )
  const footer = asking ? question : bar
  return (
    <Overlay transparent label={title} onClose={close}>
      <AboveKeyboard style={[styles.scrim, wide && styles.centred]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
        />
        <View
          style={[
            styles.sheet,
            wide && styles.floating,
            { marginTop: insets.top + space.xl, paddingBottom: insets.bottom },
          ]}
        >
          <Inline style={styles.header}>
            <Text size="title" heading={2} grow>
              {title}
            </Text>
            <IconButton icon={XIcon} label={t('ui.close')} onPress={close} />
          </Inline>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? (
            <Column gap="sm" style={styles.bar}>
              {footer}
            </Column>
          ) : null}
        </View>
      </AboveKeyboard>
    </Overlay>
  )
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
    backgroundColor: colors.ground,
  },
  floating: { borderRadius: space.lg, marginBottom: space.xl },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  bar: { padding: space.lg, paddingTop: space.sm },
}))
