import CircleAlertIcon from 'lucide-react-native/icons/circle-alert'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import InfoIcon from 'lucide-react-native/icons/info'
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, type IconType } from './icon'
import { Column, Inline } from './layout'
import { Text } from './text'
import { useColors } from './theme'
import { radius, space, type Tone, toneColors } from './tokens'

const icons = {
  neutral: InfoIcon,
  accent: InfoIcon,
  cyan: InfoIcon,
  amber: TriangleAlertIcon,
  green: CircleCheckIcon,
  red: CircleAlertIcon,
}

type Props = {
  tone?: Tone
  icon?: IconType
  title?: string
  text: string
  /** Buttons or chips. */ children?: ReactNode
}

export function Notice({
  tone = 'neutral',
  icon = icons[tone],
  title,
  text,
  children,
}: Props): ReactNode {
  const { ink, wash } = toneColors(tone)
  const colors = useColors()
  return (
    <Inline
      align="flex-start"
      gap="md"
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[wash] }]}
    >
      <Icon icon={icon} color={ink} />
      <Column gap="sm" grow>
        <Column gap="none">
          {title ? (
            <Text size="label" strong>
              {title}
            </Text>
          ) : null}
          <Text size="label">{text}</Text>
        </Column>
        {children ? <Inline wrap>{children}</Inline> : null}
      </Column>
    </Inline>
  )
}

/** Why an action failed, if it did. The data layer's errors are all sentences. */
export function ErrorNotice({
  error,
  children,
}: {
  error: { message?: string } | null | undefined
  children?: ReactNode
}): ReactNode {
  return error?.message ? (
    <Notice tone="red" text={error.message}>
      {children}
    </Notice>
  ) : null
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: radius.control } })
