import type { ReactNode } from 'react'
import type { ViewProps } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

export { KeyboardProvider } from 'react-native-keyboard-controller'

/** It measures its own place in the window, which the status bar and any banner push down. */
export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />
}
