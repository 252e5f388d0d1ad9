import type { TextInputProps } from 'react-native'

/** What makes a multiline input a message box. A phone's grows by itself, and its Return starts a line. */
export function messageBoxProps(_send: () => void): TextInputProps {
  return {}
}
