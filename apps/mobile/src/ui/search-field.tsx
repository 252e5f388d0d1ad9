import SearchIcon from 'lucide-react-native/icons/search'
import XIcon from 'lucide-react-native/icons/x'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from './icon'
import { IconButton } from './icon-button'
import { TextField, type TextFieldProps } from './text-field'
import { space } from './tokens'

export function SearchField({
  label,
  value,
  onChangeText,
  ...props
}: TextFieldProps & { onChangeText: (text: string) => void }): ReactNode {
  const { t } = useTranslation()
  const clear = value ? (
    <View style={styles.clear}>
      <IconButton
        icon={XIcon}
        color="muted"
        label={t('ui.clear')}
        onPress={() => onChangeText('')}
      />
    </View>
  ) : null
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      role="searchbox"
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={100}
      before={<Icon icon={SearchIcon} color="muted" />}
      after={clear}
      value={value}
      onChangeText={onChangeText}
      {...props}
    />
  )
}

/** A value once it has stopped changing, so that typing does not send a request for each letter. */
export function useSettled<Value>(value: Value, delayMs = 200): Value {
  const [settled, setSettled] = useState(value)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs)
    return () => clearTimeout(timer)
  }, [value, delayMs])
  return settled
}

const styles = StyleSheet.create({ clear: { marginRight: -space.md } })
