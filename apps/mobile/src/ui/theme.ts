import { useSyncExternalStore } from 'react'
import {
  Appearance,
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native'
import { type Colors, darkColors, lightColors, WIDE_FROM } from './tokens'

function onSchemeChange(notify: () => void): () => void {
  const subscription = Appearance.addChangeListener(notify)
  return () => subscription.remove()
}

/** The web's `useColorScheme` listens anew at every render, so part of a screen can miss a change. */
export function useIsDark(): boolean {
  return useSyncExternalStore(onSchemeChange, () => Appearance.getColorScheme() === 'dark')
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors
}

/** Builds a component's styles once for each theme, and gives the hook that picks between them. */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightColors))
  const dark = StyleSheet.create(build(darkColors))
  return function useStyles() {
    return useIsDark() ? dark : light
  }
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM
}
