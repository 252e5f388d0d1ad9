import CheckIcon from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Rows } from './card'
import { Icon } from './icon'
import { Row, type RowProps } from './row'
import { makeStyles } from './theme'
import { MIN_TARGET, radius, space } from './tokens'
import { Touch } from './touch'

type ToggleProps = Omit<RowProps, 'onPress' | 'role'> & {
  checked: boolean
  onChange: (checked: boolean) => void
}

function RadioRow({ checked, onChange, trailing = null, ...row }: ToggleProps): ReactNode {
  const styles = useStyles()
  const mark = <View style={[styles.mark, styles.radio, checked && styles.radioOn]} />
  return (
    <Row
      {...row}
      role="radio"
      aria-checked={checked}
      onPress={() => onChange(true)}
      leading={mark}
      trailing={trailing}
    />
  )
}

export function CheckRow({ checked, onChange, trailing = null, ...row }: ToggleProps): ReactNode {
  const styles = useStyles()
  const mark = (
    <View style={[styles.mark, checked && styles.on]}>
      {checked && <Icon icon={CheckIcon} size={16} color="onAccent" />}
    </View>
  )
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      leading={mark}
      trailing={trailing}
    />
  )
}

function Track({ checked }: { checked: boolean }): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.track, checked && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  )
}

export function SwitchRow({ checked, onChange, ...row }: ToggleProps): ReactNode {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={<Track checked={checked} />}
    />
  )
}

/** A switch by itself, beside something else that can be pressed. */
export function Toggle({
  label,
  checked,
  onChange,
}: { label: string } & Pick<ToggleProps, 'checked' | 'onChange'>): ReactNode {
  const styles = useStyles()
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.toggle}
    >
      <Track checked={checked} />
    </Touch>
  )
}

type ChoiceListProps<Value> = {
  label: string
  choices: readonly ({ value: Value } & Pick<
    RowProps,
    'title' | 'detail' | 'trailing' | 'disabled' | 'children'
  >)[]
  value: Value | undefined
  onChange: (value: Value) => void
}

/** One of several choices that each need a line or two. */
export function ChoiceList<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceListProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <Rows>
        {choices.map(({ value: own, ...row }) => (
          <RadioRow key={own} {...row} checked={own === value} onChange={() => onChange(own)} />
        ))}
      </Rows>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  mark: {
    width: 22,
    height: 22,
    borderRadius: 5,
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  on: { backgroundColor: colors.accent, borderColor: colors.accent },
  radio: { borderRadius: radius.round },
  radioOn: { borderWidth: 7, borderColor: colors.accent },
  toggle: { minHeight: MIN_TARGET, paddingHorizontal: space.xs, justifyContent: 'center' },
  track: {
    width: 46,
    height: 28,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
}))
