import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Icon, type IconType } from './icon'
import { Inline } from './layout'
import { Text } from './text'
import { makeStyles } from './theme'
import { MIN_TARGET, radius, space } from './tokens'
import { Touch } from './touch'

type ChipProps = {
  label: string
  onPress: () => void
  /** A second, quieter word, such as a price. */
  detail?: string
  icon?: IconType
  role?: 'button' | 'radio' | 'checkbox'
  selected?: boolean
  /** With the detail under the label, sharing a line equally with its neighbours. */
  stacked?: boolean
}

export function Chip({
  label,
  detail,
  icon,
  onPress,
  role = 'button',
  selected = false,
  stacked,
}: ChipProps): ReactNode {
  const styles = useStyles()
  const ink = selected ? 'accent' : 'ink'
  return (
    <Touch
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, stacked && styles.stacked, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={ink} />}
      <Text size={stacked ? 'body' : 'label'} strong color={ink}>
        {label}
      </Text>
      {detail ? (
        <Text size={stacked ? 'caption' : 'label'} color={selected ? 'accent' : 'muted'}>
          {detail}
        </Text>
      ) : null}
    </Touch>
  )
}

type ChoiceChipsProps<Value> = {
  label: string
  choices: readonly { value: Value; label: string; detail?: string }[]
  value: Value | undefined
  onChange: (value: Value) => void
  /** In one line that scrolls, instead of wrapping. */
  scroll?: boolean
} & Pick<ChipProps, 'stacked'>

/** One of a few short choices. */
export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
  scroll,
  stacked,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <ChipStrip role="radiogroup" label={label} scroll={scroll}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          detail={choice.detail}
          stacked={stacked}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ChipStrip>
  )
}

/** Chips that wrap, or with `scroll` keep to one line. */
export function ChipStrip({
  role,
  label,
  scroll,
  children,
}: {
  role: 'radiogroup' | 'group'
  label: string
  scroll?: boolean
  children: ReactNode
}): ReactNode {
  const styles = useStyles()
  const chips = (
    <Inline wrap={!scroll} role={role} aria-label={label}>
      {children}
    </Inline>
  )
  if (!scroll) return chips
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {chips}
    </ScrollView>
  )
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  stacked: {
    flexDirection: 'column',
    flexGrow: 1,
    minWidth: 72,
    maxWidth: 160,
    gap: 0,
    paddingVertical: space.sm,
    paddingHorizontal: space.sm,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  // Runs to the screen's edges, past its gutters.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  scrolled: { paddingHorizontal: space.lg },
}))
