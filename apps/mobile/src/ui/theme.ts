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

// Every text and icon asks, so they share one listener of the platform's.
const watchers = new Set<() => void>()
let isDark = Appearance.getColorScheme() === 'dark'
Appearance.addChangeListener(({ colorScheme }) => {
  isDark = colorScheme === 'dark'
  for (const notify of watchers) notify()
})

function onSchemeChange(notify: () => void): () => void {
  watchers.add(notify)
  return () => watchers.delete(notify)
}

/** The web's `useColorScheme` listens anew at every render, so part of a screen can miss a change. */
export function useIsDark(): boolean {
  return useSyncExternalStore(onSchemeChange, () => isDark)
}

/** For a style sheet, which the web turns into classes once. It converts an inline style at every render. */
export function styleEach<Name extends string, Value, Style extends ViewStyle | TextStyle>(
  tokens: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<string, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, styleOf(value)])
  return Object.fromEntries(entries)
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
