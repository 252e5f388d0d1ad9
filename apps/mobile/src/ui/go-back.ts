import { type Href, router } from 'expo-router'

/** Back, or after a deep link or a reload, to the screen that this one belongs under. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back()
  else router.replace(fallback)
}
