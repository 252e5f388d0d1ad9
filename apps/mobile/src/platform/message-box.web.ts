import type { TextInputProps } from 'react-native'

const growsWithText: object = { fieldSizing: 'content' }

/** Enter sends, unless Shift is down or it is picking a word in a transliterating keyboard. */
export function messageBoxProps(send: () => void): TextInputProps {
  return {
    style: growsWithText,
    numberOfLines: 1,
    onKeyPress(event) {
      const press: unknown = event.nativeEvent
      if (!(press instanceof KeyboardEvent)) return
      if (press.key !== 'Enter' || press.shiftKey || press.isComposing) return
      event.preventDefault()
      send()
    },
  }
}
