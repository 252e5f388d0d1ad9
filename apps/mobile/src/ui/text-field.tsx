import { type ComponentProps, type ReactNode, useState } from 'react'
import { TextInput } from 'react-native'
import { Column, Inline } from './layout'
import { Text } from './text'
import { makeStyles, useColors } from './theme'
import { radius, space, textSizes } from './tokens'

export type TextFieldProps = Omit<ComponentProps<typeof TextInput>, 'style'> & {
  label: string
  /** For a field whose place, such as a column, already says what it is. It is still spoken. */
  hideLabel?: boolean
  hint?: string
  error?: string
  /** For a field too narrow to hold a sentence, whose row shows the error instead. */
  hideError?: boolean
  /** For text that heads what follows. */
  strong?: boolean
  /** Inside the box: a unit such as ₹, or an icon. */
  before?: ReactNode
  after?: ReactNode
  grow?: boolean
}

function affix(content: ReactNode): ReactNode {
  return typeof content === 'string' ? (
    <Text color="muted" style={{ flexShrink: 0 }}>
      {content}
    </Text>
  ) : (
    content
  )
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  hideError,
  strong,
  before,
  after,
  grow,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles()
  const colors = useColors()
  const [focused, setFocused] = useState(false)
  return (
    <Column gap="xs" grow={grow}>
      {!hideLabel && (
        <Text size="label" strong aria-hidden>
          {label}
        </Text>
      )}
      <Inline style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
        {affix(before)}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          style={[styles.input, strong && styles.strong, input.multiline && styles.multiline]}
          onFocus={(event) => {
            setFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setFocused(false)
            onBlur?.(event)
          }}
          {...input}
        />
        {affix(after)}
      </Inline>
      <FieldNote error={hideError ? undefined : error} hint={hint} />
    </Column>
  )
}

/** What goes under any control: its error if it has one, or else its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }): ReactNode {
  if (error)
    return (
      <Text size="label" color="red" role="alert">
        {error}
      </Text>
    )
  return hint ? (
    <Text size="caption" color="muted">
      {hint}
    </Text>
  ) : null
}

const useStyles = makeStyles((colors) => ({
  box: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  wrong: { borderColor: colors.red, outlineColor: colors.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: textSizes.body.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  strong: { fontWeight: '600' },
  multiline: { minHeight: 92, paddingVertical: space.md, textAlignVertical: 'top' },
}))
