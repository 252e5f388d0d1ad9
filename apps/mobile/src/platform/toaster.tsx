import { toast } from 'burnt'
import type { ReactNode } from 'react'
import { Platform, ToastAndroid } from 'react-native'

export function showToast(options: Parameters<typeof toast>[0]): void {
  // Android knows only long and short, and takes the milliseconds that burnt gives it for short.
  if (Platform.OS === 'android' && options.preset === 'error')
    ToastAndroid.show(options.title, ToastAndroid.LONG)
  else void toast(options)
}

/** Phones draw their own toasts. */
export function Toaster(): ReactNode {
  return null
}
