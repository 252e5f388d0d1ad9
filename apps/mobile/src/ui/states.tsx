import CircleAlertIcon from 'lucide-react-native/icons/circle-alert'
import WifiOffIcon from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from './button'
import { CropMarks } from './crop-marks'
import { Icon, type IconType } from './icon'
import { Column } from './layout'
import { Text } from './text'
import { useColors } from './theme'
import { radius, space, type Tone, toneColors } from './tokens'
import { useIsOffline } from './use-is-offline'

export function Skeleton({ rows = 3, height = 88 }: { rows?: number; height?: number }): ReactNode {
  const { t } = useTranslation()
  const block = { height, borderRadius: radius.card, backgroundColor: useColors().sunken }
  return (
    <Column role="progressbar" aria-label={t('ui.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={block} />
      ))}
    </Column>
  )
}

/** Nothing here yet. The children are the next step. */
export function Empty({
  icon,
  tone = 'neutral',
  title,
  text,
  children,
}: {
  icon: IconType
  tone?: Tone
  title: string
  text?: string
  children?: ReactNode
}): ReactNode {
  const { ink, wash } = toneColors(tone)
  return (
    <Column align="center" gap="lg" style={styles.empty}>
      <CropMarks width={112} height={64} fill={wash}>
        <Icon icon={icon} size={28} color={ink} />
      </CropMarks>
      <Column align="center" gap="xs">
        <Text size="title" center>
          {title}
        </Text>
        {text ? (
          <Text color="muted" center>
            {text}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  )
}

/** The part of a query that says where it stands. */
export type Loading<Data> = {
  data: Data | undefined
  error: Error | null
  isFetching: boolean
  refetch: () => unknown
}

/** What stands in for a query's data until there is some. */
export function Awaiting({
  query,
  skeleton = <Skeleton />,
}: {
  query: Loading<unknown>
  skeleton?: ReactNode
}): ReactNode {
  const { t } = useTranslation()
  if (useIsOffline())
    return <Empty icon={WifiOffIcon} title={t('ui.offline')} text={t('ui.notSaved')} />
  if (!query.error) return skeleton
  return (
    <Empty icon={CircleAlertIcon} title={t('ui.couldNotLoad')} text={query.error.message}>
      <Button
        kind="secondary"
        label={t('ui.retry')}
        busy={query.isFetching}
        onPress={query.refetch}
      />
    </Empty>
  )
}

/** Gives a query all its states: a skeleton, an error with Retry, and then its data. */
export function Loaded<Data>({
  query,
  skeleton,
  children,
}: {
  query: Loading<Data>
  skeleton?: ReactNode
  children: (data: Data) => ReactNode
}): ReactNode {
  return query.data === undefined ? (
    <Awaiting query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  )
}

const styles = StyleSheet.create({
  empty: { paddingVertical: space.xxl, maxWidth: 380, width: '100%', alignSelf: 'center' },
})
