import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { TextInput, View } from 'react-native'
import { Text } from '@/ui/text'
import { makeStyles, useColors } from '@/ui/theme'
import { space, textSizes } from '@/ui/tokens'
import type { ListingControl } from './typed-listing'

export type CellProps = {
  name: `totals.${string}` | `quantities.${number}.qty`
  label: string
  /** The quantity, where the row of quantities is too far away to tell. */
  caption?: string
}

/** One cell of the rate card: a text field tight enough for four to fit across a phone. */
export function RateCell({
  control,
  name,
  label,
  caption,
  head,
}: CellProps & { control: ListingControl; head?: boolean }): ReactNode {
  const styles = useStyles()
  const colors = useColors()
  const [focused, setFocused] = useState(false)
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control, name })
  return (
    <View style={[styles.cell, invalid && styles.wrong, focused && styles.focused]}>
      {caption ? (
        <Text size="caption" color="muted" aria-hidden numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
      ) : null}
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode={head ? 'numeric' : 'decimal'}
        selectTextOnFocus
        placeholder="–"
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        style={[styles.input, head && styles.head, Boolean(caption) && styles.underCaption]}
      />
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  cell: {
    flex: 1,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  wrong: { borderColor: colors.red, backgroundColor: colors.redWash },
  // Lets taps through, so that the whole cell is the target.
  caption: { position: 'absolute', top: space.xs, right: space.xs, pointerEvents: 'none' },
  input: {
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: space.xs,
    fontSize: textSizes.body.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  head: { fontWeight: '600' },
  underCaption: { minHeight: 52, paddingTop: space.lg },
}))
