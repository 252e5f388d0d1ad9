import type { Href } from 'expo-router'
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left'
import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AboveKeyboard } from '@/platform/keyboard'
import { goBack } from './go-back'
import { IconButton } from './icon-button'
import { Column, Inline } from './layout'
import { Text } from './text'
import { makeStyles, useIsWide } from './theme'
import { contentWidths, space } from './tokens'

type Props = {
  title: string
  subtitle?: string
  /** Where Back leads when there is no history. A tab's own screen has none. */
  back?: Href
  /** Icon buttons at the end of the header. */
  actions?: ReactNode
  /** Stays at the bottom, above the keyboard: the main action, and its price. */
  bar?: ReactNode
  width?: keyof typeof contentWidths
  /** For content that scrolls by itself, such as a list. It gets no padding. */
  fixed?: boolean
  /** Whenever this changes, the screen scrolls back to its top. */
  scrollKey?: string
  children: ReactNode
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  bar,
  width = 'narrow',
  fixed,
  scrollKey,
  children,
}: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const wide = useIsWide()
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null)
  useEffect(() => {
    if (scrollKey) scroller.current?.scrollTo({ y: 0 })
  }, [scrollKey])
  const column = [styles.column, { maxWidth: contentWidths[width] }]
  // Under a tab's screen, it is the tab bar that clears the home bar. A wide screen has none.
  const clearance = { paddingBottom: back || wide ? insets.bottom : 0 }
  return (
    <AboveKeyboard style={styles.screen}>
      <Inline
        gap="xs"
        style={[
          column,
          styles.header,
          wide && styles.wideHeader,
          back !== undefined && styles.headerWithBack,
        ]}
      >
        {back && (
          <IconButton icon={ArrowLeftIcon} label={t('ui.back')} onPress={() => goBack(back)} />
        )}
        <Column gap="none" grow style={subtitle && !back ? styles.tallTitle : undefined}>
          <Text size={back ? 'title' : 'display'} heading={1} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text size="caption" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Inline>
      {fixed ? (
        <View style={[column, styles.fill, !bar && clearance]}>{children}</View>
      ) : (
        <ScrollView
          ref={scroller}
          style={styles.fill}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={bar ? undefined : clearance}
        >
          <Column gap="xl" style={[column, styles.content]}>
            {children}
          </Column>
        </ScrollView>
      )}
      {bar ? (
        <View style={[styles.bar, clearance]}>
          <Column gap="sm" style={[column, styles.barContent]}>
            {bar}
          </Column>
        </View>
      ) : null}
    </AboveKeyboard>
  )
}

/** A list and its chosen item: side by side where there is room, and otherwise whichever the address names. */
export function Split({
  list,
  detail,
  placeholder,
}: {
  list: ReactNode
  detail?: ReactNode
  placeholder?: ReactNode
}): ReactNode {
  const styles = useStyles()
  const wide = useIsWide()
  // Each pane keeps its place in the tree at every width, so that an open sheet survives a resize.
  return (
    <View style={styles.split}>
      {(wide || !detail) && <View style={wide ? styles.list : styles.fill}>{list}</View>}
      {wide || detail ? (
        <View style={[styles.fill, styles.detail]}>{detail ?? placeholder}</View>
      ) : null}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  tallTitle: { paddingVertical: space.xs },
  header: { minHeight: 56, paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
  // Level with the brand in the rail.
  wideHeader: { minHeight: 72, paddingBottom: space.xs, paddingTop: space.md },
  headerWithBack: { paddingLeft: space.xs },
  content: { padding: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  barContent: { paddingHorizontal: space.lg, paddingVertical: space.md },
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  list: {
    width: '40%',
    minWidth: 320,
    maxWidth: 420,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
  },
  detail: { justifyContent: 'center' },
}))
