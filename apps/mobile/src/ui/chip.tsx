import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react'
import { ScrollView, type ViewProps } from 'react-native'
import { Icon, type IconType } from './icon'
import { Inline } from './layout'
import { Text } from './text'
import { makeStyles } from './theme'
import { MIN_TARGET, radius, space } from './tokens'
import { Touch } from './touch'

/** A chosen chip keeps this much of the line in sight to its left. */
const LEFT_IN_SIGHT = 160

type ChipProps = {
  label: string
  onPress: () => void
  /** A second, quieter word, such as a price. */
  detail?: string
  icon?: IconType
  role?: 'button' | 'radio' | 'checkbox'
  selected?: boolean
  onLayout?: ViewProps['onLayout']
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
  onLayout,
  stacked,
}: ChipProps): ReactNode {
  const styles = useStyles()
  const ink = selected ? 'accent' : 'ink'
  return (
    <Touch
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      onLayout={onLayout}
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
  const [lefts, setLefts] = useState<Record<number, number>>({})
  const chosenLeft = lefts[choices.findIndex((choice) => choice.value === value)]
  return (
    <ChipStrip role="radiogroup" label={label} scroll={scroll} revealLeft={chosenLeft}>
      {choices.map((choice, at) => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          detail={choice.detail}
          stacked={stacked}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
          onLayout={
            scroll
              ? ({ nativeEvent: { layout } }) => setLefts((known) => ({ ...known, [at]: layout.x }))
              : undefined
          }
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
  revealLeft = 0,
  children,
}: {
  role: 'radiogroup' | 'group'
  label: string
  scroll?: boolean
  /** Where the chip begins that must be in sight. */
  revealLeft?: number
  children: ReactNode
}): ReactNode {
  const styles = useStyles()
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null)
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, revealLeft - LEFT_IN_SIGHT) })
  }, [revealLeft])
  const chips = (
    <Inline wrap={!scroll} role={role} aria-label={label}>
      {children}
    </Inline>
  )
  if (!scroll) return chips
  return (
    <ScrollView
      ref={scroller}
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
