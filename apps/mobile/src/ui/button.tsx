import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { Icon, type IconType } from './icon'
import { Column } from './layout'
import { Text } from './text'
import { makeStyles, useColors } from './theme'
import { MIN_TARGET, radius, space } from './tokens'
import { Touch } from './touch'
import { useIsOffline } from './use-is-offline'

type Props = {
  label: string
  onPress: () => void
  /** A screen has one `primary`. A card's own main action is `tinted`. */
  kind?: 'primary' | 'tinted' | 'secondary' | 'quiet' | 'danger'
  icon?: IconType
  busy?: boolean
  /** The only way to disable a button is to say why. */
  disabledBecause?: string | false | null
  needsNetwork?: boolean
  small?: boolean
  grow?: boolean
  /** For a label that needs its surroundings to make sense, such as one of many "Remove"s. */
  spokenLabel?: string
}

const inks = {
  primary: 'onAccent',
  tinted: 'accent',
  secondary: 'ink',
  quiet: 'accent',
  danger: 'red',
} as const

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabledBecause,
  needsNetwork,
  small,
  grow,
  spokenLabel,
}: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const colors = useColors()
  const offline = useIsOffline()
  const reason = needsNetwork && offline ? t('ui.needsNetwork') : disabledBecause
  const ink = reason ? 'muted' : inks[kind]
  return (
    <Column gap="xs" grow={grow} style={styles.holder}>
      <Touch
        onPress={() => onPress()}
        disabled={Boolean(reason) || busy}
        aria-busy={busy}
        aria-label={spokenLabel}
        style={[
          styles.button,
          styles[kind],
          small && styles.small,
          Boolean(reason) && styles.disabled,
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[ink]} />
        ) : (
          icon && <Icon icon={icon} color={ink} size={small ? 18 : 20} />
        )}
        <Text strong center size={small ? 'label' : 'body'} color={ink}>
          {label}
        </Text>
      </Touch>
      {reason ? (
        <Text size="caption" color="muted" center>
          {reason}
        </Text>
      ) : null}
    </Column>
  )
}

const useStyles = makeStyles((colors) => ({
  holder: { maxWidth: '100%' },
  button: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: MIN_TARGET, paddingHorizontal: space.md },
  primary: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentWash },
  secondary: { backgroundColor: colors.card, borderColor: colors.outline },
  quiet: {},
  danger: { backgroundColor: colors.card, borderColor: colors.red },
  disabled: { backgroundColor: colors.sunken, borderColor: 'transparent' },
}))
